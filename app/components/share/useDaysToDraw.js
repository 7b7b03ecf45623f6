import { isWeekend, shownDays } from '@weekly-timetable/core';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings';

/** The weekdays, and the weekend only if one of `events` is in it. */
export function useDaysToDraw(events) {
  const { firstDay } = useSelector(selectSettings);
  return shownDays(firstDay, !events.some((event) => isWeekend(event.day)));
}
