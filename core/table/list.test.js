import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brief, plainPage, lineAt, stackAt, rowsOfPage, tablePage } from './testing/page.js';

const read = (rows) =>
  rowsOfPage({
    ...plainPage(),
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

test('a column of days that repeat or are out of order is a list, not a grid', () => {
  const rows = read([
    ['曜日・時限', '授業科目名', '教員', '教室'],
    ['月曜2限', '熱力学', '三浦誠', 'A301'],
    ['火曜5限', '有機化学', '森健太', 'A301'],
    ['水曜4限', '民法', '三浦誠', 'A302'],
    ['火曜1限', '統計学', '森健太', 'A303'],
  ]);
  assert.deepEqual(rows.map(brief), [
    '1 p2-2 熱力学',
    '2 p1-1 統計学',
    '2 p5-5 有機化学',
    '3 p4-4 民法',
  ]);
});

test('periods that follow on are one lesson, and days may be spelt out in full', () => {
  assert.deepEqual(
    read([
      ['자료구조', '화5,화6'],
      ['채플', '금2,금4'],
    ]).map(brief),
    ['2 p5-6 자료구조', '5 p2-2 채플', '5 p4-4 채플'],
  );
  assert.deepEqual(
    read([
      ['Ethics', 'Tuesday, Thursday', '10:00', '11:15'],
      ['Latin', 'Friday', '09:30', '10:45'],
    ]).map(brief),
    ['2 10:00-11:15 Ethics', '4 10:00-11:15 Ethics', '5 09:30-10:45 Latin'],
  );
});

test('a day in a merged cell names the lessons beside it, also those above its middle', () => {
  const lessons = ['9:00-10:00', '10:00-11:00', '11:00-12:00'];
  const day = (name, titles) =>
    titles.map((title, index) => [index ? '^' : name, lessons[index], title]);
  const rows = rowsOfPage(
    tablePage([
      ...day('Monday', ['Art', 'Latin', 'Music']),
      ...day('Tuesday', ['Drama', 'Maths', 'Yoga']),
    ]),
  );
  assert.deepEqual(
    rows.map(({ day, title }) => `${day} ${title}`),
    ['1 Art', '1 Latin', '1 Music', '2 Drama', '2 Maths', '2 Yoga'],
  );
});

test('an agenda may date its headings, and print each end under its start', () => {
  const lesson = (start, end, title, y) => [
    ...stackAt([start, end], 40, y),
    ...stackAt([title, 'Room 4'], 160, y),
  ];
  const lines = [
    lineAt('Monday, 9 September', 100, 20),
    ...lesson('09:00', '10:30', 'Latin', 80),
    ...lesson('12:00', '13:30', 'Drama', 150),
    lineAt('Tuesday, 10 September', 100, 220),
    ...lesson('11:00', '12:00', 'Music', 280),
  ];
  assert.deepEqual(rowsOfPage({ ...plainPage(), lines }).map(brief), [
    '1 09:00-10:30 Latin',
    '1 12:00-13:30 Drama',
    '2 11:00-12:00 Music',
  ]);
});

test('a title may share its line with the days and times', () => {
  const rows = read([['Game Design - Mon/Wed 1:00-2:15 PM'], ['Art & Craft - Fri 9:00-10:15 AM']]);
  assert.deepEqual(rows.map(brief), [
    '1 13:00-14:15 Game Design',
    '3 13:00-14:15 Game Design',
    '5 09:00-10:15 Art & Craft',
  ]);
});

test('a receipt with opening hours, and a list of chats, are no timetable', () => {
  assert.deepEqual(
    read([
      ['Wed 06 Jan', '12:45'],
      ['Milk', '2.10'],
      ['Bread', '1.45'],
      ['Open Mon-Sat 8:00-20:00'],
    ]),
    [],
  );
  assert.deepEqual(
    read([
      ['Mum', 'Mon 18:02'],
      ['Alex', 'Tue 09:17'],
      ['Sam', 'Tue 21:40'],
      ['Dentist', 'Wed 11:31'],
    ]),
    [],
  );
});
