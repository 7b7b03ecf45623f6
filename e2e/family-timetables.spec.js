import { decodeShareLink } from '#core';
import { startTestServer } from '../server/testing/startTestServer.js';
import { backUp } from '../server/testing/backup.js';
import {
  blocks,
  button,
  choose,
  field,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import { PHONE } from './support/chromium.js';
import {
  MINA,
  block,
  confirm,
  editEvent,
  lesson,
  startFamily,
  submitCredentials,
} from './support/family.js';
import { copiedText } from './support/share.js';
import { test as base, expect } from './support/test.js';

const JUN = { name: 'Jun', events: [lesson('Swimming', 4), lesson('Judo', 5)] };

/** A family of two children on a server of its own. Both pages are left on Family. */
const test = base.extend({
  async family({ page: owner, browser }, provide) {
    let stop;
    const { server, url } = await startTestServer({ after: (action) => (stop = action) });
    const context = await browser.newContext(PHONE);
    const member = await context.newPage();
    const family = await startFamily(owner, member, { url, timetables: [MINA, JUN] });
    await openFromMenu(owner, 'Family');
    await button(owner, 'Share another timetable').click();
    await choose(owner, 'Jun');
    await expect(shown(member, '“Jun” is now shared with you')).toBeVisible();
    await openFromMenu(member, 'Family');
    await provide({ owner, member, server, ...family });
    await context.close();
    await stop();
  },
});

const open = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const sharing = async (page) =>
  (await storedTimetables(page))
    .filter(({ events }) => events.length)
    .map(({ name, sync }) => `${name} ${sync ? 'shared' : 'local'}`);

test('a second child’s timetable syncs, can be hidden, and stays as a copy when withdrawn', async ({
  family: { owner, member },
}) => {
  await open(member, 'Jun');
  await editEvent(member, 'Judo', { title: 'Karate' });
  await expect(shown(owner, /changed Karate, Friday/)).toBeVisible();

  await openFromMenu(member, 'Family');
  await button(member, 'Hide on this device: Jun').click();
  await confirm(member, 'Hide on this device');
  await member.reload();
  await expect.poll(() => sharing(member)).toEqual(['Mina shared']);
  await openFromMenu(member, 'Family');
  await button(member, 'Show').click();
  await open(member, 'Jun');

  await button(owner, 'Stop sharing: Jun').click();
  await confirm(owner, 'Stop sharing');
  await expect(shown(member, 'no longer syncs')).toBeVisible();
  await expect(blocks(member)).toHaveText([/Swimming/, /Karate/]);
  for (const page of [owner, member]) {
    await expect.poll(() => sharing(page)).toEqual(['Mina shared', 'Jun local']);
  }
});

test('a deletion is said, listed with its author, and restored once', async ({
  family: { owner, member, names },
}) => {
  await open(member, 'Jun');
  await block(member, 'Swimming').click();
  await button(member, 'Delete').click();
  await confirm(member, 'Every Thursday');
  await expect(shown(owner, '“Swimming” was deleted from “Jun”')).toBeVisible();
  await expect(shown(owner, `${names.member} deleted Swimming, Thursday`)).toBeVisible();
  await openFromMenu(member, 'Family');
  await button(member, 'Restore').waitFor();
  await member.context().setOffline(true);
  for (const page of [owner, member]) await button(page, 'Restore').click();
  await member.context().setOffline(false);
  await expect(shown(member, 'Last synced just now')).toHaveCount(2);
  await open(member, 'Jun');
  await expect(block(member, 'Swimming')).toHaveCount(1);
  await expect(button(owner, 'Restore')).toBeHidden();
});

test('after a restore the edits return, and a removed member and the old link do not', async ({
  family: { owner, member, server, names, link },
}) => {
  const restore = await backUp(server.db);
  await open(member, 'Jun');
  await editEvent(member, 'Judo', { title: 'Karate' });
  await expect(shown(owner, /changed Karate/)).toBeVisible();
  await button(owner, `Remove member ${names.member}`).click();
  await confirm(owner, 'Remove member');
  await expect(shown(member, 'no longer sync')).toBeVisible();
  await member.close();

  await owner.context().setOffline(true);
  await restore();
  await owner.context().setOffline(false);
  const rows = (table) => server.db.selectFrom(table).selectAll().execute();
  await expect.poll(async () => JSON.stringify(await rows('sharedEvents'))).toContain('Karate');
  await expect.poll(() => rows('members')).toHaveLength(1);
  expect(link).not.toContain((await rows('familyGroups'))[0].inviteCode);
});

test('the family’s timetable is marked in lists, and told from one of the same name', async ({
  family: { member },
}) => {
  await openFromMenu(member, 'Timetables');
  await button(member, 'More for My timetable').click();
  await member
    .getByRole('dialog')
    .getByRole('button')
    .filter({ hasText: /Rename|Edit/ })
    .click();
  await field(member, 'Name').fill('Jun');
  await button(member, 'Save').click();
  await expect(member.getByRole('radio', { name: /^Jun/ })).toHaveText([
    /^Jun2 events · Shared/,
    /^Jun \(2\)/,
  ]);
  await openFromMenu(member, 'Week');
  await member.getByRole('button', { name: /^Mina,/ }).click();
  await expect(member.getByRole('dialog').getByText('Shared')).toHaveCount(2);
});

test('what a member chose to be reminded of, and to leave out of a code, outlasts signing out', async ({
  family: { member, names },
}) => {
  await open(member, 'Jun');
  await member.getByRole('checkbox', { name: 'Mina' }).click();
  await button(member, 'Done').click();
  await button(member, 'Share by QR code').click();
  await member.getByRole('button', { name: /^Subjects/ }).click();
  await member.getByRole('checkbox', { name: 'Judo' }).click();
  await button(member, 'Done').click();
  await button(member, 'Back').click();

  await openFromMenu(member, 'Settings');
  await member.getByRole('button', { name: 'Sign out' }).click();
  await confirm(member, 'Sign out');
  await expect.poll(() => sharing(member)).toEqual([]);
  await member.reload();
  await openFromMenu(member, 'Family');
  await button(member, 'Sign in').click();
  await submitCredentials(member, 'Sign in', names.member);
  await open(member, 'Jun');
  await button(member, 'Share by QR code').click();
  const { events } = decodeShareLink(await copiedText(member, button(member, 'Copy link')));
  expect(events.map(({ title }) => title)).toEqual(['Swimming']);
  await button(member, 'Back').click();
  await openFromMenu(member, 'Reminders');
  await expect(member.getByRole('switch', { name: /^Jun/ })).toBeChecked();
  await expect(member.getByRole('switch', { name: /^Mina/ })).not.toBeChecked();
});
