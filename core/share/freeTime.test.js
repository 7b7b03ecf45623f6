import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDate, anyDatedTimetable } from '../testing/datedArbitraries.js';
import { SHORTEST_FREE_MIN, compareTimetables, longestGaps } from './freeTime.js';

const MONDAY = '2027-01-11';
const HOURS = { startMin: 540, endMin: 900 };

const monday = (title, startMin, endMin, more) => ({ title, day: 1, startMin, endMin, ...more });
const span = (startMin, endMin) => ({ startMin, endMin });
const gap = (startMin, endMin) => ({ date: MONDAY, startMin, endMin });

function compareMonday(...eventsOfEach) {
  const timetables = eventsOfEach.map((events) => ({ events }));
  return compareTimetables(timetables, { from: MONDAY, until: MONDAY }, HOURS)[0];
}

test('free time is what nobody has filled, without the walks between classes', () => {
  const mine = [monday('Maths', 540, 600), monday('Art', 780, 840)];
  const theirs = [monday('Music', 610, 700), monday('Choir', 620, 650)];
  const { gaps, busy } = compareMonday(mine, theirs);
  assert.deepEqual(gaps, [gap(700, 780), gap(840, 900)]);
  assert.deepEqual(busy, [[span(540, 600), span(780, 840)], [span(610, 700)]]);
});

test('a short appointment is busy', () => {
  const { busy, gaps } = compareMonday([], [monday('Dentist', 660, 680)]);
  assert.deepEqual(busy, [[], [span(660, 680)]]);
  assert.deepEqual(gaps, [gap(540, 660), gap(680, 900)]);
});

test("a cancelled lesson is free, and Sunday's night shift is busy on Monday", () => {
  const cancelled = monday('Maths', 720, 780, {
    exceptions: { [MONDAY]: { status: 'cancelled' } },
  });
  const night = { title: 'Ward', day: 7, startMin: 1320, endMin: 1440 + 600 };
  assert.deepEqual(compareMonday([cancelled], [night]).gaps, [gap(600, 900)]);
});

test('a class together has the same subject, however spelt, at the same time and place', () => {
  const maths = monday('Maths 1', 540, 600, { location: 'M12', teacher: 'Ms Park' });
  const peopleWith = (...others) =>
    compareMonday([maths, maths], ...others.map((other) => [{ ...maths, ...other }])).together.map(
      ({ people }) => people,
    );
  assert.deepEqual(peopleWith({ startMin: 550 }, { title: 'MATHS１', teacher: undefined }), [
    [0, 2],
  ]);
  assert.deepEqual(peopleWith({ location: 'Room 4' }), []);
  assert.deepEqual(peopleWith({ teacher: 'Mr Sato' }), []);
  const nowhere = monday('Maths', 540, 600, { location: '' });
  assert.deepEqual(compareMonday([nowhere], [nowhere]).together, []);
});

test('gaps are ranked by what is left of them', () => {
  const events = [1, 2, 3].map((day) => ({ ...monday('Maths', 600, 540 + day * 90), day }));
  const days = compareTimetables([{ events }], { from: MONDAY, until: '2027-01-13' }, HOURS);
  const ranked = (now) => longestGaps(days, now).map((each) => Object.values(each).join(' '));
  assert.equal(ranked({ date: MONDAY, minute: 0 })[0], '2027-01-11 630 900');
  assert.deepEqual(ranked({ date: '2027-01-12', minute: 830 }), [
    '2027-01-13 810 900',
    '2027-01-12 830 900',
    '2027-01-13 540 600',
  ]);
});

/** Runs of minutes within `hours` of day `index` for which `isWanted` holds. */
function runsOf(isWanted, index, hours) {
  const runs = [];
  for (let minute = hours.startMin; minute < hours.endMin; minute++) {
    if (!isWanted(index * 1440 + minute)) continue;
    if (runs.at(-1)?.endMin === minute) runs.at(-1).endMin++;
    else runs.push(span(minute, minute + 1));
  }
  return runs;
}

test('five dated timetables compare as they do minute by minute', () => {
  const check = (timetables, from, [firstHour, lastHour]) => {
    const until = addDays(from, 6);
    const hours = span(firstHour * 60, lastHour * 60);
    const minutesOfEach = timetables.map((timetable) => {
      const minutes = new Uint8Array(9 * 1440);
      for (const each of occurrencesBetween(timetable, addDays(from, -1), until)) {
        const midnight = daysBetween(from, each.date) * 1440;
        const [start, end] = [each.startMin, each.endMin].map((at) => Math.max(0, midnight + at));
        if (!each.cancelled) minutes.fill(1, start, end);
      }
      return minutes;
    });
    const days = compareTimetables(timetables, { from, until }, hours);
    assert.equal(days.length, 7);
    days.forEach(({ date, busy, gaps }, index) => {
      const free = runsOf((at) => minutesOfEach.every((minutes) => !minutes[at]), index, hours);
      const long = free.filter(({ startMin, endMin }) => endMin - startMin >= SHORTEST_FREE_MIN);
      assert.deepEqual(
        gaps,
        long.map((run) => ({ date, ...run })),
      );
      assert.deepEqual(
        busy,
        minutesOfEach.map((minutes) => runsOf((at) => minutes[at], index, hours)),
      );
    });
  };
  const five = fc.array(anyDatedTimetable, { minLength: 5, maxLength: 5 });
  const anyHours = fc.constantFrom([0, 24], [8, 18], [17, 23]);
  fc.assert(fc.property(five, anyDate, anyHours, check), { ...SEEDED, numRuns: 60 });
});
