import { diffTimetables } from '../timetable/change.js';
import { byCreation } from '../timetable/edit.js';
import { localCopyOf, startReplica } from './replica.js';

/** Whether `timetable` is this account's copy of this group's. */
export const isReplicaOf = ({ sync, familyGroupId }, uid, group) =>
  Boolean(sync) && sync.uid === uid && familyGroupId === group?.id;

function hasMoreThan(snapshot, timetable) {
  if (timetable.sync) {
    return timetable.sync.outbox.length > 0 || timetable.familyGroupId !== snapshot.familyGroupId;
  }
  const { fields, add, update, remove } = diffTimetables(snapshot, timetable);
  return Boolean(fields) || add.length + update.length + remove.length > 0;
}

/**
 * The device's timetables once account `uid` is known to be in `group`, or in none. `snapshot` is
 * the group's timetable, where the device lacks it. Any other shared timetable becomes a local
 * copy, and so does one that the snapshot replaces if it holds something that the server does not.
 * `copyIds` maps old ids to those of their copies.
 */
export function followGroup(before, { uid, group, snapshot }, context) {
  const isNew = snapshot && !before.some((timetable) => isReplicaOf(timetable, uid, group));
  const copyIds = {};
  const timetables = before.flatMap((timetable) => {
    const isReplaced = isNew && timetable.id === snapshot.id;
    if (isReplaced && !hasMoreThan(snapshot, timetable)) return [];
    if (!isReplaced && (!timetable.sync || isReplicaOf(timetable, uid, group))) return [timetable];
    const copy = localCopyOf(timetable, context);
    copyIds[timetable.id] = copy.id;
    // Another tab may have made the copy already.
    return before.some(({ id }) => id === copy.id) ? [] : [copy];
  });
  if (isNew) timetables.push(startReplica(snapshot, { uid, ...context }));
  return { timetables: timetables.sort(byCreation), copyIds };
}
