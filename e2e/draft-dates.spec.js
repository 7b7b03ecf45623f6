import {
  button,
  field,
  lessonsOf,
  openApp,
  openFromMenu,
  pickFile,
  sample,
  samplePath,
  storedTimetables,
} from './support/app.js';
import { previewRows, rowList, schoolRows, sheet, summary } from './support/draft.js';
import { expect, test } from './support/test.js';

const year = sample('school-ab-dated');

async function previewYear(page, timetables) {
  await page.clock.setFixedTime(new Date(2027, 0, 6, 9));
  const stored = await openApp(page, { timetables });
  await openFromMenu(page, 'Timetables');
  await pickFile(page, samplePath('school-ab-dated'));
  return stored;
}

test('a two-week year shows its dates, and is saved with all of them', async ({ page }) => {
  await previewYear(page, []);
  await expect(page.getByText(/holidays · Repeats every 2 weeks/)).toBeVisible();
  await expect(
    rowList(page)
      .getByText(/Week A/)
      .first(),
  ).toBeVisible();
  const week = page.getByTestId('preview-week');
  const letter = await week.getByText(/January 2027 · Week [AB]/).textContent();
  await button(page, 'Next week').last().click();
  await expect(week.getByText(/January 2027 · Week [AB]/)).not.toHaveText(letter);
  await expect(summary(page)).toHaveText(`${year.events.length} ready`);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedTimetables(page)).map(lessonsOf))
    .toEqual([lessonsOf(year)]);
  const { from, until, holidays, rotation, periods } = year;
  expect((await storedTimetables(page))[0]).toMatchObject({
    from,
    until,
    holidays,
    rotation,
    periods,
  });
});

test('into a plain week, it says what that week gains and leaves its term alone', async ({
  page,
}) => {
  const events = [{ title: 'Swimming', day: 6, startMin: 540, endMin: 600 }];
  await previewYear(page, [{ name: 'Mine', events }]);
  await page.getByRole('button', { name: /^Import as new/ }).click();
  await page.getByRole('radio', { name: /^Mine/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByText(/^“Mine” gets: Repeats every 2 weeks/)).toBeVisible();
  await expect(page.getByText('January 2027 · Week B')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Keep the lessons’ own dates/ })).toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedTimetables(page))[0].rotation?.weeks).toBe(2);
  expect((await storedTimetables(page))[0]).not.toHaveProperty('until');
});

test('a row becomes a night by its switch, and a start after the end is dropped', async ({
  page,
}) => {
  await openApp(page);
  await previewRows(page, schoolRows().slice(0, 1));
  const edit = () =>
    rowList(page)
      .getByLabel(/^Edit Maths/)
      .click();
  await edit();
  await field(page, 'Start').fill('17:00');
  await button(page, 'Close').click();
  await expect(rowList(page).getByText('Mon 9:00–9:45')).toBeVisible();

  await edit();
  await field(page, 'Start').fill('22:00');
  await field(page, 'End').fill('6:00');
  await field(page, 'Teacher').fill('Lead nurse');
  await sheet(page).getByRole('switch', { name: 'Ends next day' }).click();
  await button(page, 'Done').click();
  await expect(rowList(page).getByText('Mon 22:00–6:00 next day')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedTimetables(page))[0].events)
    .toMatchObject([{ startMin: 1320, endMin: 1800, teacher: 'Lead nurse' }]);
});
