import { randomUUID } from 'node:crypto';
import { EVENT_FIELDS, LIMITS, TIMETABLE_FIELDS, latestStamp, mergeFields, pick } from '#core';
import { Refusal } from '../http/errors.js';

/** Every member fetches the whole timetable on each connection, and rewrites it on each edit. */
const MOST_BYTES = 1_500_000;

export const NO_FIELDS = { values: {}, stamps: {} };

/** Another server's clock may be ahead of ours, so a stamp is never clamped below the stored ones. */
export function mergeOp(stamped, { id, updatedAt, ...changes }, uid) {
  const ceiling = Math.max(Date.now(), latestStamp(stamped));
  const stamp = Math.min(updatedAt ? Date.parse(updatedAt) : ceiling, ceiling);
  const updatedBy = stamp >= latestStamp(stamped) ? uid : stamped.updatedBy;
  return { ...mergeFields(stamped, changes, stamp), updatedBy };
}

export const withDefaults = (event) => ({
  ...pick(event, ['updatedAt', ...EVENT_FIELDS]),
  seriesId: String(event.seriesId ?? randomUUID()),
});

export const fieldsOf = (stamped) => ({
  ...stamped.values,
  updatedAt: new Date(latestStamp(stamped)).toISOString(),
});

export const eventOf = (id, stamped, { timetableId }) => ({
  id,
  timetableId,
  ...fieldsOf(stamped),
  updatedBy: stamped.updatedBy,
});

/** A deleted event keeps its row, with no fields, so that no late op brings it back. */
export function eventRow(groupId, id, stamped) {
  const bytes = stamped ? Buffer.byteLength(JSON.stringify(eventOf(id, stamped, {}))) : 0;
  return { groupId, id, bytes, record: stamped && JSON.stringify(stamped) };
}

export function checkRoom({ events, bytes }) {
  if (events > LIMITS.events) {
    throw new Refusal(413, 'tooManyEvents', `A timetable holds ${LIMITS.events} events.`);
  }
  if (bytes > MOST_BYTES) throw new Refusal(413, 'timetableTooLarge', 'The timetable is full.');
}

/** What is stored for a timetable when its group is created. */
export function initialRows(timetable, { groupId, uid }) {
  const eventRows = timetable.events.map((event) =>
    eventRow(groupId, event.id ?? randomUUID(), mergeOp(NO_FIELDS, withDefaults(event), uid)),
  );
  checkRoom({
    events: eventRows.length,
    bytes: eventRows.reduce((sum, row) => sum + row.bytes, 0),
  });
  const fields = pick(timetable, ['updatedAt', ...TIMETABLE_FIELDS]);
  return { stamped: mergeOp(NO_FIELDS, fields, uid), eventRows };
}
