import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BELL_PATTERNS, previewDraft } from '../draft/index.js';
import { SEEDED } from '../testing/arbitraries.js';
import { NEW_INSTALL, corrected, photoDraft } from '../testing/drafts.js';
import { ruledPage } from '../testing/pages.js';
import { readingOf } from './grid.js';
import { cellAt, dragLesson, lessonAt, lessonBox, nudgeLesson, otherTextOf } from './lesson.js';

const CLOCK = ['9:00-9:50', '10:00-10:50', '11:00-11:50'];
const CELLS = [
  ['Maths', '', 'Music'],
  ['English', 'French', 'History'],
  ['Art', '', 'Science'],
];

function opened(headings, change = (page) => page) {
  const texts = CELLS.map((cells, index) => [headings[index], ...cells]);
  const page = change(ruledPage([['', 'Mon', 'Tue', 'Wed'], ...texts]));
  const [columns, rows] = [page.ruling.x.slice(1), page.ruling.y.slice(1)];
  const reading = readingOf({ ...page, layout: 'daysAcross', columns, rows });
  return { page: reading, draft: photoDraft(reading.rows, reading) };
}
const find = ({ rows }, title = 'French') => rows.find((row) => row.title === title);
const withTimes = (draft, fields) =>
  corrected(draft, { type: 'setTimes', ids: [find(draft).id], fields });

test('a lesson takes in the period before it, by a button or a drag, and is then found there', () => {
  const { page, draft } = opened(CLOCK);
  const fields = nudgeLesson(page, find(draft), 0, -1);
  assert.deepEqual([fields.startMin, fields.endMin], [540, 650]);
  assert.deepEqual(dragLesson(page, find(draft), [600, 310], [600, 190]), fields);
  assert.equal(dragLesson(page, find(draft), [600, 310], [600, 290]), undefined);
  assert.equal(lessonAt(page, draft.rows, [600, 200]), undefined);

  const longer = withTimes(draft, fields);
  assert.equal(lessonAt(page, longer.rows, [600, 200]).title, 'French');
  assert.equal(nudgeLesson(page, find(longer), 0, -1), undefined);
});

test('with no times printed it takes in a period, and follows the bells through a mend', () => {
  const { page, draft } = opened(['1', '2', '3']);
  const longer = corrected(
    withTimes(draft, nudgeLesson(page, find(draft), 1, 1)),
    { type: 'setBells', bells: BELL_PATTERNS.koHigh },
    { type: 'reread', photoId: 'photo-1', ...readingOf({ ...page.table, firstDay: 2 }) },
    { type: 'setBells', bells: BELL_PATTERNS.koMiddle },
  );
  const { day, period, startMin, endMin } = find(longer);
  assert.deepEqual([day, period, startMin, endMin], [3, [2, 3], 595, 695]);
});

test('on a scale of hours an end moves by quarter hours', () => {
  const { page, draft } = opened(CLOCK, (ruled) => ({ ...ruled, ruler: true, firstStart: 540 }));
  assert.equal(nudgeLesson(page, find(draft), 1, -1).endMin, 645);
  assert.equal(dragLesson(page, find(draft), [600, 440], [600, 520]).endMin, 690);
});

test('however its ends are moved, a lesson ends after it starts and stays in the grid', () => {
  const { page, draft } = opened(CLOCK);
  const y = fc.integer({ min: -100, max: 800 });
  const property = fc.property(fc.array(fc.tuple(y, y), { maxLength: 6 }), (drags) => {
    let moved = draft;
    for (const [from, to] of drags) {
      moved = withTimes(moved, dragLesson(page, find(moved), [600, from], [600, to]) ?? {});
      const { y0, y1 } = lessonBox(page, find(moved));
      assert.ok(find(moved).startMin < find(moved).endMin && y0 > 149 && y0 < y1 && y1 < 601);
    }
  });
  fc.assert(property, SEEDED);
});

test('times typed for a heading that could not be read reach the rows under it, and no others', () => {
  const { page } = opened(CLOCK);
  const unread = { start: null, end: null, period: null, error: 'unreadableTime' };
  const draft = photoDraft(
    page.rows.map((row) => ({ ...row, ...unread })),
    { table: page.table },
  );
  const fields = { startMin: 600, endMin: 650 };
  const { rows } = corrected(draft, {
    type: 'correct',
    id: find(draft).id,
    fields,
    wholePeriod: true,
  });
  assert.deepEqual(
    rows.filter(({ endMin }) => endMin).map(({ title }) => title),
    CELLS[1],
  );
});

test('a lesson added in an empty cell has that cell’s day and time, and outlasts a mend', () => {
  for (const headings of [CLOCK, ['1', '2', '3']]) {
    const { page, draft } = opened(headings);
    assert.equal(cellAt(page, draft.rows, [100, 500]), undefined);
    const { rows } = corrected(
      draft,
      { type: 'addCell', photoId: 'photo-1', cell: cellAt(page, draft.rows, [600, 500]) },
      { type: 'reread', photoId: 'photo-1', ...page },
      { type: 'setBells', bells: { ...BELL_PATTERNS.koHigh, firstStart: 540 } },
    );
    const { day, startMin, endMin } = rows.at(-1);
    assert.deepEqual([rows.length, day, startMin, endMin], [8, 2, 660, 710]);
  }
});

test('unused text that is added beside a lesson is asked about as an option', () => {
  const [maths] = opened(CLOCK).page.rows;
  const draft = photoDraft([maths], { unused: [{ ...maths, title: 'German', lines: [99] }] });
  const keys = previewDraft(draft, NEW_INSTALL).unused.map(({ reading }) => reading.key);
  const { choices } = previewDraft(corrected(draft, { type: 'addUnused', keys }), NEW_INSTALL);
  assert.deepEqual(
    choices[0].options.map(({ words }) => words[0]),
    ['Maths', 'German'],
  );
});

test('a second lesson in a cell becomes an option beside the first, and follows it', () => {
  const { page, draft } = opened(CLOCK, (ruled) => {
    const french = ruled.lines.find(({ text }) => text === 'French');
    return { ...ruled, lines: [...ruled.lines, { ...french, text: 'Lab 2', y0: 405, y1: 440 }] };
  });
  const [text, ...more] = otherTextOf(page, find(draft), draft.rows);
  assert.deepEqual([find(draft).location, text.title, more], ['Lab 2', 'Lab 2', []]);

  const split = corrected(draft, { type: 'splitRow', id: find(draft).id, text });
  const mended = corrected(split, {
    type: 'reread',
    photoId: 'photo-1',
    ...readingOf({ ...page.table, firstDay: 2 }),
  });
  for (const each of [split, mended]) {
    const [{ options }] = previewDraft(each, NEW_INSTALL).choices;
    assert.deepEqual(options.flatMap(({ words }) => words).sort(), ['French', 'Lab 2']);
    assert.deepEqual([find(each).location, otherTextOf(page, find(each), each.rows)], ['', []]);
  }
  assert.deepEqual([find(mended, 'Lab 2').day, find(mended, 'Lab 2').startMin], [3, 600]);
});
