import { createTimeScale, shownHours } from '@weekly-timetable/core';
import { useMemo } from 'react';

const SHORTEST_BLOCK = 25;

/** The hours to draw for these events, and the scale from their minutes to heights. */
export function useWeekScale({ startHour, endHour }, events, { hourHeight, heightToFill = 0 }) {
  return useMemo(() => {
    const hours = shownHours({ startHour, endHour }, events);
    const filling = Math.floor(heightToFill / (hours.endHour - hours.startHour));
    const sizes = { hourHeight: Math.max(hourHeight, filling), shortestBlock: SHORTEST_BLOCK };
    return { hours, scale: createTimeScale(hours, events, sizes) };
  }, [startHour, endHour, events, hourHeight, heightToFill]);
}
