import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { applyChange } from './change.js';
import { createTimetable } from './create.js';
import { blankForm, changeFromForm, formOfEvents, formProblems } from './eventForm.js';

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

function save(edited, changes, followers) {
  const initial = formOfEvents(edited);
  const change = changeFromForm(
    { form: { ...initial, ...changes }, initial, edited, followers },
    newId,
  );
  return applyChange(timetable, change, {}).events;
}
const column = (events, field) => events.map((event) => event[field]);

test('one form on three days makes one series', () => {
  const form = { ...blankForm(timetable, { days: [1, 3, 5], startMin: 480 }), title: ' Art ' };
  const { add } = changeFromForm({ form, initial: form, edited: [] }, newId);
  assert.deepEqual(column(add, 'day'), [1, 3, 5]);
  assert.deepEqual(column(add, 'title'), ['Art', 'Art', 'Art']);
  assert.equal(new Set(column(add, 'seriesId')).size, 1);
});

test('a bulk edit changes only the fields that were edited', () => {
  const events = save(timetable.events, { color: '#000000' });
  assert.deepEqual(column(events, 'color'), ['#000000', '#000000', '#000000']);
  assert.deepEqual(column(events, 'location'), ['A', 'B', 'C']);
  assert.deepEqual(column(events, 'startMin'), [540, 540, 780]);
});

test('a bulk edit gives every day both times, so that none ends before it starts', () => {
  const events = save(timetable.events, { endMin: 630 });
  assert.deepEqual(column(events, 'startMin'), [540, 540, 540]);
});

test('a bulk edit adds and removes days', () => {
  const events = save(timetable.events, { days: [1, 3, 5] });
  assert.deepEqual(column(events, 'day'), [1, 3, 5]);
  assert.equal(events[2].seriesId, monday.seriesId);
});

test('"All days" moves only the days that shared the old time', () => {
  assert.deepEqual(column(save([monday], { startMin: 480 }, others), 'startMin'), [480, 480, 780]);
});

test('another day for one event moves it and keeps its id', () => {
  const [moved] = save([monday], { days: [6] });
  assert.deepEqual([moved.id, moved.day], [monday.id, 6]);
});

test('all of a form’s problems are reported together', () => {
  const form = { ...blankForm(timetable, { days: [], startMin: 600 }), endMin: 540 };
  assert.deepEqual(formProblems(form), {
    title: 'required',
    endMin: 'endBeforeStart',
    days: 'required',
  });
});
