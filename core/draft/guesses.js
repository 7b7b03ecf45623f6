import { pick } from '../collections.js';
import { commonest } from '../numbers.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { overlapFinder } from '../timetable/overlap.js';
import { isFromFile } from './create.js';
import { isPlaced } from './problems.js';

/** Lengths to offer where only starts are printed: the usual step between them, less a break. */
export function likelyLengths(rows) {
  const starts = [...new Set(rows.map(({ startMin }) => startMin))].sort((a, b) => a - b);
  const steps = starts.slice(1).map((start, index) => start - starts[index]);
  const step = commonest(steps.filter((minutes) => minutes >= 25 && minutes <= 120)) ?? 60;
  return step > 60 ? [step - 10, step - 15, step] : [step - 10, step - 5, step];
}

/** Times for a row added in the hour from `minute`: those of a period, if any, and best one free on `day`. */
export function usualTimesAt(rows, day, minute) {
  const placed = rows.filter(isPlaced);
  const takenBy = overlapFinder(placed);
  const nearby = placed.filter((row) => row.startMin >= minute - 15 && row.startMin < minute + 60);
  const free = nearby.filter((row) => !takenBy({ ...row, day }));
  const usual = commonest(free.length ? free : nearby, (row) => `${row.startMin} ${row.endMin}`);
  return pick(usual ?? { startMin: minute, endMin: Math.min(minute + 60, MINUTES_PER_DAY) }, [
    'startMin',
    'endMin',
  ]);
}

/** Where "Add row" starts: right after the last row added by hand, as missed lessons come in runs. */
export function nextPlace(rows) {
  const last = rows.findLast((row) => !row.reading && !isFromFile(row) && isPlaced(row));
  const fits = last && last.endMin < MINUTES_PER_DAY;
  return fits ? { day: last.day, startMin: last.endMin } : { day: 1, startMin: 540 };
}
