import { addEvent, blocks, button, openApp, storedTimetables } from './support/app.js';
import { expect, test } from './support/test.js';

test('two tabs see and keep each other’s events', async ({ page, context }) => {
  await openApp(page, { timetables: [{ name: 'Term' }] });
  const other = await context.newPage();
  await openApp(other);
  await addEvent(page, { title: 'Maths', days: ['Monday'] });
  await addEvent(other, { title: 'Art', days: ['Tuesday'] });
  await expect(blocks(page)).toHaveText(['Maths', 'Art']);
  await page.reload();
  await expect(blocks(page)).toHaveText(['Maths', 'Art']);
});

test('full storage is reported, leaving asks first, and room lets it save', async ({ page }) => {
  await openApp(page, { timetables: [{ name: 'Term' }] });
  await page.evaluate(() => {
    for (let size = 2 ** 23, filler = ''; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler = localStorage.getItem('filler');
      } catch {
        // Too much for what is left, so half as much is tried next.
      }
    }
  });
  await addEvent(page, { title: 'Maths' });
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await storedTimetables(page))[0].events).toMatchObject([{ title: 'Maths' }]);
});

test('a damaged timetable is reported and kept, and the others open', async ({ page }) => {
  const key = 'weekly-timetable/timetable/broken';
  await openApp(page, { timetables: [{ name: 'Term' }] });
  await page.evaluate((name) => localStorage.setItem(name, '{"version":1,"da'), key);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await expect(button(page, 'Term, Switch timetable')).toBeVisible();
  await addEvent(page, { title: 'Maths' });
  expect(await page.evaluate((name) => localStorage.getItem(name), key)).toBe('{"version":1,"da');
});
