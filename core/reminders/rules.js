import { MINUTES_PER_WEEK } from '../timetable/week.js';
import {
  createClock,
  minuteOfWeek,
  nextInWeek,
  wallMinuteOf,
  weekdayAndMinute,
} from './wallClock.js';

/** Minutes of warning that the event gets on this device, or null when its reminder is off. */
export function reminderLead(event, { defaultReminderMin, overrides }) {
  const { reminderMode, reminderMin } = overrides?.[event.id] ?? event;
  if (reminderMode === 'off') return null;
  return reminderMode === 'custom' ? reminderMin : defaultReminderMin;
}

export const hasReminders = ({ events }, settings) =>
  events.some((event) => reminderLead(event, settings) !== null);

/** The active timetable and shared ones remind, unless the user has set their switch. */
export const timetableReminds = (timetable, { activeTimetableId, timetableSwitches }) =>
  !timetable.deleted &&
  (timetableSwitches?.[timetable.id] ??
    (timetable.id === activeTimetableId || Boolean(timetable.familyGroupId)));

/** When in the week a reminder rings; Monday 0:05 less 10 minutes is Sunday 23:55. */
export const reminderTime = ({ day, startMin }, lead) => ({
  ...weekdayAndMinute(minuteOfWeek(day, startMin - lead)),
  dayBefore: lead > startMin,
});

/** The instant after `now` at which a weekly reminder next rings. */
export function nextWeeklyRing(weekday, min, now) {
  const wallMinute = nextInWeek(minuteOfWeek(weekday, min), wallMinuteOf(now));
  const { instantOf } = createClock();
  const at = instantOf(wallMinute);
  return at > now.getTime() ? at : instantOf(wallMinute + MINUTES_PER_WEEK);
}
