import { dequal } from 'dequal/lite';
import { groupBy } from '../collections.js';
import { lessonKey, subjectKey } from '../text.js';
import { eventsOverlap } from '../timetable/overlap.js';

// A shorter start, such as "PE" or "Art", begins too many other words.
const SHORTEST_STEM = 4;
const WORD = /[a-z]+|\d+|\p{L}/gu;
const wordsOf = (title) =>
  ` ${title.normalize('NFKC').toLowerCase().match(WORD)?.join(' ') ?? title} `;

const isPartOf = (short, long) =>
  long.words.includes(short.words) ||
  (short.key.length >= SHORTEST_STEM && long.key.startsWith(short.key));

/** "Physics" beside "Physics Lec", or "Math" beside "Maths". */
function titlesResemble(...titles) {
  const [a, b] = titles.map((title) => ({ key: subjectKey(title), words: wordsOf(title) }));
  return a.key === b.key || isPartOf(a, b) || isPartOf(b, a);
}

/** Titles that resemble each other have one of these in common. */
const titleParts = ({ title }) => [
  subjectKey(title).slice(0, SHORTEST_STEM),
  ...wordsOf(title).trim().split(' '),
];

const titleKey = ({ title }) => subjectKey(title);

/** Week A and week B, or two quarters, are different lessons even in one place. */
const mayShareDates = (a, b) =>
  !(a.from > b.until || b.from > a.until) &&
  (!a.weeks || !b.weeks || a.weeks.some((week) => b.weeks.includes(week)));

/** A source that names no room, teacher or dates does not say that they have changed. */
const addsNothing = (row, event) =>
  dequal(row.weeks, event.weeks) &&
  ['location', 'teacher'].every(
    (field) => !row[field] || subjectKey(row[field]) === subjectKey(event[field] ?? ''),
  ) &&
  ['from', 'until', 'allYear'].every((field) => !row[field] || row[field] === event[field]) &&
  Object.entries(row.exceptions ?? {}).every(([week, changes]) =>
    dequal(changes, event.exceptions?.[week]),
  );

// Only those that share a key are compared. Closest first, so that a moved lesson never takes
// the event of one that stayed.
const LIKENESSES = [
  { kind: 'same', keyOf: lessonKey, fits: (row, event) => row.location && addsNothing(row, event) },
  { kind: 'same', keyOf: lessonKey, fits: addsNothing },
  { kind: 'similar', keyOf: lessonKey },
  {
    kind: 'similar',
    keyOf: (lesson) => titleParts(lesson).map((part) => `${lesson.day} ${part}`),
    fits: (row, event) => eventsOverlap(row, event) && titlesResemble(row.title, event.title),
  },
  { kind: 'elsewhere', keyOf: (lesson) => `${lesson.day} ${titleKey(lesson)}` },
  { kind: 'elsewhere', keyOf: titleKey },
];

/**
 * Pairs each row with an event that it resembles, each event at most once: row id →
 * `{ kind, event }`. The kind is `same`, `similar` (then, but with another room, end, teacher or wording)
 * or `elsewhere` (its subject at another time). A pair is only shown: it changes no event.
 */
export function pairWithEvents(rows, events) {
  const pairs = new Map();
  const free = new Set(events);
  for (const { kind, keyOf, fits = () => true } of LIKENESSES) {
    if (!free.size) break;
    const keysOf = (lesson) => [keyOf(lesson)].flat().map((key) => `${lesson.date} ${key}`);
    const keyed = [...free].flatMap((event) => keysOf(event).map((key) => ({ key, event })));
    const candidates = groupBy(keyed, ({ key }) => key);
    for (const row of rows.filter(({ id }) => !pairs.has(id))) {
      const isPair = ({ event }) =>
        free.has(event) && mayShareDates(row, event) && fits(row, event);
      const event = keysOf(row).reduce(
        (found, key) => found ?? candidates.get(key)?.find(isPair),
        undefined,
      )?.event;
      if (!event) continue;
      free.delete(event);
      pairs.set(row.id, { kind, event });
    }
  }
  return pairs;
}
