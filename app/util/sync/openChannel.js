import { GROUP_CHANGED, NEWEST_FORMAT, SYNC_MESSAGES } from '@weekly-timetable/core';
import { onNetworkChange } from '../network/onNetworkChange';
import { serverSettings } from '../server';
import { tokenStore } from '../token';

const ACK_TIMEOUT_MS = 10_000;
const GATHER_MS = 30;
const RETRY_MS = 5000;

function connect(io, { onConnection, onBroadcasts, onAccountChange }) {
  const socket = io(serverSettings.url, {
    transports: ['websocket'],
    forceNew: true,
    // Closing the transport makes socket.io try again, by when the keychain may be open.
    auth: (answer) =>
      tokenStore.read().then(
        (token) => answer({ token, format: NEWEST_FORMAT }),
        () => socket.io.engine.close(),
      ),
  });
  let retryTimer;

  // An import arrives as one broadcast an event, and the week is redrawn once for all in a burst.
  const gathered = [];
  function gather(broadcast) {
    if (gathered.push(broadcast) === 1)
      setTimeout(() => onBroadcasts(gathered.splice(0)), GATHER_MS);
  }

  // socket.io reconnects by itself, except when it was the server that ended or refused it.
  function retryIfRefused() {
    if (socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), RETRY_MS);
    onAccountChange();
  }

  socket.on('connect', () => onConnection(true));
  socket.on('connect_error', () => {
    onConnection(false);
    retryIfRefused();
  });
  socket.on('disconnect', (reason) => {
    onConnection(false);
    if (reason === 'io server disconnect') retryIfRefused();
  });
  socket.on(GROUP_CHANGED, onAccountChange);
  for (const type of Object.keys(SYNC_MESSAGES))
    socket.on(type, (broadcast) => gather({ ...broadcast, type }));
  // A socket on a network that has gone would take most of a minute to notice.
  const stopWatching = onNetworkChange(() => socket.disconnect().connect());

  return {
    send: ({ type, ...message }) => socket.timeout(ACK_TIMEOUT_MS).emitWithAck(type, message),
    close() {
      stopWatching();
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}

/**
 * The socket to our server. `send` is for after `onConnection(true)`. `onAccountChange` is called
 * when the session or the group may have changed.
 */
export function openChannel(listeners) {
  let channel;
  let isClosed = false;
  let retryTimer;

  async function load() {
    const client = await import('./socketClient').catch(() => null);
    if (isClosed) return;
    if (client) {
      channel = connect(client.io, listeners);
    } else {
      listeners.onConnection(false);
      retryTimer = setTimeout(load, RETRY_MS);
    }
  }
  load();

  return {
    send: (op) => channel.send(op),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      channel?.close();
    },
  };
}
