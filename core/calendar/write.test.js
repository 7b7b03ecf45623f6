import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { occurrencesBetween } from '../dates/occurrences.js';
import { SEEDED } from '../testing/arbitraries.js';
import { FIRST_DATE, anyDatedTimetable } from '../testing/datedArbitraries.js';
import { sampleText } from '../testing/samples.js';
import { utf8Length } from '../text.js';
import { readExport } from '../timetable/exportFile.js';
import { readCalendar, withHolidays, writeCalendar } from './index.js';

const now = new Date(`${FIRST_DATE}T12:00Z`);
const zone = 'America/New_York';
const maths = {
  id: 'm',
  title: 'Maths',
  location: '',
  note: '',
  day: 1,
  startMin: 540,
  endMin: 600,
};
const write = (fields, ...events) =>
  writeCalendar({ name: 'Term', ...fields, events }, { zone, now });
const linesOf = (text, name) =>
  text
    .slice(text.indexOf('BEGIN:VEVENT'))
    .split('\r\n')
    .filter((line) => line.startsWith(name));

// A set, since the reader takes a word-for-word double once.
function listOf(timetable, from, until) {
  const happening = occurrencesBetween(timetable, from, until).filter(
    ({ cancelled }) => !cancelled,
  );
  const lines = happening.map(({ date, startMin, endMin, title, location }) =>
    [date, startMin, endMin, title, location].join(),
  );
  return [...new Set(lines)].sort();
}

function assertComesBack(timetable, inZone) {
  const text = writeCalendar(timetable, { zone: inZone, now });
  const read = text.includes('BEGIN:VEVENT')
    ? readCalendar(text, { zone: inZone })
    : { timetable: { events: [] }, holidays: [] };
  for (const back of [read.timetable, withHolidays(read.timetable, read.holidays)]) {
    for (const range of [
      [FIRST_DATE, '2027-12-31'],
      ['2035-01-01', '2035-04-01'],
    ]) {
      assert.deepEqual(listOf(back, ...range), listOf(timetable, ...range));
    }
  }
}

test('any dated timetable comes back with the same occurrences, also years on', () => {
  const anyZone = fc.constantFrom(zone, 'Asia/Seoul', 'Europe/London', 'Australia/Lord_Howe');
  fc.assert(fc.property(anyDatedTimetable, anyZone, assertComesBack), { ...SEEDED, numRuns: 100 });
});

test('a two-week school year is one entry a lesson, and comes back whole', () => {
  const [school] = readExport(sampleText('school-ab-dated')).timetables;
  const uids = new Set(linesOf(writeCalendar(school, { zone, now }), 'UID'));
  assert.equal(uids.size, school.events.length);
  assertComesBack(school, zone);
});

test('a term is a repeat with exclusions, counted up to its last evening', () => {
  const holidays = { a: { name: '', from: '2027-02-15', until: '2027-02-19' } };
  const text = write(
    { from: FIRST_DATE, until: '2027-03-22', holidays },
    { ...maths, startMin: 1380, endMin: 1430 },
  );
  assert.deepEqual(
    ['DTSTART', 'RRULE', 'EXDATE'].flatMap((name) => linesOf(text, name)),
    [
      'DTSTART;TZID=America/New_York:20270104T230000',
      'RRULE:FREQ=WEEKLY;COUNT=12',
      'EXDATE;TZID=America/New_York:20270215T230000',
    ],
  );
  assert.match(
    text,
    /DAYLIGHT\r\nDTSTART:20270314T020000\r\nTZOFFSETFROM:-0500\r\nTZOFFSETTO:-0400/,
  );
});

test('a night in which the clocks change has its own end', () => {
  const text = write(
    { from: '2027-03-01', until: '2027-03-31' },
    { ...maths, day: 6, startMin: 1320, endMin: 1800 },
  );
  assert.deepEqual(linesOf(text, 'RECURRENCE-ID'), [
    'RECURRENCE-ID;TZID=America/New_York:20270313T220000',
  ]);
  assert.equal(linesOf(text, 'DTEND')[1], 'DTEND;TZID=America/New_York:20270314T060000');
});

test('a note for one date goes out and comes back, and does not mark the lesson as changed', () => {
  const exceptions = { '2027-01-11': { note: 'Chapter 2' } };
  const text = write({ from: FIRST_DATE, until: '2027-01-18' }, { ...maths, exceptions });
  const back = occurrencesBetween(readCalendar(text, { zone }).timetable, FIRST_DATE, '2027-01-18');
  assert.deepEqual(
    back.map(({ note, changed }) => [note, changed]),
    [
      ['', false],
      ['Chapter 2', false],
      ['', false],
    ],
  );
});

test('a later export has the same UIDs and a higher SEQUENCE', () => {
  const moved = { name: 'Term', events: [{ ...maths, day: 3, location: 'M4' }] };
  const [first, second] = [
    write({}, maths),
    writeCalendar(moved, { zone, now: new Date(+now + 5000) }),
  ];
  assert.deepEqual(linesOf(second, 'UID'), linesOf(first, 'UID'));
  const sequence = (text) => Number(linesOf(text, 'SEQUENCE')[0].split(':')[1]);
  assert.ok(sequence(second) > sequence(first));
});

test('text stays text, in lines of at most 75 bytes', () => {
  const event = {
    ...maths,
    title: 'a;b,c\\n',
    note: `${'수학🎻'.repeat(40)}\r\nEND:VEVENT`,
    teacher: 'Ms Oh',
  };
  const text = write({ name: 'A, B\nBEGIN:X' }, event);
  assert.ok(text.split('\r\n').every((line) => utf8Length(line) <= 75));
  const { name, events } = readCalendar(text, { zone }).timetable;
  assert.deepEqual(
    [name, events[0].title, events[0].note],
    ['A, B\nBEGIN:X', event.title, `Ms Oh\n${event.note.replace('\r', '')}`],
  );
});
