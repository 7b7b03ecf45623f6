import { addDays, mondayOf } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';

/**
 * The lessons of `week` of the rotation as they usually are around `date`: with no holiday, one-off
 * or change. It is what a picture should show that stays up all term.
 */
export function usualWeek({ events, rotation }, date, week = 1) {
  const monday = mondayOf(date);
  const usual = {
    events: events.filter((event) => !event.date).map(({ exceptions, ...event }) => event),
    rotation: rotation && { weeks: rotation.weeks, start: addDays(monday, 7 * (1 - week)) },
  };
  return occurrencesBetween(usual, monday, addDays(monday, 6)).map(({ date, ...lesson }) => lesson);
}
