import { dequal } from 'dequal/lite';
import { pick } from '../collections.js';
import { addDays, mondayOf } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { namedDates } from '../dates/search.js';
import { canTakeRotation, rotationWeekOn, rotationWithWeek } from '../dates/term.js';
import { LIMITS, normalizeFields } from '../timetable/schema.js';

// A timetable's calendar is what decides on which dates its weekly lessons fall.
const CALENDAR = ['from', 'until', 'holidays', 'rotation'];
const REPEAT = ['day', 'weeks', 'from', 'until', 'allYear'];

const earliest = (...dates) => dates.filter(Boolean).sort()[0];
const latest = (...dates) => dates.filter(Boolean).sort().at(-1);

export const calendarOf = (timetable) => pick(timetable, CALENDAR);

export const hasCalendar = (timetable) => CALENDAR.some((field) => timetable[field]);

// A holiday's id and name do not move any lesson.
const withoutNames = ({ holidays = {}, ...calendar }) => ({
  ...calendar,
  holidays: Object.values(holidays)
    .map(({ from, until }) => from + until)
    .sort(),
});

/** Whether lessons of `offered` could fall on other dates under `calendar`. */
export const hasOtherDates = (offered, calendar) =>
  hasCalendar(offered) && !dequal(withoutNames(calendarOf(offered)), withoutNames(calendar));

/** With other holidays to skip, a rotation is restarted so that this week keeps its letter. */
function rotationUnder(target, offered, today) {
  const { rotation } = offered;
  const week = rotationWeekOn(offered, today);
  const keepsLetter = !week || week === rotationWeekOn({ ...target, rotation }, today);
  return keepsLetter ? rotation : rotationWithWeek({ ...target, rotation }, today, week);
}

/** The fields of `offered` that `target` lacks, and can take with no effect on its own events. */
export function fieldsToAdopt(offered, target, today) {
  const periods = pick(offered, target.periods ? [] : ['periods']);
  if (!target.events.length && !hasCalendar(target)) return { ...calendarOf(offered), ...periods };
  const canRotate = offered.rotation && canTakeRotation(target);
  return canRotate ? { rotation: rotationUnder(target, offered, today), ...periods } : periods;
}

/** The same set of weeks under every naming of the rotation's weeks, and then every week. */
function weekChoices(weeks, rotation) {
  if (!weeks || !rotation) return [undefined];
  const turned = Array.from({ length: rotation.weeks }, (_, turn) =>
    [...new Set(weeks.map((week) => ((week - 1 + turn) % rotation.weeks) + 1))].sort(
      (a, b) => a - b,
    ),
  );
  return [...turned, undefined];
}

/**
 * The repeat that falls on all of the same dates under `calendar`, with the fewest `extra` dates.
 * Undefined where extra dates would never end. With no first date, the past may differ.
 */
function closestRepeat(repeat, offered, calendar, today) {
  const term = repeat.allYear ? {} : offered;
  const inTerm = {
    from: latest(repeat.from, term.from),
    until: earliest(repeat.until, term.until),
  };
  const range = inTerm.from > inTerm.until ? { from: inTerm.from, until: inTerm.from } : inTerm;
  const named = [offered, calendar].map((each) => namedDates({ ...each, events: [range] }));
  const from = range.from ?? mondayOf(earliest(today, ...named.map(({ first }) => first)));
  // After this date, and the week that it is in, both calendars only repeat their cycles.
  const settled = addDays(latest(from, ...named.map(({ last }) => last)), 14);
  const cycles = 7 * (offered.rotation?.weeks ?? 1) * (calendar.rotation?.weeks ?? 1);
  const datesUnder = (timetable, event) =>
    occurrencesBetween(
      { ...timetable, events: [event] },
      from,
      range.until ?? addDays(settled, cycles),
    ).map(({ date }) => date);

  const wanted = new Set(datesUnder(offered, repeat));
  const choices = [repeat.allYear, true].flatMap((allYear) =>
    weekChoices(offered.rotation && repeat.weeks, calendar.rotation).map((weeks) => {
      const fields = { ...range, allYear, weeks };
      const dates = datesUnder(calendar, { day: repeat.day, ...fields });
      const extra = dates.filter((date) => !wanted.has(date));
      return { fields, extra, isWhole: dates.length - extra.length === wanted.size };
    }),
  );
  return choices
    .filter(({ isWhole, extra }) => isWhole && !(extra.at(-1) > settled))
    .sort((a, b) => a.extra.length - b.extra.length)[0];
}

/**
 * Rewrites lessons of `offered` so that under another `calendar` they fall on the dates that they
 * had. Gives null for one that cannot, such as an endless fortnight in a three-week rotation.
 */
export function keepingDates(offered, calendar, today) {
  const repeats = new Map();
  return (lesson) => {
    if (lesson.date) return lesson;
    const repeat = pick(lesson, REPEAT);
    const key = JSON.stringify(repeat);
    if (!repeats.has(key)) repeats.set(key, closestRepeat(repeat, offered, calendar, today));
    if (!repeats.get(key)) return null;

    const { fields, extra } = repeats.get(key);
    const exceptions = { ...lesson.exceptions };
    for (const monday of extra.map(mondayOf)) {
      if (!exceptions[monday]?.date) exceptions[monday] = { status: 'removed' };
    }
    if (Object.keys(exceptions).length > LIMITS.exceptions) return null;
    return normalizeFields({ ...lesson, ...fields, exceptions });
  };
}
