import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { createTimetable } from '../timetable/create.js';
import { applyEdit } from '../timetable/edit.js';
import { followGroup } from './membership.js';

const context = { newId: countingIds(), now: new Date('2027-01-04T08:00:00Z') };
const [MINA, ...OWN] = ['Mina', 'Work', 'Gym'].map((name) => createTimetable({ name }, context));
const sharing = (...timetables) => ({
  group: { id: 'kims', timetables },
  snapshots: timetables.map((timetable) => ({ ...timetable, familyGroupId: 'kims', revision: 0 })),
});
const KIMS = sharing(MINA);

const follow = (timetables, uid, membership) =>
  followGroup(timetables, { uid, ...membership }, context).timetables;
const renamed = (timetables) =>
  applyEdit(timetables, { changes: { [MINA.id]: { fields: { name: 'Unsent' } } } }, context)
    .timetables;
const outline = (timetables) =>
  timetables.map(({ name, sync }) => `${name} ${sync?.uid ?? 'local'}`);

test('the owner’s timetable becomes the shared one, unless it has changed since it was sent', () => {
  assert.deepEqual(outline(follow([MINA], 'mum', KIMS)), ['Mina mum']);
  assert.deepEqual(outline(follow(renamed([MINA]), 'mum', KIMS)), ['Unsent local', 'Mina mum']);
});

test('another account never inherits an outbox, whose edits stay in a copy', () => {
  const shared = follow([], 'mum', KIMS);
  assert.deepEqual(outline(follow(shared, 'dad', KIMS)), ['Mina dad']);
  assert.deepEqual(outline(follow(renamed(shared), 'dad', KIMS)), ['Unsent local', 'Mina dad']);
  assert.deepEqual(outline(follow(renamed(shared), 'mum', KIMS)), ['Unsent mum']);
});

test('a copy is kept past the free limit, and only once', () => {
  const joined = follow(OWN, 'gran', KIMS);
  const left = follow(joined, 'gran', { group: null });
  assert.deepEqual(outline(left), ['Work local', 'Gym local', 'Mina local']);
  assert.deepEqual(follow([...left, joined.at(-1)], 'gran', { group: null }), left);
});

test('every id of a timetable that became a copy leads to the copy’s', () => {
  const events = ['Maths', 'Art'].map((title) => ({ title, day: 1, startMin: 540, endMin: 600 }));
  const snapshot = createTimetable({ name: 'Jun', events }, context);
  const joined = follow([], 'gran', sharing(snapshot));
  const { timetables, copyIds } = followGroup(joined, { uid: 'gran', group: null }, context);
  const idsOf = ({ id, events }) => [id, ...events.flatMap((event) => [event.id, event.seriesId])];
  assert.deepEqual(
    idsOf(joined[0]).map((id) => copyIds[id]),
    idsOf(timetables[0]),
  );
});

test('a withdrawn timetable becomes a copy, and the others go on syncing', () => {
  const joined = follow([], 'gran', sharing(MINA, ...OWN));
  const after = follow(joined, 'gran', sharing(MINA, OWN[1]));
  assert.deepEqual(outline(after), ['Mina gran', 'Work local', 'Gym gran']);
});

test('unsent edits wait for their account while one outside the group is signed in', () => {
  const waiting = renamed(follow([], 'mum', KIMS));
  assert.deepEqual(follow(waiting, 'lodger', { group: null }), waiting);
});
