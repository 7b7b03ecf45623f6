import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { CodedError } from '../errors.js';
import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';
import { SHEET_LIMITS } from './limits.js';

// Deflate grows a thousandfold at most, so one step passes the limit by 4 MB at most.
const STEP_BYTES = 4096;

function concat(chunks) {
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  chunks.reduce((offset, chunk) => (whole.set(chunk, offset), offset + chunk.length), 0);
  return whole;
}

/** The same workbook, uncompressed and with no pictures. SheetJS would unpack any amount. */
function unpack(bytes) {
  const parts = {};
  let [size, count] = [0, 0];
  const unzip = new Unzip((part) => {
    if (++count > SHEET_LIMITS.parts) throw new CodedError('sheetTooLarge');
    const chunks = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > SHEET_LIMITS.unpackedBytes) throw new CodedError('sheetTooLarge');
      chunks.push(chunk);
      if (isLast) parts[part.name] = concat(chunks);
    };
    if (/\.(xml|rels)$/i.test(part.name)) part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
  }
  return zipSync(parts, { level: 0 });
}

/** A time or a date is read from its number, whatever its format shows of it. */
function textOf({ t: type, v: value, w: shown, z: format }, { date1904 } = {}) {
  if (type === 'e') return '';
  if (type !== 'n' || !XLSX.SSF.is_date(format ?? '')) return String(shown ?? value ?? '');
  const codes = format.replace(/\[(?!h).*?\]|".*?"/g, '');
  const time =
    /h/i.test(codes) && toClockText(Math.round((value === 1 ? 1 : value % 1) * MINUTES_PER_DAY));
  if (time && !/[dy]/i.test(codes)) return time;
  // A grid's heading shows its weekday, which the grid is found by.
  if (!/(?<!d)dd?(?!d)/i.test(codes)) return shown ?? '';
  const date = XLSX.SSF.format(/ddd|aaa/i.test(codes) ? 'ddd yyyy-mm-dd' : 'yyyy-mm-dd', value, {
    date1904,
  });
  return time ? `${date} ${time}` : date;
}

function cellsOf(sheet, properties) {
  const merges = new Map(
    (sheet['!merges'] ?? []).map((range) => [XLSX.utils.encode_cell(range.s), range]),
  );
  return Object.keys(sheet)
    .filter((address) => !address.startsWith('!'))
    .map((address) => {
      const start = XLSX.utils.decode_cell(address);
      const end = merges.get(address)?.e ?? start;
      return {
        row: start.r,
        column: start.c,
        rowSpan: end.r - start.r + 1,
        columnSpan: end.c - start.c + 1,
        text: textOf(sheet[address], properties),
      };
    })
    .filter(({ text }) => text.trim());
}

/** Each visible sheet's `name` and `cells`. A formula gives the value that was saved with it. */
export function sheetsOfWorkbook(bytes) {
  try {
    const book = XLSX.read(unpack(bytes), {
      type: 'array',
      cellFormula: false,
      cellHTML: false,
      cellNF: true,
    });
    return book.SheetNames.filter((name, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map(
      (name) => ({ name, cells: cellsOf(book.Sheets[name], book.Workbook?.WBProps) }),
    );
  } catch (error) {
    throw error instanceof CodedError ? error : new CodedError('damagedWorkbook');
  }
}
