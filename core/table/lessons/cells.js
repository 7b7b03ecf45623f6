import { groupBy } from '../../collections.js';
import { neighbours, runsOf, shareOf, sortedBy } from '../../numbers.js';
import { isSubject } from '../../spelling/subjects.js';
import {
  around,
  height,
  inRows,
  letterSize,
  midY,
  shared,
  sharedX,
  sharedY,
  spaceAt,
  transpose,
  width,
} from '../boxes.js';
import { detailOf } from '../text/details.js';
import { readLine } from '../text/fields.js';
import { isOnlyTimes } from '../text/times.js';
import { looksAlike } from '../text/wrapping.js';

/** @typedef {Box & { items: Item[] }} Patch The part of a view that one lesson takes up. */

/** The first and last space between `edges` that a stretch mostly covers. */
export function spanOver(edges, from, to) {
  const covered = neighbours(edges).flatMap(([start, end], index) =>
    shared(from, to, start, end) > Math.min(to - from, end - start) / 2 ? [index] : [],
  );
  return covered.length ? [covered[0], covered.at(-1)] : null;
}

const firstLine = (items) => inRows(items.map(({ line }) => line))[0][0];

const isDetailLine = ({ text }) => !/\p{L}/u.test(text) || Boolean(detailOf(text));

/** Whether text in several rows of one outline is several lessons, with no line drawn between. */
const areSeparate = (parts, edges) =>
  parts.length > 1 &&
  neighbours(parts).every(([[upper, a], [lower, b]]) => {
    const [one, other] = [firstLine(a), firstLine(b)];
    const sizes = [letterSize(one), letterSize(other)];
    const offsets = (row, items) => [
      around(items).y0 - edges[row],
      midY(around(items)) - (edges[row] + edges[row + 1]) / 2,
    ];
    const aligned = offsets(upper, a).some(
      (offset, way) => Math.abs(offset - offsets(lower, b)[way]) < sizes[0] * 0.8,
    );
    const alike =
      Math.min(...sizes) > Math.max(...sizes) * 0.6 &&
      (isDetailLine(one) || !b.every(({ line }) => isDetailLine(line)));
    return around(b).y0 - around(a).y1 > sizes[0] * 0.9 && (aligned || parts.length > 3) && alike;
  });

/**
 * Fits outlines to the rows of a grid. One over several rows is a merged cell, unless the table has
 * no lines there or its text says otherwise.
 */
function fitToRows(patches, edges) {
  const rowCount = edges.length - 1;
  const studied = patches.map((patch) => {
    const parts = [...groupBy(sortedBy(patch.items, midY), (item) => spaceAt(edges, midY(item)))];
    const [first, last] = spanOver(edges, patch.y0, patch.y1) ?? [parts[0][0], parts[0][0]];
    const isCentred = (items) => Math.abs(midY(around(items)) - midY(patch)) < height(patch) * 0.1;
    const separate = areSeparate(parts, edges) && !(parts.length === 2 && isCentred(parts[0][1]));
    const open = separate || (last > first + 1 && last - first === rowCount - 1);
    const high = around(patch.items).y0 - patch.y0 < letterSize(patch.items[0].line) * 1.5;
    return { patch, parts, first, last, separate, open, centred: isCentred(patch.items), high };
  });
  const unruled =
    shareOf(
      studied.flatMap((study) => study.parts.map(() => study)),
      ({ open }) => open,
    ) > 0.6;
  const closed = studied.filter(({ open }) => !open);
  const centred = shareOf(closed, (study) => study.centred) > 0.65;
  const high = !centred && shareOf(closed, (study) => study.high) > 0.65;

  return studied.flatMap(({ patch, parts, first, last, separate, ...own }) => {
    const within = (from, to, items) => ({
      ...patch,
      y0: edges[from],
      y1: edges[to + 1],
      items,
      guessed: !unruled,
    });
    if (separate || (unruled && last > first))
      return parts.map(([row, items]) => within(row, row, items));
    // Text that is not set as the page's other text is shows that a faint line was missed.
    const [[top]] = parts;
    if (high && top > first && top <= last && !own.centred) return [within(top, last, patch.items)];
    const guessed =
      patch.guessed || (last > first && centred && !own.centred && parts.length === 1);
    return [
      { ...patch, guessed, y0: Math.max(edges[0], patch.y0), y1: Math.min(edges.at(-1), patch.y1) },
    ];
  });
}

/** An outline that was taken too far runs over another lesson's, and stops at that one's row. */
const withoutOverlaps = (patches, edges) =>
  patches.map((patch) => {
    const text = around(patch.items);
    const [top, bottom] = [text.y0, text.y1].map((y) => spaceAt(edges, y));
    const others = patches
      .filter(
        (other) =>
          sharedY(other, patch) > 9 &&
          sharedX(other, patch) > Math.min(width(other), width(patch)) / 2,
      )
      .map((other) => spaceAt(edges, midY(around(other.items))));
    const y0 = Math.max(
      patch.y0,
      ...others.filter((row) => row < top).map((row) => edges[row + 1]),
    );
    const y1 = Math.min(
      patch.y1,
      ...others.filter((row) => row > bottom && bottom >= 0).map((row) => edges[row]),
    );
    return { ...patch, y0, y1, guessed: patch.guessed || y1 - y0 < height(patch) };
  });

