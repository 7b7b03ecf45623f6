import { hasReminders, timetableReminds } from '@weekly-timetable/core';
import { selectTimetable } from '../timetables';
import { selectReminderSettings } from './selectors';
import { keepAsked, slice } from './slice';

/**
 * A timetable reminds while it is active, so making another active would silence it. Whatever the
 * action was, it is kept ringing instead, and the user is asked once whether it should be.
 */
export function withRemindersKept(before, after) {
  const id = before.settings.activeTimetableId;
  const left = id !== after.settings.activeTimetableId && selectTimetable(after, id);
  if (!left || after.reminders.keepRinging[id] === 'no') return after;
  const settings = selectReminderSettings(after);
  const isSilenced =
    timetableReminds(left, selectReminderSettings(before)) && !timetableReminds(left, settings);
  // A restored backup fills the empty timetable as it leaves it, and that one never rang here.
  const hadEvents = selectTimetable(before, id)?.events.length > 0;
  if (!isSilenced || !hadEvents || !hasReminders(left, settings)) return after;
  return { ...after, reminders: slice.reducer(after.reminders, keepAsked(id)) };
}
