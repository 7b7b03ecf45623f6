import { cpSync, readFileSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeShareLink } from '#core';
import { createServer, listen } from '../server/createServer.js';
import {
  addEvent,
  blocks,
  button,
  fillEvent,
  openApp,
  openFromAddMenu,
  openFromMenu,
  pickFile,
  sample,
  shown,
} from './support/app.js';
import { testSettings } from './support/server.js';
import { test as base, expect } from './support/test.js';

const MATHS = { title: 'Maths', day: 1, startMin: 540, endMin: 600 };
const TERM = { timetables: [{ name: 'Term', events: [MATHS] }] };
const OFFER = 'A new version is ready.';

/** A server of the test's own, on a copy of the build, which it can stop and upgrade. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern.
  async site({}, provide, { outputDir }) {
    const webRoot = join(outputDir, 'web');
    cpSync(testSettings().webRoot, webRoot, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    let server;
    async function start(env) {
      server = await createServer({ ...testSettings(env), webRoot });
      return listen(server);
    }
    const url = await start();
    const stop = () => server.close();
    const restart = (env) => stop().then(() => start({ PORT: new URL(url).port, ...env }));

    /** A release in which every script has a new name. */
    function upgrade() {
      const folder = join(webRoot, '_expo/static/js/web');
      const scripts = readdirSync(folder).map((name) => join(folder, name));
      const renamed = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');
      for (const path of [
        ...scripts,
        ...['index.html', 'service-worker.js'].map((name) => join(webRoot, name)),
      ])
        writeFileSync(path, renamed(readFileSync(path, 'utf8')));
      for (const path of scripts) renameSync(path, renamed(path));
      return restart();
    }
    await provide({ url, stop, restart, upgrade });
    await stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

const comeBack = (page) => page.evaluate(() => dispatchEvent(new Event('online')));
const isUpgraded = (page) =>
  page.evaluate(() => /-0000\w+\.js/.test(document.querySelector('script[src]').src));

