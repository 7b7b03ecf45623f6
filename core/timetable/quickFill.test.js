import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occurrencesBetween } from '../dates/index.js';
import { countingIds } from '../testing/arbitraries.js';
import { applyChange } from './change.js';
import { createTimetable } from './create.js';
import { SHIFTS, toggleLesson, toggleShift, usualTimes } from './quickFill.js';
import { timetableSchema } from './schema.js';

const newId = countingIds();
const timetableOf = (fields) =>
  createTimetable({ name: 'Term', ...fields }, { newId, now: new Date(0) });
const cellAt = (day, hour) => ({ day, startMin: hour * 60, endMin: hour * 60 + 50 });
const tap = (timetable, ...what) =>
  applyChange(timetable, toggleLesson(timetable, ...what, newId), {});

test('after any taps, each cell of weeks A and B holds what a paper timetable would', () => {
  const taps = fc.array(
    fc.tuple(
      fc.constantFrom('Art', 'Maths'),
      fc.constantFrom(1, 2),
      fc.constantFrom(9, 10),
      fc.constantFrom(null, 1, 2),
    ),
    { maxLength: 25 },
  );
  const property = fc.property(taps, (list) => {
    let timetable = timetableOf({
      rotation: { weeks: 2, start: '2027-01-04', skipsHolidays: false },
    });
    const paper = new Map();
    for (const [title, day, hour, week] of list) {
      timetable = tap(timetable, { title }, cellAt(day, hour), week);
      const keys = (week ? [week] : [1, 2]).map((each) => `${each} ${day} ${hour}`);
      const written = keys.filter((key) => paper.get(key) === title);
      for (const key of written) paper.delete(key);
      for (const key of written.length ? [] : keys) paper.set(key, title);
    }
    const shown = occurrencesBetween(timetable, '2027-01-04', '2027-01-17').map(
      ({ date, day, startMin, title }) =>
        `${date < '2027-01-11' ? 1 : 2} ${day} ${startMin / 60},${title}`,
    );
    assert.deepEqual(shown.sort(), [...paper].map(String).sort());
    assert.equal(timetableSchema.safeParse(timetable).error, undefined);
  });
  fc.assert(property, { seed: 25, numRuns: 200 });
});

test('a subject’s cells are one series in one colour, unlike its neighbour’s', () => {
  let timetable = tap(timetableOf(), { title: 'Art' }, cellAt(1, 9), null);
  timetable = tap(timetable, { title: 'Maths' }, cellAt(1, 10), null);
  const [art, maths, again] = tap(timetable, { title: 'art' }, cellAt(3, 9), null).events;
  assert.deepEqual([again.seriesId, again.color], [art.seriesId, art.color]);
  assert.notEqual(maths.color, art.color);
});

test('a lesson with other times than the cell is not replaced', () => {
  const events = [{ title: 'Lab', day: 1, startMin: 540, endMin: 650 }];
  assert.equal(tap(timetableOf({ events }), { title: 'Art' }, cellAt(1, 9), null).events.length, 2);
});

test('a stamp replaces the date’s shift, also one of a rota, and a second clears it', () => {
  const shifts = Object.entries(SHIFTS).map(([title, times]) => ({ title, ...times }));
  const [early, , night] = shifts;
  const stamp = (timetable, shift) =>
    applyChange(timetable, toggleShift(timetable, shift, '2027-01-12', shifts, newId), {});
  const titles = (timetable) =>
    occurrencesBetween(timetable, '2027-01-12', '2027-01-19').map(({ title }) => title);
  const swapped = stamp(timetableOf({ events: [{ ...early, day: 2 }] }), night);
  assert.deepEqual(titles(swapped), ['night', 'early']);
  assert.deepEqual(titles(stamp(swapped, night)), ['early']);
});

test('with no periods, the rows are the lessons’ own times and the free hours', () => {
  const events = [1, 2].map((day) => ({ title: 'Art', day, startMin: 525, endMin: 570 }));
  assert.deepEqual(usualTimes({ events, startHour: 8, endHour: 11 }), [
    { startMin: 525, endMin: 570 },
    { startMin: 600, endMin: 660 },
  ]);
});
