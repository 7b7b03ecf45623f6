import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTime } from '../parse/index.js';
import { toClockText } from '../timetable/week.js';
import { parseTimeNear } from './typedTime.js';

test('a time with no am or pm stays near the one that it replaces, or in the daytime', () => {
  for (const [present, typed, meant] of [
    ['14:00', '2:05', '14:05'],
    ['14:00', '２時５分', '14:05'],
    ['14:00', '3시', '15:00'],
    ['09:00', '330', '15:30'],
    ['16:00', '9:00', '09:00'],
    ['19:00', '7:30', '19:30'],
    ['07:00', '6:30', '06:30'],
    ['14:00', '12:30', '12:30'],
    ['14:00', '2:05 am', '02:05'],
    ['14:00', '오전 2시', '02:00'],
    ['14:00', '02:05', '02:05'],
  ]) {
    assert.equal(toClockText(parseTimeNear(typed, parseTime(present))), meant, typed);
  }
  assert.deepEqual([parseTimeNear('2:05', null), parseTimeNear('soon', 840)], [125, null]);
});
