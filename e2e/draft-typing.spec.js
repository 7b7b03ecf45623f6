import { blocks, button, field, openApp } from './support/app.js';
import { doubleTap } from './support/doubleTap.js';
import { changing, previewRows, rowList, schoolRows, summary } from './support/draft.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ page }) => openApp(page));

async function restartOnceStored(page, text) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  await page.reload();
  await button(page, 'Continue').click();
}

test('titles typed over on the doubts sheet survive a restart', async ({ page }) => {
  const rows = schoolRows().slice(0, 5);
  await previewRows(
    page,
    rows.map((row) => ({ ...row, doubts: ['title'] })),
  );
  await button(page, 'Save').click();
  for (const { title } of rows) await field(page, `Title: ${title}`).fill(`${title} 9B`);
  await restartOnceStored(page, 'Art 9B');
  await expect(field(page, 'Title: Maths')).toHaveValue('Maths 9B');

  await doubleTap(button(page, 'All correct, save'));
  await expect(blocks(page)).toHaveText(rows.map(({ title }) => `${title} 9B`));
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('half-typed bell times survive closing their sheet, and a restart', async ({ page }) => {
  await previewRows(
    page,
    changing(() => true, { start: null, end: null }),
  );
  await button(page, 'Set bell times').click();
  await page.getByRole('radio', { name: 'Japanese primary' }).click();
  await field(page, 'Lesson (min)').fill('40');
  await field(page, 'First start').fill('8:2x');
  await button(page, 'Close').click();
  await button(page, 'Set bell times').click();
  await restartOnceStored(page, '8:2x');
  await expect(page.getByRole('radio', { name: 'Japanese primary' })).toBeChecked();
  await field(page, 'First start').fill('8:20');
  await button(page, 'Use these times').click();
  await expect(page.getByRole('button', { name: /^Maths, Monday 8:20–9:00/ })).toBeAttached();
});

test('a row keeps what is typed, and 2:05 over an afternoon start is the afternoon', async ({
  page,
}) => {
  await previewRows(page, [{ ...schoolRows()[0], start: '14:00', end: '14:50' }]);
  await rowList(page)
    .getByLabel(/^Edit Maths/)
    .click();
  await field(page, 'Start').fill('2:05');
  await field(page, 'Location').fill('Old hall');
  await restartOnceStored(page, 'Old hall');
  await button(page, 'Done').click();
  await expect(summary(page)).toHaveText('1 ready');
  await expect(button(page, 'Maths, Monday 14:05–14:50, Old hall')).toBeAttached();
});
