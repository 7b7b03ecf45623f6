import { openDatabase } from '../database/openDatabase.js';
import { startTestServer } from './startTestServer.js';
import { temporaryFolder } from './temporaryFolder.js';

/**
 * A test server, and `interrupted(meanwhile)`: its database, but with `meanwhile` happening between
 * the first query and whatever follows it.
 */
export async function startRacingServer(t) {
  // The interrupted query holds its connection, and SQLite in memory cannot have a second.
  const env = process.env.TEST_DATABASE_URL ? {} : { DATA_DIR: temporaryFolder(t) };
  const running = await startTestServer(t, { env });
  const db = await openDatabase(running.server.settings, running.server.log);
  t.after(() => db.destroy());

  function interrupted(meanwhile) {
    let happened;
    return db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        await (happened ??= meanwhile());
        return result;
      },
    });
  }
  return { ...running, interrupted };
}
