import { grow, height, midX, midY, width } from '#core/table/boxes.js';
import { best, median, sum } from '#core/numbers.js';
import { crop, move } from './cv.js';
import { inkedStretches, liftInk, profiles, strokeWidth } from './ink.js';
import { findPieces, marginOf, SMALLEST } from './pieces.js';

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
  const floor = Math.max(...rows) * 0.1;
  const bands = inkedStretches(rows.map((count) => count > floor)).filter(
    ([from, to]) => to - from > 2,
  );
  const tallest = Math.max(...bands.map(([from, to]) => to - from));
  const alike = bands.every(([from, to]) => to - from > Math.max(SMALLEST - 1, tallest * 0.65));
  const large = rows.length > usual * 1.45 || tallest > usual * 0.75;
  return bands.length > 1 && alike && large && columns > tallest * 3 ? bands : [[0, rows.length]];
}

function cutOut(picture, { box, core }, usual) {
  const { ink, colour, paper } = liftInk(picture, box, core);
  const [y0, y1] = inkSpan(profiles(ink).rows, core.y0 - box.y0, core.y1 - box.y0);
  if (y1 - y0 < SMALLEST) return [];
  const whole = { x0: 0, x1: ink.width };
  const { columns } = profiles(crop(ink, { ...whole, y0, y1 }));
  const [from, to] = inkSpan(columns, core.x0 - box.x0, core.x1 - box.x0);
  // Past the detected part, a stroke that runs out of the box is a rule and not a letter.
  const [start, end] = [core.x0 - box.x0 - marginOf(core), core.x1 - box.x0 + marginOf(core) / 2];
  const outside = profiles(ink).columns.map((count, x) => count - columns[x]);
  const kept = columns.map((count, x) =>
    x < from || x >= to || ((x < start || x > end) && outside[x] > 3) ? 0 : count,
  );
  const own = inkedStretches(kept, (y1 - y0) * 0.8).filter(
    ([left, right]) => right > start && left < end,
  );
  if (!own.length) return [];
  const [x0, x1] = [own[0][0], own.at(-1)[1]];

  const { rows } = profiles(crop(ink, { x0, y0, x1, y1 }));
  return stackedLines(rows, x1 - x0, usual).flatMap(([top, bottom]) => {
    const line = { x0, x1, y0: y0 + top, y1: y0 + bottom };
    const words = inkedStretches(profiles(crop(ink, line)).columns, height(line) * 1.3);
    return words.map(([left, right]) => {
      const tight = { ...line, x0: x0 + left, x1: x0 + right };
      const cut = crop(ink, grow(tight, height(tight) / 20, ink));
      return { ...move(tight, box.x0, box.y0), ink: cut, colour, paper, stroke: strokeWidth(cut) };
    });
  });
}

const isBlot = ({ ink }) =>
  ink.width > ink.height * 0.6 && sum(profiles(ink).rows) > ink.data.length * 0.82;

const holds = (box, x, y) => x > box.x0 && x < box.x1 && y > box.y0 && y < box.y1;

/** Turns detected patches into lines of writing: a tight box, its `ink` and how it looks. */
export function cutLines(picture, cores, rules) {
  const usual = median(cores.map((core) => height(core) + marginOf(core)));
  const lines = findPieces(picture, cores, rules)
    .flatMap(({ box, core }) => {
      const cut = cutOut(picture, { box, core }, usual);
      // A box that spills over a coloured badge takes the whole badge for ink.
      const close = grow(core, marginOf(core) / 2, picture);
      return cut.some(isBlot) ? cutOut(picture, { box: close, core }, usual) : cut;
    })
    .filter((line) => !isBlot(line));
  const largestAt = (line) =>
    best(
      lines.filter((other) => holds(other, midX(line), midY(line))),
      (other) => width(other) * height(other),
    );
  return lines.filter((line) => largestAt(line) === line);
}
