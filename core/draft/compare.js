import { groupBy } from '../collections.js';
import { subjectKey } from '../text.js';

export const slotKey = ({ title, day, startMin, endMin }) =>
  `${day} ${startMin} ${endMin} ${subjectKey(title)}`;

// Closest likeness first, so that a moved lesson never takes the event of one that stayed.
const LIKENESSES = [
  ['same', (lesson) => `${slotKey(lesson)}\n${lesson.location}`],
  ['room', slotKey],
  ['time', ({ title, day }) => `${day} ${subjectKey(title)}`],
  ['time', ({ title }) => subjectKey(title)],
];

/**
 * Pairs rows with the events that they repeat or update, each event at most once:
 * row id → `{ kind: 'same' | 'changed', event }`.
 */
export function pairWithEvents(rows, events) {
  const pairs = new Map();
  const free = new Set(events);
  for (const [likeness, keyOf] of LIKENESSES) {
    if (!free.size) break;
    const candidates = groupBy(free, keyOf);
    for (const row of rows) {
      const event = !pairs.has(row.id) && candidates.get(keyOf(row))?.shift();
      if (!event) continue;
      free.delete(event);
      // A source that names no room does not say that the room has changed.
      const isSame = likeness === 'same' || (likeness === 'room' && !row.location);
      pairs.set(row.id, { kind: isSame ? 'same' : 'changed', event });
    }
  }
  return pairs;
}

/** A newer copy of the person's own timetable, and not a friend's that shares some classes. */
export function looksLikeUpdate(pairs, rowCount, hasSameName) {
  const unmoved = [...pairs.values()].filter(({ kind }) => kind === 'same').length;
  return unmoved > 0 && unmoved >= rowCount * (hasSameName ? 0.3 : 0.75);
}
