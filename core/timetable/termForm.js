import { addDays, mondayOf } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';

const MOST_DAYS_COUNTED = 2 * 366;

/** The date that people can say the week of: `today`, or the start of a term that lies ahead. */
export const dateToAskAbout = ({ from }, today) => (from > today ? from : today);

/** Weeks A and B, beginning with A, until the user says which week it is. */
export const newRotation = (timetable, today) => ({
  weeks: 2,
  start: mondayOf(dateToAskAbout(timetable, today)),
  skipsHolidays: true,
});

const isOutsideTerm = (event, { from, until }) =>
  !event.allYear && !event.date && (event.from > until || event.until < from);

const isBeyondRotation = ({ weeks, date }, { rotation }) =>
  Boolean(weeks && rotation) && !date && weeks.every((week) => week > rotation.weeks);

/** How many times lessons happened in the stretches that the new term cuts off the old one. */
function countCutOff(before, { from, until }) {
  const stretches = [
    before.from < from && [
      [before.from, addDays(from, -MOST_DAYS_COUNTED)].sort()[1],
      addDays(from, -1),
    ],
    before.until > until && [
      addDays(until, 1),
      [before.until, addDays(until, MOST_DAYS_COUNTED)].sort()[0],
    ],
  ].filter(Boolean);
  const count = (timetable) =>
    stretches.flatMap((range) => occurrencesBetween(timetable, ...range)).length;
  return Math.max(0, count(before) - count({ ...before, from, until }));
}

/** How many lessons a shorter term and a shorter rotation each hide. Neither deletes any. */
export function hiddenLessons(before, after) {
  const newly = (isHidden) =>
    before.events.filter((event) => isHidden(event, after) && !isHidden(event, before)).length;
  return {
    byTerm: countCutOff(before, after) || newly(isOutsideTerm),
    byRotation: newly(isBeyondRotation),
  };
}

/** What removing the rotation does to the events, keeping those of `week`, or with 'all' every one. */
export function keepWeekChange({ events }, week) {
  const rotating = events.filter(({ weeks, date }) => weeks && !date);
  const stays = ({ weeks }) => week === 'all' || weeks.includes(week);
  return {
    update: rotating.filter(stays).map(({ id }) => ({ id, weeks: null })),
    remove: rotating.filter((event) => !stays(event)).map(({ id }) => id),
  };
}
