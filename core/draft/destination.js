import { looksLikeUpdate, pairWithEvents } from './compare.js';
import { isPlaced } from './problems.js';
import { findRepeats } from './repeats.js';

/**
 * Where a draft goes. `device` is `{ active, timetablesLeft, activeIsStarter }`, the starter being
 * the empty timetable of a new install, which takes an import's name and so costs no free place.
 * With the target `active`, the first included timetable goes there and any others are new.
 */
export function chooseDestination(draft, { active, timetablesLeft, activeIsStarter }) {
  const room = timetablesLeft + (activeIsStarter ? 1 : 0);
  const included = draft.timetables.flatMap((timetable, index) =>
    (timetable.included ?? index < Math.max(1, room)) ? [index] : [],
  );
  if (!active || included.length !== 1) {
    const target = activeIsStarter && included.length ? 'active' : 'new';
    return { included, room, target, canChoose: false, pairs: new Map(), isUpdate: false };
  }

  // A repeat would pass for a move of some other lesson of its subject.
  const repeats = findRepeats(draft.rows);
  const rows = draft.rows.filter(
    (row) => row.timetable === included[0] && isPlaced(row) && !repeats.has(row),
  );
  const pairs = pairWithEvents(rows, active.events);
  const hasSameName = draft.timetables[included[0]].name === active.name;
  const isUpdate = looksLikeUpdate(pairs, rows.length, hasSameName);
  const isOwnPhoto = draft.source === 'photo' && (!active.events.length || !timetablesLeft);
  const target = draft.target ?? (activeIsStarter || isUpdate || isOwnPhoto ? 'active' : 'new');
  return {
    included,
    room,
    target,
    canChoose: true,
    pairs: target === 'active' ? pairs : new Map(),
    isUpdate,
  };
}
