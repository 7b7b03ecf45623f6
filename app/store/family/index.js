import { onNetworkChange } from '../../util/network/onNetworkChange';
import { onForeground } from '../../util/onForeground';
import { endOldSessions } from '../account/actions';
import { selectUid } from '../account/slice';
import { selectPurchasedHere } from '../entitlement';
import { watch } from '../watch';
import { detach } from './copies';
import { refreshAccount } from './membership';
import { selectGroup, selectSharedTimetables } from './selectors';
import { slice } from './slice';
import { startSync } from './startSync';

/** iOS gives a background task 30 seconds in all. */
const SYNC_NOW_MS = 20_000;

/** Fetches the account and each shared timetable. It never rejects, and makes no call signed out. */
export const syncNow = () => async (dispatch, getState, services) => {
  let timer;
  await Promise.race([
    Promise.all([dispatch(refreshAccount()), services.sync?.fetchNow()]),
    new Promise((resolve) => (timer = setTimeout(resolve, SYNC_NOW_MS))),
  ]);
  clearTimeout(timer);
};

/** A hidden timetable leaves the device once its edits have been sent. */
const selectIdsToDrop = (state) =>
  selectSharedTimetables(state)
    .filter(({ id, sync }) => id in state.account.hidden && sync.outbox.length === 0)
    .map(({ id }) => id);

/** The socket is open only for a member of a group. */
function start(store) {
  const { dispatch, getState } = store;
  const services = dispatch((_, __, extra) => extra);
  const selectSynced = (state) => [selectUid(state), selectGroup(state)?.id];

  function followAccount() {
    services.sync?.stop();
    const group = selectGroup(getState());
    services.sync = group && startSync(store, group);
  }

  function dropHidden(ids) {
    if (ids.length) dispatch(detach(({ id }) => (ids.includes(id) ? 'drop' : 'keep')));
  }

  const catchUp = (action) => () => {
    endOldSessions();
    dispatch(action());
  };

  const stops = [
    watch(store, selectSynced, followAccount),
    watch(store, selectIdsToDrop, dropHidden),
    watch(store, selectPurchasedHere, () => dispatch(refreshAccount())),
    onForeground(catchUp(syncNow)),
    onNetworkChange(catchUp(refreshAccount)),
    () => services.sync?.stop(),
  ];
  followAccount();
  dropHidden(selectIdsToDrop(getState()));
  catchUp(refreshAccount)();
  return () => stops.forEach((stop) => stop());
}

export default { slice, start };
