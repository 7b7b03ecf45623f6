import ICAL from 'ical.js';
import { groupBy } from '../collections.js';
import { CodedError } from '../errors.js';
import { UTC, wallText, zoneFinder } from './zones.js';

/**
 * One VEVENT.
 * @typedef {object} Entry
 * @property {string} uid
 * @property {number} sequence
 * @property {string} title
 * @property {string} location
 * @property {string} note
 * @property {boolean} cancelled
 * @property {string} [problem] Why its times cannot be used. It then has none of those below.
 * @property {Time} start
 * @property {Time} [end]
 * @property {number} [duration] In milliseconds, where there is no `end`.
 * @property {object[]} rules RRULEs, as jCal.
 * @property {Time[]} added RDATEs. A period has its `end` or `duration` in `own`.
 * @property {Time[]} excluded EXDATEs.
 * @property {Time} [replaces] The RECURRENCE-ID. With `andLater`, it changes all that follow too.
 */

/** @typedef {{ wall: number, zone: Zone, isDate: boolean }} Time */

function parse(text) {
  // The library takes no bare CR, no blank line inside a folded one and no space after a value.
  const lines = text
    .trim()
    .replace(/[\r\n]+/g, '\r\n')
    .replace(/(?<![ \t])[ \t]+(?=\r\n\S)/g, '');
  if (!lines) throw new CodedError('emptyFile');
  if (!/^BEGIN:VCALENDAR/i.test(lines)) throw new CodedError('notCalendar');
  try {
    const jCal = ICAL.parse(lines);
    return typeof jCal[0] === 'string' ? [jCal] : jCal;
  } catch {
    throw new CodedError('damagedCalendar');
  }
}

// The library passes a time on unchecked, and makes "2027-01-04T::" of a date that is not marked.
const TIME = /^(\d{4}-\d\d-(\d\d))(?:T(\d\d:\d\d):(\d\d)?(Z?)|T::)?$/;

/** Throws an Entry's `problem` if `value` is no time. */
export function readTime(value, zone) {
  const { 1: date, 2: day, 3: clock, 4: seconds = '00', 5: isUtc } = TIME.exec(value) ?? {};
  const wall = Date.parse(`${date}T${clock ?? '00:00'}:${seconds}Z`);
  // A 30 February runs on into March.
  const runsOn = day > 28 && wall && clock !== '24:00' && !wallText(wall).startsWith(date);
  if (Number.isNaN(wall) || runsOn) throw new CodedError('badTime');
  return { wall, zone: isUtc ? UTC : zone, isDate: !clock };
}

// A jCal property is `[name, parameters, type, ...values]`.
const byName = (properties) => groupBy(properties, (property) => property[0]);
const textOf = (properties, name) => String(properties.get(name)?.[0][3] ?? '');

const readEnd = (value, zone) =>
  /^[+-]?P/.test(value)
    ? { duration: ICAL.Duration.fromString(value).toSeconds() * 1000 }
    : { end: readTime(value, zone) };

function timesOf(properties, ownZone, findZone) {
  const times = [];
  properties?.forEach((property) => {
    const { tzid, range } = property[1];
    const zone = tzid ? findZone(tzid) : ownZone;
    for (const value of property.slice(3)) {
      const isPeriod = Array.isArray(value);
      const time = readTime(isPeriod ? value[0] : value, zone);
      if (!time.zone && !time.isDate) throw new CodedError('unknownZone');
      if (range) time.andLater = true;
      if (isPeriod) time.own = readEnd(value[1], zone);
      times.push(time);
    }
  });
  return times;
}

function readTimes(properties, floatingZone, findZone) {
  const start = timesOf(properties.get('dtstart'), floatingZone, findZone)[0];
  if (!start) throw new CodedError('badTime');
  const named = (name) => timesOf(properties.get(name), start.zone, findZone);
  const end = named('dtend')[0];
  const times = {
    start,
    end,
    rules: properties.get('rrule')?.map((property) => property[3]) ?? [],
    added: named('rdate'),
    excluded: named('exdate'),
    replaces: named('recurrence-id')[0],
  };
  if (end) return times;
  return Object.assign(
    times,
    readEnd(textOf(properties, 'duration') || (start.isDate ? 'P1D' : 'PT0S')),
  );
}

function readEntry(properties, floatingZone, findZone) {
  const entry = {
    uid: textOf(properties, 'uid'),
    sequence: Number(textOf(properties, 'sequence')) || 0,
    title: textOf(properties, 'summary'),
    location: textOf(properties, 'location'),
    note: textOf(properties, 'description'),
    cancelled: /^CANCELLED/i.test(textOf(properties, 'status')),
  };
  try {
    return Object.assign(entry, readTimes(properties, floatingZone, findZone));
  } catch (error) {
    return Object.assign(entry, { problem: error.code ?? 'badTime' });
  }
}

/** A file may hold an entry twice, as it was and as it is. */
function withoutOutdated(entries) {
  const keyOf = ({ uid, replaces, start }) =>
    `${uid} ${Boolean(replaces)} ${(replaces ?? start)?.wall}`;
  const newest = new Map();
  for (const entry of entries.filter(({ uid, sequence }) => uid && sequence)) {
    newest.set(keyOf(entry), Math.max(entry.sequence, newest.get(keyOf(entry)) ?? 0));
  }
  return newest.size
    ? entries.filter((entry) => !(entry.sequence < newest.get(keyOf(entry))))
    : entries;
}

/** The calendar's `name` and `entries`. Times with no zone are taken to be in `floatingZone`. */
export function readEntries(text, floatingZone) {
  const calendars = parse(text);
  const parts = (kind) =>
    calendars.flatMap(([, , inner]) => inner).filter(([name]) => name === kind);
  const findZone = zoneFinder(
    new Map(parts('vtimezone').map((zone) => [textOf(byName(zone[1]), 'tzid'), zone])),
  );
  const entries = parts('vevent').map(([, properties]) =>
    readEntry(byName(properties), floatingZone, findZone),
  );
  // The library leaves a property that it does not know as it is written.
  const name = ICAL.design.icalendar.value.text.fromICAL(
    textOf(byName(calendars[0][1]), 'x-wr-calname'),
  );
  return { name, entries: withoutOutdated(entries) };
}
