import { createServer, listen } from '../../server/createServer.js';
import { readSettings } from '../../server/settings.js';

const DEFAULTS = {
  PORT: '0',
  DATA_DIR: ':memory:',
  PHOTO_READER: 'sample',
  RATE_LIMITS: 'off',
  TEST_PURCHASES: 'on',
};

export const testSettings = (env) => readSettings({ ...DEFAULTS, ...env });

/** The real server with the web build, on a free loopback port. */
export async function startServer(env = {}) {
  const server = await createServer(testSettings(env));
  return { url: await listen(server), close: () => server.close() };
}
