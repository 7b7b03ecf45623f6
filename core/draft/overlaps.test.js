import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { eventsOverlap } from '../timetable/overlap.js';
import { overlapFinder } from './overlaps.js';

const anyLesson = fc
  .tuple(fc.nat(1), fc.nat(20), fc.nat(5))
  .map(([day, startMin, more]) => ({ day: day + 1, startMin, endMin: startMin + 1 + more }));

test('an overlap is found exactly when comparing every pair finds one', () => {
  const property = fc.property(fc.array(anyLesson), anyLesson, (events, outsider) => {
    const overlapOf = overlapFinder(events);
    for (const row of [...events, outsider]) {
      const all = events.filter((event) => event !== row && eventsOverlap(event, row));
      assert.ok(all.length ? all.includes(overlapOf(row)) : overlapOf(row) === undefined);
    }
  });
  fc.assert(property, SEEDED);
});
