import { median, neighbours, oncePer, sortedBy, sum } from '../../numbers.js';
import { CLEAR, FAINT } from '../../spelling/confidence.js';
import { midX, midY, sharedX } from '../boxes.js';
import { readHeading } from '../text/times.js';

export const saysWhen = ({ times, period }) => times.length > 0 || period !== null;
export const isNumbered = ({ period }) => period !== null;

const headingOf = oncePer(({ text, others, confidence }) => {
  const headings = [text, ...others].map(readHeading);
  const trusted = confidence > CLEAR && text.length > 1 ? headings.slice(0, 1) : headings;
  const heading = trusted.find(saysWhen) ?? headings[0];
  const alike = trusted.filter(({ times }) => times.length === heading.times.length);
  const times = heading.times.map((time, index) => ({
    ...time,
    also: alike.map((other) => other.times[index]),
  }));
  // An icon or a speck is easily taken for a digit.
  return heading.bare && confidence < FAINT ? readHeading('') : { ...heading, times };
});

export const isLabel = (line) => saysWhen(headingOf(line));

/** An upright dash between a start and an end reads as a 1, but there is only one first period. */
function withoutDashes(labels) {
  const ones = labels.filter(({ bare, period }) => bare && period === 1);
  return ones.length > 2 ? labels.filter((label) => !ones.includes(label)) : labels;
}

/** Headings stand under one another; a number in a menu beside the table does not. */
function inColumns(labels) {
  const timed = labels.filter(saysWhen);
  const peers = labels.map((label) =>
    sum(
      timed.filter((other) => sharedX(label, other) > -4).map(({ line }) => line.confidence ** 2),
    ),
  );
  return labels.filter((_, index) => peers[index] > Math.max(...peers) / 3);
}

/**
 * The headings of the time axis from `top` to `bottom`, with what each says: a list for each side
 * of the days that has any, the left first.
 */
export function timeLabels(view, columns, top, bottom = Infinity) {
  const reach = Math.max(150, median(neighbours(columns).map(([from, to]) => to - from)) * 3);
  const level = view.items.filter((item) => midY(item) > top && midY(item) < bottom);
  const beside = (from, to) => level.filter((item) => midX(item) > from && midX(item) < to);
  const [left, right] = [columns[0], columns.at(-1)];
  return [beside(left - reach, left), beside(right, right + reach / 3)]
    .map((items) => sortedBy(items, midY).map((item) => ({ ...item, ...headingOf(item.line) })))
    .map((labels) => inColumns(withoutDashes(labels)))
    .filter((labels) => labels.some(saysWhen));
}
