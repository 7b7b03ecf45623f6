import { readFileSync } from 'node:fs';
import { decodeShareLink, encodeShareLink, writeExport } from '#core';
import { adding, changed, timetableOf } from '../core/share/testing/copies.js';
import {
  blocks,
  button,
  choose,
  openApp,
  openFromAddMenu,
  openFromMenu,
  pickFile,
  shown,
  storedTimetables,
} from './support/app.js';
import { accessFaults } from './support/axe.js';
import { copiedText, pasteLink } from './support/share.js';
import { expect, test } from './support/test.js';

const lesson = (title, day, more) => ({
  title,
  day,
  startMin: 540,
  endMin: 600,
  location: 'M12',
  ...more,
});
const first = timetableOf(
  [lesson('Maths', 1), lesson('Maths', 3), lesson('Art', 2, { teacher: 'Ms Park', note: 'Apron' })],
  { name: 'Year 9' },
);
const [monday, wednesday] = first.events;
const second = changed(first, {
  ...adding(lesson('Drama', 4)),
  update: [{ id: monday.id, location: 'M4' }],
  remove: [wednesday.id],
});
const MINE = { name: 'Mine', events: [lesson('Tennis', 5)] };

const linkTo = (timetable, baseUrl) => encodeShareLink(timetable, { baseUrl });
const lessonsIn = (page, index) => async () =>
  (await storedTimetables(page))[index].events
    .map(({ title, day, location }) => `${title} ${day} ${location}`)
    .sort();
const line = (page, name) => page.getByRole('checkbox', { name });
const asFile = (text) => ({
  name: 'week.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

async function scanLink(page, link) {
  await openFromAddMenu(page, 'Scan QR code');
  await pasteLink(page, link);
}

async function download(page, name) {
  const downloading = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await downloading).path(), 'utf8');
}

test('at the free limit a newer code updates the copy that is not on screen, and Undo reverses it', async ({
  page,
  baseURL,
}) => {
  await openApp(page, { timetables: [MINE] });
  await scanLink(page, linkTo(first, baseURL));
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedTimetables(page)).length).toBe(2);
  const before = await lessonsIn(page, 1)();
  await page.reload();

  await scanLink(page, linkTo(second, baseURL));
  for (const name of ['Drama, Thu 9:00–10:00', 'Maths, Mon: M12 → M4', 'Maths, Wed 9:00–10:00']) {
    await expect(line(page, name)).toBeChecked();
  }
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Update').click();
  await expect.poll(lessonsIn(page, 1)).toEqual(['Art 2 M12', 'Drama 4 M12', 'Maths 1 M4']);
  await expect(blocks(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect.poll(lessonsIn(page, 1)).toEqual(before);

  await scanLink(page, linkTo(second, baseURL));
  await line(page, 'Drama').click();
  await button(page, 'Update').click();
  await expect.poll(lessonsIn(page, 1)).toEqual(['Art 2 M12', 'Maths 1 M4']);
  await page.reload();
  await scanLink(page, linkTo(second, baseURL));
  await expect(shown(page, 'Nothing new')).toBeVisible();
  await button(page, 'Done').click();

  await scanLink(page, linkTo(first, baseURL));
  await expect(shown(page, 'This is older than what you have in “Year 9”.')).toBeVisible();
  await expect(line(page, 'M4 → M12')).not.toBeChecked();
  await button(page, 'Save as new').click();
  await expect(blocks(page)).toHaveCount(3);
});

test('a copy from a code with no key is updated by choice, and then known', async ({
  page,
  baseURL,
}) => {
  await openApp(page, { timetables: [{ ...first, name: 'Old copy' }, MINE] });
  await scanLink(page, linkTo({ ...second, id: undefined }, baseURL));
  await button(page, 'Update a timetable').click();
  await choose(page, 'Old copy');
  await expect(line(page, 'Maths, Mon: M12 → M4')).toBeChecked();
  await expect(line(page, 'Name: Old copy → Year 9')).not.toBeChecked();
  await button(page, 'Update').click();
  await expect.poll(lessonsIn(page, 0)).toEqual(['Art 2 M12', 'Drama 4 M12', 'Maths 1 M4']);
});

test('"Export all" keeps a copy updatable on a new device, also from a file', async ({
  page,
  browser,
  baseURL,
}) => {
  await openApp(page, { timetables: [MINE] });
  await scanLink(page, linkTo(first, baseURL));
  await button(page, 'Save').click();
  await openFromMenu(page, 'Settings');
  const backup = await download(page, /^Export all/);

  const tablet = await browser.newPage();
  await openApp(tablet);
  await openFromMenu(tablet, 'Timetables');
  await pickFile(tablet, asFile(backup));
  await button(tablet, 'Save').click();
  await openFromMenu(tablet, 'Timetables');
  await pickFile(tablet, asFile(writeExport([second], new Date())));
  await expect(line(tablet, 'Art, Tue: no note → Apron')).toBeChecked();
  await button(tablet, 'Update').click();
  await expect.poll(lessonsIn(tablet, 1)).toEqual(['Art 2 M12', 'Drama 4 M12', 'Maths 1 M4']);
  await tablet.close();
});

test('a newer file of several timetables updates them one at a time', async ({ page }) => {
  const [mine, theirs] = await openApp(page, { timetables: [MINE, first] });
  const newer = { ...theirs, updatedAt: new Date().toISOString(), events: second.events };
  await openFromMenu(page, 'Timetables');
  await pickFile(page, asFile(writeExport([mine, newer], new Date())));
  await expect(shown(page, '“Mine” is up to date')).toBeVisible();
  await button(page, 'Update').click();
  await expect(line(page, 'Maths, Mon: M12 → M4')).toBeChecked();
  await button(page, 'Update').click();
  await expect(shown(page, '“Year 9” is up to date')).toBeVisible();
  await expect.poll(lessonsIn(page, 1)).toEqual(['Art 2 M12', 'Drama 4 M12', 'Maths 1 M4']);
});

test('what is left out stays out of the link and the files after a restart', async ({ page }) => {
  await openApp(page, {
    timetables: [{ ...first, events: [...first.events, lesson('Counselling', 5)] }],
  });
  await button(page, 'Share by QR code').click();
  await page.getByRole('button', { name: /^Subjects/ }).click();
  await line(page, 'Counselling').click();
  await button(page, 'Done').click();
  await page.getByRole('switch', { name: 'Include teachers' }).click();
  await expect
    .poll(async () => (await storedTimetables(page))[0].shareChoices?.withoutTeachers)
    .toBe(true);
  await page.reload();

  await button(page, 'Share by QR code').click();
  const link = await copiedText(page, button(page, 'Copy link'));
  const files = [await download(page, 'Share as file'), await download(page, 'Add to a calendar')];
  for (const sent of [JSON.stringify(decodeShareLink(link)), ...files]) {
    expect(sent).toContain('Maths');
    expect(sent).not.toMatch(/counselling|Park|Apron/i);
  }
});

test('on a small phone the whole code and every way to send it are in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { timetables: [first] });
  await button(page, 'Share by QR code').click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
  for (const name of ['Copy link', 'Share as file', 'Share as picture']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('a message does not cover the buttons of a tall footer', async ({ page }) => {
  await openApp(page, { timetables: [first] });
  await button(page, 'Share by QR code').click();
  await copiedText(page, button(page, 'Copy link'));
  const toast = await page
    .getByRole('status')
    .filter({ hasText: /copied/i })
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual(
    (await button(page, 'Copy link').boundingBox()).y,
  );
});
