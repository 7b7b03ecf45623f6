import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { createServer, listen } from '../server/createServer.js';
import { SAMPLE_ROWS } from '../server/photo/sampleReader.js';
import { readSettings } from '../server/settings.js';
import { photoSender, readerThat } from '../server/testing/photos.js';
import { blocks, button, field, openApp, openFromAddMenu, shown } from './support/app.js';
import { accessFaults } from './support/axe.js';
import { doubleTap } from './support/doubleTap.js';
import { choosePicture, readPhoto, timetablePicture } from './support/photo.js';
import { expect, test as base } from './support/test.js';

const ROUTE = '**/import/photo';
const BUYER = { purchased: true };

/** The real server, whose reader keeps what it is sent and can be told how to answer `next`. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern.
  reader: ({}, provide) => provide({ images: [], next: [] }),
  async baseURL({ reader }, provide) {
    const photoReader = readerThat((image, options) => {
      reader.images.push(image);
      return reader.next.shift()?.(options) ?? SAMPLE_ROWS;
    });
    const settings = readSettings({ PORT: '0', DATA_DIR: ':memory:', TEST_PURCHASES: 'on' });
    const server = await createServer(settings, { photoReader });
    await provide(await listen(server));
    server.server.closeAllConnections();
    await server.close();
  },
});

const firstShown = (page, text) => shown(page, text).first();
const expectPreview = (page) => expect(firstShown(page, 'Sample Science')).toBeVisible();

async function openPhotoImport(page, slices) {
  await openApp(page, { timetables: [{ name: 'School', events: [] }], ...slices });
  await openFromAddMenu(page, 'Import from photo');
}

/** An install that has really spent `used` reads on the server. */
async function installThatUsed(baseURL, used, fields) {
  const installId = randomUUID();
  const send = photoSender(baseURL, installId);
  for (let read = 0; read < used; read++) await send(fields);
  return { installId, used };
}

async function colourAt(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test('acceptance 9: the fifth read succeeds, and the next attempt opens the Paywall', async ({
  page,
  baseURL,
}) => {
  await openPhotoImport(page, { photo: await installThatUsed(baseURL, 4) });
  await expect(firstShown(page, '4/5 photo reads used · 1 left')).toBeVisible();
  await readPhoto(page);
  await expectPreview(page);
  await expect(firstShown(page, '5/5 photo reads used · 0 left')).toBeVisible();

  await page.reload();
  await openFromAddMenu(page, 'Import from photo');
  await expect(button(page, 'Buy')).toBeVisible();
  await button(page, 'Back').click();
  await expect(firstShown(page, '5/5 photo reads used · 0 left')).toBeVisible();

  await button(page, 'Unlock 50 photo reads').click();
  await button(page, 'Buy').click();
  await expect(firstShown(page, '5/50 photo reads used · 45 left')).toBeVisible();
});

test('when only the server knows of the limit, the picture waits out the Paywall', async ({
  page,
  baseURL,
}) => {
  await openPhotoImport(page, { photo: { ...(await installThatUsed(baseURL, 5)), used: 0 } });
  await readPhoto(page);
  await button(page, 'Buy').click();
  await button(page, 'Read timetable').click();
  await expectPreview(page);
});

test('a buyer with no reads left sees "Limit reached" and can type instead', async ({
  page,
  baseURL,
}) => {
  const photo = await installThatUsed(baseURL, 50, { receipt: 'local-test-receipt' });
  await openPhotoImport(page, { entitlement: BUYER, photo: { ...photo, used: 49 } });
  await readPhoto(page);
  await expect(firstShown(page, 'Limit reached')).toBeVisible();
  await button(page, 'Type it in instead').click();
  await field(page, 'Title').fill('Piano');
  await button(page, 'Save').click();
  await expect(blocks(page)).toHaveCount(1);
});

test('only the cropped, turned part is sent, upright and without its location', async ({
  page,
  reader,
}) => {
  const sideways = await timetablePicture().rotate(270).png().toBuffer();
  const fromCamera = sharp(sideways)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 });
  await openPhotoImport(page);
  await choosePicture(page, await fromCamera.jpeg().toBuffer(), 'Take a photo');

  const picture = await page.getByLabel('Your photo').first().boundingBox();
  await page.mouse.move(picture.x + picture.width, picture.y + picture.height);
  await page.mouse.down();
  await page.mouse.move(picture.x + picture.width / 2, picture.y + picture.height, { steps: 40 });
  await page.mouse.up();
  await page.getByRole('slider', { name: 'Bottom edge' }).press('ArrowUp');
  await button(page, 'Rotate').click();
  await button(page, 'Read timetable').click();
  await expectPreview(page);

  const [sent] = reader.images;
  const { format, width, height, exif } = await sharp(sent).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 760, exif: undefined });
  expect(Math.abs(height - 600)).toBeLessThan(25);
  expect(await colourAt(sent, width - 40, 40)).toEqual([1, 0, 0]);
});

