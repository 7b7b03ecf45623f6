import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectTimetables } from './timetables';

const MOST_DRAWN_AHEAD = { timetables: 4, events: 200 };

const slice = createSlice({
  name: 'switcher',
  initialState: { isOpen: false },
  reducers: { switcherToggled: (_, { payload: isOpen }) => ({ isOpen }) },
});

export const { switcherToggled } = slice.actions;

const NONE = [];

/** The timetables worth drawing unseen while someone chooses one, so that the choice is instant. */
export const selectDrawnAhead = createSelector(
  [selectTimetables, (state) => state.switcher.isOpen],
  (timetables, isOpen) =>
    isOpen
      ? timetables
          .filter(({ events }) => events.length <= MOST_DRAWN_AHEAD.events)
          .slice(-MOST_DRAWN_AHEAD.timetables)
      : NONE,
);

export default { slice };
