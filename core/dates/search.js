import { addDays } from './days.js';
import { occurrencesBetween } from './occurrences.js';

/** The first and last of the dates that a timetable names, other than its rotation's start. */
export function namedDates(timetable) {
  let first;
  let last;
  const note = (date) => {
    if (!date) return;
    if (!(first < date)) first = date;
    if (!(last > date)) last = date;
  };
  let lastMonday;
  for (const each of [timetable].concat(
    Object.values(timetable.holidays ?? {}),
    timetable.events,
  )) {
    note(each.from);
    note(each.until);
    note(each.date);
    for (const monday in each.exceptions) {
      note(monday);
      note(each.exceptions[monday].date);
      if (!(lastMonday > monday)) lastMonday = monday;
    }
  }
  note(lastMonday && addDays(lastMonday, 6));
  return { first, last };
}

/** A day more than the cycle, since a night runs into the next one. */
export const cycleDays = ({ rotation }) => 7 * (rotation?.weeks ?? 1) + 1;

/** The date, past `date`, after which the timetable only repeats what it has done since `date`. */
export function repeatsAfter(timetable, date) {
  const { last } = namedDates(timetable);
  return addDays(last > date ? last : date, cycleDays(timetable));
}

/** Looks in ever longer stretches from `date` to `limit`, which lies ahead or behind. */
function closestOccurrence(timetable, date, limit) {
  const isAhead = limit > date;
  for (let near = date, days = 7; isAhead ? near <= limit : near >= limit; days *= 2) {
    const far = addDays(near, isAhead ? days - 1 : 1 - days);
    const found = occurrencesBetween(timetable, ...[near, far].sort()).filter(
      ({ cancelled }) => !cancelled,
    );
    if (found.length) return found.at(isAhead ? 0 : -1);
    near = addDays(far, isAhead ? 1 : -1);
  }
}

/** The first occurrence on or after `date` that is not cancelled, if there is ever one. */
export const firstOccurrenceFrom = (timetable, date) =>
  closestOccurrence(timetable, date, repeatsAfter(timetable, date));

/** The last occurrence on or before `date` that is not cancelled, if there was ever one. */
export function lastOccurrenceUntil(timetable, date) {
  const { first } = namedDates(timetable);
  const limit = addDays(first < date ? first : date, -cycleDays(timetable));
  return closestOccurrence(timetable, date, limit);
}
