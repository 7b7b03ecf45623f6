import { createHmac } from 'node:crypto';
import { Refusal } from '../http/errors.js';
import { addReads, readsUsed } from './owners.js';

const RETRY_WINDOW_MS = 24 * 60 * 60 * 1000;
const UNCOUNTED_READS_A_DAY = 5;
const UNCOUNTED = 'uncounted:';

/**
 * Equal only for the same picture sent again under the same random key. The key stays with the
 * sender, so a stored ticket cannot be matched to a picture even by someone who has the picture.
 */
export const retryTicket = (key, image) => createHmac('sha256', key).update(image).digest('hex');

const limitReached = (used, limit) =>
  new Refusal(402, 'photoLimit', `All ${limit} photo reads are used.`, { used, limit });

/** Refuses before any work is done. `owner` is any string, such as `install:<uuid>`. */
export async function checkQuota(db, { owner, limit, ticket }) {
  const used = await readsUsed(db, owner);
  if (used < limit) return;
  const paidFor = await db
    .selectFrom('photoRetries')
    .select('ticket')
    .where((where) => where.and({ owner, ticket }))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  if (!paidFor) throw limitReached(used, limit);
}

const forgetOldTickets = (db) =>
  db.deleteFrom('photoRetries').where('expiresAt', '<=', new Date().toISOString()).execute();

/** Keeps a ticket for a day, and gives whether it is new. */
const keepTicket = (db, owner, ticket) =>
  db
    .insertInto('photoRetries')
    .values({ owner, ticket, expiresAt: new Date(Date.now() + RETRY_WINDOW_MS).toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('ticket')
    .executeTakeFirst();

/**
 * Whether a read that found no timetable may still return its text. Only a few a day do, or the
 * reader would be free to anyone who cropped the headings off.
 */
export async function spendUncountedRead(db, { owner, ticket }) {
  await forgetOldTickets(db);
  return db.transaction().execute(async (transaction) => {
    // Locks the owner's row, so parallel requests take turns.
    await addReads(transaction, owner, 0);
    const others = await transaction
      .selectFrom('photoRetries')
      .select('ticket')
      .where('owner', '=', owner)
      .where('ticket', 'like', `${UNCOUNTED}%`)
      .where('ticket', '!=', UNCOUNTED + ticket)
      .execute();
    if (others.length >= UNCOUNTED_READS_A_DAY) return false;
    await keepTicket(transaction, owner, UNCOUNTED + ticket);
    return true;
  });
}

/**
 * Counts a read unless its ticket was counted before, and gives the number used. An account's read
 * is also noted on the `install` that it came from.
 */
export async function spendRead(db, { owner, install, limit, ticket }) {
  await forgetOldTickets(db);
  return db.transaction().execute(async (transaction) => {
    if (!(await keepTicket(transaction, owner, ticket))) return readsUsed(transaction, owner);

    // One statement tests and raises the count, so parallel requests cannot pass the limit.
    const counted = await transaction
      .insertInto('photoUsage')
      .values({ owner, used: 1 })
      .onConflict((conflict) =>
        conflict
          .column('owner')
          .doUpdateSet((row) => ({ used: row('photoUsage.used', '+', 1) }))
          .where('photoUsage.used', '<', limit),
      )
      .returning('used')
      .executeTakeFirst();
    if (!counted) throw limitReached(await readsUsed(transaction, owner), limit);
    if (install) await addReads(transaction, install, 1, 1);
    return counted.used;
  });
}
