import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  /** `unreadable` maps a key to 'damaged' or 'newer'. Nothing is ever written under such a key. */
  initialState: { writeFailed: false, unreadable: {} },
  reducers: {
    writeFinished: (status, { payload }) => void (status.writeFailed = payload.failed),
    recordRefused: (status, { payload }) => void (status.unreadable[payload.key] = payload.reason),
    recordSetAside: (status, { payload }) => void delete status.unreadable[payload.key],
  },
});

export const { writeFinished, recordRefused, recordSetAside } = slice.actions;
export const selectStorageStatus = slice.selectSlice;

export const saveNow =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.flush();

export const setAsideDamaged =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.setAsideDamaged();

export default { slice };
