import { fromDayNumber, modulo } from './days.js';
import { isSchoolDay, readRotation } from './term.js';

/**
 * `patternOn(dayNumber, date)`: a text that two dates share only if their occurrences differ in
 * nothing but the date. It is far cheaper than the occurrences, and most of a year repeats a few days.
 */
export function readPatterns(timetable) {
  const weekdays = [0, 1, 2, 3, 4, 5, 6].map(() => ({ ranges: [], changedWeeks: null }));
  const singleDates = new Set();
  for (const event of timetable.events) {
    const weekday = !event.date && weekdays[event.day - 1];
    if (!weekday) singleDates.add(event.date);
    else if (event.from || event.until) weekday.ranges.push(event);
    for (const monday in event.exceptions) {
      if (weekday) (weekday.changedWeeks ??= new Set()).add(monday);
      singleDates.add(event.exceptions[monday].date);
    }
  }
  const weeksOn = timetable.rotation && readRotation(timetable);

  return (day, date) => {
    const weekday = modulo(day, 7);
    const { ranges, changedWeeks } = weekdays[weekday];
    if (singleDates.has(date) || changedWeeks?.has(fromDayNumber(day - weekday))) return date;
    let endsPassed = 0;
    for (const { from, until } of ranges) endsPassed += (from <= date) + (until < date);
    const weeks = weeksOn ? Object.values(weeksOn(day)) : '';
    return `${weekday} ${isSchoolDay(timetable, date)} ${endsPassed} ${weeks}`;
  };
}
