import { http } from '../util/http/client';
import { timetablesEdited } from './timetables';

/** Sends a name from `STAT_EVENTS` and nothing else: no token and no id. A failure is dropped. */
export const countStat = (event) => (dispatch, getState) => {
  if (getState().settings.analyticsOptOut) return;
  http.post('/stats', { event }).catch(() => {});
};

function statOf(action, before, after) {
  if (timetablesEdited.match(action)) {
    // With no timetable before it, this is most often the one that a first launch makes.
    if (before.timetables.length === 0) return;
    const isNew = after.timetables.length > before.timetables.length;
    return isNew ? 'timetable_created' : 'timetable_edited';
  }
  // Actions that only load or mirror these values are not something that the user did.
  if (action.type === 'photo/changed' && after.photo.used > before.photo.used) return 'photo_read';
  if (action.type === 'entitlement/unlocked') return 'purchase_made';
  if (action.type === 'account/groupLoaded' && after.account.group && !before.account.group) {
    return 'group_entered';
  }
}

export const statsListener = (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const event = statOf(action, before, store.getState());
  if (event) store.dispatch(countStat(event));
  return result;
};
