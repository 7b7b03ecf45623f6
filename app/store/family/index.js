import { onNetworkChange } from '../../util/network/onNetworkChange';
import { onForeground } from '../../util/onForeground';
import { selectUid } from '../account/slice';
import { selectPurchased } from '../entitlement';
import { watch } from '../watch';
import { refreshAccount } from './membership';
import { selectSharedTimetable } from './selectors';
import { slice } from './slice';
import { startSync } from './startSync';

/** Signed out, this makes no call. The socket is open only for a member of a group. */
function start(store) {
  const refresh = () => selectUid(store.getState()) && store.dispatch(refreshAccount());
  const selectSynced = (state) => [selectUid(state), selectSharedTimetable(state)?.familyGroupId];
  let stopSync;

  function syncWith([, groupId]) {
    stopSync?.();
    stopSync = groupId && startSync(store, groupId);
  }

  const stops = [
    watch(store, selectSynced, syncWith),
    watch(store, selectPurchased, refresh),
    onForeground(refresh),
    onNetworkChange(refresh),
    () => stopSync?.(),
  ];
  syncWith(selectSynced(store.getState()));
  refresh();
  return () => stops.forEach((stop) => stop());
}

export default { slice, start };
