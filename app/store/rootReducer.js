import { combineSlices } from '@reduxjs/toolkit';
import { FEATURES } from './features';
import { withJoinedNoted, withRemindersKept } from './reminders/keepRinging';
import { recordsLoaded, withRecords } from './storage/records';
import { replacesTimetables, selectTimetable } from './timetables';

const combined = combineSlices(...FEATURES.flatMap(({ slice }) => slice ?? []));

/** However timetables come and go, one of them is active. */
function withActiveTimetable(state, wantedId) {
  const { settings, timetables } = state;
  const active =
    selectTimetable(state, wantedId) ??
    selectTimetable(state, settings.activeTimetableId) ??
    timetables[0];
  const activeTimetableId = active?.id ?? null;
  if (activeTimetableId === settings.activeTimetableId) return state;
  return { ...state, settings: { ...settings, activeTimetableId } };
}

export function rootReducer(state, action) {
  if (recordsLoaded.match(action)) return withActiveTimetable(withRecords(state, action.payload));
  const { activate, renewedIds } = replacesTimetables(action) ? action.payload : {};
  const next = withActiveTimetable(combined(state, action), activate);
  // Undoing the delete of the active timetable silences only the one that stood in for it.
  const isRestored = renewedIds && Object.values(renewedIds).includes(activate);
  return state && !isRestored ? withRemindersKept(state, withJoinedNoted(state, next)) : next;
}
