import { randomUUID } from 'node:crypto';
import { EVENT_FIELDS, LIMITS, hasOverfullMap, latestStamp, mergeFields, pick } from '#core';
import { Refusal } from '../http/errors.js';

/** Every member fetches the whole timetable on each connection, and rewrites it on each edit. */
const MOST_BYTES = 1_500_000;

export const NO_FIELDS = { values: {}, stamps: {} };

const tooLarge = () => new Refusal(413, 'timetableTooLarge', 'The timetable is full.');

/** Another server's clock may be ahead of ours, so a stamp may always pass the stored ones. */
export function mergeOp(stamped, { id, updatedAt, ...changes }, uid) {
  const latest = latestStamp(stamped);
  const ceiling = Math.max(Date.now(), latest + 1);
  const stamp = Math.min(updatedAt ? Date.parse(updatedAt) : ceiling, ceiling);
  const merged = mergeFields(stamped, changes, stamp);
  if (hasOverfullMap(merged.values)) throw tooLarge();
  return { ...merged, updatedBy: stamp >= latest ? uid : stamped.updatedBy };
}

/** The StampedFields of a new event, which `eventSchema` has checked. */
export function stampEvent(event, uid) {
  const seriesId = String(event.seriesId ?? randomUUID());
  return mergeOp(NO_FIELDS, { ...pick(event, ['updatedAt', ...EVENT_FIELDS]), seriesId }, uid);
}

export const fieldsOf = (stamped) => ({
  ...stamped.values,
  updatedAt: new Date(latestStamp(stamped)).toISOString(),
});

export const eventOf = (id, stamped, timetableId) => ({
  id,
  timetableId,
  ...fieldsOf(stamped),
  updatedBy: stamped.updatedBy,
});

/** A deleted event keeps its row, with no fields, so that no late op brings it back. */
export const eventRow = ({ groupId, id: timetableId, revision }, id, stamped) => ({
  groupId,
  timetableId,
  id,
  revision,
  bytes: stamped ? Buffer.byteLength(JSON.stringify(eventOf(id, stamped))) : 0,
  fields: stamped && JSON.stringify(stamped),
});

export function checkRoom({ events, bytes }) {
  if (events > LIMITS.events) {
    throw new Refusal(413, 'tooManyEvents', `A timetable holds ${LIMITS.events} events.`);
  }
  if (bytes > MOST_BYTES) throw tooLarge();
}
