import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { CodedError } from '../errors.js';
import { SHEET_LIMITS } from './limits.js';

// What Excel saves in our three languages.
const UNICODE = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE'];
const CODE_PAGES = ['EUC-KR', 'Shift_JIS', 'windows-1252', 'ISO-8859-1'];
const SURE = 80;
const SAMPLE_BYTES = 4096;

/** The text of `bytes`, or where the detector is not sure, each that it may be, likeliest first. */
export function possibleTexts(bytes) {
  // Plain letters tell nothing, and the detector is slow. UTF-16 has two bytes to a character.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 4) & ~1;
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).filter(
    ({ name, confidence }) =>
      UNICODE.includes(name) ? confidence >= SURE : CODE_PAGES.includes(name),
  );
  const texts = matches
    .slice(0, matches[0]?.confidence >= SURE ? 1 : undefined)
    .filter(({ confidence }) => confidence * 8 > matches[0].confidence)
    .map(({ name }) => legacyHookDecode(bytes, name))
    .filter((text) => !text.includes('\0'));
  if (!texts.length) throw new CodedError('unknownEncoding');
  return texts;
}

/** The cells of CSV, TSV or what a spreadsheet copies. */
export function cellsOfText(text) {
  const { data: rows } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimitersToGuess: ['\t', ';', ','],
    skipEmptyLines: 'greedy',
    preview: SHEET_LIMITS.rows + 1,
  });
  if (rows.length > SHEET_LIMITS.rows) throw new CodedError('sheetTooLarge');
  return rows.flatMap((texts, row) =>
    texts.flatMap((cell, column) => (cell.trim() ? [{ row, column, text: cell }] : [])),
  );
}
