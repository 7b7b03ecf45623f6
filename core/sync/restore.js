import { dequal } from 'dequal/lite';
import { groupBy, pick } from '../collections.js';
import { SERIES_AND_FIELDS } from '../timetable/change.js';
import { MAP_FIELDS } from '../timetable/dateSchemas.js';
import { TIMETABLE_FIELDS } from '../timetable/schema.js';
import { opsFor } from './outbox.js';
import { stampOf } from './protocol.js';

// A server that was restored from a backup lacks what came after it. Each device keeps the stamps
// that the server gave it, so that it can tell, and send those fields again.

/**
 * @typedef {object} History What a replica or a snapshot knows beyond its values.
 * @property {object} stamps The timetable's own, packed.
 * @property {Object<string, object>} eventStamps Packed, by event id.
 * @property {string[] | null} deletedIds In a snapshot, those since the revision asked for, or null
 *   if the server has forgotten some of them.
 */

const OLDEST = '*';

function valueAt(values, path) {
  const slash = path.indexOf('/');
  if (slash < 0) return MAP_FIELDS.includes(path) ? undefined : values[path];
  return values[path.slice(0, slash)]?.[path.slice(slash + 1)];
}

/** Most fields are never edited, so the stamp that they share is written once. */
export function packStamps({ values, stamps }) {
  const oldest = Math.min(...Object.values(stamps));
  const isListed = ([path, stamp]) => stamp > oldest || valueAt(values, path) === undefined;
  return { [OLDEST]: oldest, ...Object.fromEntries(Object.entries(stamps).filter(isListed)) };
}

const stampAt = ({ values, stamps }, path) =>
  stamps[path] ?? (valueAt(values, path) === undefined ? 0 : stamps[OLDEST]);

const pathsIn = (values, fields) =>
  Object.entries(pick(values, fields)).flatMap(([field, value]) =>
    value && MAP_FIELDS.includes(field)
      ? Object.keys(value).map((key) => `${field}/${key}`)
      : [field],
  );

/** When the unsent `ops` of one event, or of the timetable itself, set each path. */
function unsentStamps(ops = [], fields) {
  const entries = (op) =>
    pathsIn(op.event ?? op.timetable, fields).map((path) => [path, stampOf(op)]);
  return Object.fromEntries(ops.flatMap(entries));
}

function changesAt(values, paths) {
  const changes = {};
  for (const path of paths) {
    const [field] = path.split('/');
    const value = valueAt(values, path) ?? null;
    if (field === path) changes[field] = value;
    else if (!paths.includes(field)) (changes[field] ??= {})[path.slice(field.length + 1)] = value;
  }
  return changes;
}

/**
 * `[stamp, changes]` for what is newer in `mine` than in `theirs`, oldest first. A value that the
 * outbox has replaced is not the one that had the stamp, and goes with its own op.
 */
function newerChanges(mine, theirs, fields, unsentOps) {
  if (dequal(mine.stamps, theirs.stamps)) return [];
  const unsent = unsentStamps(unsentOps, fields);
  const paths = new Set([...pathsIn(mine.values, fields), ...Object.keys(mine.stamps)]);
  const newer = [...paths].filter(
    (path) => path !== OLDEST && !(path in unsent) && stampAt(mine, path) > stampAt(theirs, path),
  );
  return [...groupBy(newer, (path) => stampAt(mine, path))]
    .sort(([a], [b]) => a - b)
    .map(([stamp, newerPaths]) => [stamp, changesAt(mine.values, newerPaths)]);
}

/**
 * An event without its maps, and a stamp for each field. They go in one op, or a member with a slow
 * clock could replace a value before its true stamp had arrived, and lose.
 */
function withOwnStamps(event, unsentOps) {
  const fields = SERIES_AND_FIELDS.filter((field) => !MAP_FIELDS.includes(field));
  const values = pick(event.values, fields);
  const unsent = unsentStamps(unsentOps, fields);
  const stamps = Object.keys(values).map((field) => [
    field,
    unsent[field] ?? stampAt(event, field),
  ]);
  return { values, stamps: Object.fromEntries(stamps) };
}

function stampedEvents(events, { eventStamps }) {
  const stamps = new Map(Object.entries(eventStamps));
  const stamped = events.filter(({ id }) => stamps.has(id));
  return new Map(stamped.map((values) => [values.id, { values, stamps: stamps.get(values.id) }]));
}

/** The ops that give a restored server what it lacks, with their original stamps. Usually none. */
export function lostOps(timetable, snapshot, newId) {
  const { history: mine, outbox, clock } = timetable.sync;
  const theirs = snapshot.history;
  if (!mine || !theirs) return [];
  const unsent = groupBy(outbox, ({ event }) => event?.id);
  const ops = [];
  function resend(stamp, change, more) {
    const made = opsFor(change, new Date(stamp).toISOString(), newId);
    ops.push(...made.map((op) => ({ ...op, ...more, isResent: true })));
  }

  const onServer = stampedEvents(snapshot.events, theirs);
  resend(clock, { remove: mine.deletedIds.filter((id) => onServer.has(id)) });
  const [ours, served] = [
    { values: timetable, stamps: mine.stamps },
    { values: snapshot, stamps: theirs.stamps },
  ];
  for (const [stamp, fields] of newerChanges(
    ours,
    served,
    TIMETABLE_FIELDS,
    unsent.get(undefined),
  )) {
    resend(stamp, { fields });
  }

  const deletedSince = new Set(theirs.deletedIds);
  for (const [id, event] of stampedEvents(timetable.events, mine)) {
    let known = onServer.get(id);
    if (!known) {
      if (!theirs.deletedIds || deletedSince.has(id)) continue;
      known = withOwnStamps(event, unsent.get(id));
      resend(event.stamps[OLDEST], { add: [{ id, ...known.values }] }, { stamps: known.stamps });
    }
    for (const [stamp, changes] of newerChanges(event, known, SERIES_AND_FIELDS, unsent.get(id))) {
      resend(stamp, { update: [{ id, ...changes }] });
    }
  }
  return ops;
}
