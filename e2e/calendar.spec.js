import { readFileSync } from 'node:fs';
import { occurrencesBetween, readCalendar } from '#core';
import {
  button,
  choose,
  openApp,
  openFromAddMenu,
  openFromMenu,
  pickFile,
  shown,
  storedTimetables,
} from './support/app.js';
import { expect, test } from './support/test.js';

test.use({ timezoneId: 'Asia/Seoul' });

const entry = (title, date, ...lines) => [
  'BEGIN:VEVENT',
  `SUMMARY:${title}`,
  ...(lines.length ? lines : [`DTSTART:${date}T000000Z`, `DTEND:${date}T010000Z`]),
  'END:VEVENT',
];
// As a chat app might pass it on.
const calendarFile = (...entries) => ({
  name: 'Spring.ics.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from(['BEGIN:VCALENDAR', ...entries.flat(), 'END:VCALENDAR'].join('\n')),
});
const MATHS = ['20300304', '20300311', '20300325'].map((date) => entry('Maths', date));
const OPEN_DAY = entry('Open day', null, 'DTSTART;VALUE=DATE:20300309');

const datesOf = (timetable) =>
  occurrencesBetween(timetable, '2030-01-01', '2030-12-31').map(
    ({ date, startMin, title }) => `${date} ${startMin} ${title}`,
  );

test('a calendar from the + menu is saved as one weekly lesson, with its holiday', async ({
  page,
}) => {
  const chunks = [];
  await openApp(page);
  page.on('request', (request) => request.url().endsWith('.js') && chunks.push(request.url()));
  const chooser = page.waitForEvent('filechooser');
  await openFromAddMenu(page, 'Import from file');
  await (await chooser).setFiles(calendarFile(...MATHS, OPEN_DAY));
  await expect(shown(page, 'Mon 18 Mar 2030 – Sun 24 Mar 2030')).toBeVisible();
  expect(chunks, 'the reader loads only now').not.toEqual([]);
  await choose(page, 'Mark them as holidays');
  await button(page, 'See why').click();
  await expect(page.getByRole('dialog')).toContainText(/Open day.*All day · Sat 9 Mar 2030/);
  await button(page, 'Close').click();
  await button(page, 'Save').click();

  await expect.poll(async () => (await storedTimetables(page))[0].name).toBe('Spring');
  const [saved] = await storedTimetables(page);
  expect(datesOf(saved)).toEqual(['04', '11', '25'].map((day) => `2030-03-${day} 540 Maths`));
  expect([saved.events.length, Object.keys(saved.holidays).length]).toEqual([1, 1]);
});

test('a calendar that gives no lessons is refused with the cause', async ({ page }) => {
  const stored = await openApp(page, { timetables: [{ name: 'Mine' }] });
  await openFromMenu(page, 'Timetables');
  const whole = calendarFile(...MATHS);
  for (const [file, words] of [
    [{ ...whole, buffer: whole.buffer.subarray(0, 90) }, 'damaged or cut short'],
    [calendarFile(OPEN_DAY), 'The first: All day'],
    [
      calendarFile(entry('Tick', null, 'DTSTART:20300304T090000', 'RRULE:FREQ=SECONDLY')),
      'too often',
    ],
    [{ ...whole, buffer: Buffer.from('') }, 'This file is empty'],
    [{ ...whole, buffer: Buffer.from('%PDF-1.7') }, 'This is a PDF'],
  ]) {
    await pickFile(page, file);
    await expect(page.getByRole('alert')).toContainText(words);
  }
  expect(await storedTimetables(page)).toEqual(stored);
});

test('a newer file updates the timetable that the user picks, and lists only what changed', async ({
  page,
}) => {
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  await pickFile(page, calendarFile(...MATHS.slice(0, 2)));
  await button(page, 'Save').click();
  await openFromMenu(page, 'Timetables');
  const art = entry('Art', null, 'DTSTART:20300304T080000', 'DURATION:PT1H');
  await pickFile(page, calendarFile(art, ...MATHS.slice(0, 2)));
  await button(page, 'Update a timetable').click();
  await choose(page, 'Spring');
  await expect(page.getByRole('checkbox', { name: /^Art/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Maths/ })).toHaveCount(0);
  await button(page, 'Update').click();
  await expect
    .poll(async () => (await storedTimetables(page)).map(datesOf))
    .toEqual([['2030-03-04 480 Art', '2030-03-04 540 Maths', '2030-03-11 540 Maths']]);
});

test('Add to a calendar gives a file with the lessons, and no notes unless asked', async ({
  page,
}) => {
  const events = [{ title: 'Maths', note: 'Private', day: 1, startMin: 540, endMin: 600 }];
  const [stored] = await openApp(page, {
    timetables: [{ name: 'Term', from: '2030-03-04', until: '2030-03-31', events }],
  });
  await page
    .getByRole('button', { name: /^Share/ })
    .first()
    .click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to a calendar').click(),
  ]);
  const text = readFileSync(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^Term-.*\.ics$/);
  expect(text).toContain(`UID:${stored.events[0].id}@`);
  expect(text).not.toContain('Private');
  expect(datesOf(readCalendar(text, { zone: 'Asia/Seoul' }).timetable)).toEqual(datesOf(stored));
});
