import { asUser } from '../account/asUser';

// The HTTP calls about a Group, as thunks.

const pathOf = (group, ...steps) =>
  ['/groups', ...[group.id, ...steps].map(encodeURIComponent)].join('/');

/** A 0.1.1 server has only the first route. */
export function getTimetable(group, id, since = 0) {
  const path =
    id === group.timetableId ? pathOf(group, 'timetable') : pathOf(group, 'timetables', id);
  return asUser('get', path, undefined, { since });
}

export const checkInvite = (inviteCode) => asUser('post', '/groups/check-invite', { inviteCode });
export const getChanges = (group) => asUser('get', pathOf(group, 'changes'));
export const postTimetable = (group, timetable) =>
  asUser('post', pathOf(group, 'timetables'), { timetable });
export const deleteTimetable = (group, id) => asUser('delete', pathOf(group, 'timetables', id));
export const postRegenerate = (group) => asUser('post', pathOf(group, 'regenerate'), {});
export const deleteMember = (group, uid) => asUser('delete', pathOf(group, 'members', uid));

/** For the owner, this deletes the group. */
export const deleteMembership = (group, uid) =>
  uid === group.ownerUid ? asUser('delete', pathOf(group)) : deleteMember(group, uid);
