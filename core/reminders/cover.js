import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../timetable/week.js';
import { itemsAt } from './items.js';
import { firstRingDay, readRingTimes, steadyDays } from './ringTimes.js';
import { dayNumberOf, withinWeek } from './wallClock.js';

/** Dated triggers reach this far ahead at most. */
const MOST_DAYS = 372;

/**
 * Counts what ring times cost, taken in order. Each minute of the week costs one weekly trigger for
 * as long as it rings the same every week, and after that one dated trigger for each of its rings.
 */
function createBudget(capacity, canStartWeekly) {
  /** By minute of the week: `{ key, rings }`, with a null key once it must be dated. */
  const minutes = new Map();
  /** Weekly minutes in the order in which they must next ring. */
  const expected = [];
  let passed = 0;
  let used = 0;

  function spend(cost) {
    if (used + cost > capacity) return false;
    used += cost;
    return true;
  }

  return {
    /** Dates each weekly minute that failed to ring before `wallMinute`; returns one that cannot be. */
    passSilence(wallMinute) {
      while (expected[passed]?.wallMinute < wallMinute) {
        const { minute, wallMinute: silent, count } = expected[passed++];
        if (minute.key === null || minute.rings.length > count) continue;
        if (!spend(count - 1)) return { wallMinute: silent, reason: 'changes' };
        minute.key = null;
      }
    },

    /** Takes a ring time in, or returns why it does not fit. */
    add(ring) {
      const { wallMinute } = ring;
      const weekMinute = withinWeek(wallMinute);
      const known = minutes.get(weekMinute);
      const mayBeWeekly = known ? known.key !== null : canStartWeekly(wallMinute);
      const key = mayBeWeekly ? ring.key : null;
      const minute = known ?? { key, rings: [] };
      const wasWeekly = Boolean(known) && mayBeWeekly;
      const cost = !wasWeekly ? 1 : key === minute.key ? 0 : minute.rings.length;
      if (!spend(cost)) return { wallMinute, reason: wasWeekly ? 'changes' : 'full' };
      if (key !== minute.key) minute.key = null;
      const count = minute.rings.push(ring);
      if (!known) minutes.set(weekMinute, minute);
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
        const repeats = key !== null;
        for (const { wallMinute, items } of repeats ? [rings[0]] : rings) {
          const lastRing = repeats ? rings.at(-1).wallMinute : wallMinute;
          triggers.push({ wallMinute, items: itemsAt(items, wallMinute), repeats, lastRing });
        }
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
export function longestCover(timetables, settings, present, { capacity, clock }) {
  // A weekly trigger rings late in a minute that a clock change skips. Android's works out its next
  // ring from this week's, so it is late in the week after too.
  const canStartWeekly = (wallMinute) =>
    wallMinute - present <= MINUTES_PER_WEEK &&
    !clock.skips(wallMinute) &&
    !clock.skips(wallMinute - MINUTES_PER_WEEK);
  const budget = createBudget(capacity, canStartWeekly);
  const steady = steadyDays(timetables, settings, present);
  const firstDay = firstRingDay(settings, present);
  const ringTimesOn = readRingTimes(timetables, settings, firstDay);
  const dayEnd = (day) => (day + 1) * MINUTES_PER_DAY;

  function fill(days) {
    for (let day = days.firstDay; day <= days.lastDay; day++) {
      for (const ring of ringTimesOn(day)) {
        if (ring.wallMinute <= present) continue;
        const end = budget.passSilence(ring.wallMinute) ?? budget.add(ring);
        if (end) return end;
      }
    }
    return budget.passSilence(dayEnd(days.lastDay));
  }

  function findEnd() {
    const lastDay = firstDay + MOST_DAYS;
    const end = fill({ firstDay, lastDay: Math.min(lastDay, steady.lastDay) });
    if (end || (steady.lastDay <= lastDay && !budget.hasDatedFrom(steady.firstDay))) return end;
    const horizon = { wallMinute: dayEnd(lastDay), reason: 'full' };
    return fill({ firstDay: steady.lastDay + 1, lastDay }) ?? horizon;
  }

  const end = findEnd();
  return { triggers: budget.triggers(), end };
}
