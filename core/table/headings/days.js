import { groupBy } from '../../collections.js';
import { best, longestChain } from '../../numbers.js';
import { inRows, midX, spaceAt } from '../boxes.js';
import { dayOfHeading } from '../text/days.js';

export const dayAfter = (day, count) => ((((day - 1 + count) % 7) + 7) % 7) + 1;
export const daysAhead = (from, to) => (to - from + 7) % 7;

// From Friday to Monday.
const LONGEST_SKIP = 3;

export const countDays = (headings) => new Set(headings.map(({ day }) => day)).size;

/** The longest run of headings in the order of the week, or of two. Typed ones may be in any order. */
export const daysInOrder = (headings) =>
  headings.every(({ line }) => line.confidence === 1) && countDays(headings) === headings.length
    ? headings
    : longestChain(
        headings,
        (a, b) => daysAhead(a.day, b.day) <= LONGEST_SKIP || b.day === 1,
        ({ line }) => 1 + line.confidence,
      );

/** The `items` that name a day, each with its `day`, in rows. */
export const dayRows = (items) =>
  inRows(
    items
      .filter(({ line }) => dayOfHeading(line))
      .map((item) => ({ ...item, day: dayOfHeading(item.line) })),
  );

/** The row of `items` that names the days of the most columns, and of such rows the lowest. */
function headingRow(items, columns) {
  const rows = dayRows(items).map((row) =>
    [...groupBy(row, (item) => spaceAt(columns, midX(item)))].map(([column, same]) => ({
      ...best(same, ({ line }) => line.confidence),
      column,
    })),
  );
  return best(rows.map(daysInOrder).reverse(), countDays) ?? [];
}

/** Whether `items` hold a row of day headings, as a second table's do. */
export const headsDays = (items, columns) =>
  countDays(headingRow(items, columns)) >= Math.max(2, Math.min(7, columns.length - 1) / 2);

/**
 * The `day` of each column, from the headings among `items`. One that was not read is `guessed` from
 * its neighbours where the order allows, and is otherwise `null`.
 */
export function readDays(items, columns, firstDay) {
  const read = firstDay ? [] : headingRow(items, columns);
  const known = read.length ? read : [{ column: 0, day: firstDay ?? 1 }];
  const days = columns.slice(1).map((_, column) => {
    const before = known.findLast((heading) => heading.column <= column);
    const after = known.find((heading) => heading.column >= column);
    const fits =
      !before || !after || daysAhead(before.day, after.day) === after.column - before.column;
    const { day, column: from } = before ?? after;
    return fits ? dayAfter(day, column - from) : null;
  });
  const guessed = !firstDay && read.length * 2 < days.filter(Boolean).length;
  return days.map((day) => ({ day, guessed }));
}
