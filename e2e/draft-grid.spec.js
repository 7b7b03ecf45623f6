import { tableToRows } from '#core';
import { ruledPage } from '../core/testing/pages.js';
import { blocks, button, choose, field, openApp, shown, storedTimetables } from './support/app.js';
import { accessFaults } from './support/axe.js';
import { previewRows, rowList, schoolRows, sheetPicture, summary } from './support/draft.js';
import { readPhoto } from './support/photo.js';
import { expect, test } from './support/test.js';

// The text of `sheetPicture`, as the reader would send it.
const lessons = schoolRows();
const printed = ruledPage([
  ['', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
  ...lessons
    .slice(0, 7)
    .map(({ start, end }) => [
      `${start}-${end}`,
      ...lessons.filter((row) => row.start === start).map(({ title }) => title),
    ]),
]);
const { x, y } = printed.ruling;
const noFriday = { ...printed, layout: 'daysAcross', columns: x.slice(1, -1), rows: y.slice(1) };

async function previewTable(page, table) {
  const { rows, days, times, ...reading } = tableToRows(table);
  await previewRows(page, rows, { ...reading, table, warnings: ['weakLayout'] });
}

/** Drags one of the grid's corners, counted clockwise from the top left, by some cells. */
async function dragCorner(page, corner, across, down) {
  const middleOf = async (index) => {
    const box = await page.getByTestId('grid-corner').nth(index).boundingBox();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };
  await page.getByTestId('grid-corner').nth(corner).hover({ force: true });
  const from = await middleOf(corner);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + across * 56, from.y + down * 34, { steps: 8 });
  await page.mouse.up();
}

const found = (page, text) => expect(shown(page, text)).toBeVisible();

test.beforeEach(({ page }) => openApp(page));

test('a drag takes in a missing day with no second read, and typed corrections stay', async ({
  page,
}) => {
  await previewTable(page, noFriday);
  await rowList(page)
    .getByLabel(/^Edit Maths, Monday/)
    .click();
  await expect(page.getByTestId('row-headings').getByTestId('cutout')).toHaveCount(3);
  await field(page, 'Location').fill('M12');
  await button(page, 'Done').click();

  const reads = [];
  page.on('request', (request) => request.url().endsWith('/import/photo') && reads.push(request));
  await button(page, 'More tools').click();
  await choose(page, 'Fix the grid');
  await found(page, '28 lessons on 4 days');
  await expect(page.getByTestId('grid-headings')).toContainText('MonTueWedThu9:00');
  await dragCorner(page, 2, 1, 0);
  await found(page, '35 lessons on 5 days');
  await button(page, 'Undo').last().click();
  await found(page, '28 lessons on 4 days');
  await button(page, 'Redo').last().click();
  await button(page, 'Done').click();

  await expect(summary(page)).toHaveText('35 ready');
  await button(page, 'Save').click();
  await expect(blocks(page)).toHaveCount(35);
  await expect(page.getByRole('button', { name: /^Maths, Monday.*M12/ })).toBeAttached();
  expect(reads).toEqual([]);
});

test('the same works by buttons alone, after a restart has dropped the photo', async ({ page }) => {
  await previewTable(page, noFriday);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('ruling');
  await page.reload();
  await button(page, 'Continue').click();
  await button(page, 'Fix the grid').first().click();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await page.getByRole('tab', { name: 'Lines' }).click();
  await button(page, 'Previous line').click();
  await button(page, 'Move right').click();
  await found(page, '35 lessons on 5 days');
  await found(page, 'Line 6 of 6');
  await expect(page.getByTestId('grid-headings')).toContainText('TueWedThuFriSat');
  expect(await accessFaults(page)).toEqual([]);
});

test('a lesson is tapped on the photo, left out or dragged longer, and its period follows', async ({
  page,
}) => {
  await previewTable(page, noFriday);
  await button(page, 'Fix the grid').first().click();
  const corner = page.getByTestId('grid-corner').first();
  await corner.hover({ force: true });
  const { x: left, y: top } = await corner.boundingBox();
  const cell = (column, row) => [left + 36 + column * 56, top + 25 + row * 34];

  await page.mouse.click(...cell(0, 1));
  await found(page, /English.*Mon$/);
  await button(page, 'Leave out').click();
  await found(page, '27 lessons on 4 days');
  await page.mouse.click(...cell(0, 0));
  await page.mouse.move(...cell(0, 0.4));
  await page.mouse.down();
  await page.mouse.move(...cell(0, 1.4), { steps: 8 });
  await page.mouse.up();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Same times for the other 3 in this period').click();
  await button(page, 'Done').click();
  await expect(rowList(page).getByLabel(/^Edit .*day.*9:00–10:40/)).toHaveCount(4);
});

test('a picture with no timetable found becomes a week from its counts', async ({ page }) => {
  const json = { error: 'noTimetable', message: '', table: printed };
  await page.route('**/import/photo', (route) => route.fulfill({ status: 422, json }));
  await button(page, 'Photo').click();
  await readPhoto(page, await sheetPicture().png().toBuffer());
  await button(page, 'Fix the grid').click();
  await field(page, 'Periods').fill('7');
  await found(page, '35 lessons on 5 days');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(blocks(page)).toHaveCount(35);
  const [{ events }] = await storedTimetables(page);
  expect(events.map(({ title, day }) => `${day} ${title}`)).toEqual(
    lessons.map(({ title, day }) => `${day} ${title}`),
  );
});
