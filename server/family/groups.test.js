import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addFamily, addPerson, lesson, nextMessage, sendOp } from '../testing/people.js';
import { repeat } from '../testing/photos.js';
import { startRacingServer } from '../testing/startRacingServer.js';
import { startTestServer } from '../testing/startTestServer.js';
import { readTimetable } from './timetables.js';

const outcome = ({ status, error }) => [status, error];
const join = (person, { inviteCode }) => person.call('POST /groups/join', { inviteCode });

test('creating takes the purchase and a valid timetable, and works once', async (t) => {
  const { call, uid } = await addPerson(await startTestServer(t));
  const create = (...events) =>
    call('POST /groups', { name: '김\0家', timetable: { id: 'term', name: 'Mina', events } });
  assert.deepEqual(outcome(await create()), [403, 'purchaseNeeded']);
  await call('POST /entitlement/verify', { receipt: 'local-test-receipt' });
  assert.equal((await create(lesson('a', { endMin: 1 }))).status, 400);
  assert.equal((await create(lesson('a'), lesson('a'))).status, 400);

  const replies = await repeat(3, () => create(lesson('a', { title: '音楽\0🎻' })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  const group = replies.find(({ id }) => id);
  assert.deepEqual([group.ownerUid, group.memberUids, group.timetableId], [uid, [uid], 'term']);
  assert.match(group.inviteCode, /^[\w-]{22}$/);
  const { familyGroupId, events } = await call(`GET /groups/${group.id}/timetable`);
  assert.deepEqual([familyGroupId, events[0].id, events[0].title], [group.id, 'a', '音楽\0🎻']);
});

test('ten fit, the owner included, however many join at once', async (t) => {
  const running = await startTestServer(t);
  const { group, owner } = await addFamily(running, { size: 1 });
  const replies = await repeat(12, async () => join(await addPerson(running), group));
  assert.equal(replies.filter(({ error }) => error === 'groupFull').length, 3);
  assert.equal((await join(owner, group)).memberUids.length, 10);
});

test('a person is in one group at a time, and a new link ends the old', async (t) => {
  const running = await startTestServer(t);
  const { group, owner, members } = await addFamily(running);
  const other = await addFamily(running);
  assert.deepEqual(outcome(await join(members[0], other.group)), [409, 'inAnotherGroup']);
  const leave = ({ call, uid }) => call(`DELETE /groups/${group.id}/members/${uid}`);
  assert.deepEqual(outcome(await leave(owner)), [409, 'ownerCannotLeave']);
  const told = nextMessage(await owner.connect(), 'group:changed');
  await leave(members[0]);
  await told;

  const renewed = await owner.call(`POST /groups/${group.id}/regenerate`);
  assert.deepEqual(outcome(await join(members[0], group)), [404, 'inviteExpired']);
  assert.deepEqual((await join(members[0], renewed)).memberUids, [owner.uid, members[0].uid]);
});

test('a socket opened before joining hears edits, until the group is deleted with its events', async (t) => {
  const running = await startTestServer(t);
  const { group, owner } = await addFamily(running);
  const late = await addPerson(running);
  const socket = await late.connect();
  await join(late, group);
  const heard = nextMessage(socket, 'event:upsert');
  await sendOp(await owner.connect(), 'event:upsert', { id: 'maths', title: 'Art' });
  assert.equal((await heard).event.title, 'Art');

  const cut = nextMessage(socket, 'disconnect');
  await owner.call(`DELETE /groups/${group.id}`);
  await cut;
  assert.deepEqual(await running.server.db.selectFrom('sharedEvents').selectAll().execute(), []);
});

test('a group that is deleted while it is being read is refused, and not given as empty', async (t) => {
  const running = await startRacingServer(t);
  const { db } = running.server;
  const { group, owner } = await addFamily(running);
  const deleting = running.interrupted(() => owner.call(`DELETE /groups/${group.id}`));
  await assert.rejects(readTimetable(deleting, group), { code: 'notMember' });
  await assert.rejects(readTimetable(db, group), { code: 'notMember' });
});
