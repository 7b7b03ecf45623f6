import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDatedEvent } from '../testing/datedArbitraries.js';
import { changesBetween } from '../timetable/change.js';
import { EVENT_FIELDS, LIMITS, eventSchema } from '../timetable/schema.js';
import { mergeFields } from './merge.js';

const MATHS = { title: 'Maths', location: '', startMin: 540, endMin: 600 };
const merged = (values, ...edits) =>
  edits.reduce((stamped, [stamp, changes]) => mergeFields(stamped, changes, stamp), {
    values,
    stamps: {},
  }).values;

test('each field takes its latest edit, in whichever order they arrive', () => {
  const early = [1, { title: 'Art', location: 'Hall' }];
  const late = [2, { title: 'Music' }];
  const expected = { ...MATHS, title: 'Music', location: 'Hall' };
  assert.deepEqual(merged(MATHS, early, late), expected);
  assert.deepEqual(merged(MATHS, late, early), expected);
});

test('when a start passes another member’s end, the later edit stands', () => {
  const times = (...edits) => Object.values(pick(merged(MATHS, ...edits), ['startMin', 'endMin']));
  assert.deepEqual(times([1, { endMin: 570 }], [2, { startMin: 585 }]), [585, 615]);
  assert.deepEqual(times([1, { startMin: 585 }], [2, { endMin: 570 }]), [555, 570]);
  assert.deepEqual(times([2, { endMin: 570 }], [1, { startMin: 585 }]), [540, 570]);
  assert.deepEqual(times([1, { startMin: 1430 }]), [1430, 1440]);
});

test('a timetable’s hours are kept in order too', () => {
  const hours = merged({ startHour: 8, endHour: 18 }, [1, { endHour: 12 }], [2, { startHour: 14 }]);
  assert.deepEqual(hours, { startHour: 14, endHour: 18 });
});

test('no sequence of edits leaves an event invalid', () => {
  const anyEdit = fc
    .tuple(fc.nat(5), anyDatedEvent, anyDatedEvent, fc.subarray(EVENT_FIELDS))
    .map(([stamp, before, after, fields]) => [stamp, changesBetween(before, after, fields) ?? {}]);
  fc.assert(
    fc.property(anyDatedEvent, fc.array(anyEdit), (event, edits) => {
      assert.equal(eventSchema.safeParse(merged(event, ...edits)).error, undefined);
    }),
    SEEDED,
  );
});

const inBothOrders = (values, edits, expected) => {
  assert.deepEqual(merged(values, ...edits), expected);
  assert.deepEqual(merged(values, ...[...edits].reverse()), expected);
};
const CANCELLED = { status: 'cancelled' };
const cancel = (stamp, monday, value = CANCELLED) => [stamp, { exceptions: { [monday]: value } }];

test('a map merges key by key, and a cleared key or field keeps its stamp', () => {
  const [a, b] = ['2027-01-04', '2027-01-11'];
  inBothOrders({}, [cancel(1, a), cancel(2, b)], {
    exceptions: { [a]: CANCELLED, [b]: CANCELLED },
  });
  inBothOrders({}, [cancel(1, a), cancel(2, a, null)], {});
  inBothOrders(
    {},
    [
      [1, { teacher: 'Kim' }],
      [2, { teacher: null }],
    ],
    {},
  );
  inBothOrders({}, [cancel(1, a), [2, { exceptions: null }], cancel(3, b)], {
    exceptions: { [b]: CANCELLED },
  });
});

test('a range that would run backwards, or a night of over a day, is the later edit’s', () => {
  const stamped = (values, ...edits) => merged({}, [0, values], ...edits);
  const term = { from: '2027-01-04', until: '2027-06-30' };
  const night = { startMin: 1320, endMin: 1800 };
  const cases = [
    [term, { until: '2027-02-01' }, { from: '2027-03-01' }],
    [term, { from: '2027-03-01' }, { until: '2027-02-01' }],
    [{ from: term.from }, { until: '2027-02-01' }, { from: '2027-03-01' }],
    [night, { endMin: 2700 }, { startMin: 600 }],
    [night, { startMin: 600 }, { endMin: 2700 }],
  ];
  for (const [values, earlier, later] of cases) {
    assert.deepEqual(stamped(values, [1, earlier], [2, later]), { ...values, ...later });
    assert.deepEqual(stamped(values, [2, later], [1, earlier]), { ...values, ...later });
  }
});

test('the stamps of cleared keys are bounded', () => {
  let stamped = { values: {}, stamps: {} };
  for (let stamp = 0; stamp < 60; stamp++) {
    stamped = mergeFields(stamped, { periods: { [stamp]: null } }, stamp);
  }
  assert.equal(Math.min(...Object.values(stamped.stamps)), 60 - LIMITS.periods);
});
