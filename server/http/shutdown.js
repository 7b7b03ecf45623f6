const GRACE_MS = 3000;

/**
 * A browser may hold a connection open for minutes, and a phone that has lost its network never
 * answers a WebSocket's goodbye. Either would keep the process alive.
 */
export function cutConnectionsOnClose(server) {
  // `closeAllConnections` leaves these out.
  const upgraded = new Set();
  server.server.on('upgrade', (request, socket) => {
    upgraded.add(socket);
    socket.on('close', () => upgraded.delete(socket));
  });

  function cutAll() {
    server.server.closeAllConnections();
    for (const socket of upgraded) socket.destroy();
  }
  server.addHook('preClose', async () => void setTimeout(cutAll, GRACE_MS).unref());
}
