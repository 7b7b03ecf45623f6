import { grow, height, width } from '#core/table/boxes.js';
import { best, sum } from '#core/numbers.js';
import { holds, move } from './boxes.js';
import { crop } from './cv.js';
import { glyphsOf, inkedStretches, liftInk, profiles, strokeWidth } from './ink.js';
import { findPieces, marginOf, SMALLEST } from './pieces.js';

// As a share of the fullest row or column.
const NEARLY_BLANK = 0.2;
// In line heights: a gap that the detector's box is not carried over, and one that parts two lines.
const GAP = { word: 0.8, column: 1.3 };
// Ink that is wider for its height than a stroke, and this full, is a shape and not writing.
const BLOT = { width: 0.6, inked: 0.82 };

/** Where the writing starts, leaving out any part of a neighbour that pokes in from outside. */
function inkStart(profile, coreStart) {
  const margin = profile.slice(0, coreStart + 1);
  const gap = margin.indexOf(Math.min(...margin));
  const apart = margin[gap] < Math.max(...profile) * NEARLY_BLANK;
  const start = profile.findIndex((count, at) => count > 0 && at >= (apart ? gap : 0));
  return Math.max(0, start);
}

const inkSpan = (profile, from, to) => [
  inkStart(profile, from),
  profile.length - inkStart(profile.toReversed(), profile.length - to),
];

function cutOut(picture, box, detected) {
  const { ink, colour, paper } = liftInk(picture, box, detected);
  const core = move(detected, -box.x0, -box.y0);
  const [y0, y1] = inkSpan(profiles(ink).rows, core.y0, core.y1);
  if (y1 - y0 < SMALLEST) return [];
  const { columns } = profiles(crop(ink, { y0, y1 }));
  const [from, to] = inkSpan(columns, core.x0, core.x1);
  const own = inkedStretches(columns.fill(0, 0, from).fill(0, to), (y1 - y0) * GAP.word).filter(
    ([left, right]) => right > core.x0 - marginOf(core) && left < core.x1 + marginOf(core) / 2,
  );
  if (!own.length) return [];
  const line = { x0: own[0][0], x1: own.at(-1)[1], y0, y1 };
  return glyphsOf(crop(ink, line), height(line) * GAP.column).map(([left, right]) => {
    const tight = { ...line, x0: line.x0 + left, x1: line.x0 + right };
    const cut = crop(ink, grow(tight, height(tight) / 20, ink));
    return { ...move(tight, box.x0, box.y0), ink: cut, colour, paper, stroke: strokeWidth(cut) };
  });
}

const isBlot = ({ ink }) =>
  ink.width > ink.height * BLOT.width && sum(profiles(ink).rows) > ink.data.length * BLOT.inked;

/** Turns detected patches into lines of writing: a tight box, its `ink` and how it looks. */
export function cutLines(picture, cores, rules) {
  const lines = findPieces(picture, cores, rules)
    .flatMap(({ box, core }) => {
      const cut = cutOut(picture, box, core);
      // A box that spills over a coloured badge takes the whole badge for ink.
      return cut.some(isBlot)
        ? cutOut(picture, grow(core, marginOf(core) / 2, picture), core)
        : cut;
    })
    .filter((line) => !isBlot(line));
  const largestAt = (line) =>
    best(
      lines.filter((other) => holds(other, line)),
      (other) => width(other) * height(other),
    );
  return lines.filter((line) => largestAt(line) === line);
}
