import { groupBy } from '../../collections.js';
import { clamp, most, runsOf, sortedBy } from '../../numbers.js';
import { isSubject } from '../../spelling/subjects.js';
import { around, height, letterSize, midY, sharedX, spaceAt, transpose, width } from '../boxes.js';
import { detailOf, isContinuation } from '../text/details.js';
import { hasTimes, partsOf, readLine } from '../text/fields.js';
import { looksAlike } from '../text/type.js';
import { linesOf } from '../view.js';

/**
 * @typedef {Box & { items: Item[], guessed?: boolean }} Patch The part of a view that one lesson
 *   takes up. Its extent is `guessed` where the drawn lines do not bear it out.
 */

/** The first and last space between `edges` that a stretch mostly covers. */
export function spanOver(edges, from, to) {
  const at = (place) => spaceAt(edges, clamp(place, edges[0], edges.at(-1) - 1));
  const reach = (place) => Math.min(to - from, edges[at(place) + 1] - edges[at(place)]) / 2;
  return [at(from + reach(from)), at(to - reach(to))];
}

const mayBeTitle = ({ line }) =>
  /\p{L}/u.test(readLine(line).part?.text ?? '') && !detailOf(line.text).kind;
const isCentred = (items, box) => Math.abs(midY(around(items)) - midY(box)) < height(box) / 10;

/** The text of an outline by rows, in a run for each lesson: a faint line may have been missed. */
function lessonsIn(patch, edges) {
  const rows = [...groupBy(sortedBy(patch.items, midY), (item) => spaceAt(edges, midY(item)))];
  const texts = rows.map(([row, items]) => ({ ...around(items), row, items }));
  const offsets = (text) => [
    text.y0 - edges[text.row],
    midY(text) - (edges[text.row] + edges[text.row + 1]) / 2,
  ];
  const areSeparate = (a, b) => {
    const size = letterSize(a.items[0].line);
    const aligned = offsets(a).some((offset, way) => Math.abs(offset - offsets(b)[way]) < size);
    const [upper, lower] = [a, b].map(({ items }) => items.find(mayBeTitle)?.line);
    if (b.y0 - a.y1 < size || Boolean(upper) !== Boolean(lower)) return false;
    if (upper && looksAlike(readLine(upper).part, readLine(lower).part))
      return aligned || texts.length > 2;
    // Under a centred title, text in another type is its footnote.
    return aligned && !(texts.length === 2 && isCentred(a.items, patch));
  };
  return runsOf(texts, (a, b) => !areSeparate(a, b));
}

/** An outline that was taken too far runs over another lesson's text, and stops at that one's row. */
function withoutOverlap(patch, [top, bottom], textsByRow, edges) {
  const isTaken = (row) =>
    textsByRow.get(row)?.some((text) => sharedX(text, patch) > width(text) / 2);
  const [first, last] = spanOver(edges, patch.y0, patch.y1);
  while (top > first && !isTaken(top - 1)) top--;
  while (bottom < last && !isTaken(bottom + 1)) bottom++;
  return {
    ...patch,
    y0: Math.max(patch.y0, edges[top > first ? top : 0]),
    y1: Math.min(patch.y1, edges.at(bottom < last ? bottom + 1 : -1)),
    guessed: patch.guessed || top > first || bottom < last,
  };
}

/**
 * Fits outlines to the rows of a grid. One over several rows is a merged cell, unless the table has
 * no lines there or its text says otherwise.
 */
function fitToRows(patches, edges) {
  const studied = patches.map((patch) => {
    const [first, last] = spanOver(edges, patch.y0, patch.y1);
    const runs = lessonsIn(patch, edges);
    const open = runs.length > 1 || (last - first > 1 && last - first === edges.length - 2);
    return { patch, runs, texts: runs.flat(), open, merged: last > first };
  });
  const unruled = most(
    studied.flatMap(({ texts, open }) => texts.map(() => open)),
    Boolean,
  );
  const centred = most(patches, (patch) => isCentred(patch.items, patch));
  const textsByRow = groupBy(
    studied.flatMap(({ texts }) => texts),
    ({ row }) => row,
  );
  return studied.flatMap(({ patch, runs, texts, merged }) => {
    if (runs.length === 1 && !(unruled && merged)) {
      const guessed = patch.guessed || (merged && centred && !isCentred(patch.items, patch));
      return withoutOverlap(
        { ...patch, guessed },
        [texts[0].row, texts.at(-1).row],
        textsByRow,
        edges,
      );
    }
    return (unruled ? texts.map((text) => [text]) : runs).map((run) => ({
      ...patch,
      y0: edges[run[0].row],
      y1: edges[run.at(-1).row + 1],
      items: run.flatMap(({ items }) => items),
      guessed: !unruled,
    }));
  });
}

