import { hasReminders, timetableReminds } from '@weekly-timetable/core';
import { selectTimetable } from '../timetables';
import { selectReminderSettings } from './selectors';
import { keepAsked, slice, timetablesJoined } from './slice';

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

/** A shared timetable that is new to this device rings, and the user is asked whether it should. */
export function withJoinedNoted(before, after) {
  if (before.timetables === after.timetables) return after;
  const ids = after.timetables
    .filter(({ id, familyGroupId }) => familyGroupId && !selectTimetable(before, id))
    .map(({ id }) => id);
  if (!ids.length) return after;
  return { ...after, reminders: slice.reducer(after.reminders, timetablesJoined(ids)) };
}
