import { longestChain } from '../../numbers.js';
import { MINUTES_PER_DAY } from '../../timetable/week.js';

export const HALF_DAY = MINUTES_PER_DAY / 2;
const EARLIEST = 5.5 * 60;
export const LONGEST_LESSON = 10 * 60;
const LONGEST_SHIFT = 13 * 60;
const LONGEST_GAP = 9 * 60;

const meanings = ({ minute, fixed }) => {
  if (fixed || minute >= HALF_DAY) return [minute];
  return minute < EARLIEST ? [minute + HALF_DAY] : [minute, minute + HALF_DAY];
};

/** The minute at which something that began at `start` ends, or `null` if that makes no sense. */
export function endAfter(start, { minute, fixed }) {
  const ends = fixed ? [minute] : [minute, minute + HALF_DAY, minute + MINUTES_PER_DAY];
  const latest = Math.min(MINUTES_PER_DAY, start + (fixed ? LONGEST_SHIFT : LONGEST_LESSON));
  return ends.find((end) => end > start && end <= latest) ?? null;
}

/** A lesson's own printed times as `{ start, end }`; `near` is about when it should start. */
export function spanOf([from, to], near = from.padded ? from.minute : 13.5 * 60) {
  const fitting = meanings(from).filter(
    (start) =>
      !to?.fixed ||
      (to.minute > start &&
        to.minute - start <= (from.padded || from.fixed ? LONGEST_SHIFT : LONGEST_LESSON)),
  );
  const [start] = (fitting.length ? fitting : meanings(from)).sort(
    (a, b) => Math.abs(a - near) - Math.abs(b - near),
  );
  return { start, end: to ? endAfter(start, to) : null };
}

/**
 * Times rise along an axis, so 1:00 after 12:00 is the afternoon. Gives the minute at which each
 * heading's `times` start, or `null` where that is missing or cannot be fitted among the others.
 */
export function risingStarts(headings) {
  const options = headings.flatMap(({ times }, index) =>
    (times[0]?.also ?? times.slice(0, 1)).flatMap(meanings).map((minute) => ({ minute, index })),
  );
  const chain = longestChain(
    options,
    (a, b) => a.index < b.index && a.minute < b.minute && b.minute - a.minute <= LONGEST_GAP,
    // A lone time may be an end whose start was not read.
    ({ index }) => Math.min(2, headings[index].times.length),
  );
  return headings.map((_, index) => chain.find((own) => own.index === index)?.minute ?? null);
}
