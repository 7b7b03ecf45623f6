import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { createServer, listen } from '../createServer.js';
import { IN_MEMORY, readSettings } from '../settings.js';

const TEST_DEFAULTS = {
  PORT: '0',
  PHOTO_READER: 'sample',
  RATE_LIMITS: 'off',
  LOG_LEVEL: 'info',
  TEST_PURCHASES: 'on',
};

async function administer(statement) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: PostgreSQL when TEST_DATABASE_URL is set, otherwise SQLite in memory. */
export async function freshDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { env: { DATA_DIR: IN_MEMORY }, drop() {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/**
 * The real server on a free port, stopped when the test `t` ends. It has a database of its own,
 * unless `env` names one. `logs` fills with the lines that it writes.
 */
export async function startTestServer(t, { env = {}, webRoot, isDemo, ...parts } = {}) {
  const database = env.DATA_DIR || env.DATABASE_URL ? null : await freshDatabase();
  const settings = readSettings({ ...TEST_DEFAULTS, ...database?.env, ...env }, { isDemo });
  const logs = [];
  const server = await createServer(
    { ...settings, webRoot: webRoot ?? settings.webRoot },
    { logStream: { write: (line) => logs.push(line) }, ...parts },
  );
  t.after(async () => {
    server.server.closeAllConnections();
    await server.close();
    await database?.drop();
  });
  return { server, logs, url: await listen(server) };
}
