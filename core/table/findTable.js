import { mean, shareOf, sortedBy, sum } from '../numbers.js';
import { findDayLines } from './grid/dayLines.js';
import { findListLines } from './grid/listLines.js';
import { findTimeLines } from './grid/timeLines.js';
import { readTable } from './rows.js';
import { viewOf } from './view.js';
import { senseOf } from './warnings.js';

const LAYOUTS = ['daysAcross', 'daysDown', 'list'];
const NO_GRID = { layout: null, columns: [], rows: [], ruler: false };
const LEAST_SENSE = 0.5;
// A few rows are easily had from any picture, so they must make more sense.
const FEW = { rows: 4, sense: 0.65 };

/** The grids that a page might have in one layout, each with how `likely` it is on its face. */
function proposals(page, layout) {
  if (layout === 'list') {
    const grid = findListLines(page);
    return grid ? [{ grid: { ...NO_GRID, layout, ...grid }, likely: 0.95 }] : [];
  }
  const view = viewOf(page, layout);
  return findDayLines(view).flatMap((days) =>
    findTimeLines(view, days).map(({ rows: times, ruler = false, likely }) => {
      const [columns, rows] = view.down ? [times, days.columns] : [days.columns, times];
      return { grid: { layout, columns, rows, ruler }, likely };
    }),
  );
}

/** Reads a page by every grid that it might have. The best explains the most text as a sensible week. */
function ranked(page, layouts) {
  const read = layouts
    .flatMap((layout) => proposals(page, layout))
    .map(({ grid, likely }) => {
      const { lessons, unplaced, columns, ...reading } = readTable({ ...page, ...grid });
      const senses = lessons.map(senseOf);
      const explained = sum(
        lessons.map(
          ({ lines, listed }, index) =>
            senses[index] * Math.sqrt(Math.min(4, (listed ?? lines).length)),
        ),
      );
      const clashing = shareOf(reading.rows, ({ choice }) => choice);
      const distinct = (key) => new Set(reading.rows.map((row) => row[key])).size;
      const isThin =
        (grid.layout === 'list' &&
          (distinct('day') < 2 || (lessons.length < 3 && mean(senses) < 0.9))) ||
        (reading.rows.every(({ title }) => title.length < 2) && distinct('title') < 4);
      const placed = lessons.length / (lessons.length + unplaced / 2 || 1);
      const sense = mean(senses) * (1 - clashing / 3) * placed * (isThin ? 0.5 : 1);
      return { grid, reading, columns, sense, score: explained * sense * likely };
    });
  return sortedBy(read, ({ score }) => -score);
}

/** The likeliest `{ columns, rows, ruler }` for a page in one layout, or `null`. */
export function findGrid({ firstDay, firstPeriod, firstStart, ...page }, layout) {
  const { columns, rows, ruler } = ranked(page, [layout])[0]?.grid ?? {};
  return columns ? { columns, rows, ruler } : null;
}

const placeOf = ({ day, start, period }) => `${day} ${start ?? period}`;

function disagree(a, b) {
  const places = new Set(a.rows.map(placeOf));
  return shareOf(b.rows, (row) => places.has(placeOf(row))) < 0.7;
}

/**
 * Finds the table on a page and reads it. A page that is no timetable gives no rows, and its best
 * grid, if any, as a start for mending.
 * @param {Page} page
 * @returns {TableReading & { table: Table }}
 */
export function findTable(page, layouts = LAYOUTS) {
  const [first, ...others] = ranked(page, layouts);
  const table = { ...page, ...(first?.grid ?? NO_GRID) };
  if (!first || first.sense < (first.reading.rows.length < FEW.rows ? FEW.sense : LEAST_SENSE)) {
    return { rows: [], unused: [], warnings: [], periods: [], days: [], times: [], table };
  }
  const close = others.some(
    ({ score, reading, grid }) =>
      (grid.ruler || !first.grid.ruler) &&
      score > first.score * 0.88 &&
      disagree(first.reading, reading),
  );
  const warnings = [...first.reading.warnings, ...(close ? ['closeLayout'] : [])];
  return { ...first.reading, warnings, columns: first.columns, table };
}
