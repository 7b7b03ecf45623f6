import { groupBy } from '../collections.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { isPlaced } from './problems.js';

const commonest = (values) =>
  [...groupBy(values, (value) => value).values()].sort((a, b) => b.length - a.length)[0]?.[0];

/** Lengths to offer where only starts are printed: the usual step between them, less a break. */
export function likelyLengths(rows) {
  const starts = [...new Set(rows.map(({ startMin }) => startMin))].sort((a, b) => a - b);
  const steps = starts.slice(1).map((start, index) => start - starts[index]);
  const step = commonest(steps.filter((minutes) => minutes >= 25 && minutes <= 120)) ?? 60;
  return step > 60 ? [step - 10, step - 15, step] : [step - 10, step - 5, step];
}

/** Times for a row added in the hour from `minute`: those of that period on other days, if any. */
export function slotAt(rows, minute) {
  const nearby = rows
    .filter((row) => isPlaced(row) && row.startMin >= minute - 15 && row.startMin < minute + 60)
    .map(({ startMin, endMin }) => `${startMin} ${endMin}`);
  const usual = commonest(nearby)?.split(' ').map(Number);
  const [startMin, endMin] = usual ?? [minute, Math.min(minute + 60, MINUTES_PER_DAY)];
  return { startMin, endMin };
}
