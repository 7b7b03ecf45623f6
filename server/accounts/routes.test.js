import assert from 'node:assert/strict';
import { createHook } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { addFamily, addPerson, caller, connect, nextMessage, sendOp } from '../testing/people.js';
import { photoSender, repeat } from '../testing/photos.js';
import { startRacingServer } from '../testing/startRacingServer.js';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';
import { until } from '../testing/until.js';
import { signIn } from './accounts.js';

const MINA = { username: '미나Kim', password: 'correct horse' };
const receipt = 'local-test-receipt';
const outcome = ({ status, error }) => [status, error];
const accountOf = (url, { token }) => caller(url, token)('GET /auth/account');

test('signing up, in and out, with no secret stored or logged', async (t) => {
  const { url, server, logs } = await startTestServer(t);
  const call = caller(url);
  const first = await call('POST /auth/signup', MINA);
  const again = await call('POST /auth/signup', { ...MINA, username: ' 미나kim' });
  assert.deepEqual(outcome(again), [409, 'usernameTaken']);
  for (const bad of [{ password: 'short' }, { username: 'a b' }, { username: ['x'] }]) {
    assert.deepEqual(outcome(await call('POST /auth/signup', { ...MINA, ...bad })), [
      400,
      'badRequest',
    ]);
  }
  for (const wrong of [{ password: 'x' }, { username: 'nobody' }]) {
    const reply = await call('POST /auth/signin', { ...MINA, ...wrong });
    assert.deepEqual(outcome(reply), [401, 'wrongPassword']);
  }
  const second = await call('POST /auth/signin', { ...MINA, username: '미나KIM' });
  assert.equal(second.uid, first.uid);

  const rows = ['accounts', 'sessions'].map((table) =>
    server.db.selectFrom(table).selectAll().execute(),
  );
  const kept = JSON.stringify([await Promise.all(rows), logs]);
  for (const secret of [MINA.password, first.token, first.recoveryCode])
    assert.ok(!kept.includes(secret));

  const cut = nextMessage(await connect(url, second.token), 'disconnect');
  await caller(url, second.token)('POST /auth/signout');
  await cut;
  assert.deepEqual(outcome(await accountOf(url, second)), [401, 'unauthorized']);
  assert.equal((await accountOf(url, first)).username, MINA.username);
});

test('a token in use is renewed, and an idle one expires', async (t) => {
  const running = await startTestServer(t);
  const { db } = running.server;
  const person = await addPerson(running);
  const expireIn = (ms) =>
    db
      .updateTable('sessions')
      .set({ expiresAt: new Date(Date.now() + ms).toISOString() })
      .execute();
  await expireIn(60_000);
  await person.call('GET /auth/account');
  const { expiresAt } = await db.selectFrom('sessions').selectAll().executeTakeFirst();
  assert.ok(Date.parse(expiresAt) > Date.now() + 80 * 86_400_000);
  await expireIn(-1);
  assert.equal((await person.call('GET /auth/account')).status, 401);
  await assert.rejects(person.connect(), /unauthorized/);
});

test('a recovery code works once, sets the password and ends other sessions', async (t) => {
  const { url } = await startTestServer(t);
  const call = caller(url);
  const first = await call('POST /auth/signup', MINA);
  const fresh = { ...MINA, password: 'a new password' };
  const form = { ...fresh, recoveryCode: first.recoveryCode.toLowerCase().replaceAll('-', ' ') };
  const recovered = await call('POST /auth/recover', form);
  assert.notEqual(recovered.recoveryCode, first.recoveryCode);
  assert.equal((await accountOf(url, recovered)).uid, first.uid);
  assert.equal((await accountOf(url, first)).status, 401);
  assert.deepEqual(outcome(await call('POST /auth/recover', form)), [401, 'wrongRecoveryCode']);
  assert.equal((await call('POST /auth/signin', MINA)).status, 401);
  assert.equal((await call('POST /auth/signin', fresh)).status, 200);
});

test('a password that is replaced or deleted while it is being checked opens nothing', async (t) => {
  const { url, interrupted } = await startRacingServer(t);
  const { recoveryCode } = await caller(url)('POST /auth/signup', MINA);
  const fresh = { ...MINA, password: 'a new password' };
  const refused = { statusCode: 401, code: 'wrongPassword' };
  let token;

  const recovering = interrupted(async () => {
    ({ token } = await caller(url)('POST /auth/recover', { ...fresh, recoveryCode }));
  });
  await assert.rejects(signIn(recovering, MINA), refused);
  const deleting = interrupted(() => caller(url, token)('DELETE /auth/account', fresh));
  await assert.rejects(signIn(deleting, fresh), refused);
});

