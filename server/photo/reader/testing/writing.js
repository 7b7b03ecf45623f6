import { withPlaces } from '../ocr/latinWords.js';

const HEIGHT = 20;

/** Ink with a solid stroke over each `[from, to]`. */
export function inkOf(...strokes) {
  const width = strokes.at(-1)[1] + 1;
  const data = new Uint8Array(width * HEIGHT).map((_, pixel) =>
    strokes.some(([from, to]) => pixel % width >= from && pixel % width < to) ? 255 : 0,
  );
  return { data, width, height: HEIGHT };
}

/** A reading of evenly set text. */
export const readingOf = (text, confidence = 0.9) =>
  withPlaces([...text].map((letter) => ({ text: letter, confidence })));
