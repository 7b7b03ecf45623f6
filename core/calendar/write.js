import ICAL from 'ical.js';
import { groupBy } from '../collections.js';
import { addDays, modulo, mondayOf, toDayNumber } from '../dates/days.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { namedDates, repeatsAfter } from '../dates/search.js';
import { YEAR } from './repeats.js';
import { DAY, MINUTE, describeZone, deviceZone, midnightOf, wallText } from './zones.js';

const HOUR = 60 * MINUTE;
// With the space that starts a continued line, that is the standard's 75 bytes.
ICAL.foldLength = 74;
// A calendar takes an entry again only if its SEQUENCE has grown, so that counts seconds from here.
const SEQUENCE_ZERO = Date.UTC(2026, 0, 1);

const greatestDivisor = (a, b) => (b ? greatestDivisor(b, a % b) : a);
const wallAt = (day, minute) => midnightOf(day) + minute * MINUTE;
const startOf = ({ date, startMin }) => wallAt(toDayNumber(date), startMin);
const lengthOf = ({ startMin, endMin }) => (endMin - startMin) * MINUTE;
const usualDay = ({ originalDate }) => toDayNumber(originalDate);
// The standard has no escape for a control character, and the library passes them on.
const plain = (value) => value.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');
const text = (name, value) => [name, {}, 'text', plain(value)];

/**
 * An event's occurrences as weekly series, each with a `suffix` for its UID. An event that
 * ends is one series. An endless one has a series for each week of the rotation that it meets.
 */
function seriesOf(occurrences, { cycleWeeks, steadyFrom }) {
  const isEndless = (some) => some.at(-1).originalDate > steadyFrom;
  if (!isEndless(occurrences)) {
    const weeks = occurrences.reduce(
      (all, each) => greatestDivisor(all, (usualDay(each) - usualDay(occurrences[0])) / 7),
      0,
    );
    return [{ occurrences, weeks, isEndless: false, suffix: '' }];
  }
  const byWeek = groupBy(occurrences, (each) => modulo(Math.floor(usualDay(each) / 7), cycleWeeks));
  return [...byWeek].map(([week, some]) => ({
    occurrences: some,
    weeks: cycleWeeks,
    isEndless: isEndless(some),
    suffix: cycleWeeks > 1 ? `-${week}` : '',
  }));
}

/** Tells if an occurrence meets a clock change. Calendars disagree on its end, so it is written out. */
function clockChangeFinder(zone, from, until) {
  const nearDates = new Set(
    zone.rules.untils
      .filter(
        (change) => change > Date.parse(from) - 2 * DAY && change < Date.parse(until) + 3 * DAY,
      )
      .flatMap((change) =>
        [-2, -1, 0, 1].map((days) => wallText(change + days * DAY).slice(0, 10)),
      ),
  );
  const offsetAt = (wall) => wall - zone.toInstant(wall);
  return (occurrence) => {
    if (!nearDates.has(occurrence.date)) return false;
    const start = startOf(occurrence);
    return offsetAt(start - HOUR) !== offsetAt(start + lengthOf(occurrence) + HOUR);
  };
}

/** The VEVENT of a series, and one more for each occurrence that differs from it. */
function entriesOf(
  event,
  { occurrences, weeks, isEndless, suffix },
  { zone, stamp, meetsClockChange },
) {
  const time = (name, ...walls) => [name, { tzid: zone.name }, 'date-time', ...walls.map(wallText)];
  function entry(shown, ...more) {
    const description = [shown.teacher, shown.note].filter(Boolean).join('\n');
    const hasOwnEnd = !more.some(([name]) => name === 'rrule') || !meetsClockChange(shown);
    const properties = [
      text('uid', `${event.id}${suffix}@weekly-timetable`),
      ...stamp,
      time('dtstart', startOf(shown)),
      hasOwnEnd
        ? time('dtend', startOf(shown) + lengthOf(shown))
        : ['duration', {}, 'duration', `PT${lengthOf(shown) / MINUTE}M`],
      ...more,
      text('summary', shown.title),
      shown.location && text('location', shown.location),
      description && text('description', description),
    ];
    return ['vevent', properties.filter(Boolean), []];
  }
  if (occurrences.length === 1 && !isEndless) return [entry(occurrences[0])];

  const days = new Set(occurrences.map(usualDay));
  const [first, last] = [occurrences[0], occurrences.at(-1)].map(usualDay);
  const usualStart = (day) => wallAt(day, event.startMin);
  const rule = { freq: 'WEEKLY', ...(weeks > 1 && { interval: weeks }) };
  // Not UNTIL, which is in UTC: some calendars then lose the last evening after a clock change.
  if (!isEndless) rule.count = (last - first) / (7 * weeks) + 1;
  const exclusions = [];
  for (let day = first; day < last; day += 7 * weeks) {
    if (!days.has(day)) exclusions.push(time('exdate', usualStart(day)));
  }
  return [
    entry(
      { ...event, date: occurrences[0].originalDate },
      ['rrule', {}, 'recur', rule],
      ...exclusions,
    ),
    ...occurrences
      .filter((each) => each.changed || each.note !== event.note || meetsClockChange(each))
      .map((each) => entry(each, time('recurrence-id', usualStart(usualDay(each))))),
  ];
}

/**
 * iCalendar text with the timetable's occurrences in `zone`, less the cancelled. Lessons with no
 * first date start in the week of `now`, or of the first date that the timetable names.
 */
export function writeCalendar(timetable, { zone: zoneName, now }) {
  const zone = deviceZone(zoneName);
  const today = wallText(zone.toWall(+now)).slice(0, 10);
  const { first } = namedDates(timetable);
  const from = mondayOf(first < today ? first : today);
  const steadyFrom = repeatsAfter(timetable, today);
  // A year more, to meet both of its clock changes.
  const until = addDays(steadyFrom, 366);
  const stamp = [
    ['dtstamp', {}, 'date-time', `${wallText(+now)}Z`],
    ['sequence', {}, 'integer', Math.max(0, Math.floor((now - SEQUENCE_ZERO) / 1000))],
  ];

  const events = timetable.events.map((event, index) => ({ ...event, id: event.id ?? `${index}` }));
  const happening = occurrencesBetween({ ...timetable, events }, from, until).filter(
    ({ cancelled }) => !cancelled,
  );
  const byEvent = groupBy(
    happening.sort((a, b) => (a.originalDate < b.originalDate ? -1 : 1)),
    ({ eventId }) => eventId,
  );
  const meetsClockChange = clockChangeFinder(zone, from, until);
  const entries = events
    .filter(({ id }) => byEvent.has(id))
    .flatMap((event) => {
      const cycleWeeks = event.weeks ? (timetable.rotation?.weeks ?? 1) : 1;
      return seriesOf(byEvent.get(event.id), { cycleWeeks, steadyFrom }).flatMap((series) =>
        entriesOf(event, series, { zone, stamp, meetsClockChange }),
      );
    });

  const heading = [
    text('version', '2.0'),
    text('prodid', '-//Weekly Timetable Planner//EN'),
    // Typed as unknown, since VALUE=TEXT would hide it from some calendars, and so escaped here.
    ['x-wr-calname', {}, 'unknown', ICAL.design.icalendar.value.text.toICAL(plain(timetable.name))],
  ];
  const zoneRules = describeZone(zone, Date.parse(from) - 2 * DAY, Date.parse(until) + 10 * YEAR);
  return ICAL.stringify(['vcalendar', heading, [zoneRules, ...entries]]);
}