test('deleting an account takes its password, and takes its group along', async (t) => {
  const running = await startTestServer(t);
  const { token } = await caller(running.url)('POST /auth/signup', MINA);
  const call = caller(running.url, token);
  await call('POST /entitlement/verify', { receipt });
  const { inviteCode } = await call('POST /groups', { name: 'Kims', timetable: { name: 'Mina' } });
  const member = await addPerson(running);
  await member.call('POST /groups/join', { inviteCode });
  const cut = nextMessage(await member.connect(), 'disconnect');

  assert.deepEqual(outcome(await call('DELETE /auth/account', { password: 'x' })), [
    403,
    'wrongPassword',
  ]);
  assert.equal((await call('DELETE /auth/account', MINA)).status, 200);
  await cut;
  assert.equal((await call('GET /auth/account')).status, 401);
  assert.equal((await member.call('GET /auth/account')).group, null);
});

test('guessing a password or an invite code is cut off after ten tries', async (t) => {
  const running = await startTestServer(t, { env: { RATE_LIMITS: 'on' } });
  const person = await addPerson(running);
  const guesses = [
    () => caller(running.url)('POST /auth/signin', MINA),
    () => person.call('POST /groups/join', { inviteCode: randomUUID() }),
  ];
  for (const guess of guesses) {
    const replies = await repeat(12, guess);
    assert.equal(replies.filter(({ error }) => error === 'rateLimited').length, 2);
  }
  const checking = await person.call('POST /groups/check-invite', { inviteCode: randomUUID() });
  assert.equal(checking.error, 'rateLimited');
  const other = await caller(running.url)('POST /auth/signin', { ...MINA, username: 'other' });
  assert.equal(other.status, 401);
});

test('a receipt is honoured only where test purchases are on, and a bad one changes nothing', async (t) => {
  const { call } = await addPerson(await startTestServer(t));
  assert.equal((await call('POST /entitlement/verify', { receipt })).purchased, true);
  assert.equal((await call('POST /entitlement/verify', { receipt: 'made-up' })).purchased, false);
  assert.equal((await call('GET /auth/account')).purchased, true);

  const other = await addPerson(await startTestServer(t, { env: { TEST_PURCHASES: 'off' } }));
  assert.equal((await other.call('POST /entitlement/verify', { receipt })).purchased, false);
});

test('photo counts merge once at sign-in, and no change of account gives fresh reads', async (t) => {
  const { url } = await startTestServer(t);
  const [phone, tablet] = [randomUUID(), randomUUID()];
  const from = (installId) => caller(url, null, { 'x-install-id': installId });
  await repeat(2, photoSender(url, phone));
  await photoSender(url, tablet)();
  await from(phone)('POST /auth/signup', MINA);
  await from(tablet)('POST /auth/signin', MINA);
  const session = await from(tablet)('POST /auth/signin', MINA);
  assert.equal((await accountOf(url, session)).photoReads, 3);

  const headers = { authorization: `Bearer ${session.token}` };
  assert.equal((await photoSender(url, phone)({ headers })).used, 4);
  const second = await from(phone)('POST /auth/signup', { ...MINA, username: 'second' });
  assert.equal((await accountOf(url, second)).photoReads, 3);
  assert.equal((await photoSender(url, phone)()).used, 4);

  await caller(url, session.token)('POST /entitlement/verify', { receipt });
  const { used, limit } = await photoSender(url, null)({ headers });
  assert.deepEqual([used, limit], [5, 50]);
  assert.equal((await photoSender(url)({ headers: { authorization: 'Bearer old' } })).status, 401);
});

test('no reply of the API may be cached', async (t) => {
  const { url } = await startTestServer(t);
  const { token } = await caller(url)('POST /auth/signup', MINA);
  const headers = { authorization: `Bearer ${token}` };
  const reply = await fetch(`${url}/auth/account`, { headers });
  assert.deepEqual([reply.status, reply.headers.get('cache-control')], [200, 'no-store']);
});

