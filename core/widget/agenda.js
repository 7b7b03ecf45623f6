import { addDays, isInRange, toDateText } from '../dates/days.js';
import { byDateAndStart } from '../dates/occurrences.js';
import { announcedBetween, nextAnnouncedDay } from '../reminders/mutes.js';
import { inWallMinutes, wallMinuteOf } from '../reminders/wallClock.js';

const announcedAround = (timetable, settings, from, until) =>
  announcedBetween(timetable, settings, addDays(from, -1), until).concat(
    nextAnnouncedDay(timetable, settings, addDays(until, 1)),
  );

/** The term, cut short at the last of its `lessons` if none lies after `until`. */
function usedTerm(timetable, lessons, from, until) {
  const last = lessons.at(-1)?.date ?? addDays(from, -2);
  const isCutShort = last <= until && !(timetable.until < last);
  return { from: timetable.from, until: isCutShort ? last : timetable.until };
}

function lessonsOutside(term, other, settings, from, until) {
  const afterTerm =
    term.until > until ? nextAnnouncedDay(other, settings, addDays(term.until, 1)) : [];
  return announcedAround(other, settings, from, until)
    .filter(({ date }) => !isInRange(date, term) && date !== afterTerm[0]?.date)
    .concat(afterTerm)
    .map((occurrence) => ({ whose: other.name, ...occurrence }));
}

/**
 * `{ occurrence, start, end }`, in wall minutes, of what is announced from the night before `from`
 * to `until`, and on the first day after that with any. So the next lesson is always among them.
 * Outside the timetable's term `others` join it, and their occurrences say `whose` they are.
 */
export function agendaBetween(timetable, settings, from, until, others = []) {
  const own = announcedAround(timetable, settings, from, until);
  const term = usedTerm(timetable, own, from, until);
  const joining = timetable.events.length
    ? others.flatMap((other) => lessonsOutside(term, other, settings, from, until))
    : [];
  return inWallMinutes(joining.length ? own.concat(joining).sort(byDateAndStart) : own);
}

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
