import fc from 'fast-check';
import { cleanText, cutText } from '../text.js';
import { LIMITS } from '../timetable/schema.js';

/** Fixed, so that a failure repeats. */
export const SEEDED = { seed: 2027, numRuns: 200 };

export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

const anyText = (limit) =>
  fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength: 12 }),
      fc.constantFrom('Maths', 'English', '수학', '체육', '国語', '音楽 🎻', '<b>"{{x}}"</b>'),
    )
    .map((text) => cleanText(cutText(cleanText(text), limit)));

const filled = (limit) => anyText(limit).filter(Boolean);

const span = (last) =>
  fc
    .tuple(fc.integer({ min: 0, max: last - 1 }), fc.integer({ min: 1, max: Math.ceil(last / 6) }))
    .map(([start, length]) => [start, Math.min(last, start + length)]);

export const anyEvent = fc
  .record({
    id: fc.uuid(),
    seriesId: fc.oneof(fc.uuid(), fc.constantFrom('series-a', 'series-b')),
    title: filled(LIMITS.title),
    location: anyText(LIMITS.location),
    note: anyText(LIMITS.note),
    color: fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`),
    day: fc.integer({ min: 1, max: 7 }),
    minutes: span(1440),
    reminder: fc.oneof(fc.constantFrom('default', 'off'), fc.nat(LIMITS.reminderMin)),
  })
  .map(({ minutes: [startMin, endMin], reminder, ...fields }) => ({
    ...fields,
    startMin,
    endMin,
    reminderMode: typeof reminder === 'number' ? 'custom' : reminder,
    reminderMin: typeof reminder === 'number' ? reminder : null,
    updatedAt: '2027-01-04T08:00:00.000Z',
    updatedBy: null,
  }));

export const anyTimetable = fc
  .record({
    id: fc.uuid(),
    name: filled(LIMITS.name),
    hours: span(24),
    hideWeekend: fc.boolean(),
    events: fc.uniqueArray(anyEvent, { maxLength: 20, selector: (event) => event.id }),
  })
  .map(({ hours: [startHour, endHour], events, ...fields }) => ({
    ...fields,
    startHour,
    endHour,
    familyGroupId: null,
    createdAt: '2027-01-04T08:00:00.000Z',
    updatedAt: '2027-01-04T08:00:00.000Z',
    deleted: false,
    events: events.map((event) => ({ ...event, timetableId: fields.id })),
  }));
