import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { toClockText } from '../timetable/week.js';
import { SEEDED } from '../testing/arbitraries.js';
import { timetableSchema } from '../timetable/schema.js';
import { readCalendar, unfoldBytes, withHolidays } from './index.js';

// No result may depend on it.
process.env.TZ = 'America/Los_Angeles';

const entry = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'];
const calendar = (...parts) => ['BEGIN:VCALENDAR', ...parts.flat(), 'END:VCALENDAR'].join('\r\n');
const lesson = (date, ...lines) =>
  entry(`DTSTART:${date}T090000`, `DTEND:${date}T100000`, ...lines);
const maths = (date, ...lines) => lesson(date, 'SUMMARY:Maths', ...lines);

function read(parts, options) {
  const result = readCalendar(calendar(...parts), { zone: 'Europe/London', ...options });
  timetableSchema.parse(result.timetable);
  return result;
}

const happening = (timetable, from = '2027-01-01', until = '2027-12-31') =>
  occurrencesBetween(timetable, from, until).filter(({ cancelled }) => !cancelled);
const listOf = (...values) =>
  happening(...values).map(
    ({ date, startMin, endMin }) =>
      `${date.slice(5)} ${toClockText(startMin)} ${endMin - startMin}`,
  );
const timesIn = (parts, options) => listOf(read(parts, options).timetable);
const reasons = ({ skipped }) => skipped.map(({ reason }) => reason);

const OUTLOOK_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Customized Time Zone',
  ...[
    ['STANDARD', '030000', '+0200', '+0100', 10],
    ['DAYLIGHT', '020000', '+0100', '+0200', 3],
  ].flatMap(([kind, time, from, to, month]) => [
    `BEGIN:${kind}`,
    `DTSTART:16010101T${time}`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
    `END:${kind}`,
  ]),
  'END:VTIMEZONE',
];

test('an entry a week folds into one lesson, with its term and its gap', () => {
  const { timetable, holidays } = read(
    ['20270104', '20270111', '20270125'].map((date) => maths(date)),
  );
  assert.deepEqual([timetable.from, timetable.until], ['2027-01-04', '2027-01-25']);
  assert.deepEqual(
    timetable.events.map(({ exceptions }) => exceptions),
    [{ '2027-01-18': { status: 'removed' } }],
  );
  assert.deepEqual(holidays, [{ name: '', from: '2027-01-18', until: '2027-01-24' }]);
  assert.equal(withHolidays(timetable, holidays).events[0].exceptions, undefined);
});

