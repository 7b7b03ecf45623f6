import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brief, emptyPage, lineAt } from '../testing/page.js';
import { rowsOfPage } from './index.js';

const read = (rows) =>
  rowsOfPage({
    ...emptyPage(),
    lines: rows.flatMap((cells, row) =>
      cells.flatMap((text, column) =>
        text ? [lineAt(text, 150 + column * 300, 50 + row * 50)] : [],
      ),
    ),
  });

test('a course list gives a row for each day that it names', () => {
  const rows = read([
    ['CS2110', 'Data Structures', 'Mon/Wed 10:00–11:15', 'Room 4'],
    ['PH1010', 'Ethics', 'TTh 1:00-2:15 PM', 'Room 9'],
  ]);
  assert.deepEqual(rows.map(brief), [
    '1 10:00-11:15 Data Structures',
    '2 13:00-14:15 Ethics',
    '3 10:00-11:15 Data Structures',
    '4 13:00-14:15 Ethics',
  ]);
  assert.deepEqual([rows[1].location, rows[1].doubts], ['Room 9', []]);
});

test('the heading picks the title, and one entry may hold several meetings or periods', () => {
  const rows = read([
    ['개설학과', '교과목명', '강의시간'],
    ['컴퓨터정보공학부', '자료구조', '화13:00-14:50 목9:00-9:50'],
    ['컴퓨터정보공학부', '채플', '금3,4'],
  ]);
  assert.deepEqual(rows.map(brief), [
    '2 13:00-14:50 자료구조',
    '4 09:00-09:50 자료구조',
    '5 p3-4 채플',
  ]);
});

test('days and periods may have columns of their own', () => {
  const rows = read([
    ['科目名', '曜日', '時限'],
    ['有機化学', '木', '2'],
    ['基礎ゼミ', '火', '4'],
  ]);
  assert.deepEqual(rows.map(brief), ['2 p4-4 基礎ゼミ', '4 p2-2 有機化学']);
});

test('an agenda takes its days from the headings above', () => {
  const rows = read([
    ['Monday'],
    ['9:00-10:00 Latin'],
    ['1:00-2:00 Art'],
    ['Friday'],
    ['9:30-11:00 Drama'],
  ]);
  assert.deepEqual(rows.map(brief), [
    '1 09:00-10:00 Latin',
    '1 13:00-14:00 Art',
    '5 09:30-11:00 Drama',
  ]);
});

test('a course with a time and no day is an error row', () => {
  const rows = read([
    ['Latin', 'Mon 9:00-10:00'],
    ['Drama', '11:00-12:00'],
    ['Music', 'Fri 9:00-10:00'],
  ]);
  assert.equal(rows.find(({ title }) => title === 'Drama').error, 'unreadableDay');
});
