import { once } from 'node:events';
import { openPool } from '../database/openPool.js';

/** Passes broadcasts between the servers on one PostgreSQL. Resolves to the way to stop. */
export async function joinServers(io, databaseUrl, log) {
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  const pool = await openPool(databaseUrl, log);
  const errorHandler = (error) => log.warn({ err: error }, 'broadcast between servers failed');
  io.adapter(createAdapter(pool, { errorHandler }));
  // The adapter does not say when it is listening, and if closed sooner it keeps its connection.
  const [listener] = await once(pool, 'acquire');
  await once(listener, 'drain');
  return () => pool.end();
}
