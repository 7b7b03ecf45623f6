import { median, neighbours } from '#core/numbers.js';
import { inkedStretches, profiles } from '../picture/ink.js';

/** PaddleOCR often leaves out the spaces between words, but they show as wide gaps in the ink. */
export function withSpaces(reading, ink) {
  const gaps = neighbours(inkedStretches(profiles(ink).columns)).map(([[, from], [to]]) => ({
    size: to - from,
    place: (from + to) / 2 / ink.width,
  }));
  const wide = Math.max(ink.height * 0.27, median(gaps.map(({ size }) => size)) * 2.2);
  const spaces = gaps.filter(({ size }) => size >= wide || size > ink.height * 0.6);
  return reading.map((character, index) => {
    const before = reading[index - 1];
    const letters = before && /^[a-z&]{2}$/i.test(before.text + character.text);
    const parted =
      letters && spaces.some(({ place }) => place > before.place && place < character.place);
    return parted ? { ...character, spaced: true } : character;
  });
}
