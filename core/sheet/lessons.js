import { sheetToRows } from '../table/sheet.js';

const hasLessons = (sheets) => sheets.some(({ rows }) => rows.length);

/**
 * What `readCells` gives, with what `sheetToRows` finds in each sheet. A way of reading that gives no
 * lessons is left out if another does.
 */
export function sheetsWithLessons(ways, options) {
  const read = ways.map((sheets) =>
    sheets.map((sheet) => ({ ...sheet, ...sheetToRows(sheet.cells, options) })),
  );
  return read.some(hasLessons) ? read.filter(hasLessons) : read;
}
