import { randomUUID } from 'node:crypto';
import { TIMETABLE_FIELDS, groupFormatOf, packStamps, pick } from '#core';
import { checkFormat } from './formats.js';
import { selectTimetable } from './opQueries.js';
import { notMember, notShared } from './refusals.js';
import {
  NO_FIELDS,
  checkRoom,
  eventOf,
  eventRow,
  fieldsOf,
  mergeOp,
  stampEvent,
} from './stampedFields.js';

/** A `where` for the rows that belong to a row of `sharedTimetables`. */
export const partOf =
  ({ groupId, id }) =>
  (where) =>
    where.and({ groupId, timetableId: id });

const isRow = (groupId, id) => (where) => where.and({ groupId, id });

/** The first timetable is missing only if the group has just been deleted. */
export async function findTimetable(db, group, id = group.timetableId) {
  const [timetable] = await selectTimetable(db, { groupId: group.id, id });
  if (!timetable) throw id === group.timetableId ? notMember() : notShared();
  return timetable;
}

export const updateTimetableRow = (db, { groupId, id }, changes) =>
  db.updateTable('sharedTimetables').set(changes).where(isRow(groupId, id)).execute();

export const deleteTimetable = (db, groupId, id) =>
  db
    .deleteFrom('sharedTimetables')
    .where(isRow(groupId, id))
    .returning('id')
    .executeTakeFirstOrThrow(notShared);

/** Stores a timetable that `timetableSchema` has checked, and that has an id. */
export async function insertTimetable(transaction, groupId, timetable, uid) {
  const fields = mergeOp(
    NO_FIELDS,
    pick(timetable, ['updatedAt', 'shareKey', ...TIMETABLE_FIELDS]),
    uid,
  );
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
  const size = {
    eventCount: events.length,
    eventBytes: events.reduce((sum, { bytes }) => sum + bytes, 0),
  };
  checkRoom(size);
  await transaction
    .insertInto('sharedTimetables')
    .values({ ...row, ...size })
    .execute();
  if (events.length) await transaction.insertInto('sharedEvents').values(events).execute();
}

/** With `since`, the revision that the device has, the timetable comes with its History. */
export async function readTimetable(db, group, { timetableId, format, since } = {}) {
  // The revision is read first, so the events are at least that new.
  const timetable = await findTimetable(db, group, timetableId);
  const rows = await db
    .selectFrom('sharedEvents')
    .select(['id', 'fields'])
    .where(partOf(timetable))
    .where((where) => where('bytes', '>', 0).or('revision', '>', since ?? timetable.revision))
    .orderBy('id')
    .execute();
  // Read again, since one that was deleted just now would seem empty, and a member would keep that.
  const latest = await findTimetable(db, group, timetableId);
  checkFormat(latest, format);

  const stamped = JSON.parse(timetable.fields);
  const events = rows.filter((row) => row.fields).map((row) => [row.id, JSON.parse(row.fields)]);
  const history = since !== undefined && {
    stamps: packStamps(stamped),
    eventStamps: Object.fromEntries(events.map(([id, fields]) => [id, packStamps(fields)])),
    deletedIds:
      since < latest.forgottenRevision
        ? null
        : rows.filter((row) => !row.fields).map(({ id }) => id),
  };
  return {
    id: timetable.id,
    ...fieldsOf(stamped),
    familyGroupId: group.id,
    createdAt: timetable.createdAt,
    deleted: false,
    revision: timetable.revision,
    events: events.map(([id, fields]) => eventOf(id, fields, timetable.id)),
    ...(history && { history, servedAt: new Date().toISOString() }),
  };
}
