import {
  addEvent,
  blocks,
  button,
  choose,
  field,
  fillEvent,
  openApp,
  openFromAddMenu,
  openFromMenu,
  sample,
  storedTimetables,
  waitForApp,
} from './support/app.js';
import { expect, test } from './support/test.js';

/** Each acceptance check must hold again after a reload. */
async function nowAndAfterReload(page, check) {
  await check();
  await page.reload();
  await waitForApp(page);
  await check();
}

test('acceptance 1: a first launch is an empty week in "My timetable"', async ({ page }) => {
  await openApp(page);
  await nowAndAfterReload(page, async () => {
    await expect(page.getByText('No classes yet')).toBeVisible();
    await openFromMenu(page, 'Timetables');
    await expect(page.getByRole('radio')).toHaveText([/^My timetable/]);
  });
});

test('acceptance 2: an end before the start is red and blocks Save', async ({ page }) => {
  await openApp(page);
  await nowAndAfterReload(page, async () => {
    await button(page, 'Add').click();
    await fillEvent(page, { title: 'Maths', start: '10:00', end: '09:00' });
    await expect(field(page, 'Start')).toHaveValue('10:00');
    await expect(field(page, 'End')).toHaveCSS('border-top-color', 'rgb(192, 15, 12)');
    await expect(page.getByText('End must be after start')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  });
});

test('acceptance 3: overlapping events are warned of, saved and marked', async ({ page }) => {
  await openApp(page);
  await addEvent(page, { title: 'Maths', days: ['Monday'], start: '09:00', end: '10:00' });
  await openFromAddMenu(page, 'New event');
  await fillEvent(page, { title: 'Art', days: ['Monday'], start: '09:30', end: '11:00' });
  await expect(page.getByText('Overlaps Maths (Mon 9:00–10:00)')).toBeVisible();
  await button(page, 'Save').click();
  await nowAndAfterReload(page, async () => {
    await expect(blocks(page).getByTestId('overlap-marker')).toHaveCount(2);
    const [left, right] = await Promise.all(
      (await blocks(page).all()).map((block) => block.boundingBox()),
    );
    expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  });
});

test('acceptance 4: Bulk add makes a series, and the Bulk editor recolours it', async ({
  page,
}) => {
  await openApp(page);
  await openFromAddMenu(page, 'Bulk add');
  await fillEvent(page, {
    title: 'Math',
    days: ['Monday', 'Wednesday', 'Friday'],
    start: '08:00',
    end: '09:00',
  });
  await button(page, 'Save').click();
  await blocks(page).first().click();
  await button(page, 'Open in Bulk editor').click();
  await page.getByRole('radio', { name: 'Plum' }).click();
  await button(page, 'Save').click();
  await nowAndAfterReload(page, async () => {
    await expect(blocks(page)).toHaveCount(3);
    for (const day of ['Monday', 'Wednesday', 'Friday']) {
      await expect(button(page, `Math, ${day} 8:00–9:00`)).toHaveCSS(
        'background-color',
        'rgb(224, 149, 225)',
      );
    }
  });
});

test('acceptance 5: a third timetable opens the Paywall', async ({ page }) => {
  await openApp(page, { timetables: [{ name: 'Term' }, { name: 'Holiday' }] });
  await nowAndAfterReload(page, async () => {
    await openFromMenu(page, 'Timetables');
    await button(page, 'Create timetable').click();
    await expect(button(page, 'Buy')).toBeVisible();
    expect(await storedTimetables(page)).toHaveLength(2);
  });
});

test('a tap on an empty slot opens the editor at that day and hour', async ({ page }) => {
  await openApp(page, { timetables: [sample('school-en-35')] });
  const noon = await page.getByText('12:00', { exact: true }).boundingBox();
  const thursday = await page.getByTestId('day-slots-4').boundingBox();
  await page.touchscreen.tap(thursday.x + 20, noon.y + 45);
  await expect(page.getByRole('checkbox', { name: 'Thursday' })).toBeChecked();
  await expect(field(page, 'Start')).toHaveValue('12:00');
});

test('the keyboard cannot reach Week below an editor, and can once it is saved', async ({
  page,
}) => {
  await openApp(page, { timetables: [sample('school-en-35')] });
  const block = page.getByTestId('event-block').first();
  const takesFocus = () => block.evaluate((node) => (node.focus(), node.matches(':focus')));
  await block.click();
  await expect.poll(takesFocus).toBe(false);
  await button(page, 'Save').click();
  await expect.poll(takesFocus).toBe(true);
});

test('closing an editor puts the keyboard back on its block, each time', async ({ page }) => {
  await openApp(page, { timetables: [sample('school-en-35')] });
  const block = blocks(page).nth(3);
  for (let round = 0; round < 2; round++) {
    await block.press('Enter');
    await button(page, 'Back').press('Enter');
    await expect(block).toBeFocused();
  }
});

test('an event saved for the evening is scrolled into view', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-06T08:00');
  await openApp(page, { timetables: [sample('school-en-35')] });
  await addEvent(page, { title: 'Choir', days: ['Monday'], start: '22:00', end: '23:00' });
  await expect(blocks(page).filter({ hasText: 'Choir' })).toBeInViewport({ ratio: 1 });
});

