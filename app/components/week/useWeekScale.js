import { createTimeScale, shownHours } from '@weekly-timetable/core';
import { useMemo } from 'react';

const SHORTEST_BLOCK = 25;

/** The hours to draw for these events, and the scale from their minutes to heights. */
export function useWeekScale(wanted, events, { hourHeight: leastHourHeight, heightToFill = 0 }) {
  const { startHour, endHour } = shownHours(wanted, events);
  const hourHeight = Math.max(leastHourHeight, Math.floor(heightToFill / (endHour - startHour)));
  // Only short events shape the scale, so any other edit keeps it and redraws no hour lines.
  const shortEvents = JSON.stringify(
    events.filter(({ startMin, endMin }) => (endMin - startMin) * hourHeight < SHORTEST_BLOCK * 60),
    ['startMin', 'endMin'],
  );
  return useMemo(() => {
    const hours = { startHour, endHour };
    const sizes = { hourHeight, shortestBlock: SHORTEST_BLOCK };
    return { hours, scale: createTimeScale(hours, JSON.parse(shortEvents), sizes) };
  }, [startHour, endHour, hourHeight, shortEvents]);
}
