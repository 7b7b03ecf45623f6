import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { createTimetable } from '../timetable/create.js';
import { applyEdit } from '../timetable/edit.js';
import { NEWEST_FORMAT } from './protocol.js';
import { startReplica } from './replica.js';
import { createSyncSession } from './session.js';

const context = { uid: 'me', newId: countingIds(), now: new Date('2027-01-04T08:00:00Z') };
const lessons = ['Maths', 'Art', 'PE'].map((title) => ({
  title,
  day: 1,
  startMin: 540,
  endMin: 600,
}));
const MINA = createTimetable({ name: 'Mina', events: lessons }, context);
const [maths, art, pe] = MINA.events;

/** `stamped` pairs each event with the stamps that it has beyond its first. */
const snapshotOf = (revision, stamped, deletedIds = []) => ({
  ...MINA,
  revision,
  events: stamped.map(([event]) => event),
  history: {
    stamps: { '*': 1 },
    eventStamps: Object.fromEntries(stamped.map(([{ id }, stamps]) => [id, { '*': 1, ...stamps }])),
    deletedIds,
  },
});

/** A device that has `known`, and a server that has `served` and by default answers no op. */
function deviceWith(known, served, send = () => Promise.reject(new Error('timed out'))) {
  const seen = { timetable: startReplica(known, context), contacts: [], copies: [] };
  const session = createSyncSession(
    {
      ...context,
      now: () => context.now,
      read: () => seen.timetable,
      write: (timetable) => (seen.timetable = timetable),
      pause: () => void session.setOnline(false),
      onContact: (isAnswering) => seen.contacts.push(isAnswering),
      onEditsLost: (timetable) => seen.copies.push(timetable),
    },
    {
      fetchTimetable: async () => served,
      send,
      format: () => NEWEST_FORMAT,
    },
  );
  return { seen, session };
}

const queued = ({ sync }) =>
  sync.outbox.map(({ type, event: { id, updatedAt, title, teacher } }) => [
    type,
    id,
    Date.parse(updatedAt),
    title,
    teacher,
  ]);

test('what a restored server lacks is queued with its stamps, and stays on screen', async () => {
  const known = snapshotOf(
    9,
    [
      [
        { ...maths, title: 'Algebra' },
        { title: 5, teacher: 7 },
      ],
      [pe],
    ],
    [art.id],
  );
  // Another device has made more revisions since the restore than this one had seen.
  const served = snapshotOf(12, [
    [
      { ...maths, teacher: 'Kim', location: 'Hall' },
      { teacher: 2, location: 8 },
    ],
    [art],
  ]);
  const { seen, session } = deviceWith(known, served);
  await session.fetchNow();
  assert.deepEqual(queued(seen.timetable), [
    ['event:delete', art.id, +context.now, undefined, undefined],
    ['event:upsert', maths.id, 5, 'Algebra', undefined],
    ['event:upsert', maths.id, 7, undefined, null],
    ['event:upsert', pe.id, 1, 'PE', undefined],
  ]);
  assert.deepEqual(
    seen.timetable.events.map(({ title, location }) => title + location),
    ['AlgebraHall', 'PE'],
  );
});

test('an unsent value is never sent under an older stamp', async () => {
  const known = snapshotOf(9, [
    [maths, { title: 5 }],
    [art, { day: 6 }],
  ]);
  const { seen, session } = deviceWith(known, snapshotOf(1, [[maths]]));
  const update = [maths, art].map(({ id }) => ({ id, title: 'Unsent' }));
  [seen.timetable] = applyEdit(
    [seen.timetable],
    { changes: { [MINA.id]: { update } } },
    context,
  ).timetables;
  const unsent = seen.timetable.sync.outbox;
  await session.fetchNow();
  const [{ event, stamps }, ...rest] = seen.timetable.sync.outbox;
  assert.deepEqual(
    [event.id, stamps.title, stamps.day, stamps.color, rest],
    [art.id, Date.parse(unsent[0].event.updatedAt), 6, 1, unsent],
  );
});

test('a fast clock’s lead is taken off its stamps', async () => {
  const snapshot = snapshotOf(1, [[maths]]);
  const { seen, session } = deviceWith(snapshot, { ...snapshot, servedAt: '2027-01-04T07:00:00Z' });
  await session.fetchNow();
  const edit = { changes: { [MINA.id]: { remove: [maths.id] } } };
  const now = new Date('2027-01-04T12:00:00Z');
  const [{ sync }] = applyEdit([seen.timetable], edit, { ...context, now }).timetables;
  assert.equal(sync.outbox[0].event.updatedAt, '2027-01-04T11:00:00.000Z');
});

test('an event that was deleted meanwhile is not sent again, even once the server has forgotten it', async () => {
  for (const deletedIds of [[art.id], null]) {
    const { seen, session } = deviceWith(
      snapshotOf(1, [[maths], [art]]),
      snapshotOf(2, [[maths]], deletedIds),
    );
    await session.fetchNow();
    assert.deepEqual([seen.timetable.events, queued(seen.timetable)], [[maths], []]);
  }
});

test('with a server that gives no stamps, going back in time leaves a copy', async () => {
  const { history, ...older } = snapshotOf(1, [[maths]]);
  const { seen, session } = deviceWith(snapshotOf(2, [[maths], [art]]), older);
  await session.fetchNow();
  assert.deepEqual([seen.copies[0].events, seen.timetable.events], [[maths, art], [maths]]);
});

test('a connection on which nothing is answered is reported, and the edit stays queued', async () => {
  const snapshot = snapshotOf(1, [[maths]]);
  const { seen, session } = deviceWith(snapshot, snapshot);
  const changes = { [MINA.id]: { remove: [maths.id] } };
  [seen.timetable] = applyEdit([seen.timetable], { changes }, context).timetables;
  await session.setOnline(true);
  assert.deepEqual([seen.contacts, seen.timetable.sync.outbox.length], [[true, false], 1]);
});

test('an import goes a hundred ops at a time, and stops where the server does', async () => {
  const snapshot = snapshotOf(0, []);
  const inFlight = [];
  let answered = 0;
  const { seen, session } = deviceWith(snapshot, snapshot, async ({ event }) => {
    const revision = inFlight.push(inFlight.length + 1 - answered);
    await null;
    answered++;
    return revision > 150 ? { error: 'busy' } : { ok: true, revision, event };
  });
  const add = Array.from({ length: 250 }, (_, id) => ({ ...maths, id: `new-${id}` }));
  const changes = { [MINA.id]: { add } };
  [seen.timetable] = applyEdit([seen.timetable], { changes }, context).timetables;
  await session.setOnline(true);
  assert.deepEqual([Math.max(...inFlight), inFlight.length], [100, 200]);
  assert.deepEqual([seen.timetable.sync.outbox.length, seen.timetable.events.length], [100, 250]);
});
