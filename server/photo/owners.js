import { z } from 'zod';
import { checked } from '../http/errors.js';

/*
 * An install's `used` counts the reads made on it, signed in or not, and `merged` those of them that
 * an account has been charged for. So neither signing out nor a new account gives fresh reads, and
 * no row ties an install to an account.
 */

export const uuid = z.guid('must be a uuid').toLowerCase();
const HEADERS = z.object({ 'x-install-id': uuid.optional() });

export const installIdOf = (request) => checked(HEADERS, request.headers)['x-install-id'];
export const installOwner = (installId) => `install:${installId}`;
export const accountOwner = (uid) => `account:${uid}`;

export async function readsUsed(db, owner) {
  const usage = db.selectFrom('photoUsage').select('used').where('owner', '=', owner);
  return (await usage.executeTakeFirst())?.used ?? 0;
}

/** Adds to an owner's counts and gives the sums. Adding nothing locks the row. */
export const addReads = (db, owner, used, merged = 0) =>
  db
    .insertInto('photoUsage')
    .values({ owner, used, merged })
    .onConflict((conflict) =>
      conflict.column('owner').doUpdateSet((row) => ({
        used: row('photoUsage.used', '+', used),
        merged: row('photoUsage.merged', '+', merged),
      })),
    )
    .returning(['used', 'merged'])
    .executeTakeFirst();

/** Charges the account, once, for what the install has read. */
export async function mergeReads(db, uid, installId) {
  if (!installId) return;
  await db.transaction().execute(async (transaction) => {
    const account = await addReads(transaction, accountOwner(uid), 0);
    const install = await addReads(transaction, installOwner(installId), 0);
    const unmerged = install.used - install.merged;
    await addReads(transaction, accountOwner(uid), Math.max(unmerged, install.used - account.used));
    await addReads(transaction, installOwner(installId), 0, unmerged);
  });
}

export async function forgetAccountReads(db, uid) {
  for (const table of ['photoUsage', 'photoRetries']) {
    await db.deleteFrom(table).where('owner', '=', accountOwner(uid)).execute();
  }
}
