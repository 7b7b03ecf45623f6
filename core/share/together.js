import { subjectKey } from '../text.js';
import { DAYS, byWeekOrder, shownHours } from '../timetable/week.js';

/** A shorter gap is the walk between two classes, not time to meet. */
export const SHORTEST_FREE_MIN = 30;

function freeSpans(events, day, { startHour, endHour }) {
  const closing = { startMin: endHour * 60, endMin: endHour * 60 };
  const spans = [];
  let freeFrom = startHour * 60;
  for (const { startMin, endMin } of [...events.filter((event) => event.day === day), closing]) {
    if (startMin - freeFrom >= SHORTEST_FREE_MIN) {
      spans.push({ day, startMin: freeFrom, endMin: startMin });
    }
    freeFrom = Math.max(freeFrom, endMin);
  }
  return spans;
}

const lessonKey = ({ title, day, startMin, endMin }) =>
  [day, startMin, endMin, subjectKey(title)].join();

/** When neither person is busy, within the hours that either shows, and the classes both attend. */
export function compareWeeks(mine, theirs) {
  const events = [...mine.events, ...theirs.events].sort(byWeekOrder);
  const startHour = Math.min(mine.startHour, theirs.startHour);
  const endHour = Math.max(mine.endHour, theirs.endHour);
  const hours = shownHours({ startHour, endHour }, events);
  const theirLessons = new Set(theirs.events.map(lessonKey));
  return {
    hours,
    free: DAYS.flatMap((day) => freeSpans(events, day, hours)),
    // Deleting makes a lesson that I have twice count once.
    shared: mine.events.filter((event) => theirLessons.delete(lessonKey(event))).sort(byWeekOrder),
  };
}
