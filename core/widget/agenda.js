import { addDays, toDateText } from '../dates/days.js';
import { announcedBetween, nextAnnouncedDay } from '../reminders/mutes.js';
import { inWallMinutes, wallMinuteOf } from '../reminders/wallClock.js';

/**
 * `{ occurrence, start, end }`, in wall minutes, of what is announced from the night before `from`
 * to `until`, and on the first day after that with any. So the next lesson is always among them.
 */
export const agendaBetween = (timetable, settings, from, until) =>
  inWallMinutes([
    ...announcedBetween(timetable, settings, addDays(from, -1), until),
    ...nextAnnouncedDay(timetable, settings, addDays(until, 1)),
  ]);

/** Divides entries with a `start` and `end` into those `underWay` and those `toCome`. */
export const splitAt = (agenda, wallMinute) => ({
  underWay: agenda.filter(({ start, end }) => start <= wallMinute && wallMinute < end),
  toCome: agenda.filter(({ start }) => start > wallMinute),
});

/** The occurrence that began last of those under way, and the one that starts `next`. */
export function nowAndNext(timetable, settings, now) {
  const today = toDateText(now);
  const { underWay, toCome } = splitAt(
    agendaBetween(timetable, settings, today, today),
    wallMinuteOf(now),
  );
  return { current: underWay.at(-1)?.occurrence, next: toCome[0]?.occurrence };
}
