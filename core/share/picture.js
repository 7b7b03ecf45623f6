import { addDays, mondayOf } from '../dates/days.js';
import { firstOccurrenceFrom, lastOccurrenceUntil } from '../dates/search.js';

/**
 * A date in each week that a picture draws: the nearest that has lessons, and with a rotation also
 * the next, since one week of it is not the timetable.
 */
export function weeksToPicture(timetable, today) {
  const nearest = firstOccurrenceFrom(timetable, today) ?? lastOccurrenceUntil(timetable, today);
  if (!nearest) return [today];
  const next =
    timetable.rotation && firstOccurrenceFrom(timetable, addDays(mondayOf(nearest.date), 7));
  return next ? [nearest.date, next.date] : [nearest.date];
}
