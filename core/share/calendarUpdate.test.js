import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCalendar } from '../calendar/read.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { createDraft } from '../draft/create.js';
import { deviceWith, saving } from '../testing/drafts.js';
import { readExport, writeExport } from '../timetable/exportFile.js';
import { compareWithReceived } from './compare.js';
import { withDroppedPast } from './feed.js';
import { findCopy } from './source.js';
import { adding, changed, saveCopy, updated } from './testing/copies.js';
import { sampleWeek } from './testing/weeks.js';

const weekly = ([title, date, count]) => [
  'BEGIN:VEVENT',
  `UID:${title}`,
  `SUMMARY:${title}`,
  `DTSTART:${date}T090000`,
  'DURATION:PT1H',
  `RRULE:FREQ=WEEKLY;COUNT=${count}`,
  'END:VEVENT',
];
const calendar = (...lessons) =>
  readCalendar(['BEGIN:VCALENDAR', ...lessons.flatMap(weekly), 'END:VCALENDAR'].join('\n'), {
    zone: 'Europe/London',
  }).timetable;
const datesOf = (timetable, subject) =>
  occurrencesBetween(timetable, '2030-01-01', '2030-12-31')
    .filter(({ title }) => title === subject)
    .map(({ date }) => date.slice(5));

const march = calendar(['Maths', '20300304', 2], ['Art', '20300305', 2]);
const copy = changed(saveCopy(march), adding({ title: 'Gym', day: 3, startMin: 540, endMin: 600 }));

test('the very same calendar finds its copy, and has nothing new', () => {
  assert.equal(findCopy([copy], march), copy);
  assert.deepEqual(compareWithReceived(copy, march).differences, []);
});

test('a subject that a longer calendar lacks keeps its dates, and grows when it returns', () => {
  const longer = updated(copy, calendar(['Maths', '20300225', 4]));
  assert.deepEqual(datesOf(longer, 'Maths'), ['02-25', '03-04', '03-11', '03-18']);
  assert.deepEqual(datesOf(longer, 'Art'), ['03-05', '03-12']);
  assert.deepEqual(datesOf(longer, 'Gym'), ['02-27', '03-06', '03-13']);

  const back = updated(longer, calendar(['Maths', '20300225', 5], ['Art', '20300226', 5]));
  assert.deepEqual(datesOf(back, 'Art'), ['02-26', '03-05', '03-12', '03-19', '03-26']);
});

test("next term's calendar does not carry last term's lessons into it", () => {
  for (const lessons of [[['Drama', '20300902', 3]], [['Maths', '20300902', 3]]]) {
    const next = updated(copy, calendar(...lessons));
    assert.deepEqual(datesOf(next, lessons[0][0]), ['09-02', '09-09', '09-16']);
    assert.deepEqual(datesOf(next, 'Art'), []);
    const earlier = updated(next, calendar([lessons[0][0], '20300826', 4]));
    assert.deepEqual(datesOf(earlier, 'Art'), []);
  }
});

test('a calendar added to a week with other dates is updated on its own dates', () => {
  const gym = { title: 'Gym', day: 3, startMin: 540, endMin: 600 };
  for (const term of [{}, { from: '2030-02-01', until: '2030-03-12' }]) {
    const device = deviceWith({ name: 'Mine', ...term, events: [gym] });
    const draft = { ...createDraft({ source: 'file', timetables: [march] }), target: 'active' };
    const mine = changed(device.active, saving(draft, device).change);
    assert.deepEqual(compareWithReceived(mine, march).differences, []);

    const newer = updated(mine, calendar(['Maths', '20300304', 3], ['Drama', '20300307', 3]));
    assert.deepEqual(datesOf(newer, 'Maths'), ['03-04', '03-11', '03-18']);
    assert.deepEqual(datesOf(newer, 'Drama'), ['03-07', '03-14', '03-21']);
    assert.deepEqual(datesOf(newer, 'Art'), ['03-05', '03-12']);
    assert.deepEqual(datesOf(newer, 'Gym'), datesOf(mine, 'Gym'));
    const backup = writeExport([newer], new Date(0), { defaultReminderMin: 10 });
    assert.equal(readExport(backup).timetables[0].sources[0].keepsDates, true);
  }
});

const changesOf = (timetable, received) =>
  compareWithReceived(timetable, received).differences.map(({ kind, part, lesson }) =>
    [lesson?.title, part?.name ?? kind].join(' ').trim(),
  );
const term = calendar(['Maths', '20300304', 6], ['Art', '20300305', 2], ['Trip', '20300306', 1]);

test('the past that a feed has dropped is no change, and stays', () => {
  const device = deviceWith({ name: 'Mine', events: copy.events.slice(-1) });
  const draft = { ...createDraft({ source: 'file', timetables: [term] }), target: 'active' };
  for (let mine of [saveCopy(term), changed(device.active, saving(draft, device).change)]) {
    const rolled = withDroppedPast(mine, calendar(['Maths', '20300318', 4]), '2030-03-15');
    assert.deepEqual(changesOf(mine, rolled), []);
    mine = updated(mine, rolled);

    const longer = withDroppedPast(mine, calendar(['Maths', '20300408', 2]), '2030-04-05');
    assert.equal(changesOf(mine, longer).length, 1);
    mine = updated(mine, longer);
    assert.deepEqual(datesOf(mine, 'Maths'), [...datesOf(term, 'Maths'), '04-15']);
    assert.deepEqual(datesOf(mine, 'Art'), ['03-05', '03-12']);
    assert.deepEqual(datesOf(mine, 'Trip'), ['03-06']);
  }
});

test('a coming lesson that a feed has dropped is a change', () => {
  const mine = saveCopy(term);
  const rolled = withDroppedPast(mine, calendar(['Maths', '20300325', 3]), '2030-03-15');
  assert.deepEqual(changesOf(mine, rolled), ['Maths exception']);
  assert.deepEqual(datesOf(updated(mine, rolled), 'Maths').slice(1, 3), ['03-11', '03-25']);
});

test('a stored source that keeps its dates still does', () => {
  const stored = sampleWeek('backup');
  assert.deepEqual(changesOf(stored, march), []);
  assert.deepEqual(changesOf(stored, calendar(['Maths', '20300304', 3], ['Art', '20300305', 3])), [
    'Maths repeats',
    'Art repeats',
  ]);
});
