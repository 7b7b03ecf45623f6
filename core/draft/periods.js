import { groupBy } from '../collections.js';
import { bellPeriods, bellTimes, fitsInDay } from './bells.js';
import { commonest } from '../numbers.js';
import { isPlaced } from './problems.js';

/** The numbered periods of a read draft as a timetable's `periods`, or undefined with under two. */
export function periodsOf({ rows, bells, pages = {} }) {
  const times = new Map();
  for (const { name, ...printed } of Object.values(pages).flatMap(({ periods }) => periods)) {
    times.set(Number(name), printed);
  }
  const [first, last] = (bells && bellPeriods(rows)) ?? [1, 0];
  for (let period = first; period <= last; period++) {
    times.set(period, bellTimes(bells, last)[period]);
  }
  // The rows have the last word, since they are what the user has checked and corrected.
  const single = rows.filter(
    (row) => row.period && row.period[0] === row.period[1] && isPlaced(row),
  );
  const inUse = groupBy(single, ({ period }) => period[0]);
  for (const [period, same] of inUse) {
    const { startMin, endMin } = commonest(same, (row) => `${row.startMin} ${row.endMin}`);
    times.set(period, { startMin, endMin });
  }

  const periods = [];
  for (const [period, each] of [...times].sort(([a], [b]) => a - b)) {
    const followsOn = each.startMin >= (periods.at(-1)?.endMin ?? 0);
    if (followsOn && fitsInDay(each)) periods.push({ name: String(period), ...each });
  }
  if (periods.length < 2) return undefined;
  return Object.fromEntries(periods.map((period) => [`period-${period.name}`, period]));
}
