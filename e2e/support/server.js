import { createServer, listen } from '../../server/createServer.js';
import { readSettings } from '../../server/settings.js';

const DEFAULTS = {
  PORT: '0',
  DATA_DIR: ':memory:',
  PHOTO_READER: 'sample',
  RATE_LIMITS: 'off',
  TEST_PURCHASES: 'on',
};

/** The real server with the web build, on a free loopback port. */
export async function startServer(env = {}) {
  const server = await createServer(readSettings({ ...DEFAULTS, ...env }));
  return { url: await listen(server), close: () => server.close() };
}
