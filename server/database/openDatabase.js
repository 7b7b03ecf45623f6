import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { MIGRATIONS } from './migrations/index.js';
import { openPool } from './openPool.js';

const sqlite = async (file) => (await import('./sqlite.js')).sqliteDialect(file);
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

/** SQLite's journal holds deleted rows until it is emptied. PostgreSQL vacuums by itself. */
export async function eraseDeleted({ db, settings }) {
  if (!settings.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
