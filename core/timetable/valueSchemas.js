import * as z from 'zod';
import { cleanText, countCharacters } from '../text.js';
import { LIMITS } from './limits.js';
import { MINUTES_PER_DAY } from './week.js';

// Every message is a problem code, which the app turns into words.
export const INVALID = 'invalid';
export const missingOrInvalid = { error: ({ input }) => (input == null ? 'required' : INVALID) };

// Composing never shrinks text this much, and takes quadratic time on a long run of accents.
const MOST_UNITS_PER_CHARACTER = 8;
const cleanIfItMayFit = (limit) => (value) =>
  value.trim().length > limit * MOST_UNITS_PER_CHARACTER ? value : cleanText(value);

export const text = (limit, { required = false } = {}) =>
  z
    .string(missingOrInvalid)
    .overwrite(cleanIfItMayFit(limit))
    .refine((value) => !required || value !== '', 'required')
    .refine((value) => value.length <= limit || countCharacters(value) <= limit, 'tooLong');

export const whole = (least, most) =>
  z.int(missingOrInvalid).min(least, 'outOfRange').max(most, 'outOfRange');

export const startMinSchema = whole(0, MINUTES_PER_DAY - 1);
/** Past 1,440 it is on the next day. */
export const endMinSchema = whole(1, 2 * MINUTES_PER_DAY - 1);

export const dateSchema = z
  .string(missingOrInvalid)
  .check(z.iso.date({ error: 'notDate', abort: true }))
  .refine((date) => date >= LIMITS.firstDate && date <= LIMITS.lastDate, 'outOfRange');

export const idSchema = z.string(INVALID).max(64, INVALID);

// Databases and scripts write a space for the "T", and an offset without its colon.
export const instantSchema = z
  .string(INVALID)
  .overwrite((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, local: true, error: INVALID }));

// `when` makes a form show this beside its other problems, and not only once those are fixed.
const pairRule = (start, end, holds, error) =>
  z.refine((value) => holds(value[start], value[end]), {
    error,
    path: [end],
    when: ({ value }) => value?.[start] != null && typeof value[start] === typeof value[end],
  });

export const endsAfterStart = (start, end) =>
  pairRule(start, end, (a, b) => b > a, 'endBeforeStart');

export const lastsADayAtMost = pairRule(
  'startMin',
  'endMin',
  (start, end) => !(end - start > MINUTES_PER_DAY),
  'longerThanADay',
);

export const runsForwards = pairRule('from', 'until', (from, until) => until >= from, 'backwards');

export const customHasMinutes = z.refine((event) => event.reminderMin !== null, {
  error: 'required',
  path: ['reminderMin'],
  when: ({ value }) => value?.reminderMode === 'custom',
});
