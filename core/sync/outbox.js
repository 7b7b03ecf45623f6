import { pick } from '../collections.js';
import { SERIES_AND_FIELDS, diffTimetables } from '../timetable/change.js';
import { MAP_FIELDS } from '../timetable/dateSchemas.js';
import { groupFormatOf } from '../timetable/format.js';
import {
  EVENT_DELETE,
  EVENT_UPSERT,
  TIMETABLE_UPDATE,
  isNewerFormat,
  stampOf,
} from './protocol.js';

/** Under the server's 64 kB for a message, at three bytes a character. */
const MOST_CHARACTERS = 20_000;

/** Changes in parts that each fit a message. Only a map can be too long, and it is halved. */
function splitChanges(changes) {
  const field = MAP_FIELDS.find((name) => Object.keys(changes[name] ?? {}).length > 1);
  if (!field || JSON.stringify(changes).length < MOST_CHARACTERS) return [changes];
  // Clears go first, to make room in a full map.
  const entries = Object.entries(changes[field]).sort(([, a], [, b]) => Boolean(a) - Boolean(b));
  const secondHalf = entries.splice(entries.length / 2);
  return [
    { ...changes, [field]: Object.fromEntries(entries) },
    { ...pick(changes, ['id', 'updatedAt']), [field]: Object.fromEntries(secondHalf) },
  ].flatMap(splitChanges);
}

/** The ops that make a Change, stamped `updatedAt`. Deletes go first, to make room. */
export function opsFor({ fields, add = [], update = [], remove = [] }, updatedAt, newId) {
  const ops = (type, part) => (changes) =>
    splitChanges({ ...changes, updatedAt }).map((each) => ({ type, [part]: each, opId: newId() }));
  const added = add.map((event) => pick(event, ['id', ...SERIES_AND_FIELDS]));
  return [
    ...(fields ? ops(TIMETABLE_UPDATE, 'timetable')(fields) : []),
    ...remove.map((id) => ({ id })).flatMap(ops(EVENT_DELETE, 'event')),
    ...[...update, ...added].flatMap(ops(EVENT_UPSERT, 'event')),
  ];
}

/**
 * Adds what an edit changed to a shared timetable's outbox, which is stored with it. The stamp is
 * later than any that the device has seen, so a slow clock does not lose, and a fast clock's lead is
 * taken off, so that an op has the same stamp whenever it arrives.
 */
export function queueEdit(before, after, { newId, now }) {
  const { sync } = before;
  if (!sync) return after;
  const seen = Math.max(sync.clock, stampOf(sync.outbox.at(-1) ?? {}));
  const updatedAt = new Date(Math.max(now - (sync.clockLead ?? 0), seen + 1)).toISOString();
  const ops = opsFor(diffTimetables(before, after), updatedAt, newId);
  return { ...after, sync: { ...sync, outbox: [...sync.outbox, ...ops] } };
}

/** The ops that a server of `format` can hold. Any other waits, with later ones to its event. */
export function sendableOps(outbox, format) {
  const waiting = new Set();
  return outbox.filter(({ event, timetable }) => {
    if (isNewerFormat(groupFormatOf(event ?? timetable), format)) waiting.add(event?.id);
    return !waiting.has(event?.id);
  });
}

/**
 * The next ops of an outbox that can be sent without waiting for each other. They are of one kind
 * and for different events, so if one fails and is sent again after the rest, nothing differs.
 */
export function nextBatch(outbox) {
  const firstOps = new Map();
  for (const op of outbox) {
    if (op.type !== outbox[0].type) break;
    if (!firstOps.has(op.event?.id)) firstOps.set(op.event?.id, op);
  }
  return [...firstOps.values()];
}
