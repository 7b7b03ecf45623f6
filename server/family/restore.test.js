import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NEWEST_FORMAT, applyEdit, createSyncSession, startReplica } from '#core';
import { backUp } from '../testing/backup.js';
import { addFamily, lesson, sendOp } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const REQUEST_MS = 400;

/**
 * A device whose requests are slow to arrive, on a clock that only the test moves. Its own is
 * `lead` ahead. `onReply` sees each acknowledgement first, and may lose it.
 */
async function slowDevice(t) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const running = await startTestServer(t);
  const events = ['maths', 'art'].map((id) => lesson(id, { updatedAt: '2020-01-01T00:00:00Z' }));
  const { owner, members, read } = await addFamily(running, { events });
  const [socket, relative] = [await owner.connect(), await members[0].connect()];
  const device = { lead: 0, onReply() {} };
  const now = () => new Date(Date.now() + device.lead);
  const context = () => ({ uid: owner.uid, newId: randomUUID, now: now() });
  let replica = startReplica(await read('?since=0'), context());

  const session = createSyncSession(
    {
      now,
      newId: randomUUID,
      read: () => replica,
      write: (timetable) => (replica = timetable),
    },
    {
      format: () => NEWEST_FORMAT,
      fetchTimetable(since) {
        t.mock.timers.tick(REQUEST_MS);
        return read(`?since=${since}`);
      },
      async send({ type, ...message }) {
        const reply = await socket.emitWithAck(type, message);
        device.onReply(reply);
        return reply;
      },
    },
  );
  function rename(title, ...ids) {
    const changes = { [replica.id]: { update: ids.map((id) => ({ id, title })) } };
    [replica] = applyEdit([replica], { changes }, context()).timetables;
    return session.flush();
  }
  function hangUp() {
    device.onReply = () => {};
    session.setOnline(false);
    throw new Error('The connection was lost.');
  }
  const titles = async () => (await read()).events.map(({ title }) => title);
  const restore = await backUp(running.server.db);
  return { device, session, relative, rename, hangUp, restore, titles };
}

const FAST_CLOCKS = {
  async 'less than a request takes'({ device, session, rename, hangUp }) {
    device.lead = 250;
    await session.setOnline(true);
    device.onReply = hangUp;
    await rename('Replaced', 'maths');
  },
  async 'ten seconds since it went offline'({ device, session, rename, hangUp }) {
    device.lead = 10_000;
    await rename('Replaced', 'maths');
    device.onReply = hangUp;
    await session.setOnline(true);
  },
};

for (const [by, editUnanswered] of Object.entries(FAST_CLOCKS)) {
  test(`a replaced edit does not return with a restore, from a clock ahead by ${by}`, async (t) => {
    const family = await slowDevice(t);
    await editUnanswered(family);
    t.mock.timers.tick(10);
    const later = { id: 'maths', title: 'Later', updatedAt: new Date().toISOString() };
    await sendOp(family.relative, 'event:upsert', later);

    t.mock.timers.tick(20_000);
    await family.restore();
    await sendOp(family.relative, 'event:upsert', later);
    await family.session.setOnline(true);
    assert.deepEqual(await family.titles(), ['art', 'Later']);
  });
}

test('an edit acknowledged as the server went down is sent again to its backup', async (t) => {
  const { device, session, rename, hangUp, restore, titles } = await slowDevice(t);
  await session.setOnline(true);
  device.onReply = ({ event }) => event.id === 'maths' && hangUp();
  await rename('Kept', 'art', 'maths');
  await restore();
  // The app comes to the front before its socket has reconnected.
  await session.fetchNow();
  await session.setOnline(true);
  assert.deepEqual(await titles(), ['Kept', 'Kept']);
});