async function takeOffer(page) {
  await expect(async () => {
    await comeBack(page);
    await expect(shown(page, OFFER)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await expect(blocks(page)).toHaveText(['Maths']);
  await expect(shown(page, OFFER)).toBeHidden();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  async function openAndKeep(page) {
    await openApp(page, TERM);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  test('with no server the app opens, edits and opens a shared link', async ({ page, site }) => {
    await openAndKeep(page);
    await site.stop();
    await page.reload();
    await addEvent(page, { title: 'Art', days: ['Tuesday'] });
    await page.reload();
    await expect(blocks(page)).toHaveText(['Maths', 'Art']);
    await expect(shown(page, OFFER)).toBeHidden();

    const friend = sample('school-ko-60');
    await page.goto(encodeShareLink(friend, { baseUrl: site.url }));
    await expect(shown(page, friend.name).first()).toBeVisible();
  });

  test('with no server, parts and languages that were never used still load', async ({
    page,
    site,
  }) => {
    await openAndKeep(page);
    await site.stop();
    await page.reload();
    await page.getByRole('button', { name: /^Share/ }).click();
    await Promise.all([page.waitForEvent('download'), button(page, 'Add to a calendar').click()]);
    await button(page, 'Back').click();
    await expect(page.getByTestId('day-gestures')).toBeVisible();

    await openFromMenu(page, 'Timetables');
    const buffer = Buffer.from('Title,Day,Start,End\nLatin,Friday,9:00,10:00');
    await pickFile(page, { name: 'week.csv', mimeType: 'text/csv', buffer });
    await expect(shown(page, 'Latin').first()).toBeVisible();

    for (const [language, monday] of [
      ['ko', /월요일/],
      ['ja', /月曜日/],
    ]) {
      const record = JSON.stringify({ version: 1, data: { language } });
      await page.evaluate(
        (text) => localStorage.setItem('weekly-timetable/settings', text),
        record,
      );
      await page.reload();
      await expect(blocks(page)).toHaveAccessibleName(monday);
    }
  });

  test('it keeps the app alone, and leaves the API to the server', async ({ page, site }) => {
    await openAndKeep(page);
    await page.evaluate(() => Promise.all([fetch('/health'), fetch('/icon-512.png')]));
    const kept = await page.evaluate(async () => {
      const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(all.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(kept.filter((path) => path.endsWith('.wasm'))).toHaveLength(1);
    expect(kept.filter((path) => !/\.(js|wasm)$/.test(path)).sort()).toEqual([
      '/icon-192.png',
      '/index.html',
      '/manifest.webmanifest',
    ]);
    expect((await page.goto('/health')).fromServiceWorker()).toBe(false);
    await site.stop();
    await expect(page.reload()).rejects.toThrow();
  });

  test('it can be added to a home screen', async ({ page, context, request }) => {
    await openAndKeep(page);
    const devtools = await context.newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { display, icons } = JSON.parse(data);
    expect(display).toBe('standalone');
    for (const { src, sizes } of icons) {
      const png = await (await request.get(src)).body();
      expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
    }
  });

  test('after an upgrade, open tabs still work and each offers to reload', async ({
    page,
    context,
    site,
  }) => {
    await openAndKeep(page);
    const other = await context.newPage();
    await openApp(other);
    await site.upgrade();

    await page.getByRole('button', { name: /^Share/ }).click();
    await Promise.all([page.waitForEvent('download'), button(page, 'Add to a calendar').click()]);
    expect(await isUpgraded(page)).toBe(false);

    for (const tab of [page, other]) {
      await takeOffer(tab);
      expect(await isUpgraded(tab)).toBe(true);
    }
    await site.stop();
    await page.reload();
    await expect(blocks(page)).toHaveText(['Maths']);
  });

  test('new settings of the server reach a page that is kept', async ({ page, site }) => {
    await openAndKeep(page);
    await site.restart({ PUBLIC_URL: 'http://timetable.example' });
    await takeOffer(page);
    await expect(page.locator('meta[name=server-settings]')).toHaveAttribute(
      'content',
      /timetable\.example/,
    );
  });
});

test('with no worker, as over plain HTTP, an upgrade is offered too', async ({ page, site }) => {
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await openApp(page, TERM);
  await Promise.all([page.waitForResponse('**/service-worker.js'), comeBack(page)]);
  await openFromAddMenu(page, 'Scan QR code');
  await button(page, 'Back').click();
  await expect(shown(page, OFFER)).toBeHidden();
  await site.upgrade();
  await takeOffer(page);
  expect(await isUpgraded(page)).toBe(true);
});

test('a decoder that fails to load is not blamed on the picture', async ({ page }) => {
  await openApp(page, TERM);
  await page.route('**/*.wasm', (route) => route.abort());
  await openFromAddMenu(page, 'Scan QR code');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /picture|photo/i }).click();
  await (await chooser).setFiles(join(testSettings().webRoot, 'icon-192.png'));
  await expect(shown(page, 'This part of the app could not be loaded')).toBeVisible();
});

test('a link whose screen fails to load is kept for a reload or a retry', async ({
  page,
  site,
}) => {
  const friend = sample('school-ko-60');
  await page.route('**/deferred-*', (route) => route.abort());
  await openApp(page, { url: encodeShareLink(friend, { baseUrl: site.url }) });
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, friend.name).first()).toBeVisible();
});

test('leaving asks first while an editor has changes, and not once they are saved', async ({
  page,
}) => {
  const asked = [];
  page.on('dialog', (dialog) => dialog.dismiss(void asked.push(dialog.type())));
  await openApp(page, TERM);
  await openFromAddMenu(page, 'New event');
  await fillEvent(page, { title: 'Art', days: ['Tuesday'] });
  await page.evaluate(() => location.reload());
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await button(page, 'Save').click();
  await expect(blocks(page)).toHaveText(['Maths', 'Art']);
  await page.reload();
  expect(asked).toHaveLength(1);
});
