import { crop, resize } from '../picture/cv.js';
import { profiles } from '../picture/ink.js';

const WIDEST = 1600;

/** Sets ink as black writing `letters` pixels tall, in the middle of a white strip. */
export function framed(ink, { height, letters, margin, stretch = 1, darkness = 1 }) {
  const inner = Math.round((ink.width * letters * stretch) / ink.height);
  const scaled = resize(ink, Math.max(1, Math.min(WIDEST, inner)), letters);
  const width = scaled.width + 2 * margin;
  const data = new Uint8Array(width * height).fill(255);
  const top = (height - letters) >> 1;
  for (let y = 0; y < letters; y++) {
    for (let x = 0; x < scaled.width; x++) {
      data[(top + y) * width + margin + x] -= scaled.data[y * scaled.width + x] * darkness;
    }
  }
  return { data, width, height };
}

/** Lays out a column of square characters, as Japanese and Korean are also set, in one line. */
export function unstacked(ink) {
  const count = Math.max(1, Math.round(ink.height / ink.width));
  const height = Math.floor(ink.height / count);
  const width = (ink.width + 2) * count;
  const data = new Uint8Array(width * height);
  for (let index = 0; index < count; index++) {
    const y0 = Math.floor((index * ink.height) / count);
    const letter = crop(ink, { x0: 0, x1: ink.width, y0, y1: y0 + height });
    for (let y = 0; y < height; y++) {
      const row = letter.data.subarray(y * ink.width, (y + 1) * ink.width);
      data.set(row, y * width + index * (ink.width + 2));
    }
  }
  return { data, width, height };
}

/** Closes up widely spaced characters, as in "国　語": Tesseract imagines others between them. */
export function closedUp(ink) {
  const widest = Math.ceil(ink.height * 0.45);
  let blank = 0;
  const kept = profiles(ink).columns.flatMap((count, x) =>
    (blank = count ? 0 : blank + 1) > widest ? [] : [x],
  );
  const data = new Uint8Array(kept.length * ink.height).map(
    (_, pixel) => ink.data[Math.floor(pixel / kept.length) * ink.width + kept[pixel % kept.length]],
  );
  return { data, width: kept.length, height: ink.height };
}
