import { clamp, mean, median, runsOf } from '../numbers.js';
import { around } from '../table/boxes.js';
import { findGrid } from '../table/findTable.js';
import { tableToRows } from '../table/rows.js';

// An axis is `columns` or `rows`, the list of a table's lines that run down or across.
const AXES = {
  columns: { size: 'width', ruling: 'x', low: 'x0', high: 'x1', other: 'rows' },
  rows: { size: 'height', ruling: 'y', low: 'y0', high: 'y1', other: 'columns' },
};

export const MOST_GRID_STEPS = 48;
const FIRST_GUESS = { columns: 5, rows: 6 };
// A lesson's row may be this many times as tall as a break's.
const MOST_UNEVEN = 3.5;

/** What the server would have replied, had it found this grid. */
export const readingOf = (table) => ({ ...tableToRows(table), table });

const gapsOf = (lines) => lines.slice(1).map((line, index) => line - lines[index]);
const usualStep = (lines) => median(gapsOf(lines));
const narrowest = (table, axis) => table[AXES[axis].size] / 200;

function closest(places, at, reach) {
  const near = places.filter((place) => Math.abs(place - at) <= reach);
  return near.sort((a, b) => Math.abs(a - at) - Math.abs(b - at))[0];
}

/** The stretches of an axis that text covers, within the grid's other axis. */
function textRuns(table, axis) {
  const { low, high, other } = AXES[axis];
  const across = AXES[other];
  const spans = table.lines
    .filter((line) => line[across.high] > table[other][0] && line[across.low] < table[other].at(-1))
    .map((line) => [line[low], line[high]])
    .sort((a, b) => a[0] - b[0]);
  const runs = [];
  for (const [start, end] of spans) {
    if (start < runs.at(-1)?.[1]) runs.at(-1)[1] = Math.max(end, runs.at(-1)[1]);
    else runs.push([start, end]);
  }
  return runs;
}

/** A printed line within `reach`, or else, for a place in the middle of text, the gap beside it. */
function snap(table, axis, at, reach) {
  const printed = closest(table.ruling[AXES[axis].ruling], at, reach);
  if (printed !== undefined) return printed;
  const runs = textRuns(table, axis);
  if (!runs.some(([start, end]) => start < at && at < end)) return at;
  const gaps = runs.slice(1).map(([start], index) => (runs[index][1] + start) / 2);
  return closest(gaps, at, reach) ?? at;
}

/** `first`, `last` and the printed lines between them. The two sides of a gutter are one line. */
function printedLines(table, axis, first, last, count) {
  const gutter = (last - first) / count / 4;
  const inner = table.ruling[AXES[axis].ruling].filter(
    (at) => at > first + gutter && at < last - gutter,
  );
  return [first, ...runsOf(inner, (a, b) => b - a < gutter).map(mean), last];
}

/** `count` steps from `first` to `last`: the printed ones if they are that many, or else even ones. */
function divide(table, axis, first, last, count) {
  const step = (last - first) / count;
  const printed = printedLines(table, axis, first, last, count);
  if (printed.length === count + 1) return printed;
  const even = Array.from({ length: count - 1 }, (_, index) =>
    snap(table, axis, first + (index + 1) * step, 0.4 * step),
  );
  return [first, ...even, last];
}

/** With no count given, the printed lines are the grid if they look like one. */
function guessLines(table, axis, first, last) {
  const printed = printedLines(table, axis, first, last, FIRST_GUESS[axis]);
  const gaps = gapsOf(printed);
  const isGrid = gaps.length > 2 && Math.max(...gaps) < MOST_UNEVEN * Math.min(...gaps);
  return isGrid ? printed : divide(table, axis, first, last, FIRST_GUESS[axis]);
}

/**
 * `even` names the axes whose lines are spread again when an edge moves: true for a count that the
 * user gave, and 'guessed' until then.
 */
const withLines = (table, axis, lines, even = false) => ({
  ...table,
  [axis]: lines,
  even: { ...table.even, [axis]: even },
});

export function setStepCount(table, axis, count) {
  const lines = table[axis];
  return withLines(table, axis, divide(table, axis, lines[0], lines.at(-1), count), true);
}

