import { diffTimetables } from '../timetable/change.js';
import { byCreation } from '../timetable/edit.js';
import { FORMATS } from '../timetable/format.js';
import { localCopyOf, startReplica } from './replica.js';

/** Whether `timetable` is this account's replica of one that this Group shares. */
export const isReplicaOf = ({ id, sync, familyGroupId }, uid, group) =>
  Boolean(sync) &&
  sync.uid === uid &&
  familyGroupId === group?.id &&
  group.timetables.some((shared) => shared.id === id);

/** Release 0.1.1 and its server list no timetables in a group, and have one. */
export const withTimetableList = (group) =>
  group && { timetables: [{ id: group.timetableId, format: FORMATS[0] }], ...group };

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
 * The device's timetables, with those that `fateOf(timetable)` calls 'drop' gone, and those that it
 * calls 'copy' turned into local copies. `copies` lists each `{ original, copy }`, and `copyIds`
 * maps every old id to the copy's.
 */
export function detachTimetables(before, fateOf, context) {
  const copies = [];
  const timetables = before.flatMap((timetable) => {
    const fate = fateOf(timetable);
    if (fate !== 'copy') return fate === 'drop' ? [] : [timetable];
    const fromOtherTab = before.find(({ id }) => id === timetable.sync?.copyId);
    const copy = fromOtherTab ?? localCopyOf(timetable, context);
    copies.push({ original: timetable, copy });
    return fromOtherTab ? [] : [copy];
  });
  const ids = copies.map(({ original, copy }) => idsInCopy(original, copy));
  return { timetables, copies, copyIds: Object.assign({}, ...ids) };
}

/**
 * The same, once account `uid` is known to be in `group`, or in none. `snapshots` are the group's
 * timetables that the device lacks. One that the account no longer shares becomes a local copy, and
 * so does one that a snapshot replaces if it holds something that the server does not. Another
 * account's replicas wait for that account.
 */
export function followGroup(before, { uid, group, snapshots = [] }, context) {
  const existing = ({ id }) => before.find((timetable) => timetable.id === id);
  const isCurrent = (timetable) => isReplicaOf(timetable, uid, group);
  const arrived = snapshots.filter((each) => !existing(each) || !isCurrent(existing(each)));

  function fateOf(timetable) {
    const snapshot = arrived.find(({ id }) => id === timetable.id);
    if (snapshot) return hasUnsharedChanges(snapshot, timetable) ? 'copy' : 'drop';
    return timetable.sync?.uid === uid && !isCurrent(timetable) ? 'copy' : 'keep';
  }
  const result = detachTimetables(before, fateOf, context);
  const replicas = arrived.map((each) => startReplica(each, { uid, ...context }, existing(each)));
  return { ...result, timetables: [...result.timetables, ...replicas].sort(byCreation) };
}
