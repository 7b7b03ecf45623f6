import { groupBy } from '../collections.js';
import { byWeekOrder, MINUTES_PER_DAY } from '../timetable/week.js';
import { reminderLead, ringMinute, timetableReminds } from './rules.js';
import { minuteOfWeek, withinWeek } from './wallClock.js';

/*
 * An item is one thing that a notification says:
 *   { kind: 'event', timetable, event, lead, tomorrow }   lead: minutes until it starts
 *   { kind: 'summary', timetable, events }                tomorrow's events, in order
 *   { kind: 'test' }
 * A ring time is a minute of the week with the items due in it.
 */

/** Events that start together do not silence each other's "starts now". */
export const interrupts = ({ weekMinute, lead }, other) => {
  const elapsed = withinWeek(weekMinute - minuteOfWeek(other.day, other.startMin));
  return elapsed < other.endMin - other.startMin && (elapsed > 0 || lead > 0);
};

/** Counts the events that a reminder `interrupts`, without comparing every pair. */
function interruptionCounter(events) {
  const starting = new Int16Array(7 * MINUTES_PER_DAY);
  const running = new Int16Array(starting.length + 1);
  for (const { day, startMin, endMin } of events) {
    const start = minuteOfWeek(day, startMin);
    starting[start]++;
    running[start]++;
    running[start + endMin - startMin]--;
  }
  for (let minute = 1; minute < running.length; minute++) running[minute] += running[minute - 1];
  return (weekMinute, lead) => running[weekMinute] - (lead > 0 ? 0 : starting[weekMinute]);
}

/** One item for each event whose reminder is on; `interrupted` counts the events that mute it. */
export function eventItems(timetable, settings) {
  const countInterrupted = settings.quietDuringEvents && interruptionCounter(timetable.events);
  const items = [];
  for (const event of timetable.events) {
    const lead = reminderLead(event, settings);
    if (lead === null) continue;
    const weekMinute = ringMinute(event, lead);
    const interrupted = countInterrupted ? countInterrupted(weekMinute, lead) : 0;
    const tomorrow = lead > event.startMin;
    items.push({ kind: 'event', timetable, event, lead, tomorrow, weekMinute, interrupted });
  }
  return items;
}

function summaryItems(timetable, { summaryMin }) {
  if (summaryMin == null) return [];
  return Array.from(
    groupBy(timetable.events, (event) => event.day),
    ([day, events]) => ({
      kind: 'summary',
      timetable,
      events: events.sort(byWeekOrder),
      weekMinute: minuteOfWeek(day - 1, summaryMin),
    }),
  );
}

export const weeklyItems = (timetables, settings) =>
  timetables
    .filter((timetable) => timetableReminds(timetable, settings))
    .flatMap((timetable) =>
      eventItems(timetable, settings).concat(summaryItems(timetable, settings)),
    );
