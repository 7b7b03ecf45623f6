// Whether PaddleOCR's reading of a line accounts for all of its ink.
import { neighbours, sum } from '#core/numbers.js';
import {
  isLatin,
  lengthOf,
  lettersOf,
  LIKELY,
  meanConfidence,
  SQUARE_INK,
  widthOf,
} from './reading.js';

// The most line heights from one character to the next, and from the outermost to its end.
const GAPS = {
  words: { between: 1.8, ends: 0.9 },
  letters: { between: 1, ends: 0.7 },
  kanji: { between: 1.25, ends: 1.25 },
};

function isSetAs({ between, ends }, reading, ink) {
  const places = [0, ...reading.map(({ place }) => place), 1];
  const gaps = neighbours(places).map(([a, b]) => (b - a) * lengthOf(ink));
  return Math.max(gaps[0], gaps.at(-1)) < ends && Math.max(...gaps) < between;
}

/** PaddleOCR passes over Hangul and kana in silence, so a full reading must also fill the line. */
export const isAllLatin = (reading, ink, least = LIKELY) =>
  reading.every(isLatin) && meanConfidence(reading) > least && isSetAs(GAPS.words, reading, ink);

/** Whether PaddleOCR's reading leaves no room at all for a character that it does not know. */
export function leavesNothingOut(reading, ink) {
  if (!reading.every(isLatin)) {
    const missing = Math.round(lengthOf(ink) - sum(reading.map(widthOf)));
    return reading.length > 1 && missing < 1 && isSetAs(GAPS.kanji, reading, ink);
  }
  // One syllable can pass for one or two Latin characters, but not for a narrow digit.
  const digit = /^\d$/.test(lettersOf(reading)) && lengthOf(ink) < SQUARE_INK;
  return digit || (reading.length > 2 && isSetAs(GAPS.letters, reading, ink));
}
