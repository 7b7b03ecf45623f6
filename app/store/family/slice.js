import { createSlice } from '@reduxjs/toolkit';
import { timetablesSynced } from '../timetables';

export const slice = createSlice({
  name: 'family',
  initialState: {
    /** Old id to new, for shared timetables that became local copies since the app started. */
    copyIds: {},
  },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(timetablesSynced, (family, { payload }) => {
      Object.assign(family.copyIds, payload.copyIds);
    }),
});
