import { groupBy } from '../collections.js';
import { toDayNumber } from '../dates/days.js';
import { CodedError } from '../errors.js';
import { LIMITS } from '../timetable/limits.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { CALENDAR_LIMITS } from './limits.js';
import { WEEK, expandRepeat, planRepeats, readRepeat } from './repeats.js';
import { DAY, MINUTE, convertWall, dayOf, midnightOf } from './zones.js';

/**
 * One time that an entry happens, on the user's wall clock.
 * @typedef {object} Instance
 * @property {Entry} entry
 * @property {object} texts The entry's, within our limits.
 * @property {number} day A day number, as in core/dates.
 * @property {number} startMin
 * @property {number} endMin
 * @property {number} [goesOnUntil] Set in the last cycle of an endless repeat: a day, or Infinity.
 */

const [FIRST_DAY, LAST_DAY] = [LIMITS.firstDate, LIMITS.lastDate].map(toDayNumber);

/** What `entry` fills in `zone` when it starts at `wall` in its own zone. */
function placeInstance(entry, wall, zone, { end, duration } = entry) {
  const { wall: firstWall, zone: ownZone } = entry.start;
  const start = convertWall(wall, ownZone, zone);
  let finish;
  if (end) {
    const ownEnd = convertWall(end.wall, end.zone, ownZone);
    // An entry's own end moves with each repeat. A period's is given outright.
    finish = convertWall(end === entry.end ? ownEnd + wall - firstWall : ownEnd, ownZone, zone);
  } else {
    const instant = ownZone.toInstant(wall);
    finish = start + zone.toWall(instant + duration) - zone.toWall(instant);
  }
  const day = dayOf(start);
  const minuteOf = (time) => Math.floor((time - midnightOf(day)) / MINUTE);
  return { entry, texts: entry.texts, day, startMin: minuteOf(start), endMin: minuteOf(finish) };
}

function problemOf({ day, startMin, endMin }) {
  if (day < FIRST_DAY || day > LAST_DAY) return 'badTime';
  if (endMin <= startMin) return 'noLength';
  return endMin - startMin > MINUTES_PER_DAY ? 'tooLong' : null;
}

/** Tells whether any of `times`, which are EXDATEs or RECURRENCE-IDs, names a wall time in `zone`. */
function matcher(times, zone) {
  const keys = new Set(
    times.map((time) =>
      time.isDate ? `${dayOf(time.wall)}` : convertWall(time.wall, time.zone, zone),
    ),
  );
  return (wall) => keys.has(wall) || keys.has(`${dayOf(wall)}`);
}

/** Each wall time of a repeating entry, with the RDATE or the `repeat` that gives it. */
function startsOf({ start, added }, repeats, spend) {
  const starts = new Map();
  for (const repeat of repeats) {
    for (const wall of expandRepeat(repeat, start.wall, spend)) starts.set(wall, { repeat });
  }
  const startsInTime = !repeats.length || repeats.some(({ until }) => until >= start.wall);
  if (startsInTime && !starts.has(start.wall)) starts.set(start.wall, {});
  for (const time of added) {
    const wall = time.isDate
      ? time.wall + (start.wall % DAY)
      : convertWall(time.wall, time.zone, start.zone);
    starts.set(wall, { ...starts.get(wall), own: time.own });
  }
  return starts;
}

function expandSeries({ entry, repeats, changes }, zone, { firstDay, lastDay }, spend) {
  const ownZone = entry.start.zone;
  const isTakenOut = matcher(
    [...entry.excluded, ...changes.map(({ replaces }) => replaces)],
    ownZone,
  );
  const lasting = changes
    .filter(({ replaces, start }) => replaces.andLater && !start.isDate)
    .map((change) => ({
      change,
      from: convertWall(change.replaces.wall, change.replaces.zone, ownZone),
    }))
    .sort((a, b) => b.from - a.from);
  const instances = [];
  for (const [wall, { repeat, own }] of startsOf(entry, repeats, spend)) {
    if (isTakenOut(wall)) continue;
    const { change, from } = lasting.find((each) => each.from <= wall) ?? {};
    const instance = change
      ? placeInstance(change, change.start.wall + wall - from, zone)
      : placeInstance(entry, wall, zone, own);
    if (repeat?.isEndless && instance.day > lastDay) continue;
    if (repeat?.isEndless && instance.day >= firstDay) {
      const weeksLeft = Math.floor((repeat.until - wall) / WEEK);
      instance.goesOnUntil = instance.day + 7 * weeksLeft;
    }
    instances.push(instance);
  }
  return instances;
}

/**
 * The `instances` of all entries in `zone`, and the `cycle` in which the endless ones repeat.
 * `skip(entry, reason, day)` hears of what is left out. `today` is a wall time.
 */
export function expandEntries(entries, { zone, today, skip }) {
  const changesOf = groupBy(
    entries.filter(({ replaces }) => replaces),
    ({ uid }) => uid,
  );
  const instances = [];
  const series = [];
  let count = 0;

  // Every date that is looked at counts, so that a repeat that never matches is refused too.
  function spend(dates) {
    count += dates;
    if (count > CALENDAR_LIMITS.occurrences) throw new CodedError('tooManyOccurrences');
  }

  function take(found) {
    for (const instance of found) {
      const problem = problemOf(instance);
      if (problem) skip(instance.entry, problem, instance.day);
      else instances.push(instance);
    }
  }

  // The library throws on a repeat that makes no sense, which spoils only its own entry.
  function attempt(entry, work) {
    try {
      work();
    } catch (error) {
      if (error.code === 'tooManyOccurrences') throw error;
      skip(entry, 'badRepeat', dayOf(entry.start.wall));
    }
  }

  for (const entry of entries) {
    if (entry.problem) {
      skip(entry, entry.problem);
      continue;
    }
    const changes = (!entry.replaces && changesOf.get(entry.uid)) || [];
    const named = entry.added.length + entry.excluded.length + changes.length;
    spend(1 + named);
    if (entry.start.isDate) skip(entry, 'allDay', dayOf(entry.start.wall));
    else if (entry.replaces || !(named || entry.rules.length)) {
      take([placeInstance(entry, entry.start.wall, zone)]);
    } else {
      attempt(entry, () => {
        const repeats = entry.rules.map((rule) => readRepeat(rule, entry.start));
        series.push({ entry, repeats, changes });
      });
    }
  }

  const cycle = planRepeats(series, zone, today);
  for (const each of series) {
    attempt(each.entry, () => {
      take(expandSeries(each, zone, cycle, spend));
      const cut = each.repeats.find(({ isOpen, isEndless }) => isOpen && !isEndless);
      if (cut) skip(each.entry, 'cutShort', dayOf(cut.last));
    });
  }
  return { instances, cycle };
}
