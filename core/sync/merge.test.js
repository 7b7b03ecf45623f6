import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { SEEDED, anyEvent } from '../testing/arbitraries.js';
import { EVENT_FIELDS, eventSchema } from '../timetable/schema.js';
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
    .tuple(fc.nat(5), anyEvent, fc.subarray(EVENT_FIELDS))
    .map(([stamp, event, fields]) => [stamp, pick(event, fields)]);
  fc.assert(
    fc.property(anyEvent, fc.array(anyEdit), (event, edits) => {
      assert.equal(eventSchema.safeParse(merged(event, ...edits)).error, undefined);
    }),
    SEEDED,
  );
});
