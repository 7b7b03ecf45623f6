import { MINUTES_PER_DAY } from '../timetable/week.js';

/**
 * Maps minutes to heights on the grid. The minutes of a short event are stretched until it is
 * `shortestBlock` high, so that it can be read and tapped without covering its neighbour.
 */
export function createTimeScale({ startHour, endHour }, events, { hourHeight, shortestBlock }) {
  const heights = new Float64Array(MINUTES_PER_DAY).fill(
    hourHeight / 60,
    startHour * 60,
    endHour * 60,
  );
  for (const { startMin, endMin } of events) {
    const needed = shortestBlock / (endMin - startMin);
    if (needed <= hourHeight / 60) continue;
    for (let minute = startMin; minute < endMin; minute++) {
      heights[minute] = Math.max(heights[minute], needed);
    }
  }
  const offsets = [0];
  for (const height of heights) offsets.push(offsets.at(-1) + height);
  return {
    height: Math.round(offsets.at(-1)),
    offsetOf: (minute) => Math.round(offsets[minute]),
    minuteAt: (offset) =>
      Math.min(
        offsets.findLastIndex((start) => start <= Math.max(offset, 0)),
        endHour * 60 - 1,
      ),
  };
}
