import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { caller } from '../testing/people.js';
import { photoSender } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';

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

test('a stored account still signs in, and finds its group and events', async (t) => {
  const { url } = await startTestServer(t, {
    env: { DATA_DIR: dataFolderWith(t, dumpOf('002-family')) },
  });
  const { token } = await caller(url)('POST /auth/signin', {
    username: 'mum',
    password: 'correct horse',
  });
  const { purchased, group } = await caller(url, token)('GET /auth/account');
  const { events } = await caller(url, token)(`GET /groups/${group.id}/timetable`);
  assert.deepEqual(
    [purchased, group.name, events.map(({ title }) => title)],
    [true, 'The Kims', ['수학']],
  );
});

test('a database from a newer release is refused', async (t) => {
  const newer = `${FIRST_RELEASE} insert into kysely_migration values ('999-later', '2099-01-01');`;
  await assert.rejects(
    startTestServer(t, { env: { DATA_DIR: dataFolderWith(t, newer) } }),
    /Cannot open the database.*newer release.*999-later/,
  );
});
