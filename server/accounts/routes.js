import { ACCOUNT_FORMS, NEWEST_FORMAT } from '#core';
import { sweepDaily } from '../database/expiry.js';
import { groupOfMember } from '../family/groups.js';
import { checked } from '../http/errors.js';
import { PER_ADDRESS, limitGuesses } from '../http/guesses.js';
import {
  accountOwner,
  forgetAccountReads,
  installIdOf,
  mergeReads,
  readsUsed,
} from '../photo/owners.js';
import { recover, signIn, signUp, usernameKey, withPassword } from './accounts.js';
import { signedIn } from './sessions.js';

/** Its sessions, its membership and a group that it owns all go with its row. Gives its last group. */
async function deleteAccount(transaction, uid) {
  const group = await groupOfMember(transaction, uid);
  await transaction.deleteFrom('accounts').where('uid', '=', uid).execute();
  await forgetAccountReads(transaction, uid);
  return group;
}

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

  server.delete('/auth/account', { onRequest: signedIn }, async ({ session, body }, reply) => {
    const { uid, username } = session;
    const { password } = checked(ACCOUNT_FORMS.delete, body);
    const remove = () => withPassword(db, { username, password }, 403, deleteAccount);
    const group = await guess(reply, `signin ${usernameKey(username)}`, remove);
    sockets.disconnectAccounts(group?.ownerUid === uid ? group.memberUids : [uid]);
    if (group) sockets.groupChanged(group);
    return {};
  });
}
