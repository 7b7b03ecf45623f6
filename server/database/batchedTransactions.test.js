import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/startTestServer.js';
import { batchedTransactions } from './batchedTransactions.js';

test('tasks of one turn share a transaction, and one that fails is undone alone', async (t) => {
  const { db } = (await startTestServer(t)).server;
  const transact = batchedTransactions(db);
  const add = (owner) =>
    transact(async (transaction) => {
      await transaction.insertInto('photoUsage').values({ owner, used: 1 }).execute();
      if (owner === 'bad') throw new Error('refused');
      return transaction;
    });
  const [first, bad, last] = await Promise.allSettled(['first', 'bad', 'last'].map(add));
  assert.ok(first.value && first.value === last.value && first.value !== (await add('next')));
  assert.equal(bad.reason.message, 'refused');
  const rows = await db.selectFrom('photoUsage').select('owner').orderBy('owner').execute();
  assert.deepEqual(
    rows.map(({ owner }) => owner),
    ['first', 'last', 'next'],
  );
});
