import { createSlice } from '@reduxjs/toolkit';
import { CodedError, photoReadLimit, photoReadsLeft } from '@weekly-timetable/core';
import * as z from 'zod';
import { billing } from '../../util/billing';
import { postPhoto } from '../../util/http/postPhoto';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { getInterruptedPicture, getPicture } from '../../util/picture';
import { withToken } from '../account/asUser';
import { accountLoaded, selectUid } from '../account/slice';
import { selectPurchased } from '../entitlement';

const schema = z.object({
  /** Made for the first read, and sent only with photos and at sign-in. */
  installId: z.string().nullable().default(null),
  /** The server's count, as last heard. */
  used: z.int().nonnegative().default(0),
  /** Set while the camera or picker is open, when Android may end the app. */
  picking: z.object({ join: z.boolean() }).nullable().default(null),
});

const slice = createSlice({
  name: 'photo',
  initialState: schema.parse({}),
  reducers: { changed: (photo, { payload }) => ({ ...photo, ...payload }) },
  extraReducers: (builder) =>
    builder.addCase(accountLoaded, (photo, { payload }) => void (photo.used = payload.photoReads)),
});
const { changed } = slice.actions;

/** A new object each time: compare it with `shallowEqual`. */
export function selectPhotoUsage(state) {
  const { used } = state.photo;
  const purchased = selectPurchased(state);
  return {
    used,
    purchased,
    limit: photoReadLimit(purchased),
    left: photoReadsLeft(used, purchased),
  };
}

export const pickPicture =
  (from, { join }) =>
  async (dispatch, getState, { persistence }) => {
    dispatch(changed({ picking: { join } }));
    await persistence.flush();
    return getPicture(from).finally(() => dispatch(changed({ picking: null })));
  };

/** Resolves to `{ picture, join }` if the app was ended in the middle of `pickPicture`. */
export const resumePicking = () => async (dispatch, getState) => {
  const { picking } = getState().photo;
  if (!picking) return null;
  dispatch(changed({ picking: null }));
  const picture = await getInterruptedPicture();
  return picture && { ...picking, picture };
};

/** Resolves to what the server reads in `photo`, and keeps the count in step with it. */
export const readPhoto = (upload) => async (dispatch, getState) => {
  if (!getState().photo.installId) dispatch(changed({ installId: newId() }));
  const { installId } = getState().photo;
  const { purchased, limit } = selectPhotoUsage(getState());
  const receipt = purchased ? await billing.getReceipt() : null;
  const post = (headers) =>
    postPhoto({ ...upload, headers, installId, receipt, lang: i18n.language });
  try {
    const reading = await (selectUid(getState()) ? dispatch(withToken(post)) : post());
    dispatch(changed({ used: reading.used }));
    return reading;
  } catch (error) {
    if (error.code !== 'photoLimit') throw error;
    dispatch(changed({ used: error.used }));
    throw error.limit < limit ? new CodedError('receiptRefused') : error;
  }
};

export default { slice, stored: { schema } };
