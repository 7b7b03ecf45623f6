import { NEWEST_FORMAT, isNewerFormat, isReplicaOf, sendableOps } from '@weekly-timetable/core';
import { selectUid } from '../account/slice';

export const selectGroup = (state) => state.account.group;
export const selectIsOwner = (state) =>
  Boolean(state.account.group) && state.account.group.ownerUid === selectUid(state);

/** The replicas of the signed-in user's group. A new list each time: compare with `shallowEqual`. */
export const selectSharedTimetables = (state, group = selectGroup(state)) =>
  state.timetables.filter((timetable) => isReplicaOf(timetable, selectUid(state), group));

/** Replicas whose account is not the one signed in. Also a new list each time. */
export const selectStoppedTimetables = (state) =>
  state.timetables.filter(({ sync }) => sync && sync.uid !== selectUid(state));

export const selectHasUnsentOps = (state) =>
  state.timetables.some(({ sync }) => sync?.uid === selectUid(state) && sync?.outbox.length > 0);

/** The id that a timetable, event or series has now, for a screen that was open when it was copied. */
export const selectCurrentId = (state, id) => state.family.copyIds[id] ?? id;

/** Whether an edit needs a newer format than the server has. */
export const selectWaitsForServer = (state) =>
  selectSharedTimetables(state).some(
    ({ sync }) => sendableOps(sync.outbox, state.account.serverFormat).length < sync.outbox.length,
  );

export const selectIsAppTooOld = (state) =>
  Boolean(
    selectGroup(state)?.timetables.some(({ format }) => isNewerFormat(format, NEWEST_FORMAT)),
  );
