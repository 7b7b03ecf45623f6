import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTable } from '#core';
import { grow, transpose } from '#core/table/boxes.js';
import { brief, lineAt, plainPage, stackAt, tablePage } from '#core/table/testing/page.js';
import { findCells } from './cells.js';
import { FILL_STEP } from './walls.js';

const emptyPage = () => ({
  width: 800,
  height: 1200,
  lines: [],
  rules: { horizontal: [], vertical: [] },
});

function outline(page, box, filled = false) {
  const sides = ({ x0, y0, x1, y1 }) =>
    [y0, y1].map((at) => {
      const length = filled ? (x1 - x0) / FILL_STEP : 0;
      return { at, from: x0, to: x1, fills: Array.from({ length }, (_, i) => x0 + i * FILL_STEP) };
    });
  page.rules.horizontal.push(...sides(box));
  page.rules.vertical.push(...sides(transpose(box)));
}

function rowsOfPage(page) {
  const lines = page.lines.map((line) => ({ paper: [255, 255, 255], ...line }));
  return findTable({ ...plainPage(), ...findCells({ ...page, lines }) }).rows;
}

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
      const lines = stackAt(texts, x0 + 100, yOf(from) + 4 + texts.length * 10.5);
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
  const texts = (title) => [[title, { stroke: 2.6 }], 'Room 12', 'Mr Evans'];
  const touching = {
    day: 2,
    from: 9,
    to: 11.25,
    texts: [...texts('Ethics'), '', '', '', ...texts('Latin')],
  };
  assert.deepEqual(
    calendar(String, 14, [...BLOCKS, touching])
      .map(brief)
      .slice(1, 3),
    ['2 09:00-10:00 Ethics', '2 10:00-11:15 Latin'],
  );
});

test('a bar of times heads the block under it', () => {
  const bar = { day: 1, from: 9.5, to: 9.75, texts: ['9:30 - 10:45'] };
  const rows = calendar((hour) => `${hour}:00`, 0, [bar, { ...BLOCKS[0], from: 9.75 }, BLOCKS[1]]);
  assert.deepEqual(rows.map(brief), EXPECTED);
});

test('a title on a badge stays with the rest of its cell', () => {
  const titles = ['Art', 'Latin', 'Music'];
  const { lines, cells } = tablePage([
    ['', 'Mon', 'Tue', 'Wed'],
    ...titles.map((title, row) => [`${9 + row}:00`, ...Array(3).fill([title, '-', 'Ivana Wong'])]),
  ]);
  const page = { ...emptyPage(), lines };
  for (const cell of cells.slice(1)) outline(page, cell);
  for (const line of lines.filter(({ text }) => titles.includes(text)))
    outline(page, grow(line, 8, page), true);
  assert.deepEqual(rowsOfPage(page).slice(0, 3).map(brief), [
    '1 09:00- Art',
    '1 10:00- Latin',
    '1 11:00- Music',
  ]);
});

test('a rule that stops short of the paper parts rows, but not one inside a card', () => {
  const cellsWithin = (x1) => {
    const lines = [100, 160].map((y) => ({ ...lineAt('Art', 140, y), paper: [255, 255, 255] }));
    const page = { ...emptyPage(), lines };
    outline(page, { x0: 40, x1, y0: 40, y1: 220 });
    page.rules.horizontal.push({ at: 130, from: 55, to: x1 - 15, fills: [] });
    return findCells(page).cells.length;
  };
  assert.deepEqual([cellsWithin(760), cellsWithin(240)], [2, 1]);
});
