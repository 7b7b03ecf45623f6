import { startTestServer } from '../server/testing/startTestServer.js';
import {
  addEvent,
  blocks,
  button,
  choose,
  field,
  openApp,
  openFromMenu,
  shown,
  storedTimetables,
} from './support/app.js';
import {
  PASSWORD,
  block,
  confirm,
  editEvent,
  newName,
  signUp,
  submitCredentials,
  test,
} from './support/family.js';
import { expect } from './support/test.js';

const badge = (page) => shown(page, 'Pending sync');
const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const storedMina = async (page) =>
  (await storedTimetables(page)).filter(({ name }) => name === 'Mina');

test('an edit shows on the other phone, also one made offline (checks 10 and 11)', async ({
  family: { owner, member },
}) => {
  await editEvent(owner, 'Maths', { title: 'Algebra' });
  await expect(block(member, 'Algebra')).toBeVisible({ timeout: 3000 });

  await setOffline(member, true);
  await editEvent(member, 'Algebra', { title: 'Geometry', start: '09:45' });
  await editEvent(member, 'Art', { title: 'Drawing' });
  await expect(badge(member)).toBeVisible();
  await editEvent(owner, 'Algebra', { end: '09:30' });
  await block(owner, 'Art').click();
  await button(owner, 'Delete').click();
  await confirm(owner, 'Every Tuesday');
  await expect(badge(owner)).toBeHidden();
  await expect(block(owner, 'Geometry')).toBeHidden();

  await setOffline(member, false);
  await expect(block(owner, 'Geometry')).toBeVisible();
  await expect(badge(member)).toBeHidden();
  for (const page of [owner, member]) {
    await expect(blocks(page)).toHaveCount(1);
    await expect
      .poll(() => storedMina(page))
      .toMatchObject([{ events: [{ startMin: 540, endMin: 570 }] }]);
  }
  await openFromMenu(member, 'Reminders');
  await expect(shown(member, 'Last synced')).toBeVisible();
});

test('edits from two offline tabs all arrive after a restart', async ({
  family: { owner, member },
}) => {
  const context = member.context();
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(block(tab, 'Art')).toBeVisible();
  await context.setOffline(true);
  await editEvent(member, 'Maths', { title: 'Algebra' });
  await editEvent(tab, 'Art', { title: 'Drawing' });
  await expect.poll(async () => (await storedMina(tab))[0].sync.outbox).toHaveLength(2);
  await Promise.all([member.close(), tab.close()]);

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect(blocks(owner)).toHaveText([/Algebra/, /Drawing/]);
});

test('someone removed while offline keeps a copy, and the old link has expired', async ({
  family: { owner, member, names, link },
}) => {
  await member.goto(link);
  await expect(shown(member, 'already joined')).toBeVisible();
  await button(member, 'Open timetable').click();
  await setOffline(member, true);
  await editEvent(member, 'Art', { title: 'Drawing' });
  await openFromMenu(owner, 'Family');
  await button(owner, `Remove member ${names.member}`).click();
  await confirm(owner, 'Remove member');
  await expect(owner.getByTestId('invite-link')).not.toHaveText(link);

  await setOffline(member, false);
  await expect(shown(member, 'no longer syncs')).toBeVisible();
  await expect(blocks(member)).toHaveText([/Maths/, /Drawing/]);
  await expect(badge(member)).toBeHidden();
  await expect.poll(() => storedMina(member)).toMatchObject([{ familyGroupId: null }]);

  await openFromMenu(member, 'Family');
  await button(member, 'Join with link').click();
  await field(member, 'Invite link').fill(`Come in: ${link}`);
  await button(member, 'Continue').click();
  await expect(shown(member, 'Invite expired')).toBeVisible();

  await button(member, 'Paste another link').click();
  await field(member, 'Invite link').fill(link);
  await setOffline(member, true);
  await button(member, 'Continue').click();
  await button(member, 'Join').click();
  await expect(shown(member, 'You are offline')).toBeVisible();
  await setOffline(member, false);
  await button(member, 'Join').click();
  await expect(shown(member, 'Invite expired')).toBeVisible();
  await expect(button(member, 'Join').or(shown(member, 'You are invited'))).toBeHidden();
});

test('deleting the shared timetable ends the group, and everyone keeps the events', async ({
  family: { owner, member },
}) => {
  await openFromMenu(owner, 'Timetables');
  await button(owner, 'More for Mina').click();
  await choose(owner, 'Delete group');
  await confirm(owner, 'Delete group');
  for (const page of [owner, member]) {
    await expect
      .poll(() => storedMina(page))
      .toMatchObject([{ familyGroupId: null, events: [{}, {}] }]);
  }
});

test('signing out warns of pending edits, which go out at the next sign-in', async ({
  family: { owner, member, names },
}) => {
  await setOffline(member, true);
  await editEvent(member, 'Art', { title: 'Drawing' });
  await openFromMenu(member, 'Settings');
  await member.getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(member, 'have not reached your family')).toBeVisible();
  await confirm(member, 'Sign out');
  await setOffline(member, false);
  await button(member, 'Sign in').click();
  await submitCredentials(member, 'Sign in', names.member, 'not my password');
  await expect(shown(member, 'password is wrong')).toBeVisible();
  await expect(block(owner, 'Art')).toBeVisible();
  await submitCredentials(member, 'Sign in', names.member);
  await expect(block(owner, 'Drawing')).toBeVisible();
});

test('a lost session leads to sign-in, and an account can be recovered and deleted', async ({
  page,
}) => {
  const username = newName('dad');
  await openApp(page, { timetables: [{ name: 'Mina' }], entitlement: { purchased: true } });
  await openFromMenu(page, 'Settings');
  await button(page, 'Sign in').click();
  const verified = page.waitForResponse('**/entitlement/verify');
  const recoveryCode = await signUp(page, username);
  expect((await (await verified).json()).purchased).toBe(true);

  await page.evaluate(() => localStorage.setItem('weekly-timetable-token', 'expired'));
  await page.reload();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Username').fill(username);
  await field(page, 'Recovery code').fill(recoveryCode);
  await field(page, 'New password').fill(`new ${PASSWORD}`);
  await button(page, 'Reset password').click();
  await button(page, 'I have saved it').click();

  await openFromMenu(page, 'Settings');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(`new ${PASSWORD}`);
  await button(page, 'Delete account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedMina(page)).toHaveLength(1);
});

test('signed out, only anonymous counts leave the device, until they are turned off (check 12)', async ({
  page,
}) => {
  let stop;
  const { server, url } = await startTestServer({ after: (action) => (stop = action) });
  const calls = [];
  page.on('websocket', (socket) => calls.push(socket.url()));
  page.on('request', (request) => {
    if (!['xhr', 'fetch'].includes(request.resourceType())) return;
    const { authorization = '', 'x-install-id': installId = '' } = request.headers();
    calls.push(request.url().replace(url, '') + request.postData() + authorization + installId);
  });
  await openApp(page, { url, timetables: [{ name: 'Mine' }] });
  await addEvent(page, { title: 'Secret' });
  await openFromMenu(page, 'Family');
  await openFromMenu(page, 'Settings');
  await page.getByRole('switch', { name: 'Share anonymous usage counts' }).click();
  await openFromMenu(page, 'Week');
  await addEvent(page, { title: 'Private' });
  await expect(blocks(page)).toHaveCount(2);

  expect(calls).toEqual(['/stats{"event":"app_opened"}', '/stats{"event":"timetable_edited"}']);
  for (const table of ['accounts', 'familyGroups', 'sharedEvents']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  await stop();
});
