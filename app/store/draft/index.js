import { appendReading, createDraft } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import { selectActiveTimetable } from '../timetables';
import { followOtherTabs } from './otherTabs';
import { migrations, storedSchema } from './schema';
import { selectDraft, selectPhotoDraft, selectWaitingDraft } from './selectors';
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

const draftOf = (source, name, reading) => ({
  ...appendReading(createDraft({ source, timetables: [{ name }] }), reading),
  id: newId(),
});

/** Opens what `readSheet` gives, as a timetable called `name`. */
export const openSheet = (name, reading) =>
  draftOpened(draftOf('sheet', name, { ...reading, photoId: 'sheet' }));

/**
 * Starts a draft from the reader's reply to `photo`, or with `join` adds it to the photo draft
 * that is waiting. Returns the photo's id.
 */
export const addPhotoRows =
  ({ photo, join, ...reply }) =>
  (dispatch, getState) => {
    const knownEvents = selectActiveTimetable(getState())?.events;
    const reading = { ...reply, photoId: newId(), knownEvents };
    const waiting = join && selectPhotoDraft(getState());
    if (waiting) {
      dispatch(resumeDraft(waiting));
      dispatch(draftCorrected({ type: 'addPhoto', ...reading }));
    } else {
      dispatch(draftOpened(draftOf('photo', i18n.t('draft.photoName'), reading)));
    }
    dispatch(photoHeld({ ...photo, id: reading.photoId, draftId: selectDraft(getState()).id }));
    return reading.photoId;
  };

/** Opens a kept draft: the one given, or else the newest if none is open. */
export const resumeDraft = (draft) => (dispatch, getState) => {
  const wanted = draft ?? selectWaitingDraft(getState());
  if (wanted && wanted.id !== selectDraft(getState())?.id) dispatch(draftOpened(wanted));
};

export default { slice, stored: { schema: storedSchema, migrations }, start: followOtherTabs };
