import { pick } from '../collections.js';
import { addDays } from '../dates/days.js';
import { SERIES_AND_FIELDS, changesBetween, diffTimetables } from '../timetable/change.js';
import { TIMETABLE_FIELDS } from '../timetable/schema.js';

/**
 * @typedef {object} Summary What one op did, for Family's list of recent changes.
 * @property {string} kind added, changed, deleted, cancelled or reinstated, of an event; or
 *   timetable, holidays, weekendHidden or weekendShown.
 * @property {string} [title] The event's, with its `day`, and a `date` if only that was changed.
 * @property {object} [event] A deleted event, so that it can be restored.
 */

function summarizeException(before, after, monday) {
  const [was, is] = [before, after].map(({ exceptions }) => exceptions?.[monday] ?? {});
  const date = is.date ?? addDays(monday, after.day - 1);
  if (Boolean(was.status) === Boolean(is.status)) return { kind: 'changed', date };
  return { kind: is.status ? 'cancelled' : 'reinstated', date };
}

/** `before` is missing for a new event and `after` for a deleted one. Undefined if nothing changed. */
export function summarizeEvent(before, after) {
  if (!before && !after) return undefined;
  const named = pick(after ?? before, ['title', 'day', 'date']);
  if (!before) return { kind: 'added', ...named };
  if (!after) return { kind: 'deleted', ...named, event: before };
  const changes = changesBetween(before, after, SERIES_AND_FIELDS);
  if (!changes) return undefined;
  const mondays = Object.keys(changes.exceptions ?? {});
  const isOneDate = mondays.length === 1 && Object.keys(changes).length === 1;
  return {
    kind: 'changed',
    ...named,
    ...(isOneDate && summarizeException(before, after, mondays[0])),
  };
}

export function summarizeTimetable(before, after) {
  const changes = changesBetween(before, after, TIMETABLE_FIELDS);
  if (!changes) return undefined;
  if ('hideWeekend' in changes)
    return { kind: after.hideWeekend ? 'weekendHidden' : 'weekendShown' };
  return { kind: changes.holidays ? 'holidays' : 'timetable' };
}

const lessonOf = ({ seriesId, day, date, startMin, weeks }) =>
  `${seriesId} ${day} ${date} ${startMin} ${weeks}`;

/** The deleted events that nobody has brought back yet. One that is back has a new id. */
export function stillMissing(deletedEvents, timetable) {
  const present = new Set(timetable.events.map(lessonOf));
  return deletedEvents.filter((event) => !present.has(lessonOf(event)));
}

const LAST_DIGITS = /[\da-f]{8}$/;
const plusOne = (digits) => ((parseInt(digits, 16) + 1) >>> 0).toString(16).padStart(8, '0');

/**
 * Deleted events under new ids, since a delete is final. Each is the next uuid that is free, so two
 * members who restore an event at once make the same one.
 */
export function restoredEvents(deletedEvents, { events, sync }, newId) {
  const used = new Set([...events, ...deletedEvents].map(({ id }) => id));
  for (const id of sync.history?.deletedIds ?? []) used.add(id);
  return deletedEvents.map((event) => {
    let id = LAST_DIGITS.test(event.id) ? event.id : newId();
    while (used.has(id)) id = id.replace(LAST_DIGITS, plusOne);
    used.add(id);
    return { ...event, id };
  });
}

/** The Summary of a lesson that was deleted for one date only, between two states of a timetable. */
export function findRemovedDate(before, after) {
  const removesDate = ({ exceptions }) =>
    Object.values(exceptions ?? {}).some((exception) => exception?.status === 'removed');
  const change = diffTimetables(before, after).update.find(removesDate);
  const eventIn = ({ events }) => events.find(({ id }) => id === change.id);
  const summary = change && summarizeEvent(eventIn(before), eventIn(after));
  return summary?.kind === 'cancelled' ? summary : undefined;
}
