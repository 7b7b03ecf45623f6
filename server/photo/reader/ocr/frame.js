import { clamp } from '#core/numbers.js';
import { blank, crop, paste, resize } from '../picture/cv.js';

const WIDEST = 1600;

/** Sets ink as black writing `letters` pixels tall, in the middle of a white strip. */
export function framed(ink, { height, letters, margin, stretch = 1, darkness = 1 }) {
  const width = clamp(Math.round((ink.width * letters * stretch) / ink.height), 1, WIDEST);
  const strip = blank(width + 2 * margin, height);
  paste(resize(ink, width, letters), strip, margin, (height - letters) >> 1);
  return { ...strip, data: strip.data.map((shade) => 255 - shade * darkness) };
}

/** Lays out a column of square characters, as Japanese and Korean are also set, in one line. */
export function unstacked(ink) {
  const count = Math.max(1, Math.round(ink.height / ink.width));
  const line = blank((ink.width + 2) * count, Math.floor(ink.height / count));
  for (let index = 0; index < count; index++) {
    const y0 = Math.floor((index * ink.height) / count);
    paste(crop(ink, { y0, y1: y0 + line.height }), line, index * (ink.width + 2), 0);
  }
  return line;
}
