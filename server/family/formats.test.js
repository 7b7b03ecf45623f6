import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addFamily, caller, connect, lesson, sendOp } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

// The outbox that release 0.1.1 makes for an edit, a new event, a delete and a new name.
const OLD_OUTBOX = JSON.parse(
  readFileSync(new URL('../../fixtures/sync/0.1.1-outbox.json', import.meta.url)),
);
const cancel = (monday) => ({ id: 'maths', exceptions: { [monday]: { status: 'cancelled' } } });

/** The owner has today's app, and the member has release 0.1.1, which names no format. */
async function mixedFamily(t) {
  const running = await startTestServer(t);
  const family = await addFamily(running, {
    size: 1,
    events: [lesson('maths', { updatedAt: '2025-01-01T00:00:00Z' })],
  });
  const { group } = family;
  const { token, uid } = await caller(running.url)('POST /auth/signup', {
    username: 'gran',
    password: 'correct horse',
  });
  const call = caller(running.url, token);
  await call('POST /groups/join', group);
  const socket = await connect(running.url, token, { auth: { token } });
  const send = ({ type, ...message }) =>
    socket.emitWithAck(type, { ...message, groupId: group.id });
  const fetch = () => call(`GET /groups/${group.id}/timetable`);
  const old = { uid, token, socket, send, fetch };
  return { ...family, url: running.url, old, current: await family.owner.connect() };
}

test('release 0.1.1 syncs a timetable that has no dates', async (t) => {
  const { old, current } = await mixedFamily(t);
  for (const op of OLD_OUTBOX) assert.equal((await old.send(op)).ok, true);
  const heard = new Promise((resolve) =>
    old.socket.on('event:upsert', (broadcast) => broadcast.revision === 5 && resolve(broadcast)),
  );
  await sendOp(current, 'event:upsert', { id: 'maths', title: 'Sums' });
  assert.equal((await heard).event.title, 'Sums');
  assert.equal((await old.fetch()).name, 'Spring');
});

for (const [type, fields, undo] of [
  ['event:upsert', cancel('2027-01-04'), { id: 'maths', exceptions: null }],
  ['event:upsert', { id: 'maths', teacher: 'Kim' }, { id: 'maths', teacher: null }],
  ['event:upsert', { id: 'maths', endMin: 1500 }, { id: 'maths', endMin: 600 }],
  ['timetable:update', { until: '2027-06-30' }, { until: null }],
]) {
  test(`after ${Object.keys(fields).at(-1)}, 0.1.1 is refused and receives nothing, for good`, async (t) => {
    const { old, current, read } = await mixedFamily(t);
    const heard = [];
    old.socket.onAny((name) => heard.push(name));
    await sendOp(current, type, fields);
    await sendOp(current, type, undo);
    const before = await read();
    for (const op of OLD_OUTBOX) assert.equal((await old.send(op)).error, 'newerFormat');
    assert.equal((await old.fetch()).error, 'newerFormat');
    assert.deepEqual([heard, await read()], [['group:changed'], before]);
    assert.doesNotMatch(JSON.stringify(before.events), /exceptions|teacher/);
  });
}

test('the group says who has to update, and their kept edits arrive once they have', async (t) => {
  const { old, current, owner, read, url } = await mixedFamily(t);
  await sendOp(current, 'event:upsert', cancel('2027-01-04'));
  const formats = async () => {
    const { format, group } = await owner.call('GET /auth/account');
    return [format, group.timetables[0].format, group.members[1].format];
  };
  assert.deepEqual(await formats(), ['timetable-v2', 'timetable-v2', 'timetable-v1']);

  const updated = await connect(url, old.token);
  for (const { type, ...message } of OLD_OUTBOX) await updated.emitWithAck(type, message);
  await sendOp(updated, 'event:upsert', cancel('2027-01-11'));
  const { title, exceptions } = (await read()).events.find(({ id }) => id === 'maths');
  assert.deepEqual([title, Object.keys(exceptions)], ['Algebra', ['2027-01-04', '2027-01-11']]);
  assert.equal((await formats())[2], 'timetable-v2');
});

test('two members cannot together fill a map past its limit', async (t) => {
  const { current } = await mixedFamily(t);
  const period = { name: '1', startMin: 540, endMin: 590 };
  const addPeriods = (prefix) => {
    const entries = Array.from({ length: 30 }, (_, index) => [prefix + index, period]);
    return sendOp(current, 'timetable:update', { periods: Object.fromEntries(entries) });
  };
  assert.equal((await addPeriods('a')).ok, true);
  assert.equal((await addPeriods('b')).error, 'timetableTooLarge');
});
