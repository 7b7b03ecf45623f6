import { clashFinder, eventsOverlap } from './overlap.js';

const isEverMoved = ({ exceptions = {} }) =>
  Object.values(exceptions).some((exception) => exception.date || 'startMin' in exception);

/**
 * For each event that really meets one of `ids` from the date `from` on, the first time that it
 * does: `{ occurrence, other }`, where `other` is one of `ids`' own.
 */
export function clashesWith(timetable, ids, from) {
  const own = timetable.events.filter(({ id }) => ids.includes(id));
  // Most events cannot meet at their usual times, and so need no dates worked out.
  const mayMeet = (event) =>
    own.some(
      (mine) =>
        mine !== event && (isEverMoved(mine) || isEverMoved(event) || eventsOverlap(mine, event)),
    );
  const suspects = timetable.events.filter(mayMeet);
  if (!suspects.length) return [];
  const findClash = clashFinder({ ...timetable, events: own }, from);
  return suspects.flatMap((event) => findClash(event) ?? []);
}
