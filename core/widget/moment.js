import { MINUTES_PER_DAY, dayOfDate, minuteOfDate } from '../timetable/week.js';

/*
 * A widget snapshot is one week with every text already in the user's language:
 *   { words: { next, noSchedule, noEvents, freeDay, dayDone, more, outdated }, days }
 * `days` is null with no timetable, or Monday to Sunday as { name, short, nextWeek, events }.
 * Events are in order of time: { title, location, color, startMin, endMin, start }.
 */

/** Where the number goes in `words.more`. */
export const WIDGET_COUNT_MARK = '#';

const MINUTE_MS = 60_000;

function nextEvent({ words, days }, dayIndex, minute) {
  for (let ahead = 0; ahead <= 7; ahead++) {
    const day = days[(dayIndex + ahead) % 7];
    const event = day.events.find(({ startMin }) => ahead > 0 || startMin > minute);
    if (!event) continue;
    const { title, location, color, start } = event;
    const dayName = ahead === 7 ? day.nextWeek : day.short;
    const when = ahead === 0 ? start : `${dayName} ${start}`;
    return { heading: words.next, event: { title, location, color, when } };
  }
  return { message: words.noEvents };
}

function restOfDay({ words }, { name: heading, events }, minute) {
  const remaining = events.filter(({ endMin }) => endMin > minute);
  if (remaining.length > 0) return { heading, events: remaining };
  return { heading, message: events.length > 0 ? words.dayDone : words.freeDay };
}

/** When the wall clock is `minutes` further on, or jumps before that. */
function instantAfter(now, minutes) {
  const instant = (step) => (Math.floor(now.getTime() / MINUTE_MS) + step) * MINUTE_MS;
  const hasJumped = (step) =>
    new Date(instant(step)).getTimezoneOffset() !== now.getTimezoneOffset();
  let step = hasJumped(minutes) ? 1 : minutes;
  while (step < minutes && !hasJumped(step)) step++;
  return new Date(instant(step));
}

/** What the `small` and `medium` widget show at `now`, which holds until `changesAt`. */
export function widgetsAt(snapshot, now) {
  const dayIndex = dayOfDate(now) - 1;
  const minute = minuteOfDate(now);
  const today = snapshot.days?.[dayIndex];
  const turns = (today?.events ?? []).flatMap(({ startMin, endMin }) => [startMin, endMin]);
  const nextTurn = Math.min(MINUTES_PER_DAY, ...turns.filter((turn) => turn > minute));
  const noSchedule = { message: snapshot.words.noSchedule };
  return {
    small: today ? nextEvent(snapshot, dayIndex, minute) : noSchedule,
    medium: today ? restOfDay(snapshot, today, minute) : noSchedule,
    changesAt: instantAfter(now, nextTurn - minute),
  };
}

/** A space as wide as a digit puts 9:00 in line with 10:00. */
const widenHour = (time) => time.replace(/(^|\D)(\d:)/, '$1\u2007$2');

/** Cuts a widget's list to the `rowCount` that it has room for, and says how many `more` follow. */
export function fitWidget({ events, ...face }, { words }, rowCount) {
  if (!events) return face;
  const shown = events.slice(0, rowCount);
  const hasLongHour = shown.some(({ start }) => /\d\d:/.test(start));
  const rows = shown.map(({ title, location, color, start }) => {
    const when = hasLongHour ? widenHour(start) : start;
    return { title, location, color, when };
  });
  const hidden = events.length - rows.length;
  if (hidden === 0) return { ...face, rows };
  return { ...face, rows, more: words.more.replace(WIDGET_COUNT_MARK, hidden) };
}
