import { readFileSync } from 'node:fs';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { copyToShare, decodeShareLink, encodeShareLink } from '#core';
import { contentOf, unusualWeek } from '../core/share/testing/weeks.js';
import {
  blocks,
  button,
  openApp,
  openFromAddMenu,
  sample,
  storedTimetables,
} from './support/app.js';
import { accessFaults } from './support/axe.js';
import { pickPicture, shareCode, test } from './support/share.js';
import { expect } from './support/test.js';

const school = sample('school-en-35');
const withoutNotes = ({ events, ...rest }) => ({
  ...rest,
  events: events.map((event) => ({ ...event, note: '' })),
});
const jpegOf = async (text) =>
  sharp(await QRCode.toBuffer(text, { width: 480 }))
    .jpeg()
    .toBuffer();
const linkTo = (timetable, baseUrl) => encodeShareLink(timetable, { baseUrl });

async function showCode(page, timetable) {
  await openApp(page, { timetables: [timetable] });
  await button(page, 'Share by QR code').click();
  await expect(shareCode(page)).toBeVisible();
}

/** The shared picture as a chat app passes it on. */
async function pictureAfterChat(page, timetable) {
  await showCode(page, timetable);
  const download = page.waitForEvent('download');
  await button(page, 'Share as picture').click();
  const png = readFileSync(await (await download).path());
  return sharp(png).resize(1080, 1080, { fit: 'inside' }).jpeg({ quality: 60 }).toBuffer();
}

async function openScan(page) {
  await openApp(page);
  await openFromAddMenu(page, 'Scan QR code');
}

async function expectToSave(page, timetable) {
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedTimetables(page)).map((saved) => contentOf(saved).series))
    .toEqual([contentOf(withoutNotes(timetable)).series]);
}

/** Returns a check that the page has asked only its own server, and only for the app's files. */
function watchRequests(page, baseURL) {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  return async () => {
    for (const request of requests.filter((each) => !each.url().startsWith('blob:'))) {
      const { origin, pathname, search } = new URL(request.url());
      expect([origin, search]).toEqual([baseURL, '']);
      expect(pathname).toMatch(/^\/(s|stats|favicon\.ico|.*\.(js|wasm|png|webmanifest))?$/);
      expect(request.postData() ?? '').toMatch(/^(\{"event":"\w+"\})?$/);
      expect((await request.allHeaders()).referer ?? '').not.toContain('#');
    }
  };
}

test("one browser's code, seen by another's camera, saves the same week", async ({
  page,
  phoneFacing,
  baseURL,
}) => {
  const senderSentNothing = watchRequests(page, baseURL);
  await showCode(page, school);
  const friend = await phoneFacing(await page.screenshot({ type: 'jpeg' }));
  const friendSentNothing = watchRequests(friend, baseURL);
  await openScan(friend);
  await expectToSave(friend, school);
  await senderSentNothing();
  await friendSentNothing();
});

test('the shared picture scans by camera after a chat app has shrunk it', async ({
  page,
  phoneFacing,
}) => {
  const korean = sample('school-ko-60');
  const friend = await phoneFacing(await pictureAfterChat(page, korean));
  await openScan(friend);
  await expectToSave(friend, korean);
});

test('the picture of a two-week timetable scans despite forced colours, and its dates are saved', async ({
  page,
  browser,
}) => {
  const dated = sample('school-ab-dated');
  await page.emulateMedia({ colorScheme: 'dark', forcedColors: 'active' });
  const picture = await pictureAfterChat(page, dated);
  const friend = await browser.newPage();
  await openScan(friend);
  await pickPicture(friend, picture);
  await button(friend, 'Save').click();
  await expect
    .poll(async () => (await storedTimetables(friend)).map(contentOf))
    .toEqual([contentOf(copyToShare(dated))]);
  await friend.close();
});

test('the shrunk picture of 200 events opens as a saved picture, with no camera', async ({
  page,
  browser,
}) => {
  const crowded = unusualWeek('ja', 200, 3);
  const picture = await pictureAfterChat(page, crowded);
  const friend = await browser.newPage();
  await openScan(friend);
  await pickPicture(
    friend,
    await sharp(picture).extract({ left: 0, top: 0, width: 300, height: 300 }).toBuffer(),
  );
  await expect(friend.getByRole('alert')).toContainText('No QR code found');
  await pickPicture(friend, picture);
  await expectToSave(friend, crowded);
  await friend.close();
});

test("someone else's code is named, not opened, and scanning goes on", async ({
  phoneFacing,
  baseURL,
}) => {
  const friend = await phoneFacing(await jpegOf(`${baseURL}/menu`));
  const sentNothing = watchRequests(friend, baseURL);
  await openScan(friend);
  await expect(friend.getByRole('alert')).toHaveText('That QR code is not a timetable.');
  await expect(friend.getByRole('switch', { name: 'Torch' })).toBeVisible();
  await pickPicture(friend, await jpegOf(linkTo(school, baseURL)));
  await expectToSave(friend, school);
  await sentNothing();
});