test('a demo honours a test receipt only from this machine, and one counts only while it would', async (t) => {
  const running = await startTestServer(t, { env: { TEST_PURCHASES: '' }, isDemo: true });
  const { call, token } = await addPerson(running);
  const forwarded = caller(running.url, token, { 'x-forwarded-for': '192.0.2.1' });
  assert.equal((await forwarded('POST /entitlement/verify', { receipt })).purchased, false);
  assert.equal((await call('POST /entitlement/verify', { receipt })).purchased, true);
  const form = { name: 'Kims', timetable: { name: 'Mina' } };
  assert.equal((await forwarded('POST /groups', form)).error, 'purchaseNeeded');

  const { id } = await call('POST /groups', form);
  const { purchased, group } = await forwarded('GET /auth/account');
  assert.deepEqual([purchased, group.id], [false, id]);
  assert.equal((await forwarded(`GET /groups/${id}/timetable`)).name, 'Mina');
  const { json } = await running.server.inject({
    url: '/auth/account',
    headers: { host: 'timetable.example', authorization: `Bearer ${token}` },
  });
  assert.equal(json().purchased, false);
});

test('the password gives a new password, which ends other sessions, or a new recovery code', async (t) => {
  const { url } = await startTestServer(t);
  const other = await caller(url)('POST /auth/signup', MINA);
  const call = caller(url, (await caller(url)('POST /auth/signin', MINA)).token);
  const fresh = { ...MINA, password: 'a new password' };
  for (const route of ['POST /auth/password', 'POST /auth/recovery-code']) {
    const reply = await call(route, { password: 'wrong', newPassword: fresh.password });
    assert.deepEqual(outcome(reply), [403, 'wrongPassword']);
  }
  const cut = nextMessage(await connect(url, other.token), 'disconnect');
  await call('POST /auth/password', { ...MINA, newPassword: fresh.password });
  await cut;
  assert.equal((await accountOf(url, other)).status, 401);

  const { recoveryCode } = await call('POST /auth/recovery-code', fresh);
  const recover = (code) => caller(url)('POST /auth/recover', { ...MINA, recoveryCode: code });
  assert.equal((await recover(other.recoveryCode)).status, 401);
  assert.equal((await recover(recoveryCode)).status, 200);
});

test('a username that normalising stretches past the limit is refused', async (t) => {
  const call = caller((await startTestServer(t)).url);
  const reply = await call('POST /auth/signup', { ...MINA, username: '㍿'.repeat(20) });
  assert.match(reply.message, /username: tooLong/);
});

test('a deleted account leaves neither its id nor its group’s name behind', async (t) => {
  const folder = temporaryFolder(t);
  const env = process.env.TEST_DATABASE_URL ? {} : { DATA_DIR: folder };
  const running = await startTestServer(t, { env });
  const { token, uid } = await caller(running.url)('POST /auth/signup', MINA);
  const call = caller(running.url, token);
  const { group, read } = await addFamily(running, { size: 1 });
  await call('POST /groups/join', group);
  const socket = await connect(running.url, token);
  await sendOp(socket, 'event:upsert', { id: 'maths', title: 'Algebra' });
  await sendOp(socket, 'timetable:update', { name: 'Spring' });
  await call(`DELETE /groups/${group.id}/members/${uid}`);
  await call('POST /entitlement/verify', { receipt });
  await call('POST /groups', { name: 'The Secret Ones', timetable: { name: 'Mina' } });
  await call('DELETE /auth/account', MINA);

  const { db } = running.server;
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const files = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
  for (const trace of [uid, 'The Secret Ones']) {
    assert.ok(![JSON.stringify(rows), ...files].some((text) => text.includes(trace)), trace);
  }
  assert.equal((await read()).events[0].title, 'Algebra');
});

test('thirty sign-ups leave threads free, so the page and /health answer ahead of them', async (t) => {
  const webRoot = temporaryFolder(t);
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  const { url } = await startTestServer(t, { webRoot, env: { RATE_LIMITS: 'on' } });
  const hashing = new Set();
  let mostAtOnce = 0;
  const hook = createHook({
    init(id, type) {
      if (type === 'SCRYPTREQUEST') mostAtOnce = Math.max(mostAtOnce, hashing.add(id).size);
    },
    before: (id) => hashing.delete(id),
  }).enable();
  t.after(() => hook.disable());

  const answered = [];
  const note = (name) => (reply) => answered.push(`${name} ${reply.status}`);
  const signUps = repeat(30, () =>
    caller(url)('POST /auth/signup', { ...MINA, username: randomUUID() }).then(note('signup')),
  );
  await until(() => answered.length);
  await Promise.all(['/', '/health'].map((path) => fetch(url + path).then(note('other'))));
  await signUps;
  assert.equal(mostAtOnce, 2);
  assert.equal(answered.filter((each) => each.endsWith(' 200')).length, 32);
  // Queued behind every hash, the page would come among the last four.
  assert.deepEqual(answered.slice(-8), Array(8).fill('signup 200'));
});
