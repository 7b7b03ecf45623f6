import { readCells } from './cells.js';
import { sheetsWithLessons } from './lessons.js';

/**
 * The lessons in CSV, TSV or XLSX bytes, or in pasted text: what `sheetToRows` finds in the sheet
 * that has most. `sheets` holds that for every filled sheet, with its `name` and `cells`.
 */
export function readSheet(content, options) {
  const sheets = sheetsWithLessons(readCells(content), options);
  const { name, cells, ...best } = sheets.reduce((most, sheet) =>
    sheet.rows.length > most.rows.length ? sheet : most,
  );
  return { ...best, sheets };
}
