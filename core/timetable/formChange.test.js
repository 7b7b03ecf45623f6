import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { openEditor } from '../testing/editing.js';
import { applyChange } from './change.js';
import { createTimetable } from './create.js';
import { formProblems } from './eventForm.js';
import { changeFromForm } from './formChange.js';
import { changeForCopies } from './subjects.js';

const newId = countingIds();
const lesson = (day, startMin, location) => ({
  title: 'Maths',
  seriesId: 1,
  day,
  startMin,
  endMin: startMin + 60,
  location,
});
const timetable = createTimetable(
  { name: 'Term', events: [lesson(1, 540, 'A'), lesson(2, 540, 'B'), lesson(3, 780, 'C')] },
  { newId, now: new Date(0) },
);
const [monday, ...others] = timetable.events;

const open = (edited, ...steps) => openEditor({ timetable, edited }, ...steps);
const save = (editing, followers) =>
  applyChange(timetable, changeFromForm(editing, newId, followers), {}).events;
const column = (events, field) => events.map((event) => event[field]);

test('one form on three days makes one series', () => {
  const { add } = changeFromForm(open([], 1, 3, 5, { title: ' Art ' }), newId);
  assert.deepEqual(column(add, 'day'), [1, 3, 5]);
  assert.deepEqual(column(add, 'title'), ['Art', 'Art', 'Art']);
  assert.equal(new Set(column(add, 'seriesId')).size, 1);
});

test('a change names only what was touched', () => {
  assert.deepEqual(changeFromForm(open([monday], { note: 'Ruler', endMin: 630 }), newId), {
    add: [],
    update: [{ id: monday.id, note: 'Ruler', endMin: 630 }],
    remove: [],
  });
});

test('a bulk edit changes only the fields that were edited', () => {
  const events = save(open(timetable.events, { color: '#000000' }));
  assert.deepEqual(column(events, 'color'), ['#000000', '#000000', '#000000']);
  assert.deepEqual(column(events, 'location'), ['A', 'B', 'C']);
  assert.deepEqual(column(events, 'startMin'), [540, 540, 780]);
});

test('a new end leaves every start alone, and skips a day that starts after it', () => {
  const events = save(open(timetable.events, { endMin: 630 }));
  assert.deepEqual(column(events, 'startMin'), [540, 540, 780]);
  assert.deepEqual(column(events, 'endMin'), [630, 630, 840]);
});

test('a value that is changed and put back does not spread to other days', () => {
  const steps = [{ startMin: 500 }, { location: 'Z' }, { startMin: 540 }, { location: 'A' }];
  assert.deepEqual(changeFromForm(open(timetable.events, ...steps, 3, 3), newId), {
    add: [],
    update: [],
    remove: [],
  });
});

test('a bulk edit adds and removes days', () => {
  assert.deepEqual(column(save(open(timetable.events, 2)), 'day'), [1, 3]);
  const events = save(open(timetable.events, 5));
  assert.deepEqual(column(events, 'day'), [1, 2, 3, 5]);
  assert.equal(events[3].seriesId, monday.seriesId);
});

test('swapping one day of a series for another moves that lesson whole', () => {
  assert.deepEqual(save(open(timetable.events, 3, 4))[2], { ...others[1], day: 4 });
});

test('"All days" moves only the days that shared the old time', () => {
  const events = save(open([monday], { startMin: 480 }), others);
  assert.deepEqual(column(events, 'startMin'), [480, 480, 780]);
});

test('another day for one event moves it and keeps its id', () => {
  const [moved] = save(open([monday], 1, 6));
  assert.deepEqual([moved.id, moved.day], [monday.id, 6]);
});

test('ticking a day of the series adds a lesson only at another time', () => {
  assert.deepEqual(column(save(open([monday], 2, 3)), 'day'), [1, 2, 3, 3]);
});

test('a series that is copied twice is there once', () => {
  const copy = (target) => applyChange(target, changeForCopies(target, timetable, newId), {});
  const { events } = copy(copy({ events: [{ ...monday, seriesId: 'theirs' }] }));
  assert.deepEqual(column(events, 'seriesId'), ['theirs', 'theirs', 'theirs']);
});

test('a copy never lands in weeks that would hide it or change how often it is', () => {
  const rotationOf = (weeks) => ({ weeks, start: '2027-01-04', skipsHolidays: false });
  const events = [{ ...monday, weeks: [3] }];
  const copyTo = (target, rotation) =>
    changeForCopies({ events: [], ...target }, { events, rotation }, newId);
  assert.deepEqual(copyTo({ rotation: rotationOf(3) }, rotationOf(3)).add[0].weeks, [3]);
  assert.deepEqual(copyTo({}, rotationOf(3)).fields, { rotation: rotationOf(3) });
  assert.equal(copyTo({ rotation: rotationOf(2) }, rotationOf(3)), null);
  assert.equal(copyTo({ events: [{ ...monday, day: 2, weeks: [1] }] }, rotationOf(3)), null);
  assert.equal(copyTo({ rotation: rotationOf(2) }).add[0].weeks, undefined);
});

test('a known title is the same subject, and another title leaves the series', () => {
  const added = save(open([], 5, { title: 'maths ' })).at(-1);
  assert.deepEqual([added.seriesId, added.color], [monday.seriesId, monday.color]);
  assert.notEqual(save(open([monday], { title: 'Art' }))[0].seriesId, monday.seriesId);
  const renamed = save(open([monday], { title: 'Art' }), others);
  assert.deepEqual(column(renamed, 'seriesId'), column(timetable.events, 'seriesId'));
});

test('all of a form’s problems are reported together', () => {
  assert.deepEqual(formProblems(open([], { endMin: 420 })), {
    title: 'required',
    endMin: 'endBeforeStart',
    days: 'required',
  });
});
