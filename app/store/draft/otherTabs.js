import { watch } from '../watch';
import { selectDraft } from './selectors';
import { slice } from './slice';

const { draftFollowed, draftClosed } = slice.actions;

/**
 * The open draft follows what another tab stores of it. Otherwise the next correction here would
 * write over that tab's, and a photo that it has saved could be saved again.
 */
export const followOtherTabs = (store) =>
  watch(
    store,
    (state) => state.draft.kept,
    (kept) => {
      const open = selectDraft(store.getState());
      const stored = kept.find(({ id }) => id === open?.id);
      if (stored && stored !== open) store.dispatch(draftFollowed(stored));
      if (!stored && open?.source === 'photo') store.dispatch(draftClosed(open.id));
    },
  );