const mirrored = (box) => ({ ...box, ...transpose(box), items: box.items?.map(mirrored) });

/** Where one outline holds several printed times, each belongs to a lesson of its own. */
function splitAtTimes(patch) {
  const items = sortedBy(patch.items, midY);
  const isTime = ({ line }) => hasTimes(line);
  const together = (a, b, group) =>
    isTime(items[0])
      ? !isTime(b) || isTime(a)
      : !group.some(isTime) || (!isTime(b) && b.y0 - a.y1 < height(a));
  const times = items.filter((item, at) => isTime(item) && !(at && isTime(items[at - 1])));
  if (times.length < 2 || items.length < 4) return patch;
  return runsOf(items, together).map((own) => ({
    ...patch,
    y0: own[0].y0,
    y1: own.at(-1).y1,
    items: own,
  }));
}

/** The outlines that hold `items`, fitted to the days. */
export function patchesByDay(items, columns) {
  const outlines = [...groupBy(items, ({ cell }) => cell)];
  const sideways = outlines.map(([cell, own]) => mirrored({ ...cell, items: own }));
  return fitToRows(sideways, columns).map(mirrored).flatMap(splitAtTimes);
}

/** An arrow in a cell lengthens the cell before it. */
function withContinuations(patches, columns) {
  const isArrow = ({ items }) => items.every(({ line }) => isContinuation(line.text));
  const byDay = groupBy(sortedBy(patches, midY), ({ x0, x1 }) => spanOver(columns, x0, x1)[0]);
  return [...byDay.values()]
    .flatMap((day) => runsOf(day, (a, b) => isArrow(b) && b.y0 - a.y1 < height(b) / 2))
    .map((run) => ({ ...run[0], y1: run.at(-1).y1 }));
}

/**
 * The cells of a table. Several in one place are either the fields of one lesson, as where every
 * subject has its teacher in a box below it, or parallel options.
 */
export function tableCells(items, columns, rows) {
  const patches = fitToRows(patchesByDay(items, columns), rows).map((patch) => ({
    ...patch,
    head: partsOf(linesOf(patch.items))[0],
    timed: linesOf(patch.items).some(hasTimes),
  }));
  const placeOf = ({ x0, x1, y0, y1 }) =>
    `${spanOver(columns, x0, x1)} ${rows.length > 2 ? spanOver(rows, y0, y1) : y0}`;
  const places = [...groupBy(sortedBy(patches, midY), placeOf).values()];
  const worded = places.map((place) => place.filter(({ head }) => head?.text.length > 1));
  const fielded = most(worded, ({ length }) => length > 1);
  const heads = worded.flatMap(([first]) => first?.head.text ?? []);
  const [titles, amongSubjects] = [new Set(heads), most(heads, isSubject)];
  const isOption = ({ head, items: own }, first) =>
    !fielded &&
    head?.text.length > 1 &&
    own.some(mayBeTitle) &&
    first?.items.some(mayBeTitle) &&
    (titles.has(head.text) ||
      (amongSubjects ? isSubject(head.text) : looksAlike(first.head, head)));
  const together = (_, patch, group) =>
    !(patch.timed && group.some(({ timed }) => timed)) &&
    !isOption(
      patch,
      group.find(({ head }) => head?.text.length > 1),
    );
  const cells = places
    .flatMap((place) => runsOf(place, together))
    .map((group) => ({ ...group[0], ...around(group), items: group.flatMap((own) => own.items) }));
  return withContinuations(cells, columns);
}
