import { dequal } from 'dequal/lite';
import { omit, pick } from '../collections.js';
import { MAP_FIELDS } from './dateSchemas.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, normalizeFields } from './schema.js';
import { SHARING_FIELDS, repointSources } from './sharing.js';

/**
 * What one edit does to one timetable. Editors, imports, Undo and sync all use this shape, and
 * its fields change as `withChanges` says.
 * @typedef {object} Change
 * @property {object} [fields] The timetable's own fields that change, such as `name`.
 * @property {Sharing} [sharing] Replaced or cleared field by field, and never synced.
 * @property {Event[]} [add]
 * @property {object[]} [update] For each event, its `id` and the fields that change.
 * @property {string[]} [remove] Event ids.
 */

export const SERIES_AND_FIELDS = ['seriesId', ...EVENT_FIELDS];

function withKeys(map, changes) {
  const entries = Object.entries({ ...map, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value != null));
}

/**
 * An event or a timetable with `changes` made. A map changes key by key, and null clears a key or
 * an optional field. Fields that are not named stay.
 */
export function withChanges(values, changes) {
  const changed = { ...values };
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    changed[field] = value && MAP_FIELDS.includes(field) ? withKeys(values[field], value) : value;
  }
  return normalizeFields(changed);
}

const valueBetween = (before, after) => (dequal(before, after) ? undefined : (after ?? null));

function keysBetween(before, after) {
  const changes = Object.keys({ ...before, ...after })
    .map((key) => [key, valueBetween(before?.[key], after?.[key])])
    .filter(([, change]) => change !== undefined);
  return changes.length ? Object.fromEntries(changes) : undefined;
}

/** The changes to `fields` that turn `before` into `after`, or undefined if there are none. */
export function changesBetween(before, after, fields) {
  let changes;
  for (const field of fields) {
    const was = before[field];
    const is = after[field];
    if (was === is) continue;
    const change = MAP_FIELDS.includes(field) ? keysBetween(was, is) : valueBetween(was, is);
    if (change !== undefined) (changes ??= {})[field] = change;
  }
  return changes;
}

/** Events that the change leaves as they were keep their identity, so their blocks do not redraw. */
export function applyChange(
  timetable,
  { fields, sharing = {}, add = [], update = [], remove = [] },
  stamp,
) {
  const removed = new Set(remove);
  const updates = new Map(update.map((changes) => [changes.id, changes]));
  const kept = timetable.events
    .filter((event) => !removed.has(event.id))
    .map((event) => {
      if (!updates.has(event.id)) return event;
      const changed = withChanges(event, pick(updates.get(event.id), SERIES_AND_FIELDS));
      return changesBetween(event, changed, SERIES_AND_FIELDS) ? { ...changed, ...stamp } : event;
    });
  const present = new Set(kept.map((event) => event.id));
  const added = add
    .filter((event) => !present.has(event.id))
    .map((event) => ({ ...normalizeFields(event), timetableId: timetable.id, ...stamp }));
  const events = [...kept, ...added];
  const cleared = SHARING_FIELDS.filter((field) => sharing[field] === null);
  const changed = omit(withChanges(timetable, { ...fields, ...sharing }), cleared);
  return { ...changed, updatedAt: stamp.updatedAt, events };
}

/** The smallest change that turns `before` into `after`. */
export function diffTimetables(before, after) {
  const unmatched = new Map(before.events.map((event) => [event.id, event]));
  const add = [];
  const update = [];
  for (const event of after.events) {
    const earlier = unmatched.get(event.id);
    unmatched.delete(event.id);
    if (earlier === event) continue;
    const changes = earlier && changesBetween(earlier, event, SERIES_AND_FIELDS);
    if (changes) update.push({ id: event.id, ...changes });
    else if (!earlier) add.push(event);
  }
  const fields = changesBetween(before, after, TIMETABLE_FIELDS);
  const sharing = changesBetween(before, after, SHARING_FIELDS);
  return { fields, ...(sharing && { sharing }), add, update, remove: [...unmatched.keys()] };
}

/** A deleted event returns under a new id, because in a shared timetable a delete is final. */
export function reverseChange(before, after, newId) {
  const change = diffTimetables(after, before);
  const renewedIds = new Map(change.add.map(({ id }) => [id, newId()]));
  const add = change.add.map((event) => ({ ...event, id: renewedIds.get(event.id) }));
  if (!add.length || !before.sources) return { ...change, add };
  const sources = repointSources(before.sources, renewedIds);
  return { ...change, add, sharing: { ...change.sharing, sources } };
}

// One side's start and the other's end might not fit together.
const PAIRS = [
  ['startMin', 'endMin'],
  ['startHour', 'endHour'],
  ['from', 'until'],
  ['day', 'date'],
  ['reminderMode', 'reminderMin'],
];

function withWholePairs(changes, values) {
  const fields = PAIRS.filter((pair) => pair.some((field) => field in changes)).flat();
  return { ...changes, ...Object.fromEntries(fields.map((key) => [key, values[key] ?? null])) };
}

/** Puts what changed from `base` to `mine` on top of `theirs`, field by field. */
export function rebaseTimetable(base, mine, theirs) {
  const change = diffTimetables(base, mine);
  const myEvents = new Map(mine.events.map((event) => [event.id, event]));
  const update = change.update.map((changes) => withWholePairs(changes, myEvents.get(changes.id)));
  const fields = withWholePairs(change.fields ?? {}, mine);
  return applyChange(theirs, { ...change, fields, update }, { updatedAt: mine.updatedAt });
}
