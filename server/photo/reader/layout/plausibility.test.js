import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withImplausibleDoubted } from './plausibility.js';

const row = (title, index, fields) => ({
  title,
  day: (index % 5) + 1,
  start: `${10 + Math.floor(index / 5)}:00`,
  end: `${10 + Math.floor(index / 5)}:50`,
  period: null,
  doubts: [],
  ...fields,
});
const week = (...titles) => titles.map((title, index) => row(title, index));
const doubtsOf = (rows) => withImplausibleDoubted(rows).map(({ doubts }) => doubts.join());

test('an ordinary week, and a rota of long shifts, gain no doubt', () => {
  assert.deepEqual(doubtsOf(week('Maths', 'Robotics', '国語', '운영체제')), ['', '', '', '']);
  const shifts = week('Early', 'Early', 'Late').map((shift) => ({ ...shift, end: '18:00' }));
  assert.deepEqual(doubtsOf(shifts), ['', '', '']);
});

test('two lessons at once are doubted, with times or with periods', () => {
  const timed = [row('Maths', 0), row('Art', 0, { start: '10:30', end: '11:20' }), row('PE', 1)];
  assert.deepEqual(doubtsOf(timed), ['start', 'start', '']);
  const untimed = timed.map((each) => ({ ...each, start: null, end: null, period: [2, 2] }));
  assert.deepEqual(doubtsOf(untimed), ['start', 'start', '']);
});

test('a lesson that ends at midnight can clash too', () => {
  const late = [
    row('Maths', 0, { start: '22:00', end: '00:00' }),
    row('Art', 0, { start: '23:00', end: '23:50' }),
  ];
  assert.deepEqual(doubtsOf(late), ['start', 'start']);
});

test('a lesson far longer than the rest is doubted', () => {
  assert.deepEqual(doubtsOf([...week('Maths', 'Art'), row('PE', 2, { end: '15:00' })]), [
    '',
    '',
    'end',
  ]);
});

test('teachers and labels as titles are doubted, but not a school subject beside them', () => {
  assert.deepEqual(doubtsOf(week('Mr Evans', 'Ana Ruiz', 'Maths')), ['title', 'title', '']);
  assert.deepEqual(doubtsOf(week('[전선]', 'Robotics')), ['title', '']);
});

test('one unknown title in most cells is doubted', () => {
  const rows = week(...Array(6).fill('Spring'), 'Maths', 'Art', 'Robotics');
  assert.deepEqual(doubtsOf(rows), [...Array(6).fill('title'), '', '', '']);
});
