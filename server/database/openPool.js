const CONNECT_TIMEOUT_MS = 10_000;

export async function openPool(connectionString, log) {
  const { Pool } = await import('pg');
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // The pool replaces a connection that drops, idle or lent; unseen, that would end the process.
  const lost = (error) => log.warn({ err: error }, 'database connection lost');
  return pool.on('error', lost).on('connect', (client) => client.on('error', lost));
}
