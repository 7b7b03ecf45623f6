import { fromDayNumber, modulo, toDayNumber } from '../dates/days.js';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, minuteOfDate } from '../timetable/week.js';

/*
 * Reminders follow the clock on the wall. A wall minute counts minutes from day number 0 on the
 * local calendar, where every day has 1,440, and becomes an instant only at the end.
 */

const FIRST_MIDNIGHT = Date.UTC(1970, 0, 5);

export const dayNumberOf = (wallMinute) => Math.floor(wallMinute / MINUTES_PER_DAY);

export const dateOfWallMinute = (wallMinute) => fromDayNumber(dayNumberOf(wallMinute));

export const wallMinuteOn = (date, minute) => toDayNumber(date) * MINUTES_PER_DAY + minute;

export function wallMinuteOf(instant) {
  const midnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return (midnight - FIRST_MIDNIGHT) / 60_000 + minuteOfDate(instant);
}

export const instantOf = (wallMinute) =>
  new Date(1970, 0, 5 + dayNumberOf(wallMinute), 0, wallMinute % MINUTES_PER_DAY).getTime();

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
