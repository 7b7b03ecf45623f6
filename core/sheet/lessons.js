import { sheetToRows } from '../table/sheet.js';

/** Each sheet that `readCells` gives, with what `sheetToRows` finds in it. */
export const sheetsWithLessons = (sheets, options) =>
  sheets.map((sheet) => ({ ...sheet, ...sheetToRows(sheet.cells, options) }));
