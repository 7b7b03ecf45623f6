import { groupBy } from '../collections.js';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, toClockText } from '../timetable/week.js';
import { readExceptions } from './exceptions.js';
import { oneOffs } from './oneOffs.js';
import { weeklyItems } from './slots.js';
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

function readSlot(items, first, exceptions) {
  const usual = items.filter((item) => !item.interrupted);
  const repeats = exceptions
    .suspects(first)
    .every((wallMinute) => sameItems(usual, exceptions.itemsAt(items, wallMinute)));
  return { items, usual, first, repeats };
}

/** Notifications in order of time, until there are more than fit or no more to come. */
function fromSlots(items, exceptions, now, capacity) {
  const present = wallMinuteOf(now);
  const byNextRing = groupBy(items, (item) => nextOccurrence(item.weekMinute, present));
  const due = [];
  const datedSlots = [];
  const addDated = (slot, wallMinute) => {
    const left = exceptions.itemsAt(slot.items, wallMinute);
    if (!left.length) return;
    const at = instantOf(wallMinute);
    // In the hour that a clock change repeats, a later wall time can be an earlier instant.
    if (at > now.getTime()) due.push({ wallMinute, at, items: left });
  };

  for (const first of Int32Array.from(byNextRing.keys()).sort()) {
    if (due.length > capacity) break;
    const slot = readSlot(byNextRing.get(first), first, exceptions);
    if (!slot.repeats) {
      datedSlots.push(slot);
      addDated(slot, first);
    } else if (slot.usual.length) {
      due.push({ wallMinute: first, at: instantOf(first), items: slot.usual, repeats: true });
    }
  }

  const weeksUntil = (day) => Math.floor((day - dayNumberOf(present)) / 7);
  const lastWeek = weeksUntil(exceptions.lastDay) + DATED_WEEKS;
  const firstWeek = Math.max(1, weeksUntil(exceptions.resumeDay) - 1);
  for (let week = firstWeek; week <= lastWeek && due.length <= capacity; week++) {
    for (const slot of datedSlots) addDated(slot, slot.first + week * MINUTES_PER_WEEK);
  }
  return { due, runsOut: datedSlots.some((slot) => slot.usual.length) };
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
 * rings. One that `repeats` does so weekly for ever; a slot that a pause or a skip touches is
 * planned date by date instead. If reminders are due after the last one, it has `endsCover`.
 *
 * Optional settings: `pausedUntil`, `skips`, `snoozes`, `testAt`, `timetableSwitches`,
 * `overrides`, `quietDuringEvents` and `summaryMin`; docs/reminders.md describes them.
 */
export function planReminders(timetables, settings, now, { capacity = REMINDER_CAPACITY } = {}) {
  const items = weeklyItems(timetables, settings);
  const exceptions = readExceptions(settings);
  const { due, runsOut } = fromSlots(items, exceptions, now, capacity);
  const all = [...due, ...oneOffs(items, settings, exceptions, now)].sort((a, b) => a.at - b.at);
  const plan = all.slice(0, capacity).map(toReminder);
  if (plan.length && (runsOut || all.length > capacity)) plan[plan.length - 1].endsCover = true;
  return plan;
}

/** The instant up to which the plan misses nothing, or null when it never runs out. */
export const coveredUntil = (plan) => plan.find((reminder) => reminder.endsCover)?.at ?? null;
