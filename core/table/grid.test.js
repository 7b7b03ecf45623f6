import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toClockText } from '../index.js';
import { brief, plainPage, lineAt, rowsOfPage, tablePage } from './testing/page.js';

const read = (rows, options) => rowsOfPage(tablePage(rows, options));
const flipped = (rows) => rows[0].map((_, column) => rows.map((row) => row[column]));

test('any table reads the same with days across or down, ruled or not, on a 12-hour clock', () => {
  const cell = fc.constantFrom('Maths', 'Art', 'History', '국어', '理科');
  const body = fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), {
    minLength: 3,
    maxLength: 7,
  });
  const twelve = (minute) => toClockText(minute >= 780 ? minute - 720 : minute);
  const property = fc.property(
    body,
    fc.integer({ min: 96, max: 130 }),
    fc.boolean(),
    fc.boolean(),
    (cells, first, down, ruled) => {
      const startOf = (slot) => first * 5 + slot * 55;
      const rows = [
        ['', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
        ...cells.map((row, slot) => [
          `${twelve(startOf(slot))}-${twelve(startOf(slot) + 50)}`,
          ...row,
        ]),
      ];
      const expected = flipped(cells).flatMap((titles, day) =>
        titles.map(
          (title, slot) =>
            `${day + 1} ${toClockText(startOf(slot))}-${toClockText(startOf(slot) + 50)} ${title}`,
        ),
      );
      assert.deepEqual(read(down ? flipped(rows) : rows, { ruled }).map(brief), expected);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 40 });
});

test('a merged cell is one row, equal neighbours are two, and a lunch row is none', () => {
  const rows = read([
    ['', '월', '화', '수'],
    ['1교시/9:00~9:50', '미술', '국어', ''],
    ['2교시/10:00~10:50', '^', '국어', '수학'],
    ['', '점심시간', '<', '<'],
    ['3교시/1:00~1:50', '체육', '', ''],
  ]);
  assert.deepEqual(rows.map(brief), [
    '1 09:00-10:50 미술',
    '1 13:00-13:50 체육',
    '2 09:00-09:50 국어',
    '2 10:00-10:50 국어',
    '3 10:00-10:50 수학',
  ]);
  assert.deepEqual(rows[0].period, [1, 2]);
  assert.deepEqual(
    rows.flatMap(({ doubts }) => doubts),
    [],
  );
});

test('periods without times get no invented times, and a lost number is restored', () => {
  const rows = read([
    ['', '月', '火', '水'],
    ['1', '国語', '', ''],
    ['', '算数', '', ''],
    ['3', '理科', '', ''],
    ['4', '', '', '音楽'],
    ['持ち物', '上ぐつ', '', ''],
  ]);
  assert.deepEqual(rows.map(brief), ['1 p1-1 国語', '1 p2-2 算数', '1 p3-3 理科', '3 p4-4 音楽']);
  assert.ok(rows.every(({ start, end, error }) => start === null && end === null && !error));
});

test('subjects of one character are kept, but not a break spelt out across the week', () => {
  const heading = ['', '月', '火', '水'];
  assert.equal(read([heading, ['1', '国', '数', '英'], ['2', '理', '社', '国']]).length, 6);
  const full = (time) => [time, '国語', '数学', '英語'];
  const rows = read([
    heading,
    full('10:00'),
    full('11:00'),
    ['12:10', '昼', '休', 'み'],
    full('13:00'),
  ]);
  assert.deepEqual([...new Set(rows.map(({ start }) => start))], ['10:00', '11:00', '13:00']);
});

test('rows without headings count from 1, past the lunch', () => {
  const full = (title) => Array(3).fill(title);
  const rows = read([
    ['Mon', 'Tue', 'Wed'],
    full('Maths'),
    full('Art'),
    ['Lunch', '<', '<'],
    full('Music'),
  ]);
  assert.deepEqual(rows.slice(0, 3).map(brief), ['1 p1-1 Maths', '1 p2-2 Art', '1 p3-3 Music']);
});

