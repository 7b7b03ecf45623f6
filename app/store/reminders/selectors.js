import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { pick, planReminders, reminderLead, timetableReminds } from '@weekly-timetable/core';
import { shallowEqual } from 'react-redux';
import { notifier } from '../../util/notifier';
import { planOptionsSchema, slice } from './slice';

const OPTIONS = Object.keys(planOptionsSchema.shape);

export const selectReminders = slice.selectSlice;

/** The planner's `settings`. It stays the same object until one of them changes. */
export const selectReminderSettings = lruMemoize(
  (state) => ({
    ...pick(state.settings, ['defaultReminderMin', 'activeTimetableId']),
    ...pick(state.reminders, OPTIONS),
  }),
  { resultEqualityCheck: shallowEqual },
);

export const selectRemindingTimetables = createSelector(
  [(state) => state.timetables, selectReminderSettings],
  (timetables, settings) => timetables.filter((timetable) => timetableReminds(timetable, settings)),
);

export const selectPlan = createSelector(
  [selectRemindingTimetables, selectReminderSettings, (_, now) => now],
  (timetables, settings, now) =>
    planReminders(timetables, settings, now, { capacity: notifier.capacity }),
);

/** Android would prompt a second time, but someone who has said no is not pressed again. */
export const selectPermission = ({ reminders: { permission, prompt } }) =>
  permission === 'askable' && prompt === 'refused' ? 'denied' : permission;

/** True from the first reminder that is saved or imported until the user answers. */
export const selectShouldAsk = (state) =>
  state.reminders.permission === 'askable' &&
  state.reminders.prompt === 'unanswered' &&
  selectRemindingTimetables(state).some(({ events }) =>
    events.some((event) => reminderLead(event, selectReminderSettings(state)) !== null),
  );

/** `{ timetableId, eventId }` of the first of the events that still exists, in any timetable. */
export function selectEventAddress(state, eventIds) {
  for (const eventId of eventIds) {
    const owner = state.timetables.find(({ events }) => events.some(({ id }) => id === eventId));
    if (owner) return { timetableId: owner.id, eventId };
  }
}
