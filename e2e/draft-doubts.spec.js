import { blocks, button, field, openApp } from './support/app.js';
import { changing, previewRows, rowList, schoolRows, sheet, summary } from './support/draft.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ page }) => openApp(page));

test('Next problem walks errors and then doubts, and lunch is left out in plain sight', async ({
  page,
}) => {
  const [first, second, third, fourth] = schoolRows();
  await previewRows(page, [
    { ...first, doubts: ['title'] },
    { ...second, day: null, error: 'unreadableDay' },
    { ...third, title: '' },
    { ...fourth, title: 'Lunch' },
  ]);
  await expect(summary(page)).toHaveText('0 ready · 1 to check · 2 to fix · 1 unchecked');
  await button(page, 'Next problem').click();
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await button(page, 'Done, next problem').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, 'Leave out').click();
  await expect(sheet(page)).toContainText('These may be wrong');
  await expect(field(page, 'Title: Maths')).toHaveValue('Maths');
  await button(page, 'All correct').click();
  await button(page, 'Save').click();
  await expect(page.getByText('2 added, 2 skipped')).toBeVisible();
});

test('Save shows the doubts first, where titles are typed over and rows edited or left out', async ({
  page,
}) => {
  const [maths, english, science, history, art] = schoolRows();
  await previewRows(page, [
    art,
    { ...maths, title: 'Wattis', doubts: ['title'] },
    { ...english, title: 'Room plan', doubts: ['title'] },
    { ...science, end: '11:00', doubts: ['end'] },
    { ...history, doubts: ['title'] },
  ]);
  await expect(rowList(page).getByRole('checkbox').first()).toHaveAccessibleName('All of Wattis');
  await button(page, 'Save').click();
  await expect(sheet(page).getByTestId('cutout')).toHaveCount(4);
  await field(page, 'Title: Wattis').fill('');
  await expect(button(page, 'All correct, save')).toBeDisabled();
  await field(page, 'Title: Wattis').fill('Maths');
  await page.getByRole('checkbox', { name: 'Keep Room plan' }).click();
  await sheet(page).getByText('The end is a guess').click();
  await field(page, 'End').fill('1135');
  await button(page, 'Done').click();

  await expect(field(page, 'Title: History')).toBeVisible();
  await button(page, 'Close').click();
  await expect(summary(page)).toHaveText('3 ready · 1 to check · 1 unchecked');
  await button(page, 'Save').click();
  await button(page, 'All correct, save').click();
  await expect(page.getByText('4 added, 1 skipped')).toBeVisible();
  await expect(blocks(page)).toHaveText(['Maths', 'Science', 'History', 'Art']);
  await expect(page.getByRole('button', { name: /^Science, Monday 10:50–11:35/ })).toBeAttached();
});

test('many unreadable rows are offered for fixing first, and can be left out at once', async ({
  page,
}) => {
  await previewRows(
    page,
    changing(({ day }) => day === 5, { start: null, error: 'unreadableTime' }),
  );
  await expect(summary(page)).toHaveText('28 ready · 7 to fix');
  await button(page, 'Fix them').click();
  await expect(field(page, 'Start')).toHaveValue('');
  await button(page, 'Close').click();
  await button(page, 'Leave them all out').click();
  await button(page, 'Save').click();
  await expect(page.getByText('28 added, 7 skipped')).toBeVisible();
});
