import { blocks, button, field, openApp, openFromMenu, storedTimetables } from './support/app.js';
import { doubleTap } from './support/doubleTap.js';
import { expect, test } from './support/test.js';

const maths = (day) => ({ title: 'Maths', seriesId: 'maths', day, startMin: 540, endMin: 600 });
const term = { name: 'Term', events: [maths(1), maths(3)] };
const storedEvents = async (page) => (await storedTimetables(page))[0].events;

test('a second tap does not answer the sheet that the first one opened', async ({ page }) => {
  await openApp(page, { timetables: [term] });
  await blocks(page).first().click();
  await field(page, 'Location').fill('Lab');
  for (const name of ['Save', 'Delete']) {
    await doubleTap(button(page, name));
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await storedEvents(page)).toMatchObject([{ location: '' }, { location: '' }]);
    await button(page, 'Close').click();
  }
});

test('a second tap on Undo does not reach the week below it', async ({ page }) => {
  await openApp(page, { timetables: [{ name: 'Term', events: [maths(1)] }] });
  await blocks(page).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Every Monday' }).click();
  await doubleTap(button(page, 'Undo'));
  await expect(blocks(page)).toHaveCount(1);
  await expect(field(page, 'Title')).toHaveCount(0);
});

test('a stepper takes both taps, and Save does not go on to the Paywall', async ({ page }) => {
  await openApp(page);
  await openFromMenu(page, 'Timetables');
  await button(page, 'Create timetable').click();
  await field(page, 'Name').fill('Holiday');
  await doubleTap(button(page, 'First hour: later'));
  await doubleTap(button(page, 'Save'));
  await expect(button(page, 'Create timetable')).toBeVisible();
  expect((await storedTimetables(page))[1]).toMatchObject({ name: 'Holiday', startHour: 10 });
});

test('a second tap on Skip neither answers its sheet nor reaches another lesson', async ({
  page,
}) => {
  await openApp(page, { timetables: [term] });
  await openFromMenu(page, 'Reminders');
  await doubleTap(page.getByRole('button', { name: /^Skip Maths/ }).first());
  await expect(page.getByRole('dialog').getByText('Cancel this lesson')).toBeVisible();
  expect((await storedEvents(page)).filter(({ exceptions }) => exceptions)).toEqual([]);
});
