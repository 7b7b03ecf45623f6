// What a line's type looks like.
import { oncePer, sum } from '../../numbers.js';
import { height, letterSize, width } from '../boxes.js';
import { EAST_ASIAN } from './details.js';

// The proportions of a usual typeface, in hundredths of its size. The first fit counts.
const WIDTHS = [
  [/\P{ASCII}/u, 95],
  [/[A-Z&mw]/, 66],
  [/[iljtf\W]/, 30],
  [/./, 53],
];
const HEIGHTS = [
  [EAST_ASIAN, 92],
  [/[A-Z\dbdfhiklt&(/]/, 74],
  [/^/, 56],
];
const DESCENDER = 20;

const measure = (sizes, text) => sizes.find(([pattern]) => pattern.test(text))[1];

/** About how wide a text is, in sizes of its type. */
export const emsOf = (text) => sum([...text].map((letter) => measure(WIDTHS, letter))) / 100;

/** The size of a part's type, from its height and which of its letters reach up or down. */
export const typeSize = oncePer((part) => {
  const reach = measure(HEIGHTS, part.text) + (/[gjpqyQ()[\]]/.test(part.text) ? DESCENDER : 0);
  const byHeight = letterSize(part) / Math.min(1, reach / 100);
  // A stroke of the cell's wall can make a line too tall, but hardly too wide.
  const ems = emsOf(part.text);
  const isWhole = ems > 2 && part.text === part.line.text && width(part) > height(part);
  return isWhole ? Math.min(byHeight, (width(part) / ems) * 1.15) : byHeight;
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
