import ICAL from 'ical.js';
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
const TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z?)|T::)?$/;

/** Throws an Entry's `problem` if `value` is no time. */
export function readTime(value, zone) {
  const [, date, clock, seconds = '00', isUtc] = TIME.exec(value) ?? [];
  const wall = Date.parse(`${date}T${clock ?? '00:00'}:${seconds}Z`);
  const isReal = !Number.isNaN(wall) && (clock === '24:00' || wallText(wall).startsWith(date));
  if (!isReal) throw new CodedError('badTime');
  return { wall, zone: isUtc ? UTC : zone, isDate: !clock };
}

const valueOf = (properties, name) => properties.find(([key]) => key === name)?.[3];
const textOf = (properties, name) => String(valueOf(properties, name) ?? '');

function readTimes(properties, floatingZone, findZone) {
  const all = (name) => properties.filter(([key]) => key === name);
  const timesOf = (name, ownZone) =>
    all(name).flatMap(([, { tzid, range }, , ...values]) => {
      const zone = tzid ? findZone(tzid) : ownZone;
      return values.map((value) => {
        const [first, last] = Array.isArray(value) ? value : [value];
        const time = readTime(first, zone);
        if (!time.zone && !time.isDate) throw new CodedError('unknownZone');
        return Object.assign(time, { andLater: Boolean(range), own: last && readEnd(last, zone) });
      });
    });
  const readEnd = (value, zone) =>
    /^[+-]?P/.test(value)
      ? { duration: ICAL.Duration.fromString(value).toSeconds() * 1000 }
      : { end: readTime(value, zone) };

  const [start] = timesOf('dtstart', floatingZone);
  if (!start) throw new CodedError('badTime');
  const [end] = timesOf('dtend', start.zone);
  return {
    start,
    ...(end
      ? { end }
      : readEnd(valueOf(properties, 'duration') ?? (start.isDate ? 'P1D' : 'PT0S'))),
    rules: all('rrule').map(([, , , rule]) => rule),
    added: timesOf('rdate', start.zone),
    excluded: timesOf('exdate', start.zone),
    replaces: timesOf('recurrence-id', start.zone)[0],
  };
}

function readEntry(properties, floatingZone, findZone) {
  const entry = {
    uid: textOf(properties, 'uid'),
    sequence: Number(valueOf(properties, 'sequence')) || 0,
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
    new Map(parts('vtimezone').map((zone) => [textOf(zone[1], 'tzid'), zone])),
  );
  const entries = parts('vevent').map(([, properties]) =>
    readEntry(properties, floatingZone, findZone),
  );
  // The library leaves a property that it does not know as it is written.
  const name = ICAL.design.icalendar.value.text.fromICAL(textOf(calendars[0][1], 'x-wr-calname'));
  return { name, entries: withoutOutdated(entries) };
}
