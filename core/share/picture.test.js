import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weeksToPicture } from './picture.js';

const events = [{ title: 'Maths', day: 1, startMin: 540, endMin: 600 }];
const term = { from: '2027-01-11', until: '2027-02-26', events };

test('a picture shows the nearest week that has lessons', () => {
  assert.deepEqual(weeksToPicture(term, '2026-12-01'), ['2027-01-11']);
  assert.deepEqual(weeksToPicture(term, '2027-06-01'), ['2027-02-22']);
});

test('with a rotation it also shows the next, past a holiday with a club in it', () => {
  const rotation = { weeks: 2, start: '2027-01-11', skipsHolidays: true };
  const holidays = { a: { name: '', from: '2027-01-18', until: '2027-01-22' } };
  const weeks = weeksToPicture(
    { ...term, rotation, holidays, events: [...events, { ...events[0], day: 6, allYear: true }] },
    '2027-01-11',
  );
  assert.deepEqual(weeks, ['2027-01-11', '2027-01-25']);
});
