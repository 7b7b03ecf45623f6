import { dequal } from 'dequal/lite';
import { pick } from '../collections.js';
import { createTimetable } from '../timetable/create.js';
import { LIMITS, TIMETABLE_FIELDS, eventSchema, normalizeFields } from '../timetable/schema.js';
import { keepSharing, withMergedSharing } from '../timetable/sharing.js';
import { clockLeadAfter, withoutFutureStamps } from './clock.js';
import { hasOverfullMap, mergeFields } from './merge.js';
import { EVENT_DELETE, EVENT_UPSERT, TIMETABLE_UPDATE, latestStampOf } from './protocol.js';
import { lostOps } from './restore.js';

/**
 * @typedef {object} Sync A replica's `sync` field. A replica is a device's copy of a shared
 *   timetable: the server's at `revision`, with the outbox applied on top.
 * @property {string} uid The account that it syncs as.
 * @property {number} revision
 * @property {number} clock The latest stamp received from the server.
 * @property {number} [clockLead] How far this device's clock may be ahead of the server's.
 * @property {Op[]} outbox
 * @property {History} [history] Missing with a 0.1.1 server, and until the first snapshot after one.
 * @property {string} syncedAt
 * @property {string} copyId Its id if it becomes local, chosen ahead so that two tabs make one copy.
 */

/** An op that does not fit is left out here, as the server will refuse it. */
function withOpFields(values, { updatedAt, ...changes }) {
  const merged = mergeFields({ values, stamps: {} }, changes, 0).values;
  return hasOverfullMap(merged) || dequal(merged, values) ? values : merged;
}

/** `unapplied` are the ops of `outbox` that `timetable` may not show yet. */
function withOutbox(timetable, outbox, unapplied = outbox) {
  const events = new Map(timetable.events.map((event) => [event.id, event]));
  let fields = pick(timetable, TIMETABLE_FIELDS);
  for (const op of unapplied) {
    const id = op.event?.id;
    if (op.type === TIMETABLE_UPDATE) fields = withOpFields(fields, op.timetable);
    else if (op.type === EVENT_DELETE) events.delete(id);
    else if (events.has(id)) events.set(id, withOpFields(events.get(id), op.event));
    // A partial event with no local copy was deleted by another member, so it is dropped.
    else if (op.event.seriesId && eventSchema.safeParse(op.event).success) {
      const event = { ...op.event, timetableId: timetable.id, updatedBy: timetable.sync.uid };
      if (events.size < LIMITS.events) events.set(id, normalizeFields(event));
    }
  }
  const sync = { ...timetable.sync, outbox };
  return { ...withFields(timetable, fields), events: [...events.values()], sync };
}

/** `fields` are all that the timetable has, so an optional one that they lack is cleared. */
function withFields(timetable, fields) {
  const others = Object.keys(timetable).filter((key) => !TIMETABLE_FIELDS.includes(key));
  return { ...pick(timetable, others), ...fields };
}

const withSync = (timetable, sync) => ({ ...timetable, sync: { ...timetable.sync, ...sync } });

/** Events that the server did not change keep their identity, so their blocks do not redraw. */
function keepUnchanged(events, earlier) {
  const known = new Map(earlier.map((event) => [event.id, event]));
  return events.map((event) => (dequal(event, known.get(event.id)) ? known.get(event.id) : event));
}

const withDeleted = (known = [], more) => [...new Set([...known, ...more])].slice(-LIMITS.events);

/** A 0.1.1 server does not give its time. */
function withServerTime(timetable, { servedAt: instant }, { now, askedAt = now }) {
  if (!instant) return timetable;
  const { clock, clockLead, outbox } = timetable.sync;
  const servedAt = Date.parse(instant);
  return withSync(timetable, {
    clockLead: clockLeadAfter(clockLead, { askedAt, servedAt, now }),
    outbox: withoutFutureStamps(outbox, clock, servedAt),
  });
}

/** `snapshot` is the reply of `GET /groups/:id/timetable`. What it has lost goes into the outbox. */
export function applySnapshot(replica, snapshot, { newId, now, askedAt }) {
  const timetable = withServerTime(replica, snapshot, { now, askedAt });
  const { revision, history: served, servedAt, ...fields } = snapshot;
  const before = timetable.sync;
  const events = keepUnchanged(snapshot.events, timetable.events);
  const history = served && {
    ...served,
    deletedIds: withDeleted(before.history?.deletedIds, served.deletedIds ?? []),
  };
  const clock = latestStampOf(
    [snapshot, ...events].map((event) => ({ event })),
    before.clock,
  );
  const sync = { ...before, revision, clock, history, syncedAt: now.toISOString() };
  const outbox = [...lostOps(timetable, snapshot, newId), ...before.outbox];
  // The server may have forgotten a deleted event, and would refuse a change to it.
  const ids = new Set(events.map(({ id }) => id));
  for (const { event } of outbox) if (event?.seriesId) ids.add(event.id);
  const useful = outbox.filter(({ type, event }) => type !== EVENT_UPSERT || ids.has(event.id));
  return withOutbox(withFields(timetable, { ...fields, events, sync }), useful);
}

