import { groupBy } from '../collections.js';
import { lessonKey } from '../text.js';

/** Rows that a second photo shows again. */
export function findRepeats(rows) {
  const read = rows.filter(({ reading }) => reading);
  const keyOf = (row) => `${row.startMin ?? row.period} ${row.weeks} ${lessonKey(row)}`;
  const repeats = [...groupBy(read, keyOf).values()].flatMap((same) =>
    same.filter(({ reading, isRepeat }) => isRepeat || reading.photoId !== same[0].reading.photoId),
  );
  return new Set(repeats);
}

/** Marks the repeats that a correction left behind, or correcting a lesson would bring back its old copy. */
export function keepingRepeats(before, after) {
  const were = findRepeats(before.rows);
  if (!were.size) return after;
  const still = findRepeats(after.rows);
  const mark = (row) => (were.has(row) && !still.has(row) ? { ...row, isRepeat: true } : row);
  return { ...after, rows: after.rows.map(mark) };
}
