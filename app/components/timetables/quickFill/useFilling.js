import { applyChange, diffTimetables, isEmptyChange } from '@weekly-timetable/core';
import { useState } from 'react';

/** Keeps each tap as a change, and shows them all on `stored` as it is now. */
export function useFilling(stored) {
  const [steps, setSteps] = useState([]);
  const replay = (changes) =>
    changes.reduce((before, step) => applyChange(before, step, {}), stored);
  const timetable = replay(steps);
  const change = diffTimetables(stored, timetable);
  return {
    timetable,
    change,
    hasChanges: !isEmptyChange(change),
    make: (step) => setSteps((earlier) => [...earlier, step]),
    undo: steps.length > 0 ? () => setSteps((earlier) => earlier.slice(0, -1)) : undefined,
  };
}
