import { addDays, mondayOf } from '../dates/days.js';
import { firstOccurrenceFrom, lastOccurrenceUntil } from '../dates/search.js';

/**
 * A date in each week that a picture draws: the nearest that has lessons, and with a rotation also
 * the next, since one week of it is not the timetable.
 */
export function weeksToPicture(timetable, today) {
  // A club or an appointment in the holidays does not make a school week.
  const inTerm = {
    ...timetable,
    events: timetable.events.filter(({ allYear, date }) => !allYear && !date),
  };
  const firstFrom = (date) =>
    firstOccurrenceFrom(inTerm, date) ?? firstOccurrenceFrom(timetable, date);
  const nearest = firstFrom(today) ?? lastOccurrenceUntil(timetable, today);
  if (!nearest) return [today];
  const next = timetable.rotation && firstFrom(addDays(mondayOf(nearest.date), 7));
  return next ? [nearest.date, next.date] : [nearest.date];
}
