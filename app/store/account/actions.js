import { http } from '../../util/http/client';
import { tokenStore, tokensToEnd } from '../../util/token';
import { detach } from '../family/copies';
import { callAndLeaveGroup, refreshAccount } from '../family/membership';
import { asUser } from './asUser';
import { accountChanged, selectUid, signedIn, signedOut } from './slice';

const UNANSWERED = ['offline', 'timeout', 'serverError'];

/** Resolves to the reply. If an earlier try made the account and its reply was lost, it signs in. */
async function signUp(post, form, services) {
  try {
    return await post('signup');
  } catch (error) {
    if (UNANSWERED.includes(error.code)) services.unansweredSignUp = form.username;
    if (error.code !== 'usernameTaken' || services.unansweredSignUp !== form.username) throw error;
    const session = await post('signin').catch(() => Promise.reject(error));
    const headers = { Authorization: `Bearer ${session.token}` };
    return { ...session, ...(await http.post('/auth/recovery-code', form, { headers })) };
  }
}

/** `formName` is 'signin', 'signup' or 'recover'. Resolves to the new recovery code, if any. */
export const authenticate = (formName, form) => async (dispatch, getState, services) => {
  // The install's photo reads join the account's.
  const { installId } = getState().photo;
  const headers = installId ? { 'X-Install-Id': installId } : {};
  const post = (name) => http.post(`/auth/${name}`, form, { headers });
  const { token, uid, recoveryCode } = await (formName === 'signup'
    ? signUp(post, form, services)
    : post(formName));
  await tokenStore.write(token);
  dispatch(signedIn({ uid, username: form.username }));
  if (recoveryCode) dispatch(accountChanged({ needsRecoveryCode: true }));
  await dispatch(refreshAccount());
  return recoveryCode;
};

export const changePassword = (form) => asUser('post', '/auth/password', form);

export const renewRecoveryCode = (form) => async (dispatch) => {
  const { recoveryCode } = await dispatch(asUser('post', '/auth/recovery-code', form));
  dispatch(accountChanged({ needsRecoveryCode: true }));
  return recoveryCode;
};

/** Ends on the server the sessions that were signed out here. One that fails waits for next time. */
export async function endOldSessions() {
  for (const token of await tokensToEnd.read()) {
    const headers = { Authorization: `Bearer ${token}` };
    const hasEnded = await http.post('/auth/signout', {}, { headers }).then(
      () => true,
      (error) => error.code === 'unauthorized',
    );
    if (hasEnded) await tokensToEnd.remove(token);
  }
}

/**
 * Works offline too. The family's timetables leave the device, or stay as local copies. One with
 * unsent edits stays as it is, and carries on when this account returns.
 */
export const signOut =
  ({ keepsCopies = false } = {}) =>
  async (dispatch, getState) => {
    const uid = selectUid(getState());
    const token = await tokenStore.read();
    if (token) await tokensToEnd.add(token);
    dispatch(signedOut({ hidden: {} }));
    const fate = keepsCopies ? 'copy' : 'drop';
    dispatch(detach(({ sync }) => (sync?.uid === uid && !sync.outbox.length ? fate : 'keep')));
    await tokenStore.clear();
    endOldSessions();
  };

export const deleteAccount = (form) => async (dispatch) => {
  await dispatch(callAndLeaveGroup(asUser('delete', '/auth/account', form)));
  dispatch(signedOut({ ended: [], shareChoices: {} }));
  await tokenStore.clear();
};
