import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { FORMAT_HEADER, NEWEST_FORMAT } from '#core';
import { startSession } from '../accounts/sessions.js';

export const lesson = (id, fields) => ({
  id,
  title: id,
  day: 1,
  startMin: 540,
  endMin: 600,
  ...fields,
});

/** `call('POST /path', body)` gives the parsed reply with its `status`. */
export const caller = (url, token, headers) => async (route, body) => {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
};

/** The headers of today's app. `caller` alone names no format, like release 0.1.1. */
export const CURRENT = { [FORMAT_HEADER]: NEWEST_FORMAT };

export const openSocket = (url, token, options) =>
  io(url, {
    auth: { token, format: NEWEST_FORMAT },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });

/** A connected socket, or a rejection with the server's reason. */
export function connect(url, token, options) {
  const socket = openSocket(url, token, options);
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket)).on('connect_error', reject);
  });
}

export const nextMessage = async (socket, name) => (await once(socket, name))[0];

/** Sends `fields` as one op and gives its acknowledgement. `opId`, `timetableId` and `updatedAt` are optional. */
export function sendOp(socket, type, { opId = randomUUID(), timetableId, ...fields }) {
  const part = type.split(':')[0];
  const edit = { updatedAt: new Date().toISOString(), ...fields };
  return socket.emitWithAck(type, { opId, timetableId, [part]: edit });
}

/** A signed-in account, written straight to the database because hashing a password is slow. */
export async function addPerson({ server, url }, { purchaseId = null } = {}) {
  const uid = randomUUID();
  const names = { uid, username: uid, usernameKey: uid };
  const account = { ...names, passwordHash: '', recoveryHash: '', purchaseId };
  await server.db.insertInto('accounts').values(account).execute();
  const token = await startSession(server.db, uid);
  return {
    uid,
    token,
    call: caller(url, token, CURRENT),
    connect: (to = url) => connect(to, token),
  };
}

/** An owner and `size - 1` members in a group that shares `events`. */
export async function addFamily(running, { size = 2, events = [lesson('maths')] } = {}) {
  const owner = await addPerson(running, { purchaseId: 'bought' });
  const timetable = { name: 'Mina', updatedAt: '2020-01-01T00:00:00Z', events };
  const group = await owner.call('POST /groups', { name: 'The Kims', timetable });
  const members = [];
  while (members.length < size - 1) {
    const member = await addPerson(running);
    await member.call('POST /groups/join', { inviteCode: group.inviteCode });
    members.push(member);
  }
  const read = (query = '') => owner.call(`GET /groups/${group.id}/timetable${query}`);
  return { group, owner, members, read };
}
