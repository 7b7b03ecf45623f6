import { groupBy } from '../collections.js';
import { datesBetween } from '../dates/days.js';
import { byDateAndStart, dayPartsBetween } from '../dates/occurrences.js';
import { lessonKey, subjectKey } from '../text.js';
import { spansOverlap } from '../timetable/overlap.js';

/**
 * @typedef {{ startMin: number, endMin: number }} Span
 *
 * @typedef {object} ComparedDay
 * @property {string} date
 * @property {Span[][]} busy For each timetable in order, its lessons, joined where they touch.
 * @property {(Span & { date: string })[]} gaps When nobody is busy.
 * @property {{ lesson: Occurrence, people: number[] }[]} together Lessons that several attend.
 */

/** A shorter gap is the walk between two classes, not time to meet. */
export const SHORTEST_FREE_MIN = 30;

const lengthOf = ({ startMin, endMin }) => endMin - startMin;

/** `spans` cut to `hours`, in order, and joined where they touch. */
function joinSpans(spans, hours) {
  const joined = [];
  const inside = spans.filter((span) => spansOverlap(span, hours));
  for (const span of inside.sort((a, b) => a.startMin - b.startMin)) {
    const endMin = Math.min(span.endMin, hours.endMin);
    const last = joined.at(-1);
    if (last?.endMin >= span.startMin) last.endMin = Math.max(last.endMin, endMin);
    else joined.push({ startMin: Math.max(span.startMin, hours.startMin), endMin });
  }
  return joined;
}

function gapsAround(spans, date, hours) {
  const busy = joinSpans(spans, hours);
  return [...busy, { startMin: hours.endMin }]
    .map(({ startMin }, index) => ({
      date,
      startMin: busy[index - 1]?.endMin ?? hours.startMin,
      endMin: startMin,
    }))
    .filter((gap) => lengthOf(gap) >= SHORTEST_FREE_MIN);
}

/** Two schools may teach Maths at nine, so only a named room, and no other teacher, shows it. */
function lessonsTogether(partsOfEach, date) {
  const attended = partsOfEach.flatMap((parts, person) =>
    parts
      .filter(({ occurrence }) => occurrence.date === date && occurrence.location)
      .map(({ occurrence }) => ({ ...occurrence, person })),
  );
  const byPlace = groupBy(attended, (each) => `${lessonKey(each)}\n${subjectKey(each.location)}`);
  return [...byPlace.values()]
    .filter(
      (same) =>
        new Set(same.flatMap(({ teacher }) => (teacher ? subjectKey(teacher) : []))).size < 2,
    )
    .map((same) => ({ lesson: same[0], people: [...new Set(same.map(({ person }) => person))] }))
    .filter(({ people }) => people.length > 1)
    .sort((a, b) => byDateAndStart(a.lesson, b.lesson));
}

/**
 * Who is busy when on each date from `from` to `until`, within `hours`, a span of each day.
 * @returns {ComparedDay[]}
 */
export function compareTimetables(timetables, { from, until }, hours) {
  const partsByDate = timetables.map((timetable) =>
    groupBy(
      dayPartsBetween(timetable, from, until).filter(({ occurrence }) => !occurrence.cancelled),
      ({ date }) => date,
    ),
  );
  return datesBetween(from, until).map((date) => {
    const partsOfEach = partsByDate.map((parts) => parts.get(date) ?? []);
    const busy = partsOfEach.map((parts) => joinSpans(parts, hours));
    const gaps = gapsAround(busy.flat(), date, hours);
    return { date, busy, gaps, together: lessonsTogether(partsOfEach, date) };
  });
}

/** The days' gaps, longest first, less whatever lies before `now`, a `{ date, minute }`. */
export function longestGaps(days, now) {
  const fromNow = (gap) =>
    gap.date === now.date ? { ...gap, startMin: Math.max(gap.startMin, now.minute) } : gap;
  return days
    .flatMap(({ date, gaps }) => (date < now.date ? [] : gaps.map(fromNow)))
    .filter((gap) => lengthOf(gap) >= SHORTEST_FREE_MIN)
    .sort((a, b) => lengthOf(b) - lengthOf(a) || byDateAndStart(a, b));
}
