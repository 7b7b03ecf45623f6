import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BELL_PATTERNS, previewDraft } from '../draft/index.js';
import { tableToRows } from '../table/rows.js';
import { SEEDED } from '../testing/arbitraries.js';
import { NEW_INSTALL, corrected, photoDraft } from '../testing/drafts.js';
import { ruledPage } from '../testing/pages.js';
import { headingBoxes } from './headingBoxes.js';
import {
  addLine,
  moveLine,
  nudgeLine,
  readingOf,
  removeLine,
  setLayout,
  setStepCount,
  withSomeGrid,
} from './grid.js';

const TEXTS = [
  ['', 'Mon', 'Tue', 'Wed', 'Thu'],
  ['9:00-9:50', 'Maths', 'Art', 'Music', 'Drama'],
  ['10:00-10:50', 'English', 'French', 'History', 'Science'],
  ['11:00-11:50', 'Art', 'Maths', 'English', 'Music'],
];
const page = ruledPage(TEXTS);
const right = {
  ...page,
  layout: 'daysAcross',
  columns: page.ruling.x.slice(1),
  rows: page.ruling.y.slice(1),
};
const noThursday = removeLine(right, 'columns', 4);

const draftOf = (table) => {
  const { rows, ...reading } = tableToRows(table);
  return photoDraft(rows, { ...reading, table });
};
const by = (table) => ({ type: 'reread', photoId: 'photo-1', ...readingOf(table) });
const lessonsOf = ({ rows }) =>
  rows.map(({ day, startMin, title }) => `${day} ${startMin} ${title}`).sort();

test('with no table found, two counts and a corner reach the printed grid', () => {
  const counted = setStepCount(setStepCount(withSomeGrid(page), 'columns', 4), 'rows', 3);
  const { columns, rows } = moveLine(moveLine(counted, 'columns', 0, 235), 'rows', 0, 160);
  assert.deepEqual({ columns, rows }, { columns: right.columns, rows: right.rows });
});

test('with no table found and no count given, the corners alone take the printed lines', () => {
  const gutters = { ...page.ruling, x: page.ruling.x.flatMap((x) => [x - 6, x + 6]) };
  const start = withSomeGrid({ ...page, ruling: gutters });
  const edges = [
    ['columns', 240, 1250],
    ['rows', 160, 590],
  ];
  const framed = edges.reduce((table, [axis, first, last]) => {
    const begun = moveLine(table, axis, 0, first);
    return moveLine(begun, axis, begun[axis].length - 1, last);
  }, start);
  assert.deepEqual([framed.columns.slice(1, -1), framed.rows], [[500, 750, 1000], right.rows]);
});

test('an edge takes in a missing day and drops one, by a drag or by a button', () => {
  assert.deepEqual(moveLine(noThursday, 'columns', 3, 1230).columns, right.columns);
  assert.deepEqual(nudgeLine(noThursday, 'columns', 3, 1).columns, right.columns);
  assert.deepEqual(moveLine(noThursday, 'columns', 3, 1090).columns.slice(3, 4), [1000]);
  assert.deepEqual(moveLine(right, 'columns', 4, 1020).columns, noThursday.columns);
  assert.deepEqual(addLine(removeLine(right, 'rows', 1), 'rows', 320).rows, right.rows);
});

test('saying that the days run down finds that grid', () => {
  const turned = ruledPage(TEXTS[0].map((_, column) => TEXTS.map((row) => row[column])));
  const wrong = { ...turned, layout: 'daysAcross', columns: [0, 500], rows: [0, 300] };
  assert.deepEqual(lessonsOf(draftOf(setLayout(wrong, 'daysDown'))), lessonsOf(draftOf(right)));
});

