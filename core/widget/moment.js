import { toDayNumber } from '../dates/days.js';
import { dayNumberOf, wallMinuteOf } from '../reminders/wallClock.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { splitAt } from './agenda.js';

/**
 * The coming days with every text already in the user's language, so that a widget needs no app.
 * @typedef {object} WidgetSnapshot
 * @property {Record<string, string>} words
 * @property {{ name: string, short: string, nextWeek: string }[]} weekdays From Monday.
 * @property {string[]} hours How each hour's times are written, with a mark for the minutes.
 * @property {string} until The last date that it is right for.
 * @property {WidgetEvent[] | null} events In order; null with no timetable.
 */

/**
 * @typedef {object} WidgetEvent Its `title`, `location` and `color`, and these.
 * @property {number} start A wall minute, as is `end`.
 * @property {string} dateText
 * @property {string} startText
 * @property {string} untilText "until 10:50"
 */

/** Where a number goes in `words.more`, `words.after` and `hours`. */
export const WIDGET_NUMBER_MARK = '#';

const MINUTE_MS = 60_000;

const fill = (text, value) => text.replace(WIDGET_NUMBER_MARK, value);

/** A weekday's name up to a week ahead, and the date after that. */
function nameOfDay({ weekdays }, { start, dateText }, today, length) {
  const day = dayNumberOf(start);
  if (day - today > 7) return dateText;
  return weekdays[day % 7][day - today === 7 ? 'nextWeek' : length];
}

function smallFace(snapshot, { toCome: [next] }, today) {
  if (!next) return { message: snapshot.words.noEvents };
  const { title, location, color, start, startText } = next;
  const isToday = dayNumberOf(start) === today;
  const when = isToday ? startText : `${nameOfDay(snapshot, next, today, 'short')} ${startText}`;
  return { heading: snapshot.words.next, event: { title, location, color, when } };
}

function mediumFace(snapshot, { underWay, toCome }, today) {
  const { words, weekdays, events } = snapshot;
  const startingOn = (list, day) => list.filter(({ start }) => dayNumberOf(start) === day);
  const heading = weekdays[today % 7].name;
  const left = [
    ...underWay.map((event) => ({ ...event, isUnderWay: true })),
    ...startingOn(toCome, today),
  ];
  if (left.length) return { heading, events: left };

  const hadAny = events.some(
    ({ start, end }) => dayNumberOf(start) <= today && dayNumberOf(end - 1) >= today,
  );
  const message = hadAny ? words.dayDone : words.freeDay;
  if (!toCome.length) return { heading, message };
  return {
    today: message,
    heading: nameOfDay(snapshot, toCome[0], today, 'name'),
    events: startingOn(toCome, dayNumberOf(toCome[0].start)),
  };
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

/** "After 8:55", for a widget that the system may leave as it is while lessons start and end. */
function afterWords({ words, hours }, now) {
  return fill(words.after, fill(hours[now.getHours()], String(now.getMinutes()).padStart(2, '0')));
}

export const isOutdated = ({ until }, now) => dayNumberOf(wallMinuteOf(now)) > toDayNumber(until);

/**
 * What the `small` and `medium` widget show at `now`, which holds until `changesAt`. If they
 * `mayLag` behind that, they name the time that they speak for whenever it could matter.
 */
export function widgetsAt(snapshot, now, { mayLag = false } = {}) {
  const minute = wallMinuteOf(now);
  const today = dayNumberOf(minute);
  const split = splitAt(snapshot.events ?? [], minute);
  const ends = split.underWay.map(({ end }) => end);
  const nextEvent = Math.min(split.toCome[0]?.start ?? Infinity, ...ends);
  const changesAt = instantAfter(now, Math.min((today + 1) * MINUTES_PER_DAY, nextEvent) - minute);
  if (!snapshot.events) {
    const face = { message: snapshot.words.noSchedule };
    return { small: face, medium: face, changesAt };
  }

  const small = smallFace(snapshot, split, today);
  const medium = mediumFace(snapshot, split, today);
  if (mayLag && dayNumberOf(nextEvent) === today) {
    small.heading &&= afterWords(snapshot, now);
    medium.heading += medium.today ? '' : ` · ${afterWords(snapshot, now)}`;
  }
  return { small, medium, changesAt };
}

/** A space as wide as a digit puts 9:00 in line with 10:00. */
const widenHour = (time) => time.replace(/(^|\D)(\d:)/, '$1\u2007$2');

/** Cuts a widget's list to the `rowCount` that it has room for, and says how many `more` follow. */
export function fitWidget({ events, ...face }, { words }, rowCount) {
  if (!events) return face;
  const shown = events.slice(0, Math.max(1, face.today ? rowCount - 1 : rowCount));
  const hasLongHour = shown.some(
    ({ startText, isUnderWay }) => !isUnderWay && /\d\d:/.test(startText),
  );
  const rows = shown.map(({ title, location, color, startText, untilText, isUnderWay }) => {
    if (isUnderWay) return { title, location, color, when: untilText, isUnderWay };
    return { title, location, color, when: hasLongHour ? widenHour(startText) : startText };
  });
  const hidden = events.length - rows.length;
  return hidden === 0 ? { ...face, rows } : { ...face, rows, more: fill(words.more, hidden) };
}
