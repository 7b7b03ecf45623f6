import { randomUUID } from 'node:crypto';
import { MOST_MEMBERS, MOST_SHARED_TIMETABLES, isNewerFormat, pick } from '#core';
import { randomText } from '../accounts/secrets.js';
import { DAY_MS, daysFromNow } from '../database/expiry.js';
import { Refusal } from '../http/errors.js';
import { lockGroups } from './opQueries.js';
import { inAnotherGroup, inviteExpired, notMember } from './refusals.js';
import { deleteTimetable, insertTimetable } from './timetables.js';

const GROUP_FIELDS = ['id', 'ownerUid', 'name', 'inviteCode', 'timetableId'];

/** 128 bits, in 22 characters. */
const newInviteCode = () => randomText(16);

/**
 * @typedef {object} Group As the API gives it.
 * @property {string} id
 * @property {string} ownerUid
 * @property {string} name
 * @property {string} inviteCode
 * @property {string} timetableId The first of `timetables`.
 * @property {string[]} memberUids
 * @property {{ uid, username, joinedAt, format }[]} members `format` is the newest that all their devices read.
 * @property {{ id, format }[]} timetables
 */

/** A session that has lain a week longer than the member's latest is taken for a device put away. */
function formatRead(sessions) {
  const lastUsed = Date.parse(sessions[0]?.expiresAt);
  return sessions
    .filter(({ expiresAt }) => lastUsed - Date.parse(expiresAt) < 7 * DAY_MS)
    .reduce(
      (oldest, { format }) => (oldest && isNewerFormat(format, oldest) ? oldest : format),
      null,
    );
}

/** The account's Group, or null. */
export async function groupOfMember(db, uid) {
  const rows = await db
    .selectFrom('members as me')
    .innerJoin('familyGroups', 'familyGroups.id', 'me.groupId')
    .innerJoin('members', 'members.groupId', 'me.groupId')
    .innerJoin('accounts', 'accounts.uid', 'members.uid')
    .select([...GROUP_FIELDS, 'members.uid', 'username', 'members.joinedAt'])
    .where('me.uid', '=', uid)
    .orderBy('members.joinedAt')
    .execute();
  if (rows.length === 0) return null;
  const group = pick(rows[0], GROUP_FIELDS);
  const memberUids = rows.map((row) => row.uid);
  const sessions = await db
    .selectFrom('sessions')
    .select(['uid', 'format', 'expiresAt'])
    .where('uid', 'in', memberUids)
    .where('expiresAt', '>', daysFromNow(0))
    .orderBy('expiresAt', 'desc')
    .execute();
  const members = rows.map((row) => ({
    ...pick(row, ['uid', 'username', 'joinedAt']),
    format: formatRead(sessions.filter((session) => session.uid === row.uid)),
  }));
  const timetables = await db
    .selectFrom('sharedTimetables')
    .select(['id', 'format'])
    .where('groupId', '=', group.id)
    .orderBy((row) => row('id', '=', group.timetableId), 'desc')
    .orderBy('createdAt')
    .execute();
  return { ...group, memberUids, members, timetables };
}

export const lockGroup = (transaction, column, value, missing = notMember) =>
  lockGroups(transaction).where(column, '=', value).returningAll().executeTakeFirstOrThrow(missing);

const insertOnce = (transaction, table, row) =>
  transaction
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(inAnotherGroup);

const addMember = (transaction, groupId, uid) =>
  insertOnce(transaction, 'members', { uid, groupId, joinedAt: new Date().toISOString() });

export function createGroup(db, ownerUid, { name, timetable }) {
  const id = randomUUID();
  const timetableId = timetable.id ?? randomUUID();
  return db.transaction().execute(async (transaction) => {
    await insertOnce(transaction, 'familyGroups', {
      id,
      ownerUid,
      name,
      timetableId,
      inviteCode: newInviteCode(),
    });
    await addMember(transaction, id, ownerUid);
    await insertTimetable(transaction, id, { ...timetable, id: timetableId }, ownerUid);
    return groupOfMember(transaction, ownerUid);
  });
}

export const checkInvite = (db, inviteCode) =>
  db
    .selectFrom('familyGroups')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirstOrThrow(inviteExpired);

/** Joining one's own group again changes nothing, so a lost reply can be retried. */
export const joinGroup = (db, uid, inviteCode) =>
  db.transaction().execute(async (transaction) => {
    const { id, ownerUid } = await lockGroup(transaction, 'inviteCode', inviteCode, inviteExpired);
    const { memberUids } = await groupOfMember(transaction, ownerUid);
    if (!memberUids.includes(uid)) {
      if (memberUids.length >= MOST_MEMBERS) {
        throw new Refusal(409, 'groupFull', `A group holds ${MOST_MEMBERS} members.`);
      }
      await addMember(transaction, id, uid);
    }
    return groupOfMember(transaction, uid);
  });

/** Adding a timetable again changes nothing, so a lost reply can be retried. */
export const shareTimetable = (db, groupId, { id = randomUUID(), ...timetable }) =>
  db.transaction().execute(async (transaction) => {
    const { ownerUid } = await lockGroup(transaction, 'id', groupId);
    const { timetables } = await groupOfMember(transaction, ownerUid);
    if (timetables.some((shared) => shared.id === id)) return;
    if (timetables.length >= MOST_SHARED_TIMETABLES) {
      const message = `A group shares ${MOST_SHARED_TIMETABLES} timetables.`;
      throw new Refusal(409, 'tooManyShared', message);
    }
    await insertTimetable(transaction, groupId, { ...timetable, id }, ownerUid);
  });

export const withdrawTimetable = (db, groupId, id) =>
  db.transaction().execute(async (transaction) => {
    if ((await lockGroup(transaction, 'id', groupId)).timetableId === id) {
      throw new Refusal(409, 'firstTimetable', 'The first timetable goes only with the group.');
    }
    await deleteTimetable(transaction, groupId, id);
  });

export const regenerateInvite = (db, id) =>
  db
    .updateTable('familyGroups')
    .set({ inviteCode: newInviteCode() })
    .where('id', '=', id)
    .execute();

/** Someone who is removed must not walk back in, so the link changes too. */
export const dropMember = (db, id, uid, { isRemoved }) =>
  db.transaction().execute(async (transaction) => {
    await lockGroup(transaction, 'id', id);
    await transaction
      .deleteFrom('members')
      .where((where) => where.and({ groupId: id, uid }))
      .execute();
    if (isRemoved) await regenerateInvite(transaction, id);
  });
