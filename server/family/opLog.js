import { LIMITS, stampOf } from '#core';
import { daysFromNow } from '../database/expiry.js';
import { insertOp } from './opQueries.js';
import { partOf, updateTimetableRow } from './timetables.js';

/** Long enough for a phone that lost the acknowledgement and then stayed in a drawer. */
export const OP_MEMORY_DAYS = 180;
/** For each timetable: enough to replace every event of a full one, and more. */
export const MOST_OPS = 2.5 * LIMITS.events;
export const MOST_DELETED = 2 * LIMITS.events;
const PRUNE_EVERY = 100;

async function prune(db, timetable) {
  await db
    .deleteFrom('appliedOps')
    .where(partOf(timetable))
    .where('revision', '<=', timetable.revision - MOST_OPS)
    .execute();
  const deleted = (query) => query.where(partOf(timetable)).where('bytes', '=', 0);
  const firstTooOld = await deleted(db.selectFrom('sharedEvents'))
    .select('revision')
    .orderBy('revision', 'desc')
    .limit(1)
    .offset(MOST_DELETED)
    .executeTakeFirst();
  if (!firstTooOld) return;
  const forgottenRevision = firstTooOld.revision;
  await deleted(db.deleteFrom('sharedEvents')).where('revision', '<=', forgottenRevision).execute();
  await updateTimetableRow(db, timetable, { forgottenRevision });
}

/** Notes that `message` made the timetable's present revision. A resent op is no news to the family. */
export async function logOp(db, timetable, uid, message, summary) {
  const { groupId, id: timetableId, revision } = timetable;
  const stamp = stampOf(message);
  const at = new Date(Math.min(stamp, Date.now())).toISOString();
  await insertOp(db, {
    groupId,
    timetableId,
    revision,
    uid,
    opId: message.opId,
    expiresAt: daysFromNow(OP_MEMORY_DAYS),
    summary: summary && !message.isResent ? JSON.stringify({ ...summary, stamp, at }) : null,
  });
  if (revision % PRUNE_EVERY === 0) await prune(db, timetable);
}

/** Takes a deleted account's id out of every timetable that it ever edited. */
export async function forgetEditor(db, uid) {
  await db.deleteFrom('appliedOps').where('uid', '=', uid).execute();
  const [named, nobody] = [uid, null].map((id) => `"updatedBy":${JSON.stringify(id)}`);
  for (const table of ['sharedEvents', 'sharedTimetables']) {
    await db
      .updateTable(table)
      .set(({ fn, val }) => ({ fields: fn('replace', ['fields', val(named), val(nobody)]) }))
      .where('fields', 'like', `%${named}%`)
      .execute();
  }
}
