// A restored backup brings back members, invites and timetables that had been ended. A device
// remembers those that it saw end, so that it can end them again.

const MOST_REMEMBERED = 200;

const inviteKey = ({ inviteCode }) => `invite ${inviteCode}`;
/** Someone who is invited back has a new `joinedAt`. */
const memberKey = ({ uid, joinedAt }) => `member ${uid} ${joinedAt}`;
const timetableKey = ({ id }) => `timetable ${id}`;

/** A 0.1.1 server gives no `joinedAt`, so there a return cannot be told from a restore. */
const datedMembers = (group) => group.members.filter(({ joinedAt }) => joinedAt);

const keysOf = (group) => [
  inviteKey(group),
  ...datedMembers(group).map(memberKey),
  ...group.timetables.map(timetableKey),
];

const remember = (ended, keys) => [...new Set([...ended, ...keys])].slice(-MOST_REMEMBERED);

/** `ended`, with what the owner's group `before` had and `after` has not. */
export function rememberEnded(ended, before, after) {
  if (!before || before.id !== after?.id) return ended;
  const current = keysOf(after);
  const gone = keysOf(before).filter((key) => !current.includes(key));
  return gone.length ? remember(ended, gone) : ended;
}

/** `ended`, once `uid` has left `group` or deleted it. */
export const rememberLeaving = (ended, group, uid) =>
  remember(
    ended,
    datedMembers(group)
      .filter((member) => member.uid === uid)
      .map(memberKey),
  );

/**
 * What `uid` must end again in `group`, which was `known` to be otherwise. While an old invite was
 * open anybody may have come in, so then every member who is not known goes too.
 */
export function endedAgain(ended, known, group, uid) {
  const hasEnded = (key) => ended.includes(key);
  const me = group.members.find((member) => member.uid === uid);
  const isOwner = group.ownerUid === uid;
  const renewsInvite = isOwner && hasEnded(inviteKey(group));
  const isStranger = (member) =>
    renewsInvite &&
    known?.id === group.id &&
    !known.members.some((each) => each.uid === member.uid);
  const isRemoved = (member) =>
    member !== me && (hasEnded(memberKey(member)) || isStranger(member));
  const isWithdrawn = (timetable) => hasEnded(timetableKey(timetable));
  return {
    leaves: Boolean(me) && hasEnded(memberKey(me)),
    renewsInvite,
    members: isOwner ? group.members.filter(isRemoved) : [],
    timetables: isOwner ? group.timetables.filter(isWithdrawn) : [],
  };
}
