import { resize } from '../picture/cv.js';

const THUMB_HEIGHT = 10;
const SAME_SHADE = 85;

function looksSame(a, b) {
  if (Math.abs(a.width - b.width) > 2 || Math.abs(a.height - b.height) > 1) return false;
  const width = Math.ceil((a.width / a.height) * THUMB_HEIGHT);
  const [one, other] = [a, b].map((ink) => resize(ink, width, THUMB_HEIGHT).data);
  return one.every((shade, pixel) => Math.abs(shade - other[pixel]) < SAME_SHADE);
}

/**
 * Subjects repeat, so a line that looks just like an earlier one takes over its reading. Unsure
 * readings are not passed on, nor ones with digits, which differ too little from each other.
 */
export function sharingReadings(read) {
  const originals = [];
  return async (ink) => {
    const twin = originals.find((original) => looksSame(original.ink, ink));
    if (!twin) {
      originals.push({ ink, reading: read(ink) });
      return originals.at(-1).reading;
    }
    const reading = await twin.reading;
    return reading.sure > 0.95 && !/\d/.test(reading.text) ? reading : read(ink);
  };
}
