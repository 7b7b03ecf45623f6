import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { SEEDED } from '../testing/arbitraries.js';
import { compareWithReceived } from './compare.js';
import { findCopy } from './source.js';
import {
  adding,
  changed,
  changedAndUndone,
  saveCopy,
  scan,
  timetableOf,
  updated,
} from './testing/copies.js';

// Few values, so that edits often meet.
const record = (shape) => fc.record(shape, { noNullPrototype: true });
const oneField = (field, ...values) => record({ [field]: fc.constantFrom(...values) });
const anyTime = fc
  .tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom(540, 600))
  .map(([day, startMin]) => ({ day, startMin, endMin: startMin + 50 }));
const lessonOf = (...titles) =>
  fc.tuple(oneField('title', ...titles), anyTime).map(([title, time]) => ({ ...title, ...time }));
const TITLES = ['Maths', 'Art', 'PE', 'Music'];

const personalFields = fc.oneof(
  oneField('note', 'Mine', 'Also mine'),
  oneField('color', '#111111', '#222222'),
  oneField('reminderMode', 'off'),
);
const lessonFields = fc.oneof(
  anyTime,
  oneField('location', '', 'R1', 'R2'),
  oneField('teacher', null, 'Ms Park'),
  oneField('exceptions', { '2027-01-11': { status: 'cancelled' } }, { '2027-01-11': null }),
);
const step = (type, value) => record({ type: fc.constant(type), place: fc.nat(20), value });
const steps = (...kinds) => fc.array(fc.oneof(...kinds), { maxLength: 4 });

const senderSteps = steps(
  step(
    'update',
    fc.oneof(lessonFields, oneField('weeks', null, [1]), oneField('title', ...TITLES)),
  ),
  step('add', lessonOf(...TITLES)),
  step('remove', fc.constant(null)),
);
const PERSONAL_STEPS = [
  step('update', personalFields),
  step('add', lessonOf('Tennis', 'Job')),
  step('removeAndUndo', fc.constant(null)),
];
const ANY_STEPS = [
  ...PERSONAL_STEPS,
  step('update', lessonFields),
  step('add', lessonOf(...TITLES)),
  step('remove', fc.constant(null)),
];

const placeOf = (event) => JSON.stringify(pick(event, ['title', 'day', 'startMin', 'weeks']));
const hasDoubles = ({ events }) => new Set(events.map(placeOf)).size < events.length;
const SHARED_FIELDS = [
  'title',
  'day',
  'startMin',
  'endMin',
  'weeks',
  'location',
  'teacher',
  'exceptions',
];
const lessonsOf = (events) =>
  events.map((event) => JSON.stringify(pick(event, SHARED_FIELDS))).sort();

/** Nobody makes a double on purpose, so any at the end is the update's. */
function take(timetable, { type, place, value }) {
  const id = timetable.events[place % timetable.events.length]?.id;
  if (type === 'removeAndUndo') return changedAndUndone(timetable, { remove: [id] });
  const changes = {
    add: () => adding(value),
    update: () => ({ update: [{ id, ...value }] }),
    remove: () => ({ remove: [id] }),
  };
  const after = changed(timetable, changes[type]());
  return hasDoubles(after) ? timetable : after;
}

/** Both sides edit, and the friend scans again and accepts everything, three times over. */
function checkRounds(friendSteps, check) {
  const week = fc.uniqueArray(lessonOf(...TITLES), {
    minLength: 1,
    maxLength: 8,
    selector: placeOf,
  });
  const rounds = fc.array(fc.tuple(senderSteps, friendSteps), { minLength: 3, maxLength: 3 });
  const run = (lessons, edits) => {
    let sender = timetableOf(lessons);
    let copy = saveCopy(scan(sender));
    for (const [theirs, mine] of edits) {
      const before = { sender, copy: mine.reduce(take, copy) };
      sender = theirs.reduce(take, sender);
      const code = scan(sender);
      assert.equal(findCopy([before.copy], code), before.copy);
      copy = updated(before.copy, code, true);
      assert.ok(!hasDoubles(copy));
      assert.deepEqual(compareWithReceived(copy, code).differences, []);
      check(before, { sender, copy });
    }
  };
  fc.assert(fc.property(week, rounds, run), { ...SEEDED, numRuns: 100 });
}

test("an update ends with the sender's lessons and the friend's own events", () => {
  const isOwn = ({ title }) => !TITLES.includes(title);
  checkRounds(steps(...PERSONAL_STEPS), (before, { sender, copy }) => {
    assert.deepEqual(copy.events.filter(isOwn), before.copy.events.filter(isOwn));
    assert.deepEqual(
      lessonsOf(copy.events.filter((event) => !isOwn(event))),
      lessonsOf(sender.events),
    );

    // A lesson that is still at its time is paired, so it is the same event with the friend's fields.
    const personal = (event) => pick(event, ['id', 'note', 'color', 'reminderMode']);
    const remaining = new Map(copy.events.map((event) => [placeOf(event), event]));
    for (const event of before.copy.events.filter((each) => remaining.has(placeOf(each)))) {
      assert.deepEqual(personal(remaining.get(placeOf(event))), personal(event));
    }
  });
});

test('whatever the friend did, it survives on every lesson that the sender left alone', () => {
  checkRounds(steps(...ANY_STEPS), (before, { sender, copy }) => {
    const byId = new Map(copy.events.map((event) => [event.id, event]));
    const [sentBefore, sentNow] = [before.sender, sender].map(({ events }) => lessonsOf(events));
    const touched = [...before.sender.events, ...sender.events].filter((event) =>
      [sentBefore, sentNow].some((sent) => !sent.includes(lessonsOf([event])[0])),
    );
    for (const event of before.copy.events) {
      const after = byId.get(event.id);
      if (!touched.some(({ title }) => title === event.title)) assert.deepEqual(after, event);
      else if (after) assert.equal(after.note, event.note);
    }
  });
});

test('a code from anyone else finds no copy, however like it is', () => {
  const check = (lessons) => {
    const copy = saveCopy(scan(timetableOf(lessons)));
    assert.equal(findCopy([copy, timetableOf(lessons)], scan(timetableOf(lessons))), undefined);
  };
  fc.assert(fc.property(fc.array(lessonOf(...TITLES)), check), { ...SEEDED, numRuns: 30 });
});
