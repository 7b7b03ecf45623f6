import { mondayOf } from '../dates/days.js';
import { firstOccurrenceFrom, namedDates } from '../dates/search.js';

/**
 * A date on which one of `lessons` happens: from the week of `date` on, or else their first ever.
 * Null for a timetable whose weeks are all alike.
 */
export function weekWithLessons(timetable, lessons, date) {
  const { first } = namedDates(timetable);
  if (!first && !timetable.rotation) return null;
  const from = (start) => firstOccurrenceFrom({ ...timetable, events: lessons }, mondayOf(start));
  return (from(date) ?? (first && from(first)))?.date ?? date;
}
