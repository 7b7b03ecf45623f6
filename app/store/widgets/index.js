import { createSlice } from '@reduxjs/toolkit';
import { widgetsAt } from '@weekly-timetable/core';
import { onForeground } from '../../util/onForeground';
import { publishSnapshot } from '../../util/widgets/homeScreen';
import { selectIsStorageUnreadable } from '../reminders/selectors';
import { watch } from '../watch';
import { selectWidgetSources, snapshotOfState } from './snapshot';

const slice = createSlice({
  name: 'widgets',
  initialState: { failed: false },
  reducers: { published: (state, { payload }) => payload },
});

export const selectWidgetsFailed = (state) => state.widgets.failed;

/** Resolves once the home screen has the snapshot, or its failure is in the store. */
export const publishWidgets = (snapshot) => async (dispatch, getState) => {
  if (selectIsStorageUnreadable(getState())) return;
  const failed = await publishSnapshot(snapshot).then(
    () => false,
    () => true,
  );
  if (failed !== selectWidgetsFailed(getState())) dispatch(slice.actions.published({ failed }));
};

function start(store, defer) {
  let timer;
  function publish() {
    const snapshot = snapshotOfState(store.getState());
    clearTimeout(timer);
    timer = setTimeout(publish, widgetsAt(snapshot, new Date()).changesAt - Date.now());
    store.dispatch(publishWidgets(snapshot));
  }

  defer(publish);
  const stops = [
    watch(store, (state) => [selectWidgetSources(state), state.settings.language], publish),
    // The time zone, the system's language or its clock habit may have changed meanwhile.
    onForeground(publish),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

export default { slice, start };
