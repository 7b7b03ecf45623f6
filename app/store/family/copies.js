import { detachTimetables, localCopyOf } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { accountChanged } from '../account/slice';
import { timetableReplaced } from '../reminders/slice';
import { selectTimetable, timetablesSynced } from '../timetables';
import { toastShown } from '../toast';

export const copyContext = (state) => ({
  newId,
  now: new Date(),
  overrides: state.reminders.overrides,
});

/** Stores what `detachTimetables` or `followGroup` gave. A copy takes its original's place. */
export const storeDetached =
  ({ timetables, copies, copyIds }, activate) =>
  (dispatch, getState) => {
    const state = getState();
    const activeCopy = copyIds[state.settings.activeTimetableId];
    dispatch(timetablesSynced({ timetables, copyIds, activate: activate ?? activeCopy }));
    for (const { original, copy } of copies) {
      // If another tab made the copy, it has moved the reminder settings too.
      if (!selectTimetable(state, copy.id)) dispatch(timetableReplaced({ original, copy }));
    }
    if (copies.length === 0) return;
    const values = { name: copies[0].original.name, number: copies.length };
    const message = i18n.t(copies.length > 1 ? 'family.copiesKept' : 'family.copyKept', values);
    dispatch(toastShown({ message }));
  };

/**
 * Drops timetables, or turns them into local copies, as `fateOf` says. The server does not know what
 * was left out of a timetable's code, so that is kept for its return.
 */
export const detach = (fateOf) => (dispatch, getState) => {
  const state = getState();
  const shareChoices = { ...state.account.shareChoices };
  for (const timetable of state.timetables) {
    if (fateOf(timetable) === 'drop' && timetable.shareChoices)
      shareChoices[timetable.id] = timetable.shareChoices;
  }
  dispatch(accountChanged({ shareChoices }));
  dispatch(storeDetached(detachTimetables(state.timetables, fateOf, copyContext(state))));
};

/** Keeps a copy beside a replica that is about to lose edits to a restored server. */
export const keepLostEdits = (replica) => (dispatch, getState) => {
  const state = getState();
  const copy = localCopyOf({ ...replica, sync: undefined }, copyContext(state));
  dispatch(timetablesSynced({ timetables: [...state.timetables, copy] }));
  const message = i18n.t('family.editsLost', { name: replica.name });
  dispatch(toastShown({ message, isError: true }));
};
