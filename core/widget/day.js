import { dayPartsBetween } from '../dates/occurrences.js';

/** Anything shorter is the walk to the next room. */
const LEAST_GAP_MIN = 15;

function rowsOf(timetable, date) {
  const rows = [];
  let busyUntil;
  for (const { occurrence, startMin, endMin } of dayPartsBetween(timetable, date, date)) {
    if (!occurrence.cancelled) {
      if (startMin - busyUntil >= LEAST_GAP_MIN)
        rows.push({ timetable, startMin: busyUntil, endMin: startMin });
      busyUntil = Math.max(busyUntil ?? 0, endMin);
    }
    rows.push({ timetable, occurrence, startMin, endMin });
  }
  return rows;
}

/**
 * One date of several timetables, in order: `{ timetable, startMin, endMin, occurrence? }`, with
 * nights cut at midnight. A row with no occurrence is a gap between two of that timetable's lessons.
 */
export const dayAgenda = (timetables, date) =>
  timetables
    .flatMap((timetable) => rowsOf(timetable, date))
    .sort((a, b) => a.startMin - b.startMin || !a.occurrence - !b.occurrence);
