import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import {
  button,
  choose,
  openApp,
  openFromAddMenu,
  openFromMenu,
  pickFile,
  storedTimetables,
} from './support/app.js';
import { tapDate } from './support/dates.js';
import { expect, test } from './support/test.js';

const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const GRID = [
  ['', 'Monday', 'Tuesday', 'Wednesday'],
  ['9:00-10:00', 'Maths', 'Art', 'Music'],
  ['10:00-11:00', 'Physics', 'Drama', 'Maths'],
];

async function save(page) {
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedTimetables(page))[0].events.length).toBeGreaterThan(0);
  const [{ name, events }] = await storedTimetables(page);
  return {
    name,
    lessons: events.map(({ day, startMin, title }) => `${day} ${startMin} ${title}`).sort(),
  };
}

test('copied cells are pasted from the + menu', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await openFromAddMenu(page, 'Paste cells');
  await expect(page.getByRole('alert')).toContainText('Copy the timetable’s cells');

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    GRID.map((row) => row.join('\t')).join('\r\n'),
  );
  await openFromAddMenu(page, 'Paste cells');
  const { lessons } = await save(page);
  expect([lessons[0], lessons.length]).toEqual(['1 540 Maths', 6]);
});

test('a workbook with two timetables asks which', async ({ page }) => {
  const book = XLSX.utils.book_new();
  XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(GRID), '7A');
  XLSX.utils.book_append_sheet(
    book,
    XLSX.utils.aoa_to_sheet(GRID.with(1, ['9:00-10:00', 'Latin'])),
    '7B',
  );
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  await pickFile(page, fileOf('Year 7.xlsx', XLSX.write(book, { type: 'array' })));
  await choose(page, '7B');
  const { name, lessons } = await save(page);
  expect([name, lessons[0], lessons.length]).toEqual(['Year 7', '1 540 Latin', 4]);
});

test('a list with unclear columns asks what they hold, and follows the answer', async ({
  page,
}) => {
  const rows = ['Algebra II;Logic;Mon;9:00;10:00', 'Statistics;Rings;Tue;9:00;10:00'];
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  await pickFile(page, fileOf('plan.csv', rows.join('\n')));
  for (const [sample, role] of [
    ['Logic · Rings', 'Subject'],
    ['9:00', 'Start'],
    ['10:00', 'End'],
  ]) {
    await choose(page, sample);
    await page.getByRole('radio', { name: role, exact: true }).click();
  }
  await button(page, 'Read the lessons').click();
  expect((await save(page)).lessons).toEqual(['1 540 Logic', '2 540 Rings']);
});

test('a doubted cell is shown as the spreadsheet has it, with no word of a photo', async ({
  page,
}) => {
  const cells = GRID.with(1, ['9:00-10:00', '"COS216\nInformatorium\nBrown7"', 'Art', 'Music']);
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  await pickFile(page, fileOf('plan.csv', cells.map((row) => row.join(',')).join('\n')));
  await button(page, 'Save').click();
  const doubts = page.getByRole('dialog', { name: 'Do these match the spreadsheet?' });
  await expect(doubts).toContainText('COS216 Informatorium Brown7');
  await expect(doubts).not.toContainText(/photo|picture/);
});

test('a list with week numbers asks when they are, and keeps to them', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T09:00:00Z') });
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  const buffer = Buffer.from('Subject,Day,Time,Weeks\nArt,Tue,9:00-10:00,3-5');
  await pickFile(page, { name: 'Term.csv', mimeType: 'text/csv', buffer });
  await tapDate(page, '2027-01-20');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedTimetables(page))[0].events)
    .toMatchObject([{ title: 'Art', from: '2027-01-18', until: '2027-02-07' }]);
});