test('where only starts are printed the end stays open, and an unreadable time is an error', () => {
  const rows = read([
    ['', 'Mon', 'Tue', 'Wed'],
    ['09:00', 'Yoga', '', ''],
    [[['#%', { confidence: 0.2 }]], 'Dance', '', ''],
    ['11:30', '', 'Yoga', ''],
    ['18:00', '', '', 'Dance'],
  ]);
  assert.deepEqual(rows.filter(({ error }) => !error).map(brief), [
    '1 09:00- Yoga',
    '2 11:30- Yoga',
    '3 18:00- Dance',
  ]);
  assert.deepEqual(
    rows.filter(({ error }) => error).map(({ title, error }) => [title, error]),
    [['Dance', 'unreadableTime']],
  );
});

test('a time out of order is taken from its neighbours, and doubted', () => {
  const times = ['9:00-10:00', '10:00-11:00', '17:00-12:00', '12:00-13:00', '13:00-14:00'];
  const rows = read([['', 'Mon', 'Tue', 'Wed'], ...times.map((time) => [time, 'Art', '', ''])]);
  assert.equal(brief(rows[2]), '1 11:00-12:00 Art');
  assert.deepEqual(rows[2].doubts, ['start']);
});

test('an unreadable day is known from the order, and a week may start on Sunday', () => {
  const heading = ['', 'Sun 3', 'Mon 4', [['7ve', { confidence: 0.3 }]], 'Wed 6', 'Thrusday'];
  const rows = read([heading, ['1', 'Art', '', 'Music', '', 'Drama'], ['2', '', '', '', '', '']]);
  assert.deepEqual(rows.map(brief), ['2 p1-1 Music', '4 p1-1 Drama', '7 p1-1 Art']);
});

test('when no day can be read the week is taken to start on Monday, with doubts', () => {
  const heading = ['', ...[...'뭘하쑤옥굼'].map((text) => [[text, { confidence: 0.5 }]])];
  const rows = read([heading, ...[...'1234'].map((period) => [period, '', '국어', '', '', ''])]);
  assert.deepEqual(
    rows.map(({ day, doubts }) => [day, doubts]),
    Array(4).fill([2, ['day']]),
  );
});

test('text that is no timetable gives no rows', () => {
  const note = ['Closed on Monday', 'Open 9:00-17:00', 'Total 12.50'];
  assert.deepEqual(rowsOfPage(plainPage()), []);
  assert.deepEqual(
    rowsOfPage({ ...plainPage(), lines: note.map((text, i) => lineAt(text, 300, 50 + i * 40)) }),
    [],
  );
  const dates = [0, 7, 14].map((week) => [1, 2, 3, 4, 5].map((day) => `${week + day}`));
  assert.deepEqual(read([['Mon', 'Tue', 'Wed', 'Thu', 'Fri'], ...dates]), []);
});

