import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { button, choose, openApp, sample } from './support/app.js';
import { expect, test } from './support/test.js';

async function openPictures(page, timetable) {
  await page.clock.install({ time: '2027-01-06T08:00' });
  await openApp(page, { timetables: [timetable] });
  await page.getByRole('button', { name: /Switch timetable/ }).click();
  await choose(page, 'Save as a picture');
}

/** The saved picture's shape, and whether the band between two fractions of its height is blank. */
async function savePicture(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save picture').click();
  const png = readFileSync(await (await download).path());
  const { width, height } = await sharp(png).metadata();
  async function isBlank(from, to) {
    const band = {
      left: 0,
      width,
      top: Math.round(from * height),
      height: Math.floor((to - from) * height) - 2,
    };
    const { channels } = await sharp(await sharp(png).extract(band).toBuffer()).stats();
    return channels.every(({ min, max }) => min === max);
  }
  return { png, shape: width / height, isBlank };
}

test('a lock screen has the phone’s shape, and leaves room for the clock and buttons', async ({
  page,
}) => {
  await openPictures(page, sample('school-ko-60'));
  const { shape, isBlank } = await savePicture(page);
  expect(shape).toBeCloseTo(390 / 844);
  expect([await isBlank(0, 0.3), await isBlank(0.4, 0.8), await isBlank(0.89, 1)]).toEqual([
    true,
    false,
    true,
  ]);
});

test('each week of a rotation is saved as an A4 page', async ({ page }) => {
  await openPictures(page, sample('school-ab-dated'));
  await page.getByRole('radio', { name: 'Printing' }).click();
  const weekA = await savePicture(page);
  await page.getByRole('radio', { name: 'Week B' }).click();
  const weekB = await savePicture(page);
  expect(weekA.shape).toBeCloseTo(Math.SQRT2);
  expect(await weekA.isBlank(0.97, 1)).toBe(true);
  expect(weekA.png.equals(weekB.png)).toBe(false);
});
