import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stackAt } from '../testing/page.js';
import { readCell } from './cellText.js';

const small = { size: 11 };
function read(texts, width = 130) {
  const cell = readCell(stackAt(texts, width / 2, 60), { x0: 0, x1: width, y0: 0, y1: 120 });
  return cell && [cell.title, cell.location];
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
  for (const text of ['-', '12', 'Free', '공강', '未登録']) assert.equal(read([text]), null, text);
});
