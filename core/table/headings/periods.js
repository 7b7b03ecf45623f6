import { isBreakTitle } from '../../draft/breaks.js';
import { best, longestChain, median, neighbours, sortedBy } from '../../numbers.js';
import { inReadingOrder } from '../boxes.js';
import { endAfter, risingMinutes } from '../text/clock.js';
import { readHeading } from '../text/times.js';
import { linesOf } from '../view.js';

const LAST_PERIOD = 24;

/**
 * @typedef {object} Period One step of the time axis. Unknown values are null.
 * @property {number} y0
 * @property {number} y1
 * @property {number | null} period
 * @property {number | null} lastPeriod The same, unless the heading names two.
 * @property {number | null} start In minutes.
 * @property {number | null} end
 * @property {string[]} doubts
 * @property {boolean} unreadable The other steps have times, but this one's could not be read.
 */

const textOf = (items) =>
  inReadingOrder(linesOf(items))
    .map(({ text }) => text)
    .join(' ');

/** What the labels of one step say together: "9:00" and "AM" may be on separate lines. */
function readLabels(all) {
  // "(Sat 9:30)" under a time is an exception to it.
  const plain = all.filter(({ line }) => !/^\(\D|^[^(]*\)$/.test(line.text));
  const labels = plain.some(({ times }) => times.length) ? plain : all;
  const times = inReadingOrder(linesOf(labels)).flatMap(
    (line) => labels.find((label) => label.line === line).times,
  );
  const joined = readHeading(textOf(labels.filter(({ bare }) => !bare)));
  const numbers = all.filter(({ period }) => period !== null);
  const { period, lastPeriod, line } =
    best(numbers, (label) => label.line.confidence - label.bare) ?? joined;
  const confidences = labels.filter(({ times }) => times.length).map(({ line }) => line.confidence);
  return {
    times: joined.times.length > times.length ? joined.times : times,
    period,
    lastPeriod,
    clarity: line?.confidence ?? 1,
    confidence: Math.min(1, ...confidences),
  };
}

export const periodsInOrder = (headings) =>
  longestChain(
    headings.filter(({ period }) => period !== null && period <= LAST_PERIOD),
    (a, b) => b.period > a.lastPeriod && b.period - a.lastPeriod <= 4,
    ({ clarity }) => clarity,
  );

/** Periods count up, so misread numbers are dropped and missing ones go to the steps between. */
function numbered(steps, firstPeriod) {
  const lessons = steps.filter(
    ({ isBreak, worded }) =>
      !isBreak &&
      (!worded || firstPeriod !== undefined || steps.every(({ period }) => period === null)),
  );
  const chain = firstPeriod === undefined ? periodsInOrder(lessons) : [];
  const timed = steps.some(({ times }) => times.length);
  const read = chain.length > 1 || (chain.length && !timed) ? chain : [];
  const numbers = new Map(read.map((step) => [step, step]));
  const number = (step, period) => numbers.set(step, { period, lastPeriod: period });
  const unread = (from, to) =>
    lessons.slice(from && lessons.indexOf(from) + 1, to && lessons.indexOf(to));
  if (read.length) {
    for (const [a, b] of neighbours(read)) {
      const tallest = sortedBy(unread(a, b), ({ y0, y1 }) => y0 - y1).slice(
        0,
        b.period - a.lastPeriod - 1,
      );
      sortedBy(tallest, ({ y0 }) => y0).forEach((step, i) => number(step, a.lastPeriod + 1 + i));
    }
    unread(undefined, read[0])
      .reverse()
      .forEach((step, i) => read[0].period - i > 1 && number(step, read[0].period - 1 - i));
    unread(read.at(-1))
      .filter(({ times }, i) => (timed ? times.length : i < 3))
      .forEach((step, i) => number(step, read.at(-1).lastPeriod + 1 + i));
  } else if (!timed || firstPeriod !== undefined) {
    lessons.forEach((step, i) => number(step, (firstPeriod ?? 1) + i));
  }
  return steps.map((step) => {
    const { period = null, lastPeriod = null } = numbers.get(step) ?? {};
    return {
      ...step,
      period,
      lastPeriod,
      counted: !read.length && !timed && firstPeriod === undefined,
    };
  });
}

/** Times rise, so one that is unreadable or out of order is taken from its neighbours, and doubted. */
function timed(steps) {
  const count = (least) => steps.filter(({ times }) => times.length >= least).length;
  const lessons = steps.filter(({ isBreak }) => !isBreak);
  if (count(1) < lessons.length / 3)
    return steps.map((step) => ({ ...step, start: null, end: null, doubts: [] }));
  const ranged = count(2) >= count(1) / 3;
  const starts = risingMinutes(steps.map(({ times }) => times[0]));
  const ends = steps.map(({ times }, index) => {
    if (!ranged || times.length < 2) return null;
    const next = starts[index + 1] ?? Infinity;
    const readings = [times.at(-1), ...(times.at(-1).also ?? [])]
      .map((time) => endAfter(starts[index] ?? starts[index - 1] ?? 0, time))
      .filter((end) => end !== null && (end <= next + 15 || steps[index].confidence > 0.97));
    return readings.find((end) => end === next) ?? readings[0] ?? null;
  });
  const usual = (later, earlier) =>
    median(later.flatMap((minute, i) => (minute && earlier[i] ? [minute - earlier[i]] : [])));
  const [length, pause] = [usual(ends, starts), usual(starts.slice(1), ends)];

  return steps.map((step, index) => {
    const [before, next] = [ends[index - 1] ?? null, starts[index + 1] ?? null];
    let [start, end] = [starts[index], ends[index]];
    const isOdd = (minute, neighbour) =>
      minute === null ||
      step.times.length > 2 ||
      (minute !== neighbour && (step.confidence < 0.6 || minute % 5 > 0));
    const doubts = [isOdd(start, before) && 'start', ranged && isOdd(end, next) && 'end'].filter(
      Boolean,
    );
    if (ranged && (pause === 0 || step.period === null))
      [start, end] = [start ?? before, end ?? next];
    if (ranged && length && (start ?? end) !== null)
      [start, end] = [start ?? end - length, end ?? start + length];
    // Where lessons are all of one length, an end that is whole hours off has a misread digit.
    const regular =
      ends.filter((minute, i) => minute - starts[i] === length).length >= Math.max(3, count(2) - 1);
    if (
      regular &&
      end !== next &&
      end - start !== length &&
      (end - start - length) % 60 === 0 &&
      step.confidence < 0.99
    ) {
      end = start + length;
      doubts.push('end');
    }
    return start !== null && (end === null || end > start)
      ? { ...step, start, end, doubts }
      : { ...step, start: null, end: null, doubts: [], unreadable: true };
  });
}

/**
 * Reads the time axis of a table. Each of `steps` has its `y0` and `y1`, the `labels` beside it, the
 * `items` in it, and whether those are one `isBanner` across the week.
 * @returns {Period[]}
 */
export function readPeriods(steps, { firstPeriod, firstStart, step: minutes = 60 }) {
  const read = steps.map(({ labels, items, isBanner, y0, y1 }) => {
    const heading = readLabels(labels);
    const isBreak =
      isBreakTitle(textOf(labels)) ||
      (heading.period === null &&
        items.length > 0 &&
        (isBanner ||
          isBreakTitle(textOf(items)) ||
          items.every(({ line }) => isBreakTitle(line.text))));
    const garbled = labels.some(({ line }) => line.confidence < 0.8 && !line.stray);
    // A row headed "Homework" or "Notes" is no period.
    const worded =
      heading.period === null &&
      !heading.times.length &&
      labels.some(({ line }) => line.confidence > 0.9 && /^\D{2,}$/.test(line.text));
    return {
      y0,
      y1,
      isBreak,
      garbled,
      worded,
      chosen: (firstPeriod ?? firstStart) !== undefined,
      ...heading,
    };
  });
  const periods = numbered(read, firstPeriod);
  if (firstStart === undefined) return timed(periods);
  return periods.map((period, index) => {
    const start = firstStart + index * minutes;
    return { ...period, start, end: start + minutes, doubts: [], counted: false };
  });
}
