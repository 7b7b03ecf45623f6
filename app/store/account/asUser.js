import { CodedError, FORMAT_HEADER, NEWEST_FORMAT } from '@weekly-timetable/core';
import { http } from '../../util/http/client';
import { tokenStore } from '../../util/token';
import { selectUid, signedOut } from './slice';

/**
 * Runs `request(headers)` with the bearer token. When the server no longer knows the token, the
 * user is signed out and nothing else on the device changes.
 */
export const withToken = (request) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  if (!uid) throw new CodedError('unauthorized');
  const token = await tokenStore.read();
  try {
    if (!token) throw new CodedError('unauthorized');
    const reply = await request({
      Authorization: `Bearer ${token}`,
      [FORMAT_HEADER]: NEWEST_FORMAT,
    });
    if (selectUid(getState()) !== uid) throw new CodedError('cancelled');
    return reply;
  } catch (error) {
    const isRefused = error.code === 'unauthorized' && token === (await tokenStore.read());
    if (isRefused && selectUid(getState()) === uid) dispatch(signedOut({ hasExpired: true }));
    throw error;
  }
};

export const asUser = (method, url, data, params) =>
  withToken((headers) => http.request({ method, url, data, params, headers }));
