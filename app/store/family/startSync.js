import { createSyncSession } from '@weekly-timetable/core';
import { newId } from '../../util/newId';
import { openChannel } from '../../util/sync/openChannel';
import { accountChanged } from '../account/slice';
import { timetablesSynced } from '../timetables';
import { watch } from '../watch';
import { announceRefusal, announceVanished, withdrawStaleUndo } from './announcements';
import { getTimetable } from './calls';
import { keepLostEdits } from './copies';
import { refreshAccount } from './membership';
import { selectSharedTimetables } from './selectors';

const LOST_ACCESS = ['notMember', 'notShared', 'unauthorized', 'newerFormat'];

/** Joins the store to the server for one group: one socket, and a session for each timetable. */
export function startSync(store, group) {
  const { dispatch, getState } = store;
  const sessions = new Map();
  const pauses = new Set();
  const eachSession = (call) => Promise.all([...sessions.values()].map(call));
  const checkAccount = () => (accountChecked = dispatch(refreshAccount()));
  let isStopped = false;
  let isConnected = false;
  let accountChecked;

  function setLive(isLive) {
    if (!isStopped && getState().account.isLive !== isLive) dispatch(accountChanged({ isLive }));
  }

  const pause = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(end, ms);
      function end() {
        clearTimeout(timer);
        pauses.delete(end);
        resolve();
      }
      pauses.add(end);
    });
  const endPauses = () => [...pauses].forEach((end) => end());

  function openSession(timetableId) {
    const read = () =>
      !isStopped && selectSharedTimetables(getState()).find(({ id }) => id === timetableId);

    function write(replica) {
      const before = read();
      const timetables = getState().timetables.map((each) => (each === before ? replica : each));
      dispatch(timetablesSynced({ timetables }));
      dispatch(withdrawStaleUndo(before, replica));
      dispatch(announceVanished(before, replica));
    }

    async function send(op) {
      const reply = await channel.send({ ...op, groupId: group.id, timetableId });
      if (LOST_ACCESS.includes(reply.error)) checkAccount();
      return reply;
    }

    // The session fetches before it sends, so by then the server's format is known too.
    async function fetchTimetable(since) {
      const request = dispatch(getTimetable(group, timetableId, since));
      request.catch(({ code }) => LOST_ACCESS.includes(code) && checkAccount());
      return (await Promise.all([request, accountChecked]))[0];
    }

    const device = {
      read,
      write,
      pause,
      newId,
      now: () => new Date(),
      onRefused: (op, code) => dispatch(announceRefusal(read(), op, code)),
      onEditsLost: (replica) => dispatch(keepLostEdits(replica)),
      onContact: (isAnswering) => read() && setLive(isConnected && isAnswering),
    };
    const format = () => getState().account.serverFormat;
    return createSyncSession(device, { send, fetchTimetable, format });
  }

  function followTimetables(ids) {
    for (const id of sessions.keys()) if (!ids.includes(id)) sessions.delete(id);
    for (const id of ids.filter((each) => !sessions.has(each))) {
      sessions.set(id, openSession(id));
      sessions.get(id).setOnline(isConnected);
    }
  }

  const channel = openChannel({
    onBroadcasts(broadcasts) {
      const ours = broadcasts.filter(({ groupId }) => groupId === group.id);
      for (const [id, session] of sessions) {
        session.receive(ours.filter(({ timetableId = group.timetableId }) => timetableId === id));
      }
    },
    async onAccountChange() {
      await checkAccount();
      eachSession((session) => session.refetch());
    },
    onConnection(hasConnected) {
      isConnected = hasConnected;
      if (isConnected) checkAccount();
      else setLive(false);
      eachSession((session) => session.setOnline(isConnected));
      endPauses();
    },
  });

  const selectIds = (state) => selectSharedTimetables(state).map(({ id }) => id);
  const selectWork = (state) => [
    state.account.serverFormat,
    ...selectSharedTimetables(state).map(({ sync }) => sync.outbox.at(-1)?.opId),
  ];
  const stops = [
    watch(store, selectIds, followTimetables),
    watch(store, selectWork, () => eachSession((session) => session.flush())),
    channel.close,
    endPauses,
  ];
  followTimetables(selectIds(getState()));

  return {
    fetchNow() {
      endPauses();
      return eachSession((session) => session.fetchNow());
    },
    stop() {
      setLive(null);
      isStopped = true;
      stops.forEach((stop) => stop());
    },
  };
}
