import { open, realpath } from 'node:fs/promises';
import pLimit from 'p-limit';

/**
 * SQLite's write-ahead log. `synchronous = FULL` flushes it after every commit, which stops the whole
 * process. `flush` does the same on another thread, once for all who ask meanwhile.
 */
export async function openJournal(databaseFile) {
  const file = await open(`${await realpath(databaseFile)}-wal`, 'r+');
  const inTurn = pLimit(1);
  let waiting = null;

  function start() {
    // A commit from now on may be too late for this flush, and needs the next.
    waiting = null;
    return file.sync();
  }
  return { flush: () => (waiting ??= inTurn(start)), close: () => inTurn(() => file.close()) };
}
