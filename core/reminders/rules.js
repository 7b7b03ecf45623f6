import { MINUTES_PER_WEEK } from '../timetable/week.js';
import {
  dayNumberOf,
  instantOf,
  minuteOfWeek,
  nextOccurrence,
  wallMinuteOf,
  weekdayAndMinute,
  withinWeek,
  writeDayNumber,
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

export const ringMinute = ({ day, startMin }, lead) => minuteOfWeek(day, startMin - lead);

/** When in the week a reminder rings; Monday 0:05 less 10 minutes is Sunday 23:55. */
export const reminderTime = (event, lead) => ({
  ...weekdayAndMinute(ringMinute(event, lead)),
  dayBefore: lead > event.startMin,
});

/** Minutes from a snooze to its event's start, or null unless it lies between reminder and end. */
export function snoozeLead(event, lead, wallMinute) {
  const sinceReminder = withinWeek(wallMinute - ringMinute(event, lead));
  return sinceReminder < lead + event.endMin - event.startMin ? lead - sinceReminder : null;
}

/** The date (`YYYY-MM-DD`) of the first occurrence of the event whose reminder is still to ring. */
export function nextRemindedDate(event, lead, { pausedUntil, snoozes = [] }, now) {
  for (const { at, eventIds } of snoozes) {
    const wallMinute = wallMinuteOf(new Date(at));
    const left =
      at > now && eventIds.includes(event.id) ? snoozeLead(event, lead, wallMinute) : null;
    if (left !== null) return writeDayNumber(dayNumberOf(wallMinute + left));
  }
  const dateAfter = (wallMinute) =>
    writeDayNumber(dayNumberOf(nextOccurrence(ringMinute(event, lead), wallMinute) + lead));
  const date = dateAfter(wallMinuteOf(now));
  if (!pausedUntil || date >= pausedUntil) return date;
  return dateAfter(wallMinuteOf(new Date(`${pausedUntil}T00:00`)) - lead - 1);
}

/** The instant after `now` at which a weekly reminder next rings. */
export function nextWeeklyRing(weekday, min, now) {
  const wallMinute = nextOccurrence(minuteOfWeek(weekday, min), wallMinuteOf(now));
  const at = instantOf(wallMinute);
  return at > now.getTime() ? at : instantOf(wallMinute + MINUTES_PER_WEEK);
}
