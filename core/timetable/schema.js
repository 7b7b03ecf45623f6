import * as z from 'zod';
import { cleanText, countCharacters } from '../text.js';
import { PRESET_COLORS } from './colors.js';
import { MINUTES_PER_DAY } from './week.js';

/**
 * @typedef {object} Timetable
 * @property {string} id
 * @property {string} name
 * @property {number} startHour The first hour of the grid, with `endHour` its last.
 * @property {number} endHour
 * @property {boolean} hideWeekend
 * @property {string | null} familyGroupId Set while a family shares it.
 * @property {Event[]} events
 */

/**
 * One lesson on one weekday.
 * @typedef {object} Event
 * @property {string} id
 * @property {string} seriesId Equal for the lessons of one subject.
 * @property {string} title
 * @property {string} location
 * @property {string} note
 * @property {string} color
 * @property {number} day 1 is Monday and 7 is Sunday.
 * @property {number} startMin Minutes after midnight on the wall clock, as is `endMin`.
 * @property {number} endMin
 * @property {'default' | 'off' | 'custom'} reminderMode
 * @property {number | null} reminderMin Minutes of warning, for `custom`.
 */

export const EXPORT_FORMAT = 'timetable-v1';

export const LIMITS = {
  name: 40,
  title: 60,
  location: 60,
  note: 300,
  reminderMin: MINUTES_PER_DAY,
  events: 2000,
  timetablesPerFile: 1000,
  fileBytes: 5 * 1024 * 1024,
};

export const EVENT_DEFAULTS = {
  location: '',
  note: '',
  color: PRESET_COLORS[0],
  reminderMode: 'default',
  reminderMin: null,
};

export const TIMETABLE_DEFAULTS = { startHour: 8, endHour: 18, hideWeekend: false };

// Every message is a problem code, which the app turns into words.
const INVALID = 'invalid';
const missingOrInvalid = { error: ({ input }) => (input == null ? 'required' : INVALID) };

// Composing never shrinks text this much, and takes quadratic time on a long run of accents.
const MOST_UNITS_PER_CHARACTER = 8;
const cleanIfItMayFit = (limit) => (value) =>
  value.trim().length > limit * MOST_UNITS_PER_CHARACTER ? value : cleanText(value);

const text = (limit, { required = false } = {}) =>
  z
    .string(missingOrInvalid)
    .overwrite(cleanIfItMayFit(limit))
    .refine((value) => !required || value !== '', 'required')
    .refine((value) => value.length <= limit || countCharacters(value) <= limit, 'tooLong');

const whole = (least, most) =>
  z.int(missingOrInvalid).min(least, 'outOfRange').max(most, 'outOfRange');

/** The rule for each field that a person can edit, with no default. */
export const eventFieldSchemas = {
  title: text(LIMITS.title, { required: true }),
  location: text(LIMITS.location),
  note: text(LIMITS.note),
  color: z.string(INVALID).regex(/^#([0-9a-f]{3}){1,2}$/i, INVALID),
  day: whole(1, 7),
  startMin: whole(0, MINUTES_PER_DAY - 1),
  endMin: whole(1, MINUTES_PER_DAY),
  reminderMode: z.enum(['default', 'off', 'custom'], INVALID),
  reminderMin: whole(0, LIMITS.reminderMin).nullable(),
};

export const timetableFieldSchemas = {
  name: text(LIMITS.name, { required: true }),
  startHour: whole(0, 23),
  endHour: whole(1, 24),
  hideWeekend: z.boolean(INVALID),
};

export const EVENT_FIELDS = Object.keys(eventFieldSchemas);
export const TIMETABLE_FIELDS = Object.keys(timetableFieldSchemas);

const withDefaults = (schemas, defaults) =>
  Object.fromEntries(
    Object.entries(schemas).map(([key, schema]) => [
      key,
      key in defaults ? schema.default(defaults[key]) : schema,
    ]),
  );

export const idSchema = z.string(INVALID).max(64, INVALID);
// Databases and scripts write a space for the "T", and an offset without its colon.
export const instantSchema = z
  .string(INVALID)
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, local: true, error: INVALID }));

// `when` makes a form show these beside its other problems, and not only once those are fixed.
export const endsAfterStart = (start, end) =>
  z.refine((value) => value[end] > value[start], {
    error: 'endBeforeStart',
    path: [end],
    when: ({ value }) => Number.isInteger(value?.[start]) && Number.isInteger(value[end]),
  });

export const customHasMinutes = z.refine((event) => event.reminderMin !== null, {
  error: 'required',
  path: ['reminderMin'],
  when: ({ value }) => value?.reminderMode === 'custom',
});

export const eventSchema = z
  .object(
    {
      id: idSchema.optional(),
      timetableId: idSchema.optional(),
      seriesId: z.union([idSchema, z.int()], INVALID).optional(),
      ...withDefaults(eventFieldSchemas, EVENT_DEFAULTS),
      updatedAt: instantSchema.optional(),
      updatedBy: idSchema.nullable().default(null),
    },
    INVALID,
  )
  .check(endsAfterStart('startMin', 'endMin'), customHasMinutes);

/** A list that is counted before its items are read, so that a huge one is refused quickly. */
const eventList = z
  .custom((value) => !(value?.length > LIMITS.events), 'tooManyEvents')
  .pipe(z.array(eventSchema, missingOrInvalid));

export const timetableSchema = z
  .object(
    {
      id: idSchema.optional(),
      ...withDefaults(timetableFieldSchemas, TIMETABLE_DEFAULTS),
      familyGroupId: idSchema.nullable().default(null),
      createdAt: instantSchema.optional(),
      updatedAt: instantSchema.optional(),
      deleted: z.boolean(INVALID).default(false),
      events: eventList.default(() => []),
    },
    INVALID,
  )
  .check(endsAfterStart('startHour', 'endHour'));

/** The file around its timetables, which are checked one by one. */
export const exportSchema = z.object({
  exportedAt: instantSchema.optional(),
  timetables: z
    .array(z.unknown(), missingOrInvalid)
    .max(LIMITS.timetablesPerFile, 'tooManyTimetables'),
});

/** `{ field: problem code }` for a form; empty when `value` is valid. */
export function fieldProblems(schema, value) {
  const problems = {};
  for (const { path, message } of schema.safeParse(value).error?.issues ?? []) {
    problems[path[0]] ??= message;
  }
  return problems;
}
