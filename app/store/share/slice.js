import { createSlice } from '@reduxjs/toolkit';
import { exportedTimetableSchema } from '@weekly-timetable/core';
import * as z from 'zod';

/**
 * A friend's week, kept only for comparing. It is no timetable of the user's, so it cannot be
 * edited, does not ring and does not count toward the limit.
 * @typedef {{ id: string, name: string, timetable: Timetable }} Friend
 */
export const storedSchema = z.object({
  friends: z
    .array(z.object({ id: z.string(), name: z.string(), timetable: exportedTimetableSchema }))
    .default([]),
  /** Whether a friend or a timetable is compared, by id, where the user has chosen. */
  compared: z.record(z.string(), z.boolean()).default({}),
  /** The part of each week that is compared. */
  scope: z
    .object({ startMin: z.int(), endMin: z.int(), withWeekend: z.boolean() })
    .default({ startMin: 8 * 60, endMin: 18 * 60, withWeekend: true }),
  /** Which timetable a draft's `index`th updates, or none, and by id the lines that the user set. */
  updateChoice: z
    .object({
      draftId: z.string(),
      index: z.int(),
      timetableId: z.string().nullable(),
      choices: z.record(z.string(), z.boolean()),
    })
    .nullable()
    .default(null),
});

export const slice = createSlice({
  name: 'share',
  initialState: storedSchema.parse({}),
  reducers: {
    friendKept(state, { payload: friend }) {
      const index = state.friends.findIndex(({ id }) => id === friend.id);
      state.friends[index < 0 ? state.friends.length : index] = friend;
    },
    friendRemoved(state, { payload: id }) {
      state.friends = state.friends.filter((friend) => friend.id !== id);
      delete state.compared[id];
    },
    comparedChanged(state, { payload }) {
      Object.assign(state.compared, payload);
    },
    scopeChanged(state, { payload }) {
      Object.assign(state.scope, payload);
    },
    updateChosen(state, { payload }) {
      state.updateChoice = payload;
    },
  },
});
