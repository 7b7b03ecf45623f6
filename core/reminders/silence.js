import { byWeekOrder, MINUTES_PER_DAY } from '../timetable/week.js';
import { reminderLead, timetableReminds } from './rules.js';
import { eventItems } from './ringTimes.js';
import { readDayNumber, wallMinuteOf, weekdayOf } from './wallClock.js';

/** The skips that still lie ahead of an event. Moving the event to another day voids them. */
export function comingSkips(event, { skips = [] }, now) {
  const present = wallMinuteOf(now);
  return skips.filter(({ eventId, date }) => {
    if (eventId !== event.id) return false;
    const day = readDayNumber(date);

    return weekdayOf(day) === event.day && day * MINUTES_PER_DAY + event.endMin > present;
  });
}

/**
 * The events of reminding timetables that will not ring, each with its `reason`: `off`,
 * `offHere` (only on this device), `duringEvent`, or `skipped` with the `date`. Skips come first.
 */
export function silentEvents(timetables, settings, now) {
  const silent = [];
  for (const timetable of timetables.filter((each) => timetableReminds(each, settings))) {
    const add = (event, reason, date) => silent.push({ timetable, event, reason, date });
    for (const event of timetable.events) {
      if (reminderLead(event, settings) !== null) continue;
      add(event, settings.overrides?.[event.id] ? 'offHere' : 'off');
    }
    for (const { event, interrupted } of eventItems(timetable, settings)) {
      for (const { date } of comingSkips(event, settings, now)) add(event, 'skipped', date);
      if (interrupted) add(event, 'duringEvent');
    }
  }
  return silent.sort((a, b) => !a.date - !b.date || byWeekOrder(a.event, b.event));
}
