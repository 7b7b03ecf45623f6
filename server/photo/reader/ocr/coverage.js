// Whether PaddleOCR's reading of a line accounts for all of its ink.
import { neighbours, sum } from '#core/numbers.js';
import { isLatin, lettersOf, meanConfidence, widthOf } from './vote.js';

/** The room at the `ends` of a reading and `between` its characters, at most, in line heights. */
function gapsOf(reading, ink) {
  const places = [0, ...reading.map(({ place }) => place), 1];
  const gaps = neighbours(places).map(([a, b]) => ((b - a) * ink.width) / ink.height);
  return { ends: Math.max(gaps[0], gaps.at(-1)), between: Math.max(...gaps) };
}

/** PaddleOCR passes over Hangul and kana in silence, so a full reading must also fill the line. */
export function isAllLatin(reading, ink, least = 0.85) {
  const { ends, between } = gapsOf(reading, ink);
  return ends < 0.9 && between < 1.8 && meanConfidence(reading) > least && reading.every(isLatin);
}

/** Whether PaddleOCR's reading leaves no room at all for a character that it does not know. */
export function leavesNothingOut(reading, ink) {
  const { ends, between } = gapsOf(reading, ink);
  const aspect = ink.width / ink.height;
  if (!reading.every(isLatin)) {
    return reading.length > 1 && aspect - sum(reading.map(widthOf)) < 0.5 && between < 1.25;
  }
  // One syllable can pass for one or two Latin characters, but not for a narrow digit.
  const digit = /^\d$/.test(lettersOf(reading)) && aspect < 0.8;
  return digit || (reading.length > 2 && ends < 0.7 && between < 1);
}
