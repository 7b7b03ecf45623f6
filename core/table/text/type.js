// What a line's type looks like.
import { oncePer } from '../../numbers.js';
import { letterSize } from '../boxes.js';
import { EAST_ASIAN } from './details.js';

// The heights of a usual typeface, as shares of its size.
const [FULL, CAPITAL, SMALL, DESCENDER] = [0.92, 0.74, 0.56, 0.2];

/** The size of a line's type, from its height and which of its letters reach up or down. */
export const typeSize = oncePer((line) => {
  const latin = /[A-Z\dbdfhiklt&(/]/.test(line.text) ? CAPITAL : SMALL;
  const below = /[gjpqyQ()[\]]/.test(line.text) ? DESCENDER : 0;
  return letterSize(line) / Math.min(1, (EAST_ASIAN.test(line.text) ? FULL : latin) + below);
});

export const sameColour = (a, b) =>
  a.colour.every((value, channel) => Math.abs(value - b.colour[channel]) < 60);

export function sameType(a, b) {
  // Kanji and kana differ in the weight of their strokes, and one character alone may be short.
  const [thinnest, boldest] = EAST_ASIAN.test(a.text + b.text) ? [0.74, 1.55] : [0.8, 1.25];
  const sizes = [typeSize(a), typeSize(b)];
  return (
    b.stroke > a.stroke * thinnest &&
    b.stroke < a.stroke * boldest &&
    Math.min(...sizes) > Math.max(...sizes) * (b.text.length > 1 ? 0.84 : 0.66)
  );
}

export const looksAlike = (a, b) => sameColour(a, b) && sameType(a, b);
