import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { applyEdit, createTimetable, diffTimetables, timetablesLeft } from '@weekly-timetable/core';
import { newId } from '../util/newId';
import { selectPurchased } from './entitlement';

/** An edit that the user made on this device: `{ timetables, activate?, renewedIds? }`. */
export const timetablesEdited = createAction('timetables/edited');

/** The same, for what came from the family's server. */
export const timetablesSynced = createAction('timetables/synced');
export const replacesTimetables = isAnyOf(timetablesEdited, timetablesSynced);

const slice = createSlice({
  name: 'timetables',
  initialState: [],
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(replacesTimetables, (_, { payload }) => payload.timetables),
});

export const selectTimetables = slice.selectSlice;

export const selectTimetable = (state, id) =>
  state.timetables.find((timetable) => timetable.id === id);

/** Undefined only when there is no timetable at all. */
export const selectActiveTimetable = (state) =>
  selectTimetable(state, state.settings.activeTimetableId);

export const selectTimetablesLeft = (state) =>
  timetablesLeft(state.timetables, selectPurchased(state));

/** A timetable for an edit's `create`, with new ids, from a name alone or from one with events. */
export const freshTimetable = (source) => createTimetable(source, { newId, now: new Date() });

/** Undo brings deleted timetables and events back under new ids. Maps each old id to its new one. */
function idsRenewedBy(undo, before, after) {
  const renewedIds = {};
  const pair = (deleted, restored) =>
    deleted.forEach(({ id }, index) => (renewedIds[id] = restored[index].id));
  const remaining = new Map(after.map((timetable) => [timetable.id, timetable]));
  const discarded = before.filter(({ id }) => !remaining.has(id));
  pair(discarded, undo.create);
  discarded.forEach(({ events }, index) => pair(events, undo.create[index].events));
  for (const timetable of before.filter(({ id }) => undo.changes[id]?.add.length)) {
    const { add } = diffTimetables(remaining.get(timetable.id), timetable);
    pair(add, undo.changes[timetable.id].add);
  }
  return renewedIds;
}

/**
 * Applies an edit whole or throws a coded error, and returns the edit that undoes it. An edit's
 * `followUp` is an action, or a list of them, to dispatch once it is made.
 */
export const commitEdit = (edit) => (dispatch, getState) => {
  const { timetables: before, settings } = getState();
  const context = { purchased: selectPurchased(getState()), newId, now: new Date() };
  const { timetables, undo } = applyEdit(before, edit, context);
  dispatch(timetablesEdited({ timetables, activate: edit.activate, renewedIds: edit.renewedIds }));
  for (const action of [edit.followUp ?? []].flat()) dispatch(action);

  const renewedIds = idsRenewedBy(undo, before, timetables);
  const wasActive = settings.activeTimetableId;
  const activate = renewedIds[wasActive] ?? (edit.activate && wasActive);
  return { ...undo, activate, renewedIds };
};

export default { slice };
