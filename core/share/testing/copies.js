import { countingIds } from '../../testing/arbitraries.js';
import { createTimetable } from '../../timetable/create.js';
import { applyEdit } from '../../timetable/edit.js';
import { compareWithReceived } from '../compare.js';
import { decodeShareLink, encodeShareLink } from '../link.js';
import { sharingOfSaved } from '../source.js';
import { planUpdate } from '../update.js';
import { BASE } from './weeks.js';

const newId = countingIds();
let minutes = 0;

/** Each call is a minute later than the last. */
export const later = () => ({
  newId,
  purchased: true,
  now: new Date(Date.UTC(2027, 0, 4, 0, ++minutes)),
});

export const timetableOf = (events, fields) =>
  createTimetable({ name: 'Term', ...fields, events }, later());

export const scan = (timetable, options) =>
  decodeShareLink(encodeShareLink(timetable, { ...BASE, ...options }));

export function saveCopy(received) {
  const copy = createTimetable(received, later());
  const ids = copy.events.map(({ id }) => id);
  return { ...copy, ...sharingOfSaved(received, ids, { timetables: [] }) };
}

const edit = (timetable, change) =>
  applyEdit([timetable], { changes: { [timetable.id]: change } }, later());

export const changed = (timetable, change) => edit(timetable, change).timetables[0];

export function changedAndUndone(timetable, change) {
  const { timetables, undo } = edit(timetable, change);
  return applyEdit(timetables, undo, later()).timetables[0];
}

export const adding = (...lessons) => ({ add: timetableOf(lessons).events });

/** `accepts` is true or false for every difference, or else each is left as it starts. */
export function updateFor(copy, received, accepts) {
  const { differences } = compareWithReceived(copy, received);
  const choices = Object.fromEntries(differences.map(({ id }) => [id, accepts]));
  return planUpdate(copy, received, choices, newId);
}

export const updated = (copy, received, accepts) =>
  changed(copy, updateFor(copy, received, accepts));
