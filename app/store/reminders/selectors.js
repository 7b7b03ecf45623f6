import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { hasReminders, pick, planReminders, timetableReminds } from '@weekly-timetable/core';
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
  selectRemindingTimetables(state).some((timetable) =>
    hasReminders(timetable, selectReminderSettings(state)),
  );

/** A timetable that is no longer active, and rings on until the user says whether it should. */
export const selectTimetableToAskAbout = (state) =>
  state.timetables.find(
    (timetable) =>
      state.reminders.keepRinging[timetable.id] === 'asked' &&
      timetable.id !== state.settings.activeTimetableId &&
      hasReminders(timetable, selectReminderSettings(state)),
  );

/** Whether a reminder must say whose it is, because it may not be of the week on screen. */
export const selectNeedsNames = (state) =>
  selectRemindingTimetables(state).some(({ id }) => id !== state.settings.activeTimetableId);

/** `{ timetable, event }` for each of the events that still exists, in any timetable. */
export const selectEventsById = (state, eventIds) =>
  eventIds.flatMap((eventId) =>
    state.timetables.flatMap((timetable) =>
      timetable.events.filter(({ id }) => id === eventId).map((event) => ({ timetable, event })),
    ),
  );
