import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { occurrencesBetween } from '../dates/occurrences.js';
import { SEEDED, anyEvent } from '../testing/arbitraries.js';
import { anyDatedEvent, anyDatedTimetable } from '../testing/datedArbitraries.js';
import { clashFinder, eventsOverlap, layoutDay, overlapFinder, spansOverlap } from './overlap.js';

const placesOf = (...spans) =>
  layoutDay(spans.map(([startMin, endMin], id) => ({ id, startMin, endMin })));
const alone = (id) => ({ id, column: 0, columns: 1, overlaps: false });

test('events back to back have the full width and no marker', () => {
  assert.deepEqual(placesOf([540, 600], [600, 660]), [alone(0), alone(1)]);
  assert.deepEqual(placesOf([600, 605], [605, 610]), [alone(0), alone(1)]);
});

test('a long event with two inside it takes two columns, all marked', () => {
  assert.deepEqual(placesOf([600, 1080], [540, 630], [780, 840]), [
    { id: 0, column: 1, columns: 2, overlaps: true },
    { id: 1, column: 0, columns: 2, overlaps: true },
    { id: 2, column: 0, columns: 2, overlaps: true },
  ]);
});

test('overlapping blocks never share a column, and a lone block has the full width', () => {
  const oneDay = fc.array(
    anyEvent.map((event) => ({ ...event, day: 1 })),
    { maxLength: 25 },
  );
  fc.assert(
    fc.property(oneDay, (events) => {
      const places = layoutDay(events);
      for (const [index, place] of places.entries()) {
        const rivals = places.filter(
          (_, other) => other !== index && eventsOverlap(events[index], events[other]),
        );
        assert.equal(place.id, events[index].id);
        assert.equal(place.overlaps, rivals.length > 0);
        assert.ok(place.column < place.columns);
        if (!rivals.length) assert.equal(place.columns, 1);
        for (const rival of rivals) {
          assert.notEqual(rival.column, place.column);
          assert.equal(rival.columns, place.columns);
        }
      }
    }),
    SEEDED,
  );
});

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

test('a night overlaps the next morning, and Sunday’s overlaps Monday', () => {
  const night = (day) => ({ day, startMin: 1320, endMin: 1800 });
  const early = (day) => ({ day, startMin: 300, endMin: 400 });
  assert.deepEqual(
    [eventsOverlap(night(2), early(3)), eventsOverlap(early(1), night(7))],
    [true, true],
  );
  assert.equal(eventsOverlap(night(2), early(2)), false);
  assert.deepEqual(overlapFinder([night(7)])(early(1)), night(7));
});

test('two events clash exactly when some of their occurrences overlap', () => {
  const minutes = ({ date, startMin, endMin }) => {
    const midnight = Date.parse(date) / 60_000;
    return { startMin: midnight + startMin, endMin: midnight + endMin };
  };
  const property = fc.property(anyDatedTimetable, anyDatedEvent, (timetable, outsider) => {
    fc.pre(!timetable.events.some(({ id }) => id === outsider.id));
    const happening = (events) =>
      occurrencesBetween({ ...timetable, events }, '2026-11-30', '2027-07-01').filter(
        ({ cancelled }) => !cancelled,
      );
    const all = happening(timetable.events).map((each) => ({ ...each, ...minutes(each) }));
    const clashOf = clashFinder(timetable, '2026-11-30');
    for (const event of [outsider, ...timetable.events]) {
      const first = happening([event]).find((own) => {
        const span = minutes(own);
        const isOwn = (other) =>
          other.eventId === own.eventId && other.originalDate === own.originalDate;
        return all.some((other) => spansOverlap(span, other) && !isOwn(other));
      });
      assert.equal(Boolean(clashOf(event)), Boolean(first));
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 40 });
});
