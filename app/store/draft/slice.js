import { createSlice, original } from '@reduxjs/toolkit';
import {
  LIMITS,
  addCorrection,
  pick,
  redoCorrection,
  startHistory,
  undoCorrection,
} from '@weekly-timetable/core';
import { storedSchema } from './schema';

// A backup of several full timetables would fill a browser's storage, and leave no room to save it.
const isKeepable = ({ source, rows }) => source === 'photo' || rows.length <= LIMITS.events;

/** Only a photo draft outlives the opening of another: it cost a read, and a file or code did not. */
function withOpen(state, history) {
  const { draft } = history;
  const others = state.kept.filter(({ id, source }) => id !== draft.id && source === 'photo');
  return { ...state, history, kept: isKeepable(draft) ? [...others, draft] : others };
}

/** Changes the open draft's sheets, and lets go of those whose draft is no longer kept. */
function withSheets(state, changesOf) {
  if (!state.history) return state;
  const { id } = state.history.draft;
  const present = state.sheets[id] ?? { open: null, texts: {} };
  const keptIds = state.kept.map((draft) => draft.id).filter((each) => each in state.sheets);
  const sheets = { ...pick(state.sheets, keptIds), [id]: { ...present, ...changesOf(present) } };
  return { ...state, sheets };
}

const withTexts = (state, { form, texts }) =>
  withSheets(state, (present) => ({ texts: { ...present.texts, [form]: texts } }));

function withoutDraft(state, id) {
  const { [id]: closed, ...sheets } = state.sheets;
  const photos = Object.entries(state.photos).filter(([, photo]) => photo.draftId !== id);
  return {
    ...state,
    sheets,
    bells: state.kept.find((draft) => draft.id === id)?.bells ?? state.bells,
    history: state.history?.draft.id === id ? null : state.history,
    kept: state.kept.filter((draft) => draft.id !== id),
    photos: Object.fromEntries(photos),
  };
}

// The draft's rules are pure already, and far faster on plain objects than on Immer's proxies.
const plain =
  (reducer) =>
  (state, { payload }) =>
    reducer(original(state), payload);

export const slice = createSlice({
  name: 'draft',
  initialState: { ...storedSchema.parse({}), history: null, photos: {} },
  reducers: {
    draftOpened: plain((state, draft) => withOpen(state, startHistory(draft))),
    draftCorrected: plain((state, correction) =>
      withOpen(state, addCorrection(state.history, correction)),
    ),
    draftFollowed: plain((state, draft) => ({ ...state, history: { ...state.history, draft } })),
    draftUndone: plain((state) => withOpen(state, undoCorrection(state.history))),
    draftRedone: plain((state) => withOpen(state, redoCorrection(state.history))),
    sheetOpened: plain((state, open) => withSheets(state, () => ({ open }))),
    textsTyped: plain(withTexts),
    draftClosed: plain(withoutDraft),
    photoHeld: plain((state, photo) => ({
      ...state,
      photos: { ...state.photos, [photo.id]: photo },
    })),
  },
});
