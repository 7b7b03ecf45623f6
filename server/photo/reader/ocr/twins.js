import { best, oncePer } from '#core/numbers.js';
import { resize } from '../picture/cv.js';
import { CERTAIN } from './reading.js';

const THUMB_SIDE = 12;
// The most that any part of two lines may differ, out of 255. Digits are the easiest to confuse.
const TOLERANCE = { words: 90, digits: 55 };

const thumbsOf = oncePer(() => ({}));

function difference(a, b) {
  if (Math.abs(a.width - b.width) > 2 || Math.abs(a.height - b.height) > 1) return Infinity;
  const scale = THUMB_SIDE / Math.min(a.width, a.height);
  const size = [a.width, a.height].map((side) => Math.ceil(side * scale));
  const [one, other] = [a, b].map((ink) => (thumbsOf(ink)[size] ??= resize(ink, ...size).data));
  return one.reduce((most, shade, pixel) => Math.max(most, Math.abs(shade - other[pixel])), 0);
}

/** The lines that look like no earlier one. */
export const withoutTwins = (inks) =>
  inks.filter((ink, index) =>
    inks.slice(0, index).every((other) => difference(other, ink) >= TOLERANCE.words),
  );

/** Subjects repeat, so a line that looks just like an earlier one takes over its reading, if sure. */
export function sharingReadings(read) {
  const earlier = [];
  async function readOrShare(ink) {
    const twin = best(earlier, (other) => -difference(other.ink, ink));
    const apart = twin ? difference(twin.ink, ink) : Infinity;
    if (apart >= TOLERANCE.words) return read(ink);
    const reading = await twin.reading;
    const alike = apart < TOLERANCE.digits || !/\d/.test(reading.text);
    return alike && reading.confidence > CERTAIN ? reading : read(ink);
  }
  return (ink) => {
    const reading = readOrShare(ink);
    earlier.push({ ink, reading });
    return reading;
  };
}
