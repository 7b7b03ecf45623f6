import { setTimeout as sleep } from 'node:timers/promises';
import { FORMAT_HEADER, isNewerFormat } from '#core';
import { daysFromNow } from '../database/expiry.js';
import { formatNamed } from '../family/formats.js';
import { Refusal } from '../http/errors.js';
import { validPurchase } from '../purchase/verifyReceipt.js';
import { digest, randomText } from './secrets.js';

const IDLE_DAYS = 90;
const RENEWAL_WAIT_MS = 100;
const SESSIONS_PER_ACCOUNT = 20;

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in first.');

/** A new token. Only its hash is stored, and the account's longest-idle session makes room. */
export async function startSession(db, uid) {
  const token = randomText(32);
  const session = { tokenHash: digest(token), uid, expiresAt: daysFromNow(IDLE_DAYS) };
  await db.insertInto('sessions').values(session).execute();
  const newest = db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('uid', '=', uid)
    .orderBy('expiresAt', 'desc')
    .limit(SESSIONS_PER_ACCOUNT);
  await db
    .deleteFrom('sessions')
    .where('uid', '=', uid)
    .where('tokenHash', 'not in', newest)
    .execute();
  return token;
}

/**
 * `{ uid, username, purchaseId, tokenHash, format }` for a live token, whose life it extends.
 * `format` is the one that the client names now, or null; the newest so far is stored.
 */
export async function findSession(db, token, formatName) {
  if (typeof token !== 'string') throw unauthorized();
  const tokenHash = digest(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.uid', 'sessions.uid')
    .select(['accounts.uid', 'username', 'purchaseId', 'tokenHash', 'expiresAt', 'format'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', daysFromNow(0))
    .executeTakeFirstOrThrow(unauthorized);
  const format = formatNamed(formatName);
  const hasUpdated = format && isNewerFormat(format, session.format);
  if (hasUpdated || session.expiresAt < daysFromNow(IDLE_DAYS - 1)) {
    // A read must not wait long for this write, nor fail with it. The next request tries again.
    const renewal = db
      .updateTable('sessions')
      .set({ expiresAt: daysFromNow(IDLE_DAYS), ...(hasUpdated && { format }) })
      .where('tokenHash', '=', tokenHash)
      .execute();
    await Promise.race([renewal, sleep(RENEWAL_WAIT_MS)]).catch(() => {});
  }
  return { ...session, format };
}

/** A hook that sets `request.session`. It runs before a body is read. */
export async function signedIn(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = await findSession(request.server.db, token, request.headers[FORMAT_HEADER]);
  request.session = { ...session, purchaseId: validPurchase(session.purchaseId, request) };
}
