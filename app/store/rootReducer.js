import { combineSlices } from '@reduxjs/toolkit';
import { FEATURES } from './features';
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
  const next = recordsLoaded.match(action)
    ? withRecords(state, action.payload)
    : combined(state, action);
  return withActiveTimetable(next, replacesTimetables(action) && action.payload.activate);
}
