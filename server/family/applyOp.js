import { EVENT_DELETE, EVENT_UPSERT, TIMETABLE_UPDATE, eventSchema } from '#core';
import { unauthorized } from '../accounts/sessions.js';
import { daysFromNow } from '../database/expiry.js';
import { checked } from '../http/errors.js';
import { lockGroup, notMember } from './groups.js';
import {
  NO_FIELDS,
  checkRoom,
  eventOf,
  eventRow,
  fieldsOf,
  mergeOp,
  withDefaults,
} from './stampedFields.js';

/** Long enough for a phone that lost the acknowledgement and then stayed in a drawer. */
const OP_MEMORY_DAYS = 180;

const saveEvent = (db, row) =>
  db
    .insertInto('sharedEvents')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['groupId', 'id']).doUpdateSet({ bytes: row.bytes, record: row.record }),
    )
    .execute();

const sizeOf = (db, groupId) =>
  db
    .selectFrom('sharedEvents')
    .select(({ fn }) => [fn.countAll().as('events'), fn.sum('bytes').as('bytes')])
    .where('groupId', '=', groupId)
    .where('bytes', '>', 0)
    .executeTakeFirst();

async function upsertEvent({ db, group, uid, isRepeat }, { event }) {
  const { id } = event;
  const stored = await db
    .selectFrom('sharedEvents')
    .select(['record', 'bytes'])
    .where((where) => where.and({ groupId: group.id, id }))
    .executeTakeFirst();
  if (stored?.record === null) return { deleted: true };
  const known = stored && JSON.parse(stored.record);
  if (known && isRepeat) return { event: eventOf(id, known, group) };

  const stamped = known
    ? mergeOp(known, event, uid)
    : mergeOp(NO_FIELDS, withDefaults(checked(eventSchema, event)), uid);
  const row = eventRow(group.id, id, stamped);
  await saveEvent(db, row);
  if (row.bytes > (stored?.bytes ?? 0)) checkRoom(await sizeOf(db, group.id));
  return { event: eventOf(id, stamped, group) };
}

async function deleteEvent({ db, group, isRepeat }, { event: { id, updatedAt } }) {
  if (!isRepeat) await saveEvent(db, eventRow(group.id, id, null));
  const stamp = Math.min(Date.parse(updatedAt), Date.now());
  return { event: { id, updatedAt: new Date(stamp).toISOString() } };
}

async function updateTimetable({ db, group, uid, isRepeat }, message) {
  const known = JSON.parse(group.timetable);
  if (isRepeat) return { timetable: fieldsOf(known) };
  const stamped = mergeOp(known, message.timetable, uid);
  const timetable = JSON.stringify(stamped);
  await db.updateTable('familyGroups').set({ timetable }).where('id', '=', group.id).execute();
  return { timetable: fieldsOf(stamped) };
}

const HANDLERS = {
  [EVENT_UPSERT]: upsertEvent,
  [EVENT_DELETE]: deleteEvent,
  [TIMETABLE_UPDATE]: updateTimetable,
};

/** The sender's group, locked, and the sessions that may receive its broadcasts at this moment. */
async function openGroup(db, { uid, tokenHash }, wantedId) {
  const mine = db.selectFrom('members').select('groupId').where('uid', '=', uid);
  const group = await lockGroup(db, 'id', mine);
  const sessions = await db
    .selectFrom('members')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.uid', '=', 'members.uid').on('expiresAt', '>', daysFromNow(0)),
    )
    .select(['members.uid', 'tokenHash'])
    .where('groupId', '=', group.id)
    .execute();
  const isMember = sessions.some((session) => session.uid === uid);
  if (!isMember || (wantedId && wantedId !== group.id)) throw notMember();
  const listeners = sessions.map((session) => session.tokenHash).filter(Boolean);
  if (!listeners.includes(tokenHash)) throw unauthorized();
  return { group, listeners };
}

/**
 * Stores one op in the transaction `db`, or throws a refusal. The `result` has a `revision` only if
 * it is to be broadcast: not for a repeated `opId`, nor for an op on a deleted event.
 */
export async function applyOp(db, session, type, message) {
  const { uid } = session;
  const { group, listeners } = await openGroup(db, session, message.groupId);
  const isNew = await db
    .insertInto('appliedOps')
    .values({
      groupId: group.id,
      uid,
      opId: message.opId,
      expiresAt: daysFromNow(OP_MEMORY_DAYS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('opId')
    .executeTakeFirst();
  const result = await HANDLERS[type]({ db, group, uid, isRepeat: !isNew }, message);
  if (!isNew || result.deleted) return { result };

  const revision = group.revision + 1;
  await db.updateTable('familyGroups').set({ revision }).where('id', '=', group.id).execute();
  return { result: { ...result, groupId: group.id, revision }, listeners };
}
