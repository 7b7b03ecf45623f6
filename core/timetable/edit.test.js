import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { SEEDED, anyEvent, anyTimetable, countingIds } from '../testing/arbitraries.js';
import { diffTimetables, rebaseTimetable } from './change.js';
import { createTimetable } from './create.js';
import { applyEdit } from './edit.js';
import { EVENT_FIELDS, LIMITS, TIMETABLE_FIELDS } from './schema.js';

const context = { purchased: false, newId: countingIds(), now: new Date('2027-01-06') };
const MATHS = { title: 'Maths', day: 1, startMin: 540, endMin: 600 };
const make = (name, events) => createTimetable({ name, events }, context);
const contents = ({ events }) =>
  events.map((event) => JSON.stringify(pick(event, ['seriesId', ...EVENT_FIELDS]))).sort();
const change = (timetable, changed) =>
  applyEdit([timetable], { changes: { [timetable.id]: changed } }, context);
const undoOn = (timetables, undo) => applyEdit(timetables, undo, context).timetables;

test('a third timetable needs the purchase, unless one goes or is the family’s', () => {
  const two = [make('A'), make('B')];
  const create = [make('C')];
  assert.throws(() => applyEdit(two, { create }, context), { code: 'timetableLimit' });
  const count = (...args) => applyEdit(...args).timetables.length;
  assert.equal(count(two, { create }, { ...context, purchased: true }), 3);
  assert.equal(count(two, { create, discard: [two[0].id] }, context), 2);
  assert.equal(count([two[0], { ...two[1], familyGroupId: 'g' }], { create }, context), 3);
  assert.equal(count([two[0], { ...two[1], deleted: true }], { create }, context), 3);
});

test('undoing a deleted timetable respects the limit', () => {
  const two = [make('A', [MATHS]), make('B')];
  const { timetables, undo } = applyEdit(two, { discard: [two[0].id] }, context);
  assert.throws(() => undoOn([...timetables, make('C')], undo), { code: 'timetableLimit' });
  assert.equal(undoOn(timetables, undo).find(({ name }) => name === 'A').events[0].title, 'Maths');
});

test('undo reverses its own rows and leaves later work', () => {
  const timetable = make('A', [MATHS, { ...MATHS, day: 2 }]);
  const [monday, tuesday] = timetable.events;
  const first = change(timetable, { remove: [monday.id] });
  const second = change(first.timetables[0], { update: [{ id: tuesday.id, title: 'Art' }] });
  const [{ events }] = undoOn(second.timetables, first.undo);
  assert.deepEqual(
    events.map(({ title }) => title),
    ['Art', 'Maths'],
  );
  assert.notEqual(events[1].id, monday.id);
});

test('any change is undone exactly, and untouched events keep their identity', () => {
  fc.assert(
    fc.property(anyTimetable, anyEvent, anyEvent, (timetable, added, replacement) => {
      const [updated, removed, ...untouched] = timetable.events;
      fc.pre(removed && !timetable.events.some(({ id }) => id === added.id));
      const update = [{ ...replacement, id: updated.id }];
      const { timetables, undo } = change(timetable, {
        add: [added],
        update,
        remove: [removed.id],
      });
      assert.ok(untouched.every((event) => timetables[0].events.includes(event)));
      assert.deepEqual(diffTimetables(timetable, timetables[0]).remove, [removed.id]);
      assert.deepEqual(contents(undoOn(timetables, undo)[0]), contents(timetable));
    }),
    SEEDED,
  );
});

test('an edit that could not be stored and read again is refused', () => {
  const timetable = make('A', [MATHS]);
  const many = (count) =>
    make(
      'B',
      Array.from({ length: count }, () => ({ ...MATHS })),
    ).events;
  for (const [refused, code] of [
    [{ update: [{ id: timetable.events[0].id, endMin: 500 }] }, 'invalidEdit'],
    [{ fields: { name: '' } }, 'invalidEdit'],
    [{ add: many(LIMITS.events) }, 'tooManyEvents'],
  ]) {
    assert.throws(() => change(timetable, refused), { code });
  }
});

test('rebasing keeps both sides’ work, and never mixes two times', () => {
  const base = make('A', [MATHS]);
  const { id } = base.events[0];
  const added = make('B', [{ ...MATHS, title: 'Art' }]).events;
  const [mine] = change(base, { update: [{ id, startMin: 590 }] }).timetables;
  const [theirs] = change(base, { add: added, update: [{ id, endMin: 550 }] }).timetables;
  const merged = rebaseTimetable(base, mine, theirs).events;
  assert.deepEqual(
    merged.map(({ title, startMin, endMin }) => [title, startMin, endMin]),
    [
      ['Maths', 590, 600],
      ['Art', 540, 600],
    ],
  );
});

test('rebasing keeps the other side’s rename, and never mixes two sets of hours', () => {
  const base = make('A');
  const rebased = (mine, theirs) =>
    pick(rebaseTimetable(base, { ...base, ...mine }, { ...base, ...theirs }), TIMETABLE_FIELDS);
  assert.deepEqual(rebased({ hideWeekend: true }, { name: 'B', endHour: 10 }), {
    name: 'B',
    startHour: 8,
    endHour: 10,
    hideWeekend: true,
  });
  const { startHour, endHour } = rebased({ startHour: 12 }, { endHour: 10 });
  assert.deepEqual([startHour, endHour], [12, 18]);
});
