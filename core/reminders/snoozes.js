import { snoozeLead } from './rules.js';
import { dayNumberOf, wallMinuteOf } from './wallClock.js';

/** A snooze may ring after its event has begun, and its lead is then negative. */
function snoozedItem(item, wallMinute) {
  const lead = snoozeLead(item.event, item.lead, wallMinute);
  return { ...item, lead, tomorrow: dayNumberOf(wallMinute + lead) > dayNumberOf(wallMinute) };
}

/** Snoozes and the test reminder that are still to ring. They are instants, not wall times. */
export function snoozesAndTest(items, { snoozes = [], testAt }, mutes, now) {
  const due = [];
  for (const { at, eventIds } of snoozes) {
    const wallMinute = wallMinuteOf(new Date(at));
    const snoozed = items
      .filter((item) => item.kind === 'event' && eventIds.includes(item.event.id))
      .map((item) => snoozedItem(item, wallMinute))
      .filter(
        ({ event, lead }) => lead !== null && mutes.happens(event, dayNumberOf(wallMinute + lead)),
      );
    if (snoozed.length) due.push({ id: `snooze-${at}`, at, wallMinute, items: snoozed });
  }
  if (testAt) {
    const wallMinute = wallMinuteOf(new Date(testAt));
    if (dayNumberOf(wallMinute) >= mutes.resumeDay) {
      due.push({ id: 'test', at: testAt, wallMinute, items: [{ kind: 'test' }] });
    }
  }
  return due.filter(({ at }) => at > now.getTime());
}
