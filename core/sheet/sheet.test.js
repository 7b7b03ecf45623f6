import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { toUint8Array } from 'js-base64';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinSheets, missingRoles } from './answers.js';
import { readSheet } from './index.js';

const lessonsIn = ({ rows }) =>
  rows
    .map(
      ({ day, start, end, period, title }) =>
        `${day} ${start ? `${start}-${end}` : period} ${title}`,
    )
    .sort();
const read = (content) => lessonsIn(readSheet(content));

function workbook(sheets) {
  const book = XLSX.utils.book_new();
  for (const [name, { rows, ...rest }] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(book, Object.assign(XLSX.utils.aoa_to_sheet(rows), rest), name);
  }
  return new Uint8Array(XLSX.write(book, { type: 'array' }));
}

const LIST = [
  ['Subject', 'Day', 'Start', 'End'],
  ['Maths', 'Monday', '9:00', '9:50'],
  ['Art', 'Tuesday', '13:00', '14:30'],
];
const LESSONS = ['1 09:00-09:50 Maths', '2 13:00-14:30 Art'];
const joined = (rows, delimiter) => rows.map((row) => row.join(delimiter)).join('\r\n');

test('a list reads the same with any delimiter, a title, empty rows and mixed line ends', () => {
  for (const delimiter of [',', ';', '\t']) {
    const text = `My term\n\n${joined([...LIST, ['', '', '', '']], delimiter)}\n`;
    assert.deepEqual(read(text), LESSONS);
    assert.deepEqual(read(strToU8(`\ufeff${text}`)), LESSONS);
  }
});

test('CSV reads as Korean, Japanese and Western Excel save it, and as UTF-16', () => {
  const files = {
    '1 1,1 국어': 'LL/5LMitLLz2DQoxsbO9wyyxub7uLLz2x9Asv7W+7g0KMrGzvcMsu+fIuCyw+sfQLMC9vscNCg==',
    '1 1,1 国語': 'LIyOLInOLJCFDQoxjMAsjZGM6iyQlIp3LIlwjOoNCjKMwCyO0InvLJedicgsibmKeQ0K',
    '1 09:00-09:50 Français':
      'U3ViamVjdCxEYXksVGltZQ0KRnJhbudhaXMsTW9uLDk6MDCWOTo1MA0KTWF0aHMsVHVlLDk6MDCWOTo1MA0K',
    '1 1,1 数学': '//7Ree52CQDcZuVlCQBCZlCWDQAKAHBlZlsJAAhnCQAxAA0ACgDxgp6KCQBrcAkAMgANAAoA',
  };
  for (const [first, base64] of Object.entries(files))
    assert.equal(read(toUint8Array(base64))[0], first);
});

test('one Korean word is enough to tell the encoding by', () => {
  const korean = [0xb1, 0xb9, 0xbe, 0xee];
  const bytes = new Uint8Array([...strToU8('Day,Time,Subject\nMon,9:00-9:50,'), ...korean]);
  assert.equal(readSheet(bytes).rows[0].title, '국어');
});

test('a date value is read as that date in any format, and still heads a grid', () => {
  const date = (z, days = 0) => ({ t: 'n', v: 46_419 + days, z });
  for (const format of ['m/d/yy', 'dd/mm', 'm"月"d"日"', 'ddd d']) {
    const rows = [
      ['Subject', 'Date', 'Time'],
      ['Art', date(format), '9:00-9:50'],
    ];
    assert.equal(readSheet(workbook({ List: { rows } })).rows[0].date, '2027-02-01');
  }
  const rows = [
    ['', ...[0, 1, 2].map((days) => date('ddd d mmm', days))],
    ['9:00-10:00', 'Physics', 'Art', 'Music'],
    ['10:00-11:00', 'Latin', 'Maths', 'Drama'],
  ];
  assert.equal(read(workbook({ Grid: { rows } })).at(-1), '3 10:00-11:00 Drama');
});

test('a merged cell gives a lesson its length', () => {
  const rows = [
    ['Autumn term'],
    [],
    ['', 'Monday', 'Tuesday', 'Wednesday'],
    ['9:00-10:00', 'Physics', 'Art', 'Music'],
    ['10:00-11:00', '', 'Maths', 'Drama'],
  ];
  const lessons = read(workbook({ Grid: { rows, '!merges': [XLSX.utils.decode_range('B4:B5')] } }));
  assert.deepEqual([lessons[0], lessons.length], ['1 09:00-11:00 Physics', 5]);
});

test('a time value is read as that time in any format, and a formula only as its saved text', () => {
  const time = (hours, z) => ({ t: 'n', v: hours / 24, z });
  const rows = [
    LIST[0],
    [
      { t: 's', v: 'Maths', f: 'A1&B1' },
      'Monday',
      time(9, 'h:mm:ss'),
      time(9 + 5 / 6, 'h"時"mm"分"'),
    ],
    ['Art', 'Tuesday', time(13, 'h:mm AM/PM'), time(46_000 * 24 + 14.5, 'hh:mm')],
  ];
  assert.deepEqual(read(workbook({ List: { rows } })), LESSONS);
});

test('of several sheets the fullest is read, and all can be joined as weeks A and B', () => {
  const reading = readSheet(
    workbook({
      Notes: { rows: [['Bring a pen']] },
      'Week A': { rows: LIST.slice(0, 2) },
      'Week B': { rows: LIST },
    }),
  );
  assert.deepEqual(lessonsIn(reading), LESSONS);
  assert.deepEqual(
    joinSheets(reading.sheets).rows.map(({ week }) => week),
    [1, 2, 2],
  );
});

test('a list needs a subject, a day and a time', () => {
  assert.deepEqual(missingRoles(['location']), ['title', 'day', 'start']);
  assert.deepEqual(missingRoles(['title', 'day', 'period']), []);
});

function withSheetXml(change) {
  const parts = unzipSync(workbook({ List: { rows: LIST } }));
  const sheet = new TextDecoder().decode(parts['xl/worksheets/sheet1.xml']);
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(change(sheet)) }, { level: 1 });
}

test('a sheet that only claims a million rows is read', () => {
  assert.deepEqual(read(withSheetXml((xml) => xml.replace('A1:D3', 'A1:XFD1048576'))), LESSONS);
});

const skip = globalThis.HermesInternal && 'packing its 17 MB input takes too long';

test('a million empty rows that are written out are refused', { skip }, () => {
  const padded = withSheetXml((xml) =>
    xml.replace('</sheetData>', `${'<row r="9"></row>'.repeat(1e6)}</sheetData>`),
  );
  assert.throws(() => readSheet(padded), { code: 'sheetTooLarge' });
});

test('a file that cannot be read is refused with its cause', () => {
  const whole = workbook({ List: { rows: LIST } });
  const cases = [
    ['emptyFile', new Uint8Array()],
    ['emptyFile', ',,\n,,'],
    ['damagedWorkbook', whole.subarray(0, 900)],
    ['damagedWorkbook', zipSync({ 'word/document.xml': strToU8('<w/>') })],
    ['unknownEncoding', new Uint8Array(300).map((_, index) => index * 37)],
    ['sheetTooLarge', 'a,b\n'.repeat(20_001)],
    ['fileTooLarge', new Uint8Array(6e6)],
  ];
  for (const [code, content] of cases) assert.throws(() => readSheet(content), { code });
});
