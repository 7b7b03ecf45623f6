import { groupBy } from '../collections.js';
import { sortedBy } from '../numbers.js';
import { findTable } from './findTable.js';
import { roleOfHeading } from './headings/roles.js';
import { readTable } from './rows.js';

const COLUMN = 200;
const ROW = 120;
const MARGIN = 20;
// A fortnight in quarter hours has fewer. Finding a grid among more would take seconds.
const MOST_GRID_CELLS = 1000;
const LOOKS = { confidence: 1, others: [], weak: '', stroke: 2, colour: [0, 0, 0] };

/** Lays cells out as a page, leaving out the rows and columns that no cell starts in. */
function pageOf(cells) {
  const used = (key) => sortedBy([...new Set(cells.map((cell) => cell[key]))], Number);
  const [columns, rows] = [used('column'), used('row')];
  const scale = (places, size) => {
    const indexes = new Map(places.map((place, index) => [place, index]));
    return (place) => (indexes.get(place) ?? places.filter((other) => other < place).length) * size;
  };
  const [x, y] = [scale(columns, COLUMN), scale(rows, ROW)];
  const boxes = cells.map(({ row, column, rowSpan = 1, columnSpan = 1 }) => ({
    x0: x(column),
    y0: y(row),
    x1: columnSpan > 1 ? x(column + columnSpan) : x(column) + COLUMN,
    y1: rowSpan > 1 ? y(row + rowSpan) : y(row) + ROW,
  }));
  const lines = cells.flatMap((source, cell) => {
    const texts = source.text
      .split(/[\r\n]+/)
      .map((text) => text.trim())
      .filter(Boolean);
    const { x0, x1, y0, y1 } = boxes[cell];
    const step = Math.min(MARGIN, (ROW - MARGIN) / texts.length);
    const top = (y0 + y1 - step * texts.length) / 2;
    const left = (x0 + x1 - COLUMN) / 2 + MARGIN;
    return texts.map((text, index) => ({
      ...LOOKS,
      text,
      cell,
      x0: left,
      x1: left + COLUMN - 2 * MARGIN,
      y0: top + step * index,
      y1: top + step * (index + 0.8),
    }));
  });
  const edges = (places, size) => [0, ...places.map((_, index) => (index + 1) * size)];
  const [width, height] = [columns.length * COLUMN, rows.length * ROW];
  const ruling = { x: edges(columns, COLUMN), y: edges(rows, ROW) };
  return {
    page: {
      width,
      height,
      toPhoto: [1 / width, 0, 0, 0, 1 / height, 0, 0, 0, 1],
      lines,
      cells: boxes,
      ruling,
      exact: true,
    },
    columns,
    rows,
  };
}

/**
 * The lessons in one sheet of a spreadsheet: a grid either way round, or a list with a lesson in
 * each row. `layout` is null where it is neither. For a list, and then too, `columns` says what each
 * was taken to hold; `roles`, by column number, overrides that and makes it a list.
 * @param {SheetCell[]} filled
 */
export function sheetToRows(filled, { roles } = {}) {
  const cells = filled.filter(({ text }) => text.trim());
  if (!cells.length) return { rows: [], warnings: [], periods: [], layout: null, columns: [] };
  const { page, columns, rows } = pageOf(cells);
  const byRow = groupBy(cells, ({ row }) => row);
  const isHeader = (row) =>
    byRow.get(row).filter(({ text }) => roleOfHeading(text)?.role).length > 1 &&
    !byRow.get(row).some(({ text }) => /^\d+$/.test(text.normalize('NFKC')));
  const list = {
    ...page,
    layout: 'list',
    columns: page.ruling.x,
    rows: page.ruling.y.slice(rows.slice(0, 10).findIndex(isHeader) + 1),
    roles: roles && columns.map((column) => roles[column]),
  };
  const asList = readTable(list);
  const grid =
    roles || cells.length > MOST_GRID_CELLS ? null : findTable(page, ['daysAcross', 'daysDown']);
  const placed = (reading) => reading.rows.filter(({ error }) => !error).length;
  const isList =
    !grid?.rows.length || placed(asList) * 2 >= Math.max(asList.rows.length + 1, placed(grid));
  const { rows: lessons, warnings, periods } = isList ? asList : grid;
  const understood = roles || placed({ rows: lessons }) > lessons.length / 2;
  return {
    rows: understood ? lessons.map(({ lines, box, textBox, ...row }) => row) : [],
    warnings: understood ? warnings : [],
    periods,
    layout: !understood ? null : isList ? 'list' : grid.table.layout,
    columns: isList
      ? (asList.columns ?? []).map((own) => ({ ...own, column: columns[own.column] }))
      : [],
  };
}
