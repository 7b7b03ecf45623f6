import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonsOf } from '../lessons/lessons.js';
import { stackAt } from '../testing/page.js';

const small = { size: 11 };

/** The lessons of a page with these cells. */
const readCells = (cells, width = 130) =>
  lessonsOf(
    cells.map((texts) => ({
      lines: stackAt(texts, width / 2, 60),
      box: { x0: 0, x1: width, y0: 0, y1: 120 },
      days: [],
      when: { start: null },
    })),
    { lines: [] },
  );

function read(texts, width) {
  const [lesson] = readCells([texts], width);
  return lesson ? [lesson.title, lesson.location] : null;
}

test('wrapped lines are rejoined, with a space only between Latin words', () => {
  assert.deepEqual(read(['Signals and', 'Systems', ['B204', small]]), [
    'Signals and Systems',
    'B204',
  ]);
  assert.deepEqual(read(['인터넷프로토', '콜', ['공학관 310', small]], 104), [
    '인터넷프로토콜',
    '공학관 310',
  ]);
  assert.deepEqual(read(['オブジェクト指', '向演習'], 120), ['オブジェクト指向演習', '']);
  assert.deepEqual(read(['図', '工'], 60), ['図工', '']);
});

test('teachers, rooms and codes in the same type are not part of the title', () => {
  assert.deepEqual(read(['Geography', 'Mr Evans', 'Room 12']), ['Geography', 'Room 12']);
  assert.deepEqual(read(['Maths (Mr Evans)'], 200), ['Maths', '']);
  assert.deepEqual(read(['Genetics | EB 301'], 200), ['Genetics', 'EB 301']);
  assert.equal(read(['창업과혁신', '황보라(E8-203)'], 90)[0], '창업과혁신');
  assert.deepEqual(read(['수학/302호']), ['수학', '302호']);
  assert.deepEqual(read(['운영체제(CE)']), ['운영체제(CE)', '']);
  assert.deepEqual(read(['회계원리', '김민수', '302호'], 80), ['회계원리', '302호']);
  assert.deepEqual(read(['58589', '確率統計', '2.0単位', '201教室']), ['確率統計', '201教室']);
  assert.deepEqual(
    read([
      ['Lab 2', small],
      ['Chem', { size: 24 }],
    ]),
    ['Chem', 'Lab 2'],
  );
});

test('a dash, a number or a word for "free" is an empty cell', () => {
  for (const text of ['-', '12', 'Free Period', '+ Add', '공강', '未登録', '授業を追加'])
    assert.equal(read([text]), null, text);
});

test('tags, labels, furigana and a code above a bold name are passed over', () => {
  for (const [texts, title] of [
    [['[전선]', '유체역학', 'CSE3996-01'], '유체역학'],
    [['Subject: Latin', 'Teacher: A. Khan'], 'Latin'],
    [[['おんがく', { size: 9 }], '音楽'], '音楽'],
    [['CS465', ['Data Mining', { stroke: 2.6 }]], 'Data Mining'],
    [['Seminar', ['Game Design', { stroke: 2.6 }]], 'Game Design'],
    [['MA102 (L101)'], 'MA102'],
  ]) {
    assert.equal(read(texts, 200)[0], title);
  }
});

test('a level that wraps to a line of its own stays in the title', () => {
  assert.equal(read(['中国語初級', ['1', { size: 19 }]], 90)[0], '中国語初級1');
  assert.equal(read(['線形代数学', ['1', { x0: 44, x1: 46 }]], 90)[0], '線形代数学I');
});

test('a title is doubted when another line looks more like one', () => {
  const isDoubted = (texts) => Boolean(readCells([texts], 400)[0].doubted);
  assert.deepEqual(
    [
      ['CS465', 'Game Design'],
      ['CS465', 'Room 4'],
    ].map(isDoubted),
    [true, false],
  );
});

test('a teacher or a room may come first, or be glued to the title', () => {
  const fields = (texts) =>
    readCells([texts], 260).map(({ title, teacher, location }) => [title, teacher, location]);
  for (const [texts, expected] of [
    [
      ['Mr Evans', 'Geography'],
      ['Geography', 'Mr Evans', ''],
    ],
    [['Mr Evans Geography'], ['Geography', 'Mr Evans', '']],
    [
      ['B204', 'Geography', 'Ms Patel'],
      ['Geography', 'Ms Patel', 'B204'],
    ],
    [['Geography B204'], ['Geography', '', 'B204']],
    [
      ['Study Hall', 'Ms Patel', 'Room 4'],
      ['Study Hall', 'Ms Patel', 'Room 4'],
    ],
    [['수학 김민수'], ['수학', '김민수', '']],
    [['Music: Mr Evans: Room 4'], ['Music', 'Mr Evans', 'Room 4']],
  ]) {
    assert.deepEqual(fields(texts), [expected]);
  }
});

test('the pattern of the page labels the lines that say nothing by themselves', () => {
  const lessons = readCells(
    [
      ['Mr Evans', 'Geography'],
      ['Ms Patel', 'Maths'],
      ['Dr. Okafor', 'History'],
      ['Ana Ruiz', 'Robotics'],
    ],
    260,
  );
  assert.deepEqual([lessons[3].title, lessons[3].teacher], ['Robotics', 'Ana Ruiz']);
});

test('a week named in a cell is its week, but a range of weeks is not', () => {
  const weeks = ['Week B', '(odd)', 'Week 1-13'].map(
    (text) => readCells([['Maths', text]], 260)[0].week,
  );
  assert.deepEqual(weeks, [2, 1, null]);
});

test('a room keeps no bracket or dot from the line that it was cut from', () => {
  assert.deepEqual(read(['Genetics (EB 301) (Dr Lee)'], 400), ['Genetics', 'EB 301']);
  assert.deepEqual(read(['Genetics', ['(Dr Lee) · Room 4', small]], 400), ['Genetics', 'Room 4']);
});
