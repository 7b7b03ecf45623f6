import { groupBy } from '../collections.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { interrupts } from './ringTimes.js';
import { dayNumberOf, readDayNumber, weekdayOf } from './wallClock.js';

/**
 * The pause and the skips. Both go by the date of the event and not of its reminder, so the
 * first morning after a holiday still gets the reminders of the evening before.
 */
export function readMutes({ pausedUntil, skips = [] }) {
  const resumeDay = pausedUntil ? readDayNumber(pausedUntil) : 0;
  const skipsByDay = groupBy(skips, (skip) => readDayNumber(skip.date));
  const isSkipped = (event, day) => skipsByDay.get(day)?.some((skip) => skip.eventId === event.id);
  const happens = (event, day) => day >= resumeDay && !isSkipped(event, day);

  const skippedEvents = new Map();
  function skippedIn(timetable, day) {
    const key = `${day} ${timetable.id}`;
    if (!skippedEvents.has(key)) {
      skippedEvents.set(
        key,
        timetable.events.filter((event) => event.day === weekdayOf(day) && isSkipped(event, day)),
      );
    }
    return skippedEvents.get(key);
  }

  // A cancelled first lesson must not mute the reminder for the second.
  function isMuted(item, day) {
    if (!item.interrupted || day < resumeDay) return false;
    const cancelled = skippedIn(item.timetable, day).filter((event) => interrupts(item, event));
    return item.interrupted > cancelled.length;
  }

  /** What is left of an item that rings on `day`: itself, a shorter summary, or nothing. */
  function itemOn(item, day) {
    if (item.kind === 'event') {
      return happens(item.event, item.tomorrow ? day + 1 : day) && !isMuted(item, day) && item;
    }
    const events = item.events.filter((event) => happens(event, day + 1));
    if (events.length === item.events.length) return item;
    return events.length > 0 && { ...item, events };
  }

  const ringDays = [...skipsByDay.keys()].flatMap((day) => [day - 1, day]);

  return {
    happens,
    resumeDay,
    lastDay: Math.max(resumeDay, ...ringDays),
    itemsAt: (items, wallMinute) =>
      items.map((item) => itemOn(item, dayNumberOf(wallMinute))).filter(Boolean),

    /** The occurrences of a ring time, from its `first` on, in which a mute would show. */
    suspects(first) {
      const firstDay = dayNumberOf(first);
      const days = ringDays.filter((day) => day >= firstDay && (day - firstDay) % 7 === 0);
      if (firstDay < resumeDay) days.push(firstDay);
      if (firstDay < resumeDay && (resumeDay - 1 - firstDay) % 7 === 0) days.push(resumeDay - 1);
      return days.map((day) => first + (day - firstDay) * MINUTES_PER_DAY);
    },
  };
}
