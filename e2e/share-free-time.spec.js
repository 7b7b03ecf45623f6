import { encodeShareLink, writeExport } from '#core';
import { changed, timetableOf } from '../core/share/testing/copies.js';
import {
  button,
  choose,
  field,
  openApp,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { accessFaults } from './support/axe.js';
import { copiedText, pasteLink } from './support/share.js';
import { expect, test } from './support/test.js';

const busy = (title, startHour, endHour) =>
  [1, 2, 3, 4, 5, 6, 7].map((day) => ({
    title,
    day,
    startMin: startHour * 60,
    endMin: endHour * 60,
  }));
const MINE = { name: 'Mine', events: busy('School', 8, 11) };
const mina = timetableOf(busy('Lab', 12, 14));
const jun = timetableOf(busy('Shift', 17, 22));

const gap = (page, times) => button(page, `Copy Mon 11 Jan ${times}`);
const person = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-11T07:00:00Z') }));

async function nameFriend(page, name) {
  await field(page, 'Friend’s name').fill(name);
  await button(page, 'Save').click();
}

test('friends by link and file are compared, kept, updated and removed, and are no timetables', async ({
  page,
  baseURL,
}) => {
  const linkTo = (timetable) => encodeShareLink(timetable, { baseUrl: baseURL });
  const before = await openApp(page, { timetables: [MINE, { name: 'Holiday' }] });
  await openFromMenu(page, 'Free time');
  await button(page, 'Add a friend').click();
  await pasteLink(page, linkTo(mina));
  await nameFriend(page, 'Mina');
  await expect(gap(page, '14:00–18:00')).toBeVisible();

  await button(page, 'Add a friend').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'From a file').click();
  const buffer = Buffer.from(writeExport([jun], new Date()));
  await (await chooser).setFiles({ name: 'jun.json', mimeType: 'application/json', buffer });
  await nameFriend(page, 'Jun');
  expect(await copiedText(page, gap(page, '14:00–17:00'))).toBe(
    'We’re all free Mon 11 Jan 14:00–17:00',
  );
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Hours to compare: 8:00–18:00').click();
  await choose(page, '8:00–23:00');
  await expect(gap(page, '22:00–23:00')).toBeHidden();
  await page.getByRole('button', { name: /^Show all/ }).click();
  await expect(gap(page, '22:00–23:00')).toBeVisible();
  await button(page, 'Hours to compare: 8:00–23:00').click();
  await choose(page, '8:00–18:00');
  await person(page, 'Jun').click();
  await expect(gap(page, '14:00–18:00')).toBeVisible();

  const later = changed(mina, { update: [{ id: mina.events[0].id, endMin: 13 * 60 }] });
  await page.goto(linkTo(later));
  await expect(shown(page, 'Mina’s week is updated')).toBeVisible();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Free time');
  await expect(person(page, 'Jun')).not.toBeChecked();
  await expect(gap(page, '13:00–18:00')).toBeVisible();

  await button(page, 'Add a friend').click();
  await pasteLink(page, linkTo(mina));
  await expect(page.getByRole('alert')).toContainText('older than the week you have for Mina');
  await button(page, 'Back').click();
  await button(page, 'More for Mina').click();
  await choose(page, 'Remove');
  await expect(gap(page, '11:00–18:00')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(gap(page, '13:00–18:00')).toBeVisible();
  expect(await storedTimetables(page)).toEqual(before);
});

test("after saving a friend's week and opening it, their link compares it with mine", async ({
  page,
  baseURL,
}) => {
  const url = encodeShareLink(mina, { baseUrl: baseURL });
  await openApp(page, { url, timetables: [MINE] });
  await button(page, 'Save a copy').click();
  await button(page, 'Save').click();
  await button(page, 'Open').click();
  await expect.poll(async () => (await storedTimetables(page)).length).toBe(2);
  await page.goto(url);
  await button(page, 'When are we free?').click();
  await expect(person(page, 'Mine')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(gap(page, '14:00–18:00')).toBeVisible();

  await button(page, 'Keep as a friend').click();
  await nameFriend(page, 'Mina');
  await expect(person(page, 'Mina')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});
