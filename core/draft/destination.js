/**
 * @typedef {object} Device What a draft is previewed against.
 * @property {object[]} timetables
 * @property {object} [active]
 * @property {object} [starter] The empty timetable of a new install. It takes an import's name,
 *   so the first import costs no free place.
 * @property {string} today
 * @property {number} timetablesLeft
 * @property {object} reminderSettings The reminder planner's settings.
 */

function chosenTarget({ target }, { timetables, active }) {
  if (target === 'new') return null;
  return target === 'active' ? active : timetables.find(({ id }) => id === target);
}

/** What the rows look like never picks the target: a classmate's week resembles one's own. */
function usualTarget({ source }, { active, starter, timetablesLeft }) {
  if (source === 'photo' && active && !active.events.length) return active;
  return starter ?? (source === 'photo' && !timetablesLeft ? active : null);
}

/** A backup's active timetable comes first, then the others in order, as far as there is room. */
function includedTimetables({ timetables }, room) {
  const indexes = timetables.map((_, index) => index);
  const wasActive = (index) => Boolean(timetables[index].wasActive);
  const byRank = [...indexes].sort((a, b) => wasActive(b) - wasActive(a));
  const fitting = new Set(byRank.slice(0, Math.max(1, room)));
  return indexes.filter((index) => timetables[index].included ?? fitting.has(index));
}

/** The first `included` timetable goes into `target`. Any others, or all with no target, are new. */
export function chooseDestination(draft, device) {
  const room = device.timetablesLeft + (device.starter ? 1 : 0);
  const included = includedTimetables(draft, room);
  const canChoose = included.length === 1 && device.timetables.length > 0;
  const chosen = canChoose ? chosenTarget(draft, device) : undefined;
  const target = chosen === undefined && included.length ? usualTarget(draft, device) : chosen;
  return { included, room, canChoose, target: target ?? null };
}
