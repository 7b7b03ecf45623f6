import { addDays } from '../dates/days.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { fitsInDay } from './bells.js';

export const HALF_DAY = 720;
export const EARLIEST_LESSON = 7 * 60;

const later = (minute, minutes) => (minute === null ? null : minute + minutes);

export const shiftedTimes = ({ startMin, endMin }, minutes) => ({
  startMin: later(startMin, minutes),
  endMin: later(endMin, minutes),
});

/** A lesson moves whole or not at all: it never wraps round midnight. */
export function canShiftTimes(row, minutes) {
  const { startMin, endMin } = shiftedTimes(row, minutes);
  return startMin !== null && fitsInDay({ startMin, endMin: endMin ?? startMin + 1 });
}

export const shiftedDay = ({ day, date }, days) => ({
  day: day === null ? null : ((day + days + 6) % 7) + 1,
  ...(date && { date: addDays(date, days) }),
});

/**
 * Printed timetables leave out "pm", so 1:30–2:20 and 12:10–1:00 are read as night.
 * Gives the afternoon times that such a row probably means, or null for any other row.
 */
export function afternoonTimes({ startMin, endMin }) {
  if (startMin === null) return null;
  if (startMin < EARLIEST_LESSON && (endMin === null || endMin < HALF_DAY)) {
    return shiftedTimes({ startMin, endMin }, HALF_DAY);
  }
  if (endMin === null || endMin >= EARLIEST_LESSON) return null;
  const pastNoon = { startMin, endMin: endMin + HALF_DAY };
  return fitsInDay(pastNoon) ? pastNoon : null;
}

/** 22:00–6:00, as a rota prints a night. */
export const mayEndNextDay = (row) =>
  row.endMin !== null &&
  row.endMin <= row.startMin &&
  row.startMin < MINUTES_PER_DAY &&
  !afternoonTimes(row);
