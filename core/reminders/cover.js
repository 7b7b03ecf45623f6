import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../timetable/week.js';
import {
  firstRingDay,
  irregularEventIds,
  ringTimesUntil,
  steadyDays,
  weeklyKey,
} from './ringTimes.js';
import { dayNumberOf, withinWeek } from './wallClock.js';

/** Dated triggers reach this far ahead at most. */
const MOST_DAYS = 372;
// A year of 2,000 weekly events would hold up every save, so a crowded week is read less far.
const MOST_OCCURRENCES = 10_000;

function daysToRead(timetables) {
  const weekly = timetables.reduce(
    (sum, { events }) => sum + events.filter(({ date }) => !date).length,
    0,
  );
  return Math.min(MOST_DAYS, Math.max(28, Math.floor((7 * MOST_OCCURRENCES) / weekly)));
}

/**
 * Counts what ring times cost, taken in order. Each minute of the week costs one weekly trigger for
 * as long as it rings the same every week, and after that one dated trigger for each of its rings.
 */
function createBudget(capacity, present, irregularIds) {
  /** By minute of the week: `{ key, rings }`, with a null key once it must be dated. */
  const minutes = new Map();
  /** Weekly minutes in the order in which they must next ring. */
  const expected = [];
  let used = 0;

  function spend(cost) {
    if (used + cost > capacity) return false;
    used += cost;
    return true;
  }

  return {
    /** Dates each weekly minute that failed to ring before `wallMinute`; returns one that cannot be. */
    passSilence(wallMinute) {
      while (expected[0]?.wallMinute < wallMinute) {
        const { minute, wallMinute: silent, count } = expected.shift();
        if (minute.key === null || minute.rings.length > count) continue;
        if (!spend(count - 1)) return { wallMinute: silent, reason: 'changes' };
        minute.key = null;
      }
    },

    /** Takes a ring time in, or returns why it does not fit. */
    add(ring) {
      const { wallMinute } = ring;
      const known = minutes.get(withinWeek(wallMinute));
      const mayBeWeekly = known ? known.key !== null : wallMinute - present <= MINUTES_PER_WEEK;
      const key = mayBeWeekly ? weeklyKey(ring, irregularIds) : null;
      const minute = known ?? { key, rings: [] };
      const wasWeekly = Boolean(known) && mayBeWeekly;
      const cost = !wasWeekly ? 1 : key === minute.key ? 0 : minute.rings.length;
      if (!spend(cost)) return { wallMinute, reason: wasWeekly ? 'changes' : 'full' };
      if (key !== minute.key) minute.key = null;
      const count = minute.rings.push(ring);
      minutes.set(withinWeek(wallMinute), minute);
      if (minute.key !== null)
        expected.push({ minute, count, wallMinute: wallMinute + MINUTES_PER_WEEK });
    },

    hasDatedFrom: (day) =>
      [...minutes.values()].some(
        ({ key, rings }) => key === null && dayNumberOf(rings.at(-1).wallMinute) >= day,
      ),

    triggers() {
      const triggers = [];
      for (const { key, rings } of minutes.values()) {
        const [{ wallMinute, items }] = rings;
        if (key === null) triggers.push(...rings);
        else triggers.push({ wallMinute, items, repeats: true, lastRing: rings.at(-1).wallMinute });
      }
      return triggers;
    },
  };
}

/**
 * The triggers that stay right longest within `capacity`: ring times, of which a weekly one has
 * `repeats`. Unless they are right for ever, `end` is `{ wallMinute, reason }` of the first minute
 * that they get wrong: a ring that has no room (`full`), or a weekly one that `changes`.
 */
export function longestCover(timetables, settings, present, capacity) {
  const budget = createBudget(capacity, present, irregularEventIds(timetables));
  const steady = steadyDays(timetables, settings, present);
  const dayEnd = (day) => (day + 1) * MINUTES_PER_DAY;

  function fill(days) {
    for (const ring of ringTimesUntil(timetables, settings, present, days)) {
      const end = budget.passSilence(ring.wallMinute) ?? budget.add(ring);
      if (end) return end;
    }
    return budget.passSilence(dayEnd(days.lastDay));
  }

  function findEnd() {
    const firstDay = firstRingDay(settings, present);
    const lastDay = firstDay + daysToRead(timetables);
    const end = fill({ firstDay, lastDay: Math.min(lastDay, steady.lastDay) });
    if (end || (steady.lastDay <= lastDay && !budget.hasDatedFrom(steady.firstDay))) return end;
    const horizon = { wallMinute: dayEnd(lastDay), reason: 'full' };
    return fill({ firstDay: steady.lastDay + 1, lastDay }) ?? horizon;
  }

  const end = findEnd();
  return { triggers: budget.triggers(), end };
}
