import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { pick } from '#core';
import { findTimetable, readTimetable } from '../family/timetables.js';
import { readSettings } from '../settings.js';
import { CURRENT, caller, connect, lesson, sendOp } from '../testing/people.js';
import { photoSender } from '../testing/photos.js';
import { freshDatabase, startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';
import { MIGRATIONS } from './migrations/index.js';
import { openDatabase } from './openDatabase.js';

const dumpOf = (name) =>
  readFileSync(new URL(`../../fixtures/database/${name}.sql`, import.meta.url), 'utf8');
const FIRST_RELEASE = dumpOf('001-photo-quota');
const INSTALL_WITH_THREE_READS = '6f1c2a9e-3b4d-4e5f-8a7b-1c2d3e4f5a6b';

function dataFolderWith(t, dump) {
  const folder = temporaryFolder(t);
  new Database(join(folder, 'timetable.sqlite')).exec(dump).close();
  return folder;
}

test("the first release's database still opens, with its counts", async (t) => {
  const { url } = await startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, FIRST_RELEASE) } });
  assert.equal((await photoSender(url, INSTALL_WITH_THREE_READS)()).used, 4);
});

async function storedFamily(t, name) {
  const { url } = await startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, dumpOf(name)) } });
  const { token } = await caller(url)('POST /auth/signin', {
    username: 'mum',
    password: 'correct horse',
  });
  const call = caller(url, token, CURRENT);
  const account = await call('GET /auth/account');
  const timetable = await call(`GET /groups/${account.group.id}/timetable`);
  return { ...account, timetable, socket: await connect(url, token) };
}

test('a stored account still signs in, and finds its group and events', async (t) => {
  const { purchased, group, timetable, socket } = await storedFamily(t, '002-family');
  assert.deepEqual(
    [purchased, group.name, timetable.revision, timetable.events.map(({ title }) => title)],
    [true, 'The Kims', 2, ['수학']],
  );
  const repeat = { opId: '69abca03-18ab-4575-b5fe-fb9635482957', id: 'maths', title: 'Again' };
  assert.equal((await sendOp(socket, 'event:upsert', repeat)).event.title, '수학');
  assert.equal((await sendOp(socket, 'event:upsert', lesson('art'))).deleted, true);
});

for (const name of ['003-shared-timetables', '004-timetable-size']) {
  test(`a timetable stored at ${name} keeps its dates`, async (t) => {
    const { timetable } = await storedFamily(t, name);
    assert.deepEqual(
      [timetable.until, timetable.events[0].exceptions],
      ['2027-07-16', { '2027-01-11': { status: 'cancelled' } }],
    );
  });
}

test('a group that release 0.1.1 stored is migrated on either database', async (t) => {
  const { env, drop } = await freshDatabase();
  const settings = readSettings({ ...env, DATA_DIR: temporaryFolder(t) });
  const released = pick(MIGRATIONS, ['001-photo-quota', '002-family']);
  const old = await openDatabase(settings, console, released);
  for (const table of ['accounts', 'family_groups', 'members', 'shared_events', 'applied_ops']) {
    const inserts = dumpOf('002-family').match(new RegExp(`^INSERT INTO "${table}".*`, 'gm'));
    for (const statement of inserts) await sql.raw(statement).execute(old);
  }
  await old.destroy();

  const db = await openDatabase(settings, console);
  t.after(() => db.destroy().then(drop));
  const group = await db.selectFrom('familyGroups').selectAll().executeTakeFirst();
  const { name, events } = await readTimetable(db, group);
  assert.deepEqual([name, events.map(({ title }) => title)], ['Mina', ['수학']]);
  const { eventCount, eventBytes } = await findTimetable(db, group);
  const rows = await db.selectFrom('sharedEvents').select('bytes').orderBy('bytes').execute();
  assert.deepEqual([eventCount, rows], [1, [{ bytes: 0 }, { bytes: eventBytes }]]);
});

test('a database from a newer release is refused', async (t) => {
  const newer = `${FIRST_RELEASE} insert into kysely_migration values ('999-later', '2099-01-01');`;
  await assert.rejects(
    startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, newer) } }),
    /Cannot open the database.*newer release.*999-later/,
  );
});
