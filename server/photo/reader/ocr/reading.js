import { mean } from '#core/numbers.js';

/**
 * @typedef {object[]} Reading One engine's result for one line, a character at a time.
 * @property {string} text
 * @property {number} confidence From 0 to 1.
 * @property {boolean} spaced Whether a space comes before it.
 * @property {number} [place] How far along the line it stands, from 0 to 1.
 */

/** Levels of confidence. */
export const CERTAIN = 0.95;
export const SURE = 0.9;
export const LIKELY = 0.85;
export const POSSIBLE = 0.6;

export const EAST_ASIAN = /[가-힣ぁ-ゖァ-ヺー\p{sc=Han}]/u;

// In line heights: the ink of a Korean or Japanese character, and the room of any other.
export const SQUARE_INK = 0.8;
const LATIN_WIDTH = 0.6;

export const isEastAsian = ({ text }) => EAST_ASIAN.test(text);
export const isLatin = ({ text }) => /[!-~Ⅱ-Ⅳ·•—]/.test(text);

export const textOf = (reading) =>
  reading.map(({ text, spaced }, index) => (spaced && index ? ` ${text}` : text)).join('');
export const lettersOf = (reading) => reading.map(({ text }) => text).join('');

/** A reading has the confidence of its weakest letter or digit. */
export function confidenceOf(reading) {
  const written = reading.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  return written.length ? Math.min(...written.map(({ confidence }) => confidence)) : 0;
}

export const meanConfidence = (reading) => mean(reading.map(({ confidence }) => confidence));

/** About how wide a character is, in line heights. */
export const widthOf = (character) => (isEastAsian(character) ? 1 : LATIN_WIDTH);

/** How long a line is, in line heights. */
export const lengthOf = (ink) => ink.width / ink.height;
