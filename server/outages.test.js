import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { addFamily, caller, lesson, nextMessage, sendOp } from './testing/people.js';
import { startPostgres } from './testing/postgresCluster.js';
import { freshDatabase, startTestServer } from './testing/startTestServer.js';
import { temporaryFolder } from './testing/temporaryFolder.js';
import { until } from './testing/until.js';

const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL };
const healthIs = (url, status) =>
  until(async () => (await fetch(`${url}/health`)).status === status);

async function familyOn(t, env) {
  const running = await startTestServer(t, { env });
  const family = await addFamily(running);
  return { ...running, ...family, socket: await family.owner.connect() };
}

const familyOnFile = (t) => familyOn(t, { DATA_DIR: temporaryFolder(t) });

test('while another process holds SQLite’s write lock, only writes wait', async (t) => {
  const { server, socket, read } = await familyOnFile(t);
  const other = new Database(server.settings.databaseFile).exec('begin immediate');
  const writing = sendOp(socket, 'event:upsert', { id: 'maths', title: 'Algebra' });
  // The lock is this very process's, so a wait that blocked it would never get here.
  for (let time = 0; time < 5; time++) assert.equal((await read()).events[0].title, 'maths');
  other.exec('rollback').close();
  assert.equal((await writing).ok, true);
});

test('a full SQLite file fails /health and refuses ops, until there is room', async (t) => {
  const { server, url, socket } = await familyOnFile(t);
  const add = (id) => sendOp(socket, 'event:upsert', lesson(id, { note: '가'.repeat(300) }));
  await sql`pragma max_page_count = 1`.execute(server.db);
  let count = 0;
  await until(async () => (await add(`event-${count++}`)).error === 'serverError');
  assert.equal((await caller(url)('GET /health')).error, 'databaseDown');
  await sql`pragma max_page_count = 100000`.execute(server.db);
  await healthIs(url, 200);
  assert.equal((await add('later')).ok, true);
});

test('on closing, each op in flight is either stored and answered, or refused', async (t) => {
  const database = await freshDatabase();
  const env = { ...database.env, DATA_DIR: temporaryFolder(t) };
  const { server, logs, socket } = await familyOn(t, env);
  const replies = Array.from({ length: 400 }, (_, id) =>
    sendOp(socket, 'event:upsert', lesson(`${id}`)),
  );
  await replies[5];
  await server.close();
  const outcomes = (await Promise.all(replies)).map(({ error = 'stored' }) => error);
  assert.deepEqual([...new Set(outcomes)], ['stored', 'busy']);
  const { db } = (await startTestServer(t, { env })).server;
  t.after(database.drop);
  const stored = await db.selectFrom('appliedOps').select('opId').execute();
  assert.equal(stored.length, outcomes.indexOf('busy'));
  assert.doesNotMatch(logs.join(''), /request failed/);
});

test('on a PostgreSQL of its own, under two servers', ON_POSTGRES, async (t) => {
  const postgres = await startPostgres();
  t.after(postgres.remove);
  const env = { DATABASE_URL: postgres.url };
  const { url, group, owner, members, read, socket: near } = await familyOn(t, env);
  const far = await members[0].connect((await startTestServer(t, { env })).url);
  const upsert = (fields) => sendOp(near, 'event:upsert', fields);

  /** Resolves once both servers listen again, and have told their devices to catch up. */
  const recoveryFrom = (outage) =>
    Promise.all([once(near, 'group:changed'), once(far, 'group:changed'), outage()]);

  await t.test('broadcasts cross after more restarts than the pool has connections', async () => {
    for (let restart = 0; restart < 11; restart++) {
      await recoveryFrom(async () => {
        await postgres.stop(restart % 2 ? 'immediate' : 'fast');
        assert.equal((await caller(url)('GET /health')).error, 'databaseDown');
        assert.equal((await upsert(lesson('refused'))).error, 'serverError');
        await postgres.start();
      });
      const heard = nextMessage(far, 'event:upsert');
      await upsert(lesson(`after-${restart}`));
      assert.equal((await heard).revision, restart + 1);
    }
    await healthIs(url, 200);
  });

  await t.test('a full disk fails /health and refuses ops, until there is room', async () => {
    await recoveryFrom(postgres.fillDisk);
    const long = (id) => lesson(`event-${id}`, { note: '가'.repeat(300) });
    const timetable = { name: 'Jun', events: Array.from({ length: 450 }, (_, id) => long(id)) };
    await owner.call(`POST /groups/${group.id}/timetables`, { timetable });
    let count = (await read()).events.length;
    while ((await upsert(long(count))).ok) count++;
    assert.equal((await upsert(long(count))).error, 'serverError');
    await healthIs(url, 503);

    await recoveryFrom(postgres.freeDisk);
    await healthIs(url, 200);
    assert.equal((await upsert(long(count))).ok, true);
    assert.equal((await read()).events.length, count + 1);
  });
});
