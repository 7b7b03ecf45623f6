import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sheetToRows } from './sheet.js';
import { brief } from './testing/page.js';

const cellsOf = (rows, spans = {}) =>
  rows.flatMap((texts, row) =>
    texts.map((text, column) => ({ row, column, text, ...spans[text] })),
  );
const read = (rows, options) => sheetToRows(cellsOf(rows), options);

test('a grid may have a title, empty rows, merged cells and several lines in a cell', () => {
  const rows = [
    ['Spring term'],
    [],
    ['', 'Monday', 'Tuesday', 'Wednesday'],
    ['9:00-10:00', 'Art\r\nRoom 4\r\nMr Evans', '', 'Latin'],
    ['10:00-11:00', '', 'Music', ''],
  ];
  const sheet = sheetToRows(cellsOf(rows, { Latin: { rowSpan: 2 } }));
  assert.deepEqual(sheet.rows.map(brief), [
    '1 09:00-10:00 Art',
    '2 10:00-11:00 Music',
    '3 09:00-11:00 Latin',
  ]);
  assert.deepEqual(
    [sheet.layout, sheet.rows[0].location, sheet.rows[0].teacher],
    ['daysAcross', 'Room 4', 'Mr Evans'],
  );
});

test('days may run down with no periods named, and an arrow lengthens a lesson', () => {
  const { rows } = read([
    ['월', '국어', '━▷', '수학'],
    ['화', '영어', '과학', '체육'],
  ]);
  assert.deepEqual(rows.slice(0, 3).map(brief), ['1 p1-2 국어', '1 p3-3 수학', '2 p1-1 영어']);
});

test('a room in the row under each subject belongs to it', () => {
  const { rows } = read([
    ['', '月', '火'],
    ['1限', '国語', '数学'],
    ['', 'A101', 'A102'],
    ['2限', '英語', '理科'],
    ['', 'B201', 'B202'],
    ['3限', '体育', '音楽'],
    ['', 'C301', 'C302'],
  ]);
  assert.deepEqual(rows.map(({ title, location }) => title + location).slice(0, 3), [
    '国語A101',
    '英語B201',
    '体育C301',
  ]);
});

test('a list takes its columns from its headings, and its text as it was typed', () => {
  const { rows, layout } = read([
    ['Module code', 'Module title', 'Day', 'Start', 'End', 'Duration', 'Staff', 'Room'],
    ['CS1', 'Sclence (Lab 2)', 'Tue', '9:00', '10:30', '1:30', 'A. Khan', 'B4'],
    ['CS2', '.NET', 'Mon/Wed', '2:00 PM', '3:00 PM', '1:00', '', ''],
  ]);
  assert.deepEqual(rows.map(brief), [
    '1 14:00-15:00 .NET',
    '2 09:00-10:30 Sclence (Lab 2)',
    '3 14:00-15:00 .NET',
  ]);
  assert.deepEqual([layout, rows[1].teacher, rows[1].location], ['list', 'A. Khan', 'B4']);
});

test('columns without headings are guessed, and the person may say otherwise', () => {
  const list = [
    ['月', '１', '歴史総合', '歴史'],
    ['月', '２', '生物基礎', '生基'],
    ['火', '１', '家庭基礎', '家'],
  ];
  const { rows, columns } = read(list);
  assert.deepEqual(
    [brief(rows[1]), columns[2].role, columns[2].guessed],
    ['1 p2-2 生物基礎', 'title', true],
  );
  assert.equal(
    brief(read(list, { roles: { 0: 'day', 1: 'period', 3: 'title' } }).rows[1]),
    '1 p2-2 生基',
  );
});

test('numbered days and periods are guessed under headings in another language', () => {
  const { rows, columns } = read([
    ['Fach', 'Stunde', 'Tag'],
    ['Mathe', '8', '1'],
    ['Kunst', '2', '5'],
  ]);
  assert.deepEqual(rows.map(brief), ['1 p8-8 Mathe', '5 p2-2 Kunst']);
  assert.deepEqual([columns[2].role, columns[2].guessed], ['day', true]);
});

test('columns may come in any order, in a list and in a grid', () => {
  const list = [
    ['Room', 'End', 'Start', 'Day', 'Subject'],
    ['M12', '09:50', '09:00', 'T', 'Maths'],
    ['M12', '10:50', '10:00', '5', 'Art'],
  ];
  assert.deepEqual(read(list).rows.map(brief), ['2 09:00-09:50 Maths', '5 10:00-10:50 Art']);
  const grid = [
    ['금', '수', '월', ''],
    ['국어', '수학', '영어', '1교시'],
    ['체육', '', '', '2교시'],
  ];
  assert.deepEqual(read(grid).rows.map(brief), [
    '1 p1-1 영어',
    '3 p1-1 수학',
    '5 p1-1 국어',
    '5 p2-2 체육',
  ]);
});

test('a sheet that is no timetable gives no rows and no layout', () => {
  for (const rows of [
    [],
    [
      ['Name', 'Mark'],
      ['Ana', '71'],
      ['Tom', '64'],
    ],
  ]) {
    assert.deepEqual([read(rows).rows, read(rows).layout], [[], null]);
  }
});
