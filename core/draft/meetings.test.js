import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDatedEvent, anyDatedTimetable } from '../testing/datedArbitraries.js';
import { clashFinder } from '../timetable/overlap.js';
import { meetingFinder } from './meetings.js';

test('the short cuts by time and week miss no meeting that the dates show', () => {
  const property = fc.property(anyDatedTimetable, anyDatedEvent, (timetable, outsider) => {
    const { events, ...calendar } = timetable;
    const clashOf = clashFinder(timetable, '2026-11-30');
    const meetingOf = meetingFinder(events, calendar, '2026-11-30');
    for (const event of [outsider, ...events]) {
      assert.deepEqual(meetingOf(event), clashOf(event)?.other);
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 60 });
});

test('Sunday night of week A meets Monday morning of week B', () => {
  const night = { id: 'night', day: 7, startMin: 1320, endMin: 1800, weeks: [1] };
  const early = { id: 'early', day: 1, startMin: 300, endMin: 600 };
  const rotation = { weeks: 2, start: '2027-01-04' };
  const meetingOf = meetingFinder([night], { rotation }, rotation.start);
  assert.equal(meetingOf({ ...early, weeks: [2] }).id, 'night');
  assert.equal(meetingOf({ ...early, weeks: [1] }), undefined);
});
