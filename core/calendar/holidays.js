import { addDays, fromDayNumber, isInRange, toDayNumber } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { LIMITS } from '../timetable/limits.js';
import { normalizeFields } from '../timetable/schema.js';

/** The day numbers on which some weekly lesson is missing. */
function gapsIn({ events }) {
  const gaps = new Set();
  for (const { day, exceptions } of events) {
    for (const monday in exceptions) {
      if (exceptions[monday].status === 'removed') gaps.add(toDayNumber(monday) + day - 1);
    }
  }
  return [...gaps].sort((a, b) => a - b);
}

/**
 * What may be holidays: whole weeks with nothing in them, and the file's `allDay` ranges that are
 * empty too. Each explains a missing lesson, and takes its name from an all-day entry if it can.
 */
export function findHolidays(timetable, allDay) {
  const gaps = gapsIn(timetable);
  const isEmpty = ({ from, until }) => !occurrencesBetween(timetable, from, until).length;
  const holidays = [];
  for (const monday of new Set(gaps.map((day) => day - (day % 7)))) {
    const week = { from: fromDayNumber(monday), until: fromDayNumber(monday + 6) };
    if (!isEmpty(week)) continue;
    if (holidays.at(-1)?.until === addDays(week.from, -1)) holidays.at(-1).until = week.until;
    else holidays.push({ name: '', ...week });
  }
  const gapDates = gaps.map(fromDayNumber);
  for (const range of allDay) {
    if (!gapDates.some((date) => isInRange(date, range))) continue;
    const around = holidays.find(
      (holiday) => isInRange(range.from, holiday) && isInRange(range.until, holiday),
    );
    if (around) around.name ||= range.name;
    else if (holidays.length < LIMITS.holidays && isEmpty(range)) holidays.push(range);
  }
  return holidays.slice(0, LIMITS.holidays).sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** The same occurrences, with `holidays` in place of the exceptions that they explain. */
export function withHolidays(timetable, holidays) {
  const events = timetable.events.map((event) => {
    const isNeeded = ([monday]) => {
      const date = addDays(monday, event.day - 1);
      return !holidays.some((holiday) => isInRange(date, holiday));
    };
    const exceptions = Object.fromEntries(Object.entries(event.exceptions ?? {}).filter(isNeeded));
    return normalizeFields({ ...event, exceptions });
  });
  const byDates = Object.fromEntries(
    holidays.map((holiday) => [`${holiday.from}/${holiday.until}`, holiday]),
  );
  return normalizeFields({ ...timetable, holidays: byDates, events });
}
