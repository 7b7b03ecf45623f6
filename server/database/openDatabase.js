import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  CamelCasePlugin,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from 'kysely';
import { IN_MEMORY } from '../settings.js';
import { MIGRATIONS } from './migrations/index.js';
import { openPool } from './openPool.js';

/** SQLite can change tables in a transaction, so a migration that is cut short leaves no trace. */
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

async function sqlite(file) {
  const { default: Database } = await import('better-sqlite3');
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // What the server has acknowledged must survive a power cut.
  database.pragma('synchronous = FULL');
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrations(),
  });
}

const postgres = async (url, log) => new PostgresDialect({ pool: await openPool(url, log) });

async function migrate(db, migrations) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  // Kysely calls such a database corrupted, which might lead someone to delete it.
  const [, unknown] = /previously executed migration (\S+) is missing/.exec(error?.message) ?? [];
  if (unknown) throw new Error(`it is from a newer release (${unknown}), and was left as it is.`);
  if (error) throw error;
}

/** A migrated Kysely instance. Names are camelCase in code and snake_case in the database. */
export async function openDatabase({ databaseUrl, databaseFile }, log, migrations = MIGRATIONS) {
  let db;
  try {
    const dialect = await (databaseUrl ? postgres(databaseUrl, log) : sqlite(databaseFile));
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    await migrate(db, migrations);
    return db;
  } catch (cause) {
    await db?.destroy();
    const where = databaseUrl ? 'DATABASE_URL' : `${databaseFile} (DATA_DIR)`;
    const why = cause.message || cause.code;
    throw new Error(`Cannot open the database at ${where}: ${why}`, { cause });
  }
}
