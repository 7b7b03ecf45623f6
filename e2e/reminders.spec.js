import { lesson } from '../core/reminders/testing/builders.js';
import {
  addEvent,
  blocks,
  button,
  choose,
  field,
  openApp,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { accessFaults } from './support/axe.js';
import { tapDate } from './support/dates.js';
import { expect, test } from './support/test.js';

test.use({ permissions: ['notifications'] });

const term = { name: 'Term', events: [{ ...lesson('Maths', 2, '14:00'), location: 'M12' }] };
const nextReminders = (page) => page.getByTestId('next-reminder');

/** Opens the app at a time of January 2027, and records the browser's real notifications. */
async function openAt(page, dayAndTime, stored) {
  await page.clock.install({ time: new Date(`2027-01-${dayAndTime}Z`) });
  await page.addInitScript(() => {
    globalThis.notified = [];
    globalThis.Notification = class extends globalThis.Notification {
      constructor(...input) {
        super(...input);
        globalThis.notified.push(this);
      }
    };
  });
  await openApp(page, stored);
}

const notified = (page) =>
  page.evaluate(() => globalThis.notified.map(({ title, body }) => [title, body]));

test('the default reminder of Tue 14:00 is Tue 13:50, and Off removes it', async ({ page }) => {
  await openAt(page, '05T13:00');
  await addEvent(page, { title: 'Maths', days: ['Tuesday'], start: '14:00', end: '15:00' });
  await openFromMenu(page, 'Reminders');
  await expect(nextReminders(page)).toHaveText([/^13:50MathsStarts 14:00/]);
  await expect(page.getByText('ring only while this page is open')).toBeVisible();

  await nextReminders(page).getByText('Maths').click();
  await expect(page.getByText('Reminds Tue 13:50')).toBeVisible();
  await page.getByRole('radio', { name: 'Off' }).click();
  await button(page, 'Save').click();
  await openFromMenu(page, 'Reminders');
  await expect(nextReminders(page)).toHaveCount(0);
  await expect(page.getByText('Tue 14:00 · Reminder off')).toBeVisible();
  await page.clock.fastForward('51:00');
  expect(await notified(page)).toEqual([]);
});

test('a reminder appears on its minute, and its tap opens the event', async ({ page }) => {
  await openAt(page, '05T13:40', { timetables: [term] });
  await page.clock.pauseAt(new Date('2027-01-05T13:49:59Z'));
  expect(await notified(page)).toEqual([]);
  await page.clock.runFor(1000);
  expect(await notified(page)).toEqual([['Maths in 10 min', '14:00–14:45 · M12']]);
  await page.clock.resume();
  await page.evaluate(() => globalThis.notified[0].dispatchEvent(new Event('click')));
  await expect(field(page, 'Title')).toHaveValue('Maths');
});

test('a reminder that is left in the page goes by itself', async ({ page }) => {
  await openAt(page, '05T13:45', { timetables: [term] });
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.fastForward('06:00');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('viewing another week asks once whether the first should ring on', async ({ page }) => {
  const mina = { name: 'Mina', events: [lesson('Art', 3, '9:00')] };
  await openAt(page, '05T09:00', { timetables: [term, mina] });
  await page.getByRole('button', { name: /^Term, / }).click();
  await choose(page, 'Mina');
  await expect(shown(page, 'Keep the reminders of “Term”?')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Keep them').click();
  await openFromMenu(page, 'Reminders');
  await expect(nextReminders(page)).toHaveText([/Maths.*Term/, /Art.*Mina/]);
});

test('a snooze survives a reload and rings five minutes later', async ({ page }) => {
  await openAt(page, '05T13:45', { timetables: [term] });
  await page.clock.fastForward('05:00');
  await button(page, 'Snooze 5 min').click();
  await expect(page.getByText('Snoozed until 13:55')).toBeVisible();
  await page.reload();
  await blocks(page).first().waitFor();
  await page.clock.fastForward('05:02');
  await page.getByRole('alert').getByText('Maths in 5 min').click();
  await expect(field(page, 'Title')).toHaveValue('Maths');
});

test('the editor words the result, and Skip once silences one week', async ({ page }) => {
  await openAt(page, '05T13:45', { timetables: [term] });
  await blocks(page).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await field(page, 'Minutes before').fill('900');
  await expect(page.getByText('Reminds Mon 23:00, the evening before')).toBeVisible();
  await page.getByRole('radio', { name: 'Default' }).click();
  await page.getByRole('switch', { name: /Skip once/ }).click();
  await button(page, 'Back').click();

  await openFromMenu(page, 'Reminders');
  await expect(page.getByText('Tue 5 Jan 14:00 · Skipped once')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tuesday 12 January' })).toBeVisible();
  await page.clock.fastForward('06:00');
  expect(await notified(page)).toEqual([]);
  await page.clock.fastForward(7 * 86_400_000);
  await expect.poll(() => notified(page)).toHaveLength(1);
});

test('the test reminder rings, and a pause takes only a day to come', async ({ page }) => {
  await openAt(page, '05T09:00', { timetables: [term] });
  await openFromMenu(page, 'Reminders');
  await button(page, 'Send a test reminder').click();
  await page.clock.runFor(7000);
  await expect(page.getByRole('alert')).toContainText('Test reminder');
  await button(page, 'Dismiss').click();

  await page.getByRole('switch', { name: /Pause until/ }).click();
  await page.getByRole('button', { name: /^Reminders return on/ }).click();
  await expect(button(page, 'Tuesday 5 January 2027')).toBeDisabled();
  await tapDate(page, '2027-02-01');
  await expect(page.getByText('Paused until Mon 1 Feb')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tuesday 2 February' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('a pause can be set ahead, and reminders ring until it begins', async ({ page }) => {
  await openAt(page, '05T09:00', { timetables: [term] });
  await openFromMenu(page, 'Reminders');
  await page.getByRole('switch', { name: /Pause until/ }).click();
  await page.getByRole('button', { name: /^Pause from/ }).click();
  await tapDate(page, '2027-01-11');
  await expect(page.getByText('Reminders are on')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.clock.fastForward(6 * 86_400_000);
  await expect(page.getByText('Paused until Mon 18 Jan')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tuesday 19 January' })).toBeVisible();
});

test('Skip offers to cancel the lesson first, with Undo', async ({ page }) => {
  await openAt(page, '05T09:00', { timetables: [term] });
  await openFromMenu(page, 'Reminders');
  await page.getByRole('button', { name: /^Skip Maths/ }).click();
  await choose(page, 'Cancel this lesson');
  await expect(page.getByRole('heading', { name: 'Tuesday 12 January' })).toBeVisible();
  const [{ events }] = await storedTimetables(page);
  expect(events[0].exceptions).toEqual({ '2027-01-04': { status: 'cancelled' } });
  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a holiday is offered before the pause, and moves the next reminder past it', async ({
  page,
}) => {
  await openAt(page, '05T09:00', { timetables: [term] });
  await openFromMenu(page, 'Reminders');
  await page.getByRole('button', { name: /^Add a holiday/ }).click();
  await tapDate(page, '2027-01-05');
  await tapDate(page, '2027-01-15');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Add|Done|Save)$/ })
    .click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tuesday 19 January' })).toBeVisible();
});

test('blocked notifications are said to be off', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openAt(page, '05T09:00', { timetables: [term] });
  await blocks(page).click();
  await expect(shown(page, 'Notifications off in system settings')).toBeVisible();
});
