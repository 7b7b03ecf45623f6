import { many, sortedBy, sum } from '../numbers.js';
import { findDayLines } from './grid/dayLines.js';
import { findListLines } from './grid/listLines.js';
import { findTimeLines } from './grid/timeLines.js';
import { readTable, tableToRows } from './rows.js';
import { GOOD_SENSE, LEAST_SENSE, senseOfLesson, senseOfReading } from './sense.js';
import { viewOf } from './view.js';

const LAYOUTS = ['daysAcross', 'daysDown', 'list'];
const NO_GRID = { layout: null, columns: [], rows: [], ruler: false };
// A score within this share of another is as good.
const CLOSE = 0.87;

/** The grids that a page might have in one layout, each with how `likely` it is on its face. */
function proposals(page, layout) {
  if (layout === 'list') {
    const lines = findListLines(page);
    return lines ? [{ grid: { ...NO_GRID, layout, ...lines }, likely: CLOSE }] : [];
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
  const weigh = (lesson) =>
    senseOfLesson(lesson) * Math.sqrt(Math.min(4, (lesson.listed ?? lesson.lines).length));
  const read = layouts
    .flatMap((layout) => proposals(page, layout))
    .map(({ grid, likely }) => {
      const reading = readTable({ ...page, ...grid });
      const sense = senseOfReading(reading);
      const score = sum(reading.lessons.map(weigh)) * sense * likely;
      return { ...reading, grid, sense, score };
    });
  return sortedBy(read, ({ score }) => -score);
}

/** The likeliest `{ columns, rows, ruler }` for a page in one layout, or `null`. */
export function findGrid({ firstDay, firstPeriod, firstStart, ...page }, layout) {
  const { columns, rows, ruler } = ranked(page, [layout])[0]?.grid ?? {};
  return columns ? { columns, rows, ruler } : null;
}

const placeOf = ({ day, start, period }) => `${day} ${start ?? period}`;

/**
 * Finds the table on a page and reads it. A page that is no timetable gives no rows, and its best
 * grid, if any, as a start for mending.
 * @param {Page} page
 * @returns {TableReading & { table: Table }}
 */
export function findTable(page, layouts = LAYOUTS) {
  const [first, ...others] = ranked(page, layouts);
  const table = { ...page, ...(first?.grid ?? NO_GRID) };
  // A few lessons are easily had from any picture, so they must make more sense.
  if (!first || first.sense < (first.lessons.length < 4 ? GOOD_SENSE : LEAST_SENSE))
    return { ...tableToRows({ ...page, ...NO_GRID }), table };
  const reading = tableToRows(table);
  const places = new Set(first.rows.map(placeOf));
  const isRival = ({ score, rows, grid }) =>
    (grid.ruler || !table.ruler) &&
    score > first.score * CLOSE &&
    many(rows, (row) => !places.has(placeOf(row)));
  const warnings = reading.warnings.concat(others.some(isRival) ? 'closeLayout' : []);
  return { ...reading, warnings, table };
}
