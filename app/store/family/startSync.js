import { createSyncSession } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { describeError } from '../../util/i18n/describeError';
import { onForeground } from '../../util/onForeground';
import { openChannel } from '../../util/sync/openChannel';
import { asUser } from '../account/asUser';
import { connectionChanged } from '../account/slice';
import { timetablesSynced } from '../timetables';
import { toastShown } from '../toast';
import { watch } from '../watch';
import { refreshAccount } from './membership';
import { selectSharedTimetable } from './selectors';

const LOST_ACCESS = ['notMember', 'unauthorized'];

/** Joins the store to the server for one group, until what it returns is called. */
export function startSync(store, groupId) {
  const { dispatch, getState } = store;
  const checkAccount = () => dispatch(refreshAccount());
  const read = () => !isStopped && selectSharedTimetable(getState());
  let isStopped = false;
  let endPause;
  let accountChecked;

  function write(shared) {
    const timetables = getState().timetables.map((each) => (each.id === shared.id ? shared : each));
    dispatch(timetablesSynced({ timetables }));
  }

  const pause = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      endPause = () => resolve(clearTimeout(timer));
    });

  function onRefused({ event }, code) {
    const name = read().events.find(({ id }) => id === event?.id)?.title ?? read().name;
    const reason = describeError({ code }, 'family');
    dispatch(toastShown({ message: i18n.t('family.refused', { name, reason }), isError: true }));
  }

  async function send(op) {
    const reply = await channel.send({ ...op, groupId });
    if (LOST_ACCESS.includes(reply.error)) checkAccount();
    return reply;
  }

  // The session fetches before it sends, so by then the server's format is known too.
  async function fetchTimetable() {
    const request = dispatch(asUser('get', `/groups/${groupId}/timetable`));
    return (await Promise.all([request, accountChecked]))[0];
  }

  const session = createSyncSession(
    { read, write, pause, onRefused, now: () => new Date() },
    { send, fetchTimetable, format: () => getState().account.serverFormat },
  );
  const channel = openChannel({
    onBroadcasts: (broadcasts) =>
      session.receive(broadcasts.filter((broadcast) => broadcast.groupId === groupId)),
    onAccountChange: checkAccount,
    onConnection(isConnected) {
      if (isConnected) accountChecked = checkAccount();
      session.setOnline(isConnected);
      endPause?.();
      dispatch(connectionChanged(isConnected));
    },
  });
  const stops = [
    watch(store, (state) => selectSharedTimetable(state)?.sync.outbox.at(-1)?.opId, session.flush),
    watch(store, (state) => state.account.serverFormat, session.flush),
    onForeground(session.refetch),
    channel.close,
  ];
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
