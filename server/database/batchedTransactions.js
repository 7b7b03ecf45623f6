import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

const [begin, undo, end] = ['savepoint task', 'rollback to task', 'release task'].map((text) =>
  CompiledQuery.raw(text),
);

async function underSavepoint(transaction, task) {
  await transaction.executeQuery(begin);
  const [outcome] = await Promise.allSettled([task(transaction)]);
  if (outcome.status === 'rejected') await transaction.executeQuery(undo);
  await transaction.executeQuery(end);
  return outcome;
}

/**
 * `transact(task)` is a transaction that shares its commit with the others asked for in the same
 * turn of the event loop. SQLite waits for the disk at each commit, and on a slow one a commit for
 * every op falls behind. A task that throws is rolled back alone; none settles before the commit.
 */
export function batchedTransactions(db) {
  let open = null;

  function openBatch() {
    const tasks = [];
    const outcomes = nextTurn().then(() => {
      open = null;
      return db.transaction().execute(async (transaction) => {
        const done = [];
        for (const task of tasks) done.push(await underSavepoint(transaction, task));
        return done;
      });
    });
    return { tasks, outcomes };
  }

  return async function transact(task) {
    open ??= openBatch();
    const place = open.tasks.push(task) - 1;
    const { status, value, reason } = (await open.outcomes)[place];
    if (status === 'rejected') throw reason;
    return value;
  };
}