test('a huge picture is shrunk, and its transparent ground turns white', async ({
  page,
  reader,
}) => {
  const clear = { width: 6000, height: 4000, channels: 4, background: '#0000' };
  await openPhotoImport(page);
  await readPhoto(page, await sharp({ create: clear }).png().toBuffer());
  await expectPreview(page);
  const { width, height } = await sharp(reader.images[0]).metadata();
  expect(Math.min(width, height)).toBeLessThanOrEqual(2000);
  expect(await colourAt(reader.images[0], 9, 9)).toEqual([1, 1, 1]);
});

test('each failure says what to do and keeps the picture, and the retries count once', async ({
  page,
  context,
  reader,
}) => {
  async function expectFailure(words) {
    await expect(page.getByRole('alert')).toContainText(words);
    await expect(button(page, 'Type it in instead')).toBeVisible();
  }
  await openPhotoImport(page);
  await choosePicture(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('can’t be opened as a picture');

  await context.setOffline(true);
  await readPhoto(page);
  await expectFailure('Check your connection');
  await context.setOffline(false);

  reader.next.push(async () => []);
  await button(page, 'Try again').click();
  await expectFailure('No timetable found');

  await page.route(ROUTE, (route) => route.fulfill({ status: 504, body: '<h1>Gateway</h1>' }), {
    times: 1,
  });
  await button(page, 'Try again').click();
  await expectFailure('took too long');

  // The server reads and counts, and the reply never arrives.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      XMLHttpRequest.prototype.send = send;
      this.onloadend = this.onerror;
      send.call(this, body);
    };
  });
  await button(page, 'Try again').click();
  await expectFailure('Check your connection');
  expect(reader.images).toHaveLength(2);

  const reply = page.waitForResponse(ROUTE);
  await button(page, 'Try again').click();
  await expectPreview(page);
  expect((await (await reply).json()).used).toBe(1);
});

test('"Reading…" shows the uses left, and Cancel stops the read uncounted', async ({
  page,
  reader,
}) => {
  let stopped;
  reader.next.push(({ signal }) => (stopped = once(signal, 'abort')));
  await openPhotoImport(page);
  await choosePicture(page);
  await doubleTap(button(page, 'Read timetable'));
  await expect(firstShown(page, 'Reading…')).toBeVisible();
  await expect(firstShown(page, '0/5 photo reads used · 5 left')).toBeVisible();
  await expect.poll(() => reader.images.length).toBe(1);
  await button(page, 'Cancel').click();
  await stopped;

  await button(page, 'Rotate').click();
  const reply = page.waitForResponse(ROUTE);
  await button(page, 'Read timetable').click();
  expect((await (await reply).json()).used).toBe(1);
});

test('axe finds nothing wrong with picking or cropping', async ({ page }) => {
  await openPhotoImport(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await accessFaults(page)).toEqual([]);
  await choosePicture(page);
  await page.getByRole('slider').first().waitFor();
  expect(await accessFaults(page)).toEqual([]);
});

test('a photo waits its turn, with its place shown, and goes in again if the server was full', async ({
  page,
  reader,
  baseURL,
}) => {
  let release;
  const isReleased = new Promise((resolve) => (release = resolve));
  reader.next.push(() => isReleased.then(() => SAMPLE_ROWS));
  const other = photoSender(baseURL)();
  await openPhotoImport(page);
  const full = { status: 503, json: { error: 'busy', retryAfter: 1 } };
  await page.route(ROUTE, (route) => route.fulfill(full), { times: 1 });
  await readPhoto(page);
  await expect(shown(page, 'as soon as there is room')).toBeVisible();
  await expect(shown(page, 'Photos ahead of yours: 1')).toBeVisible({ timeout: 15_000 });
  release();
  await other;
  await expectPreview(page);
});
