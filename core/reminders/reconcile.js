import pLimit from 'p-limit';
import { addDays } from '../dates/days.js';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../timetable/week.js';
import { dateOfWallMinute, minuteOfWeek, nextInWeek, wallMinuteOf } from './wallClock.js';

const ATTEMPTS = 3;

/**
 * What the Notifier is asked to keep for a planned reminder. The zone is part of it because
 * Android does not move an armed alarm when the zone changes: a new zone must replace them all.
 */
export function toNotifierRequest(reminder, words, zone) {
  const { id, date, weekday, min, at, repeats, isInstant, eventIds, items } = reminder;
  const events = items.filter(({ event }) => event);
  const when = repeats
    ? { daysAhead: events.map(({ tomorrow }) => Number(tomorrow)) }
    : { dates: events.map(({ event }) => event.originalDate), at, ...(!isInstant && { date }) };
  return { id, weekday, min, details: { ...words, eventIds, zone, ...when } };
}

/** `{ eventId, date }` of each occurrence that a request spoke of when it rang, perhaps late. */
export function rungOccurrences({ weekday, min, details = {} }, rangAt) {
  const { eventIds = [], dates, daysAhead } = details;
  // A ring that travel has made early must not make it last week's.
  const latest = wallMinuteOf(rangAt) + MINUTES_PER_DAY;
  const ring = nextInWeek(minuteOfWeek(weekday, min), latest - MINUTES_PER_WEEK);
  return eventIds.map((eventId, index) => ({
    eventId,
    date: dates?.[index] ?? addDays(dateOfWallMinute(ring), daysAhead?.[index] ?? 0),
  }));
}

const fingerprint = ({ weekday, min, details }) => JSON.stringify([weekday, min, details]);

/** Makes every call that it safely can, so that one bad entry does not cost the others. */
async function applyDifference(notifier, wanted) {
  const pending = new Map((await notifier.list()).map((request) => [request.id, request]));
  const wantedIds = new Set(wanted.map((request) => request.id));
  const errors = [];
  const stuck = [];

  // Cancelling comes first: past the cap iOS drops entries without a word, and Android throws.
  for (const request of [...pending.values()].filter(({ id }) => !wantedIds.has(id))) {
    try {
      await notifier.cancel(request.id);
      pending.delete(request.id);
    } catch (error) {
      errors.push(error);
      stuck.push(request);
    }
  }

  for (const request of wanted) {
    const { id, weekday, min, details } = request;
    const current = pending.get(id);
    if (current && fingerprint(current) === fingerprint(request)) continue;
    const wouldDouble = stuck.some((other) => other.weekday === weekday && other.min === min);
    if (!current && (wouldDouble || pending.size >= notifier.capacity)) continue;
    // Counted even if the call fails, since the system may have taken it all the same.
    pending.set(id, request);
    await notifier.schedule(id, weekday, min, details).catch((error) => errors.push(error));
  }
  if (errors.length) throw errors[0];
}

/**
 * Returns `reconcile()`, which makes the Notifier's pending list equal `await readWanted()`.
 * It keeps no list of its own, so a run that was killed half-way is repaired by the next.
 * Runs never interleave: calls made during one share the next, which reads the newest state.
 * The promise rejects if the list still differs after a few attempts.
 */
export function createReconciler(notifier, readWanted) {
  const inTurn = pLimit(1);
  let latest;
  let isWaiting = false;

  async function run() {
    isWaiting = false;
    for (let attempt = 1; ; attempt++) {
      try {
        return await applyDifference(notifier, await readWanted());
      } catch (error) {
        if (attempt === ATTEMPTS) throw error;
      }
    }
  }

  return function reconcile() {
    if (!isWaiting) latest = inTurn(run);
    isWaiting = true;
    return latest;
  };
}
