import { dequal } from 'dequal/lite';
import { groupBy, omit } from '../collections.js';
import { canTakeRotation } from '../dates/term.js';
import { subjectKey } from '../text.js';
import { copyEvents } from './create.js';

export const seriesOf = (timetable, seriesId) =>
  timetable.events.filter((event) => event.seriesId === seriesId);

export function eventsWithIds(timetable, ids) {
  const wanted = new Set(ids);
  return timetable.events.filter(({ id }) => wanted.has(id));
}

/** The latest event of the subject with this title, however it is spaced or capitalised. */
export function findSubject(events, title) {
  const wanted = subjectKey(title);
  return events.findLast((event) => subjectKey(event.title) === wanted);
}

/** One event for each known subject that `typed` begins or is part of, the most frequent first. */
export function suggestSubjects(events, typed) {
  const wanted = subjectKey(typed);
  return [...groupBy(events, (event) => subjectKey(event.title))]
    .filter(([key]) => key.includes(wanted))
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([, sameSubject]) => sameSubject.at(-1));
}

const WHEN = ['day', 'startMin', 'endMin', 'date', 'weeks', 'from', 'until'];

/** The same subject at the same times. */
export const isSameLesson = (a, b) =>
  WHEN.every((field) => dequal(a[field], b[field])) && subjectKey(a.title) === subjectKey(b.title);

/**
 * The change that gives `target` those `events` that it lacks, in its series of the same subject.
 * Null if they are in weeks of a `rotation` that `target` neither has the length of nor can take.
 */
export function changeForCopies(target, { events, rotation }, newId) {
  const missing = events
    .map((event) => (rotation ? event : omit(event, ['weeks'])))
    .filter((event) => !target.events.some((own) => isSameLesson(own, event)));
  const add = copyEvents(missing, newId).map((copy) => ({
    ...copy,
    seriesId: findSubject(target.events, copy.title)?.seriesId ?? copy.seriesId,
  }));
  if (!add.some(({ weeks }) => weeks) || target.rotation?.weeks === rotation.weeks) return { add };
  return canTakeRotation(target) ? { add, fields: { rotation } } : null;
}
