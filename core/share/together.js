import { lessonKey } from '../text.js';
import { DAYS, byWeekOrder, shownHours } from '../timetable/week.js';

/** A shorter gap is the walk between two classes, not time to meet. */
export const SHORTEST_FREE_MIN = 30;

function gapsBetween(events, day, { startHour, endHour }) {
  const closing = { startMin: endHour * 60, endMin: endHour * 60 };
  const spans = [];
  let freeFrom = startHour * 60;
  const inOrder = events.filter((event) => event.day === day).sort(byWeekOrder);
  for (const { startMin, endMin } of [...inOrder, closing]) {
    if (startMin - freeFrom >= SHORTEST_FREE_MIN) {
      spans.push({ day, startMin: freeFrom, endMin: startMin });
    }
    freeFrom = Math.max(freeFrom, endMin);
  }
  return spans;
}

/**
 * Within the hours that either week shows: when both are `free`, the classes that are `shared`,
 * and the rest, when one of the two is `busy`.
 */
export function compareWeeks(mine, theirs) {
  const events = [...mine.events, ...theirs.events];
  const startHour = Math.min(mine.startHour, theirs.startHour);
  const endHour = Math.max(mine.endHour, theirs.endHour);
  const hours = shownHours({ startHour, endHour }, events);
  const gaps = (filled) => DAYS.flatMap((day) => gapsBetween(filled, day, hours));

  const theirLessons = new Set(theirs.events.map(lessonKey));
  // Deleting makes a lesson that I have twice count once.
  const shared = mine.events
    .filter((event) => theirLessons.delete(lessonKey(event)))
    .sort(byWeekOrder);
  const free = gaps(events);
  return { hours, free, shared, busy: gaps([...free, ...shared]) };
}
