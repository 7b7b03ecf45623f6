import { randomUUID } from 'node:crypto';
import { EVENT_FIELDS, LIMITS, TIMETABLE_FIELDS, latestStamp, mergeFields, pick } from '#core';
import { Refusal } from '../http/errors.js';

/** Every member fetches the whole timetable on each connection, and rewrites it on each edit. */
const MOST_BYTES = 1_500_000;

export const NO_RECORD = { values: {}, stamps: {} };

/** Another server's clock may be ahead of ours, so a stamp is never clamped below the record's. */
export function mergeEdit(record, { id, updatedAt, ...changes }, uid) {
  const ceiling = Math.max(Date.now(), latestStamp(record));
  const stamp = Math.min(updatedAt ? Date.parse(updatedAt) : ceiling, ceiling);
  const updatedBy = stamp >= latestStamp(record) ? uid : record.updatedBy;
  return { ...mergeFields(record, changes, stamp), updatedBy };
}

export const withDefaults = (event) => ({
  ...pick(event, ['updatedAt', ...EVENT_FIELDS]),
  seriesId: String(event.seriesId ?? randomUUID()),
});

export const fieldsOf = (record) => ({
  ...record.values,
  updatedAt: new Date(latestStamp(record)).toISOString(),
});

export const eventOf = (id, record, { timetableId }) => ({
  id,
  timetableId,
  ...fieldsOf(record),
  updatedBy: record.updatedBy,
});

/** A deleted event keeps its row, with no record, so that no late edit brings it back. */
export function eventRow(groupId, id, record) {
  const bytes = record ? Buffer.byteLength(JSON.stringify(eventOf(id, record, {}))) : 0;
  return { groupId, id, bytes, record: record && JSON.stringify(record) };
}

export function checkRoom({ events, bytes }) {
  if (events > LIMITS.events) {
    throw new Refusal(413, 'tooManyEvents', `A timetable holds ${LIMITS.events} events.`);
  }
  if (bytes > MOST_BYTES) throw new Refusal(413, 'timetableTooLarge', 'The timetable is full.');
}

/** What is stored for a timetable when its group is created. */
export function firstRecords(timetable, { groupId, uid }) {
  const eventRows = timetable.events.map((event) =>
    eventRow(groupId, event.id ?? randomUUID(), mergeEdit(NO_RECORD, withDefaults(event), uid)),
  );
  checkRoom({
    events: eventRows.length,
    bytes: eventRows.reduce((sum, row) => sum + row.bytes, 0),
  });
  const fields = pick(timetable, ['updatedAt', ...TIMETABLE_FIELDS]);
  return { record: mergeEdit(NO_RECORD, fields, uid), eventRows };
}
