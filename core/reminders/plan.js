import { groupBy } from '../collections.js';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, toClockText } from '../timetable/week.js';
import { readMutes } from './mutes.js';
import { snoozesAndTest } from './snoozes.js';
import { weeklyItems } from './ringTimes.js';
import {
  dayNumberOf,
  instantOf,
  nextOccurrence,
  wallMinuteOf,
  weekdayAndMinute,
  writeDayNumber,
} from './wallClock.js';

/** What iOS keeps pending, and so the default. */
export const REMINDER_CAPACITY = 64;

const DATED_WEEKS = 52;

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function readRingTime(items, first, mutes) {
  const usual = items.filter((item) => !item.interrupted);
  const repeats = mutes
    .suspects(first)
    .every((wallMinute) => sameItems(usual, mutes.itemsAt(items, wallMinute)));
  return { items, usual, first, repeats };
}

/** Notifications in order of time, until there are more than fit or no more to come. */
function fromRingTimes(items, mutes, now, capacity) {
  const present = wallMinuteOf(now);
  const byNextRing = groupBy(items, (item) => nextOccurrence(item.weekMinute, present));
  const due = [];
  const datedRingTimes = [];
  const addDated = (ringTime, wallMinute) => {
    const left = mutes.itemsAt(ringTime.items, wallMinute);
    if (!left.length) return;
    const at = instantOf(wallMinute);
    // In the hour that a clock change repeats, a later wall time can be an earlier instant.
    if (at > now.getTime()) due.push({ wallMinute, at, items: left });
  };

  for (const first of [...byNextRing.keys()].sort((a, b) => a - b)) {
    if (due.length > capacity) break;
    const ringTime = readRingTime(byNextRing.get(first), first, mutes);
    if (!ringTime.repeats) {
      datedRingTimes.push(ringTime);
      addDated(ringTime, first);
    } else if (ringTime.usual.length) {
      due.push({ wallMinute: first, at: instantOf(first), items: ringTime.usual, repeats: true });
    }
  }

  const weeksUntil = (day) => Math.floor((day - dayNumberOf(present)) / 7);
  const lastWeek = weeksUntil(mutes.lastDay) + DATED_WEEKS;
  const firstWeek = Math.max(1, weeksUntil(mutes.resumeDay) - 1);
  for (let week = firstWeek; week <= lastWeek && due.length <= capacity; week++) {
    for (const ringTime of datedRingTimes)
      addDated(ringTime, ringTime.first + week * MINUTES_PER_WEEK);
  }
  return { due, runsOut: datedRingTimes.some((ringTime) => ringTime.usual.length) };
}

// Soonest event first, summaries last.
const urgency = (item) => item.lead ?? MINUTES_PER_DAY + 1;

function toReminder({ id, wallMinute, at, items, repeats = false }) {
  const { weekday, min } = weekdayAndMinute(wallMinute);
  const date = writeDayNumber(dayNumberOf(wallMinute));
  const ordered = [...items].sort((a, b) => urgency(a) - urgency(b));
  return {
    id: id ?? `${repeats ? `weekly-${weekday}` : date}-${toClockText(min)}`,
    eventIds: ordered.filter((item) => item.event).map((item) => item.event.id),
    weekday,
    min,
    date,
    at,
    repeats,
    items: ordered,
    endsCover: false,
  };
}

/**
 * The notifications that should be pending, nearest first. `date` and `at` tell when each next
 * rings. One that `repeats` does so weekly for ever; a ring time that a pause or a skip touches is
 * planned date by date instead. If reminders are due after the last one, it has `endsCover`.
 *
 * Optional settings: `pausedUntil`, `skips`, `snoozes`, `testAt`, `timetableSwitches`,
 * `overrides`, `quietDuringEvents` and `summaryMin`; docs/reminders.md describes them.
 */
export function planReminders(timetables, settings, now, { capacity = REMINDER_CAPACITY } = {}) {
  const items = weeklyItems(timetables, settings);
  const mutes = readMutes(settings);
  const { due, runsOut } = fromRingTimes(items, mutes, now, capacity);
  const all = [...due, ...snoozesAndTest(items, settings, mutes, now)].sort((a, b) => a.at - b.at);
  const plan = all.slice(0, capacity).map(toReminder);
  if (plan.length && (runsOut || all.length > capacity)) plan[plan.length - 1].endsCover = true;
  return plan;
}

/** The instant up to which the plan misses nothing, or null when it never runs out. */
export const coveredUntil = (plan) => plan.find((reminder) => reminder.endsCover)?.at ?? null;
