import { pick } from '../collections.js';
import { addDays } from '../dates/days.js';
import { SERIES_AND_FIELDS, changesBetween } from '../timetable/change.js';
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