test('a copied link is found in a pasted message', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await showCode(page, school);
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await page.evaluate(async () => {
    await navigator.clipboard.writeText(`Ours (${await navigator.clipboard.readText()}), enjoy!`);
  });
  await button(page, 'Back').click();
  await openFromAddMenu(page, 'Scan QR code');
  await button(page, 'Paste link').click();
  await expect(page.getByText('Nothing new')).toBeVisible();
});

test('with no app the link opens in the browser, which can hand it on', async ({
  page,
  baseURL,
}) => {
  const sentNothing = watchRequests(page, baseURL);
  await openApp(page, { url: linkTo(school, baseURL) });
  await expect(page.getByRole('heading', { name: school.name })).toBeVisible();
  await expect(blocks(page)).toHaveCount(35);
  expect(await accessFaults(page)).toEqual([]);
  await blocks(page).first().click();
  await expect(page.getByRole('dialog', { name: 'English' })).toContainText('8:45–9:30');
  await button(page, 'Close').click();
  await sentNothing();
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.handedOn = event.destination.url;
    }),
  );
  await button(page, 'Open in the app').click();
  const handedOn = await page.evaluate(() => window.handedOn);
  expect(handedOn).toMatch(/^weeklytimetable:\/\/s#1/);
  expect(contentOf(decodeShareLink(handedOn))).toEqual(contentOf(school));
});

test("a link's dates can be paged through, and it is saved through Import preview", async ({
  page,
  baseURL,
}) => {
  const dated = sample('school-ab-dated');
  await page.clock.install({ time: new Date('2026-12-28T09:00:00Z') });
  await openApp(page, { url: linkTo(dated, baseURL) });
  await page.reload();
  await expect(page.getByRole('button', { name: /^4–10 Jan/ })).toBeVisible();
  await button(page, 'Next week').click();
  await page.getByRole('button', { name: /English.*cancelled/i }).click();
  await expect(page.getByRole('dialog')).toContainText(/Cancelled.*Mon 11 Jan 8:45–9:30.*E4.*AHB/);
  await button(page, 'Close').click();
  expect((await storedTimetables(page))[0].events).toEqual([]);
  await button(page, 'Save a copy').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedTimetables(page))[0].events.length).toBe(60);
  await page.reload();
  await expect(button(page, 'Add to the week')).toBeVisible();
  await expect(button(page, 'Update my copy')).toBeHidden();
});

test('a cut link says so, and leaves the app usable', async ({ page, baseURL }) => {
  await openApp(page, { url: linkTo(school, baseURL).slice(0, 200) });
  await expect(page.getByText('This link is damaged or cut short.')).toBeVisible();
  await expect(page.getByText('No classes yet')).toBeVisible();
});

test('two weeks are compared at the free limit, and nothing is saved', async ({
  page,
  baseURL,
}) => {
  const tennis = { title: 'Tennis', day: 6, startMin: 600, endMin: 720 };
  const mine = { name: 'Mine', events: [school.events[0], tennis] };
  const timetables = [mine, { name: 'Holiday' }];
  const before = await openApp(page, { url: linkTo(school, baseURL), timetables });
  await button(page, 'When are we free?').click();
  await button(page, 'Next week').click();
  await expect(page.getByRole('button', { name: /^Copy Sat .* 12:00–18:00$/ })).toBeVisible();
  await expect(page.getByText('Classes together')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(page.getByText('Classes together')).toBeHidden();
  expect(await storedTimetables(page)).toEqual(before);
});

async function darkenAutomatically(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setAutoDarkModeOverride', { enabled: true });
}

const DISPLAY_MODES = {
  'the dark theme': (page) => page.emulateMedia({ colorScheme: 'dark' }),
  'dark forced colours': (page) =>
    page.emulateMedia({ colorScheme: 'dark', forcedColors: 'active' }),
  'automatic darkening': (page) => darkenAutomatically(page, 'light'),
  'automatic darkening on a dark system': (page) => darkenAutomatically(page, 'dark'),
};

/** The shades at the middle of each edge of the margin, and the darkest of the code. */
async function shadesOf(code) {
  const shot = sharp(await code.screenshot()).greyscale();
  const { data, info } = await shot.raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
  const margin = [at(0.5, 0.02), at(0.98, 0.5), at(0.5, 0.98), at(0.02, 0.5)];
  return { margin, ink: data.reduce((darkest, shade) => Math.min(darkest, shade)) };
}

for (const [mode, turnOn] of Object.entries(DISPLAY_MODES)) {
  test(`the code is black on white under ${mode}`, async ({ page }) => {
    const blackOnWhite = { margin: [255, 255, 255, 255], ink: 0 };
    await turnOn(page);
    await showCode(page, school);
    expect(await shadesOf(shareCode(page))).toEqual(blackOnWhite);
    await button(page, 'Full screen').click();
    expect(await shadesOf(shareCode(page.getByRole('dialog')))).toEqual(blackOnWhite);
  });
}

test('Share, its full screen and Scan pass the accessibility rules in the dark', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await showCode(page, sample('school-ko-60'));
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Full screen').click();
  await expect(shareCode(page.getByRole('dialog'))).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await openFromAddMenu(page, 'Scan QR code');
  await expect(button(page, 'Use the camera')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});
