import { once } from 'node:events';
import { GROUP_CHANGED } from '#core';
import { openPool } from '../database/openPool.js';

/** Passes broadcasts between the servers on one PostgreSQL. Resolves to the way to stop. */
export async function joinServers(io, databaseUrl, log) {
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  const pool = await openPool(databaseUrl, log);
  const errorHandler = (error) => log.warn({ err: error }, 'broadcast between servers failed');
  let listener = null;
  let isStopped = false;

  // The adapter never releases a listener that has died, so after ten restarts of PostgreSQL the
  // pool would be empty. It is released here, before the adapter takes the next.
  function release() {
    listener?.client.removeAllListeners('end');
    listener?.release(true);
    listener = null;
  }

  async function connect() {
    release();
    // The adapter would retry after a rejection for ever, and keep the process alive.
    const never = new Promise(() => {});
    const client = await pool
      .connect()
      .catch((error) => (isStopped ? never : Promise.reject(error)));
    listener = { client, release: client.release };
    if (isStopped) return (release(), never);
    client.release = release;
    // Once it listens, devices are told to fetch what they may have missed meanwhile.
    client.once('drain', () => io.local.emit(GROUP_CHANGED));
    return client;
  }

  io.adapter(createAdapter({ connect, query: pool.query.bind(pool) }, { errorHandler }));
  // The adapter does not say when it is listening.
  const [first] = await once(pool, 'acquire');
  await once(first, 'drain');
  return () => {
    isStopped = true;
    release();
    return pool.end();
  };
}
