import { CodedError } from '../errors.js';

// By a file's first bytes, one character each, less the zeros and the mark that UTF-16 or UTF-8 add.
const KINDS = [
  [/^\s*$/, 'emptyFile'],
  [/^%PDF/, 'pdfFile'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|.{1,4}ftyp)/s, 'pictureFile'],
  [/^\xd0\xcf\x11\xe0/, 'oldWorkbook'],
  [/^\s*<[!?a-z]/i, 'webPage'],
  [/^\s*BEGIN:/i, 'calendar'],
  [/^\s*(\{|\[\s*[{[\]])|"format":\s*"timetable-/, 'export'],
  [/^PK\x03\x04/, 'workbook'],
];
const READABLE = ['calendar', 'export', 'workbook', 'cells'];

/**
 * 'export', 'calendar', 'workbook' or 'cells', from the content alone, since chat apps rename
 * files. For what none of our readers takes, it throws an error that says what the file is.
 */
export function kindOfFile(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, 4096))
    .replace(/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)/, '')
    .replaceAll('\0', '');
  const kind = KINDS.find(([mark]) => mark.test(start))?.[1] ?? 'cells';
  if (!READABLE.includes(kind)) throw new CodedError(kind);
  return kind;
}
