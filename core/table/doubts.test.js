import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTable } from './findTable.js';
import { tableToRows } from './rows.js';
import { brief, tablePage } from './testing/page.js';

const DAYS = ['', 'Mon', 'Tue', 'Wed'];
const TIMES = ['9:00-9:50', '10:00-10:50', '11:00-11:50'];
const week = (body, times = TIMES) =>
  findTable(tablePage([DAYS, ...body.map((row, index) => [times[index] ?? '', ...row])]));
const full = ['Maths', 'Art', 'Robotics'];
const doubted = ({ rows }) =>
  rows.filter(({ doubts }) => doubts.length).map(({ title, doubts }) => `${title} ${doubts}`);

test('an ordinary week, and a rota of long shifts, have no doubt and no warning', () => {
  const shifts = week(
    [
      ['Early', 'Early', 'Early'],
      ['Late', '', 'Late'],
    ],
    ['06:00-14:00', '14:00-22:00'],
  );
  for (const reading of [week([full, full, full]), shifts]) {
    assert.deepEqual([doubted(reading), reading.warnings, reading.unused], [[], [], []]);
  }
  assert.equal(brief(shifts.rows[1]), '1 14:00-22:00 Late');
});

test('a lesson far longer than the rest is doubted', () => {
  assert.deepEqual(
    doubted(week([full, full, ['PE', '', '']], [...TIMES.slice(0, 2), '11:00-16:15'])),
    ['PE end'],
  );
});

test('a teacher or a label as a title is doubted', () => {
  assert.deepEqual(doubted(week([full, ['Mr Evans', '[전선]', 'Music']])), [
    'Mr Evans title',
    '[전선] title',
  ]);
});

test('parallel options are rows of one choice, and other rows of none', () => {
  const { rows } = week([full, ['Art/Robotics', 'Music', 'Drama'], full]);
  assert.deepEqual(
    rows.filter(({ choice }) => choice).map((row) => [brief(row), row.choice]),
    [
      ['1 10:00-10:50 Art', 1],
      ['1 10:00-10:50 Robotics', 1],
    ],
  );
});

test('a subject that no row used is offered as the lesson that it would be, with a warning', () => {
  const taught = full.map((title) => `${title}/Room 4`);
  const { unused, warnings } = week([taught, ['Music/Room 4/Robotics', '', ''], taught]);
  assert.deepEqual([unused.map(brief), warnings], [['1 10:00-10:50 Robotics'], ['unusedText']]);
});

test('print that is mostly hard to read is said to be', () => {
  const blurred = ['Zumba', 'Karate', 'Pottery'].map((title) => [[title, { confidence: 0.55 }]]);
  assert.ok(week([blurred, blurred, full]).warnings.includes('hardToRead'));
});

test('rows past the limit are cut, and that is said', () => {
  const body = Array.from({ length: 22 }, (_, row) => [`${row + 1}`, ...Array(10).fill('Maths')]);
  const days = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
  const { rows, warnings } = findTable(tablePage([['', ...days, ...days], ...body]));
  assert.deepEqual([rows.length, warnings.includes('tooMuchText')], [200, true]);
  assert.deepEqual(
    findTable({ ...tablePage([DAYS, ['1', ...full], ['2', ...full]]), cut: true }).warnings,
    ['tooMuchText'],
  );
});

test('a title that another one goes on from is doubted', () => {
  const taught = ['Corporate Tax Law', 'Art', 'Music'];
  assert.deepEqual(doubted(week([taught, taught, ['Corporate Tax', '', '']])), [
    'Corporate Tax title',
  ]);
});

test('a grid that leaves a day of lessons outside is weak, but not one with a legend under it', () => {
  const known = ['Maths', 'Art', 'Music'];
  const { table, warnings } = week([
    known,
    known,
    known,
    ['Maths', '', ''],
    ['Art', '', ''],
    ['Music', '', ''],
  ]);
  assert.deepEqual(warnings, []);
  assert.deepEqual(tableToRows({ ...table, columns: table.columns.slice(0, -1) }).warnings, [
    'weakLayout',
  ]);
});

test('an unsure title is doubted, unless another cell surely reads the same', () => {
  const unsure = [['Zumba', { confidence: 0.8 }]];
  assert.deepEqual(doubted(week([full, [unsure, 'Karate', '']])), ['Zumba title']);
  assert.deepEqual(doubted(week([full, [unsure, 'Zumba', '']])), []);
});

test('scrawl is doubted, however surely it was read', () => {
  assert.deepEqual(doubted(week([full, ['과학^', '과학^', '']])), ['과학^ title', '과학^ title']);
});

test('a title is doubted where its cell breaks the pattern of the page', () => {
  const coded = full.map((title, index) => `${title}/MA10${index}/Room 4`);
  assert.deepEqual(doubted(week([coded, ['MA358/Room 4', '', ''], coded])), ['MA358 title']);
  const stamp = [['Draft', { size: 30 }]];
  assert.deepEqual(doubted(week([full, [stamp, '', ''], full])), ['Draft title']);
});

test('times are doubted where their heading makes an exception', () => {
  const { rows } = week([full, full, full], ['9:00-9:50/(Wed 8:30)', ...TIMES.slice(1)]);
  assert.deepEqual([brief(rows[0]), rows[0].doubts], ['1 09:00-09:50 Maths', ['start', 'end']]);
});

test('bells at odd minutes make an ordinary week', () => {
  const reading = week([full, full, full], ['8:07-8:59', '9:03-9:52', '9:56-10:48']);
  assert.deepEqual([reading.rows.length, doubted(reading), reading.warnings], [9, [], []]);
});
