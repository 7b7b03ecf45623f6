import { randomUUID } from 'node:crypto';
import { groupOfMember, lockGroup } from '../family/groups.js';
import { forgetEditor } from '../family/opLog.js';
import { Refusal } from '../http/errors.js';
import { forgetAccountReads } from '../photo/owners.js';
import { hashPassword, hashRecoveryCode, newRecoveryCode, passwordMatches } from './secrets.js';
import { startSession } from './sessions.js';

export const usernameKey = (username) => username.toLowerCase();

const named = (username) => ['usernameKey', '=', usernameKey(username)];

async function newSecrets(password) {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(password);
  return { recoveryCode, hashes: { passwordHash, recoveryHash: hashRecoveryCode(recoveryCode) } };
}

export async function signUp(db, { username, password }) {
  const { recoveryCode, hashes } = await newSecrets(password);
  const { uid } = await db
    .insertInto('accounts')
    .values({ uid: randomUUID(), username, usernameKey: usernameKey(username), ...hashes })
    .onConflict((conflict) => conflict.doNothing())
    .returning('uid')
    .executeTakeFirstOrThrow(() => new Refusal(409, 'usernameTaken', 'That username is taken.'));
  return { token: await startSession(db, uid), uid, recoveryCode };
}

/**
 * Runs `task(transaction, uid)` for the holder of the password, or refuses with `status` and does
 * not say which half was wrong.
 */
async function withPassword(db, { username, password }, status, task) {
  const wrong = () => new Refusal(status, 'wrongPassword', 'The username or password is wrong.');
  const account = await db
    .selectFrom('accounts')
    .select(['uid', 'passwordHash'])
    .where(...named(username))
    .executeTakeFirst();
  if (!(await passwordMatches(password, account?.passwordHash))) throw wrong();
  // The check is slow, so the account may have been recovered or deleted since. This locks it too.
  return db.transaction().execute(async (transaction) => {
    const { uid } = await transaction
      .updateTable('accounts')
      .set({ passwordHash: account.passwordHash })
      .where((where) => where.and(account))
      .returning('uid')
      .executeTakeFirstOrThrow(wrong);
    return task(transaction, uid);
  });
}

export const signIn = (db, credentials) =>
  withPassword(db, credentials, 401, async (transaction, uid) => ({
    token: await startSession(transaction, uid),
    uid,
  }));

/** Spends the recovery code on a new password and a new code, and ends every session. */
export async function recover(db, { username, password, recoveryCode: spent }) {
  const { recoveryCode, hashes } = await newSecrets(password);
  const wrong = () => new Refusal(401, 'wrongRecoveryCode', 'The username or code is wrong.');
  return db.transaction().execute(async (transaction) => {
    const { uid } = await transaction
      .updateTable('accounts')
      .set(hashes)
      .where(...named(username))
      .where('recoveryHash', '=', hashRecoveryCode(spent))
      .returning('uid')
      .executeTakeFirstOrThrow(wrong);
    await transaction.deleteFrom('sessions').where('uid', '=', uid).execute();
    return { token: await startSession(transaction, uid), uid, recoveryCode };
  });
}

/** Ends every session but the one that asks, and gives those that it ended. */
export async function changePassword(db, { username, tokenHash }, { password, newPassword }) {
  const passwordHash = await hashPassword(newPassword);
  return withPassword(db, { username, password }, 403, async (transaction, uid) => {
    await transaction
      .updateTable('accounts')
      .set({ passwordHash })
      .where('uid', '=', uid)
      .execute();
    return transaction
      .deleteFrom('sessions')
      .where('uid', '=', uid)
      .where('tokenHash', '!=', tokenHash)
      .returning('tokenHash')
      .execute();
  });
}

export const renewRecoveryCode = (db, { username }, { password }) =>
  withPassword(db, { username, password }, 403, async (transaction, uid) => {
    const recoveryCode = newRecoveryCode();
    const recoveryHash = hashRecoveryCode(recoveryCode);
    await transaction
      .updateTable('accounts')
      .set({ recoveryHash })
      .where('uid', '=', uid)
      .execute();
    return { recoveryCode };
  });

/** Its sessions, its membership and a group that it owns all go with its row. Gives its last group. */
export const deleteAccount = (db, { username }, { password }) =>
  withPassword(db, { username, password }, 403, async (transaction, uid) => {
    const group = await groupOfMember(transaction, uid);
    // Locked, so that an op on its way cannot write the id again.
    if (group) await lockGroup(transaction, 'id', group.id);
    await transaction.deleteFrom('accounts').where('uid', '=', uid).execute();
    await forgetAccountReads(transaction, uid);
    await forgetEditor(transaction, uid);
    return group;
  });
