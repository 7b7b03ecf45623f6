import {
  blocks,
  button,
  field,
  openApp,
  openFromAddMenu,
  storedTimetables,
} from './support/app.js';
import {
  answerReadWith,
  changing,
  previewRows,
  rowList,
  schoolRows,
  sheet,
  summary,
} from './support/draft.js';
import { readPhoto } from './support/photo.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ page }) => openApp(page));

const saved = async (page) => (await storedTimetables(page))[0];

test('unused text is never “ready”, and a tap on it makes it a lesson', async ({ page }) => {
  const rows = schoolRows().map((row, line) => ({ ...row, lines: [line] }));
  await previewRows(page, rows.slice(0, 33), { unused: rows.slice(33), warnings: ['unusedText'] });
  await expect(page.getByText(/^33.read · 2.not.used$/)).toBeVisible();
  await expect(page.getByText(/ready/)).toHaveCount(0);
  await expect(page.getByTestId('cutout').first()).toBeVisible();
  await page.getByTestId('unused-box').first().click({ force: true });
  await expect(page.getByTestId('unused-box')).toHaveCount(1);

  await button(page, 'Save').click();
  await expect(sheet(page).getByText('Some text in the table is in no lesson.')).toBeVisible();
  await sheet(page)
    .getByRole('button', { name: /^Add .*Friday 15:15/ })
    .click();
  await button(page, 'Close').click();
  await expect(summary(page)).toHaveText('35 ready');
});

test('a two-week grid with options asks which week it is, and which is taken', async ({ page }) => {
  const [first, second] = schoolRows();
  await page.clock.setFixedTime(new Date(2027, 0, 6, 8));
  await previewRows(page, [
    { ...first, week: 1, teacher: 'Ms A' },
    { ...first, title: 'Drama', week: 2 },
    { ...second, title: 'French', choice: 1 },
    { ...second, title: 'German', choice: 1 },
  ]);
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Week B').click();
  await button(page, 'German').click();
  await expect(summary(page)).toHaveText('3 ready · 1 unchecked');
  await expect(rowList(page).getByText('Ms A · Week A')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await saved(page)).events.map(({ title }) => title))
    .toEqual(['Maths', 'Drama', 'German']);
  expect(await saved(page)).toMatchObject({
    rotation: { weeks: 2, start: '2026-12-28' },
    periods: { 'period-2': { name: '2', startMin: 595, endMin: 640 } },
  });
});

test('bell times that were undone are not offered as last time', async ({ page }) => {
  await previewRows(
    page,
    changing(() => true, { start: null, end: null }),
  );
  await button(page, 'Set bell times').click();
  await field(page, 'First start').fill('7:15');
  await button(page, 'Use these times').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Set bell times')).toBeVisible();
  await expect(page.getByText(/^As last time/)).toHaveCount(0);
});

test('a second photo import asks about the one that waits, so none pile up', async ({ page }) => {
  const rows = schoolRows();
  await previewRows(page, rows.slice(0, 7));
  for (const [answer, count] of [
    ['Add this photo to it', 14],
    ['Discard it and read this photo', 7],
  ]) {
    await button(page, 'Back').click();
    await openFromAddMenu(page, 'Import from photo');
    await answerReadWith(page, rows.slice(7, 14));
    await readPhoto(page);
    await button(page, answer).click();
    await expect(summary(page)).toHaveText(`${count} ready`);
  }
  await button(page, 'Save').click();
  await expect(blocks(page)).toHaveCount(7);
  await expect(page.getByText('A photo import is waiting')).toHaveCount(0);
});

test('a PDF or a HEIC photo gets a message that says what to do instead', async ({ page }) => {
  await button(page, 'Photo').click();
  for (const [name, mimeType, message] of [
    ['week.pdf', 'application/pdf', /^A PDF can’t be read.*screenshot/],
    ['IMG_1.HEIC', 'image/heic', /^A HEIC photo can’t be opened here.*JPEG/],
  ]) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a picture').click();
    await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from('not a picture') });
    await expect(page.getByText(message)).toBeVisible();
  }
});
