import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCalendar } from '../calendar/read.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { createDraft } from '../draft/create.js';
import { deviceWith, saving } from '../testing/drafts.js';
import { readExport, writeExport } from '../timetable/exportFile.js';
import { compareWithReceived } from './compare.js';
import { findCopy } from './source.js';
import { adding, changed, saveCopy, updated } from './testing/copies.js';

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
