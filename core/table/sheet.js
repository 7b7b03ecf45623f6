import { groupBy } from '../collections.js';
import { sortedBy } from '../numbers.js';
import { hasManyDates, takeDates, withDates } from '../sheet/listDates.js';
import { withTypedTimes } from '../sheet/shifts.js';
import { findTable } from './findTable.js';
import { roleOfHeading } from './headings/roles.js';
import { readTable } from './rows.js';

const COLUMN = 200;
const ROW = 120;
const MARGIN = 20;
// A fortnight in quarter hours has fewer. Finding a grid among more would take seconds.
const MOST_GRID_CELLS = 1000;
const MOST_PERIODS = 16;
const TIME_ROLES = ['start', 'end', 'time'];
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

const isNumber = ({ text }) => /^\d+$/.test(text.normalize('NFKC').trim());
const nothingRead = () => ({ rows: [], warnings: [], periods: [], layout: null, columns: [] });
const placedIn = (rows) => rows.filter(({ error }) => !error).length;

/** The row of a list's headings, or -1. One in another language is a full row with no digit. */
function headerRowOf(cells) {
  const rows = sortedBy([...groupBy(cells, ({ row }) => row).values()], ([{ row }]) => row).slice(
    0,
    10,
  );
  const isKnown = (own) =>
    own.filter(({ text }) => roleOfHeading(text)?.role).length > 1 && !own.some(isNumber);
  const hasDigit = (own) => own.some(({ text }) => /\d/.test(text.normalize('NFKC')));
  const first = rows.findIndex((own) => own.length > 2 && hasDigit(own));
  const unknown = rows[first - 1]?.length >= rows[first]?.length ? rows[first - 1] : undefined;
  return (rows.find(isKnown) ?? unknown)?.[0].row ?? -1;
}

/** Timetabling programs number both days and periods. Of two such columns, the days end sooner. */
function rolesWithNumberedDays(body, columns) {
  const byColumn = groupBy(body, ({ column }) => column);
  const highest = ({ column }) =>
    byColumn.get(column).reduce((most, { text }) => Math.max(most, text.normalize('NFKC')), 0);
  const numbered = columns.filter(
    ({ column, role, guessed }) => (guessed || !role) && byColumn.get(column)?.every(isNumber),
  );
  const [day, period] = sortedBy(numbered, highest);
  if (!day || highest(day) > 7 || columns.some(({ role }) => role === 'day')) return null;
  const kept = columns.filter((own) => !numbered.includes(own));
  return {
    ...Object.fromEntries(kept.map(({ column, role }) => [column, role])),
    ...(period && highest(period) <= MOST_PERIODS && { [period.column]: 'period' }),
    [day.column]: 'day',
  };
}

function readAsList(filled, { roles, ...answers }) {
  const headerRow = headerRowOf(filled);
  const { cells, printed, roles: dateRoles } = takeDates(filled, headerRow, roles);
  const { page, columns, rows } = pageOf(cells);
  const first = rows.indexOf(headerRow) + 1;
  const byRow = groupBy(cells, ({ row }) => row);
  function readWith(chosen) {
    const reading = readTable({
      ...page,
      layout: 'list',
      columns: page.ruling.x,
      rows: page.ruling.y.slice(first),
      roles: chosen && columns.map((column) => chosen[column]),
      keepsRecords: printed.size > 0,
    });
    const timeColumns = TIME_ROLES.map(
      (role) => columns[reading.columns?.find((own) => own.role === role)?.column],
    );
    const listed = reading.rows.map(({ record, ...row }) => {
      const titleCell = cells[page.lines[row.lines[0]]?.cell];
      const sheetRow = rows[first + record] ?? titleCell?.row;
      const texts = timeColumns.map(
        (place) => byRow.get(sheetRow)?.find(({ column }) => column === place)?.text,
      );
      return { ...withTypedTimes(row, texts), ...(printed.size && { record: sheetRow }) };
    });
    const dated = printed.size ? withDates(listed, printed, answers) : { rows: listed };
    // Counted before dated rows are folded, and whichever way round their dates are read.
    const isPlaced = ({ error, start, period }) => !error || (printed.size && (start || period));
    return {
      ...reading,
      ...dated,
      // The reader misses the days that only the dates give.
      warnings: reading.warnings.filter((code) => !printed.size || code !== 'weakLayout'),
      layout: 'list',
      found: reading.rows.length,
      placed: reading.rows.filter(isPlaced).length,
      columns: (reading.columns ?? []).map((own) => ({
        ...own,
        column: columns[own.column],
        role: own.role ?? dateRoles[columns[own.column]] ?? null,
      })),
    };
  }
  const plain = readWith(roles);
  const body = cells.filter(({ row }) => row > headerRow);
  const numbered = !roles && rolesWithNumberedDays(body, plain.columns);
  if (!numbered) return plain;
  const guess = readWith(numbered);
  if (guess.placed / guess.found <= plain.placed / plain.found || !guess.placed) return plain;
  return { ...guess, columns: guess.columns.map((own) => ({ ...own, guessed: true })) };
}

function readAsGrid(cells) {
  const grid = findTable(pageOf(cells).page, ['daysAcross', 'daysDown']);
  if (!grid?.rows.length) return null;
  const { rows, table } = grid;
  return { ...grid, layout: table.layout, found: rows.length, placed: placedIn(rows), columns: [] };
}

/**
 * The lessons in one sheet of a spreadsheet: a grid either way round, or a list with a lesson in
 * each row. `layout` is null where it is neither. For a list, and then too, `columns` says what each
 * was taken to hold; `roles`, by column number, overrides that and makes it a list. The other
 * options, and any `question`, are those of `withDates`.
 * @param {SheetCell[]} filled
 */
export function sheetToRows(filled, options = {}) {
  const cells = filled.filter(({ text }) => text.trim());
  if (!cells.length) return nothingRead();
  const list = readAsList(cells, options);
  const grid = options.roles || cells.length > MOST_GRID_CELLS ? null : readAsGrid(cells);
  const isList = !grid || list.placed * 2 >= Math.max(list.found + 1, grid.placed);
  if (!isList && hasManyDates(cells)) return { ...nothingRead(), problem: 'datedGrid' };
  const { rows, warnings, periods, layout, columns, question, found, placed } = isList
    ? list
    : grid;
  if (!options.roles && placed <= found / 2) return { ...nothingRead(), periods, columns };
  return {
    rows: rows.map(({ lines, box, textBox, ...row }) => row),
    warnings,
    periods,
    layout,
    columns,
    question,
  };
}
