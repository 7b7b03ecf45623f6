import { randomUUID } from 'node:crypto';
import { Refusal } from '../http/errors.js';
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

/** The account's uid, or a refusal with `status` that does not say which half was wrong. */
export async function checkPassword(db, { username, password }, status) {
  const account = await db
    .selectFrom('accounts')
    .select(['uid', 'passwordHash'])
    .where(...named(username))
    .executeTakeFirst();
  if (await passwordMatches(password, account?.passwordHash)) return account.uid;
  throw new Refusal(status, 'wrongPassword', 'The username or password is wrong.');
}

export async function signIn(db, credentials) {
  const uid = await checkPassword(db, credentials, 401);
  return { token: await startSession(db, uid), uid };
}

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
