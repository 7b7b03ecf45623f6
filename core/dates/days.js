/*
 * A date is `YYYY-MM-DD` on the wall calendar, with no zone, so dates compare as text. For
 * arithmetic it becomes a day number, which counts from a Monday.
 */

const DAY_MS = 86_400_000;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

/** The remainder that is never negative. */
export const modulo = (number, divisor) => ((number % divisor) + divisor) % divisor;

export const toDayNumber = (date) => (Date.parse(date) - FIRST_MONDAY) / DAY_MS;

const padded = (number, digits) => String(number).padStart(digits, '0');

// Several times faster on V8 than `toISOString`.
const dateText = (year, month, day) =>
  `${padded(year, 4)}-${padded(month + 1, 2)}-${padded(day, 2)}`;

export function fromDayNumber(dayNumber) {
  const date = new Date(FIRST_MONDAY + dayNumber * DAY_MS);
  return dateText(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** The date that the local clock shows at the `Date` given. */
export const toDateText = (instant) =>
  dateText(instant.getFullYear(), instant.getMonth(), instant.getDate());

export const addDays = (date, days) => fromDayNumber(toDayNumber(date) + days);

export const daysBetween = (from, until) => toDayNumber(until) - toDayNumber(from);

/** 1 = Monday … 7 = Sunday. */
export const weekdayOn = (date) => modulo(toDayNumber(date), 7) + 1;

export const mondayOf = (date) => addDays(date, 1 - weekdayOn(date));

/** Ranges include both ends, and either end may be missing. */
export const isInRange = (date, { from, until }) =>
  !(from && date < from) && !(until && date > until);

export function datesBetween(from, until) {
  const first = toDayNumber(from);
  const length = Math.max(0, toDayNumber(until) - first + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(first + index));
}
