import { pick } from '../collections.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS } from './schema.js';

/**
 * What one edit does to one timetable. Editors, imports, Undo and sync all use this shape.
 * @typedef {object} Change
 * @property {object} [fields] The timetable's own fields that change, such as `name`.
 * @property {Event[]} [add]
 * @property {object[]} [update] For each event, its `id` and the fields that change.
 * @property {string[]} [remove] Event ids.
 */

export const SERIES_AND_FIELDS = ['seriesId', ...EVENT_FIELDS];
const HOURS = ['startHour', 'endHour'];

function differingFields(before, after, keys) {
  const changed = keys.filter((key) => key in after && before[key] !== after[key]);
  return changed.length ? Object.fromEntries(changed.map((key) => [key, after[key]])) : undefined;
}

/** Events that the change leaves as they were keep their identity, so their blocks do not redraw. */
export function applyChange(timetable, { fields, add = [], update = [], remove = [] }, stamp) {
  const removed = new Set(remove);
  const updates = new Map(update.map((changes) => [changes.id, changes]));
  const kept = timetable.events
    .filter((event) => !removed.has(event.id))
    .map((event) => {
      const changes =
        updates.has(event.id) && differingFields(event, updates.get(event.id), SERIES_AND_FIELDS);
      return changes ? { ...event, ...changes, ...stamp } : event;
    });
  const present = new Set(kept.map((event) => event.id));
  const added = add
    .filter((event) => !present.has(event.id))
    .map((event) => ({ ...event, timetableId: timetable.id, ...stamp }));
  return { ...timetable, ...fields, updatedAt: stamp.updatedAt, events: [...kept, ...added] };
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
    const changes = earlier && differingFields(earlier, event, SERIES_AND_FIELDS);
    if (changes) update.push({ id: event.id, ...changes });
    else if (!earlier) add.push(event);
  }
  const fields = differingFields(before, after, TIMETABLE_FIELDS);
  return { fields, add, update, remove: [...unmatched.keys()] };
}

/** A deleted event returns under a new id, because in a shared timetable a delete is final. */
export function reverseChange(before, after, newId) {
  const change = diffTimetables(after, before);
  return { ...change, add: change.add.map((event) => ({ ...event, id: newId() })) };
}

/**
 * Puts what changed from `base` to `mine` on top of `theirs`. An event that both changed is taken
 * whole from `mine`, since one side's start and the other's end might not fit together. So is
 * the pair of hours.
 */
export function rebaseTimetable(base, mine, theirs) {
  const change = diffTimetables(base, mine);
  const updated = new Set(change.update.map(({ id }) => id));
  const update = mine.events.filter(({ id }) => updated.has(id));
  const hours = differingFields(base, mine, HOURS) && pick(mine, HOURS);
  const fields = { ...change.fields, ...hours };
  return applyChange(theirs, { ...change, fields, update }, { updatedAt: mine.updatedAt });
}
