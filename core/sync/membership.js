import { diffTimetables } from '../timetable/change.js';
import { byCreation } from '../timetable/edit.js';
import { localCopyOf, startReplica } from './replica.js';

/** Whether `timetable` is this account's copy of this group's. */
export const isReplicaOf = ({ sync, familyGroupId }, uid, group) =>
  Boolean(sync) && sync.uid === uid && familyGroupId === group?.id;

function hasUnsharedChanges(snapshot, timetable) {
  if (timetable.sync) {
    return timetable.sync.outbox.length > 0 || timetable.familyGroupId !== snapshot.familyGroupId;
  }
  const { fields, add, update, remove } = diffTimetables(snapshot, timetable);
  return Boolean(fields) || add.length + update.length + remove.length > 0;
}

/** Old id to new, for the timetable and each event and series. A copy keeps the events' order. */
function idsInCopy(original, copy) {
  const ids = { [original.id]: copy.id };
  for (const [index, { id, seriesId }] of original.events.entries()) {
    ids[id] = copy.events[index]?.id;
    ids[seriesId] = copy.events[index]?.seriesId;
  }
  return ids;
}

/**
 * The device's timetables once account `uid` is known to be in `group`, or in none. `snapshot` is
 * the group's timetable, where the device lacks it. Any other shared timetable becomes a local
 * copy, and so does one that the snapshot replaces if it holds something that the server does not.
 * `copies` lists each `{ original, copy }`, and `copyIds` maps every old id to the copy's.
 */
export function followGroup(before, { uid, group, snapshot }, context) {
  const isNew = snapshot && !before.some((timetable) => isReplicaOf(timetable, uid, group));
  const copies = [];
  const timetables = before.flatMap((timetable) => {
    const isReplaced = isNew && timetable.id === snapshot.id;
    if (isReplaced && !hasUnsharedChanges(snapshot, timetable)) return [];
    if (!isReplaced && (!timetable.sync || isReplicaOf(timetable, uid, group))) return [timetable];
    const fromOtherTab = before.find(({ id }) => id === timetable.sync?.copyId);
    const copy = fromOtherTab ?? localCopyOf(timetable, context);
    copies.push({ original: timetable, copy });
    return fromOtherTab ? [] : [copy];
  });
  const replaced = before.find(({ id }) => id === snapshot?.id);
  if (isNew) timetables.push(startReplica(snapshot, { uid, ...context }, replaced));
  const copyIds = Object.assign(
    {},
    ...copies.map(({ original, copy }) => idsInCopy(original, copy)),
  );
  return { timetables: timetables.sort(byCreation), copies, copyIds };
}
