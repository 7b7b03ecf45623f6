import { groupBy } from '../collections.js';
import { subjectKey } from '../text.js';
import { byWeekOrder } from '../timetable/week.js';
import { fitsInDay } from './bells.js';

// Longer than this and the gap is lunch or a free period, not the pause inside a double.
const LONGEST_PAUSE = 15;

/** Runs of rows that are one subject, in one room, back to back. */
export function findDoubles(rows) {
  const timed = rows.filter(
    (row) => row.title && row.day !== null && row.startMin !== null && fitsInDay(row),
  );
  const lessons = groupBy(timed, (row) =>
    JSON.stringify([
      row.timetable,
      row.day,
      [row.weeks, row.date, row.from, row.until, row.exceptions],
      subjectKey(row.title),
      row.location,
      row.teacher,
    ]),
  );
  const runs = [];
  for (const sameLesson of lessons.values()) {
    let run = [];
    for (const row of sameLesson.sort(byWeekOrder)) {
      const pause = run.length ? row.startMin - run.at(-1).endMin : Infinity;
      if (pause >= 0 && pause <= LONGEST_PAUSE) run.push(row);
      else runs.push((run = [row]));
    }
  }
  return runs.filter((run) => run.length > 1).map((run) => run.map(({ id }) => id));
}

function joinReadings(a, b) {
  if (!a || !b) return a ?? b;
  const doubts = [...new Set([...a.doubts, ...b.doubts])];
  if (!a.box || !b.box || a.photoId !== b.photoId) return { ...a, doubts };
  const [x, y] = [0, 1].map((axis) => Math.min(a.box[axis], b.box[axis]));
  const [right, bottom] = [0, 1].map((axis) =>
    Math.max(a.box[axis] + a.box[axis + 2], b.box[axis] + b.box[axis + 2]),
  );
  return { ...a, doubts, box: [x, y, right - x, bottom - y] };
}

function joinTwo(a, b) {
  const period = a.period && b.period && [a.period[0], b.period[1]];
  return {
    ...a,
    endMin: b.endMin,
    period,
    timedByBells: a.timedByBells && b.timedByBells,
    reading: joinReadings(a.reading, b.reading),
  };
}

export function withDoublesJoined(rows, runs) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const ids of runs) {
    byId.set(ids[0], ids.map((id) => byId.get(id)).reduce(joinTwo));
    for (const id of ids.slice(1)) byId.delete(id);
  }
  return [...byId.values()];
}
