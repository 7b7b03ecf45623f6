import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addFamily, lesson, nextMessage, sendOp } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const at = (time) => ({ updatedAt: `2025-01-06T${time}:00.000Z` });

async function connectedFamily(t, events = [lesson('maths', at('09:00'))]) {
  const running = await startTestServer(t);
  const family = await addFamily(running, { events });
  const [one, other] = await Promise.all([family.owner.connect(), family.members[0].connect()]);
  const upsert = (socket, fields) => sendOp(socket, 'event:upsert', { id: 'maths', ...fields });
  return { ...family, running, one, other, upsert };
}

test('each field keeps its latest edit from creation on, and the whole event is broadcast', async (t) => {
  const { one, other, upsert, read, owner } = await connectedFamily(t);
  await upsert(one, { note: 'Before the group', ...at('08:00') });
  await upsert(one, { title: 'Algebra', ...at('10:05') });
  const { event } = await upsert(other, { title: 'Sums', location: 'Hall', ...at('10:00') });
  const { title, location, note, updatedBy } = event;
  assert.deepEqual([title, location, note, updatedBy], ['Algebra', 'Hall', '', owner.uid]);

  const heard = new Promise((resolve) =>
    other.on('event:upsert', (broadcast) => broadcast.revision === 4 && resolve(broadcast)),
  );
  await upsert(one, { day: 3 });
  assert.deepEqual([(await heard).event], (await read()).events);
});

test('a stamp from the future is clamped, and its repeat does not undo a later edit', async (t) => {
  const { one, other, upsert, read } = await connectedFamily(t);
  const fast = { opId: 'once', title: 'Fast', updatedAt: '2099-01-01T00:00:00Z' };
  await upsert(one, fast);
  await upsert(other, { title: 'Later' });
  const repeat = await upsert(one, fast);
  assert.deepEqual([repeat.ok, repeat.revision], [true, undefined]);
  assert.equal((await read()).events[0].title, 'Later');
});

test('a delete beats an edit, earlier or later', async (t) => {
  const { one, other, upsert, read } = await connectedFamily(t);
  await sendOp(other, 'event:delete', { id: 'maths', ...at('10:05') });
  for (const edit of [{ title: 'Renamed', ...at('10:00') }, lesson('maths')]) {
    assert.deepEqual(await upsert(one, edit), { ok: true, deleted: true });
  }
  assert.deepEqual((await read()).events, []);
});

test('a bad message is refused and changes nothing, and a huge one ends the connection', async (t) => {
  const { one, upsert, read } = await connectedFamily(t);
  const before = await read();
  const bad = [
    { title: ' ' },
    { day: 8 },
    { startMin: 700, endMin: 650 },
    { id: 'half', day: 2 },
    { updatedAt: 'soon' },
    { opId: '' },
  ];
  for (const edit of bad) assert.equal((await upsert(one, edit)).error, 'badRequest');
  one.emit('event:upsert');
  for (const junk of [null, 'text', []])
    assert.equal((await one.emitWithAck('event:delete', junk)).ok, false);
  const cut = nextMessage(one, 'disconnect');
  one.emit('event:upsert', 'x'.repeat(100_000));
  await cut;
  assert.deepEqual(await read(), before);
});

test('any series that the group was created with can take another day', async (t) => {
  const seriesId = '수학 1';
  const { one, upsert } = await connectedFamily(t, [lesson('maths', { seriesId })]);
  const { event } = await upsert(one, lesson('friday', { seriesId, day: 5 }));
  assert.equal(event?.seriesId, seriesId);
});

test('a full timetable takes no more until one is deleted', async (t) => {
  const events = Array.from({ length: 2000 }, (_, index) => lesson(`event-${index}`));
  const { one, upsert } = await connectedFamily(t, events);
  assert.equal((await upsert(one, lesson('extra'))).error, 'tooManyEvents');
  await sendOp(one, 'event:delete', { id: 'event-0' });
  assert.equal((await upsert(one, lesson('extra'))).ok, true);
});

test('long notes fill a timetable, and clearing them makes room', async (t) => {
  const note = '가'.repeat(300);
  const events = Array.from({ length: 1200 }, (_, index) => lesson(`event-${index}`, { note }));
  const { one, upsert } = await connectedFamily(t, events);
  let count = 0;
  const add = () => upsert(one, lesson(`extra-${count++}`, { note }));
  while ((await add()).ok);
  assert.equal((await add()).error, 'timetableTooLarge');
  for (const id of ['event-0', 'event-1']) await upsert(one, { id, note: '' });
  assert.equal((await add()).ok, true);
});

test(
  'an edit and a removal cross two servers on one PostgreSQL',
  { skip: !process.env.TEST_DATABASE_URL },
  async (t) => {
    const { running, group, owner, members, one, upsert } = await connectedFamily(t);
    const second = await startTestServer(t, {
      env: { DATABASE_URL: running.server.settings.databaseUrl },
    });
    const far = await members[0].connect(second.url);
    const heard = nextMessage(far, 'event:upsert');
    await upsert(one, { title: 'Algebra' });
    assert.equal((await heard).event.title, 'Algebra');

    const cut = nextMessage(far, 'disconnect');
    await owner.call(`DELETE /groups/${group.id}/members/${members[0].uid}`);
    await cut;
    await second.server.close();
  },
);
