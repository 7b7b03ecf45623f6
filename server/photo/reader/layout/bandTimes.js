import { distance } from 'fastest-levenshtein';
import { toClockText } from '#core';
import { median } from '#core/numbers.js';
import { endAfter, risingMinutes } from './clock.js';

/**
 * Turns the printed times of each band into its `start` and `end`. One that is unreadable, or out
 * of order, is taken from the neighbouring band where bands follow on, and named in `doubts`.
 */
export function withTimes(bands) {
  const count = (least) => bands.filter(({ times }) => times.length >= least).length;
  if (count(1) < bands.length / 3) {
    return bands.map((band) => ({ ...band, start: null, end: null, doubts: [] }));
  }
  const ranged = count(2) >= count(1) / 3;
  const starts = risingMinutes(bands.map(({ times }) => times[0]));
  const ends = bands.map(({ times }, index) => {
    if (!ranged || times.length < 2) return null;
    const next = starts[index + 1] ?? Infinity;
    const fitting = [times.at(-1), ...(times.at(-1).also ?? [])]
      .map((time) => endAfter(starts[index] ?? starts[index - 1] ?? 0, time))
      .filter((end) => end !== null && end <= next + 15);
    return fitting.find((end) => end === next) ?? fitting[0] ?? null;
  });
  const known = (values) => values.filter((value) => !Number.isNaN(value));
  const lengths = known(ends.map((end, index) => (end ?? NaN) - (starts[index] ?? NaN)));
  const pause = median(known(ends.map((end, index) => (starts[index + 1] ?? NaN) - (end ?? NaN))));

  return bands.map((band, index) => {
    let [start, end] = [starts[index], ends[index]];
    const next = starts[index + 1] ?? null;
    // A lone time that the next band starts at is this band's end.
    if (ranged && band.times.length === 1 && start === null && next !== null) {
      end = endAfter(next - 180, band.times[0]);
    }
    const missing = [start === null && 'start', ranged && end === null && 'end'].filter(Boolean);
    if (ranged && pause === 0) [start, end] = [start ?? ends[index - 1] ?? null, end ?? next];
    if (ranged && lengths.length && (start ?? end) !== null) {
      [start, end] = [start ?? end - median(lengths), end ?? start + median(lengths)];
    }
    // Where lessons are nearly all of one length, an end that is one digit off was misread.
    const expected = start + median(lengths);
    const regular =
      lengths.filter((length) => length === median(lengths)).length >=
      Math.max(3, lengths.length - 1);
    if (
      regular &&
      end &&
      end !== next &&
      band.confidence < 0.97 &&
      distance(toClockText(end), toClockText(expected)) === 1
    ) {
      end = expected;
      missing.push('end');
    }
    const odd = (minute, other) =>
      minute !== null && minute !== other && (band.confidence < 0.6 || minute % 5 > 0);
    if (band.times.length > 2) missing.push('start', 'end');
    const doubts = [...missing, odd(start, ends[index - 1]) && 'start', odd(end, next) && 'end'];
    const sound = start !== null && (end === null || end > start);
    return sound
      ? { ...band, start, end, doubts: doubts.filter(Boolean) }
      : { ...band, start: null, end: null, doubts: [], unreadable: true };
  });
}
