export async function up(db) {
  await db.schema
    .createTable('photoUsage')
    .addColumn('owner', 'text', (column) => column.primaryKey())
    .addColumn('used', 'integer', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('photoRetries')
    .addColumn('owner', 'text', (column) => column.notNull())
    .addColumn('ticket', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('photoRetriesKey', ['owner', 'ticket'])
    .execute();
}
