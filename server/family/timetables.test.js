import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addFamily, caller, connect, lesson, nextMessage, sendOp } from '../testing/people.js';
import { repeat } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';
import { MOST_DELETED, MOST_OPS } from './opLog.js';

async function familyOfTwoChildren(t) {
  const running = await startTestServer(t);
  const family = await addFamily(running);
  const path = `/groups/${family.group.id}`;
  const share = (timetable) => family.owner.call(`POST ${path}/timetables`, { timetable });
  await share({ id: 'jun', name: 'Jun', events: [lesson('maths', { title: 'Swimming', day: 4 })] });
  const socket = await family.owner.connect();
  const send = (type, fields) => sendOp(socket, type, { timetableId: 'jun', ...fields });
  const readJun = (query = '') => family.owner.call(`GET ${path}/timetables/jun${query}`);
  return { ...family, ...running, path, share, socket, send, readJun };
}

test('a group shares six timetables, however many are added at once', async (t) => {
  const { share, group } = await familyOfTwoChildren(t);
  const replies = await repeat(6, () => share({ name: 'More' }));
  assert.equal(replies.filter(({ error }) => error === 'tooManyShared').length, 2);
  const { timetables } = await share({ id: 'jun', name: 'A lost reply' });
  assert.deepEqual([timetables.length, timetables[0].id], [6, group.timetableId]);
});

test('each timetable has its own revision and format, and 0.1.1 hears only the first', async (t) => {
  const { url, members, send, socket, read, readJun, path } = await familyOfTwoChildren(t);
  const { token } = members[0];
  const old = await connect(url, token, { auth: { token } });
  const heard = [];
  old.on('event:upsert', ({ event }) => heard.push(event.title));
  const current = nextMessage(await members[0].connect(), 'event:upsert');

  await send('event:upsert', { id: 'maths', title: 'Diving' });
  assert.equal((await current).timetableId, 'jun');
  await send('timetable:update', { until: '2027-07-16' });
  const last = nextMessage(old, 'event:upsert');
  await sendOp(socket, 'event:upsert', { id: 'maths', title: 'Algebra' });
  await last;
  assert.deepEqual(heard, ['Algebra']);

  const outline = ({ revision, until, events }) => [revision, until, events[0].title];
  assert.deepEqual(outline(await read()), [1, undefined, 'Algebra']);
  assert.deepEqual(outline(await readJun()), [2, '2027-07-16', 'Diving']);
  assert.equal((await caller(url, token)(`GET ${path}/timetable`)).status, 200);
  assert.equal((await caller(url, token)(`GET ${path}/timetables/jun`)).error, 'newerFormat');
});

test('recent changes say who did what, one row an edit, and are bounded', async (t) => {
  const { owner, members, send, path } = await familyOfTwoChildren(t);
  const changes = async () => (await members[0].call(`GET ${path}/changes`)).changes;
  const exceptions = (value) => ({ id: 'maths', exceptions: { '2027-01-11': value } });
  const at = (second) => ({ updatedAt: new Date(Date.now() + second * 1000).toISOString() });
  await send('event:upsert', exceptions({ status: 'cancelled' }));
  await send('event:upsert', exceptions(null));
  await send('timetable:update', { hideWeekend: true });
  const [adding, deleting] = [at(1), at(2)];
  for (const id of ['art', 'music']) await send('event:upsert', lesson(id, adding));
  for (const id of ['art', 'music']) await send('event:delete', { id, ...deleting });

  const listed = await changes();
  assert.deepEqual(
    listed.map(({ kind, count, title, date }) => [kind, count, title, date]),
    [
      ['deleted', 2, 'art', undefined],
      ['added', 2, 'art', undefined],
      ['weekendHidden', 1, undefined, undefined],
      ['reinstated', 1, 'Swimming', '2027-01-14'],
      ['cancelled', 1, 'Swimming', '2027-01-14'],
    ],
  );
  assert.deepEqual([listed[0].uid, listed[0].events.length], [owner.uid, 2]);
  for (let step = 0; step < 30; step++) {
    await send('event:upsert', { id: 'maths', note: `${step}`, ...at(step + 3) });
  }
  assert.equal((await changes()).length, 30);
});

test('deleted rows and op ids are capped, and a device from before them is told so', async (t) => {
  const { server, group, owner, send, readJun } = await familyOfTwoChildren(t);
  const { db } = server;
  const revisions = Array.from({ length: MOST_OPS + 99 }, (_, index) => index + 1);
  const rows = (more) =>
    revisions.map((revision) => ({
      groupId: group.id,
      timetableId: 'jun',
      revision,
      ...more(revision),
    }));
  await db
    .insertInto('sharedEvents')
    .values(rows((id) => ({ id: `e${id}`, bytes: 0 })))
    .execute();
  const ops = rows((id) => ({ uid: owner.uid, opId: `op${id}`, expiresAt: '2999' }));
  await db.insertInto('appliedOps').values(ops).execute();
  await db.updateTable('sharedTimetables').set({ revision: revisions.length }).execute();

  const { revision } = await send('event:delete', { id: 'maths' });
  const count = async (table) =>
    (await db.selectFrom(table).select('revision').where('timetableId', '=', 'jun').execute())
      .length;
  assert.deepEqual(
    [await count('sharedEvents'), await count('appliedOps')],
    [MOST_DELETED, MOST_OPS],
  );
  assert.deepEqual((await readJun(`?since=${revision - 1}`)).history.deletedIds, ['maths']);
  assert.equal((await readJun('?since=5')).history.deletedIds, null);
});
