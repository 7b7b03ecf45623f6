import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { button } from './app.js';
import { PHONE, launchOptions } from './chromium.js';
import { test as base } from './test.js';

export const shareCode = (page) => page.getByRole('img', { name: 'QR code of this timetable' });

/** From the Scan screen. */
export async function pickPicture(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'From a picture').click();
  await (await chooser).setFiles({ name: 'saved.jpg', mimeType: 'image/jpeg', buffer });
}

const allowClipboard = (page) =>
  page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

/** From the Scan screen. */
export async function pasteLink(page, link) {
  await allowClipboard(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), link);
  await button(page, 'Paste link').click();
}

/** What a tap on `control` puts on the clipboard. */
export async function copiedText(page, control) {
  await allowClipboard(page);
  await control.click();
  await page
    .getByRole('status')
    .filter({ hasText: /copied/i })
    .waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Chromium's fake camera gives nothing to read from a frame with an odd side. */
async function withEvenSides(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const padding = { right: width % 2, bottom: height % 2, background: 'white' };
  return sharp(jpeg).extend(padding).jpeg({ quality: 95 }).toBuffer();
}

export const test = base.extend({
  /** `await phoneFacing(...jpegs)` is a page of a second browser, whose camera loops the JPEGs. */
  async phoneFacing({ playwright, baseURL }, provide, testInfo) {
    const film = testInfo.outputPath('camera.mjpeg');
    const args = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ];
    let browser;
    await provide(async (...frames) => {
      mkdirSync(dirname(film), { recursive: true });
      writeFileSync(film, Buffer.concat(await Promise.all(frames.map(withEvenSides))));
      browser = await playwright.chromium.launch(launchOptions(args));
      return browser.newPage({ ...PHONE, baseURL, permissions: ['camera'] });
    });
    await browser?.close();
  },
});
