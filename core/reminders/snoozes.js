import { addDays } from '../dates/days.js';
import { eventItem } from './items.js';
import { announcedBetween, isPausedOn } from './mutes.js';
import { reminderLead } from './rules.js';
import { createClock, dateOfWallMinute, inWallMinutes } from './wallClock.js';

/** A snooze holds only between an occurrence's reminder and its end, so a move or a skip voids it. */
export function snoozedItems(timetable, settings, { at, eventIds }, clock = createClock()) {
  const wallMinute = clock.wallMinuteOf(at);
  const date = dateOfWallMinute(wallMinute);
  const events = timetable.events.filter(({ id }) => eventIds.includes(id));
  const nearby = announcedBetween(
    { ...timetable, events },
    settings,
    addDays(date, -1),
    addDays(date, 1),
  );
  return inWallMinutes(nearby)
    .filter(({ occurrence, start, end }) => {
      const lead = reminderLead(occurrence, settings);
      return lead !== null && start - lead <= wallMinute && wallMinute < end;
    })
    .map(({ occurrence, start }) =>
      eventItem(timetable, occurrence, wallMinute, start - wallMinute),
    );
}

/** Snoozes and the test reminder that are still to ring. They are instants, not wall times. */
export function snoozesAndTest(timetables, settings, now, clock) {
  const { snoozes = [], testAt } = settings;
  const due = snoozes.map((snooze) => ({
    id: `snooze-${snooze.at}`,
    at: snooze.at,
    items: timetables.flatMap((timetable) => snoozedItems(timetable, settings, snooze, clock)),
  }));
  if (testAt) due.push({ id: 'test', at: testAt, items: [{ kind: 'test' }] });
  return due
    .map((each) => ({ ...each, wallMinute: clock.wallMinuteOf(each.at) }))
    .filter(
      ({ id, wallMinute }) => id !== 'test' || !isPausedOn(dateOfWallMinute(wallMinute), settings),
    )
    .filter(({ at, items }) => at > now.getTime() && items.length > 0);
}
