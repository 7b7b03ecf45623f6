import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Server } from 'socket.io';
import { FORMATS, GROUP_CHANGED, SYNC_MESSAGES } from '#core';
import { findSession } from '../accounts/sessions.js';
import { commit } from '../database/commit.js';
import { sweepDaily } from '../database/expiry.js';
import { Refusal, asRefusal, busy, checked } from '../http/errors.js';
import { applyOp } from './applyOp.js';
import { joinServers } from './joinServers.js';

/** The app splits its ops to fit. A message over this ends its connection. */
const MESSAGE_BYTES = 64 * 1024;
/** The app has at most 100 ops in flight. */
const MOST_WAITING = 500;

// Broadcasts go to the sessions that the database names, so no room has to follow a group's members.
// A socket is in its session's room, and in one more for each format that it names or that is older.
const sessionRoom = (tokenHash, format = '') => `session:${tokenHash}:${format}`;
const accountRoom = (uid) => `account:${uid}`;

function broadcast(io, type, result, { listeners, format, hasNewFormat, isFirst }) {
  const roomsFor = (needed) => listeners.map((tokenHash) => sessionRoom(tokenHash, needed));
  // Release 0.1.1 names no format, and would take any broadcast for one of the first timetable.
  io.to(roomsFor(isFirst && format === FORMATS[0] ? '' : format)).emit(type, result);
  if (hasNewFormat) io.to(roomsFor()).emit(GROUP_CHANGED);
}

function serve(socket, { io, db, work, log }) {
  const { session } = socket;
  const formats = ['', ...FORMATS.slice(0, FORMATS.indexOf(session.format) + 1)];
  socket.join(formats.map((format) => sessionRoom(session.tokenHash, format)));
  socket.join(accountRoom(session.uid));
  const inOrder = pLimit(1);

  async function apply(type, payload) {
    if (work.isClosing) throw busy();
    const message = checked(SYNC_MESSAGES[type], payload);
    const { value, saved } = await commit(db, (transaction) =>
      applyOp(transaction, session, type, message),
    );
    if (value.audience) broadcast(io, type, value.result, value.audience);
    return { result: value.result, saved };
  }

  // Only the acknowledgement waits for the disk: until then the sender keeps the op.
  async function take(type, payload) {
    if (inOrder.pendingCount >= MOST_WAITING) {
      throw new Refusal(429, 'rateLimited', 'Wait for the earlier ops to be acknowledged.');
    }
    // Other families get their turn between the ops of an import.
    const { result, saved } = await inOrder(() => apply(type, payload).finally(nextTurn));
    await saved;
    return { ok: true, ...result };
  }

  async function answer(type, parts) {
    const reply = await take(type, parts[0]).catch((error) => {
      const { code, message } = asRefusal(error, log);
      return { ok: false, error: code, message };
    });
    if (typeof parts.at(-1) === 'function') parts.at(-1)(reply);
  }

  for (const type of Object.keys(SYNC_MESSAGES)) {
    socket.on(type, (...parts) => {
      const answering = answer(type, parts).finally(() => work.unanswered.delete(answering));
      work.unanswered.add(answering);
    });
  }
}

/** Adds socket.io to the server, and gives what the routes need to reach connected devices. */
export async function openSockets(server) {
  const { db, log, settings } = server;
  const io = new Server(server.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MESSAGE_BYTES,
  });
  const leave = settings.databaseUrl && (await joinServers(io, settings.databaseUrl, log));
  await sweepDaily(server, 'appliedOps');

  io.use((socket, next) =>
    findSession(db, socket.handshake.auth.token, socket.handshake.auth.format).then(
      (session) => {
        socket.session = session;
        next();
      },
      (error) => next(new Error(asRefusal(error, log).code)),
    ),
  );
  const work = { isClosing: false, unanswered: new Set() };
  io.on('connection', (socket) => serve(socket, { io, db, work, log }));

  // Ops that have started finish, and the rest are refused, so that their devices send them again.
  server.addHook('preClose', async () => {
    work.isClosing = true;
    await Promise.all(work.unanswered);
    // Not `io.close()`, which would also close the HTTP server under Fastify.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });
  server.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await leave?.();
  });

  return {
    groupChanged: ({ memberUids }) => io.to(memberUids.map(accountRoom)).emit(GROUP_CHANGED),
    disconnectAccounts: (uids) => io.in(uids.map(accountRoom)).disconnectSockets(true),
    disconnectSession: (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(true),
  };
}
