import { best, neighbours, runsOf } from '#core/numbers.js';
import { crop } from '../picture/cv.js';
import { inkedStretches, profiles } from '../picture/ink.js';
import { EAST_ASIAN } from './vote.js';

const isEastAsian = ({ text }) => EAST_ASIAN.test(text);

/**
 * Where a Korean or Japanese line has one stretch of something else, as in "영어B", finds that
 * stretch's `ink`, so that it can be read alone, and the characters `before` and `after` it.
 */
export function latinPart(reading, ink) {
  const runs = runsOf(reading, (a, b) => isEastAsian(a) === isEastAsian(b));
  const foreign = runs.filter((run) => !isEastAsian(run[0]));
  if (foreign.length !== 1 || runs.length === 1) return null;
  const from = reading.indexOf(foreign[0][0]);
  const [before, after] = [reading.slice(0, from), reading.slice(from + foreign[0].length)];

  const gaps = neighbours(inkedStretches(profiles(ink).columns)).map(([[, end], [start]]) => ({
    end,
    start,
  }));
  const lengthOf = (part) =>
    (part.length + part.filter(({ spaced }) => spaced).length * 0.3) * ink.height * 0.95;
  const gapAt = (x) =>
    best(gaps, ({ end, start }) => start - end - Math.abs((end + start) / 2 - x));
  const x0 = before.length ? gapAt(lengthOf(before))?.start - 1 : 0;
  const x1 = after.length ? gapAt(ink.width - lengthOf(after))?.end + 1 : ink.width;
  if (!(x1 - x0 > 2)) return null;
  return { before, own: foreign[0], after, ink: crop(ink, { x0, x1, y0: 0, y1: ink.height }) };
}

/** The ink of a narrow last character, if a closely set Korean or Japanese reading ends before it. */
export function unreadTail(reading, ink) {
  const glyphs = inkedStretches(profiles(ink).columns);
  if (reading.length < 2 || glyphs.length < 2 || !reading.every(isEastAsian)) return null;
  const [from, to] = glyphs.at(-1);
  const pitch = from / reading.length;
  const close = neighbours(glyphs.slice(0, -1)).every(
    ([[, end], [start]]) => start - end < ink.height * 0.4,
  );
  const narrow = to - from > pitch * 0.4 && to - from < pitch * 0.9;
  if (!close || !narrow || pitch < ink.height * 0.78) return null;
  return crop(ink, { x0: from - 1, x1: ink.width, y0: 0, y1: ink.height });
}
