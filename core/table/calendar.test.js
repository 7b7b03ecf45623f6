import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTable } from './findTable.js';
import { brief, lineAt, plainPage } from './testing/page.js';

const xOf = (day) => day * 200;
const yOf = (hour) => 120 + (hour - 9) * 120;

/** Hours labelled on their lines. A lesson with no `to` has no block to be seen. */
function calendar(lessons) {
  const hours = [9, 10, 11, 12, 13, 14];
  const page = plainPage([
    ...['Mon', 'Tue', 'Wed'].map((day, index) => lineAt(day, xOf(index + 1), 70)),
    ...hours.map((hour) => lineAt(`${hour}:00`, 45, yOf(hour))),
  ]);
  for (const [title, day, from, to, tinted = true] of lessons) {
    const box = { x0: xOf(day) - 98, x1: xOf(day) + 98, y0: yOf(from), y1: yOf(to) };
    const cell = to ? page.cells.push({ ...box, fill: tinted ? box : undefined }) - 1 : 0;
    page.lines.push(lineAt(title, xOf(day), yOf(from) + 12, { cell }));
  }
  return findTable({ ...page, ruling: { x: [], y: hours.map(yOf) } });
}

const BLOCKS = [
  ['Physics', 1, 9, 10.5],
  ['Drama', 3, 12, 13],
];

test('a block may start on the first hour, however little room is above it', () => {
  const { rows, warnings } = calendar(BLOCKS);
  assert.deepEqual(
    [rows.map(brief), warnings],
    [['1 09:00-10:30 Physics', '3 12:00-13:00 Drama'], []],
  );
});

test('a subject whose block is too pale to see is unused text, but a button is not', () => {
  const week = [1, 3].flatMap((day) => [9, 11, 13].map((hour) => ['Art', day, hour, hour + 1]));
  const { unused, warnings } = calendar([...week, ['History', 2, 11], ['Share', 3, 14]]);
  assert.deepEqual(
    unused.map(({ title, day }) => [title, day]),
    [['History', 2]],
  );
  assert.deepEqual(warnings, ['unusedText', 'emptyDay']);
});

test('a white block among tinted ones is a lesson too', () => {
  const { rows } = calendar([...BLOCKS, ['Pottery', 2, 10, 11, false]]);
  assert.equal(brief(rows[1]), '2 10:00-11:00 Pottery');
});
