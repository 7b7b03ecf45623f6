import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { NEWEST_FORMAT, SYNC_MESSAGES, applyEdit, createSyncSession, startReplica } from '#core';
import { CURRENT, caller, openSocket } from './people.js';

const FAULT_RATE = 0.08;

/**
 * The app's own outbox and sync session on a real socket, with a wrong clock and a bad line.
 * `world` is `{ url, isRough, chance(), acknowledged }`; the last collects `{ op, sentAt, ackedAt }`.
 */
export function simulatedDevice(world, { uid, token }, snapshot, clockError) {
  const now = () => new Date(Date.now() + clockError);
  const fault = () => world.isRough && world.chance() < FAULT_RATE;
  const context = () => ({ uid, newId: randomUUID, now: now(), purchased: true });
  const firstSent = new Map();
  let stored = JSON.stringify(startReplica(snapshot, context()));
  let running = null;

  const read = () => JSON.parse(stored);
  const write = (timetable) => (stored = JSON.stringify(timetable));

  async function send(socket, op) {
    const { type, ...message } = op;
    if (!firstSent.has(op.opId)) firstSent.set(op.opId, Date.now());
    if (fault()) throw new Error('The message was lost.');
    if (fault()) socket.emit(type, message);
    const reply = await socket.timeout(10_000).emitWithAck(type, message);
    if (fault()) throw new Error('The acknowledgement was lost.');
    if (reply.ok)
      world.acknowledged.push({ op, sentAt: firstSent.get(op.opId), ackedAt: Date.now() });
    return reply;
  }

  async function fetchTimetable(since) {
    const route = `GET /groups/${snapshot.familyGroupId}/timetable?since=${since}`;
    const { status, ...timetable } = await caller(world.url, token, CURRENT)(route);
    if (status !== 200 || fault()) throw new Error('The reply was lost.');
    return timetable;
  }

  function stop() {
    running?.socket.close();
    running?.session.setOnline(false);
    running = null;
  }

  /** A restart keeps nothing but what was stored. Resolves once connected and in step. */
  function start() {
    stop();
    const socket = openSocket(world.url, token);
    const session = createSyncSession(
      {
        read: () => running?.socket === socket && read(),
        write,
        now,
        newId: randomUUID,
        pause: () => sleep(2),
        onRefused: (op, code) => world.refused.push({ op, code }),
      },
      { send: (op) => send(socket, op), fetchTimetable, format: () => NEWEST_FORMAT },
    );
    running = { socket, session };
    for (const type of Object.keys(SYNC_MESSAGES)) {
      socket.on(type, (broadcast) => {
        const times = fault() ? 0 : 1 + Number(fault());
        for (let time = 0; time < times; time++) session.receive([{ ...broadcast, type }]);
      });
    }
    socket.on('disconnect', () => session.setOnline(false));
    return new Promise((resolve) => socket.on('connect', () => resolve(session.setOnline(true))));
  }

  function edit(change) {
    write(applyEdit([read()], { changes: { [snapshot.id]: change } }, context()).timetables[0]);
    running?.session.flush();
  }

  return { read, edit, start, stop };
}
