import { randomUUID } from 'node:crypto';
import { TIMETABLE_FIELDS, groupFormatOf, pick } from '#core';
import { checkFormat } from './formats.js';
import { notMember } from './refusals.js';
import {
  NO_FIELDS,
  checkRoom,
  eventOf,
  eventRow,
  fieldsOf,
  mergeOp,
  stampEvent,
} from './stampedFields.js';

/** A `where` for the rows that belong to a row of `sharedTimetables`, and match `more`. */
export const partOf =
  ({ groupId, id }, more) =>
  (where) =>
    where.and({ groupId, timetableId: id, ...more });

export const findTimetable = (db, groupId, id) =>
  db
    .selectFrom('sharedTimetables')
    .selectAll()
    .where((where) => where.and({ groupId, id }))
    .executeTakeFirstOrThrow(notMember);

/** Stores a timetable that `timetableSchema` has checked, and that has an id. */
export async function insertTimetable(transaction, groupId, timetable, uid) {
  const fields = mergeOp(NO_FIELDS, pick(timetable, ['updatedAt', ...TIMETABLE_FIELDS]), uid);
  const row = {
    groupId,
    id: timetable.id,
    fields: JSON.stringify(fields),
    format: groupFormatOf(timetable),
    revision: 0,
    createdAt: timetable.createdAt ?? new Date().toISOString(),
  };
  const events = timetable.events.map((event) =>
    eventRow(row, event.id ?? randomUUID(), stampEvent(event, uid)),
  );
  checkRoom({ events: events.length, bytes: events.reduce((sum, { bytes }) => sum + bytes, 0) });
  await transaction.insertInto('sharedTimetables').values(row).execute();
  if (events.length) await transaction.insertInto('sharedEvents').values(events).execute();
}

/** The revision is read first, so the events are at least that new. */
export async function readTimetable(db, groupId, id, { format } = {}) {
  const timetable = await findTimetable(db, groupId, id);
  const rows = await db
    .selectFrom('sharedEvents')
    .select(['id', 'fields'])
    .where(partOf(timetable))
    .where('fields', 'is not', null)
    .orderBy('id')
    .execute();
  // Read again, since one that was deleted just now would seem empty, and a member would keep that.
  checkFormat(await findTimetable(db, groupId, id), format);
  return {
    id,
    ...fieldsOf(JSON.parse(timetable.fields)),
    familyGroupId: groupId,
    createdAt: timetable.createdAt,
    deleted: false,
    revision: timetable.revision,
    events: rows.map((row) => eventOf(row.id, JSON.parse(row.fields), id)),
  };
}
