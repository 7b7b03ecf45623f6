import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findGrid, findTable, pageToPhoto, photoToPage, tableToRows } from './index.js';
import { brief, tablePage } from './testing/page.js';

const BODY = [
  ['Maths', 'Art', 'Music'],
  ['Latin', '', 'Drama'],
];
const headed = () =>
  tablePage([
    ['', 'Mon', 'Tue', 'Wed'],
    ['1/9:00-9:50', ...BODY[0]],
    ['2/10:00-10:50', ...BODY[1]],
  ]);
const bare = (grid) => ({
  ...tablePage(BODY, { ruled: false }),
  columns: [100, 260, 420, 580],
  rows: [60, 150, 240],
  ...grid,
});
const briefs = (table) => tableToRows(table).rows.map(brief);

test('a table gives the same rows and bell times after a trip through JSON', () => {
  const { table, rows } = findTable(headed());
  const again = tableToRows(JSON.parse(JSON.stringify(table)));
  assert.deepEqual(again.rows, rows);
  assert.deepEqual(again.periods, [
    { name: '1', startMin: 540, endMin: 590 },
    { name: '2', startMin: 600, endMin: 650 },
  ]);
  assert.deepEqual(
    rows.map(({ lines }) => table.lines[lines[0]].text),
    rows.map(({ title }) => title),
  );
});

test('a grid drawn by hand counts its days and periods from the first that it is given', () => {
  assert.deepEqual(briefs(bare({ layout: 'daysAcross', firstDay: 7, firstPeriod: 0 })), [
    '1 p0-0 Art',
    '2 p0-0 Music',
    '2 p1-1 Drama',
    '7 p0-0 Maths',
    '7 p1-1 Latin',
  ]);
  assert.deepEqual(briefs(bare({ layout: 'daysDown', firstDay: 2, firstStart: 600, step: 45 })), [
    '2 10:00-10:45 Maths',
    '2 10:45-11:30 Art',
    '2 11:30-12:15 Music',
    '3 10:00-10:45 Latin',
    '3 11:30-12:15 Drama',
  ]);
});

test('a line that is added brings its column in, with the heading above it', () => {
  const { table, rows } = findTable(headed());
  assert.equal(briefs({ ...table, columns: table.columns.slice(0, -1) }).length, 3);
  assert.deepEqual(
    briefs({ ...table, ...findGrid({ ...table, columns: [], rows: [] }, 'daysAcross') }),
    rows.map(brief),
  );
});

test('any grid over a page gives sound rows', () => {
  const { table } = findTable(headed());
  const edges = fc
    .uniqueArray(fc.integer({ min: 0, max: 800 }), { maxLength: 7 })
    .map((list) => list.sort((a, b) => a - b));
  const optional = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined });
  const grid = fc.record({
    layout: fc.constantFrom('daysAcross', 'daysDown', 'list', null),
    columns: edges,
    rows: edges,
    ruler: fc.boolean(),
    firstDay: optional(1, 7),
    firstPeriod: optional(0, 9),
    firstStart: optional(0, 1439),
  });
  const property = fc.property(grid, (own) => {
    const { rows, unused } = tableToRows({ ...table, ...own });
    for (const row of [...rows, ...unused]) {
      assert.ok(row.title && (row.error || (row.day && (row.start || row.period))));
      assert.ok([...row.box, ...row.textBox, ...row.lines].every(Number.isFinite));
    }
  });
  fc.assert(property, { seed: 17, numRuns: 400 });
});

test('a point of a tilted photo leads to the page and back', () => {
  const page = { toPhoto: [0.0001, 0.001, 0.1, -0.0009, 0.0001, 0.9, 0.00002, 0.00001, 1] };
  photoToPage(page, pageToPhoto(page, [300, 500])).forEach((part, axis) =>
    assert.ok(Math.abs(part - [300, 500][axis]) < 1e-6),
  );
});
