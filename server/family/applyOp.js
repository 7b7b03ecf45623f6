import {
  EVENT_DELETE,
  EVENT_UPSERT,
  TIMETABLE_UPDATE,
  eventSchema,
  groupFormatOf,
  isNewerFormat,
  packStamps,
  summarizeEvent,
  summarizeTimetable,
} from '#core';
import { unauthorized } from '../accounts/sessions.js';
import { daysFromNow } from '../database/expiry.js';
import { checked } from '../http/errors.js';
import { checkFormat } from './formats.js';
import { logOp } from './opLog.js';
import {
  lockOwnGroup,
  memberSessions,
  saveEvent,
  saveTimetable,
  selectEvent,
  selectOp,
} from './opQueries.js';
import { notMember } from './refusals.js';
import { checkRoom, eventOf, eventRow, fieldsOf, mergeOp, stampEvent } from './stampedFields.js';
import { findTimetable } from './timetables.js';

/** Stores an event's `row` over the `stored` one, if any, and gives the timetable's new size. */
async function replaceEvent(db, timetable, stored, row) {
  const [before, after] = [stored?.bytes ?? 0, row.bytes];
  const size = {
    eventCount: timetable.eventCount + Math.sign(after) - Math.sign(before),
    eventBytes: timetable.eventBytes + after - before,
  };
  if (after > before) checkRoom(size);
  await saveEvent(db, row);
  return size;
}

// A handler's `timetable` has the revision that the op will get. It gives the op's `result` and its
// Summary, and the `columns` of the timetable that change.

async function upsertEvent({ db, address, timetable, uid, isRepeat }, { event, stamps }) {
  const { id } = event;
  const [stored] = await selectEvent(db, { ...address, id });
  if (stored?.fields === null) return { result: { deleted: true } };
  const known = stored && JSON.parse(stored.fields);
  if (known && isRepeat) return { result: { event: eventOf(id, known, timetable.id) } };

  const stamped = known
    ? mergeOp(known, event, uid, stamps)
    : stampEvent(checked(eventSchema, event), uid, stamps);
  return {
    columns: await replaceEvent(db, timetable, stored, eventRow(timetable, id, stamped)),
    result: { event: eventOf(id, stamped, timetable.id), stamps: packStamps(stamped) },
    summary: summarizeEvent(known?.values, stamped.values),
  };
}

async function deleteEvent({ db, address, timetable }, { event: { id, updatedAt } }) {
  const stamp = Math.min(Date.parse(updatedAt), Date.now());
  const result = { event: { id, updatedAt: new Date(stamp).toISOString() } };
  const [stored] = await selectEvent(db, { ...address, id });
  if (stored?.fields === null) return { result: { ...result, deleted: true } };
  const columns = await replaceEvent(db, timetable, stored, eventRow(timetable, id, null));
  const deleted = stored && { id, ...JSON.parse(stored.fields).values };
  return { result, columns, summary: summarizeEvent(deleted) };
}

function updateTimetable({ timetable, uid, isRepeat }, message) {
  const known = JSON.parse(timetable.fields);
  const stamped = isRepeat ? known : mergeOp(known, message.timetable, uid);
  return {
    result: { timetable: fieldsOf(stamped), stamps: packStamps(stamped) },
    summary: summarizeTimetable(known.values, stamped.values),
    columns: { fields: JSON.stringify(stamped) },
  };
}

const HANDLERS = {
  [EVENT_UPSERT]: upsertEvent,
  [EVENT_DELETE]: deleteEvent,
  [TIMETABLE_UPDATE]: updateTimetable,
};

/** The sender's group, locked, and the sessions that may receive its broadcasts at this moment. */
async function openGroup(db, { uid, tokenHash }, wantedId) {
  const [group] = await lockOwnGroup(db, { uid });
  if (!group) throw notMember();
  const sessions = await memberSessions(db, { groupId: group.id, now: daysFromNow(0) });
  const isMember = sessions.some((session) => session.uid === uid);
  if (!isMember || (wantedId && wantedId !== group.id)) throw notMember();
  const listeners = sessions.map((session) => session.tokenHash).filter(Boolean);
  if (!listeners.includes(tokenHash)) throw unauthorized();
  return { group, listeners };
}

/**
 * Stores one op in the transaction `db`, or throws a refusal. There is an `audience` only if the
 * `result` is to be broadcast: not for a repeated `opId`, nor for an op on a deleted event.
 */
export async function applyOp(db, session, type, message) {
  const { uid } = session;
  const { group, listeners } = await openGroup(db, session, message.groupId);
  const before = await findTimetable(db, group, message.timetableId);
  checkFormat(before, session.format);
  const address = { groupId: group.id, timetableId: before.id };
  const [isRepeat] = await selectOp(db, { ...address, uid, opId: message.opId });
  const revision = before.revision + 1;
  const timetable = { ...before, revision };
  const context = { db, address, timetable, uid, isRepeat };
  const { result, summary, columns } = await HANDLERS[type](context, message);
  if (isRepeat || result.deleted) return { result };

  const needed = groupFormatOf(result.event ?? result.timetable);
  const hasNewFormat = isNewerFormat(needed, before.format);
  const format = hasNewFormat ? needed : before.format;
  await saveTimetable(db, { ...timetable, ...columns, format });
  await logOp(db, timetable, uid, message, summary);
  return {
    result: { ...result, ...address, revision },
    audience: { listeners, format, hasNewFormat, isFirst: timetable.id === group.timetableId },
  };
}
