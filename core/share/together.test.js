import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { eventsOverlap } from '../timetable/overlap.js';
import { SHORTEST_FREE_MIN, compareWeeks } from './together.js';

const monday = (title, startMin, endMin) => ({ title, day: 1, startMin, endMin });
const weekOf = (...events) => ({ startHour: 9, endHour: 15, events });

test('free time is what neither has filled, without the walks between classes', () => {
  const mine = weekOf(monday('Maths', 540, 600), monday('Art', 780, 840));
  const theirs = weekOf(monday('Music', 610, 700), monday('Choir', 620, 650));
  const { free } = compareWeeks(mine, theirs);
  assert.deepEqual(free.slice(0, 3), [
    { day: 1, startMin: 700, endMin: 780 },
    { day: 1, startMin: 840, endMin: 900 },
    { day: 2, startMin: 540, endMin: 900 },
  ]);
});

test('a shared class has the same subject, however spelt, at the same time', () => {
  const maths = monday('Maths 1', 540, 600);
  const mine = weekOf(maths, { ...maths }, monday('Art', 600, 660), monday('PE', 700, 760));
  const theirs = weekOf(
    monday('MATHS１', 540, 600),
    monday('Art', 660, 720),
    monday('IT', 700, 760),
  );
  const { shared, busy } = compareWeeks(mine, theirs);
  assert.deepEqual(shared, [maths]);
  assert.deepEqual(busy, [{ day: 1, startMin: 600, endMin: 760 }]);
});

test('a half hour is inside a free span exactly when nobody is busy in it', () => {
  const check = (mine, theirs, day, offset) => {
    const { free, hours } = compareWeeks(mine, theirs);
    const room = (hours.endHour - hours.startHour) * 60 - SHORTEST_FREE_MIN + 1;
    const startMin = hours.startHour * 60 + (offset % room);
    const meeting = { day, startMin, endMin: startMin + SHORTEST_FREE_MIN };
    const fits = (span) =>
      span.day === day && span.startMin <= startMin && meeting.endMin <= span.endMin;
    const busy = [...mine.events, ...theirs.events].some((event) => eventsOverlap(event, meeting));
    assert.equal(free.some(fits), !busy);
  };
  const anyDay = fc.integer({ min: 1, max: 7 });
  fc.assert(fc.property(anyTimetable, anyTimetable, anyDay, fc.nat(), check), SEEDED);
});
