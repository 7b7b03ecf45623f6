import { createSelector } from '@reduxjs/toolkit';
import { appendPhotoRows, createDraft, planSave, previewDraft } from '@weekly-timetable/core';
import { LANGUAGES, i18n } from '../../util/i18n';
import { newId } from '../../util/newId';
import {
  commitEdit,
  freshTimetable,
  selectActiveTimetable,
  selectTimetablesLeft,
} from '../timetables';
import { toastShown } from '../toast';
import { storedSchema } from './schema';
import { slice } from './slice';

const { draftOpened, photoHeld } = slice.actions;
export const { draftCorrected, draftUndone, draftRedone, draftClosed } = slice.actions;

export const selectDraftHistory = (state) => state.draft.history;
export const selectDraft = (state) => state.draft.history?.draft;
export const selectWaitingDraft = (state) => selectDraft(state) ?? state.draft.kept.at(-1);
export const selectDraftPhotos = (state) => state.draft.photos;
export const selectLastBells = (state) => state.draft.bells;

const isStarter = ({ name, events, familyGroupId }) =>
  !events.length &&
  !familyGroupId &&
  LANGUAGES.some((lng) => name === i18n.t('timetables.first', { lng }));

export const selectDevice = createSelector(
  [selectActiveTimetable, selectTimetablesLeft],
  (active, timetablesLeft) => ({
    active,
    timetablesLeft,
    activeIsStarter: Boolean(active) && isStarter(active),
  }),
);

export const selectPreview = createSelector(
  [selectDraft, selectDevice],
  (draft, device) => draft && previewDraft(draft, device),
);

/** `source` is 'file' or 'qr'; `timetables` are as `readExport` gives them. */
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

const describeSave = (plan) =>
  ['added', 'replaced', 'skipped']
    .filter((outcome) => plan[outcome] || (outcome === 'added' && !plan.replaced))
    .map((outcome) => i18n.t(`draft.saved.${outcome}`, { number: plan[outcome] }))
    .join(i18n.t('draft.saved.separator'));

/** Saves the open draft whole, or throws a coded error and changes nothing. */
export const saveDraft = () => (dispatch, getState) => {
  const draft = selectDraft(getState());
  const device = selectDevice(getState());
  const plan = planSave(draft, device, newId);
  const create = plan.create.map(freshTimetable);
  const changes = plan.change ? { [device.active.id]: plan.change } : {};
  const activate = plan.change ? device.active.id : create[0].id;
  const undo = dispatch(commitEdit({ create, changes, activate }));
  dispatch(draftClosed(draft.id));
  const followUp = draftOpened(draft);
  dispatch(toastShown({ message: describeSave(plan), undo: { ...undo, followUp } }));
};

export default { slice, stored: { schema: storedSchema } };
