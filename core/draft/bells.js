import { MINUTES_PER_DAY } from '../timetable/week.js';

const pattern = (firstStart, lessonMin, breakMin, lunchAfter, lunchMin, longBreaks = {}) => ({
  firstStart,
  lessonMin,
  breakMin,
  lunchAfter,
  lunchMin,
  longBreaks,
  adjusted: {},
});

/** Typical days, as a starting point. Lunch and long breaks stand in place of the usual break. */
export const BELL_PATTERNS = {
  koPrimary: pattern(540, 40, 10, 4, 50),
  koMiddle: pattern(540, 45, 10, 4, 60),
  koHigh: pattern(520, 50, 10, 4, 60),
  jaPrimary: pattern(525, 45, 5, 4, 80, { 2: 20 }),
  jaSecondary: pattern(530, 50, 10, 4, 50),
  jaUniversity: pattern(540, 90, 10, 2, 50),
  enSecondary: pattern(540, 60, 0, 4, 50, { 2: 20 }),
};

/**
 * `[{ startMin, endMin }]`, indexed by period from 0 (the Korean "0교시") to `lastPeriod`.
 * The periods after an adjusted one follow it, so one change makes room for an assembly.
 */
export function bellTimes(bells, lastPeriod) {
  const { firstStart, lessonMin, breakMin, lunchAfter, lunchMin, longBreaks, adjusted } = bells;
  const pauseAfter = (period) =>
    period === lunchAfter ? lunchMin : (longBreaks[period] ?? breakMin);
  const times = [];
  for (let period = 0; period <= lastPeriod; period++) {
    const usualStart =
      period <= 1
        ? firstStart - (1 - period) * (lessonMin + breakMin)
        : times[period - 1].endMin + pauseAfter(period - 1);
    const startMin = adjusted[period]?.startMin ?? usualStart;
    times.push({ startMin, endMin: adjusted[period]?.endMin ?? startMin + lessonMin });
  }
  return times;
}

export const fitsInDay = ({ startMin, endMin }) =>
  startMin >= 0 && endMin > startMin && endMin <= MINUTES_PER_DAY;

const wasUnreadable = (row) => row.reading?.error === 'unreadableTime';

export const needsBells = (row) =>
  row.period !== null && row.startMin === null && row.endMin === null && !wasUnreadable(row);

export const needsLength = (row) =>
  row.startMin !== null && row.endMin === null && row.reading !== null && !wasUnreadable(row);

const followsBells = (row) => row.timedByBells || needsBells(row);

/** The first and last period that bell times apply to, or null where no row uses them. */
export function bellPeriods(rows) {
  const periods = rows.filter(followsBells).flatMap(({ period }) => period);
  return periods.length ? [Math.min(1, ...periods), Math.max(...periods)] : null;
}

function withBells(rows, bells) {
  const times = bellTimes(bells, bellPeriods(rows)?.[1] ?? 0);
  return rows.map((row) => {
    if (!followsBells(row)) return row;
    const [first, last] = row.period;
    const { startMin } = times[first];
    return { ...row, startMin, endMin: times[last].endMin, timedByBells: true };
  });
}

/** A cell over several periods ends one lesson after its last period starts. */
function withLessonLength(rows, minutes) {
  const timed = rows.filter(({ period, startMin }) => period && startMin !== null);
  const periodStarts = new Map(timed.map(({ period, startMin }) => [period[0], startMin]));
  return rows.map((row) => {
    if (!needsLength(row)) return row;
    const [first, last] = row.period ?? [0, 0];
    const lastStart =
      (last > first && periodStarts.get(last)) || row.startMin + (last - first) * minutes;
    return { ...row, endMin: Math.min(MINUTES_PER_DAY, lastStart + minutes) };
  });
}

/** Gives the draft's bell times and lesson length to every row that follows or waits for them. */
export function withAnswers(draft) {
  const belled = draft.bells ? withBells(draft.rows, draft.bells) : draft.rows;
  return { ...draft, rows: draft.lessonMin ? withLessonLength(belled, draft.lessonMin) : belled };
}
