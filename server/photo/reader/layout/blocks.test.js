import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brief, emptyPage, lineAt, outline, stackAt } from '../testing/page.js';
import { placeOnRuler } from './blocks.js';
import { rowsOfPage } from './index.js';

const yOf = (hour) => 100 + (hour - 9) * 120;

function calendar(label, offset, blocks, { translucent = false } = {}) {
  const page = emptyPage();
  ['Mon', 'Tue', 'Wed'].forEach((day, lane) => {
    const [x0, x1] = [80 + lane * 200, 280 + lane * 200];
    const own = blocks.filter((block) => block.day === lane + 1);
    page.lines.push(lineAt(day, x0 + 100, 70));
    for (let hour = 9; hour <= 17; hour++) {
      const hidden = !translucent && own.some(({ from, to }) => from < hour && hour < to);
      if (!hidden) page.rules.horizontal.push({ at: yOf(hour), from: x0, to: x1, fills: [] });
      if (!lane) page.lines.push(lineAt(label(hour), 45, yOf(hour) + offset));
    }
    for (const { from, to, texts } of own) {
      outline(page, { x0, x1, y0: yOf(from), y1: yOf(to) }, true);
      const lines = stackAt(texts, x0 + 100, yOf(from) + 25);
      page.lines.push(...lines.map((line) => ({ ...line, paper: [250, 200, 200] })));
    }
  });
  return rowsOfPage(page);
}

const BLOCKS = [
  { day: 1, from: 9.5, to: 10.75, texts: ['Physics', 'Room 12'] },
  { day: 3, from: 13.5, to: 16.25, texts: ['Drama'] },
];
const EXPECTED = ['1 09:30-10:45 Physics', '3 13:30-16:15 Drama'];

test('the edges of a block give its times, wherever the hours are written', () => {
  const bare = (hour) => `${((hour - 1) % 12) + 1}`;
  assert.deepEqual(calendar(bare, 14, BLOCKS).map(brief), EXPECTED);
  assert.deepEqual(calendar((hour) => `${hour}:00`, 0, BLOCKS).map(brief), EXPECTED);
  assert.deepEqual(
    calendar((hour) => `${bare(hour)} ${hour < 12 ? 'AM' : 'PM'}`, 60, BLOCKS).map(brief),
    EXPECTED,
  );
});

test('hour lines that show through a block do not end it', () => {
  assert.deepEqual(calendar(String, 14, BLOCKS, { translucent: true }).map(brief), EXPECTED);
});

test('times printed in a block win over its edges', () => {
  const blocks = [{ day: 2, from: 14, to: 15.5, texts: ['Ethics', '2:05 - 3:20pm'] }];
  assert.deepEqual(calendar(String, 14, blocks).map(brief), ['2 14:05-15:20 Ethics']);
});

test('hours may be shortened to "9a", "Noon" and "1p"', () => {
  const short = (hour) => (hour === 12 ? 'Noon' : hour < 12 ? `${hour}a` : `${hour - 12}p`);
  assert.deepEqual(calendar(short, 0, BLOCKS).map(brief), EXPECTED);
});

test('a bold title starts a new block where two of one colour touch', () => {
  const texts = (title, y) => stackAt([[title, { stroke: 2.6 }], 'Room 12', 'Mr Evans'], 100, y);
  const lane = { x0: 0, x1: 200 };
  const lines = [...texts('Physics', 135), ...texts('Drama', 205)];
  const cell = { ...lane, y0: 100, y1: 240, lane, open: lane, lines };
  const ruler = {
    minuteAt: (y) => 540 + ((y - 100) * 60) / 70,
    step: 60,
    pitch: 70,
    top: 0,
    bottom: 900,
  };
  assert.deepEqual(
    placeOnRuler([cell], ruler).map(({ when }) => [when.start, when.end]),
    [
      [540, 600],
      [600, 660],
    ],
  );
});

test('a bar of times heads the block under it', () => {
  const bar = { day: 1, from: 9.5, to: 9.75, texts: ['9:30 - 10:45'] };
  const rows = calendar((hour) => `${hour}:00`, 0, [bar, { ...BLOCKS[0], from: 9.75 }, BLOCKS[1]]);
  assert.deepEqual(rows.map(brief), EXPECTED);
});
