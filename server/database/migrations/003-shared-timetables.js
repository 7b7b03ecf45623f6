import { sql } from 'kysely';

const required = (column) => column.notNull();
const startsAt = (value) => (column) => column.notNull().defaultTo(value);
const V1 = 'timetable-v1';

/** A group's timetable moves to a table of its own, with its revision and format. */
async function timetables(db) {
  await db.schema
    .createTable('sharedTimetables')
    .addColumn('groupId', 'text', (column) =>
      column.notNull().references('familyGroups.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', required)
    .addColumn('fields', 'text', required)
    .addColumn('format', 'text', startsAt(V1))
    .addColumn('revision', 'integer', startsAt(0))
    .addColumn('forgottenRevision', 'integer', startsAt(0))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('sharedTimetablesKey', ['groupId', 'id'])
    .execute();
  await sql`insert into shared_timetables (group_id, id, fields, revision, created_at)
    select id, timetable_id, timetable, revision, created_at from family_groups`.execute(db);
  for (const column of ['timetable', 'revision', 'createdAt']) {
    await db.schema.alterTable('familyGroups').dropColumn(column).execute();
  }
}

/** SQLite cannot change a primary key, so a group's rows are copied to a table with the new one. */
async function keyByTimetable(db, table, { columns, key, select }) {
  await db.schema.alterTable(table).renameTo('oldRows').execute();
  await columns(
    db.schema
      .createTable(table)
      .addColumn('groupId', 'text', required)
      .addColumn('timetableId', 'text', required)
      .addColumn('revision', 'integer', required),
  )
    .addPrimaryKeyConstraint(`${table}TimetableKey`, ['groupId', 'timetableId', ...key])
    .addForeignKeyConstraint(
      `${table}Timetable`,
      ['groupId', 'timetableId'],
      'sharedTimetables',
      ['groupId', 'id'],
      (constraint) => constraint.onDelete('cascade'),
    )
    .execute();
  await sql`insert into ${sql.table(table)}
    select t.group_id, t.id, t.revision, ${select}
    from old_rows o join shared_timetables t on t.group_id = o.group_id`.execute(db);
  await db.schema.dropTable('oldRows').execute();
}

export async function up(db) {
  await timetables(db);
  await keyByTimetable(db, 'sharedEvents', {
    columns: (table) =>
      table
        .addColumn('id', 'text', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('fields', 'text'),
    key: ['id'],
    select: sql`o.id, o.bytes, o.record`,
  });
  await keyByTimetable(db, 'appliedOps', {
    columns: (table) =>
      table
        .addColumn('uid', 'text', required)
        .addColumn('opId', 'text', required)
        .addColumn('expiresAt', 'text', required)
        .addColumn('summary', 'text'),
    key: ['uid', 'opId'],
    select: sql`o.uid, o.op_id, o.expires_at, null`,
  });
  await db.schema.alterTable('sessions').addColumn('format', 'text', startsAt(V1)).execute();
  await db.schema
    .createTable('healthChecks')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('checkedAt', 'text', required)
    .execute();
}
