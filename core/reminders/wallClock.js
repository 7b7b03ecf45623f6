import { fromDayNumber, modulo, toDayNumber } from '../dates/days.js';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../timetable/week.js';

/*
 * Reminders follow the clock on the wall. A wall minute counts minutes from day number 0 on the
 * local calendar, where every day has 1,440, and becomes an instant only at the end.
 */

const MINUTE_MS = 60_000;
const FIRST_MIDNIGHT = Date.UTC(1970, 0, 5);

export const dayNumberOf = (wallMinute) => Math.floor(wallMinute / MINUTES_PER_DAY);

export const dateOfWallMinute = (wallMinute) => fromDayNumber(dayNumberOf(wallMinute));

export const wallMinuteOn = (date, minute) => toDayNumber(date) * MINUTES_PER_DAY + minute;

// Negating UTC's offset would give -0, and make every wall minute a slower float.
const localOffsetAt = (instant) => 0 - new Date(instant).getTimezoneOffset();

/** `offsetAt(instant)` gives the minutes by which the wall clock is ahead of UTC. */
export const wallMinuteOf = (instant, offsetAt = localOffsetAt) =>
  Math.floor((instant - FIRST_MIDNIGHT) / MINUTE_MS) + offsetAt(+instant);

/** Converts many times for few calls of `offsetAt`. It must not be kept across a change of zone. */
export function createClock(offsetAt = localOffsetAt) {
  const instantWith = (offset, wallMinute) => FIRST_MIDNIGHT + (wallMinute - offset) * MINUTE_MS;
  const weeks = new Map();

  /** The offsets of the day before a wall minute's week, and of the day after it. */
  function offsetsAround(wallMinute) {
    const week = Math.floor(wallMinute / MINUTES_PER_WEEK);
    if (!weeks.has(week)) {
      const on = (day) => offsetAt(instantWith(0, (7 * week + day) * MINUTES_PER_DAY));
      weeks.set(week, { before: on(-1), after: on(8) });
    }
    return weeks.get(week);
  }

  /** The first instant at which the clock shows `wallMinute`, or jumps over it. */
  function instantOf(wallMinute) {
    const { before, after } = offsetsAround(wallMinute);
    if (before === after) return instantWith(before, wallMinute);
    const offset = [before, after].find((each) => offsetAt(instantWith(each, wallMinute)) === each);
    let instant = instantWith(offset ?? after, wallMinute);
    while (offset === undefined && offsetAt(instant) === before) instant += MINUTE_MS;
    return instant;
  }

  return {
    instantOf,
    wallMinuteOf: (instant) => wallMinuteOf(instant, offsetAt),
    skips(wallMinute) {
      const { before, after } = offsetsAround(wallMinute);
      return before < after && wallMinuteOf(instantOf(wallMinute), offsetAt) !== wallMinute;
    },
  };
}

export const withinWeek = (minutes) => modulo(minutes, MINUTES_PER_WEEK);

export const minuteOfWeek = (day, minute) => withinWeek((day - 1) * MINUTES_PER_DAY + minute);

export const weekdayAndMinute = (wallMinute) => ({
  weekday: (dayNumberOf(wallMinute) % 7) + 1,
  min: wallMinute % MINUTES_PER_DAY,
});

/** The first time after the wall minute `after` that the week reaches `weekMinute`. */
export const nextInWeek = (weekMinute, after) => after + 1 + withinWeek(weekMinute - after - 1);

/** `{ occurrence, start, end }` in wall minutes, for occurrences in order of date. */
export function inWallMinutes(occurrences) {
  let date;
  let midnight;
  return occurrences.map((occurrence) => {
    if (occurrence.date !== date) midnight = wallMinuteOn((date = occurrence.date), 0);
    return { occurrence, start: midnight + occurrence.startMin, end: midnight + occurrence.endMin };
  });
}
