import { dequal } from 'dequal/lite';
import { groupBy } from '../collections.js';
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

/** Copies of those `events` that `target` lacks. They join its series of the same subject. */
export function copiesFor(target, events, newId) {
  const missing = events.filter((event) => !target.events.some((own) => isSameLesson(own, event)));
  return copyEvents(missing, newId).map((copy) => ({
    ...copy,
    seriesId: findSubject(target.events, copy.title)?.seriesId ?? copy.seriesId,
  }));
}
