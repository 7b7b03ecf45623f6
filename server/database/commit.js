/**
 * Runs `task` in a transaction, and resolves to `{ value, saved }` once others can read it. Only
 * when `saved` resolves does it survive a power cut: SQLite's driver waits for the disk as the
 * connection is released.
 */
export const commit = (db, task) =>
  new Promise((resolve, reject) => {
    const saved = db.connection().execute(async (connection) => {
      const value = await connection.transaction().execute(task);
      resolve({ value, saved });
    });
    saved.catch(reject);
  });
