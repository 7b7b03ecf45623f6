import fc from 'fast-check';
import { addDays } from '../dates/days.js';
import { normalizeFields } from '../timetable/schema.js';
import { anyEvent, anyTimetable } from './arbitraries.js';

/** Every generated date lies in the `DATED_WEEKS` from this Monday, so that fields meet often. */
export const FIRST_DATE = '2027-01-04';
export const DATED_WEEKS = 20;

export const anyDate = fc.nat(7 * DATED_WEEKS - 1).map((days) => addDays(FIRST_DATE, days));
const anyMonday = fc.nat(DATED_WEEKS - 1).map((weeks) => addDays(FIRST_DATE, 7 * weeks));

const record = (shape) => fc.record(shape, { noNullPrototype: true });
const someOf = (shape) => fc.record(shape, { requiredKeys: [], noNullPrototype: true });
const mapOf = (key, value) => fc.dictionary(key, value, { maxKeys: 4, noNullPrototype: true });
const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));
const sometimes = (part, weight = 1) =>
  fc.oneof({ arbitrary: fc.constant({}), weight }, { arbitrary: part, weight: 1 });

const anyRange = someOf({ from: anyDate, until: anyDate }).map((range) =>
  range.from > range.until ? { from: range.until, until: range.from } : range,
);

const anyTimes = fc
  .tuple(
    fc.nat(1439),
    fc.oneof(fc.integer({ min: 1, max: 120 }), fc.integer({ min: 1, max: 1440 })),
  )
  .map(([startMin, length]) => ({ startMin, endMin: startMin + length }));

const anyException = merged(
  sometimes(record({ date: anyDate }), 3),
  sometimes(anyTimes, 3),
  sometimes(record({ status: fc.constantFrom('cancelled', 'removed') })),
  someOf({
    title: fc.constantFrom('Exam', '보강'),
    location: fc.constantFrom('', 'Hall'),
    teacher: fc.constant('Cover'),
    note: fc.constant('Bring a pen'),
  }),
).map((exception) => (Object.keys(exception).length ? exception : { status: 'cancelled' }));

const anyWeeks = fc.subarray([1, 2, 3, 4], { minLength: 1 });

export const anyDatedEvent = merged(
  anyEvent,
  sometimes(anyTimes, 3),
  sometimes(record({ teacher: fc.constantFrom('Teacher 1', '先生') })),
  sometimes(record({ weeks: anyWeeks })),
  sometimes(anyRange, 2),
  sometimes(fc.constant({ allYear: true }), 3),
  sometimes(record({ date: anyDate }), 4),
  sometimes(record({ exceptions: mapOf(anyMonday, anyException) })),
).map(normalizeFields);

const anyHoliday = fc
  .tuple(fc.oneof(anyDate, anyMonday), fc.oneof(fc.nat(20), fc.constant(4)))
  .map(([from, more]) => ({ name: 'Break', from, until: addDays(from, more) }));

const anyPeriod = fc
  .nat(9)
  .map((index) => ({ name: `${index + 1}`, startMin: 540 + 60 * index, endMin: 590 + 60 * index }));

const anyRotation = record({
  weeks: fc.integer({ min: 2, max: 4 }),
  start: fc.oneof(anyMonday, anyDate),
  skipsHolidays: fc.boolean(),
});

const anyId = fc.constantFrom('a', 'b', 'c', 'd', 'e');

export const anyDatedTimetable = merged(
  anyTimetable,
  sometimes(anyRange),
  someOf({
    holidays: mapOf(anyId, anyHoliday),
    rotation: anyRotation,
    periods: mapOf(anyId, anyPeriod),
  }),
  record({ events: fc.uniqueArray(anyDatedEvent, { maxLength: 10, selector: ({ id }) => id }) }),
).map((timetable) => ({
  ...normalizeFields(timetable),
  events: timetable.events.map((event) => ({ ...event, timetableId: timetable.id })),
}));
