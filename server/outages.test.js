import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { addFamily, caller, lesson, nextMessage, sendOp } from './testing/people.js';
import { administer, startTestServer } from './testing/startTestServer.js';
import { temporaryFolder } from './testing/temporaryFolder.js';
import { until } from './testing/until.js';

const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL };
const healthIs = (url, status) =>
  until(async () => (await fetch(`${url}/health`)).status === status);

async function familyOnFile(t) {
  const running = await startTestServer(t, { env: { DATA_DIR: temporaryFolder(t) } });
  const family = await addFamily(running);
  return { ...running, ...family, socket: await family.owner.connect() };
}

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
  const { server, logs, socket } = await familyOnFile(t);
  const replies = Array.from({ length: 200 }, (_, id) =>
    sendOp(socket, 'event:upsert', lesson(`${id}`)),
  );
  await replies[5];
  await server.close();
  const outcomes = (await Promise.all(replies)).map(({ error = 'stored' }) => error);
  assert.deepEqual([...new Set(outcomes)], ['stored', 'busy']);
  const file = new Database(server.settings.databaseFile);
  const stored = file.prepare('select count(*) from applied_ops').pluck().get();
  file.close();
  assert.equal(stored, outcomes.indexOf('busy'));
  assert.doesNotMatch(logs.join(''), /request failed/);
});

test('/health fails while PostgreSQL takes no connection', ON_POSTGRES, async (t) => {
  const { server, url } = await startTestServer(t);
  const name = new URL(server.settings.databaseUrl).pathname.slice(1);
  await administer(`alter database ${name} allow_connections false`);
  await dropConnections(server);
  await healthIs(url, 503);
  await administer(`alter database ${name} allow_connections true`);
  await healthIs(url, 200);
});

/** What a restart of PostgreSQL does to this server's database, without disturbing other tests. */
function dropConnections({ settings }) {
  const name = new URL(settings.databaseUrl).pathname.slice(1);
  return administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
  );
}

test(
  'broadcasts cross two servers after more restarts than the pool has connections',
  ON_POSTGRES,
  async (t) => {
    const first = await startTestServer(t);
    const second = await startTestServer(t, {
      env: { DATABASE_URL: first.server.settings.databaseUrl },
    });
    const { owner, members } = await addFamily(first);
    const [near, far] = [await owner.connect(), await members[0].connect(second.url)];
    for (let restart = 0; restart < 11; restart++) {
      const told = [near, far].map((socket) => once(socket, 'group:changed'));
      await dropConnections(first.server);
      await Promise.all(told);
    }
    const heard = nextMessage(far, 'event:upsert');
    await sendOp(near, 'event:upsert', { id: 'maths', title: 'Algebra' });
    assert.equal((await heard).event.title, 'Algebra');
    await second.server.close();
  },
);
