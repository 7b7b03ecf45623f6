import { clashFinder, overlapFinder } from './overlap.js';
import { eventsWithIds } from './subjects.js';

const isEverMoved = ({ exceptions = {} }) =>
  Object.values(exceptions).some((exception) => exception.date || 'startMin' in exception);

/**
 * For each event that really meets one of `ids` from the date `from` on, the first time that it
 * does: `{ occurrence, other }`, where `other` is one of `ids`' own.
 */
export function clashesWith(timetable, ids, from) {
  const own = eventsWithIds(timetable, ids);
  // Most events cannot meet at their usual times, and so need no dates worked out.
  const findOverlap = overlapFinder(own);
  const isOwnMoved = own.some(isEverMoved);
  const mayMeet = (event) => isOwnMoved || isEverMoved(event) || findOverlap(event);
  const suspects = timetable.events.filter(mayMeet);
  if (!suspects.length) return [];
  const findClash = clashFinder({ ...timetable, events: own }, from);
  return suspects.flatMap((event) => findClash(event) ?? []);
}
