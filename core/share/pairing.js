import { groupBy } from '../collections.js';
import { lessonKey, subjectKey } from '../text.js';

/**
 * One lesson across an update. A new lesson has no `base`, and a dropped one no `row`.
 * @typedef {object} Pair
 * @property {Event} [base] The row as it last arrived.
 * @property {Event} [row] The row in the new code.
 * @property {Event} [event] The local event, unless it was deleted or never wanted.
 */

const titleKey = ({ title }) => subjectKey(title);
const dayKey = (lesson) => `${lesson.date ?? lesson.day} ${lesson.weeks} ${titleKey(lesson)}`;
const timeKey = (lesson) => `${lesson.date} ${lessonKey(lesson)}`;
export const placeKey = (lesson) => `${lesson.weeks} ${timeKey(lesson)}`;

/**
 * Pairs the rows of a new code with those last received, since codes have no ids. `contentKey` is
 * equal for identical rows.
 * @returns {Pair[]} One for each row in order, then one for each base that is left over.
 */
export function pairRows(bases, rows, events, contentKey) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const pairs = rows.map((row) => ({ row }));
  const leftOver = new Set(bases.map((base) => ({ base, event: eventsById.get(base.id) })));

  function join(pair, earlier) {
    leftOver.delete(earlier);
    Object.assign(pair, earlier);
  }

  function pairBy(keyOf, { onlyUnique }) {
    const earlier = groupBy(leftOver, ({ base }) => keyOf(base));
    const unpaired = pairs.filter(({ base }) => !base);
    for (const [key, alike] of groupBy(unpaired, ({ row }) => keyOf(row))) {
      const candidates = earlier.get(key) ?? [];
      if (onlyUnique && (alike.length > 1 || candidates.length > 1)) continue;
      candidates.slice(0, alike.length).forEach((each, index) => join(alike[index], each));
    }
  }

  /** The user may have added a lesson, or moved one there, before the sender did. */
  function takeTwins() {
    const owners = new Map([...pairs, ...leftOver].map((pair) => [pair.event, pair]));
    const isInPlace = (event) =>
      owners.has(event) && placeKey(owners.get(event).base) === placeKey(event);
    const twins = groupBy(
      events.filter((event) => !isInPlace(event)),
      placeKey,
    );
    for (const pair of pairs.filter(({ event }) => !event)) {
      const event = twins.get(placeKey(pair.row))?.shift();
      if (!event) continue;
      const owner = owners.get(event);
      if (!pair.base && leftOver.has(owner)) join(pair, owner);
      else {
        Object.assign(pair, { event, base: pair.base ?? event });
        if (owner) owner.event = undefined;
      }
    }
  }

  pairBy(contentKey, { onlyUnique: false });
  // Else a new room for a double lesson would drop both halves, with the user's notes on them.
  pairBy(placeKey, { onlyUnique: false });
  takeTwins();
  pairBy(dayKey, { onlyUnique: true });
  // The same for a lesson that stays at its time when the sender takes up a rotation.
  pairBy(timeKey, { onlyUnique: false });
  pairBy(titleKey, { onlyUnique: true });
  return [...pairs, ...leftOver];
}
