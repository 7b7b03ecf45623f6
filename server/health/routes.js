import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { Refusal } from '../http/errors.js';

const ANSWER_WITHIN_MS = 2000;
/** Anyone may ask, and a write waits for the disk. */
const WRITE_EVERY_MS = 1000;

/** Longer than an op's write, which may fail when a single page would still fit SQLite's journal. */
function writeLongRow(db) {
  const checkedAt = new Date().toISOString().repeat(2500);
  return db
    .insertInto('healthChecks')
    .values({ id: 1, checkedAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ checkedAt }))
    .execute();
}

/** PostgreSQL can rewrite a row on a full disk, but it cannot make a file. */
const writeNewTable = (db) =>
  sql`create temporary table health_probe on commit drop as select 1`.execute(db);

/** Healthy means that the database can be read and written, which a full disk forbids. */
export default async function healthRoutes(server) {
  const { db, log, settings } = server;
  const takeRoom = settings.databaseUrl ? writeNewTable : writeLongRow;
  let write = { endedAt: 0 };

  function recentWrite() {
    if (Date.now() - write.endedAt < WRITE_EVERY_MS) return write.result;
    const result = takeRoom(db).finally(() => (write.endedAt = Date.now()));
    write = { result, endedAt: Infinity };
    return result;
  }

  async function timeLimit(signal) {
    await sleep(ANSWER_WITHIN_MS, null, { signal });
    throw new Error('The database did not answer in time.');
  }

  server.get('/health', async () => {
    const answered = new AbortController();
    const read = db.selectFrom('healthChecks').select('id').execute();
    try {
      await Promise.race([Promise.all([read, recentWrite()]), timeLimit(answered.signal)]);
      return { status: 'ok' };
    } catch (error) {
      log.warn({ err: error }, 'health check failed');
      throw new Refusal(503, 'databaseDown', 'The database cannot be read or written.');
    } finally {
      answered.abort();
    }
  });
}
