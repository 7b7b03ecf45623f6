import { toDayNumber } from '../dates/days.js';
import { dayNumberOf, wallMinuteOf, wallMinuteOn } from '../reminders/wallClock.js';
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
 * @property {string} [dateText] On the `datesToName`.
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

/** The dates of an agenda that can be the next with lessons while they are over a week ahead. */
export function datesToName(agenda, today) {
  const days = [toDayNumber(today), ...agenda.map(({ start }) => dayNumberOf(start))];
  return agenda
    .filter((_, index) => days[index + 1] - days[index] >= 7)
    .map(({ occurrence }) => occurrence.date);
}

function smallFace(snapshot, minute) {
  const today = dayNumberOf(minute);
  const next = snapshot.events.find(({ start }) => start > minute);
  if (!next) return { message: snapshot.words.noEvents };
  const { title, location, color, start, startText } = next;
  const isToday = dayNumberOf(start) === today;
  const when = isToday ? startText : `${nameOfDay(snapshot, next, today, 'short')} ${startText}`;
  return { heading: snapshot.words.next, event: { title, location, color, when } };
}

function mediumFace(snapshot, minute) {
  const { words, weekdays, events } = snapshot;
  const today = dayNumberOf(minute);
  const { underWay, toCome } = splitAt(events, minute);
  const toComeOn = (day) => toCome.filter(({ start }) => start < (day + 1) * MINUTES_PER_DAY);
  const heading = weekdays[today % 7].name;
  const left = underWay.map((event) => ({ isUnderWay: true, ...event })).concat(toComeOn(today));
  if (left.length) return { heading, events: left };

  const hadAny = events.some(
    ({ start, end }) => dayNumberOf(start) <= today && dayNumberOf(end - 1) >= today,
  );
  const message = hadAny ? words.dayDone : words.freeDay;
  if (!toCome.length) return { heading, message };
  return {
    today: message,
    heading: nameOfDay(snapshot, toCome[0], today, 'name'),
    events: toComeOn(dayNumberOf(toCome[0].start)),
  };
}

/** What the widget of a `size` shows at a wall minute. */
export const faceAt = (snapshot, size, minute) =>
  snapshot.events
    ? (size === 'small' ? smallFace : mediumFace)(snapshot, minute)
    : { message: snapshot.words.noSchedule };

/** The next wall minute at which that can change: a start, midnight, or for the medium one an end. */
export function nextChange({ events }, size, minute) {
  let next = (dayNumberOf(minute) + 1) * MINUTES_PER_DAY;
  for (const { start, end } of events ?? []) {
    if (start > minute) return Math.min(next, start);
    if (size === 'medium' && end > minute) next = Math.min(next, end);
  }
  return next;
}

/** The instant after `now` at which the clock reaches `wallMinute`, or jumps before that. */
export function instantAfter(now, wallMinute, offsetAt) {
  const from = wallMinuteOf(now, offsetAt);
  const minutes = wallMinute - from;
  const instant = (step) => (Math.floor(now / MINUTE_MS) + step) * MINUTE_MS;
  const hasJumped = (step) => wallMinuteOf(instant(step), offsetAt) !== from + step;
  let step = hasJumped(minutes) ? 1 : minutes;
  while (step < minutes && !hasJumped(step)) step++;
  return instant(step);
}

/** "After 8:55", for a widget that the system may leave as it is while lessons start and end. */
function afterWords({ words, hours }, minute) {
  const hour = hours[Math.floor(minute / 60) % 24];
  return fill(words.after, fill(hour, String(minute % 60).padStart(2, '0')));
}

/** The first wall minute that a snapshot is not right for. */
export const endOfSnapshot = ({ until }) => wallMinuteOn(until, MINUTES_PER_DAY);

export const isOutdated = (snapshot, now, offsetAt) =>
  wallMinuteOf(now, offsetAt) >= endOfSnapshot(snapshot);

/**
 * What the `small` and `medium` widget show at `now`, which holds until `changesAt`. If they
 * `mayLag` behind that, they name the time that they speak for whenever it could matter.
 */
export function widgetsAt(snapshot, now, { mayLag = false, offsetAt } = {}) {
  const minute = wallMinuteOf(now, offsetAt);
  const [small, medium] = ['small', 'medium'].map((size) => faceAt(snapshot, size, minute));
  const next = nextChange(snapshot, 'medium', minute);
  if (mayLag && dayNumberOf(next) === dayNumberOf(minute)) {
    small.heading &&= afterWords(snapshot, minute);
    medium.heading += ` · ${afterWords(snapshot, minute)}`;
  }
  return { small, medium, changesAt: new Date(instantAfter(+now, next, offsetAt)) };
}

/** A space as wide as a digit puts 9:00 in line with 10:00. */
const widenHour = (time) => time.replace(/(^|\D)(\d:)/, '$1\u2007$2');

/** Cuts a widget's list to the `rowCount` that it has room for, and says how many `more` follow. */
export function fitWidget(face, { words }, rowCount) {
  const { today, heading, events } = face;
  if (!events) return face;
  const shown = events.slice(0, Math.max(1, today ? rowCount - 1 : rowCount));
  const hasLongHour = shown.some(
    ({ startText, isUnderWay }) => !isUnderWay && /\d\d:/.test(startText),
  );
  const rows = shown.map(({ title, location, color, startText, untilText, isUnderWay }) => {
    if (isUnderWay) return { title, location, color, when: untilText, isUnderWay };
    return { title, location, color, when: hasLongHour ? widenHour(startText) : startText };
  });
  // iOS stores a face as a property list, which cannot hold `undefined`.
  const fitted = { heading, rows };
  if (today) fitted.today = today;
  if (events.length > rows.length) fitted.more = fill(words.more, events.length - rows.length);
  return fitted;
}
