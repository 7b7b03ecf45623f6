import { createSelector } from '@reduxjs/toolkit';
import { findCopy, isOwnCode, planUpdate } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { draftClosed, selectDraft } from '../draft';
import { commitEdit, selectActiveTimetable, selectTimetables } from '../timetables';
import { toastShown } from '../toast';
import { restoreBackupExtras } from './backup';
import { slice } from './slice';

const { updateChosen } = slice.actions;

/**
 * What the open draft updates: `{ received, timetable, isChosen, index, choices }`, or null. Until
 * the user chooses, it is the copy that the key of a lone timetable finds.
 */
export const selectUpdate = createSelector(
  [selectDraft, selectTimetables, (state) => state.share.updateChoice],
  (draft, timetables, choice) => {
    const isChosen = Boolean(draft) && choice?.draftId === draft.id;
    const { index = 0, choices = {} } = isChosen ? choice : {};
    const received = draft?.timetables[index]?.received;
    if (!received) return null;
    const timetable = isChosen
      ? timetables.find(({ id }) => id === choice.timetableId)
      : draft.timetables.length === 1 && findCopy(timetables, received);
    return timetable ? { received, timetable, isChosen, index, choices } : null;
  },
);

/** With no `timetableId`, the draft is saved in the usual way. */
export const chooseUpdate =
  (timetableId, index = 0, choices = {}) =>
  (dispatch, getState) =>
    dispatch(updateChosen({ draftId: selectDraft(getState()).id, index, timetableId, choices }));

/**
 * Makes the update as one edit, or throws a coded error and changes nothing. With nothing to
 * accept it still records the code as the source. Returns whether the draft is finished.
 */
export const saveUpdate =
  (received, { differences, isOlder }) =>
  (dispatch, getState) => {
    const draft = selectDraft(getState());
    const { timetable, choices } = selectUpdate(getState());
    const isAnyAccepted = differences.some(({ id, ticked }) => choices[id] ?? ticked);
    const isWorthRecording =
      !isOlder && (differences.length > 0 || !isOwnCode(timetable, received));
    if (isAnyAccepted || isWorthRecording) {
      const changes = { [timetable.id]: planUpdate(timetable, received, choices, newId) };
      const undo = dispatch(commitEdit({ changes }));
      const isUnseen = selectActiveTimetable(getState()).id !== timetable.id;
      const offer = isUnseen && {
        label: i18n.t('share.update.open'),
        edit: { activate: timetable.id },
      };
      const message = i18n.t(`share.update.${isAnyAccepted ? 'done' : 'kept'}`, {
        name: timetable.name,
      });
      if (differences.length) dispatch(toastShown({ message, undo, offer }));
    }
    dispatch(restoreBackupExtras(draft, { withPreferences: false }));
    const isFinished = draft.timetables.length === 1;
    dispatch(isFinished ? draftClosed(draft.id) : chooseUpdate(null));
    return isFinished;
  };
