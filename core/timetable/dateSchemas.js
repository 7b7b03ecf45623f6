import * as z from 'zod';
import { weekdayOn } from '../dates/days.js';
import { LIMITS } from './limits.js';
import {
  INVALID,
  dateSchema,
  endMinSchema,
  endsAfterStart,
  lastsADayAtMost,
  missingOrInvalid,
  runsForwards,
  startMinSchema,
  text,
  whole,
} from './valueSchemas.js';
import { MINUTES_PER_DAY } from './week.js';

export const holidaySchema = z
  .object({ name: text(LIMITS.name).default(''), from: dateSchema, until: dateSchema }, INVALID)
  .check(runsForwards);

export const periodSchema = z
  .object(
    {
      name: text(LIMITS.name, { required: true }),
      startMin: startMinSchema,
      endMin: whole(1, MINUTES_PER_DAY),
    },
    INVALID,
  )
  .check(endsAfterStart('startMin', 'endMin'));

export const rotationSchema = z.object(
  {
    weeks: whole(2, LIMITS.weeks),
    start: dateSchema,
    skipsHolidays: z.boolean(INVALID).default(false),
  },
  INVALID,
);

export const weeksSchema = z
  .custom((value) => !(value?.length > LIMITS.weeks), INVALID)
  .pipe(z.array(whole(1, LIMITS.weeks), missingOrInvalid).min(1, 'required'))
  .overwrite((weeks) => [...new Set(weeks)].sort((a, b) => a - b));

const needs = (field, other) =>
  z.refine((value) => value[field] !== undefined || value[other] === undefined, {
    error: 'required',
    path: [field],
  });

export const exceptionSchema = z
  .object(
    {
      date: dateSchema,
      startMin: startMinSchema,
      endMin: endMinSchema,
      title: text(LIMITS.title, { required: true }),
      location: text(LIMITS.location),
      teacher: text(LIMITS.teacher),
      note: text(LIMITS.note),
      status: z.enum(['cancelled', 'removed'], INVALID),
    },
    INVALID,
  )
  .partial()
  .check(
    needs('startMin', 'endMin'),
    needs('endMin', 'startMin'),
    endsAfterStart('startMin', 'endMin'),
    lastsADayAtMost,
  );

// An id such as "constructor" would seem to be in every map.
const isMapId = (key) => /^[\x21-\x7e]{1,64}$/.test(key) && !(key in {});
const isMonday = (key) => dateSchema.safeParse(key).success && weekdayOn(key) === 1;

const MAPS = {
  holidays: { isKey: isMapId, keyProblem: 'badId', value: holidaySchema },
  periods: { isKey: isMapId, keyProblem: 'badId', value: periodSchema },
  exceptions: { isKey: isMonday, keyProblem: 'notMonday', value: exceptionSchema },
};

/** The fields that are maps, and so change key by key. */
export const MAP_FIELDS = Object.keys(MAPS);

/**
 * It is counted before its values are read, so that a huge one is refused quickly. A change may
 * clear every key of a full map and set as many new ones.
 */
export function mapSchema(field, { isChange = false } = {}) {
  const { isKey, keyProblem, value } = MAPS[field];
  const most = LIMITS[field] * (isChange ? 2 : 1);
  return z
    .custom((map) => typeof map !== 'object' || Object.keys(map ?? {}).length <= most, 'tooMany')
    .pipe(
      z.record(z.string().refine(isKey), isChange ? value.nullable() : value, {
        error: ({ code }) => (code === 'invalid_key' ? keyProblem : INVALID),
      }),
    );
}
