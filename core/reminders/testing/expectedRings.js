/*
 * What should ring, worked out the slow way from the rules as the user is told them: date by
 * date, event by event. It shares no code with the planner, which is checked against it.
 */

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

// Wall-clock times are held as if they were UTC.
const wallText = (wall) => new Date(wall).toISOString().slice(0, 16);

export const localWallText = (instant) =>
  wallText(instant - new Date(instant).getTimezoneOffset() * MINUTE);

function eventsOn(timetable, settings, midnight) {
  const date = wallText(midnight).slice(0, 10);
  if (settings.pausedUntil && date < settings.pausedUntil) return [];
  return timetable.events
    .filter((event) => event.day % 7 === new Date(midnight).getUTCDay())
    .filter(({ id }) => !settings.skips?.some((skip) => skip.eventId === id && skip.date === date))
    .map((event) => ({
      event,
      start: midnight + event.startMin * MINUTE,
      end: midnight + event.endMin * MINUTE,
    }));
}

function* ringsFor(timetable, settings, midnight) {
  const today = eventsOn(timetable, settings, midnight);
  const nearby = [...eventsOn(timetable, settings, midnight - DAY), ...today];
  for (const { event, start } of today) {
    const { reminderMode, reminderMin } = { ...event, ...settings.overrides?.[event.id] };
    if (reminderMode === 'off') continue;
    const lead = reminderMode === 'default' ? settings.defaultReminderMin : reminderMin;
    const ring = start - lead * MINUTE;
    const busy = nearby.some(
      (other) => other.start <= ring && ring < other.end && other.start < start,
    );
    if (!(settings.quietDuringEvents && busy)) yield `${wallText(ring)} ${event.id}`;
  }
  if (typeof settings.summaryMin === 'number' && today.length) {
    const ring = midnight - DAY + settings.summaryMin * MINUTE;
    yield `${wallText(ring)} summary:${timetable.id}:${today.length}`;
  }
}

/** Sorted lines of `<wall time> <what>`, for the wall times after `from` up to and with `to`. */
export function expectedRings(timetables, settings, from, to) {
  const rings = [];
  for (const timetable of timetables) {
    const byDefault = timetable.id === settings.activeTimetableId || !!timetable.familyGroupId;
    if (timetable.deleted || !(settings.timetableSwitches?.[timetable.id] ?? byDefault)) continue;
    const last = Date.parse(to.slice(0, 10)) + DAY;
    for (let midnight = Date.parse(from.slice(0, 10)); midnight <= last; midnight += DAY) {
      rings.push(...ringsFor(timetable, settings, midnight));
    }
  }
  return rings.filter((ring) => ring.slice(0, 16) > from && ring.slice(0, 16) <= to).sort();
}

/** The `<what>` of a planned item. */
export const nameOfItem = ({ kind, event, events, timetable }) =>
  event?.id ?? (events ? `summary:${timetable.id}:${events.length}` : kind);