test('a night shift is one event, and a week of shifts fits the screen', async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T12:00' });
  await openApp(page);
  await addEvent(page, { title: 'Early', days: ['Tuesday'], start: '06:00', end: '14:00' });
  await openFromAddMenu(page, 'New event');
  await fillEvent(page, { title: 'Night', days: ['Sunday'], start: '22:00', end: '06:00' });
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await button(page, 'Save').click();
  for (const name of [
    'Night, Sunday 22:00–6:00, after midnight',
    'Early, Tuesday 6:00–14:00',
    'Night, Sunday 22:00–6:00',
  ]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('the awkward sample fits 360 points, and each of its blocks can be tapped', async ({
  page,
  server,
}) => {
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await page.setViewportSize({ width: 360, height: 740 });
  const [{ events }] = await openApp(page, {
    timetables: [{ ...sample('edges'), hideWeekend: false }],
  });
  await expect(blocks(page)).toHaveCount(events.length);
  await expect(page.getByTestId('overlap-marker')).toHaveCount(4);
  for (const { title } of events) {
    const block = blocks(page).and(page.getByLabel(`${title}, `));
    const { x, width } = await block.boundingBox();
    expect(x + width).toBeLessThanOrEqual(360);
    await block.click();
    await expect(field(page, 'Title')).toHaveValue(title);
    await button(page, 'Back').click();
  }
  expect([...hosts]).toEqual([server.url]);
});

test('a series is copied to another timetable, which the header switches to', async ({ page }) => {
  await openApp(page, { timetables: [sample('school-en-35'), { name: 'Holiday' }] });
  const lessons = await blocks(page).filter({ hasText: 'Maths' }).count();
  await blocks(page).filter({ hasText: 'Maths' }).first().click();
  await button(page, 'Open in Bulk editor').click();
  await button(page, 'Copy to another timetable').click();
  await choose(page, 'Holiday');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Switch timetable/ }).click();
  await choose(page, 'Holiday');
  await expect(blocks(page)).toHaveText(Array(lessons).fill(/^Maths/));
});

test('the browser’s Back button asks before it drops typed text', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add').click();
  await fillEvent(page, { title: 'Maths' });
  await page.goBack();
  await choose(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Maths');
  await page.goBack();
  await choose(page, 'Discard');
  await expect(page.getByText('No classes yet')).toBeVisible();
});

test('late at night Week opens on its lessons, and a keyboard does not cover a time', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-06T23:00' });
  const events = [{ title: 'Maths', day: 1, startMin: 420, endMin: 480 }];
  await openApp(page, { timetables: [{ name: 'Term', startHour: 6, endHour: 24, events }] });
  await expect(blocks(page)).toBeInViewport();
  await blocks(page).click();
  await field(page, 'End').fill('08:30');
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(field(page, 'End')).toBeInViewport({ ratio: 1 });
});