test('no jumble of headings and titles crashes it or gives an impossible row', () => {
  const word = fc.constantFrom(
    '',
    '^',
    '<',
    'Mon',
    'Tue',
    '水',
    '1',
    '2',
    '9',
    '10',
    '9:00',
    '23:50-0:10',
    '1:00/2:00',
    'Art',
    '점심',
    'Wed 9:00-10:00',
  );
  const table = fc.array(fc.array(word, { minLength: 4, maxLength: 4 }), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.property(table, fc.boolean(), fc.boolean(), (cells, ruled, headed) => {
    for (const row of read(headed ? [['', 'Mon', 'Tue', 'Wed'], ...cells] : cells, { ruled })) {
      assert.ok(row.title && (row.error || (row.day && (row.start || row.period))));
      assert.ok(!row.end || row.end === '00:00' || row.end > row.start);
      assert.match(`${row.start} ${row.end}`, /^(\d\d:\d\d|null) (\d\d:\d\d|null)$/);
      assert.ok([row.box, row.textBox].flatMap(Object.values).every(Number.isFinite));
    }
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a fortnight gives each lesson its week, side by side or one table under the other', () => {
  const days = ['Mon', 'Tue', 'Wed'];
  const [a, b] = [
    ['Maths', 'Art', 'Music'],
    ['Latin', 'Drama', 'History'],
  ];
  const periods = (...titles) => [
    ['1', ...titles],
    ['2', ...titles],
  ];
  const beside = [
    ['', 'Week A', '<', '<', 'Week B', '<', '<'],
    ['', ...days, ...days],
    ...periods(...a, ...b),
  ];
  const under = [['Week A', ...days], ...periods(...a), ['Week B', ...days], ...periods(...b)];
  for (const table of [beside, under, flipped(under)]) {
    const rows = read(table).filter(({ day }) => day === 2);
    assert.deepEqual(
      rows.map((row) => `${row.week} ${brief(row)}${row.doubts}`),
      ['1 2 p1-1 Art', '1 2 p2-2 Art', '2 2 p1-1 Drama', '2 2 p2-2 Drama'],
    );
  }
});

test('day headings that are repeated for the afternoon start no second week', () => {
  const heading = ['', 'Mon', 'Tue', 'Wed'];
  const at = (time) => [time, 'Maths', 'Art', 'Music'];
  const rows = read([
    heading,
    at('9:00-10:00'),
    at('10:00-11:00'),
    heading,
    at('14:00-15:00'),
    at('15:00-16:00'),
  ]);
  assert.deepEqual([rows.length, rows.filter(({ week }) => week)], [12, []]);
});

test('a heading that cannot be read gets the usual length and pause, and is doubted', () => {
  const times = ['9:00-9:50', '10:00-10:50', [['#%', { confidence: 0.3 }]], '12:00-12:50'];
  const rows = read([['', 'Mon', 'Tue', 'Wed'], ...times.map((time) => [time, 'Art', '', ''])]);
  assert.deepEqual([brief(rows[2]), rows[2].doubts], ['1 11:00-11:50 Art', ['start', 'end']]);
});

test('lessons in one outline are parted where a faint line was missed', () => {
  const page = tablePage([
    ['', 'Mon', 'Tue', 'Wed'],
    ['1', 'Art', 'Maths', 'Drama'],
    ['2', 'Latin', 'Maths', 'Drama'],
    ['3', 'Music', 'Maths', 'Drama'],
  ]);
  const [art, latin] = ['Art', 'Latin'].map((title) =>
    page.lines.find(({ text }) => text === title),
  );
  page.cells[art.cell].y1 = page.cells[latin.cell].y1;
  latin.cell = art.cell;
  assert.deepEqual(rowsOfPage(page).slice(0, 2).map(brief), ['1 p1-1 Art', '1 p2-2 Latin']);
});

test('a merged cell stays one lesson with its title, room and teacher spread down it', () => {
  const gap = Array(4).fill('');
  const page = tablePage([
    ['', 'Mon', 'Tue', 'Wed'],
    ['1', ['Pottery', ...gap, 'Annex', ...gap, 'Ana Ruiz'], 'Maths', 'Drama'],
    ['2', '^', 'Maths', 'Drama'],
    ['3', '^', 'Maths', 'Drama'],
    ['4', 'Art', 'Maths', 'Drama'],
  ]);
  const places = rowsOfPage(page).filter(({ title }) => title === 'Pottery');
  assert.deepEqual(places.map(brief), ['1 p1-3 Pottery']);
});

test('a subject of one letter may fill a numbered period', () => {
  const full = (period, title) => [period, ...Array(3).fill(title)];
  const body = ['Maths', 'C', 'Art', 'Latin'].map((title, index) => full(`${index + 1}`, title));
  assert.equal(read([['', 'Mon', 'Tue', 'Wed'], ...body]).length, 12);
});
