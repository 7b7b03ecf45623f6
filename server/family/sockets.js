import fastq from 'fastq';
import { Server } from 'socket.io';
import { FORMATS, GROUP_CHANGED, SYNC_MESSAGES } from '#core';
import { findSession } from '../accounts/sessions.js';
import { batchedTransactions } from '../database/batchedTransactions.js';
import { sweepDaily } from '../database/expiry.js';
import { Refusal, asRefusal, checked } from '../http/errors.js';
import { applyOp } from './applyOp.js';
import { joinServers } from './joinServers.js';

/** The app splits its ops to fit. A message over this ends its connection. */
const MESSAGE_BYTES = 64 * 1024;
/** The app has at most 100 ops in flight. */
const MOST_WAITING = 500;

// Broadcasts go to the sessions that the database names, so no room has to follow a group's members.
// A socket is in its session's room for each format that it reads.
const sessionRoom = (tokenHash, format = FORMATS[0]) => `session:${tokenHash}:${format}`;
const accountRoom = (uid) => `account:${uid}`;

function serve(socket, { io, transact, log }) {
  const { session } = socket;
  const formats = FORMATS.slice(0, FORMATS.indexOf(session.format ?? FORMATS[0]) + 1);
  socket.join(formats.map((format) => sessionRoom(session.tokenHash, format)));
  socket.join(accountRoom(session.uid));

  function broadcast(type, result, { listeners, format, hasNewFormat }) {
    const readersOf = (needed) => io.to(listeners.map((hash) => sessionRoom(hash, needed)));
    readersOf(format).emit(type, result);
    if (hasNewFormat) readersOf(FORMATS[0]).emit(GROUP_CHANGED);
  }

  const inOrder = fastq.promise(async ({ type, payload }) => {
    const message = checked(SYNC_MESSAGES[type], payload);
    const { result, audience } = await transact((db) => applyOp(db, session, type, message));
    if (audience) broadcast(type, result, audience);
    return { ok: true, ...result };
  }, 1);

  async function take(type, payload) {
    if (inOrder.length() < MOST_WAITING) return inOrder.push({ type, payload });
    throw new Refusal(429, 'rateLimited', 'Wait for the earlier ops to be acknowledged.');
  }

  for (const type of Object.keys(SYNC_MESSAGES)) {
    socket.on(type, async (...parts) => {
      const reply = await take(type, parts[0]).catch((error) => {
        const { code, message } = asRefusal(error, log);
        return { ok: false, error: code, message };
      });
      if (typeof parts.at(-1) === 'function') parts.at(-1)(reply);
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
  // PostgreSQL commits side by side, and there a batch would hold many groups' locks at once.
  const transact = settings.databaseUrl
    ? (task) => db.transaction().execute(task)
    : batchedTransactions(db);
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
  io.on('connection', (socket) => serve(socket, { io, transact, log }));

  // Not `io.close()`, which would also close the HTTP server under Fastify.
  server.addHook('preClose', async () => void io.engine.close());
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