const fitted = (patches, edges) => withoutOverlaps(fitToRows(patches, edges), edges);

const mirrored = ({ items, ...box }) => ({
  ...box,
  ...transpose(box),
  items: items.map((item) => ({ ...item, ...transpose(item) })),
});

/** A bar that holds only a lesson's times is the head of the card below it. */
function withTimeBars(patches) {
  const isBar = ({ items: [item, ...rest], ...box }) =>
    !rest.length && height(box) < height(item) * 3 && isOnlyTimes(item.line.text);
  const cards = new Map(
    patches
      .filter(isBar)
      .map((bar) => [
        patches.find(
          (card) =>
            card !== bar && sharedX(card, bar) > 9 && Math.abs(card.y0 - bar.y1) < height(bar) / 2,
        ),
        bar,
      ]),
  );
  cards.delete(undefined);
  const bars = new Set(cards.values());
  return patches
    .filter((patch) => !bars.has(patch))
    .map((card) =>
      cards.has(card)
        ? { ...card, y0: cards.get(card).y0, items: [...cards.get(card).items, ...card.items] }
        : card,
    );
}

/** Where one outline holds several printed times, each belongs to a lesson of its own. */
function splitAtTimes(patch) {
  const items = sortedBy(patch.items, midY);
  const count = ({ line }) => readLine(line).times.length;
  const least = items.some((item) => count(item) > 1) ? 2 : 1;
  const isTime = (item) => count(item) >= least;
  if (
    runsOf(items, (a, b) => isTime(a) === isTime(b)).filter(([item]) => isTime(item)).length < 2 ||
    (least < 2 && items.length < 4)
  )
    return [patch];
  const groups = runsOf(items, (a, b, group) =>
    isTime(items[0])
      ? !isTime(b) || isTime(a)
      : !group.some(isTime) || (!isTime(b) && b.y0 - a.y1 < height(a) * 0.8),
  );
  return groups.map((group) => ({
    ...patch,
    y0: around(group).y0,
    y1: around(group).y1,
    items: group,
  }));
}

/** The outlines that hold `items`, fitted to the days. */
export const patchesByDay = (items, columns) =>
  withTimeBars(
    fitted(
      [...groupBy(items, ({ cell }) => cell)].map(([cell, own]) =>
        mirrored({ ...cell, items: own }),
      ),
      columns,
    ).map(mirrored),
  ).flatMap(splitAtTimes);

/**
 * The cells of a table. Several in one place are either the fields of one lesson, as where every
 * subject has its teacher in a box below it, or parallel options.
 */
export function tableCells(items, columns, rows) {
  const patches = fitted(patchesByDay(items, columns), rows);
  const placeOf = (patch) =>
    `${spanOver(columns, patch.x0, patch.x1)} ${rows.length > 2 ? spanOver(rows, patch.y0, patch.y1) : patch.y0}`;
  const places = [...groupBy(patches, placeOf).values()];
  const isWorded = ({ items: own }) =>
    own.some(({ line }) => /\p{L}/u.test(line.text) && line.confidence > 0.6);
  const fielded = shareOf(places, (place) => place.filter(isWorded).length > 1) > 0.6;
  const isDetail = (patch) =>
    patch.items.every(
      ({ line }) =>
        line.stray ||
        line.confidence < 0.6 ||
        !/\p{L}{2}/u.test(readLine(line).part?.text ?? '') ||
        detailOf(line.text),
    );
  const heads = places.map((place) => firstLine(place.flatMap((patch) => patch.items)).text);
  const amongSubjects = shareOf(heads, isSubject) > 0.6;
  const isOption = (patch, first) => {
    const line = firstLine(patch.items);
    if (heads.includes(line.text) || isSubject(line.text))
      return !fielded || (!detailOf(line.text) && isSubject(firstLine(first.items).text));
    return !fielded && !amongSubjects && looksAlike(firstLine(first.items), line);
  };
  const isTimed = (patch) => patch.items.some(({ line }) => readLine(line).times.length);
  return places.flatMap((place) => {
    const ordered = sortedBy(place, (patch) => midY(firstLine(patch.items)));
    const together = (a, b, group) =>
      !(isTimed(b) && group.some(isTimed)) &&
      (isDetail(b) || group.every(isDetail) || !isOption(b, group[0]));
    return runsOf(ordered, together).map((group) => ({
      ...around(group),
      guessed: group[0].guessed,
      items: group.flatMap((patch) => patch.items),
    }));
  });
}
