import { best, mean, neighbours } from '#core/numbers.js';
import { crop } from '../picture/cv.js';
import { inkedStretches, profiles } from '../picture/ink.js';

const NUMERALS = ['Ⅰ', 'Ⅱ', 'Ⅲ'];
// Shades of ink, out of 255.
const SHADE = { blank: 60, bar: 110, uneven: 75 };
// In heights of a bar: the most between the middles of two, and the least before a separate word.
const BAR_PITCH = 0.64;
const WORD_GAP = 0.3;

const range = (from, to) => Array.from({ length: Math.max(0, to - from) }, (_, i) => from + i);

/** The top and bottom of the ink between two columns. */
function extent(ink, x0, x1) {
  const rows = inkedStretches(
    profiles(crop(ink, { x0: Math.max(0, x0), x1, y0: 0, y1: ink.height })).rows,
    Infinity,
  );
  return rows[0] ?? [0, 0];
}

/** The middles of the even upright bars that end a line, left to right, and where the first `start`s. */
function trailingBars(ink, top, bottom) {
  const shade = (x, from, to) => {
    const [y0, y1] = [from, to].map((share) => Math.round(top + share * (bottom - top)));
    return mean(range(y0, Math.max(y0 + 1, y1)).map((y) => ink.data[y * ink.width + x]));
  };
  const column = (x) => range(0, ink.height).map((y) => ink.data[y * ink.width + x]);
  // True of a bar, of its serifs and of blank paper, but not of the flag of a 1 or the top of a T.
  const isEven = (x) => {
    const body = [shade(x, 0.15, 0.35), shade(x, 0.4, 0.6), shade(x, 0.65, 0.85)];
    const inside = column(x).every(
      (value, y) => value < SHADE.bar || (y >= top - 1 && y <= bottom),
    );
    return (
      inside &&
      Math.max(...body) - Math.min(...body) < SHADE.uneven &&
      Math.abs(shade(x, 0, 0.1) - shade(x, 0.9, 1)) < SHADE.bar
    );
  };
  const even = range(range(0, ink.width).findLastIndex((x) => !isEven(x)) + 1, ink.width);
  const middle = (x) => (x < ink.width ? shade(x, 0.3, 0.7) : 0);
  const darkest = Math.max(SHADE.bar, ...even.map(middle));
  const bars = inkedStretches(
    range(0, ink.width).map((x) => x >= even[0] && middle(x) > darkest * 0.72),
  );
  const centres = bars.map(([from, to]) => (from + to) / 2);
  const own = centres.slice(
    neighbours(centres).findLastIndex(([a, b]) => b - a > (bottom - top) * BAR_PITCH) + 1,
  );
  const blanks = even.filter((x) => Math.max(...column(x)) < SHADE.blank);
  // A bar with no blank before it is the side of a letter.
  const free = own.filter((centre) => blanks[0] < centre);
  const slim = bars.slice(-free.length).every(([from, to]) => to - from < (bottom - top) * 0.33);
  return { count: slim ? free.length : 0, start: blanks.findLast((x) => x < free[0]) + 1 };
}

/**
 * Many subjects end in Ⅰ, Ⅱ or Ⅲ, which both engines drop or misread. They are told by their shape.
 * Gives the numeral's `text`, the `ink` before it, the `gap` between in heights of a bar, and whether
 * that holds a `hyphen`. Set close, it must be lower than the character before it, as the bar of 기 or 利 is not.
 */
export function trailingNumeral(ink) {
  const { columns } = profiles(ink);
  const [left, right] = inkedStretches(columns).at(-1) ?? [0, 1];
  const last = best(
    range(Math.max(left, right - Math.ceil(ink.height * 0.4)), right),
    (x) => columns[x] + x / ink.width,
  );
  const [top, bottom] = extent(ink, last, last + 1);
  const size = bottom - top;
  if (size < ink.height * 0.55 || columns[last] < size * 0.9) return null;
  const { count, start } = trailingBars(ink, top, bottom);
  const [from, end] = inkedStretches(columns.slice(0, start || 0)).at(-1) ?? [];
  if (!count || count > NUMERALS.length || !(end > ink.height * 0.8)) return null;

  const heightOf = (x0) => extent(ink, x0, end).reduce((y0, y1) => y1 - y0);
  const hyphen = heightOf(from) < size * 0.25;
  const apart = hyphen || start - end >= size * WORD_GAP;
  if (!apart && size > heightOf(end - ink.height) * 0.93) return null;
  return {
    text: NUMERALS[count - 1],
    gap: hyphen ? Infinity : (start - end) / size,
    hyphen,
    ink: crop(ink, { x0: 0, y0: 0, x1: end + 1, y1: ink.height }),
  };
}
