import { isBreakTitle } from '../../draft/breaks.js';
import { best, longestChain, many, median, neighbours, sortedBy } from '../../numbers.js';
import { CLEAR, FAINT, LEGIBLE, SURE } from '../../spelling/confidence.js';
import { height, inReadingOrder } from '../boxes.js';
import { endAfter, risingStarts } from '../text/clock.js';
import { readHeading } from '../text/times.js';
import { join } from '../text/wrapping.js';
import { linesOf } from '../view.js';
import { isNumbered, saysWhen } from './labels.js';

const LAST_PERIOD = 24;

/**
 * @typedef {object} Period One step of the time axis, from `y0` to `y1`. Unknown values are null.
 * @property {number | null} period It is `counted` where none is printed.
 * @property {number | null} lastPeriod The same, unless the heading names two.
 * @property {number | null} start In minutes. It may be wrong if `oddStart`.
 * @property {number | null} end It may be wrong if `oddEnd`.
 * @property {boolean} headed It has a time or a number, or text too garbled to rule one out.
 * @property {boolean} [timed] The axis has times, whether or not this step's could be read.
 */

/** What the labels of one step say together: "9" and "AM" may be on separate lines. */
function readStep({ labels: items, items: inside, isBanner, y0, y1 }) {
  const all = inReadingOrder(items.map((label) => ({ ...label, ...label.line })));
  // "(Sat 9:30)" under a time is an exception to it.
  const excepts = all.some(({ text }) => /^\((?!오|午)\D/.test(text));
  const plain = all.filter(({ text }) => !excepts || !text.endsWith(')'));
  const clocks = (plain.some(hasTimes) ? plain : all).filter(hasTimes);
  const number = best(all.filter(isNumbered), ({ confidence, bare }) => confidence - bare);
  const isSplit = !clocks.length && (!number || /[ap]m$/i.test(join(all)));
  const whole = readHeading(isSplit ? join(all) : '');
  const { period, lastPeriod } = isSplit ? whole : (number ?? whole);
  const heading = { times: [...clocks, whole].flatMap(({ times }) => times), period, lastPeriod };
  const texts = [all, inReadingOrder(linesOf(inside)), linesOf(inside).slice(0, 1)];
  const isBreak = !isNumbered(heading) && (isBanner || texts.map(join).some(isBreakTitle));
  const isWord = ({ text, confidence }) => confidence > CLEAR && /^\D{2,}$/.test(text);
  return {
    ...heading,
    y0,
    y1,
    line: number?.line,
    confidence: Math.min(1, ...clocks.map(({ confidence }) => confidence)),
    hasMoreTimes: all.flatMap((label) => label.times).length > 2,
    isBreak,
    headed:
      hasTimes(heading) || all.some(({ confidence, stray }) => confidence < LEGIBLE && !stray),
    // A row headed "Homework" or "Notes" is no period.
    worded: !saysWhen(heading) && all.some(isWord),
  };
}

const hasTimes = ({ times }) => times.length > 0;

export const periodsInOrder = (headings) =>
  longestChain(
    headings.filter((heading) => isNumbered(heading) && heading.period <= LAST_PERIOD),
    (a, b) => b.period > a.lastPeriod && b.period - a.lastPeriod <= 4,
    ({ line }) => line?.confidence ?? 1,
  );

/** Periods count up, so misread numbers are dropped, and missing ones go to the tallest steps between. */
function withNumbers(steps, firstPeriod) {
  const timed = steps.some(hasTimes);
  const chain = firstPeriod === undefined ? periodsInOrder(steps) : [];
  const read = chain.length > Number(timed) ? chain : [];
  const counted = !read.length && firstPeriod === undefined;
  const numbers = new Map(read.map((step) => [step, step]));
  for (const [a, b] of timed && counted ? [] : neighbours([null, ...read, null])) {
    const from = a ? a.lastPeriod + 1 : (firstPeriod ?? 1);
    const unread = steps
      .slice(steps.indexOf(a) + 1, b ? steps.indexOf(b) : undefined)
      .filter((step) => !step.isBreak && !(read.length && step.worded))
      .filter((step) => !a || b || !timed || hasTimes(step));
    const tallest = sortedBy(unread, (step) => -height(step)).filter(
      (_, at) => !b || from + at < b.period,
    );
    sortedBy(tallest, ({ y0 }) => y0).forEach((step, index) => {
      const period = (b && !a ? b.period - tallest.length : from) + index;
      numbers.set(step, { period, lastPeriod: period });
    });
  }
  return steps.map((step) => {
    const { period = null, lastPeriod = null } = numbers.get(step) ?? {};
    const headed = step.headed || period !== null;
    return {
      ...step,
      headed,
      period,
      lastPeriod,
      start: null,
      end: null,
      counted: counted && !timed,
    };
  });
}

/** Times rise, so one that is unreadable or out of order is taken from the others, and is odd. */
function withTimes(steps) {
  const ranged = many(steps.filter(hasTimes), ({ times }) => times.length > 1);
  const starts = risingStarts(steps);
  const ends = steps.map(({ times, confidence }, index) => {
    if (!ranged || times.length < 2) return null;
    const next = starts[index + 1] ?? Infinity;
    const readings = (times.at(-1).also ?? [times.at(-1)])
      .map((time) => endAfter(starts[index] ?? starts[index - 1] ?? 0, time))
      .filter((end) => end !== null && (end <= next + 15 || confidence > SURE));
    return readings.find((end) => end === next) ?? readings[0] ?? null;
  });
  const spans = (later, earlier) =>
    later.flatMap((minute, index) => (minute && earlier[index] ? [minute - earlier[index]] : []));
  const lengths = spans(ends, starts);
  const [length, pause] = [lengths, spans(starts.slice(1), ends)].map(median);
  const regular = lengths.filter((own) => own === length).length >= Math.max(3, lengths.length - 1);

  return steps.map((step, index) => {
    const [before, next] = [ends[index - 1], starts[index + 1]];
    let [start, end] = [starts[index], ends[index]];
    // Where lessons are all of one length, an end that is whole hours off has a misread digit.
    const isMisread = regular && end !== next && (end - start - length) % 60 === 0;
    if (isMisread && start !== null && step.confidence < SURE) end = start + length;
    if (!step.headed && before && next) [start, end] = [before, next];
    if (step.headed && pause === 0) [start, end] = [start ?? before ?? null, end ?? next ?? null];
    if (step.headed && length) {
      start ??= end ? end - length : (before && before + pause) || null;
      end ??= start && start + length;
    }
    if (start === null || (end !== null && end <= start)) return { ...step, timed: true };
    const isOdd = (minute, read, neighbour) =>
      minute === null ||
      minute !== read ||
      step.hasMoreTimes ||
      (minute !== neighbour && step.confidence < (minute % 5 ? SURE : FAINT));
    const oddEnd = ranged && isOdd(end, ends[index], next);
    return {
      ...step,
      timed: true,
      start,
      end,
      oddStart: isOdd(start, starts[index], before),
      oddEnd,
    };
  });
}

/**
 * Reads the time axis of a table. Each of `steps` has its `y0` and `y1`, the `labels` beside it, the
 * `items` in it, and whether those are one `isBanner` across the week.
 * @returns {Period[]}
 */
export function readPeriods(steps, { firstPeriod, firstStart, step: minutes = 60 }) {
  const periods = withNumbers(steps.map(readStep), firstPeriod);
  if (firstStart === undefined) return many(periods, hasTimes) ? withTimes(periods) : periods;
  return periods.map((period, index) => {
    const start = firstStart + index * minutes;
    return { ...period, start, end: start + minutes, counted: false };
  });
}