test('an all-day entry is offered as a holiday only where it explains a missing lesson', () => {
  const allDay = (title, date) => entry(`SUMMARY:${title}`, `DTSTART;VALUE=DATE:${date}`);
  const result = read([
    maths('20270104', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TU;COUNT=6', 'EXDATE:20270111T090000'),
    allDay('Snow day', '20270111'),
    allDay('Birthday', '20270112'),
    entry('SUMMARY:Unmarked', 'DTSTART:20270116'),
  ]);
  assert.deepEqual(result.holidays, [
    { name: 'Snow day', from: '2027-01-11', until: '2027-01-11' },
  ]);
  assert.deepEqual(reasons(result), ['allDay', 'allDay', 'allDay']);
});

for (const tzid of [
  'Europe/Berlin',
  'W. Europe Standard Time',
  '/example.org/1/Europe/Berlin',
  'Customized Time Zone',
]) {
  test(`a repeat in "${tzid}" follows that zone’s clock change`, () => {
    const weekly = entry(
      `DTSTART;TZID=${tzid}:20270322T090000`,
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    assert.deepEqual(timesIn([OUTLOOK_ZONE, weekly], { zone: 'Asia/Seoul' }), [
      '03-22 17:00 60',
      '03-29 16:00 60',
    ]);
  });
}

test('UTC follows the device’s clock, over midnight too, and a floating time stays', () => {
  const utc = entry('DTSTART:20270104T233000Z', 'DTEND:20270105T003000Z');
  assert.deepEqual(timesIn([utc, maths('20270104')], { zone: 'Asia/Tokyo' }), [
    '01-04 09:00 60',
    '01-05 08:30 60',
  ]);
});

test('a night is one event, and ends by the clock when that changes', () => {
  const nights = entry(
    'DTSTART:20270320T220000',
    'DTEND:20270321T060000',
    'RRULE:FREQ=WEEKLY;COUNT=2',
  );
  assert.deepEqual(timesIn([nights]), ['03-20 22:00 480', '03-27 22:00 480']);
});

test('UNTIL includes its own moment, as a date, a local time or UTC', () => {
  for (const until of ['20270111', '20270111T090000', '20270111T000000Z']) {
    const weekly = maths('20270104', `RRULE:FREQ=WEEKLY;UNTIL=${until}`);
    assert.equal(timesIn([weekly], { zone: 'Asia/Seoul' }).length, 2, until);
  }
});

test('exclusions in any form count, also after one that matches nothing', () => {
  const weekly = maths(
    '20270607',
    'RRULE:FREQ=WEEKLY;COUNT=5',
    'EXDATE:20270608T090000,20270614T090000',
    'EXDATE:20270621T080000Z',
    'EXDATE;VALUE=DATE:20270628',
    'RDATE;VALUE=PERIOD:20270707T130000/PT30M',
  );
  assert.deepEqual(timesIn([weekly]), ['06-07 09:00 60', '07-05 09:00 60', '07-07 13:00 30']);
});

test('a moved occurrence arrives on its new date, and a cancelled one is struck out', () => {
  const { timetable } = read([
    maths('20270113', 'UID:a', 'RECURRENCE-ID:20270111T090000', 'SEQUENCE:1'),
    maths('20270114', 'UID:a', 'RECURRENCE-ID:20270111T090000', 'SEQUENCE:2'),
    maths('20270104', 'UID:a', 'RRULE:FREQ=WEEKLY;COUNT=4'),
    maths('20270118', 'UID:a', 'RECURRENCE-ID:20270118T090000', 'STATUS:CANCELLED'),
  ]);
  assert.deepEqual(listOf(timetable), ['01-04 09:00 60', '01-14 09:00 60', '01-25 09:00 60']);
  assert.ok(occurrencesBetween(timetable, '2027-01-18', '2027-01-18')[0].cancelled);
});

test('a change to "this and future" moves the rest of an endless repeat', () => {
  const { timetable } = read([
    maths('20270104', 'UID:a', 'RRULE:FREQ=WEEKLY'),
    maths('20270120', 'UID:a', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270118T090000'),
  ]);
  assert.deepEqual(listOf(timetable).slice(1, 4), [
    '01-11 09:00 60',
    '01-20 09:00 60',
    '01-27 09:00 60',
  ]);
  assert.deepEqual(listOf(timetable, '2040-01-02', '2040-01-08'), ['01-04 09:00 60']);
});

test('weekly and fortnightly repeats with no end stay endless, and a far end stays an end', () => {
  const result = read([
    maths('20270104', 'RRULE:FREQ=WEEKLY', 'EXDATE:20270301T090000'),
    lesson('20270112', 'SUMMARY:Art', 'RRULE:FREQ=WEEKLY;INTERVAL=2'),
    lesson('20270106', 'SUMMARY:Club', 'RRULE:FREQ=WEEKLY;UNTIL=20991231'),
  ]);
  const titles = (from) =>
    happening(result.timetable, from, addDays(from, 13)).map(({ title }) => title);
  assert.deepEqual(titles(addDays('2027-01-04', 14 * 1000)), [
    'Maths',
    'Club',
    'Maths',
    'Art',
    'Club',
  ]);
  assert.deepEqual(titles(addDays('2027-01-04', 14 * 2000)), ['Maths', 'Maths', 'Art']);
  assert.deepEqual(titles('2027-03-01'), ['Club', 'Maths', 'Art', 'Club']);
  assert.deepEqual([result.timetable.events.length, result.skipped], [3, []]);
});

test('any other repeat with no end runs two years from today, and says so', () => {
  const monthly = maths('20200106', 'RRULE:FREQ=MONTHLY;BYDAY=1MO');
  const drifting = entry('DTSTART:20270105T120000Z', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY');
  const result = read([monthly, drifting], { today: '2027-01-06' });
  assert.deepEqual(reasons(result), ['cutShort', 'cutShort']);
  assert.equal(result.timetable.until, '2029-01-02');
  assert.deepEqual(listOf(result.timetable, '2028-07-03', '2028-07-09'), [
    '07-03 09:00 60',
    '07-04 13:00 60',
  ]);
});

test('a long title is cut, and whole in the note; markup stays text', () => {
  const title = 'Long '.repeat(15).trim();
  const [event] = read([lesson('20270104', `SUMMARY:${title}`, 'DESCRIPTION:<b>=A1</b>\\, too')])
    .timetable.events;
  assert.deepEqual([event.title, event.note], [title.slice(0, 59), `${title}\n<b>=A1</b>, too`]);
});

test('what cannot be taken is listed with its reason, and the rest arrives', () => {
  const result = read([
    maths('20270104'),
    maths('20270104'),
    entry('SUMMARY:Deadline', 'DTSTART:20270105T090000'),
    entry('DTSTART:20270105T090000', 'DURATION:PT24H1M'),
    entry('DTSTART;TZID=Nowhere:20270105T090000', 'DURATION:PT1H'),
    lesson('20270230'),
    entry('SUMMARY:No time'),
    lesson('20270106', 'STATUS:CANCELLED'),
    lesson('20270108', 'RRULE:FREQ=DAILY;INTERVAL=2000000000'),
    lesson('20270107', 'RRULE:FREQ=WEEKLY;BYMONTHDAY=1'),
  ]);
  assert.deepEqual(listOf(result.timetable), ['01-04 09:00 60']);
  assert.deepEqual(result.skipped[0], {
    title: 'Deadline',
    reason: 'noLength',
    date: '2027-01-05',
  });
  assert.deepEqual(reasons(result).slice(1).sort(), [
    'badRepeat',
    'badRepeat',
    'badTime',
    'badTime',
    'cancelled',
    'duplicate',
    'tooLong',
    'unknownZone',
  ]);
});

test('every kind of line end gives the same, as do a byte-order mark and two calendars in a file', () => {
  const text = calendar(lesson('20270104', 'SUMMARY:Ma', ' ths'));
  const titles = (variant) =>
    readCalendar(variant, { zone: 'UTC' }).timetable.events.map(({ title }) => title);
  for (const end of ['\n', '\r', '\r\r\n'])
    assert.deepEqual(titles(`\ufeff${text.replaceAll('\r\n', end)}`), ['Maths']);
  assert.deepEqual(titles(calendar(maths('20270104')).replaceAll('\r\n', ' \r\n')), ['Maths']);
  assert.deepEqual(titles(`${text}\n${calendar(lesson('20270105', 'SUMMARY:Art'))}`), [
    'Maths',
    'Art',
  ]);
});

test('a line that is folded inside a character is whole again', () => {
  const bytes = [...new TextEncoder().encode('SUMMARY:수학 A\r\nEND')];
  const folded = new Uint8Array([
    ...bytes.slice(0, 9),
    13,
    10,
    32,
    ...bytes.slice(9, 14),
    10,
    9,
    ...bytes.slice(14),
  ]);
  assert.deepEqual([...unfoldBytes(folded)], bytes);
});

test('a file that cannot be read is refused with its cause', () => {
  const manyLessons = Array.from({ length: 2001 }, (_, index) =>
    lesson('20270104', `SUMMARY:${index}`),
  );
  const cases = [
    ['emptyFile', ' \n'],
    ['notCalendar', 'BEGIN:VCARD\nEND:VCARD'],
    ['damagedCalendar', calendar(maths('20270104')).slice(0, -30)],
    ['emptyCalendar', calendar()],
    ['tooManyOccurrences', calendar(maths('20270104', 'RRULE:FREQ=SECONDLY'))],
    [
      'tooManyOccurrences',
      calendar(maths('20270104', 'RRULE:FREQ=MINUTELY;BYMONTH=2;BYMONTHDAY=30')),
    ],
    [
      'tooManyOccurrences',
      calendar(...Array(80).fill(maths('20270104', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'))),
    ],
    ['tooManyLessons', calendar(...manyLessons)],
    ['fileTooLarge', calendar().padEnd(6e6)],
  ];
  for (const [code, text] of cases)
    assert.throws(() => readCalendar(text, { zone: 'UTC' }), { code });
});

test('neither folding nor the holidays change an occurrence, and a lesson is one event', () => {
  const anyEntry = fc.tuple(fc.nat(15), fc.nat(2), fc.constantFrom('A', 'B'));
  fc.assert(
    fc.property(
      fc.uniqueArray(anyEntry, { minLength: 1, maxLength: 40, selector: String }),
      (list) => {
        const dated = list.map(([week, day, title]) => [
          addDays('2027-01-04', 7 * week + day),
          title,
        ]);
        const { timetable, holidays } = read(
          dated.map(([date, title]) => lesson(date.replaceAll('-', ''), `SUMMARY:${title}`)),
        );
        for (const each of [timetable, timetableSchema.parse(withHolidays(timetable, holidays))]) {
          assert.deepEqual(
            happening(each)
              .map(({ date, title }) => [date, title])
              .sort(),
            dated.sort(),
          );
        }
        assert.equal(
          timetable.events.length,
          new Set(list.map(([, ...rest]) => String(rest))).size,
        );
      },
    ),
    SEEDED,
  );
});
