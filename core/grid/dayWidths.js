import { groupBy } from '../collections.js';
import { addDays, weekdayOn } from '../dates/days.js';
import { dayPartsBetween } from '../dates/occurrences.js';
import { clamp } from '../numbers.js';
import { layoutDay } from '../timetable/overlap.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';

/** A Monday before any term, for drawing a week that has no dates. */
export const PLAIN_MONDAY = '1970-01-05';

const EMPTY_DAY_WIDTH = { least: 24, forThumb: 44 };
const READABLE_DAY_WIDTH = 66;
const AMPLE_DAY_WIDTH = 84;
/** A day's share of the width, by how many of its events lie side by side. */
const SHARES = [0, 1, 1.45, 1.8];
const MOST_WEEKS_SAMPLED = 24;

/**
 * By weekday, how many blocks lie side by side in the timetable's usual weeks: 0 for a day that
 * never has any. No week is favoured, so the widths that follow are the same in all of them.
 */
export function lanesByWeekday({ events, rotation }) {
  const lanes = Array(8).fill(0);
  const occupy = (day, endMin) => {
    lanes[day] ||= 1;
    if (endMin > MINUTES_PER_DAY) lanes[(day % 7) + 1] ||= 1;
  };
  const repeating = [];
  for (const { exceptions = {}, ...event } of events) {
    occupy(event.day, event.endMin);
    for (const { date, endMin = event.endMin } of Object.values(exceptions)) {
      occupy(date ? weekdayOn(date) : event.day, endMin);
    }
    if (!event.date) repeating.push(event);
  }

  // The most events run together just after one of them has begun.
  const weeks = rotation?.weeks ?? 1;
  const beginnings = new Set([PLAIN_MONDAY, ...repeating.map(({ from }) => from).filter(Boolean)]);
  for (const from of [...beginnings].slice(0, MOST_WEEKS_SAMPLED / weeks)) {
    const until = addDays(from, 7 * weeks - 1);
    const parts = dayPartsBetween({ events: repeating, rotation }, from, until);
    for (const [date, ofDate] of groupBy(parts, (part) => part.date)) {
      const day = weekdayOn(date);
      for (const { columns } of layoutDay(ofDate)) lanes[day] = Math.max(lanes[day], columns);
    }
  }
  return lanes;
}

/**
 * Shares `width` among days with these numbers of lanes. Empty days give up only as much as the
 * others can use, and get narrower than a thumb only to keep the others' titles readable.
 */
export function dayWidths(lanes, width) {
  const shares = lanes.map((count) => SHARES[Math.min(count, SHARES.length - 1)]);
  const allShares = shares.reduce((sum, share) => sum + share, 0);
  const emptyDays = shares.filter((share) => share === 0).length;
  const even = width / (allShares + emptyDays);
  if (allShares === 0 || even >= AMPLE_DAY_WIDTH) return shares.map((share) => even * (share || 1));

  const unitBeside = (empty) => (width - emptyDays * Math.min(empty, even)) / allShares;
  const needed = Math.min(READABLE_DAY_WIDTH, unitBeside(EMPTY_DAY_WIDTH.least));
  const unit = clamp(unitBeside(EMPTY_DAY_WIDTH.forThumb), needed, AMPLE_DAY_WIDTH);
  return shares.map((share) => (share ? unit * share : (width - unit * allShares) / emptyDays));
}
