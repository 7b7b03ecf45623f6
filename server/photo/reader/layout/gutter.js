import { midX, midY, sharedX, width } from '../geometry.js';
import { median, sum } from '#core/numbers.js';
import { readHeading } from '../words/times.js';

export const says = ({ times, period }) => times.length > 0 || period !== null;

function readLabel(line) {
  const headings = [line.text, ...line.others].map(readHeading);
  const trusted = line.confidence > 0.9 && line.text.length > 1 ? headings.slice(0, 1) : headings;
  const heading = trusted.find(says) ?? headings[0];
  const alike = trusted.filter(({ times }) => times.length === heading.times.length);
  const times = heading.times.map((time, index) => ({
    ...time,
    also: alike.map((other) => other.times[index]),
  }));
  // An icon or a speck is easily taken for a digit.
  const period = heading.bare && line.confidence < 0.6 ? null : heading.period;
  return { ...line, ...heading, times, period, bare: heading.bare && period !== null };
}

/** An upright dash between a start and an end reads as a 1, but there is only one first period. */
function withoutDashes(labels) {
  const ones = labels.filter(({ bare, period }) => bare && period === 1);
  return ones.length > 2 ? labels.filter((label) => !ones.includes(label)) : labels;
}

/** The headings of the time axis, which stand before the first day, or else after the last. */
export function findGutter(page, { lanes, middle }) {
  const reach = Math.max(median(lanes.map(width)) * 2.2, 150);
  const beside = (from, to) =>
    withoutDashes(
      page.lines
        .filter((line) => midX(line) > from && midX(line) < to && midY(line) > middle)
        .map(readLabel),
    );
  const before = beside(lanes[0].x0 - reach, lanes[0].x0);
  const useful = before.some(says);
  const labels = useful ? before : beside(lanes.at(-1).x1, lanes.at(-1).x1 + reach / 2);
  // Headings stand in columns; a number in a menu beside the table does not.
  const saying = labels.filter(says);
  const peers = (label) =>
    sum(
      saying.filter((other) => sharedX(label, other) > -4).map(({ confidence }) => confidence ** 2),
    );
  const most = Math.max(...saying.map(peers));
  return labels.filter((label) => peers(label) > most * 0.3);
}
