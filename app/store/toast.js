import { createSlice } from '@reduxjs/toolkit';
import { timetablesEdited } from './timetables';

const slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `{ message, isError?, undo? }`, where `undo` is what `commitEdit` returned. */
    toastShown: (_, { payload }) => payload,
    toastDismissed: () => null,
  },
  // Undoing a new timetable discards it, which must not take later work with it.
  extraReducers: (builder) =>
    builder.addCase(timetablesEdited, (toast) => (toast?.undo ? null : toast)),
});

export const { toastShown, toastDismissed } = slice.actions;
export const selectToast = slice.selectSlice;

export default { slice };
