/** The far end of the app's socket. A test sets `answer(type, message)` and calls `broadcast`. */
export const server = {};

export function io() {
  const listeners = {};
  const socket = {
    active: true,
    on: (type, listener) => (listeners[type] = listener),
    timeout: () => socket,
    emitWithAck: async (type, message) => server.answer(type, JSON.parse(JSON.stringify(message))),
    disconnect: () => socket,
  };
  server.broadcast = (type, message) => listeners[type](message);
  setTimeout(() => listeners.connect());
  return socket;
}
