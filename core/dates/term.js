import { addDays, daysBetween, isInRange, modulo, mondayOf, toDayNumber } from './days.js';

/** The first holiday that includes `date`, if any. */
export const holidayOn = ({ holidays }, date) =>
  holidays && Object.values(holidays).find((holiday) => isInRange(date, holiday));

/** Whether `date` lies in the term and in no holiday. */
export const isSchoolDay = (timetable, date) =>
  isInRange(date, timetable) && !holidayOn(timetable, date);

/** Counts Monday-to-Sunday weeks from 1. Null outside the term, or when the term has no start. */
export const termWeekOn = (timetable, date) =>
  timetable.from && isInRange(date, timetable)
    ? Math.floor(daysBetween(mondayOf(timetable.from), date) / 7) + 1
    : null;

/** "A" for week 1 of a rotation. */
export const weekLetter = (week) => String.fromCharCode(64 + week);

// By weekday, from Monday: how many weekend days lie just before it, and just after it.
const WEEKEND_BEFORE = [2, 0, 0, 0, 0, 0, 1];
const WEEKEND_AFTER = [0, 0, 0, 0, 2, 1, 0];

/** Unbroken runs of holidays and the weekends that they touch, as `[first, last]` day numbers. */
function runsWithoutSchool(holidays) {
  const ranges = Object.values(holidays)
    .map(({ from, until }) => [toDayNumber(from), toDayNumber(until)])
    .map(([first, last]) => [
      first - WEEKEND_BEFORE[modulo(first, 7)],
      last + WEEKEND_AFTER[modulo(last, 7)],
    ])
    .sort((a, b) => a[0] - b[0]);
  const runs = [];
  for (const [first, last] of ranges) {
    const previous = runs.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else runs.push([first, last]);
  }
  return runs;
}

/**
 * `weeksOn(dayNumber)` for a timetable with a rotation: the `week` of the cycle, whether holidays
 * make it `isSkipped`, and the `allYearWeek`, which counts through holidays. A skipped week has
 * the number of the next one that counts. Skipped weeks are counted a run at a time, so a distant
 * date costs no more than a near one.
 */
export function readRotation({ rotation: { weeks, start, skipsHolidays }, holidays = {} }) {
  const origin = toDayNumber(start);
  const skippedRuns = (skipsHolidays ? runsWithoutSchool(holidays) : [])
    .map(([first, last]) => [Math.ceil((first - origin) / 7), Math.floor((last + 1 - origin) / 7)])
    .filter(([first, end]) => first < end);
  const skippedBefore = (index) =>
    skippedRuns.reduce((sum, [first, end]) => sum + Math.max(0, Math.min(end, index) - first), 0);
  const skippedBeforeStart = skippedBefore(0);

  return (dayNumber) => {
    const index = Math.floor((dayNumber - origin) / 7);
    return {
      week: modulo(index - skippedBefore(index) + skippedBeforeStart, weeks) + 1,
      isSkipped: skippedRuns.some(([first, end]) => first <= index && index < end),
      allYearWeek: modulo(index, weeks) + 1,
    };
  };
}

/** The week of the rotation, from 1. Null with no rotation, and in a week that it skips. */
export function rotationWeekOn(timetable, date) {
  if (!timetable.rotation) return null;
  const { week, isSkipped } = readRotation(timetable)(toDayNumber(date));
  return isSkipped ? null : week;
}

/**
 * The timetable's rotation, restarted so that `date` lies in `week`. Weeks keep turning on the
 * same weekday. If the week of `date` is skipped, `week` is the next one that counts.
 */
export function rotationWithWeek(timetable, date, week) {
  const wanted = modulo(week - 1, timetable.rotation.weeks) + 1;
  const intoWeek = modulo(daysBetween(timetable.rotation.start, date), 7);
  // Each week that counts moves `date` one week on, so this ends within one cycle of them.
  for (let back = 0; ; back++) {
    const rotation = { ...timetable.rotation, start: addDays(date, -intoWeek - 7 * back) };
    if (readRotation({ ...timetable, rotation })(toDayNumber(date)).week === wanted)
      return rotation;
  }
}

/** Whether a first rotation would leave every event of the timetable on its dates. */
export const canTakeRotation = ({ rotation, events }) =>
  !rotation && !events.some(({ weeks }) => weeks);
