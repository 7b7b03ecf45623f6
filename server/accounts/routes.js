import { ACCOUNT_FORMS, NEWEST_FORMAT } from '#core';
import { sweepDaily } from '../database/expiry.js';
import { eraseDeleted } from '../database/openDatabase.js';
import { groupOfMember } from '../family/groups.js';
import { checked } from '../http/errors.js';
import { PER_ADDRESS, limitGuesses } from '../http/guesses.js';
import { accountOwner, installIdOf, mergeReads, readsUsed } from '../photo/owners.js';
import {
  changePassword,
  deleteAccount,
  recover,
  renewRecoveryCode,
  signIn,
  signUp,
  usernameKey,
} from './accounts.js';
import { signedIn } from './sessions.js';

export default async function accountRoutes(server) {
  const { db, sockets } = server;
  const guess = limitGuesses(server);
  await sweepDaily(server, 'sessions');

  const entrance = (name, enter) =>
    server.post(`/auth/${name}`, { config: PER_ADDRESS }, async (request, reply) => {
      const form = checked(ACCOUNT_FORMS[name], request.body);
      const installId = installIdOf(request);
      const key = `${name} ${usernameKey(form.username)}`;
      const session = await guess(reply, key, () => enter(db, form));
      await mergeReads(db, session.uid, installId);
      return session;
    });

  entrance('signup', signUp);
  entrance('signin', signIn);
  entrance('recover', async (_, form) => {
    const session = await recover(db, form);
    sockets.disconnectAccounts([session.uid]);
    return session;
  });

  server.post('/auth/signout', { onRequest: signedIn }, async ({ session: { tokenHash } }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    sockets.disconnectSession(tokenHash);
    return {};
  });

  server.get('/auth/account', { onRequest: signedIn }, async ({ session }) => {
    const { uid, username, purchaseId } = session;
    const [group, photoReads] = await Promise.all([
      groupOfMember(db, uid),
      readsUsed(db, accountOwner(uid)),
    ]);
    const purchased = purchaseId !== null;
    return { uid, username, purchased, purchaseId, photoReads, group, format: NEWEST_FORMAT };
  });

  /** Runs a call that takes the password again. A wrong one counts like one at sign-in. */
  function confirmed(name, call, { session, body }, reply) {
    const form = checked(ACCOUNT_FORMS[name], body);
    return guess(reply, `signin ${usernameKey(session.username)}`, () => call(db, session, form));
  }
  const confirming = { config: PER_ADDRESS, onRequest: signedIn };

  server.post('/auth/password', confirming, async (request, reply) => {
    const ended = await confirmed('password', changePassword, request, reply);
    for (const { tokenHash } of ended) sockets.disconnectSession(tokenHash);
    return {};
  });

  server.post('/auth/recovery-code', confirming, (request, reply) =>
    confirmed('recoveryCode', renewRecoveryCode, request, reply),
  );

  server.delete('/auth/account', confirming, async (request, reply) => {
    const { uid } = request.session;
    const group = await confirmed('delete', deleteAccount, request, reply);
    sockets.disconnectAccounts(group?.ownerUid === uid ? group.memberUids : [uid]);
    if (group) sockets.groupChanged(group);
    await eraseDeleted(server);
    return {};
  });
}
