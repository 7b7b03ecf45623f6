import { CodedError } from '../errors.js';
import { sheetToRows } from '../table/index.js';
import { kindOfFile } from '../timetable/fileKind.js';
import { LIMITS } from '../timetable/limits.js';
import { SHEET_LIMITS } from './limits.js';
import { cellsOfText, decodeCells } from './text.js';
import { sheetsOfWorkbook } from './workbook.js';

function sheetsOf(content) {
  if (typeof content === 'string') return [{ name: '', cells: cellsOfText(content) }];
  const bytes = new Uint8Array(content);
  return kindOfFile(bytes) === 'workbook' ? sheetsOfWorkbook(bytes) : sheetsOf(decodeCells(bytes));
}

/**
 * The lessons in CSV, TSV or XLSX bytes, or in pasted text: what `sheetToRows` finds in the sheet
 * that has most. `sheets` holds that for every filled sheet, with its `name` and `cells`.
 */
export function readSheet(content) {
  if ((content.byteLength ?? content.length) > LIMITS.fileBytes)
    throw new CodedError('fileTooLarge');
  const filled = sheetsOf(content).filter(({ cells }) => cells.length);
  if (!filled.length) throw new CodedError('emptyFile');
  const count = filled.reduce((sum, { cells }) => sum + cells.length, 0);
  if (count > SHEET_LIMITS.cells) throw new CodedError('sheetTooLarge');

  const sheets = filled.map(({ name, cells: whole }) => {
    const cells = whole.map((cell) => ({
      ...cell,
      text: cell.text.slice(0, SHEET_LIMITS.cellLength),
    }));
    return { name, cells, ...sheetToRows(cells) };
  });
  const { name, cells, ...best } = sheets.reduce((most, sheet) =>
    sheet.rows.length > most.rows.length ? sheet : most,
  );
  return { ...best, sheets };
}
