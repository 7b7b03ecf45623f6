import { groupBy } from '../collections.js';
import { fromDayNumber, modulo, toDayNumber } from '../dates/days.js';
import { CodedError } from '../errors.js';
import { cleanText, cutText, subjectKey } from '../text.js';
import { PRESET_COLORS } from '../timetable/colors.js';
import { LIMITS } from '../timetable/limits.js';
import { EVENT_DEFAULTS } from '../timetable/schema.js';

const UNTITLED = '—';

/** The slice spares the work of cleaning a huge text, and keeps more than any cut will. */
export const fitText = (text, limit) => {
  const clean = cleanText(text.trim().slice(0, limit * 8));
  return clean.length <= limit ? clean : cutText(clean, limit).trim();
};

/** An entry's texts within our limits. What is cut from a title or a place is whole in the note. */
function textsOf(entry) {
  const [fullTitle, fullPlace] = [
    fitText(entry.title, LIMITS.note) || UNTITLED,
    fitText(entry.location, LIMITS.note),
  ];
  const [title, location] = [fitText(fullTitle, LIMITS.title), fitText(fullPlace, LIMITS.location)];
  const lines = [
    title !== fullTitle && fullTitle,
    location !== fullPlace && fullPlace,
    entry.note.trim(),
  ];
  const note = fitText(lines.filter(Boolean).join('\n'), LIMITS.note);
  return { title, location, note, key: `${fullTitle}\n${fullPlace}` };
}

/** `textsOf`, worked out once for the many entries that have the same texts. */
export function textReader() {
  const known = new Map();
  return (entry) => {
    const key = `${entry.title}\0${entry.location}\0${entry.note}`;
    return known.get(key) ?? known.set(key, textsOf(entry)).get(key);
  };
}

const mondayNumber = (day) => day - modulo(day, 7);

function mostCommon(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.reduce((most, group) => (group.length > most.length ? group : most))[0];
}

/**
 * One weekly event from as many of a lesson's `instances` as it can hold, latest first, and those
 * `left`: a second one on the same date, or those from before an endless lesson's present pattern.
 */
function foldLatest(instances, { weeks, weekOf }) {
  const until = instances.find(({ goesOnUntil }) => goesOnUntil)?.goesOnUntil;
  const goingOn = instances.filter(
    ({ goesOnUntil }) =>
      Math.abs(goesOnUntil - until) < 7 * weeks || (until && goesOnUntil === until),
  );
  const ownWeeks = new Set(goingOn.map(({ day }) => weekOf(day)));
  const isOwnWeek = (day) => !until || ownWeeks.has(weekOf(day));
  const last = until ? goingOn[0].day : instances[0].day;

  const byDay = new Map(goingOn.map((instance) => [instance.day, instance]));
  const left = [];
  for (const instance of instances) {
    const { day, goesOnUntil } = instance;
    const fits =
      !goesOnUntil && isOwnWeek(day) && day <= last && day > last - 7 * LIMITS.exceptions;
    if (fits && !byDay.has(day)) byDay.set(day, instance);
    else if (byDay.get(day) !== instance) left.push(instance);
  }

  const first = Math.min(...byDay.keys());
  const note = mostCommon((until ? goingOn : [...byDay.values()]).map(({ texts }) => texts.note));
  const exceptions = {};
  for (let day = first; day <= last; day += 7) {
    const instance = byDay.get(day);
    const exception = {};
    if (instance ? instance.entry.cancelled : isOwnWeek(day))
      exception.status = instance ? 'cancelled' : 'removed';
    if (instance && instance.texts.note !== note) exception.note = instance.texts.note;
    if (exception.status || 'note' in exception)
      exceptions[fromDayNumber(mondayNumber(day))] = exception;
  }

  const { texts, startMin, endMin } = instances[0];
  const event = {
    ...EVENT_DEFAULTS,
    title: texts.title,
    location: texts.location,
    note,
    day: modulo(first, 7) + 1,
    startMin,
    endMin,
  };
  if (Object.keys(exceptions).length) event.exceptions = exceptions;
  if (until && ownWeeks.size < weeks) event.weeks = [...ownWeeks].sort((a, b) => a - b);
  const end = until ? Math.max(...goingOn.map(({ goesOnUntil }) => goesOnUntil)) : last;
  return { event, first, last: end > toDayNumber(LIMITS.lastDate) ? Infinity : end, left };
}

/** Leaves out what repeats another word for word, and lessons that are only ever cancelled. */
function usable(instances, skip) {
  const isOnlyCancelled = instances.every(({ entry }) => entry.cancelled);
  const live = new Set(instances.filter(({ entry }) => !entry.cancelled).map(({ day }) => day));
  const seen = new Set();
  return instances.filter(({ entry, day, texts, goesOnUntil }) => {
    const key = `${day} ${entry.cancelled} ${goesOnUntil} ${texts.note}`;
    const isVoid = entry.cancelled && (isOnlyCancelled || goesOnUntil || live.has(day));
    const reason = isVoid ? 'cancelled' : seen.has(key) && 'duplicate';
    seen.add(key);
    if (reason) skip(entry, reason, day);
    return !reason;
  });
}

/** The `events`, term and rotation whose occurrences are exactly these instances, each with its `texts`. */
export function foldInstances(instances, cycle, skip) {
  const lessons = groupBy(
    instances,
    ({ day, startMin, endMin, texts: { key } }) => `${modulo(day, 7)} ${startMin} ${endMin} ${key}`,
  );
  const start = mondayNumber(cycle.firstDay);
  const weekOf = (day) => modulo(Math.floor((day - start) / 7), cycle.weeks) + 1;

  const folded = [];
  for (const lesson of lessons.values()) {
    let rest = usable(lesson, skip).sort((a, b) => b.day - a.day);
    while (rest.length) {
      const { left, ...one } = foldLatest(rest, { weeks: cycle.weeks, weekOf });
      folded.push(one);
      // An event takes each date once, so what is left needs at least this many more.
      const needed = left.length && left.length / new Set(left.map(({ day }) => day)).size;
      if (folded.length + needed > LIMITS.events) throw new CodedError('tooManyLessons');
      rest = left;
    }
  }
  if (!folded.length) return { events: [] };

  const termFirst = Math.min(...folded.map(({ first }) => first));
  const termLast = Math.max(...folded.map(({ last }) => last));
  const subjects = new Map();
  const events = folded
    .sort(
      (a, b) =>
        a.event.day - b.event.day || a.event.startMin - b.event.startMin || a.first - b.first,
    )
    .map(({ event, first, last }) => {
      const subject = subjectKey(event.title);
      if (!subjects.has(subject)) subjects.set(subject, subjects.size);
      event.seriesId = subjects.get(subject);
      event.color = PRESET_COLORS[event.seriesId % PRESET_COLORS.length];
      if (first === last) return Object.assign(event, { date: fromDayNumber(first) });
      if (first >= termFirst + 7) event.from = fromDayNumber(first);
      if (last !== Infinity && last <= termLast - 7) event.until = fromDayNumber(last);
      return event;
    });

  const timetable = { from: fromDayNumber(termFirst), events };
  if (termLast !== Infinity) timetable.until = fromDayNumber(termLast);
  if (events.some(({ weeks }) => weeks)) {
    timetable.rotation = { weeks: cycle.weeks, start: fromDayNumber(start), skipsHolidays: false };
  }
  return timetable;
}
