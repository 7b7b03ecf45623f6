import { http } from '../../util/http/client';
import { tokenStore } from '../../util/token';
import { callAndLeaveGroup, refreshAccount } from '../family/membership';
import { asUser } from './asUser';
import { signedIn, signedOut } from './slice';

/** `formName` is 'signin', 'signup' or 'recover'. Resolves to the new recovery code, if there is one. */
export const authenticate = (formName, form) => async (dispatch, getState) => {
  // The install's photo reads join the account's.
  const { installId } = getState().photo;
  const headers = installId ? { 'X-Install-Id': installId } : {};
  const { token, uid, recoveryCode } = await http.post(`/auth/${formName}`, form, { headers });
  await tokenStore.write(token);
  dispatch(signedIn({ uid, username: form.username }));
  await dispatch(refreshAccount());
  return recoveryCode;
};

/**
 * Works offline too. The shared timetable stays on the device with its outbox, and carries on if
 * the same account signs in again.
 */
export const signOut = () => async (dispatch) => {
  const token = await tokenStore.read();
  dispatch(signedOut());
  await tokenStore.clear();
  http.post('/auth/signout', {}, { headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
};

export const deleteAccount = (form) => async (dispatch) => {
  await dispatch(callAndLeaveGroup(asUser('delete', '/auth/account', form)));
  dispatch(signedOut());
  await tokenStore.clear();
};
