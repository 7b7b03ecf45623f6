import { grow, height, midX, midY, transpose, width } from '../geometry.js';
import { best, median, neighbours } from '../numbers.js';
import { crop } from './cv.js';
import { inkedStretches, liftInk, profiles, strokeWidth } from './ink.js';

const SMALLEST = 6;

/** The detector marks only the middle of a line of text; this much more belongs to it. */
export const marginOf = (core) =>
  (width(core) * height(core) * 1.7) / (2 * (width(core) + height(core))) + 2;

/** Where upright rules run through a box and on past it. */
const crossings = (box, rules, reach) =>
  rules
    .filter(({ at }) => at >= box.x0 && at < box.x1)
    .filter(({ from, to }) => from <= box.y0 + 2 && to >= box.y1 - 2)
    .filter(({ from, to }) => to - from > height(box) + reach)
    .map(({ at }) => at);

/** Cuts a detected line at the cell edges that cross it, and keeps its margins inside the cell. */
function withinCells(core, rules, picture) {
  const box = grow(core, marginOf(core), picture);
  const level = crossings(transpose(box), rules.level, 0);
  box.y0 = Math.max(box.y0, ...level.filter((at) => at < core.y0).map((at) => at + 1));
  box.y1 = Math.min(box.y1, ...level.filter((at) => at >= core.y1));
  const reach = Math.min(width(box), height(box)) * 0.4;
  const cuts = crossings(box, rules.upright, reach).sort((a, b) => a - b);
  return neighbours([box.x0 - 1, ...cuts, box.x1])
    .map(([left, right]) => ({
      box: { ...box, x0: left + 1, x1: right },
      core: { ...core, x0: Math.max(core.x0, left + 1), x1: Math.min(core.x1, right) },
    }))
    .filter((part) => width(part.core) >= 3 && width(part.box) >= SMALLEST);
}

/** Where the writing starts, leaving out any part of a neighbour that pokes in from outside. */
function inkStart(profile, coreStart) {
  const margin = profile.slice(0, coreStart + 1);
  const gap = margin.indexOf(Math.min(...margin));
  const apart = margin[gap] < Math.max(...profile) * 0.2;
  const start = profile.findIndex((count, at) => count > 0 && at >= (apart ? gap : 0));
  return Math.max(0, start);
}

const inkSpan = (profile, from, to) => [
  inkStart(profile, from),
  profile.length - inkStart(profile.toReversed(), profile.length - to),
];

/** Two lines set closely can be detected as one; a blank band between like halves parts them. */
function stackedLines(rows, columns, usual) {
  const bands = inkedStretches(rows);
  const tallest = Math.max(...bands.map(([from, to]) => to - from));
  const alike = bands.every(([from, to]) => to - from > Math.max(usual, tallest) * 0.7);
  return bands.length > 1 && alike && columns > tallest * 3 ? bands : [[0, rows.length]];
}

const move = (box, { x0, y0 }) => ({
  x0: box.x0 + x0,
  y0: box.y0 + y0,
  x1: box.x1 + x0,
  y1: box.y1 + y0,
});

function cutOut(picture, { box, core }, usual) {
  const { ink, colour, paper } = liftInk(picture, box, core);
  const [y0, y1] = inkSpan(profiles(ink).rows, core.y0 - box.y0, core.y1 - box.y0);
  if (y1 - y0 < SMALLEST) return [];
  const whole = { x0: 0, x1: ink.width };
  const { columns } = profiles(crop(ink, { ...whole, y0, y1 }));
  const [x0, x1] = inkSpan(columns, core.x0 - box.x0, core.x1 - box.x0);
  if (x1 <= x0) return [];

  const { rows } = profiles(crop(ink, { x0, y0, x1, y1 }));
  return stackedLines(rows, x1 - x0, usual).flatMap(([top, bottom]) => {
    const line = { x0, x1, y0: y0 + top, y1: y0 + bottom };
    const words = inkedStretches(profiles(crop(ink, line)).columns, height(line) * 1.3);
    return words.map(([left, right]) => {
      const tight = { ...line, x0: x0 + left, x1: x0 + right };
      const own = crop(ink, grow(tight, 1, ink));
      return { ...move(tight, box), ink: own, colour, paper, stroke: strokeWidth(own) };
    });
  });
}

const holds = (box, x, y) => x > box.x0 && x < box.x1 && y > box.y0 && y < box.y1;

/** Turns detected patches into lines of writing: a tight box, its `ink` and how it looks. */
export function cutLines(picture, cores, rules) {
  const usual = median(cores.map((core) => height(core) + marginOf(core)));
  const lines = cores
    .flatMap((core) => withinCells(core, rules, picture))
    .flatMap((piece) => cutOut(picture, piece, usual));
  const largestAt = (line) =>
    best(
      lines.filter((other) => holds(other, midX(line), midY(line))),
      (other) => width(other) * height(other),
    );
  return lines.filter((line) => largestAt(line) === line);
}
