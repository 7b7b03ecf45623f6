import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { createTimeScale } from './timeScale.js';
import { shownHours } from '../timetable/week.js';

const SIZES = { hourHeight: 60, shortestBlock: 25 };

test('the grid widens for events outside its hours', () => {
  const events = [
    { startMin: 390, endMin: 435 },
    { startMin: 1320, endMin: 1440 },
  ];
  assert.deepEqual(shownHours({ startHour: 9, endHour: 17 }, events), {
    startHour: 6,
    endHour: 24,
  });
});

test('every event is inside the grid and tall enough to tap, and a tap finds its minute', () => {
  fc.assert(
    fc.property(anyTimetable, (timetable) => {
      const hours = shownHours(timetable, timetable.events);
      const scale = createTimeScale(hours, timetable.events, SIZES);
      assert.equal(scale.minuteAt(0), hours.startHour * 60);
      assert.equal(scale.minuteAt(scale.height + 1), hours.endHour * 60 - 1);
      for (const { startMin, endMin } of timetable.events) {
        assert.ok(scale.offsetOf(endMin) - scale.offsetOf(startMin) >= SIZES.shortestBlock - 1);
        assert.ok(scale.offsetOf(endMin) <= scale.height);
        assert.ok(Math.abs(scale.minuteAt(scale.offsetOf(startMin)) - startMin) <= 1);
      }
    }),
    SEEDED,
  );
});
