import {
  blocks,
  button,
  choose,
  field,
  openApp,
  openFromMenu,
  pickFile,
  samplePath,
  storedTimetables,
} from './support/app.js';
import { accessFaults } from './support/axe.js';
import { readPhoto } from './support/photo.js';
import {
  answerReadWith,
  changing,
  previewRows,
  rowList,
  schoolRows,
  sheet,
  sheetPicture,
  summary,
} from './support/draft.js';
import { expect, test } from './support/test.js';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^Edit ${name}`) });

async function useTool(page, name) {
  await button(page, 'More tools').click();
  await choose(page, name);
}

test.beforeEach(({ page }) => openApp(page));

test("the sample reader's unreadable time is an error that blocks Save until it is fixed", async ({
  page,
}) => {
  await button(page, 'Photo').click();
  await readPhoto(page);
  await expect(summary(page)).toHaveText('5 ready · 1 to fix');
  await expect(button(page, 'Save')).toBeDisabled();

  await button(page, 'Next problem').click();
  await expect(sheet(page)).toContainText('The time could not be read');
  await expect(sheet(page)).toContainText('1?:00');
  await field(page, 'Start').fill('noon');
  await expect(sheet(page)).toContainText('End must be after start');
  await expect(field(page, 'Start')).toHaveValue('noon');
  await expect(button(page, 'Done')).toBeDisabled();
  await field(page, 'End').fill('오후 1시 반');
  await field(page, 'Day').fill('木曜');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /^Sample Art, Thursday 12:00–13:30/ }),
  ).toBeVisible();
});

test('a choice in the week or the photo is followed by the other two', async ({ page }) => {
  await previewRows(page, schoolRows());
  await expect(page.getByTestId('cutout').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Photo' }).click();
  const lastBox = await page.getByTestId('photo-box').last().boundingBox();
  await page.mouse.click(lastBox.x + 10, lastBox.y + 10);
  await expect(row(page, 'Music, Friday')).toBeInViewport();

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByRole('button', { name: /^Music, Friday/ })).toHaveCSS(
    'outline-width',
    '3px',
  );
  await blocks(page).first().click();
  await expect(row(page, 'Maths, Monday')).toBeInViewport();
  await page.getByRole('tab', { name: 'Photo' }).click();
  await expect(page.getByTestId('marked-box')).toBeInViewport();
});

test('a long screenshot turns to the chosen lesson', async ({ page }) => {
  await answerReadWith(page, schoolRows());
  await button(page, 'Photo').click();
  await readPhoto(page, await sheetPicture().resize(300, 4000, { fit: 'fill' }).png().toBuffer());
  await blocks(page).first().click();
  await page.getByRole('tab', { name: 'Photo' }).click();
  await expect(page.getByTestId('marked-box')).toBeInViewport();
});

test('a corrected time is offered to its period, and undo and redo take it as one step', async ({
  page,
}) => {
  await previewRows(page, schoolRows());
  const earlier = page.getByTestId('preview-week').getByRole('button', { name: /8:50–9:45/ });
  await row(page, 'Maths, Monday').click();
  await field(page, 'Start').fill('850');
  await page.getByRole('switch', { name: 'Same times for the other 4 in this period' }).click();
  await button(page, 'Done').click();
  await expect(earlier).toHaveCount(5);
  await button(page, 'Undo').click();
  await expect(earlier).toHaveCount(0);
  await button(page, 'Redo').click();
  await expect(earlier).toHaveCount(5);
});

test('selected rows move by a day and by 12 hours, and take a room', async ({ page }) => {
  await previewRows(page, schoolRows());
  await useTool(page, 'Select rows to move');
  await page.getByRole('checkbox', { name: 'Fri', exact: true }).click();
  await button(page, '+1 day').click();
  await expect(
    page.getByTestId('preview-week').getByRole('button', { name: /Saturday/ }),
  ).toHaveCount(7);

  await page.getByRole('checkbox', { name: 'Sat', exact: true }).click();
  await blocks(page).first().click();
  await button(page, '+12 hours').click();
  await button(page, 'Set room').click();
  await field(page, 'Location').fill('Hall');
  await field(page, 'Location').press('Enter');
  await expect(
    page.getByRole('button', { name: 'Maths, Monday 21:00–21:45, Hall' }),
  ).toBeAttached();
});

test('spellings merge, doubles join, and a row is added from an empty slot', async ({ page }) => {
  const [first, second, , , , , last, tuesday] = schoolRows();
  await previewRows(page, [first, { ...second, title: 'Math5' }, last, tuesday]);
  await button(page, 'Merge').click();
  await useTool(page, 'Join 1 double period');
  await expect(row(page, 'Maths, Monday 9:00–10:40')).toBeVisible();

  await page
    .getByTestId('preview-week')
    .getByTestId('day-slots-3')
    .click({ position: { x: 20, y: 10 } });
  await field(page, 'Title').fill('Drama');
  await sheet(page).getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Drama, Wednesday 9:00/ })).toBeVisible();
});

test('a second photo joins the draft, and start-only times ask once for the length', async ({
  page,
}) => {
  const startsOnly = changing(() => true, { end: null });
  await previewRows(page, startsOnly.slice(0, 21));
  await answerReadWith(page, startsOnly.slice(14));
  await useTool(page, 'Add another photo');
  await readPhoto(page);
  await button(page, '45 min').click();
  await expect(summary(page)).toHaveText('35 ready · 7 unchecked');
});

test('bell times are remembered for the next photo', async ({ page }) => {
  const periodsOnly = changing(() => true, { start: null, end: null });
  await previewRows(page, periodsOnly);
  await button(page, 'Set bell times').click();
  await page.getByRole('radio', { name: 'Japanese primary' }).click();
  await field(page, 'Period 7: End').fill('5pm');
  await button(page, 'Use these times').click();
  await useTool(page, 'Discard this import');
  await choose(page, 'Discard');

  await page.reload();
  await previewRows(page, periodsOnly);
  await button(page, 'As last time: 8:45, 45 min').click();
  await expect(
    page.getByTestId('preview-week').getByRole('button', { name: /–17:00/ }),
  ).toHaveCount(5);
});

test('the draft, but not the photo, survives Back, another import and a restart', async ({
  page,
}) => {
  await previewRows(page, schoolRows());
  await rowList(page).getByRole('checkbox', { name: 'All of Maths' }).click();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Timetables');
  await pickFile(page, samplePath('university-ja-15'));
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedTimetables(page))[0].events.length).toBe(15);

  await page.reload();
  await button(page, 'Continue').click();
  await expect(summary(page)).toHaveText('30 ready · 5 unchecked');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('data:image');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the list and its sheets pass axe in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const [first, second, third] = schoolRows();
    const noTimes = { start: null, end: null };
    await previewRows(page, [
      { ...first, doubts: ['day'] },
      { ...second, title: '' },
      { ...third, ...noTimes },
    ]);
    expect(await accessFaults(page)).toEqual([]);
    for (const opener of ['Set bell times', 'Next problem']) {
      await button(page, opener).click();
      expect(await accessFaults(page)).toEqual([]);
      await button(page, 'Close').click();
    }
    await button(page, 'Next problem').click();
    await button(page, 'Leave out').click();
    await button(page, 'All correct').waitFor();
    expect(await accessFaults(page)).toEqual([]);
  });
}
