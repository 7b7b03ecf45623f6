import { CodedError } from '../errors.js';
import { kindOfFile } from '../timetable/fileKind.js';
import { LIMITS } from '../timetable/limits.js';
import { SHEET_LIMITS } from './limits.js';
import { cellsOfText, possibleTexts } from './text.js';
import { sheetsOfWorkbook } from './workbook.js';

const sheetsOfText = (text) => [{ name: '', cells: cellsOfText(text) }];

function withinLimits(sheets) {
  const filled = sheets.filter(({ cells }) => cells.length);
  if (!filled.length) throw new CodedError('emptyFile');
  const count = filled.reduce((sum, { cells }) => sum + cells.length, 0);
  if (count > SHEET_LIMITS.cells) throw new CodedError('sheetTooLarge');

  return filled.map(({ name, cells }) => ({
    name,
    cells: cells.map((cell) => ({ ...cell, text: cell.text.slice(0, SHEET_LIMITS.cellLength) })),
  }));
}

/**
 * For each way to read CSV, TSV or XLSX bytes or pasted text, its filled sheets as `{ name, cells }`.
 * Only a CSV of unsure encoding has several. The app loads this module alone, so it must not import
 * core/table: see app/deferred.js.
 */
export function readCells(content) {
  if ((content.byteLength ?? content.length) > LIMITS.fileBytes)
    throw new CodedError('fileTooLarge');
  if (typeof content === 'string') return [withinLimits(sheetsOfText(content))];
  const bytes = new Uint8Array(content);
  if (kindOfFile(bytes) === 'workbook') return [withinLimits(sheetsOfWorkbook(bytes))];
  return possibleTexts(bytes).map(sheetsOfText).map(withinLimits);
}
