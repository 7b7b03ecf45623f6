import { CodedError } from '../errors.js';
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
 * `{ name, cells }` for each filled sheet of CSV, TSV or XLSX bytes, or of pasted text. The app loads
 * this module alone, so it must not import core/table: see app/deferred.js.
 */
export function readCells(content) {
  if ((content.byteLength ?? content.length) > LIMITS.fileBytes)
    throw new CodedError('fileTooLarge');
  const filled = sheetsOf(content).filter(({ cells }) => cells.length);
  if (!filled.length) throw new CodedError('emptyFile');
  const count = filled.reduce((sum, { cells }) => sum + cells.length, 0);
  if (count > SHEET_LIMITS.cells) throw new CodedError('sheetTooLarge');

  return filled.map(({ name, cells }) => ({
    name,
    cells: cells.map((cell) => ({ ...cell, text: cell.text.slice(0, SHEET_LIMITS.cellLength) })),
  }));
}
