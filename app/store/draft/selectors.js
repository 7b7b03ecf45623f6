import { createSelector } from '@reduxjs/toolkit';
import { hasCalendar, previewDraft, toDateText } from '@weekly-timetable/core';
import { selectReminderSettings } from '../reminders';
import { isStarterName } from '../starter';
import { selectActiveTimetable, selectTimetables, selectTimetablesLeft } from '../timetables';

export const selectDraftHistory = (state) => state.draft.history;
export const selectDraft = (state) => state.draft.history?.draft;
export const selectWaitingDraft = (state) => selectDraft(state) ?? state.draft.kept.at(-1);
/** Corrections of a backup that is too large to store. */
export const selectHasUnstoredCorrections = ({ draft: { history, kept } }) =>
  history?.past.length > 0 && !kept.some(({ id }) => id === history.draft.id);
export const selectDraftPhotos = (state) => state.draft.photos;
export const selectPhotoDraft = (state) =>
  state.draft.kept.findLast(({ source }) => source === 'photo');

/** Read from the drafts themselves while they last, so that Undo takes back bell times too. */
export const selectLastBells = ({ draft: { kept, bells } }) =>
  kept.findLast((draft) => draft.bells)?.bells ?? bells;

const selectSheets = (state) => state.draft.sheets[selectDraft(state)?.id];
export const selectOpenSheet = (state) => selectSheets(state)?.open ?? null;
export const selectTypedTexts = (state, form) => selectSheets(state)?.texts[form];

const isStarter = ({ name, events, familyGroupId, ...fields }) =>
  !events.length && !familyGroupId && !hasCalendar(fields) && isStarterName(name);

export const selectDevice = createSelector(
  [
    selectTimetables,
    selectActiveTimetable,
    selectTimetablesLeft,
    selectReminderSettings,
    () => toDateText(new Date()),
  ],
  (timetables, active, timetablesLeft, reminderSettings, today) => ({
    timetables,
    active,
    starter: timetables.find(isStarter),
    timetablesLeft,
    reminderSettings,
    today,
  }),
);

export const selectPreview = createSelector(
  [selectDraft, selectDevice],
  (draft, device) => draft && previewDraft(draft, device),
);