/** A table with a grid: its own, or a guess at one over all its text, less room for headings. */
export function withSomeGrid(table) {
  if (table.layout && table.columns.length > 1 && table.rows.length > 1) return table;
  // Not over the whole page, whose corners lie outside a photo that was straightened.
  const text = around(table.lines);
  const [columns, rows] = ['columns', 'rows'].map((axis) => {
    const { low, high, size, ruling } = AXES[axis];
    const isSpread = text[high] - text[low] > table[size] / 4;
    const [start, end] = isSpread ? [text[low], text[high]] : [0, table[size]];
    const step = (end - start) / (FIRST_GUESS[axis] + 1);
    const edges = [start + 0.6 * step, Math.min(end + step / 3, table[size])].map(
      (at) => closest(table.ruling[ruling], at, step / 2) ?? at,
    );
    return guessLines(table, axis, ...edges);
  });
  const even = { columns: 'guessed', rows: 'guessed' };
  return { ...table, layout: 'daysAcross', columns, rows, even };
}

/** Lines that the user has placed stay. Otherwise the reader looks again, in that direction. */
export function setLayout(table, layout) {
  const found = !table.even && findGrid(table, layout);
  return { ...table, ...found, layout };
}

/** An edge that moves out by a step or more takes in whole steps, and one that moves in drops them. */
function moveEdge(table, axis, isFirst, to) {
  const lines = table[axis];
  const step = usualStep(lines);
  const [was, far] = isFirst ? [lines[0], lines.at(-1)] : [lines.at(-1), lines[0]];
  const outward = isFirst ? -1 : 1;
  const least = far + outward * narrowest(table, axis) * (lines.length - 1);
  const at = isFirst ? Math.min(to, least) : Math.max(to, least);
  const rising = (list) => list.sort((a, b) => a - b);
  const even = table.even?.[axis];
  if (even) {
    const spread = even === 'guessed' ? guessLines : divide;
    return withLines(
      table,
      axis,
      spread(table, axis, ...rising([at, far]), lines.length - 1),
      even,
    );
  }
  // A printed line is a border, so even a short stretch beyond it, cut off by the photo, is a step.
  const isPrinted = closest(table.ruling[AXES[axis].ruling], was, step / 10) !== undefined;
  const steps = Math.floor(((at - was) * outward) / step + (isPrinted ? 0.75 : 0.4));
  const gained = Math.min(steps, MOST_GRID_STEPS + 1 - lines.length);
  const inner = lines.filter(
    (line) => line !== was && (line === far || (at - line) * outward > step / 4),
  );
  const added = gained > 0 ? divide(table, axis, ...rising([was, at]), gained) : [at];
  return withLines(table, axis, rising([...inner, ...added]));
}

function placeLine(table, axis, index, to) {
  const lines = table[axis];
  const at = clamp(to, 0, table[AXES[axis].size]);
  if (index === 0 || index === lines.length - 1) return moveEdge(table, axis, index === 0, at);
  const room = Math.min(narrowest(table, axis), (lines[index + 1] - lines[index - 1]) / 2);
  const between = clamp(at, lines[index - 1] + room, lines[index + 1] - room);
  return withLines(
    table,
    axis,
    lines.map((line, each) => (each === index ? between : line)),
  );
}

/** Drags a line to `to`, in page pixels. It settles on a printed line that is near. */
export const moveLine = (table, axis, index, to) =>
  placeLine(table, axis, index, snap(table, axis, to, usualStep(table[axis]) / 4));

/** Moves a line by a button: to the next printed line in that `direction`, or else a little way. */
export function nudgeLine(table, axis, index, direction) {
  const lines = table[axis];
  const [at, step] = [lines[index], usualStep(lines)];
  const ahead = table.ruling[AXES[axis].ruling].filter(
    (place) =>
      (place - at) * direction > narrowest(table, axis) &&
      (index % (lines.length - 1) === 0 ||
        closest(lines, place, narrowest(table, axis)) === undefined),
  );
  return placeLine(
    table,
    axis,
    index,
    closest(ahead, at, 1.5 * step) ?? at + (direction * step) / 6,
  );
}

/** Adds a line at `at`, or on a printed line near it. A place that has one already adds none. */
export function addLine(table, axis, at) {
  const lines = table[axis];
  const isFree = (place) => closest(lines, place, narrowest(table, axis)) === undefined;
  const place = [snap(table, axis, at, usualStep(lines) / 3), at].find(isFree);
  if (place === undefined || lines.length > MOST_GRID_STEPS) return table;
  return withLines(
    table,
    axis,
    [...lines, place].sort((a, b) => a - b),
  );
}

export function removeLine(table, axis, index) {
  const lines = table[axis].filter((_, each) => each !== index);
  return lines.length > 1 ? withLines(table, axis, lines) : table;
}
