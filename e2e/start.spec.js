import { blocks, button, field, openApp, shown } from './support/app.js';
import { MINA, block, editEvent, test } from './support/family.js';
import { bytesBeforeWeek, watchForWeek } from './support/start.js';
import { expect } from './support/test.js';

test('Week is painted from at most 520 kB', async ({ page }) => {
  await page.addInitScript(watchForWeek);
  await openApp(page, { timetables: [MINA] });
  const bytes = await bytesBeforeWeek(page);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(520_000);
});

test('Week works before the rest arrives, and its arrival takes no tap', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { timetables: [MINA] });
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  await page.route('**/deferred-*', (route) => arrived.then(() => route.continue()));
  await Promise.all([page.waitForRequest('**/deferred-*'), page.reload({ waitUntil: 'commit' })]);
  await button(page, 'Next week').click();

  await blocks(page).first().hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.down();
  await Promise.all([page.waitForEvent('requestfinished'), arrive()]);
  await page.waitForLoadState('networkidle');
  await page.mouse.up();
  await page.clock.resume();
  await expect(field(page, 'Title')).toHaveValue('Maths');
  await button(page, 'Back').click();
  await expect(page.getByTestId('day-gestures')).toBeVisible();
});

test('an edit waits while the network’s libraries fail to load, and is then sent', async ({
  family: { owner, member },
}) => {
  await member.route(/\/(axios|socketClient)-/, (route) => route.abort());
  await Promise.all([member.waitForRequest(/socketClient/), member.reload()]);
  await editEvent(member, 'Maths', { title: 'Algebra' });
  await expect(shown(member, 'Pending sync')).toBeVisible();
  await member.unrouteAll();
  await expect(block(owner, 'Algebra')).toBeVisible();
});
