import { addDays } from '../dates/days.js';
import { eventItem } from './items.js';
import { announcedBetween, isPausedOn } from './mutes.js';
import { reminderLead } from './rules.js';
import { dateOfWallMinute, inWallMinutes, wallMinuteOf } from './wallClock.js';

/** A snooze holds only between an occurrence's reminder and its end, so a move or a skip voids it. */
export function snoozedItems(timetable, settings, { at, eventIds }) {
  const wallMinute = wallMinuteOf(new Date(at));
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
    .map((span) => eventItem(timetable, span, span.start - wallMinute));
}

/** Snoozes and the test reminder that are still to ring. They are instants, not wall times. */
export function snoozesAndTest(timetables, settings, now) {
  const { snoozes = [], testAt } = settings;
  const due = snoozes.map((snooze) => ({
    id: `snooze-${snooze.at}`,
    at: snooze.at,
    items: timetables.flatMap((timetable) => snoozedItems(timetable, settings, snooze)),
  }));
  if (testAt) due.push({ id: 'test', at: testAt, items: [{ kind: 'test' }] });
  return due
    .map((each) => ({ ...each, wallMinute: wallMinuteOf(new Date(each.at)) }))
    .filter(
      ({ id, wallMinute }) => id !== 'test' || !isPausedOn(dateOfWallMinute(wallMinute), settings),
    )
    .filter(({ at, items }) => at > now.getTime() && items.length > 0);
}
