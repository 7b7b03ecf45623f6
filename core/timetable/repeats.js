import { addDays, daysBetween, isInRange, mondayOf } from '../dates/days.js';
import { rotationWeekOn } from '../dates/term.js';
import { withChanges } from './change.js';

/**
 * What was chosen under Repeats, as far as it is not a field of the event.
 * @typedef {object} Repeat
 * @property {'every' | 'weeks' | 'chosen' | 'between' | 'once' | 'rota'} kind
 * @property {string[]} [chosenWeeks] Their Mondays, in order.
 * @property {boolean} [bringsWeeksBack] The event had chosen weeks, and their gaps are to go.
 * @property {Rota} [rota]
 * @property {object} [rotation] A new one, for week A or B in a timetable that has none.
 */

const WEEKS_WITHOUT_TERM = 20;
const MOST_WEEKS_OFFERED = 104;

const isRemoved = (exception) => exception?.status === 'removed';

export function repeatKindOf(event, timetable) {
  if (event.date) return 'once';
  const hasGaps = Object.values(event.exceptions ?? {}).some(isRemoved);
  if (event.from && event.until && hasGaps) return 'chosen';
  if (event.from || event.until) return 'between';
  return event.weeks && timetable.rotation ? 'weeks' : 'every';
}

const mondaysBetween = (from, until) =>
  Array.from({ length: Math.floor(daysBetween(mondayOf(from), until) / 7) + 1 }, (_, index) =>
    addDays(mondayOf(from), 7 * index),
  );

/** The Mondays to choose from: the term's, or else those of some months from `date`. */
export function weeksToChooseFrom(timetable, event, date) {
  const last = timetable.until;
  const from = timetable.from ?? [event.from ?? date, date, last ?? date].sort()[0];
  const ahead = addDays([from, date].sort()[1], 7 * WEEKS_WITHOUT_TERM - 7);
  const until = last ?? [ahead, event.until ?? ahead].sort()[1];
  const mondays = mondaysBetween(from, until);
  const present = mondays.indexOf(mondayOf(date));
  const first = mondays.length > MOST_WEEKS_OFFERED ? present - MOST_WEEKS_OFFERED / 2 : 0;
  return mondays.slice(Math.max(0, first)).slice(0, MOST_WEEKS_OFFERED);
}

/** Those of `mondays` in whose week the event is planned, holidays aside. */
export const plannedWeeks = (timetable, event, mondays) =>
  mondays.filter((monday) => {
    const date = addDays(monday, event.day - 1);
    const isItsWeek =
      !event.weeks || !timetable.rotation || event.weeks.includes(rotationWeekOn(timetable, date));
    return isItsWeek && isInRange(date, event) && !isRemoved(event.exceptions?.[monday]);
  });

/** An exception with `changes` made, where null clears a field. It is null once it holds nothing. */
export function exceptionWith(exception, changes) {
  const kept = Object.entries({ ...exception, ...changes }).filter(([, value]) => value != null);
  return kept.length ? Object.fromEntries(kept) : null;
}

function withWeeksRemoved(event, mondays) {
  const exceptions = {};
  for (const monday of new Set([...Object.keys(event.exceptions ?? {}), ...mondays])) {
    const exception = event.exceptions?.[monday];
    const status = mondays.includes(monday) ? 'removed' : null;
    if (status || isRemoved(exception)) exceptions[monday] = exceptionWith(exception, { status });
  }
  return withChanges(event, { exceptions });
}

/** The event, which has the form's fields already, with the rest of what `repeat` means. */
export function withRepeat(event, repeat) {
  if (repeat?.kind === 'once') return withChanges(event, { exceptions: null });
  if (repeat?.bringsWeeksBack) event = withWeeksRemoved(event, []);
  const weeks = repeat?.chosenWeeks;
  if (!weeks?.length) return event;
  const range = { from: weeks[0], until: addDays(weeks.at(-1), 6) };
  const gaps = mondaysBetween(range.from, range.until).filter((monday) => !weeks.includes(monday));
  return withWeeksRemoved(withChanges(event, { ...range, weeks: null }), gaps);
}

/** The exceptions that another day of the same subject starts with: only its chosen weeks' gaps. */
export const gapsOf = (event) =>
  Object.fromEntries(
    Object.entries(event.from && event.until ? (event.exceptions ?? {}) : {})
      .filter(([, exception]) => isRemoved(exception))
      .map(([monday]) => [monday, { status: 'removed' }]),
  );
