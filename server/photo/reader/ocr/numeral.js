import { best, mean, runsOf } from '#core/numbers.js';
import { crop, resize } from '../picture/cv.js';
import { glyphsOf, inkedStretches, profiles } from '../picture/ink.js';

const NUMERALS = ['Ⅰ', 'Ⅱ', 'Ⅲ'];
const BANDS = 7;
// Shades of ink, out of 255.
const SHADE = { blank: 60, bar: 110, uneven: 75 };
// Blurred bars run together, and are parted where the ink falls to this share of the darkest.
const BAR_EDGE = 0.72;
// In heights of a bar: the most from one to the next, and the least before a separate word.
const BAR_PITCH = 0.64;
export const WORD_GAP = 0.3;
// Set close, a numeral is lower than the character before it, as the bar of 기 or 利 is not.
const LOWER = 0.93;

/** The top and bottom of the ink between two columns. */
const extent = (ink, x0, x1) =>
  inkedStretches(profiles(crop(ink, { x0: Math.max(0, x0), x1 })).rows, Infinity)[0] ?? [0, 0];

/** How many even upright bars end a line, and where the first `start`s. */
function trailingBars(ink, top, bottom) {
  const bands = resize(crop(ink, { y0: top, y1: bottom }), ink.width, BANDS);
  const columns = [];
  for (let x = ink.width - 1; x >= 0; x--) {
    const [whole, banded] = [ink, bands].map((image) => crop(image, { x0: x, x1: x + 1 }).data);
    const body = banded.slice(1, -1);
    // True of a bar, of its serifs and of blank paper, but not of the flag of a 1 or the top of a T.
    const even =
      whole.every((shade, y) => shade < SHADE.bar || (y >= top - 1 && y <= bottom)) &&
      Math.max(...body) - Math.min(...body) < SHADE.uneven &&
      Math.abs(banded[0] - banded.at(-1)) < SHADE.uneven;
    if (!even) break;
    columns[x] = { shade: mean(body), blank: Math.max(...whole) < SHADE.blank };
  }
  const darkest = Math.max(SHADE.bar, ...columns.flatMap(({ shade }) => shade));
  const bars = inkedStretches(columns.map(({ shade }) => shade > darkest * BAR_EDGE));
  const blankBefore = ([from]) => columns.slice(0, from).findLastIndex((column) => column?.blank);
  const last = runsOf(bars, ([a], [b]) => b - a <= (bottom - top) * BAR_PITCH).at(-1) ?? [];
  // A bar with no blank before it is the side of a letter.
  const free = last.filter((bar) => blankBefore(bar) >= 0);
  const slim = free.length && free.every(([from, to]) => to - from < (bottom - top) / 3);
  return slim ? { count: free.length, start: blankBefore(free[0]) + 1 } : { count: 0, start: 0 };
}

/**
 * Many subjects end in Ⅰ, Ⅱ or Ⅲ, which both engines drop or misread. They are told by their shape.
 * Gives the numeral's `text`, the `ink` before it, the `gap` between in heights of a bar, and whether
 * that holds a `hyphen`.
 */
export function trailingNumeral(ink) {
  const { columns } = profiles(ink);
  const [left, right] = glyphsOf(ink).at(-1) ?? [0, 1];
  const ending = [...columns.keys()].slice(
    Math.max(left, right - Math.ceil(ink.height / 3)),
    right,
  );
  const last = best(ending.reverse(), (x) => columns[x]);
  const [top, bottom] = extent(ink, last, last + 1);
  const size = bottom - top;
  if (size <= ink.height / 2) return null;
  const { count, start } = trailingBars(ink, top, bottom);
  const [from, end] = inkedStretches(columns.slice(0, start)).at(-1) ?? [0, 0];
  if (!NUMERALS[count - 1] || end < size) return null;

  const heightOf = (x0) => extent(ink, x0, end).reduce((y0, y1) => y1 - y0);
  const hyphen = heightOf(from) < size / 4;
  const gap = hyphen ? Infinity : (start - end) / size;
  if (gap < WORD_GAP && size > heightOf(end - ink.height) * LOWER) return null;
  return { text: NUMERALS[count - 1], gap, hyphen, ink: crop(ink, { x1: end + 1 }) };
}
