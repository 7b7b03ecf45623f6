import * as z from 'zod';
import { weekdayOn } from '../dates/days.js';
import { PRESET_COLORS } from './colors.js';
import { MAP_FIELDS, mapSchema, rotationSchema, weeksSchema } from './dateSchemas.js';
import { LIMITS } from './limits.js';
import {
  INVALID,
  customHasMinutes,
  dateSchema,
  endMinSchema,
  endsAfterStart,
  idSchema,
  instantSchema,
  lastsADayAtMost,
  missingOrInvalid,
  runsForwards,
  startMinSchema,
  text,
  whole,
} from './valueSchemas.js';

export { LIMITS, customHasMinutes, dateSchema, endsAfterStart, idSchema, instantSchema };

/**
 * docs/dates.md explains the optional fields. One that is not set is absent, never null or empty.
 * @typedef {object} Timetable
 * @property {string} id
 * @property {string} name
 * @property {number} startHour The first hour of the grid, with `endHour` its last.
 * @property {number} endHour
 * @property {boolean} hideWeekend
 * @property {string | null} familyGroupId Set while a family shares it.
 * @property {Event[]} events
 * @property {string} [from] The term's first date, with `until` its last.
 * @property {string} [until]
 * @property {Object<string, { name, from, until }>} [holidays]
 * @property {{ weeks, start, skipsHolidays }} [rotation]
 * @property {Object<string, { name, startMin, endMin }>} [periods]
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
 * @property {number} startMin Minutes after midnight on the wall clock.
 * @property {number} endMin Over 1,440 for a night.
 * @property {'default' | 'off' | 'custom'} reminderMode
 * @property {number | null} reminderMin Minutes of warning, for `custom`.
 * @property {string} [teacher]
 * @property {number[]} [weeks] The weeks of the rotation that it is in.
 * @property {string} [from] Its own first date, with `until` its last.
 * @property {string} [until]
 * @property {true} [allYear] The term and holidays do not stop it.
 * @property {string} [date] It happens only then.
 * @property {Object<string, object>} [exceptions] Changes to one week, by that week's Monday.
 */

export const EVENT_DEFAULTS = {
  location: '',
  note: '',
  color: PRESET_COLORS[0],
  reminderMode: 'default',
  reminderMin: null,
};

export const TIMETABLE_DEFAULTS = { startHour: 8, endHour: 18, hideWeekend: false };

const optionalEventSchemas = {
  teacher: text(LIMITS.teacher),
  weeks: weeksSchema,
  from: dateSchema,
  until: dateSchema,
  allYear: z.boolean(INVALID),
  date: dateSchema,
  exceptions: mapSchema('exceptions'),
};

const optionalTimetableSchemas = {
  from: dateSchema,
  until: dateSchema,
  holidays: mapSchema('holidays'),
  rotation: rotationSchema,
  periods: mapSchema('periods'),
};

/** The rule for each field that a person can edit, with no default. */
export const eventFieldSchemas = {
  title: text(LIMITS.title, { required: true }),
  location: text(LIMITS.location),
  note: text(LIMITS.note),
  color: z.string(INVALID).regex(/^#([0-9a-f]{3}){1,2}$/i, INVALID),
  day: whole(1, 7),
  startMin: startMinSchema,
  endMin: endMinSchema,
  reminderMode: z.enum(['default', 'off', 'custom'], INVALID),
  reminderMin: whole(0, LIMITS.reminderMin).nullable(),
  ...optionalEventSchemas,
};

export const timetableFieldSchemas = {
  name: text(LIMITS.name, { required: true }),
  startHour: whole(0, 23),
  endHour: whole(1, 24),
  hideWeekend: z.boolean(INVALID),
  ...optionalTimetableSchemas,
};

export const EVENT_FIELDS = Object.keys(eventFieldSchemas);
export const TIMETABLE_FIELDS = Object.keys(timetableFieldSchemas);

/** The fields of an event or a timetable that may be absent, and that a change clears with null. */
const OPTIONAL_FIELDS = Object.keys({
  ...optionalEventSchemas,
  ...optionalTimetableSchemas,
});

const isEmpty = (value) => !value || (typeof value === 'object' && !Object.keys(value).length);

/** The one stored form: no optional field is null or empty, and a one-off's day fits its date. */
export function normalizeFields(values) {
  const unset = OPTIONAL_FIELDS.filter((field) => field in values && isEmpty(values[field]));
  if (!unset.length && !values.date) return values;
  const normal = { ...values };
  for (const field of unset) delete normal[field];
  if (normal.date) normal.day = weekdayOn(normal.date);
  return normal;
}

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

const withDefaults = (schemas, defaults) =>
  mapValues(schemas, (schema, field) => {
    if (field in defaults) return schema.default(defaults[field]);
    return OPTIONAL_FIELDS.includes(field) ? schema.nullish() : schema;
  });

const asChanges = (schemas) =>
  mapValues(schemas, (schema, field) => {
    if (MAP_FIELDS.includes(field)) return mapSchema(field, { isChange: true }).nullable();
    return OPTIONAL_FIELDS.includes(field) ? schema.nullable() : schema;
  });

/** The same fields as a change names them: null clears an optional field or a key of a map. */
export const eventChangeSchemas = asChanges(eventFieldSchemas);
export const timetableChangeSchemas = asChanges(timetableFieldSchemas);

/** The rules between fields. They pass when a field is absent, so they also fit a change. */
export const EVENT_RULES = [
  endsAfterStart('startMin', 'endMin'),
  lastsADayAtMost,
  runsForwards,
  customHasMinutes,
];
export const TIMETABLE_RULES = [endsAfterStart('startHour', 'endHour'), runsForwards];

const hasDayOrDate = z.refine(({ day, date }) => day !== undefined || date != null, {
  error: 'required',
  path: ['day'],
  when: ({ value }) => typeof value === 'object' && value !== null,
});

export const eventSchema = z
  .object(
    {
      id: idSchema.optional(),
      timetableId: idSchema.optional(),
      seriesId: z.union([idSchema, z.int()], INVALID).optional(),
      ...withDefaults(eventFieldSchemas, EVENT_DEFAULTS),
      day: eventFieldSchemas.day.optional(),
      updatedAt: instantSchema.optional(),
      updatedBy: idSchema.nullable().default(null),
    },
    INVALID,
  )
  .check(hasDayOrDate, ...EVENT_RULES)
  .overwrite(normalizeFields);

/** A list that is counted before its items are read, so that a huge one is refused quickly. */
const eventList = z
  .custom((value) => !(value?.length > LIMITS.events), 'tooManyEvents')
  .pipe(z.array(eventSchema, missingOrInvalid));

export const timetableSchema = z
  .object(
    {
      id: idSchema.optional(),
      ...withDefaults(timetableFieldSchemas, TIMETABLE_DEFAULTS),
      shareKey: idSchema.min(1, INVALID).optional(),
      familyGroupId: idSchema.nullable().default(null),
      createdAt: instantSchema.optional(),
      updatedAt: instantSchema.optional(),
      deleted: z.boolean(INVALID).default(false),
      events: eventList.default(() => []),
    },
    INVALID,
  )
  .check(...TIMETABLE_RULES)
  .overwrite(normalizeFields);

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
