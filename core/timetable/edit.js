import { CodedError } from '../errors.js';
import { queueEdit } from '../sync/outbox.js';
import { timetablesLeft } from './allowance.js';
import { applyChange, reverseChange } from './change.js';
import { createTimetable } from './create.js';
import { LIMITS, timetableSchema } from './schema.js';
import { keepSharing } from './sharing.js';

/**
 * Everything that one action of the user does to their timetables, all or nothing.
 * @typedef {object} Edit
 * @property {Timetable[]} [create]
 * @property {Object<string, Change>} [changes] By timetable id.
 * @property {string[]} [discard] Timetable ids.
 * @property {string} [activate] The id of the timetable to show afterwards.
 */

function checkStorable(timetable, eventsBefore) {
  if (timetable.events.length > LIMITS.events) throw new CodedError('tooManyEvents');
  const unchanged = new Set(eventsBefore);
  const events = timetable.events.filter((event) => !unchanged.has(event));
  if (!timetableSchema.safeParse({ ...timetable, events }).success) {
    throw new CodedError('invalidEdit');
  }
}

/** Returns the edited timetables and the edit that undoes this one, or throws and changes nothing. */
export function applyEdit(before, edit, { purchased, newId, now }) {
  const { create = [], changes = {}, discard = [] } = edit;
  // Undo may bring back a family's timetable that has been fetched again meanwhile.
  const gone = [...discard, ...create.map(({ id }) => id)];
  const kept = before.filter(({ id }) => !gone.includes(id));
  const local = create.filter((timetable) => !timetable.familyGroupId);
  if (local.length > timetablesLeft(kept, purchased)) throw new CodedError('timetableLimit');
  if (Object.keys(changes).some((id) => !kept.some((timetable) => timetable.id === id))) {
    throw new CodedError('timetableGone');
  }

  const undo = {
    create: before
      .filter(({ id }) => discard.includes(id))
      // A family's timetable comes back as it was, so that its unsent edits can still go.
      .map((timetable) =>
        timetable.sync
          ? timetable
          : {
              ...keepSharing(timetable, createTimetable(timetable, { newId, now })),
              createdAt: timetable.createdAt,
            },
      ),
    changes: {},
    discard: create.map(({ id }) => id),
  };
  const changed = kept.map((timetable) => {
    if (!changes[timetable.id]) return timetable;
    const stamp = { updatedAt: now.toISOString(), updatedBy: timetable.sync?.uid ?? null };
    const edited = applyChange(timetable, changes[timetable.id], stamp);
    const after = queueEdit(timetable, edited, { newId, now });
    checkStorable(after, timetable.events);
    undo.changes[timetable.id] = reverseChange(timetable, after, newId);
    return after;
  });
  for (const timetable of create) checkStorable(timetable, []);
  return { timetables: [...changed, ...create].sort(byCreation), undo };
}

export const byCreation = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);
