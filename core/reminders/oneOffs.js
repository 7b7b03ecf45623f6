import { MINUTES_PER_DAY } from '../timetable/week.js';
import { dayNumberOf, minuteOfWeek, wallMinuteOf, withinWeek } from './wallClock.js';

/** A snooze may ring after its event has begun, and its lead is then negative. */
function snoozedItem(item, wallMinute) {
  const start = minuteOfWeek(item.event.day, item.event.startMin);
  const lead = MINUTES_PER_DAY - withinWeek(wallMinute + MINUTES_PER_DAY - start);
  return { ...item, lead, tomorrow: dayNumberOf(wallMinute + lead) > dayNumberOf(wallMinute) };
}

/** Snoozes and the test reminder that are still to ring. They are instants, not wall times. */
export function oneOffs(items, { snoozes = [], testAt }, exceptions, now) {
  const due = [];
  for (const { at, eventIds } of snoozes) {
    const wallMinute = wallMinuteOf(new Date(at));
    const snoozed = items
      .filter((item) => item.kind === 'event' && eventIds.includes(item.event.id))
      .map((item) => snoozedItem(item, wallMinute))
      .filter(({ event, lead }) => exceptions.happens(event, dayNumberOf(wallMinute + lead)));
    if (snoozed.length) due.push({ id: `snooze-${at}`, at, wallMinute, items: snoozed });
  }
  if (testAt) {
    const wallMinute = wallMinuteOf(new Date(testAt));
    if (dayNumberOf(wallMinute) >= exceptions.resumeDay) {
      due.push({ id: 'test', at: testAt, wallMinute, items: [{ kind: 'test' }] });
    }
  }
  return due.filter(({ at }) => at > now.getTime());
}
