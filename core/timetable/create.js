import { pick } from '../collections.js';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
  normalizeFields,
} from './schema.js';

/** Independent copies: every id is new, and events that shared a series still share one. */
export function copyEvents(events, newId) {
  const seriesIds = new Map();
  return events.map((event) => {
    const series = event.seriesId ?? event;
    if (!seriesIds.has(series)) seriesIds.set(series, newId());
    const fields = normalizeFields(pick({ ...EVENT_DEFAULTS, ...event }, EVENT_FIELDS));
    return { id: newId(), seriesId: seriesIds.get(series), ...fields };
  });
}

/** A new local timetable from a name alone, or from another timetable and its events. */
export function createTimetable(source, { newId, now }) {
  const id = newId();
  const updatedAt = now.toISOString();
  const stamp = { timetableId: id, updatedAt, updatedBy: null };
  return {
    id,
    ...normalizeFields(pick({ ...TIMETABLE_DEFAULTS, ...source }, TIMETABLE_FIELDS)),
    // What was left out of the original's code stays out of a duplicate's.
    ...pick(source, ['shareChoices']),
    familyGroupId: null,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
    events: copyEvents(source.events ?? [], newId).map((event) => ({ ...event, ...stamp })),
  };
}
