import { pick } from '../collections.js';
import { SERIES_AND_FIELDS, diffTimetables } from '../timetable/change.js';
import { EVENT_DELETE, EVENT_UPSERT, TIMETABLE_UPDATE, stampOf } from './protocol.js';

/**
 * Adds what an edit changed to a shared timetable's outbox, which is stored with it. The stamp is
 * later than any that the device has seen, so a slow clock does not lose.
 */
export function queueEdit(before, after, { newId, now }) {
  const { sync } = before;
  if (!sync) return after;
  const seen = Math.max(sync.clock, stampOf(sync.outbox.at(-1) ?? {}));
  const updatedAt = new Date(Math.max(now.getTime(), seen + 1)).toISOString();
  const { fields, add, update, remove } = diffTimetables(before, after);
  const added = add.map((event) => pick(event, ['id', ...SERIES_AND_FIELDS]));
  const eventOp = (type) => (event) => ({ type, event: { ...event, updatedAt } });
  // Deletes go first, to make room in a full timetable.
  const ops = [
    ...(fields ? [{ type: TIMETABLE_UPDATE, timetable: { ...fields, updatedAt } }] : []),
    ...remove.map((id) => ({ id })).map(eventOp(EVENT_DELETE)),
    ...[...update, ...added].map(eventOp(EVENT_UPSERT)),
  ];
  const outbox = [...sync.outbox, ...ops.map((op) => ({ ...op, opId: newId() }))];
  return { ...after, sync: { ...sync, outbox } };
}

const MOST_IN_FLIGHT = 100;

/**
 * The first ops of an outbox that can be sent without waiting for each other. They are of one
 * kind and for different events, so if one fails and is sent again after the rest, nothing differs.
 */
export function nextBatch(outbox) {
  const first = outbox.slice(0, MOST_IN_FLIGHT);
  const targets = first.map(({ event }) => event?.id);
  const end = first.findIndex(
    ({ type }, index) => type !== first[0].type || targets.indexOf(targets[index]) < index,
  );
  return end < 0 ? first : first.slice(0, end);
}