test('after any mending, the lines rise and the grid can be read', () => {
  const mend = fc.tuple(
    fc.nat(4),
    fc.constantFrom('columns', 'rows'),
    fc.nat(),
    fc.integer({ min: -200, max: 1500 }),
  );
  const property = fc.property(fc.array(mend, { maxLength: 12 }), (mends) => {
    let table = right;
    for (const [kind, axis, seed, at] of mends) {
      const index = seed % table[axis].length;
      table = [
        () => moveLine(table, axis, index, at),
        () => nudgeLine(table, axis, index, at > 600 ? 1 : -1),
        () => addLine(table, axis, at),
        () => removeLine(table, axis, index),
        () => setStepCount(table, axis, 1 + (seed % 24)),
      ][kind]();
      const lines = table[axis];
      assert.ok(
        lines.length > 1 && lines.slice(1).every((line, each) => line > lines[each]),
        `${lines}`,
      );
    }
    const mended = corrected(draftOf(right), by(table));
    assert.deepEqual(lessonsOf(mended), lessonsOf(draftOf(table)));
    assert.deepEqual(lessonsOf(corrected(mended, by(right))), lessonsOf(draftOf(right)));
  });
  fc.assert(property, SEEDED);
});

test('the rows follow the grid, and what was typed, unchecked or added stays', () => {
  const draft = draftOf(noThursday);
  const idOf = (title) => draft.rows.find((row) => row.title === title).id;
  const typed = corrected(
    draft,
    { type: 'correct', id: idOf('French'), fields: { title: 'German', location: 'R2' } },
    { type: 'correct', id: idOf('History'), fields: { endMin: 640 } },
    { type: 'check', ids: [idOf('Maths')], checked: false },
    {
      type: 'addRow',
      timetable: 0,
      fields: { title: 'Choir', day: 7, startMin: 600, endMin: 660 },
    },
  );
  const { rows } = corrected(typed, by({ ...right, firstDay: 2 }));
  const find = (title) => rows.find((row) => row.title === title);
  assert.equal(rows.length, 13);
  assert.deepEqual(
    [find('German').day, find('German').location, find('French')],
    [3, 'R2', undefined],
  );
  assert.deepEqual([find('History').day, find('History').endMin], [4, 640]);
  assert.deepEqual([find('Maths').checked, find('Choir').day, find('Drama').day], [false, 7, 5]);

  const withoutIt = corrected(typed, by({ ...right, columns: [250, 500] }));
  assert.ok(withoutIt.rows.some(({ title }) => title === 'German'));
});

test('an unchecked row is still unchecked after a grid that did not hold it', () => {
  const draft = draftOf(right);
  const ids = draft.rows.filter(({ title }) => title === 'Drama').map(({ id }) => id);
  for (const wrong of [noThursday, setStepCount(right, 'rows', 1)]) {
    const { rows } = corrected(draft, { type: 'check', ids, checked: false }, by(wrong), by(right));
    assert.deepEqual(lessonsOf({ rows }), lessonsOf(draft));
    assert.deepEqual(
      rows.filter(({ checked }) => checked === false).map(({ id }) => id),
      ids,
    );
  }
});

test('bell times that were given reach the rows of a new grid', () => {
  const numbered = ruledPage(TEXTS.map((row, at) => [at ? `${at}` : '', ...row.slice(1)]));
  const table = { ...right, lines: numbered.lines };
  const draft = corrected(
    draftOf(table),
    { type: 'setBells', bells: BELL_PATTERNS.koMiddle },
    by({ ...table, firstPeriod: 2 }),
  );
  assert.deepEqual([...new Set(draft.rows.map(({ startMin }) => startMin))], [595, 650, 705]);
});

test('a grid with no lessons says so, and cannot be saved', () => {
  const { warnings, blocker } = previewDraft(draftOf({ ...right, columns: [0, 10] }), NEW_INSTALL);
  assert.deepEqual([warnings, blocker], [['noLessons'], 'nothingChecked']);
});

test('a row’s headings are the cells above and beside it', () => {
  const { box } = tableToRows(right).rows.find(({ title }) => title === 'History');
  const { above, beside } = headingBoxes(right, box);
  const textsIn = ([x, y, w, h]) =>
    page.lines
      .filter(
        ({ x0, y0 }) =>
          x0 >= x * 1250 && x0 < (x + w) * 1250 && y0 >= y * 600 && y0 < (y + h) * 600,
      )
      .map(({ text }) => text);
  assert.deepEqual([textsIn(above), textsIn(beside)], [['Wed'], ['10:00-10:50']]);
});
