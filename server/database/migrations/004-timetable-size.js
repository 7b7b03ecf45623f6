import { sql } from 'kysely';

/** Each timetable keeps the totals that its limits are checked against, so no op has to count. */
export async function up(db) {
  for (const name of ['eventCount', 'eventBytes']) {
    await db.schema
      .alterTable('sharedTimetables')
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await sql`update shared_timetables set (event_count, event_bytes) = (
    select count(*), coalesce(sum(bytes), 0) from shared_events e
    where e.group_id = shared_timetables.group_id and e.timetable_id = shared_timetables.id
      and bytes > 0)`.execute(db);
}
