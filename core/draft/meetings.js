import { weekdayOn } from '../dates/days.js';
import { clashFinder, overlapFinder } from '../timetable/overlap.js';

/** Every time of the week that a lesson ever takes: its own, and those that it is moved to. */
const timesOf = (lesson) => [
  lesson,
  ...Object.values(lesson.exceptions ?? {})
    .filter((changes) => changes.date || changes.endMin)
    .map((changes) => ({
      ...lesson,
      ...changes,
      day: changes.date ? weekdayOn(changes.date) : lesson.day,
    })),
];

/**
 * Finds the first of `events` that a lesson really meets, from `today` on. Going through a year's
 * dates is slow, so it is done only for a lesson that shares a time of the week with one.
 */
export function meetingFinder(events, calendar, today) {
  const sharesTime = overlapFinder(events.flatMap(timesOf));
  let findClash;
  return (lesson) => {
    if (!timesOf(lesson).some((time) => sharesTime(time))) return undefined;
    findClash ??= clashFinder({ ...calendar, events }, today);
    return findClash(lesson)?.other;
  };
}
