import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  findOccurrence,
  firstOccurrenceFrom,
  hasReminders,
  pick,
  planReminders,
  timetableReminds,
} from '@weekly-timetable/core';
import { shallowEqual } from 'react-redux';
import { notifier } from '../../util/notifier';
import { selectTimetableNames } from '../timetableNames';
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

/** The timetables under the names that tell them apart, for reading only. */
export const selectNamedTimetables = createSelector(
  [(state) => state.timetables, selectTimetableNames],
  (timetables, names) =>
    timetables.map((timetable) => ({ ...timetable, name: names[timetable.id] })),
);

export const selectRemindingTimetables = createSelector(
  [selectNamedTimetables, selectReminderSettings],
  (timetables, settings) => timetables.filter((timetable) => timetableReminds(timetable, settings)),
);

export const selectPlan = createSelector(
  [
    selectRemindingTimetables,
    selectReminderSettings,
    (_, now) => now,
    (_, __, offsetAt) => offsetAt,
  ],
  (timetables, settings, now, offsetAt) =>
    planReminders(timetables, settings, now, { capacity: notifier.capacity, offsetAt }),
);

/** Storage that cannot be read is not an empty timetable, and must not clear reminders or widgets. */
export const selectIsStorageUnreadable = ({ timetables, storageStatus }) =>
  !timetables.length && Object.keys(storageStatus.unreadable).length > 0;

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

/**
 * A timetable that is not active, has reminders to come, and of which the user has yet to say whether
 * it should ring: it was active before, or its term lies ahead.
 */
export function selectTimetableToAskAbout(state, today) {
  const settings = selectReminderSettings(state);
  const awaitsAnswer = (timetable) =>
    timetable.id in state.reminders.keepRinging
      ? state.reminders.keepRinging[timetable.id] === 'asked'
      : timetable.from > today &&
        !timetable.familyGroupId &&
        !(timetable.id in settings.timetableSwitches);
  return selectNamedTimetables(state).find(
    (timetable) =>
      timetable.id !== settings.activeTimetableId &&
      awaitsAnswer(timetable) &&
      hasReminders(timetable, settings) &&
      firstOccurrenceFrom(timetable, today),
  );
}

/** Shared timetables that have come to this device, until the user says which should remind. */
export const selectJoinedTimetables = createSelector(
  [selectNamedTimetables, (state) => state.reminders.keepRinging],
  (timetables, keepRinging) => timetables.filter(({ id }) => keepRinging[id] === 'joined'),
);

/** Whether a reminder must say whose it is, because it may not be of the week on screen. */
export const selectNeedsNames = (state) =>
  selectRemindingTimetables(state).some(({ id }) => id !== state.settings.activeTimetableId);

/**
 * `{ timetable, event, date }` for each `{ eventId, date }` whose event still exists, in any
 * timetable. `event` has that date's changes, and `date` is left out if it no longer happens then.
 */
export const selectOccurrences = (state, addresses) =>
  addresses.flatMap(({ eventId, date }) =>
    selectNamedTimetables(state).flatMap((timetable) =>
      timetable.events
        .filter(({ id }) => id === eventId)
        .map((event) => {
          const occurrence = findOccurrence(timetable, event, date);
          return { timetable, event: occurrence ?? event, date: occurrence?.originalDate };
        }),
    ),
  );
