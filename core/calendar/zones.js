import ICAL from 'ical.js';
import moment from 'moment-timezone';
import { findIana } from 'windows-iana';
import { fromDayNumber } from '../dates/days.js';
import { CodedError } from '../errors.js';

/**
 * A **wall time** is what a clock shows, held as the milliseconds of that reading in UTC.
 * The rules come from a library, since Hermes knows only the device's zone and gets its past wrong.
 * @typedef {object} Zone
 * @property {string} name
 * @property {(wall: number) => number} toInstant
 * @property {(instant: number) => number} toWall
 */

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

const DAY_ZERO = Date.parse(fromDayNumber(0));
export const dayOf = (wall) => Math.floor((wall - DAY_ZERO) / DAY);
export const midnightOf = (dayNumber) => DAY_ZERO + dayNumber * DAY;

/** `YYYY-MM-DDTHH:mm:ss`, as ical.js writes a time. */
export const wallText = (wall) => new Date(wall).toISOString().slice(0, 19);
export const wallOfIcalTime = ({ year, month, day, hour, minute, second }) =>
  Date.UTC(year, month - 1, day, hour, minute, second);
export const toIcalTime = (wall) => ICAL.Time.fromDateTimeString(wallText(wall));

export const convertWall = (wall, from, to) =>
  from.name === to.name ? wall : to.toWall(from.toInstant(wall));

/** The `Zone` of an IANA name, or null. */
function findZone(name) {
  const rules = name && moment.tz.zone(name);
  if (!rules) return null;
  return {
    name: rules.name,
    rules,
    toInstant: (wall) => wall + rules.parse(wall) * MINUTE,
    toWall: (instant) => instant - rules.utcOffset(instant) * MINUTE,
  };
}

export const UTC = findZone('UTC');

export function deviceZone(name) {
  const zone = findZone(name);
  if (!zone) throw new CodedError('unknownDeviceZone', { zone: name });
  return zone;
}

/** A zone that only the file's own VTIMEZONE describes. */
function describedZone(name, jCal) {
  const repeats = jCal?.[2].flatMap(([, properties]) =>
    properties.filter(([key]) => key === 'rrule'),
  );
  // The library would expand any other repeat for ever.
  const isYearly = ([, , , rule]) =>
    rule.freq === 'YEARLY' && !rule.byhour && !rule.byminute && !rule.bysecond;
  if (!jCal?.[2].length || !repeats.every(isYearly)) return null;
  const timezone = new ICAL.Timezone(new ICAL.Component(jCal));
  const offsetAt = (wall) => timezone.utcOffset(toIcalTime(wall)) * 1000;
  return {
    name,
    toInstant: (wall) => wall - offsetAt(wall),
    toWall: (instant) => instant + offsetAt(instant + offsetAt(instant)),
  };
}

/** Gives the `Zone` of a TZID, or null. `descriptions` holds the file's VTIMEZONEs by TZID. */
export function zoneFinder(descriptions) {
  const known = new Map();
  const find = (tzid) =>
    findZone(tzid) ??
    describedZone(tzid, descriptions.get(tzid)) ??
    findZone(findIana(tzid, '001')[0]) ??
    // Such as "/mozilla.org/20050126_1/Europe/Berlin".
    findZone(tzid.split('/').slice(-2).join('/'));
  return (tzid) => {
    if (!known.has(tzid)) known.set(tzid, find(tzid));
    return known.get(tzid);
  };
}

/** The VTIMEZONE of an IANA zone, as jCal, with each clock change between two instants. */
export function describeZone({ name, rules: { untils, offsets }, toWall }, from, until) {
  const offsetText = (index) =>
    ICAL.UtcOffset.fromSeconds(Math.round(-offsets[index]) * 60).toString();
  const observance = (start, before, after) => [
    offsets[after] < (before === after ? offsets[after + 1] : offsets[before])
      ? 'daylight'
      : 'standard',
    [
      ['dtstart', {}, 'date-time', wallText(start)],
      ['tzoffsetfrom', {}, 'utc-offset', offsetText(before)],
      ['tzoffsetto', {}, 'utc-offset', offsetText(after)],
    ],
    [],
  ];
  const first = untils.findIndex((end) => end > from);
  const observances = [observance(toWall(from), first, first)];
  for (let index = first; untils[index] < until; index++) {
    observances.push(observance(untils[index] - offsets[index] * MINUTE, index, index + 1));
  }
  return ['vtimezone', [['tzid', {}, 'text', name]], observances];
}
