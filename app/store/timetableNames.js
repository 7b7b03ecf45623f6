import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectTimetables } from './timetables';

/**
 * The name to show for each timetable, by id. Where two have one name, the later is "Mina (2)". The
 * family's come first, so that every member calls them the same.
 */
export const selectTimetableNames = createSelector(
  [selectTimetables],
  (timetables) => {
    const names = {};
    const taken = new Set();
    const sharedFirst = [
      ...timetables.filter(({ sync }) => sync),
      ...timetables.filter(({ sync }) => !sync),
    ];
    for (const { id, name } of sharedFirst) {
      names[id] = name;
      for (let number = 2; taken.has(names[id]); number++) names[id] = `${name} (${number})`;
      taken.add(names[id]);
    }
    return names;
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
