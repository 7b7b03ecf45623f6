import { readFileSync } from 'node:fs';
import {
  blocks,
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
import { expect, test } from './support/test.js';

const school = sample('school-en-35');
const lesson = (title, day = 1) => ({ title, day, startMin: 540, endMin: 600 });
const named = (name, extra) => ({ name, events: [lesson(`${name} class`)], ...extra });
const names = async (page) => (await storedTimetables(page)).map(({ name }) => name);
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function importFile(page, timetables) {
  const buffer = Buffer.from(JSON.stringify({ format: 'timetable-v1', timetables }));
  await openFromMenu(page, 'Timetables');
  await pickFile(page, { name: 'timetables.json', mimeType: 'application/json', buffer });
}

async function importInto(page, name) {
  await page.getByRole('button', { name: /^Import as new/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await button(page, 'Done').click();
}

test('a first import fills the empty timetable, and Undo gives back the draft', async ({
  page,
}) => {
  await openApp(page);
  await importFile(page, JSON.parse(readFileSync(samplePath('school-en-35'), 'utf8')).timetables);
  await expect(blocks(page)).toHaveCount(35);
  await expect(button(page, 'Import into My timetable')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('35 added', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await storedTimetables(page)).map(lessonsOf))
    .toEqual([lessonsOf(school)]);

  await button(page, 'Undo').click();
  await expect.poll(() => names(page)).toEqual(['My timetable']);
  await button(page, 'Continue').click();
  await expect(page.getByText('35 ready').first()).toBeVisible();
});

test('events that are already there start unchecked', async ({ page }) => {
  const mine = { name: 'Mine', events: [lesson('Maths', 1), lesson('Art', 2), lesson('PE', 3)] };
  await openApp(page, { timetables: [mine] });
  await importFile(page, [mine]);
  await importInto(page, 'Mine');
  await expect(page.getByText('Already there')).toHaveCount(3);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(button(page, 'Save')).toBeDisabled();
  await tick(page, 'All of Art').check();
  await expect(page.getByText('Checked, so you will have it twice')).toBeVisible();
  await expect(page.getByText(/1.to.check/)).toBeVisible();
});

test('a classmate’s week is saved apart, with a button to open it', async ({ page }) => {
  const [before] = await openApp(page, { timetables: [school] });
  const events = school.events.map((event, at) =>
    at < 5 ? { ...event, location: 'Annex' } : event,
  );
  await importFile(page, [{ ...school, name: 'Hers', events }]);
  await button(page, 'Save').click();
  await expect(page.getByText('35 added in “Hers”')).toBeVisible();
  await expect(blocks(page).filter({ hasText: 'Annex' })).toHaveCount(0);
  await button(page, 'Open').click();
  await expect(blocks(page).filter({ hasText: 'Annex' })).toHaveCount(5);
  expect((await storedTimetables(page))[0]).toEqual(before);
});

test('a lesson is moved only once Replace is switched on', async ({ page }) => {
  const [moved, ...rest] = school.events;
  const events = [
    { ...moved, startMin: 1020, endMin: 1080, location: 'Hall' },
    ...rest,
    lesson('Choir', 6),
  ];
  const [before] = await openApp(page, { timetables: [school] });
  await importFile(page, [{ ...school, events }]);
  await importInto(page, school.name);
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);
  await page.getByRole('switch', { name: /^Replace/ }).click();
  await expect(page.getByText(/^Changed from/)).toHaveCount(1);
  await button(page, 'Save').click();

  await expect(page.getByText('1 added, 1 changed, 34 skipped')).toBeVisible();
  await expect(blocks(page).filter({ hasText: 'Hall' }).first()).toBeVisible();
  const [after] = await storedTimetables(page);
  expect(after.events).toHaveLength(36);
  expect(after.events[0]).toMatchObject({
    id: before.events[0].id,
    startMin: 1020,
    location: 'Hall',
  });
});

test('a subject can be left out, and a clash with the active timetable is named', async ({
  page,
}) => {
  await openApp(page, { timetables: [named('Mine')] });
  await importFile(page, [
    { name: 'Hers', events: [lesson('Art'), lesson('PE', 2), lesson('PE', 3)] },
  ]);
  await importInto(page, 'Mine');
  await expect(page.getByText('Clashes with Mine class (Mon 9:00–10:00)')).toBeVisible();
  await tick(page, 'All of PE').uncheck();
  await button(page, 'Save').click();
  await expect(page.getByText('1 added, 2 skipped')).toBeVisible();
  await expect(blocks(page)).toHaveText(['Mine class', 'Art']);
});

test('at the limit Save opens the Paywall, and the edited draft is there afterwards', async ({
  page,
}) => {
  await openApp(page, { timetables: [named('One'), named('Two')] });
  await importFile(page, [named('Three')]);
  await page.getByRole('button', { name: /^Import as new/ }).click();
  await field(page, 'Name').fill('Third');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  expect(await names(page)).toEqual(['One', 'Two']);
  await button(page, 'Buy').click();
  await button(page, 'Save').click();
  await expect.poll(() => names(page)).toEqual(['One', 'Two', 'Third']);
});

test('from a backup larger than the limit, the chosen timetables come in', async ({ page }) => {
  await openApp(page);
  await importFile(page, [named('Gone', { deleted: true }), named('A'), named('B'), named('C')]);
  await expect(page.getByText(/holds 3 timetables.* room for 2/)).toBeVisible();
  await tick(page, 'B').uncheck();
  await tick(page, 'C').check();
  await button(page, 'Save').click();
  await expect.poll(() => names(page)).toEqual(['A', 'C']);
});

test('a file with only deleted timetables says so', async ({ page }) => {
  await openApp(page);
  await importFile(page, [named('Gone', { deleted: true })]);
  await expect(page.getByText('Nothing to import')).toBeVisible();
});

test('in a long list, a block leads straight to its row', async ({ page }) => {
  const events = Array.from({ length: 400 }, (_, at) => {
    const startMin = 420 + Math.floor(at / 7) * 15;
    const location = at % 3 ? '' : 'A room whose name is so long that it takes two lines here';
    return { ...lesson(`Class ${at}`, (at % 7) + 1), startMin, endMin: startMin + 15, location };
  });
  await openApp(page);
  await importFile(page, [{ name: 'Long', events }]);
  await page.locator('[data-testid="event-block"][aria-label^="Class 380,"]').click();
  await expect(page.getByLabel(/^Edit Class 380,/)).toBeInViewport();
});
