import { clashFinder, eventsOverlap } from './overlap.js';

/**
 * For each event that really meets one of `ids` from the date `from` on, the first time that it
 * does: `{ occurrence, other }`, where `other` is one of `ids`' own.
 */
export function clashesWith(timetable, ids, from) {
  const own = timetable.events.filter(({ id }) => ids.includes(id));
  // Only an exception can take an event off its usual time, so most need no dates worked out.
  const mayMeet = (event) =>
    own.some(
      (mine) =>
        mine !== event && (mine.exceptions || event.exceptions || eventsOverlap(mine, event)),
    );
  const suspects = timetable.events.filter(mayMeet);
  if (!suspects.length) return [];
  const findClash = clashFinder({ ...timetable, events: own }, from);
  return suspects.flatMap((event) => findClash(event) ?? []);
}
