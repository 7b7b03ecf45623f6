import { groupBy } from '../collections.js';
import { fromDayNumber, toDayNumber } from '../dates/days.js';
import { namedDates, repeatsAfter } from '../dates/search.js';
import { changesOf, itemsBetween } from './items.js';
import { isPausedOn } from './mutes.js';
import { dayNumberOf } from './wallClock.js';

/**
 * A minute at which something is due.
 * @typedef {{ wallMinute: number, items: ReminderItem[] }} RingTime
 */

// The first stretch of days holds about this many events, so that a huge week is not read whole.
const FIRST_STRETCH_EVENTS = 250;
const LONGEST_STRETCH_DAYS = 64;

/** The ring times after the wall minute `present` and up to `lastDay`, in order, read as needed. */
export function* ringTimesUntil(timetables, settings, present, { firstDay, lastDay }) {
  const eventCount = timetables.reduce((sum, { events }) => sum + events.length, 1);
  let days = Math.min(8, Math.ceil((7 * FIRST_STRETCH_EVENTS) / eventCount));
  for (
    let from = firstDay;
    from <= lastDay;
    from += days, days = Math.min(2 * days, LONGEST_STRETCH_DAYS)
  ) {
    const until = Math.min(lastDay, from + days - 1);
    const items = timetables
      .flatMap((timetable) => itemsBetween(timetable, settings, from, until))
      .filter((item) => item.wallMinute > present && !item.isDuringEvent);
    const byMinute = groupBy(items, (item) => item.wallMinute);
    for (const wallMinute of new Float64Array([...byMinute.keys()]).sort()) {
      yield { wallMinute, items: byMinute.get(wallMinute) };
    }
  }
}

/** Today, or the last day of a pause that has begun, so that a long one is passed at once. */
export function firstRingDay(settings, present) {
  const today = dayNumberOf(present);
  return isPausedOn(fromDayNumber(today), settings) ? toDayNumber(settings.pausedUntil) - 1 : today;
}

/** One whole cycle of days after every named date and mute. From then on, rings only repeat it. */
export function steadyDays(timetables, { pausedUntil, skips = [] }, present) {
  const dates = [
    fromDayNumber(dayNumberOf(present) - 1),
    pausedUntil,
    ...skips.map(({ date }) => date),
    ...timetables.map((timetable) => namedDates(timetable).last),
  ];
  const last = dates.filter(Boolean).sort().at(-1);
  const ends = timetables.map(({ rotation }) => repeatsAfter({ rotation, events: [] }, last));
  // A night that begins on the last date runs into the next.
  return { firstDay: toDayNumber(last) + 2, lastDay: toDayNumber([last, ...ends].sort().at(-1)) };
}

/** The ids of the events that happen once, or in only some weeks of a rotation. */
export function irregularEventIds(timetables) {
  const ids = new Set();
  for (const { events, rotation } of timetables) {
    const missesWeeks = (weeks) =>
      weeks.filter((week) => week <= rotation.weeks).length < rotation.weeks;
    for (const { id, date, weeks } of events) {
      if (date || (rotation && weeks && missesWeeks(weeks))) ids.add(id);
    }
  }
  return ids;
}

/** Equal for ring times that one weekly trigger can stand for, and null for one that none can. */
export function weeklyKey({ items }, irregularIds) {
  let key = '';
  for (const { timetable, event, events = [event], changes } of items) {
    if (changes?.length) return null;
    for (const each of events) {
      if (irregularIds.has(each.eventId) || changesOf(each, timetable).length) return null;
      key += `${each.eventId},`;
    }
    key += ';';
  }
  return key;
}
