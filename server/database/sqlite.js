import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { IN_MEMORY } from '../settings.js';
import { openJournal } from './journal.js';

/** How long a write waits for another process, such as a backup, to release the file. */
const LOCK_WAIT_MS = 8000;
const LOCK_RETRY_MS = 20;
/** Longer statements insert many rows, and seldom repeat. */
const LONGEST_KEPT_SQL = 1000;

/**
 * Kysely's own driver lets SQLite wait for a lock, which stops the whole process. This one waits
 * between tries, so reads and other requests go on meanwhile. It waits for the disk in the same way:
 * a connection that wrote is released, and so its query answered, once the `journal` is flushed.
 */
function createDriver(database, journal) {
  const statements = new Map();
  /** `{ connection, ended, end }` of the one transaction that may be open. */
  let transaction = null;

  function execute(connection, { sql, parameters }) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (sql.length <= LONGEST_KEPT_SQL) statements.set(sql, statement);
    connection.hasWritten ||= !statement.readonly;
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  async function whenFree(run) {
    const deadline = Date.now() + LOCK_WAIT_MS;
    for (;;) {
      while (transaction) await transaction.ended;
      try {
        return run();
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > deadline) throw error;
      }
      await sleep(LOCK_RETRY_MS);
    }
  }

  function finish(statement) {
    // A full disk may have rolled it back already. A commit that fails is followed by a rollback.
    if (statement === 'commit' || database.inTransaction) database.exec(statement);
    transaction.end();
    transaction = null;
  }

  return {
    async init() {},
    async acquireConnection() {
      return {
        async executeQuery(query) {
          const run = () => execute(this, query);
          return transaction?.connection === this ? run() : whenFree(run);
        },
      };
    },
    beginTransaction: (connection) =>
      whenFree(() => {
        database.exec('begin immediate');
        // Even one that changes nothing may confirm an earlier write, as for a repeated op.
        connection.hasWritten = true;
        transaction = { connection };
        transaction.ended = new Promise((resolve) => (transaction.end = resolve));
      }),
    commitTransaction: async () => finish('commit'),
    async rollbackTransaction(connection) {
      if (transaction?.connection === connection) finish('rollback');
    },
    async releaseConnection({ hasWritten }) {
      if (hasWritten) await journal?.flush();
    },
    async destroy() {
      await whenFree(() => journal?.close());
      database.close();
    },
  };
}

/** SQLite can change tables in a transaction, so a migration that is cut short leaves no trace. */
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export async function sqliteDialect(file) {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = NORMAL');
  // What is deleted is overwritten, so it cannot be read from the file.
  database.pragma('secure_delete = ON');
  // The first read makes the journal's file.
  database.pragma('user_version');
  database.pragma('busy_timeout = 0');
  const journal = file === IN_MEMORY ? null : await openJournal(file);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => createDriver(database, journal),
    createAdapter: () => new AtomicMigrations(),
  });
}
