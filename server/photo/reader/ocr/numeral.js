import { neighbours } from '#core/numbers.js';
import { crop } from '../picture/cv.js';
import { inkedStretches, profiles } from '../picture/ink.js';
import { lettersOf, textOf } from './vote.js';

const NUMERALS = ['Ⅰ', 'Ⅱ', 'Ⅲ'];

/** Serif type draws the cross strokes of 日 so finely that only its two sides count as ink. */
function isBridged(ink, from, to) {
  const rows = Array.from(
    { length: Math.ceil(ink.height * 0.4) },
    (_, y) => y + Math.floor(ink.height * 0.3),
  );
  const faintest = (y) => Math.min(...ink.data.subarray(y * ink.width + from, y * ink.width + to));
  return to - from > ink.height * 0.2 && rows.some((y) => faintest(y) > 30);
}

/**
 * Many subjects end in Ⅰ, Ⅱ or Ⅲ, which Tesseract does not know. They are told by their shape:
 * even upright bars that stand apart. Gives the numeral's `text` and the `ink` before it.
 */
export function trailingNumeral(ink) {
  const size = ink.height;
  const columns = (from, to) => {
    const [y0, y1] = [from, to].map((share) => Math.round(share * size));
    return profiles(crop(ink, { x0: 0, x1: ink.width, y0, y1 })).columns.map((n) => n / (y1 - y0));
  };
  const glyphs = inkedStretches(columns(0, 1), size * 0.2);
  const bars = [];
  const middle = columns(0.27, 0.73);
  for (const [from, to] of inkedStretches(middle).reverse()) {
    const solid = middle.slice(from, to).filter((share) => share > 0.9).length;
    const near = !bars.length || bars[0][0] - to < size * 0.4;
    if (!near || !solid || to - from > Math.min(solid + 2, size * 0.25)) break;
    bars.unshift([from, to]);
  }
  // The bar of a Hangul vowel just before the numeral belongs to its own syllable.
  const start = glyphs.find(([from]) =>
    bars.some(([bar]) => bar >= from && bar - from < size * 0.22),
  )?.[0];
  const own = bars.filter(([from]) => from >= start);
  if (!own.length || own.length > NUMERALS.length || start < size * 1.5) return null;

  const end = glyphs.findLast(([from]) => from < start)[1];
  // A "1" has its flag on one side only.
  const top = inkedStretches(
    columns(0, 0.3).map((share, x) => (x >= start ? share : 0)),
    size,
  )[0];
  const lopsided =
    !top || Math.abs(own[0][0] - top[0] - (top[1] - own.at(-1)[1])) > Math.max(1, size * 0.07);
  const gaps = neighbours([[0, end], ...own]).map(([[, from], [to]]) => [from, to]);
  if (gaps.some(([from, to]) => isBridged(ink, from, to))) return null;
  if (lopsided || (own.length === 1 && start - end < size * 0.27)) return null;
  return {
    text: NUMERALS[own.length - 1],
    ink: crop(ink, { x0: 0, y0: 0, x1: end + 1, y1: size }),
  };
}

/** PaddleOCR makes "1" or "!" of the numeral in "Chemistry I", and miscounts its bars. */
export function withBars(reading, ink) {
  const bars = textOf(reading)
    .match(/(?<=[A-Za-z][ -])[Il1!|/ ]*$/)?.[0]
    .replaceAll(' ', '');
  const numeral = bars !== undefined && trailingNumeral(ink);
  if (!numeral) return reading;
  const stem = reading.slice(0, reading.length - bars.length);
  const own = reading[stem.length] ?? {};
  if (own.text === '1' && own.confidence > 0.97) return reading;
  const read = [...numeral.text.normalize('NFKC')].map((text, index) => ({
    text,
    confidence: 0.97,
    spaced: own.spaced && !index,
  }));
  return [...stem, ...read];
}

/** Whether PaddleOCR has `seen` a bar set close after the last kanji of a reading. */
export const endsInBar = (reading, seen) =>
  /^\p{sc=Han}[|!lI]$/u.test(lettersOf(seen.slice(-2))) &&
  seen.at(-2).text === reading.at(-1)?.text;

/** Whether a thin bar ends the ink well past the last kanji that PaddleOCR has `seen`. */
export function hasUnreadBar(seen, ink) {
  const last = seen.at(-1);
  const [from, to] = inkedStretches(profiles(ink).columns).at(-1) ?? [];
  const bar =
    to - from < ink.height * 0.25 &&
    profiles(ink)
      .columns.slice(from, to)
      .some((count) => count > ink.height * 0.6);
  return bar && /\p{sc=Han}/u.test(last?.text) && from - last.place * ink.width > ink.height * 0.55;
}
