import { groupBy } from '../collections.js';
import { fromDayNumber, toDayNumber } from '../dates/days.js';
import { cycleDays, namedDates } from '../dates/search.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { changesOf, readItems } from './items.js';
import { isPausedOn } from './mutes.js';
import { dayNumberOf } from './wallClock.js';

/**
 * A minute at which something is due.
 * @typedef {object} RingTime
 * @property {number} wallMinute
 * @property {ReminderItem[]} items Those of the first day like its own: see `itemsAt`.
 * @property {string | null} key Equal for ring times that one weekly trigger can stand for, and null
 *   for one that none can.
 */

/** The ids of the events that happen once, or in only some weeks of a rotation. */
function irregularEventIds(timetables) {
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

function weeklyKey(items, irregularIds) {
  let key = '';
  for (const {
    timetable,
    event,
    events = [event],
    changes = changesOf(event, timetable),
  } of items) {
    if (changes.length) return null;
    for (const { eventId } of events) {
      if (irregularIds.has(eventId)) return null;
      key += `${eventId},`;
    }
    key += ';';
  }
  return key;
}

/**
 * `ringTimesOn(dayNumber)`, in order, for days from `firstDay` on. A day that is like an earlier one
 * is not read again, so a year costs little more than the days that differ.
 */
export function readRingTimes(timetables, settings, firstDay) {
  const readers = timetables.map((timetable) => readItems(timetable, settings, firstDay));
  const irregularIds = irregularEventIds(timetables);
  const firstOfPattern = new Map();

  function read(day) {
    const due = [].concat(...readers.map(({ itemsOn }) => itemsOn(day)));
    const byMinute = groupBy(
      due.filter((item) => !item.isDuringEvent),
      (item) => item.wallMinute,
    );
    const rings = [];
    byMinute.forEach((items, wallMinute) =>
      rings.push({ wallMinute, items, key: weeklyKey(items, irregularIds) }),
    );
    return rings.sort((a, b) => a.wallMinute - b.wallMinute);
  }

  return (day) => {
    const pattern = readers.reduce((text, { patternOn }) => `${text}|${patternOn(day)}`, '');
    if (!firstOfPattern.has(pattern)) firstOfPattern.set(pattern, { day, rings: read(day) });
    const first = firstOfPattern.get(pattern);
    if (first.day === day) return first.rings;
    const later = (day - first.day) * MINUTES_PER_DAY;
    return first.rings.map(({ wallMinute, items, key }) => ({
      wallMinute: wallMinute + later,
      items,
      key,
    }));
  };
}

/** Today, or the last day of a pause that has begun, so that a long one is passed at once. */
export function firstRingDay(settings, present) {
  const today = dayNumberOf(present);
  return isPausedOn(fromDayNumber(today), settings) ? toDayNumber(settings.pausedUntil) - 1 : today;
}

/** One whole cycle of days after every named date and mute. From then on, rings only repeat it. */
export function steadyDays(timetables, { pausedUntil, skips = [] }, present) {
  const dates = [
    pausedUntil,
    ...skips.map(({ date }) => date),
    ...timetables.map((timetable) => namedDates(timetable).last),
  ];
  const last = Math.max(dayNumberOf(present) - 1, ...dates.filter(Boolean).map(toDayNumber));
  // A night that begins on the last date runs into the next.
  return { firstDay: last + 2, lastDay: last + Math.max(0, ...timetables.map(cycleDays)) };
}
