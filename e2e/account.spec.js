import {
  blocks,
  button,
  field,
  openApp,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { PHONE } from './support/chromium.js';
import {
  PASSWORD,
  block,
  confirm,
  newName,
  signUp,
  submitCredentials,
  test,
} from './support/family.js';
import { expect } from './support/test.js';

async function openSignIn(page) {
  await openFromMenu(page, 'Family');
  await button(page, 'Sign in').click();
}

/** The server carries out the next such call, and its reply never arrives. */
const loseReply = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

const stored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(`weekly-timetable/${name}`)).data, key);

test('a buyer on another’s phone sees the family’s week, and leaves nothing behind', async ({
  family: { names },
  browser,
  baseURL,
}) => {
  const context = await browser.newContext({ ...PHONE, baseURL });
  const page = await context.newPage();
  await openApp(page);
  await openSignIn(page);
  let failures = 0;
  await page.route('**/auth/account', (route) => route.abort().then(() => failures++));
  await submitCredentials(page, 'Sign in', names.owner);
  await expect(shown(page, 'Your family has not loaded yet')).toBeVisible();
  // Signing in asks, and so does Family on coming back into view.
  await expect.poll(() => failures).toBe(2);
  await page.unroute('**/auth/account');
  await button(page, 'Try again').click();
  await expect(shown(page, 'The Kims')).toBeVisible();
  await openFromMenu(page, 'Week');
  await expect(block(page, 'Maths')).toBeVisible();

  const token = await page.evaluate(() => localStorage.getItem('weekly-timetable-token'));
  const status = async () =>
    (await fetch(`${baseURL}/auth/account`, { headers: { authorization: `Bearer ${token}` } }))
      .status;
  await context.setOffline(true);
  await openFromMenu(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await confirm(page, 'Sign out');
  await expect.poll(() => storedTimetables(page)).toMatchObject([{ name: 'My timetable' }]);
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);

  await button(page, 'Sign in').click();
  await signUp(page, newName('lodger'));
  expect((await stored(page, 'entitlement')).purchased).toBe(false);
  await context.close();
});

test('signing out can keep a copy, and a purchase made on the device stays', async ({
  family: { owner },
}) => {
  await openFromMenu(owner, 'Settings');
  await owner.getByRole('button', { name: 'Sign out' }).click();
  await confirm(owner, 'Sign out and keep a copy');
  await expect
    .poll(() => storedTimetables(owner))
    .toMatchObject([{ familyGroupId: null, events: [{}, {}] }]);
  expect((await stored(owner, 'entitlement')).purchased).toBe(true);
});

test('a device whose session has ended says so after a restart, until it is mended', async ({
  family: { member },
}) => {
  await member.evaluate(() => localStorage.setItem('weekly-timetable-token', 'expired'));
  await member.goto('/');
  await expect(shown(member, 'Your session has ended')).toBeVisible();
  await member.goto('/');
  await expect(blocks(member)).toHaveCount(2);
  await button(member, 'Not syncing').click();
  await button(member, 'Keep as a copy').click();
  await confirm(member, 'Keep as a copy');
  await openFromMenu(member, 'Week');
  await expect(blocks(member)).toHaveCount(2);
  await expect(button(member, 'Not syncing')).toBeHidden();
});

test('lost replies to sign-up and to Create group are mended by trying again', async ({ page }) => {
  await openApp(page, { timetables: [{ name: 'Mina' }], entitlement: { purchased: true } });
  await openSignIn(page);
  await button(page, 'Create an account').click();
  await loseReply(page, '/auth/signup');
  await submitCredentials(page, 'Create account', newName('dad'));
  await expect(shown(page, 'You are offline')).toBeVisible();
  await button(page, 'Create account').click();
  await button(page, 'I have saved it').click();

  await button(page, 'Create group').click();
  await field(page, 'Group name').fill('The Parks');
  await loseReply(page, '/groups');
  await button(page, 'Create group').click();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await button(page, 'Create group').click();
  await expect(button(page, 'Copy invite link')).toBeVisible();
  expect(await storedTimetables(page)).toHaveLength(1);
});

test('a code that was never saved can be replaced, and the password changed', async ({ page }) => {
  const username = newName('dad');
  await openApp(page);
  await openSignIn(page);
  await button(page, 'Create an account').click();
  await submitCredentials(page, 'Create account', username);
  await page.getByTestId('recovery-code').waitFor();
  await page.goto('/');
  await openFromMenu(page, 'Family');
  await button(page, 'Get a new code').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Get a new code').click();
  await button(page, 'I have saved it').click();
  await expect(shown(page, 'You have not saved')).toBeHidden();

  await openFromMenu(page, 'Settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(`new ${PASSWORD}`);
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await button(page, 'Sign in').click();
  await submitCredentials(page, 'Sign in', username);
  await expect(shown(page, 'password is wrong')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await expect(field(page, 'Username')).toHaveValue(username);
  await expect(field(page, 'New password')).toHaveValue('');
  await page.getByRole('switch', { name: 'Show password' }).click();
  await expect(field(page, 'New password')).not.toHaveAttribute('type', 'password');
});
