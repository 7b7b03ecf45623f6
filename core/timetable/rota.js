import { groupBy } from '../collections.js';
import { addDays, datesBetween, daysBetween, modulo, mondayOf, weekdayOn } from '../dates/days.js';
import { LIMITS } from './limits.js';

/**
 * So many days on, then so many off, over and over.
 * @typedef {object} Rota
 * @property {number} on
 * @property {number} off
 * @property {string} from The first day on.
 * @property {string} [until]
 */

const MOST_DATED_DAYS = 2 * 366;

/** After how many weeks the pattern falls on the same weekdays again. */
const weeksOf = ({ on, off }) => ((on + off) % 7 === 0 ? (on + off) / 7 : on + off);

/** The rotation that can hold the rota: the timetable's own if it fits, or a new one if it has none. */
function rotationFor({ rotation, events }, rota) {
  const weeks = weeksOf(rota);
  if (weeks > 1 && rotation) return rotation.weeks % weeks === 0 ? rotation : null;
  // Weeks that mean nothing today would start to hide their events.
  if (weeks > LIMITS.weeks || (weeks > 1 && events.some((event) => event.weeks))) return null;
  return { weeks, start: mondayOf(rota.from), skipsHolidays: false };
}

/** Without a rotation each shift is a one-off, so the rota needs a last day. */
export const rotaNeedsEnd = (timetable, rota) => !rotationFor(timetable, rota);

export function rotaProblems(timetable, rota) {
  if (rota.until < rota.from) return { until: 'backwards' };
  if (!rotaNeedsEnd(timetable, rota)) return {};
  if (!rota.until) return { until: 'required' };
  return daysBetween(rota.from, rota.until) > MOST_DATED_DAYS ? { until: 'overTwoYears' } : {};
}

/** `{ shifts, rotation? }`: the fields that say when each of its events is, and any new rotation. */
export function planRota(timetable, rota) {
  const { on, off, from, until } = rota;
  const daysOn = (last) => datesBetween(from, last).filter((_, index) => index % (on + off) < on);
  const rotation = rotationFor(timetable, rota);
  if (!rotation) return { shifts: daysOn(until).map((date) => ({ date, day: weekdayOn(date) })) };

  const weekOf = (date) =>
    modulo(Math.floor(daysBetween(rotation.start, date) / 7), rotation.weeks) + 1;
  const cycle = daysOn(addDays(from, 7 * rotation.weeks - 1));
  const shifts = [...groupBy(cycle, weekdayOn)].map(([day, dates]) => ({
    day,
    from,
    until,
    allYear: true,
    weeks: dates.length < rotation.weeks ? dates.map(weekOf).sort((a, b) => a - b) : null,
  }));
  return { shifts, ...(rotation.weeks > 1 && !timetable.rotation && { rotation }) };
}
