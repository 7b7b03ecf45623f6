import { TextDecoder, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { CodedError } from '../errors.js';
import { SHEET_LIMITS } from './limits.js';

// The detector uses the global one, which on a phone knows only UTF-8.
if (globalThis.HermesInternal) globalThis.TextDecoder = TextDecoder;

// What Excel saves in our three languages, by the detector's name and the decoder's.
const ENCODINGS = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'UTF-8-SIG': 'utf-8',
  'UTF-16': 'utf-16le',
  'Windows-1252': 'windows-1252',
  CP949: 'euc-kr',
  CP932: 'shift_jis',
};

export function decodeCells(bytes) {
  const { encoding } = detect(bytes, { detectEncodings: Object.keys(ENCODINGS) });
  if (!ENCODINGS[encoding]) throw new CodedError('unknownEncoding');
  return legacyHookDecode(bytes, ENCODINGS[encoding]);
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