/** `local` is the timetable that it replaces, if any, whose fields for this device alone stay. */
export function startReplica(snapshot, { uid, newId, now }, local) {
  const sync = { uid, clock: 0, outbox: [], copyId: newId() };
  return applySnapshot({ ...local, events: [], sync }, snapshot, { newId, now });
}

function withBroadcasts(timetable, broadcasts) {
  const events = new Map(timetable.events.map((event) => [event.id, event]));
  let result = timetable;
  for (const { type, event, timetable: fields } of broadcasts) {
    if (type === TIMETABLE_UPDATE) result = withFields(result, fields);
    else if (type === EVENT_DELETE) events.delete(event.id);
    else events.set(event.id, event);
  }
  return { ...result, events: [...events.values()] };
}

function historyAfter(history, broadcasts) {
  const eventStamps = new Map(Object.entries(history.eventStamps));
  const deleted = [];
  let { stamps } = history;
  for (const broadcast of broadcasts) {
    const id = broadcast.event?.id;
    if (broadcast.type === TIMETABLE_UPDATE) stamps = broadcast.stamps;
    else if (broadcast.type === EVENT_UPSERT) eventStamps.set(id, broadcast.stamps);
    else {
      eventStamps.delete(id);
      deleted.push(id);
    }
  }
  const deletedIds = withDeleted(history.deletedIds, deleted);
  return { stamps, eventStamps: Object.fromEntries(eventStamps), deletedIds };
}

/** Each broadcast carries its `type`. The caller has checked that none was missed. */
export function applyBroadcasts(timetable, broadcasts, now) {
  const { clock, history, outbox } = timetable.sync;
  const applied = withSync(withBroadcasts(timetable, broadcasts), {
    revision: broadcasts.at(-1).revision,
    clock: latestStampOf(broadcasts, clock),
    history: history && historyAfter(history, broadcasts),
    syncedAt: now.toISOString(),
  });
  const replaced = new Set(broadcasts.map(({ event }) => event?.id));
  const unapplied = outbox.filter(({ event }) => replaced.has(event?.id));
  return withOutbox(applied, outbox, unapplied);
}

/** Each reply carries its `op`. */
export function removeAnsweredOps(timetable, replies) {
  const answered = new Set(replies.map(({ op }) => op.opId));
  return withSync(timetable, {
    outbox: timetable.sync.outbox.filter(({ opId }) => !answered.has(opId)),
  });
}

/** Joins two tabs' copies: the one further ahead, and every op that neither has seen answered. */
export function rebaseReplica(base, mine, theirs) {
  if (!mine.sync || !theirs.sync) return mine.sync ? mine : theirs;
  const idsIn = ({ sync }) => new Set(sync?.outbox.map(({ opId }) => opId));
  const [inBase, inMine, inTheirs] = [base, mine, theirs].map(idsIn);
  const outbox = [
    ...theirs.sync.outbox.filter(({ opId }) => inMine.has(opId) || !inBase.has(opId)),
    ...mine.sync.outbox.filter(({ opId }) => !inTheirs.has(opId) && !inBase.has(opId)),
  ];
  const ahead = theirs.sync.revision > mine.sync.revision ? theirs : mine;
  return withOutbox(withMergedSharing(ahead, base, mine, theirs), outbox);
}

/**
 * What stays on the device when the group is gone: everything shown, in the same order under new
 * ids. The device's own reminders (`overrides`, by event id) become those of the events.
 */
export function localCopyOf(timetable, { newId, now, overrides = {} }) {
  const shown = timetable.events.map((event) => ({ ...event, ...overrides[event.id] }));
  const copy = keepSharing(
    timetable,
    createTimetable({ ...timetable, events: shown }, { newId, now }),
  );
  const id = timetable.sync?.copyId ?? copy.id;
  const events = copy.events.map((event) => ({ ...event, timetableId: id }));
  return { ...copy, id, createdAt: timetable.createdAt, events };
}
