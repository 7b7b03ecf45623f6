import { randomUUID } from 'node:crypto';
import {
  EVENT_FIELDS,
  LIMITS,
  groupBy,
  hasOverfullMap,
  latestStamp,
  mergeFields,
  pick,
} from '#core';
import { Refusal } from '../http/errors.js';

/** Every member fetches the whole timetable on each connection, and rewrites it on each edit. */
const MOST_BYTES = 1_500_000;

export const NO_FIELDS = { values: {}, stamps: {} };

const tooLarge = () => new Refusal(413, 'timetableTooLarge', 'The timetable is full.');

/** `stamps` gives some fields a stamp of their own, in place of `updatedAt`. */
export function mergeOp(stamped, { id, updatedAt, ...changes }, uid, stamps = {}) {
  const latest = latestStamp(stamped);
  // Another server's clock may be ahead of ours, so a stamp may always pass the stored ones.
  const ceiling = Math.max(Date.now(), latest + 1);
  const common = updatedAt ? Date.parse(updatedAt) : ceiling;
  const stampOf = (field) => Math.min(stamps[field] ?? common, ceiling);
  const steps = [...groupBy(Object.keys(changes), stampOf)].sort(([a], [b]) => a - b);
  const merged = steps.reduce(
    (before, [stamp, fields]) => mergeFields(before, pick(changes, fields), stamp),
    stamped,
  );
  if (hasOverfullMap(merged.values)) throw tooLarge();
  return { ...merged, updatedBy: steps.at(-1)?.[0] >= latest ? uid : stamped.updatedBy };
}

/** The StampedFields of a new event, which `eventSchema` has checked. */
export function stampEvent(event, uid, stamps) {
  const seriesId = String(event.seriesId ?? randomUUID());
  const fields = { ...pick(event, ['updatedAt', ...EVENT_FIELDS]), seriesId };
  return mergeOp(NO_FIELDS, fields, uid, stamps);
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

export function checkRoom({ eventCount, eventBytes }) {
  if (eventCount > LIMITS.events) {
    throw new Refusal(413, 'tooManyEvents', `A timetable holds ${LIMITS.events} events.`);
  }
  if (eventBytes > MOST_BYTES) throw tooLarge();
}
