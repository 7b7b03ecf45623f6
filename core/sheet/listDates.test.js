import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { createDraft } from '../draft/create.js';
import { appendReading } from '../draft/reading.js';
import { sheetToRows } from '../table/sheet.js';
import { SEEDED } from '../testing/arbitraries.js';
import { deviceWith, saving } from '../testing/drafts.js';

const today = '2027-01-06';
const read = (lines, answers) =>
  sheetToRows(
    lines.flatMap((line, row) => line.split('|').map((text, column) => ({ row, column, text }))),
    { today, ...answers },
  );

/** What happens in 2027 once the sheet is saved. */
function saved(lines, answers) {
  const empty = createDraft({ source: 'sheet', timetables: [{ name: 'Sheet' }] });
  const draft = appendReading(empty, { ...read(lines, answers), photoId: 'sheet' });
  const { add } = saving({ ...draft, target: 'active' }, deviceWith({ name: 'Mine' })).change;
  return occurrencesBetween({ events: add }, '2027-01-01', '2027-12-31').map(
    ({ date, title }) => `${date.slice(5)} ${title}`,
  );
}

test('dated rows happen on exactly their dates', () => {
  const anyShifts = fc.uniqueArray(fc.tuple(fc.nat(60), fc.constantFrom('Early', 'Late')), {
    minLength: 1,
    selector: ([day]) => day,
  });
  const check = (shifts) => {
    const dated = shifts.map(([day, title]) => [addDays(today, day), title]).sort();
    const lines = [
      'Date|Subject|Start|End',
      ...dated.map((each) => `${each.join('|')}|9:00|12:00`),
    ];
    assert.deepEqual(
      saved(lines),
      dated.map((each) => each.join(' ').slice(5)),
    );
  };
  fc.assert(fc.property(anyShifts, check), { ...SEEDED, numRuns: 40 });
});

test('a date is read however it is written', () => {
  for (const date of [
    '2027/1/18',
    '2027. 1. 18.',
    '20270118',
    '46405',
    '18/01/2027',
    '1/18/2027',
    '18.1.2027',
    '18-01-2027',
    '18-Jan-27',
    'Mon 18 Jan',
    'January 18th, 2027',
    '2027년 1월 18일',
    '１月１８日(月)',
    '1/18(월)',
  ])
    assert.deepEqual(saved(['Date|Subject|Time', `${date}|Art|9:00-10:00`]), ['01-18 Art'], date);
});

test('a date may stand beside its time, cover a night, or head several rows', () => {
  const night = ['Title|Start|End', 'Night|2027-01-18T22:00|2027-01-19 06:00'];
  const [{ date, start, end }] = read(night).rows;
  assert.deepEqual([date, start, end], ['2027-01-18', '22:00', '06:00']);
  assert.deepEqual(
    saved(['Date|Subject|Time', '2027-01-18|Art|9:00-10:00', '|Music|10:00-11:00']),
    ['01-18 Art', '01-18 Music'],
  );
});

test('a long shift and a night keep their times', () => {
  for (const [typed, times] of [
    ['07:00|19:30', '07:00 19:30'],
    ['7:00|19:00', '07:00 19:00'],
    ['22:00|6:00', '22:00 06:00'],
    ['00:00|08:00', '00:00 08:00'],
    ['10pm|6am', '22:00 06:00'],
    ['1:00|2:30', '13:00 14:30'],
  ]) {
    const lines = ['Subject|Day|Start|End', `Ward|Mon|${typed}`];
    assert.equal(
      read(lines)
        .rows.map(({ start, end }) => `${start} ${end}`)
        .join(),
      times,
    );
    assert.equal(saved(lines)[0], '01-04 Ward');
  }
});

test('a date that reads two ways is asked about, unless its weekday tells', () => {
  const lines = ['Date|Subject|Time', '01/02/2027|Art|9:00-10:00'];
  const { question, rows } = read(lines);
  assert.deepEqual(
    question.options.flatMap(({ dates }) => dates),
    ['2027-02-01', '2027-01-02'],
  );
  assert.equal(rows[0].error, 'unreadableDay');
  assert.deepEqual(saved(lines, { order: 'mdy' }), ['01-02 Art']);
  assert.deepEqual(saved([`${lines[0]}|Day`, `${lines[1]}|Monday`]), ['02-01 Art']);
});

test('a date that does not exist, or is not on its weekday, is pointed out', () => {
  const { rows } = read([
    'Date|Day|Subject|Time',
    '2027-02-30|Mon|Art|9:00-10:00',
    '2027-02-02|Mon|Music|9:00-10:00',
    'TBC|Mon|Drama|9:00-10:00',
  ]);
  assert.deepEqual(
    [rows[0].error, rows[1].doubts, rows[2].error],
    ['unreadableDay', ['day'], 'unreadableDay'],
  );
});

test('a course runs from its first date to its last, whenever its exam is', () => {
  const lines = [
    'Course|Days|Time|Start date|End date|Exam date',
    'Art|MW|9:00-10:00|1/18/2027|1/26/2027|5/14/2027',
  ];
  assert.deepEqual(saved(lines), ['01-18 Art', '01-20 Art', '01-25 Art']);
});

test('week numbers count from the dates beside them, or else from the answer to a question', () => {
  const lines = ['Subject|Day|Time|Weeks', 'Art|Tue|9:00-10:00|3-4, 6', 'Music|Tue|9:00-10:00|5'];
  const dates = ['01-19 Art', '01-26 Art', '02-02 Music', '02-09 Art'];
  assert.deepEqual(read(lines).question, { about: 'weekOne', week: 3 });
  assert.deepEqual(saved(lines, { weekOne: '2027-01-06' }), dates);
  assert.equal(read(lines, { weekOne: '2027-01-06' }).rows[0].choice, null);
  const ranges = ['Dates', '19/01/2027 - 09/02/2027', '02/02/2027'];
  assert.deepEqual(saved(lines.map((line, at) => `${line}|${ranges[at]}`)), dates);
});

test('rooms, periods and the weeks of a fortnight are no dates', () => {
  const { rows, question } = read([
    'Subject|Day|Period|Room|Week',
    'Art|Mon|1-2|3.12|1',
    'Music|Mon|3-4|1-1|2',
  ]);
  assert.deepEqual(
    [question, rows.map(({ period, location, week, date }) => [period[1], location, week, date])],
    [
      undefined,
      [
        [2, '3.12', 1, undefined],
        [4, '1-1', 2, undefined],
      ],
    ],
  );
});

test('a grid of one dated week repeats, and one of several is refused', () => {
  const week = (day) => [
    `|Mon ${day} Jan|Tue ${day + 1} Jan|Wed ${day + 2} Jan`,
    '9:00-10:00|Art|Maths|PE',
    '10:00-11:00|Music|Latin|Drama',
  ];
  assert.equal(read(week(11)).rows.length, 6);
  const { rows, problem } = read([11, 18, 25].flatMap(week));
  assert.deepEqual([rows, problem], [[], 'datedGrid']);
});
