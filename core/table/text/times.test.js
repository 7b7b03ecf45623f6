import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toClockText } from '../../index.js';
import { readHeading, timesIn } from './times.js';

const clocks = (times) => times.map(({ minute }) => toClockText(minute)).join(' ');

test('headings give their period and times, also as OCR garbles them', () => {
  for (const [text, period, times] of [
    ['3교시 (10:40~11:30)', 3, '10:40 11:30'],
    ['1(09:00)', 1, '09:00'],
    ['第2限', 2, ''],
    ['5時間目', 5, ''],
    ['3・4', 3, ''],
    ['2じかんめ', 2, ''],
    ['Period 4', 4, ''],
    ['IV', 4, ''],
    ['9.10 to 10.00', null, '09:10 10:00'],
    ['11-12 pm', null, '11:00 12:00'],
    ['오후 2시~3시', null, '14:00 03:00'],
    ['0800', null, '08:00'],
    ['2120 PM', null, '14:20'],
    ['10:0010:5O', null, '10:00 10:50'],
    ['#108:00-08:45', 1, '08:00 08:45'],
    ['8h15 - 9h05', null, '08:15 09:05'],
    ['Lunch', null, ''],
  ]) {
    const heading = readHeading(text);
    assert.deepEqual([heading.period, clocks(heading.times)], [period, times], text);
  }
});

test('in a lesson, times are lifted out and room numbers are left alone', () => {
  const { times, rest } = timesIn('Yoga 9 - 10:30am');
  assert.deepEqual([clocks(times), rest], ['09:00 10:30', 'Yoga']);
  assert.deepEqual(timesIn('SSPA 1100'), { times: [], rest: 'SSPA 1100' });
});

test('a range may lack its colons, unless it is one of years', () => {
  assert.deepEqual(
    ['1400-1515', '2020-2025'].map((text) => clocks(timesIn(text).times)),
    ['14:00 15:15', ''],
  );
});
