import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupBy, omit } from '../collections.js';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDatedTimetable, DATED_WEEKS, FIRST_DATE } from '../testing/datedArbitraries.js';
import { addDays, datesBetween, toDayNumber } from './days.js';
import { occurrencesBetween } from './occurrences.js';
import { readPatterns } from './patterns.js';

const DATES = datesBetween(addDays(FIRST_DATE, -14), addDays(FIRST_DATE, 7 * DATED_WEEKS + 28));

function datesByPattern(timetable) {
  const patternOn = readPatterns(timetable);
  return [...groupBy(DATES, (date) => patternOn(toDayNumber(date), date)).values()];
}

test('dates of one pattern have the same occurrences but for the date', () => {
  const check = (timetable) => {
    const undated = (date) =>
      occurrencesBetween(timetable, date, date).map((each) => omit(each, ['date', 'originalDate']));
    for (const [first, ...others] of datesByPattern(timetable)) {
      for (const date of others) assert.deepEqual(undated(date), undated(first));
    }
  };
  fc.assert(fc.property(anyDatedTimetable, check), { ...SEEDED, numRuns: 100 });
});

test('a plain week has seven patterns', () => {
  assert.equal(datesByPattern({ events: [{ day: 1, startMin: 540, endMin: 600 }] }).length, 7);
});
