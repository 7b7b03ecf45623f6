import { appendPhotoRows, createDraft } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { selectActiveTimetable } from '../timetables';
import { migrations, storedSchema } from './schema';
import { selectDraft, selectWaitingDraft } from './selectors';
import { slice } from './slice';

const { draftOpened, photoHeld } = slice.actions;
export const { draftCorrected, draftUndone, draftRedone, draftClosed } = slice.actions;
export const { sheetOpened, textsTyped } = slice.actions;
export * from './saveDraft';
export * from './selectors';

/** `source` is 'file' or 'qr'; the rest of `offer` is what `readExport` gives. */
export const openDraft = (offer) => (dispatch) => {
  dispatch(draftOpened({ ...createDraft(offer), id: newId() }));
};

/** Starts a draft from a reader's rows, or with `join` adds them to the photo draft in hand. */
export const addPhotoRows =
  ({ rows, photo, join }) =>
  (dispatch, getState) => {
    const knownEvents = selectActiveTimetable(getState())?.events;
    const reading = { rows, photoId: newId(), knownEvents };
    if (join && selectWaitingDraft(getState())?.source === 'photo') {
      dispatch(resumeDraft());
      dispatch(draftCorrected({ type: 'addPhoto', ...reading }));
    } else {
      const timetables = [{ name: i18n.t('draft.photoName') }];
      const empty = createDraft({ source: 'photo', timetables });
      dispatch(draftOpened({ ...appendPhotoRows(empty, reading), id: newId() }));
    }
    dispatch(photoHeld({ ...photo, id: reading.photoId, draftId: selectDraft(getState()).id }));
  };

/** Opens the newest kept draft, unless one is open already. */
export const resumeDraft = () => (dispatch, getState) => {
  const waiting = selectWaitingDraft(getState());
  if (waiting && !selectDraft(getState())) dispatch(draftOpened(waiting));
};

export default { slice, stored: { schema: storedSchema, migrations } };
