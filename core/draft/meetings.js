import { weekdayOn } from '../dates/days.js';
import { clashFinder, overlapFinder } from '../timetable/overlap.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';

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

/** All-year lessons count their weeks differently, and a night may run into the next one. */
const mayFallIn = (week, { weeks, date, allYear, endMin }) =>
  !weeks || date || allYear || endMin > MINUTES_PER_DAY || weeks.includes(week);

/** Whether a time is shared with one of `times`, in any week of the `rotation` that both are in. */
function timeSharing(times, rotation) {
  if (!rotation) return overlapFinder(times);
  const finders = Array.from({ length: rotation.weeks }, (_, index) =>
    overlapFinder(times.filter((time) => mayFallIn(index + 1, time))),
  );
  return (time) => finders.some((find, index) => mayFallIn(index + 1, time) && find(time));
}

/**
 * Finds the first of `events` that a lesson really meets, from `today` on. Going through a year's
 * dates is slow, so it is done only for a lesson that shares a time of the week with one.
 */
export function meetingFinder(events, calendar, today) {
  const sharesTime = timeSharing(events.flatMap(timesOf), calendar?.rotation);
  let findClash;
  return (lesson) => {
    if (!timesOf(lesson).some((time) => sharesTime(time))) return undefined;
    findClash ??= clashFinder({ ...calendar, events }, today);
    return findClash(lesson)?.other;
  };
}
