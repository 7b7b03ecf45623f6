/*
 * A date is `YYYY-MM-DD` on the wall calendar, with no zone, so dates compare as text. For
 * arithmetic it becomes a day number, which counts from a Monday.
 */

const DAY_MS = 86_400_000;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

/** The remainder that is never negative. */
export const modulo = (number, divisor) => ((number % divisor) + divisor) % divisor;

export const toDayNumber = (date) => (Date.parse(date) - FIRST_MONDAY) / DAY_MS;

export const fromDayNumber = (dayNumber) =>
  new Date(FIRST_MONDAY + dayNumber * DAY_MS).toISOString().slice(0, 10);

/** The date that the local clock shows at the `Date` given. */
export const toDateText = (instant) =>
  new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()))
    .toISOString()
    .slice(0, 10);

export const addDays = (date, days) => fromDayNumber(toDayNumber(date) + days);

export const daysBetween = (from, until) => toDayNumber(until) - toDayNumber(from);

/** 1 = Monday … 7 = Sunday. */
export const weekdayOn = (date) => modulo(toDayNumber(date), 7) + 1;

export const mondayOf = (date) => addDays(date, 1 - weekdayOn(date));

/** Ranges include both ends, and either end may be missing. */
export const isInRange = (date, { from, until }) => !(date < from) && !(date > until);

export function datesBetween(from, until) {
  const first = toDayNumber(from);
  const length = Math.max(0, toDayNumber(until) - first + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(first + index));
}
