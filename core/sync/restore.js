import { groupBy, pick } from '../collections.js';
import { SERIES_AND_FIELDS } from '../timetable/change.js';
import { MAP_FIELDS } from '../timetable/dateSchemas.js';
import { TIMETABLE_FIELDS } from '../timetable/schema.js';
import { opsFor } from './outbox.js';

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

function pathsOf({ values, stamps }, fields) {
  const set = Object.entries(pick(values, fields)).flatMap(([field, value]) =>
    MAP_FIELDS.includes(field) ? Object.keys(value).map((key) => `${field}/${key}`) : [field],
  );
  return [...new Set([...set, ...Object.keys(stamps)])].filter((path) => path !== OLDEST);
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

/** `[stamp, changes]` for what is newer in `mine` than in `theirs`, oldest first. */
function newerChanges(mine, theirs, fields) {
  const stampsOf = ({ stamps }) => JSON.stringify(stamps);
  if (stampsOf(mine) === stampsOf(theirs)) return [];
  const newer = pathsOf(mine, fields).filter((path) => stampAt(mine, path) > stampAt(theirs, path));
  return [...groupBy(newer, (path) => stampAt(mine, path))]
    .sort(([a], [b]) => a - b)
    .map(([stamp, paths]) => [stamp, changesAt(mine.values, paths)]);
}

function stampedEvents(events, { eventStamps }) {
  const stamps = new Map(Object.entries(eventStamps));
  const stamped = events.filter(({ id }) => stamps.has(id));
  return new Map(stamped.map((values) => [values.id, { values, stamps: stamps.get(values.id) }]));
}

/** `[stamp, Change]` for each thing that the server once had and `snapshot` lacks. */
function lostChanges(timetable, snapshot) {
  const [mine, theirs] = [timetable.sync.history, snapshot.history];
  const onServer = stampedEvents(snapshot.events, theirs);
  const deletedSince = new Set(theirs.deletedIds);
  const lost = newerChanges(
    { values: timetable, stamps: mine.stamps },
    { values: snapshot, stamps: theirs.stamps },
    TIMETABLE_FIELDS,
  ).map(([stamp, fields]) => [stamp, { fields }]);
  lost.push([timetable.sync.clock, { remove: mine.deletedIds.filter((id) => onServer.has(id)) }]);

  for (const [id, event] of stampedEvents(timetable.events, mine)) {
    let known = onServer.get(id);
    if (!known) {
      if (!theirs.deletedIds || deletedSince.has(id)) continue;
      known = { values: event.values, stamps: pick(event.stamps, [OLDEST]) };
      lost.push([event.stamps[OLDEST], { add: [event.values] }]);
    }
    for (const [stamp, changes] of newerChanges(event, known, SERIES_AND_FIELDS)) {
      lost.push([stamp, { update: [{ id, ...changes }] }]);
    }
  }
  return lost;
}

/** The ops that give a restored server what it lacks, with their original stamps. Usually none. */
export function lostOps(timetable, snapshot, newId) {
  if (!timetable.sync.history || !snapshot.history) return [];
  return lostChanges(timetable, snapshot)
    .flatMap(([stamp, change]) => opsFor(change, new Date(stamp).toISOString(), newId))
    .map((op) => ({ ...op, isResent: true }));
}
