import ICAL from 'ical.js';
import { groupBy } from '../collections.js';
import { CodedError } from '../errors.js';
import { LIMITS } from '../timetable/limits.js';
import { readTime } from './entries.js';
import { CALENDAR_LIMITS } from './limits.js';
import { DAY, convertWall, dayOf, midnightOf, toIcalTime, wallOfIcalTime } from './zones.js';

export const WEEK = 7 * DAY;
export const YEAR = 366 * DAY;

/**
 * An entry's RRULE. Wall times are in the zone of its start.
 * @typedef {object} Repeat
 * @property {object} rule As jCal, less its UNTIL.
 * @property {number} until The last wall time that it may have, or Infinity.
 * @property {boolean} isOpen It has no end, or one so far off that it only stands for "no end".
 * @property {number | null} weeks The length of its cycle, if that is whole weeks.
 */

const WEEKLY_PARTS = ['freq', 'interval', 'byday', 'wkst', 'count'];

function cycleWeeks(rule) {
  if (!Object.keys(rule).every((part) => WEEKLY_PARTS.includes(part))) return null;
  const { freq, interval = 1 } = rule;
  if (freq === 'DAILY') return interval % 7 ? interval : interval / 7;
  return freq === 'WEEKLY' ? interval : null;
}

function lastWall(until, { zone }) {
  if (!until) return Infinity;
  const time = readTime(until, zone);
  return time.isDate ? time.wall + DAY - 1 : convertWall(time.wall, time.zone, zone);
}

/** @returns {Repeat} */
export function readRepeat({ until: untilText, ...rule }, start) {
  const until = lastWall(untilText, start);
  return {
    rule,
    until,
    isOpen: !rule.count && until > start.wall + 10 * YEAR,
    weeks: cycleWeeks(rule),
  };
}

/** Whether two zones keep the same distance all year, so that a weekly time stays one time. */
function keepInStep(zone, other, wall) {
  const gap = (week) => convertWall(wall + week * WEEK, zone, other) - week * WEEK;
  return (
    zone.name === other.name ||
    Array.from({ length: 53 }, (_, week) => gap(week)).every((each, _, [first]) => each === first)
  );
}

/** The shortest rotation that holds as many of these cycles as fit, shortest first. */
function rotationFor(cycles) {
  let weeks = 1;
  for (const cycle of [...new Set(cycles)].sort((a, b) => a - b)) {
    let common = weeks;
    while (common % cycle && common <= LIMITS.weeks) common += weeks;
    if (common <= LIMITS.weeks) weeks = common;
  }
  return weeks;
}

/**
 * Decides how far each repeat is expanded, as its `last`. The endless ones stop one whole cycle
 * past every date that a series names. That cycle, which is returned, stands for all that follow.
 */
export function planRepeats(series, zone, today) {
  const named = series
    .flatMap(({ entry, changes }) => [
      entry.start,
      ...entry.added,
      ...entry.excluded,
      ...changes.flatMap((change) => [change.replaces, change.start]),
    ])
    .reduce((latest, { wall }) => Math.max(latest, wall), 0);
  const all = series.flatMap(({ entry, repeats }) =>
    repeats.map((repeat) => ({ start: entry.start, repeat })),
  );
  const open = all.filter(({ repeat }) => repeat.isOpen && repeat.weeks);
  const weekly = [...groupBy(open, ({ start }) => start.zone)].flatMap(([ownZone, some]) =>
    keepInStep(ownZone, zone, Math.max(named, today)) ? some : [],
  );
  const weeks = rotationFor(weekly.map(({ repeat }) => repeat.weeks));
  // Two days more, for the distance between zones.
  const firstDay = dayOf(named) + 2;
  const cycle = { weeks, firstDay, lastDay: firstDay + 7 * weeks - 1 };
  for (const { repeat } of weekly) repeat.isEndless = weeks % repeat.weeks === 0;
  for (const { start, repeat } of all) {
    const cutAt = Math.max(start.wall, today) + CALENDAR_LIMITS.openYears * YEAR;
    const end = repeat.isEndless ? midnightOf(cycle.lastDay + 7) : cutAt;
    repeat.last = Math.min(repeat.until, repeat.isOpen ? end : Date.parse(LIMITS.lastDate));
  }
  return cycle;
}

function wallsOfRule(rule, start, last, step) {
  // The library counts its way through an interval.
  if (rule.interval > 366) throw new CodedError('badRepeat');
  const iterator = ICAL.Recur.fromData(rule).iterator(toIcalTime(start));
  // The library calls this at each time that it tries, and tries for ever for a 30 February.
  const matches = iterator.check_contracting_rules.bind(iterator);
  iterator.check_contracting_rules = () => {
    step();
    return wallOfIcalTime(iterator.last) > last || matches();
  };
  const walls = [];
  for (let time; (time = iterator.next()) && wallOfIcalTime(time) <= last;) {
    walls.push(wallOfIcalTime(time));
  }
  return walls;
}

/** The wall times of a repeat from `start` to its `last`. `spend(1)` hears of each one that is tried. */
export function expandRepeat({ rule, weeks, last }, start, spend) {
  let steps = 0;
  function step() {
    if (++steps > CALENDAR_LIMITS.stepsOfRepeat) throw new CodedError('tooManyOccurrences');
    spend(1);
  }
  const cycle = weeks > 0 ? weeks * WEEK : Infinity;
  const walls = wallsOfRule(rule, start, Math.min(last, start + cycle), step);
  // Each time after the start, which may not fit the rule, comes again a cycle later.
  let index = walls.findIndex((wall) => wall > start);
  while (walls[index] + cycle <= last && !(rule.count && walls.length >= rule.count)) {
    step();
    walls.push(walls[index++] + cycle);
  }
  return walls;
}
