import { readFileSync } from 'node:fs';
import { encodeShareLink } from '#core';
import { blocks, button, choose, field, openApp, openFromMenu, sample } from './support/app.js';
import { accessFaults } from './support/axe.js';
import { PASSWORD, newName } from './support/family.js';
import { choosePicture } from './support/photo.js';
import { expect, test } from './support/test.js';

const school = { ...sample('school-en-35'), hideWeekend: false };
const friendsLink = encodeShareLink(sample('university-ja-15'), { baseUrl: 'http://x' }).slice(8);

/** Looks up the app's own words, so that one tour serves every language. */
function wordsIn(language) {
  const read = (name) =>
    JSON.parse(readFileSync(new URL(`../app/locales/${language}/${name}.json`, import.meta.url)));
  const common = read('common');
  return (key) => {
    const [first, ...rest] = key.split('.');
    return rest.reduce((tree, step) => tree[step], common[first] ?? read(first));
  };
}

/** Opens each screen in turn, and calls `look` with its name. */
async function tour(page, t, look) {
  const tap = (key) => button(page, t(key)).click();
  const menu = (key) => openFromMenu(page, t(key), t('menu.open'));
  const add = (key) => tap('week.add').then(() => choose(page, t(key)));
  const back = () => tap('actions.back');
  async function signUp() {
    await field(page, t('family.fields.username')).fill(newName('tour'));
    await field(page, t('family.fields.password')).fill(PASSWORD);
    await tap('family.signup.action');
    await button(page, t('family.code.saved')).waitFor();
  }
  const steps = {
    'Shared week': () =>
      openApp(page, { url: friendsLink, timetables: [school] }).then(() =>
        button(page, t('share.saveCopy')).waitFor(),
      ),
    'Free time': () => tap('share.free.question'),
    'Import preview': () => back().then(() => tap('share.saveCopy')),
    Week: () => back().then(back),
    'Add menu': () => tap('week.add'),
    'Photo import': () => choose(page, t('week.fromPhoto')),
    Crop: () =>
      choosePicture(page, undefined, t('photo.choose')).then(() =>
        button(page, t('photo.read')).waitFor(),
      ),
    Scan: () => page.reload().then(() => add('week.scan')),
    'Save as a picture': () =>
      back()
        .then(() => page.getByRole('button', { name: t('week.switch') }).click())
        .then(() => choose(page, t('week.picture.title'))),
    Share: () => back().then(() => tap('timetables.shareQr')),
    'Event editor': () => back().then(() => blocks(page).first().click()),
    'Bulk editor': () => tap('editor.openBulk'),
    'Quick fill': () => back().then(() => add('week.quickFill')),
    'Quick fill, shifts': () =>
      page.getByRole('radio', { name: t('timetables.fill.view.shifts') }).click(),
    Drawer: () => back().then(() => tap('menu.open')),
    Timetables: () => page.getByRole('link', { name: t('timetables.title'), exact: true }).click(),
    'Timetable editor': () => tap('timetables.create'),
    Today: () => back().then(() => menu('today.title')),
    Reminders: () => back().then(() => menu('menu.reminders')),
    Settings: () => menu('settings.title'),
    Paywall: () => tap('paywall.title'),
    'Family, signed out': () => tap('paywall.purchase').then(() => menu('family.title')),
    'Sign in': () => tap('family.signin.action'),
    'Recovery code': () => tap('family.signup.link').then(signUp),
    'Family, no group': () => tap('family.code.saved'),
    'Create group': () => tap('family.create.action'),
    'Family, in a group': () =>
      tap('family.create.action').then(() => page.getByTestId('invite-link').waitFor()),
    Invite: async () =>
      page
        .goto(await page.getByTestId('invite-link').textContent())
        .then(() => button(page, t('actions.back')).waitFor()),
    Widgets: () => back().then(() => menu('widgets.title')),
  };
  for (const [name, open] of Object.entries(steps)) {
    await open();
    await page.evaluate(() =>
      Promise.all(document.getAnimations().map(({ finished }) => finished.catch(() => {}))),
    );
    await look(name);
  }
}

/** Runs in the page. Blocks are as large as their events, and an empty day's header is narrow. */
function smallControls() {
  const controls =
    'button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  return [...document.querySelectorAll(controls)]
    .filter(
      (node) =>
        node.checkVisibility() && !node.closest('[aria-hidden=true], [data-testid=event-block]'),
    )
    .filter(
      (node) =>
        node.offsetHeight < 44 ||
        node.offsetWidth < (['day-header', 'week-letter'].includes(node.dataset.testid) ? 24 : 44),
    )
    .map((node) => node.ariaLabel ?? node.textContent);
}

/** Runs in the page. Doubles text as a phone would, and returns what then leaves the screen. */
function textLostWhenDoubled() {
  const keepsItsSize =
    '[aria-hidden=true], [role=img], [data-testid=event-block], [data-testid=day-header]';
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].filter(
    (node) => node.checkVisibility() && !node.closest(keepsItsSize),
  );
  const before = texts.map((node) => [
    node.style.fontSize,
    parseFloat(getComputedStyle(node).fontSize),
  ]);
  texts.forEach((node, index) => (node.style.fontSize = `${2 * before[index][1]}px`));
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const lost = texts.filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement);
  });
  window.restoreText = () =>
    texts.forEach((node, index) => (node.style.fontSize = before[index][0]));
  return lost.map((node) => node.textContent);
}

for (const [locale, colorScheme, width] of [
  ['en-GB', 'light', 360],
  ['ko-KR', 'dark', 390],
  ['ja-JP', 'light', 820],
]) {
  test.describe(`${locale}, ${colorScheme}, ${width} points`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: width > 500 ? 1180 : 780 } });

    test('every screen passes axe, has 44-point controls and takes doubled text', async ({
      page,
    }) => {
      test.slow();
      await tour(page, wordsIn(locale.slice(0, 2)), async (name) => {
        expect.soft(await accessFaults(page), name).toEqual([]);
        expect.soft(await page.evaluate(smallControls), name).toEqual([]);
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        expect.soft(await page.evaluate(textLostWhenDoubled), name).toEqual([]);
        await page.screenshot({ path: test.info().outputPath(`${name}, doubled.png`) });
        await page.evaluate(() => window.restoreText());
      });
    });
  });
}
