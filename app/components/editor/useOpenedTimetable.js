import { useEffect, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectCurrentId } from '../../store/family/selectors';
import { selectTimetable } from '../../store/timetables';
import { selectToast, toastDismissed } from '../../store/toast';

/**
 * The timetable that an editor was opened on, with its `eventId` or `seriesId`. All three follow
 * into the copy that is kept on leaving a group. A deleted timetable stays as it was opened.
 */
export function useOpenedTimetable(params) {
  const [timetableId, eventId, seriesId] = useSelector(
    (state) =>
      [params.timetableId, params.eventId, params.seriesId].map(
        (id) => id && selectCurrentId(state, id),
      ),
    shallowEqual,
  );
  const current = useSelector((state) => selectTimetable(state, timetableId));
  const store = useStore();
  // The last save's toast would lie over the form.
  useEffect(() => {
    if (selectToast(store.getState())?.undo) store.dispatch(toastDismissed());
  }, [store]);
  const [opened] = useState(current);
  const timetable = current ?? opened ?? { id: timetableId, startHour: 8, events: [] };
  return { timetable, eventId, seriesId };
}
