import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { SYNC_MESSAGES } from '#core';
import {
  addFamily,
  addPerson,
  caller,
  connect,
  lesson,
  nextMessage,
  sendOp,
} from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const ROUTES = [
  { route: 'GET /groups/:id/timetable' },
  { route: 'GET /groups/:id/timetables/jun' },
  { route: 'GET /groups/:id/changes' },
  { route: 'POST /groups/:id/timetables', ownerOnly: true },
  { route: 'DELETE /groups/:id/timetables/jun', ownerOnly: true },
  { route: 'POST /groups/:id/regenerate', ownerOnly: true },
  { route: 'DELETE /groups/:id/members/:member', ownerOnly: true },
  { route: 'DELETE /groups/:id/members/:owner', ownerOnly: true },
  { route: 'DELETE /groups/:id', ownerOnly: true },
];
const FOR_ANY_ACCOUNT = [
  'POST /auth/signout',
  'POST /auth/password',
  'POST /auth/recovery-code',
  'GET /auth/account',
  'DELETE /auth/account',
  'POST /entitlement/verify',
  'POST /groups',
  'POST /groups/check-invite',
  'POST /groups/join',
];
const FOR_ANYONE = ['POST /auth/signup', 'POST /auth/signin', 'POST /auth/recover'];
const EDITS = {
  'event:upsert': { id: 'maths', title: 'Changed' },
  'event:delete': { id: 'maths' },
  'timetable:update': { name: 'Changed' },
};

test('the tables above list every route of an account or a group, and every socket event', async (t) => {
  const served = [];
  const listRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void served.push(`${method} ${url}`));
  subscribe('fastify.initialization', listRoutes);
  await startTestServer(t);
  unsubscribe('fastify.initialization', listRoutes);

  const shapes = (routes) => new Set(routes.map((route) => route.replace(/:\w+|jun/g, '*')));
  assert.deepEqual(
    shapes(served.filter((route) => /^(?!HEAD)\w+ \/(auth|entitlement|groups)/.test(route))),
    shapes([...ROUTES.map(({ route }) => route), ...FOR_ANY_ACCOUNT, ...FOR_ANYONE]),
  );
  assert.deepEqual(Object.keys(EDITS), Object.keys(SYNC_MESSAGES));
});

test('every route and socket event refuses those who may not use it', async (t) => {
  const running = await startTestServer(t);
  const { group, owner, members, read } = await addFamily(running, { size: 4 });
  const [plain, other, removed] = members;
  const timetables = `/groups/${group.id}/timetables`;
  for (const id of ['jun', 'withdrawn']) {
    await owner.call(`POST ${timetables}`, {
      timetable: { id, name: id, events: [lesson('maths')] },
    });
  }
  await sendOp(await owner.connect(), 'event:delete', { id: 'maths', timetableId: 'withdrawn' });
  await owner.call(`DELETE ${timetables}/withdrawn`);
  const cut = nextMessage(await removed.connect(), 'disconnect');
  await owner.call(`DELETE /groups/${group.id}/members/${removed.uid}`);
  assert.equal(await cut, 'io server disconnect');

  const state = () =>
    Promise.all([read(), owner.call(`GET ${timetables}/jun`), owner.call('GET /auth/account')]);
  const before = await state();
  const neighbour = (await addFamily(running)).owner;
  const outsiders = { stranger: await addPerson(running), removed, neighbour };
  const refuses = (name, route, { call }, status) =>
    t.test(`${route} refuses ${name}`, async () => {
      const path = route
        .replace(':id', group.id)
        .replace(':member', other.uid)
        .replace(':owner', owner.uid);
      assert.equal((await call(path)).status, status);
    });

  for (const route of [...ROUTES.map((row) => row.route), ...FOR_ANY_ACCOUNT]) {
    await refuses('no token', route, { call: caller(running.url) }, 401);
    await refuses('a wrong token', route, { call: caller(running.url, 'made-up') }, 401);
  }
  for (const { route, ownerOnly } of ROUTES) {
    for (const [name, person] of Object.entries(outsiders)) await refuses(name, route, person, 403);
    if (ownerOnly) await refuses('a plain member', route, plain, 403);
  }
  for (const token of [undefined, 'made-up', { not: 'text' }]) {
    await assert.rejects(connect(running.url, token), /unauthorized/);
  }
  for (const method of ['GET', 'DELETE']) {
    await refuses('a withdrawn timetable', `${method} ${timetables}/withdrawn`, owner, 404);
  }
  await refuses('the first', `DELETE ${timetables}/${group.timetableId}`, owner, 409);

  for (const [type, edit] of Object.entries(EDITS)) {
    const fields = { ...edit, updatedAt: new Date().toISOString() };
    const refusesOp = (name, person, address, error) =>
      t.test(`${type} to ${address.timetableId ?? 'the first'} refuses ${name}`, async () => {
        const message = { opId: 'op', ...address, event: fields, timetable: fields };
        assert.equal((await (await person.connect()).emitWithAck(type, message)).error, error);
      });
    for (const [name, person] of Object.entries(outsiders)) {
      for (const timetableId of [undefined, 'jun']) {
        await refusesOp(name, person, { groupId: group.id, timetableId }, 'notMember');
      }
    }
    await refusesOp(
      'a neighbour who names no group',
      neighbour,
      { timetableId: 'jun' },
      'notShared',
    );
    await refusesOp('a member', plain, { timetableId: 'withdrawn' }, 'notShared');
  }
  for (const route of ['POST /groups/check-invite', 'POST /groups/join']) {
    assert.equal((await removed.call(route, group)).error, 'inviteExpired');
  }
  const { group: current } = await owner.call('GET /auth/account');
  const answer = await outsiders.stranger.call('POST /groups/check-invite', current);
  assert.deepEqual(answer, { status: 200 });
  assert.deepEqual((await plain.call(`GET /groups/${group.id}/changes`)).changes, []);
  assert.deepEqual(await state(), before);
});

test('an edit reaches no outsider, and an expired session neither hears nor sends', async (t) => {
  const running = await startTestServer(t);
  const { owner, members } = await addFamily(running);
  const people = [members[0], await addPerson(running), (await addFamily(running)).owner];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  const heard = [];
  for (const socket of sockets)
    socket.onAny((name) => name.startsWith('event') && heard.push(name));
  const expired = running.server.db.updateTable('sessions').set({ expiresAt: '2020-01-01' });
  await expired.where('uid', '=', members[0].uid).execute();

  await sendOp(await owner.connect(), 'event:upsert', EDITS['event:upsert']);
  // Each answer comes after any broadcast to the same socket.
  const replies = await Promise.all(
    sockets.map((socket) => sendOp(socket, 'event:upsert', { id: 'new' })),
  );
  assert.deepEqual(
    replies.map(({ error }) => error),
    ['unauthorized', 'notMember', 'badRequest'],
  );
  assert.deepEqual(heard, []);
});
