// Fits the outlines round a page's text to a grid.
import { groupBy } from '../../collections.js';
import { most, neighbours, runsOf, sortedBy } from '../../numbers.js';
import {
  around,
  height,
  letterSize,
  midY,
  sharedX,
  spaceAt,
  spanOver,
  transpose,
  width,
} from '../boxes.js';
import { detailOf } from '../text/details.js';
import { hasTimes, readLine } from '../text/fields.js';
import { sameType } from '../text/type.js';

/**
 * @typedef {Box & { items: Item[], guessed?: boolean }} Patch The part of a view that one lesson
 *   takes up. Its extent is `guessed` where the drawn lines do not bear it out.
 */

/** The first text among `items` that may be a title. */
export const titleIn = (items) =>
  sortedBy(items, ({ line }) => line.y0)
    .map(({ line }) => readLine(line).part)
    .find((part) => part && /\p{L}.|.\p{L}/u.test(part.text) && !detailOf(part.text).kind);

const isCentred = (text, box) => Math.abs(midY(text) - midY(box)) < height(box) / 10;

const sizeOf = ({ items }) => letterSize(items[0].line);
const areApart = (a, b) => b.y0 - a.y1 > sizeOf(a);

/** Whether the texts in two rows are set as two cells' would be. */
const areSetAlike = ([a, b]) =>
  areApart(a, b) &&
  b.offsets[0] > 0 &&
  Boolean(titleIn(a.items)) === Boolean(titleIn(b.items)) &&
  a.offsets.some((offset, way) => Math.abs(offset - b.offsets[way]) * 1.25 < sizeOf(a));

/**
 * An outline with the `first` and `last` rows that it covers, and its `texts` in each row. They are
 * several `lessons`, with faint lines missed between, if all are set alike or one is among `titles`.
 */
function outlineOver(edges, patch, titles) {
  const byRow = groupBy(sortedBy(patch.items, midY), (item) => spaceAt(edges, midY(item)));
  const texts = [...byRow].map(([row, items]) => {
    const box = around(items);
    const offsets = [box.y0 - edges[row], midY(box) - (edges[row] + edges[row + 1]) / 2];
    return { ...box, row, items, offsets };
  });
  const [first, last] = spanOver(edges, patch.y0, patch.y1);
  // Under a centred title, one more text in another type is its footnote.
  const footnoted =
    texts.length === 2 &&
    isCentred(texts[0], patch) &&
    !sameType(...texts.map(({ items }) => items[0].line));
  const regular = neighbours(texts).every(areSetAlike) && !footnoted;
  const lessons = runsOf(
    texts,
    (a, b) =>
      !regular && !(areApart(a, b) && titleIn(a.items) && titles.has(titleIn(b.items)?.text)),
  );
  const open = lessons.length > 1 || (last - first > 1 && last - first === edges.length - 2);
  return { patch, first, last, texts, lessons, open, centred: isCentred(around(texts), patch) };
}

/**
 * An outline that was taken too far stops at the row of another lesson's text, and at its own text's
 * row where the page's cells are `topAligned`.
 */
function withoutOverlap({ patch, first, last, texts }, textsByRow, edges, topAligned) {
  const isTaken = (row) =>
    textsByRow.get(row)?.some((text) => sharedX(text, patch) > width(text) / 2);
  let [top, bottom] = [texts[0].row, texts.at(-1).row];
  while (top > first && !topAligned && !isTaken(top - 1)) top--;
  while (bottom < last && !isTaken(bottom + 1)) bottom++;
  return {
    ...patch,
    y0: Math.max(patch.y0, edges[top > first ? top : 0]),
    y1: Math.min(patch.y1, edges.at(bottom < last ? bottom + 1 : -1)),
    guessed: patch.guessed || top > first || bottom < last,
  };
}

/** An outline over several rows is a merged cell, unless the table has no lines or its text says otherwise. */
export function fitToRows(patches, edges) {
  const titles = new Set(patches.flatMap(({ items }) => titleIn(items)?.text ?? []));
  const outlines = patches.map((patch) => outlineOver(edges, patch, titles));
  const all = outlines.flatMap(({ texts }) => texts);
  const loose = new Set(outlines.flatMap(({ texts, open }) => (open ? texts : [])));
  const ruled = !most(all, (text) => loose.has(text));
  const centring = most(outlines, ({ centred }) => centred);
  const topAligned =
    !centring && most(outlines, ({ patch, texts }) => texts[0].y0 - patch.y0 < sizeOf(patch) * 1.5);
  const textsByRow = groupBy(all, ({ row }) => row);
  return outlines.flatMap((outline) => {
    const { patch, first, last, texts, lessons, centred } = outline;
    if (lessons.length === 1 && (ruled || first === last)) {
      const fitted = withoutOverlap(outline, textsByRow, edges, topAligned);
      return last > first && centring && !centred ? { ...fitted, guessed: true } : fitted;
    }
    return (ruled ? lessons : texts.map((text) => [text])).map((own) => ({
      ...patch,
      y0: edges[own[0].row],
      y1: edges[own.at(-1).row + 1],
      items: own.flatMap(({ items }) => items),
      guessed: ruled,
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
