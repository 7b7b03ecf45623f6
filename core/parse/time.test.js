import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { toClockText } from '../timetable/week.js';
import { parseTime } from './time.js';

const { times } = JSON.parse(
  readFileSync(new URL('../../fixtures/times-and-days.json', import.meta.url)),
);

const RELATIVES = {
  '00:00': ['midnight', '자정', '밤 12시', '午前0時', '12:00 AM', '0'],
  '01:00': ['새벽 1시', '밤 1시', '深夜1時', '1a'],
  '09:00': ['9h', "9 o'clock", 'nine', '아홉 시', '九時', '朝9時', '9시 정각', '0900 hrs'],
  '09:05': ['9시 5분', '9時5分', '9時05分', 'five past nine', '905'],
  '09:30': ['9 30', '9,30', '9;30', '9 : 30', '09:30:00', 'half past 9', '9시반', '九時半'],
  '09:45': ['quarter to ten', '九時四十五分', '9:45a.m.', 'AM 9:45'],
  '11:00': ['낮 11시', '열한 시', '十一時', '11 in the morning'],
  '11:45': ['quarter to 12 pm'],
  '12:00': ['정오', '正午', '12 noon', 'Midday', '오후 12시', '낮 12시', '열두시'],
  '13:00': ['낮 1시', '昼1時', '오후 13시', '오후 한 시', '1p'],
  '14:30': [
    '230pm',
    'PM2:30',
    '오후 2:30',
    '2:30 오후',
    '２：３０ ＰＭ',
    '14h30',
    '午後二時三十分',
  ],
  '19:00': ['저녁 7시', '夜7時', '7 in the evening', '7 at night'],
};

const UNREADABLE = [
  ...['24:01', '2460', '9:3', '9.5', '12345', '-9', '9:00-10:00', '9am pm', '오전 14시', 'am'],
  ...[
    '9시간',
    '9時間',
    '1時限',
    '30분',
    '반',
    '9반',
    'P3',
    'A1',
    'Period 3',
    '3rd',
    '1/2',
    '9'.repeat(1e6),
  ],
];

test('reads every time in the fixture', () => {
  for (const [text, minute] of times) assert.equal(parseTime(text), minute, text);
});

test('reads the other ways that people write a time', () => {
  for (const [clock, texts] of Object.entries(RELATIVES)) {
    for (const text of texts) assert.equal(toClockText(parseTime(text) ?? NaN), clock, text);
  }
});

test('does not guess at periods, lengths, ranges or slips', () => {
  for (const text of [...UNREADABLE, null, undefined]) assert.equal(parseTime(text), null, text);
});

test('reads back any minute as each language prints it', () => {
  const formats = ['en-US', 'en-GB', 'ko', 'ja'].flatMap((locale) =>
    ['h11', 'h12', 'h23'].map(
      (hourCycle) =>
        new Intl.DateTimeFormat(locale, { timeStyle: 'short', hourCycle, timeZone: 'UTC' }),
    ),
  );
  fc.assert(
    fc.property(fc.nat(1439), fc.constantFrom(...formats), (minute, format) => {
      assert.equal(parseTime(format.format(minute * 60_000)), minute);
    }),
    SEEDED,
  );
});

test('any text gives a minute of the day or null', () => {
  const piece = fc.constantFrom(...'0129:. 시時半十', 'pm', '밤', '낮', ' to ', 'half', '24');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 5 }), (text) => {
      const minute = parseTime(text);
      assert.ok(minute === null || (Number.isInteger(minute) && minute >= 0 && minute <= 1440));
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
