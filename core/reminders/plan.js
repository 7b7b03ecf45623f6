import { MINUTES_PER_DAY, toClockText } from '../timetable/week.js';
import { longestCover } from './cover.js';
import { timetableReminds } from './rules.js';
import { snoozesAndTest } from './snoozes.js';
import { createClock, dateOfWallMinute, weekdayAndMinute } from './wallClock.js';

/**
 * A notification that should be pending.
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string[]} eventIds
 * @property {ReminderItem[]} items Soonest event first, summaries last.
 * @property {number} at The first ring in milliseconds; `date`, `weekday` and `min` are its wall time.
 * @property {boolean} repeats Whether it rings every week from then on, or once.
 * @property {boolean} isInstant Whether only `at` says when it rings, as for a snooze.
 * @property {{ until: number, reason: 'full' | 'changes' }} [endsCover] On the one that asks for
 *   the app: the instant up to which the plan is right, and why it is not after that.
 */

/** What iOS keeps pending, and so the default. */
export const REMINDER_CAPACITY = 64;

const NOTICE_MIN = 18 * 60;

const urgency = (item) => item.lead ?? MINUTES_PER_DAY + 1;

/** A minute that a clock change skips would ring late, so it counts back from its events' start. */
function ringInstant({ wallMinute, items }, clock) {
  const countedBack = ({ lead = 0 }) => clock.instantOf(wallMinute + lead) - lead * 60_000;
  if (clock.skips(wallMinute)) return Math.min(...items.map(countedBack));
}

function toReminder(trigger, clock) {
  const {
    id,
    wallMinute,
    at = ringInstant(trigger, clock),
    items,
    repeats = false,
    endsCover,
  } = trigger;
  const { weekday, min } = weekdayAndMinute(wallMinute);
  const [{ event, tomorrow, lead }] = items;
  const date = lead >= 0 && !tomorrow ? event.date : dateOfWallMinute(wallMinute);
  const ordered = items.length > 1 ? [...items].sort((a, b) => urgency(a) - urgency(b)) : items;
  return {
    id: id ?? `${repeats ? `weekly-${weekday}` : date}-${toClockText(min)}`,
    eventIds: ordered.filter((item) => item.event).map((item) => item.event.eventId),
    items: ordered,
    at: at ?? clock.instantOf(wallMinute),
    date,
    weekday,
    min,
    repeats,
    isInstant: at !== undefined,
    endsCover,
  };
}

/**
 * The last ring of a cover that ends also asks for the app. If that ring comes from a weekly trigger
 * that has rung before, its words are fixed, so a notice of its own comes on the last evening.
 * With no room for one, that trigger names the date every week.
 */
function triggersWithNotice(timetables, settings, present, { capacity, clock }) {
  const { triggers, end } = longestCover(timetables, settings, present, { capacity, clock });
  if (!end) return triggers;
  const endsCover = { until: clock.instantOf(end.wallMinute - 1), reason: end.reason };
  const last = triggers.sort((a, b) => a.lastRing - b.lastRing).at(-1);
  const onLast = (notice) => [...triggers.slice(0, -1), { ...last, endsCover: notice }];
  if (last && last.lastRing === last.wallMinute) return onLast(endsCover);
  if (triggers.length === capacity) return onLast({ ...endsCover, reason: 'changes' });
  const evening = end.wallMinute - 1 - ((end.wallMinute - 1 - NOTICE_MIN) % MINUTES_PER_DAY);
  const wallMinute = Math.max(evening, present + 1);
  return [...triggers, { id: 'cover-ends', wallMinute, items: [{ kind: 'coverEnds' }], endsCover }];
}

/** Lessons are told apart by id, so one that comes without, as from a file, is named by its place. */
function withIds(timetable, place) {
  if (timetable.events.every(({ id }) => id !== undefined)) return timetable;
  const named = (event, index) => ({ ...event, id: event.id ?? `${place}.${index}` });
  return { ...timetable, events: timetable.events.map(named) };
}

/**
 * The notifications that stay right longest within `capacity`, nearest first. docs/reminders.md
 * describes the optional settings. `offsetAt` is for a wall clock other than that of `Date`.
 * @returns {Reminder[]}
 */
export function planReminders(
  timetables,
  settings,
  now,
  { capacity = REMINDER_CAPACITY, offsetAt } = {},
) {
  const reminding = timetables
    .map(withIds)
    .filter((timetable) => timetableReminds(timetable, settings) && timetable.events.length > 0);
  const clock = createClock(offsetAt);
  const extras = snoozesAndTest(reminding, settings, now, clock).slice(0, capacity - 1);
  const triggers = triggersWithNotice(reminding, settings, clock.wallMinuteOf(now), {
    capacity: capacity - extras.length,
    clock,
  });
  return (
    [...triggers, ...extras]
      .map((trigger) => toReminder(trigger, clock))
      // Around a clock change, a later wall time can be an earlier instant.
      .filter(({ at, repeats }) => repeats || at > now.getTime())
      .sort((a, b) => a.at - b.at)
  );
}

/** The instant up to which the plan is right, or null when it never runs out. */
export const coveredUntil = (plan) =>
  plan.find(({ endsCover }) => endsCover)?.endsCover.until ?? null;
