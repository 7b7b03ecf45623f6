import assert from 'node:assert/strict';
import { test } from 'node:test';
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
  'POST /groups/join',
];
const EDITS = {
  'event:upsert': { id: 'maths', title: 'Changed' },
  'event:delete': { id: 'maths' },
  'timetable:update': { name: 'Changed' },
};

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
  assert.equal((await removed.call('POST /groups/join', group)).status, 404);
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
