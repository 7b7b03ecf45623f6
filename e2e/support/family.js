import { randomUUID } from 'node:crypto';
import { blocks, button, field, fillEvent, openApp, openFromMenu, shown } from './app.js';
import { PHONE } from './chromium.js';
import { test as base, expect } from './test.js';

export const PASSWORD = 'correct horse';
export const newName = (role) => `${role}-${randomUUID().slice(0, 6)}`;
export const block = (page, title) => blocks(page).filter({ hasText: title });

export async function submitCredentials(page, action, username, password = PASSWORD) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

/** From the sign-in screen. Gives the recovery code. */
export async function signUp(page, username) {
  await button(page, 'Create an account').click();
  return createAccount(page, username);
}

async function createAccount(page, username) {
  await submitCredentials(page, 'Create account', username);
  const code = await page.getByTestId('recovery-code').textContent();
  await button(page, 'I have saved it').click();
  return code;
}

export async function editEvent(page, title, changes) {
  await block(page, title).click();
  await fillEvent(page, changes);
  await button(page, 'Save').click();
}

export async function confirm(page, name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export const lesson = (title, day) => ({ title, day, startMin: 540, endMin: 600 });
export const MINA = { name: 'Mina', events: [lesson('Maths', 1), lesson('Art', 2)] };

/** Leaves both pages on Week: `owner` has bought and shared, and `member` has joined. */
export async function startFamily(owner, member, { url, timetables = [MINA] } = {}) {
  const names = { owner: newName('mum'), member: newName('gran') };
  await openApp(owner, { url, timetables });
  await openFromMenu(owner, 'Family');
  await button(owner, 'Sign in').click();
  await signUp(owner, names.owner);
  await button(owner, 'Create group').click();
  await button(owner, 'Buy').click();
  await button(owner, 'Create group').click();
  await field(owner, 'Group name').fill('The Kims');
  await button(owner, 'Create group').click();
  await owner.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(owner, 'Copy invite link').click();
  await expect(shown(owner, 'Copied')).toBeVisible();
  const link = await owner.evaluate(() => navigator.clipboard.readText());

  await member.goto(link);
  await expect(shown(member, 'The Kims')).toBeVisible();
  await member.reload();
  await button(member, 'Join').click();
  await createAccount(member, names.member);
  await expect(block(member, 'Maths')).toBeVisible();
  await expect(shown(owner, names.member)).toBeVisible();
  await openFromMenu(owner, 'Week');

  return { names, link };
}

/** `family` is two browsers in one group. */
export const test = base.extend({
  async family({ page: owner, browser, baseURL }, provide) {
    const context = await browser.newContext({ ...PHONE, baseURL });
    const member = await context.newPage();
    const errors = [];
    member.on('pageerror', (error) => errors.push(error.message));
    await provide({ owner, member, ...(await startFamily(owner, member)) });
    await context.close();
    expect(errors).toEqual([]);
  },
});
