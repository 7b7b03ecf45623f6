import { lockGroups } from '../family/opQueries.js';

// Parents before the rows that refer to them.
const GROUP_TABLES = ['familyGroups', 'members', 'sharedTimetables', 'sharedEvents', 'appliedOps'];

/** Copies the groups' rows, on either database, and gives the way to put them back. */
export async function backUp(db) {
  const rows = await db.transaction().execute(async (transaction) => {
    // Holds every group still, as a real backup's snapshot would.
    await lockGroups(transaction).execute();
    const copies = [];
    for (const table of GROUP_TABLES)
      copies.push(await transaction.selectFrom(table).selectAll().execute());
    return copies;
  });
  return () =>
    db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('familyGroups').execute();
      for (const [index, table] of GROUP_TABLES.entries()) {
        if (rows[index].length) await transaction.insertInto(table).values(rows[index]).execute();
      }
    });
}
