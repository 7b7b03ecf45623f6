import { median, neighbours } from '#core/numbers.js';
import { glyphsOf } from '../picture/ink.js';

// Among few letters the usual gap may itself be a space, so one of `always` line heights counts too.
const SPACE = { ofHeight: 0.27, ofUsualGap: 2.2, always: 0.6 };

/** PaddleOCR often leaves out the spaces between words, but they show as wide gaps in the ink. */
export function withSpaces(reading, ink) {
  const gaps = neighbours(glyphsOf(ink)).map(([[, from], [to]]) => ({
    size: to - from,
    place: (from + to) / 2 / ink.width,
  }));
  const wide = Math.max(
    ink.height * SPACE.ofHeight,
    median(gaps.map(({ size }) => size)) * SPACE.ofUsualGap,
  );
  const spaces = gaps.filter(({ size }) => size >= wide || size > ink.height * SPACE.always);
  return reading.map((character, index) => {
    const before = reading[index - 1];
    const letters = before && /^[a-z&]{2}$/i.test(before.text + character.text);
    const parted =
      letters && spaces.some(({ place }) => place > before.place && place < character.place);
    return parted ? { ...character, spaced: true } : character;
  });
}
