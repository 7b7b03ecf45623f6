import { isReplicaOf, sendableOps } from '@weekly-timetable/core';
import { selectUid } from '../account/slice';

export const selectGroup = (state) => state.account.group;
export const selectIsOwner = (state) => state.account.group?.ownerUid === selectUid(state);

/** The timetable of the signed-in user's group. */
export const selectSharedTimetable = (state, group = selectGroup(state)) =>
  state.timetables.find((timetable) => isReplicaOf(timetable, selectUid(state), group));

export const selectUnsentOps = (state) =>
  state.timetables.reduce((sum, { sync }) => sum + (sync?.outbox.length ?? 0), 0);

/** The id that a timetable, event or series has now, for a screen that was open when it was copied. */
export const selectCurrentId = (state, id) => state.family.copyIds[id] ?? id;

/** Whether an edit needs a newer format than the server has. */
export const selectWaitsForServer = (state) =>
  state.timetables.some(
    ({ sync }) =>
      sync && sendableOps(sync.outbox, state.account.serverFormat).length < sync.outbox.length,
  );
