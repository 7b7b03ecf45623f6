import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { DAYS } from '../timetable/week.js';
import { dragGeometry, dragTo, edgeScrollSpeed, grabAt } from './drag.js';
import { datesOfWeek, layoutWeek } from './layoutWeek.js';

/** Seven days of 50 points, with a point for each minute. */
function geometryOf({ events, ...fields }) {
  const timetable = {
    startHour: 8,
    endHour: 18,
    ...fields,
    events: events.map((event, id) => ({ title: 'Art', day: 1, ...event, id })),
  };
  const options = { lanes: Array(8).fill(1), width: 350, hourHeight: 60, detailsOf: () => [] };
  return dragGeometry(layoutWeek(timetable, datesOfWeek('2027-01-06', DAYS), options));
}

function drag(timetable, [x, y], [right, down]) {
  const geometry = geometryOf(timetable);
  const { column, startMin, endMin } = dragTo(
    geometry,
    grabAt(geometry, x, y),
    x + right,
    y + down,
  );
  return [column, startMin, endMin];
}

const nine = { events: [{ startMin: 543, endMin: 603 }] };

test('a block moves by days and five minutes, and keeps odd times if only its day changes', () => {
  assert.deepEqual(drag(nine, [20, 70], [100, 33]), [2, 575, 635]);
  assert.deepEqual(drag(nine, [20, 70], [50, 3]), [1, 543, 603]);
});

test('its foot stretches it, in its own day and never to nothing', () => {
  assert.deepEqual(drag(nine, [20, 118], [100, 28]), [0, 543, 630]);
  assert.deepEqual(drag(nine, [20, 118], [0, -300]), [0, 543, 548]);
});

test('a lesson that fills a period fills the one that it is dropped near', () => {
  const periods = {
    a: { name: '1', startMin: 525, endMin: 570 },
    b: { name: '2', startMin: 592, endMin: 652 },
  };
  const school = { periods, events: [{ startMin: 525, endMin: 570 }] };
  assert.deepEqual(drag(school, [20, 55], [0, 60]), [0, 592, 652]);
  assert.deepEqual(drag(school, [20, 85], [0, 75]), [0, 525, 652]);
});

test('a night moves whole by its evening, and its morning stretches', () => {
  const rota = { events: [{ startMin: 1320, endMin: 1800 }] };
  assert.deepEqual(drag(rota, [20, 1430], [50, -60]), [1, 1260, 1740]);
  assert.deepEqual(drag(rota, [70, 100], [0, 60]), [1, 1320, 1860]);
});

test('an empty slot and a cancelled lesson cannot be grabbed', () => {
  const exceptions = { '2027-01-04': { status: 'cancelled' } };
  assert.equal(grabAt(geometryOf(nine), 120, 70), null);
  assert.equal(grabAt(geometryOf({ events: [{ ...nine.events[0], exceptions }] }), 20, 70), null);
});

test('any drag ends in times that can be stored', () => {
  const distance = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      anyTimetable,
      fc.boolean(),
      distance,
      distance,
      (timetable, byFoot, right, down) => {
        const geometry = geometryOf(timetable);
        for (const { left, top, height } of geometry.blocks) {
          const y = byFoot ? top + height - 1 : top + 1;
          const { startMin, endMin, column } = dragTo(
            geometry,
            grabAt(geometry, left, y),
            left + right,
            y + down,
          );
          assert.ok(
            startMin >= 0 && startMin < 1440 && endMin > startMin && endMin <= startMin + 1440,
          );
          assert.ok(column >= 0 && column < 7);
        }
      },
    ),
    SEEDED,
  );
});

test('a drag scrolls near an edge that it has moved towards, and faster the nearer it is', () => {
  const speed = (from, to) => edgeScrollSpeed({ top: 100, height: 500 }, { y: from }, to);
  assert.deepEqual(
    [50, 128, 300, 572, 900].map((y) => speed(350, y)),
    [-0.5, -0.25, 0, 0.25, 0.5],
  );
  assert.deepEqual([speed(590, 592), speed(590, 570), speed(110, 130)], [0, 0, 0]);
});
