import { MINUTES_PER_DAY, MINUTES_PER_WEEK, minuteOfDate } from '../timetable/week.js';

/*
 * Reminders follow the clock on the wall, so the planner counts in days and minutes of the local
 * calendar, where every day has 1,440 minutes, and turns them into instants only at the end.
 */

const DAY_MS = 86_400_000;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

export const withinWeek = (minutes) =>
  ((minutes % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;

export const dayNumberOf = (wallMinute) => Math.floor(wallMinute / MINUTES_PER_DAY);

export const weekdayOf = (dayNumber) => (dayNumber % 7) + 1;

/** From `YYYY-MM-DD`, the form in which pauses and skips are stored. */
export const readDayNumber = (dateText) => (Date.parse(dateText) - FIRST_MONDAY) / DAY_MS;

export const writeDayNumber = (dayNumber) =>
  new Date(FIRST_MONDAY + dayNumber * DAY_MS).toISOString().slice(0, 10);

export function wallMinuteOf(date) {
  const midnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return ((midnight - FIRST_MONDAY) / DAY_MS) * MINUTES_PER_DAY + minuteOfDate(date);
}

export const instantOf = (wallMinute) =>
  new Date(1970, 0, 5 + dayNumberOf(wallMinute), 0, wallMinute % MINUTES_PER_DAY).getTime();

export const minuteOfWeek = (day, minute) => withinWeek((day - 1) * MINUTES_PER_DAY + minute);

export const weekdayAndMinute = (wallMinute) => ({
  weekday: weekdayOf(dayNumberOf(wallMinute)),
  min: wallMinute % MINUTES_PER_DAY,
});

/** The first time after the wall minute `after` that the week reaches `weekMinute`. */
export const nextOccurrence = (weekMinute, after) => after + 1 + withinWeek(weekMinute - after - 1);
