import { addDays } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { firstOccurrenceFrom } from '../dates/search.js';

/*
 * A pause and a skip are this device's own silence. Both go by the date of the event and not of its
 * reminder, so the first morning after a pause still gets the reminders of the evening before.
 */

export const isPausedOn = (date, { pausedFrom, pausedUntil }) =>
  Boolean(pausedUntil) && date < pausedUntil && !(date < pausedFrom);

export const isSkipped = ({ eventId, date }, { skips }) =>
  Boolean(skips?.some((skip) => skip.eventId === eventId && skip.date === date));

export const isMuted = (occurrence, settings) =>
  isPausedOn(occurrence.date, settings) || isSkipped(occurrence, settings);

/** The occurrences that this device speaks of: not cancelled, paused or skipped. */
export const announcedBetween = (timetable, settings, from, until) =>
  occurrencesBetween(timetable, from, until).filter(
    (occurrence) => !occurrence.cancelled && !isMuted(occurrence, settings),
  );

/** Those of the first date from `from` on that has any, however far ahead it is. */
export function nextAnnouncedDay(timetable, settings, from) {
  for (let first; (first = firstOccurrenceFrom(timetable, from));) {
    const day = announcedBetween(timetable, settings, first.date, first.date);
    if (day.length) return day;
    from = isPausedOn(first.date, settings) ? settings.pausedUntil : addDays(first.date, 1);
  }
  return [];
}
