import { createSlice } from '@reduxjs/toolkit';
import { timetablesEdited } from './timetables';

const slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /**
     * `{ message, isError?, undo?, offer? }`. `undo` is what `commitEdit` returned, and `offer` is
     * a second button, `{ label, edit }`.
     */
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
