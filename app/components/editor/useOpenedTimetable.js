import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTimetable } from '../../store/timetables';

/** The timetable as it is now, or as it was opened if another tab or member has deleted it. */
export function useOpenedTimetable(id) {
  const current = useSelector((state) => selectTimetable(state, id));
  const [opened] = useState(current);
  return current ?? opened ?? { id, startHour: 8, events: [] };
}
