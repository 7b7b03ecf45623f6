import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { createTimetable } from '../timetable/create.js';
import { applyEdit } from '../timetable/edit.js';
import { writeExport } from '../timetable/exportFile.js';
import {
  localCopyOf,
  rebaseReplica,
  removeAnsweredOps,
  startReplica,
  applyBroadcasts,
} from './replica.js';

const context = { uid: 'me', newId: countingIds(), now: new Date('2027-01-04T08:00:00Z') };
const events = ['Maths', 'Art'].map((title) => ({ title, day: 1, startMin: 540, endMin: 600 }));
const source = createTimetable({ name: 'Mina', events }, context);
const SHARED = startReplica({ ...source, familyGroupId: 'group', revision: 0 }, context);
const [maths, art] = SHARED.events;

const commit = (timetable, edit, now = context.now) =>
  applyEdit([timetable], edit, { ...context, now });
const change = (timetable, changes, now) =>
  commit(timetable, { changes: { [timetable.id]: changes } }, now).timetables[0];
const rename = (timetable, { id }, title, now) =>
  change(timetable, { update: [{ id, title }] }, now);
const titles = (timetable) => timetable.events.map(({ title }) => title);
const broadcast = (event) => ({ type: 'event:upsert', revision: 1, event });

test('an edit queues only the changed fields, stamped after all that a slow clock has seen', () => {
  const slow = new Date('2020-01-01');
  const edited = rename(change(SHARED, { update: [{ ...maths, day: 2 }] }, slow), art, 'PE', slow);
  assert.deepEqual(
    edited.sync.outbox.map(({ event }) => event),
    [
      { id: maths.id, day: 2, updatedAt: '2027-01-04T08:00:00.001Z' },
      { id: art.id, title: 'PE', updatedAt: '2027-01-04T08:00:00.002Z' },
    ],
  );
  assert.doesNotMatch(writeExport([edited], slow), /outbox/);
});

test('undoing a delete adds a new event, and a discarded timetable returns with its outbox', () => {
  const { timetables, undo } = commit(SHARED, { changes: { [SHARED.id]: { remove: [art.id] } } });
  const [deleted, added] = commit(timetables[0], undo).timetables[0].sync.outbox;
  assert.deepEqual([deleted.type, added.event.title], ['event:delete', 'Art']);
  assert.notEqual(added.event.id, art.id);
  const unsent = rename(SHARED, art, 'Music');
  const discarded = commit(unsent, { discard: [SHARED.id] });
  assert.deepEqual(applyEdit([], discarded.undo, context).timetables, [unsent]);
});

test('a waiting edit stays on top of what others change, but not of what they delete', () => {
  const edited = rename(SHARED, maths, 'Algebra');
  const [both] = applyBroadcasts(
    edited,
    [broadcast({ ...maths, location: 'Hall' })],
    context.now,
  ).events;
  assert.deepEqual([both.title, both.location], ['Algebra', 'Hall']);
  const gone = applyBroadcasts(
    edited,
    [{ ...broadcast(maths), type: 'event:delete' }],
    context.now,
  );
  assert.deepEqual(titles(gone), ['Art']);
});

test('two tabs keep both their edits, and an answered one does not come back', () => {
  const base = rename(SHARED, maths, 'Algebra');
  const [op] = base.sync.outbox;
  const answered = applyBroadcasts(
    removeAnsweredOps(base, [{ op }]),
    [broadcast(base.events[0])],
    context.now,
  );
  const one = change(answered, { fields: { name: 'Spring' } });
  const other = rename(base, art, 'Music');
  for (const joined of [rebaseReplica(base, one, other), rebaseReplica(base, other, one)]) {
    assert.deepEqual([joined.name, ...titles(joined)], ['Spring', 'Algebra', 'Music']);
    assert.deepEqual([joined.sync.revision, joined.sync.outbox.length], [1, 2]);
  }
});

test('a kept copy has the unsent edits, new ids and no group', () => {
  const copy = localCopyOf(rename(SHARED, art, 'Music'), context);
  assert.deepEqual(
    [copy.familyGroupId, copy.sync, ...titles(copy)],
    [null, undefined, 'Maths', 'Music'],
  );
  assert.ok(copy.id !== SHARED.id && copy.id === localCopyOf(SHARED, context).id);
  assert.ok(copy.events.every((event) => event.timetableId === copy.id && event.id !== art.id));
});

test('what another member clears is cleared here, and a waiting cancellation joins theirs', () => {
  const [mine, theirs] = ['2027-01-04', '2027-01-11'].map((monday) => ({
    [monday]: { status: 'cancelled' },
  }));
  const dated = { ...SHARED, until: '2027-06-30' };
  const edited = change(dated, { update: [{ id: maths.id, exceptions: mine }] });
  const { until, events, sync, ...timetable } = dated;
  const broadcasts = [
    broadcast({ ...maths, exceptions: theirs }),
    { type: 'timetable:update', revision: 2, timetable },
  ];
  const result = applyBroadcasts(edited, broadcasts, context.now);
  assert.deepEqual(
    [result.until, result.events[0].exceptions],
    [undefined, { ...mine, ...theirs }],
  );
});
