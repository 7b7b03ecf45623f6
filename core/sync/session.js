import { CodedError } from '../errors.js';
import { nextBatch, sendableOps } from './outbox.js';
import { FINAL_REFUSALS } from './protocol.js';
import { removeAnsweredOps, applyBroadcasts, applySnapshot } from './replica.js';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

const areConsecutiveFrom = (first, messages) =>
  messages.every(({ revision }, index) => revision === first + index);

/**
 * Keeps one device's copy of a shared timetable in step with the server: it fetches the whole
 * timetable whenever it may have missed something, and then sends the outbox in order.
 *
 * `device` is `{ read(), write(timetable), now(), pause(ms), onRefused(op, code) }`, and `server`
 * is `{ send(op), fetchTimetable(), format() }`. `read` gives nothing once the timetable has gone.
 */
export function createSyncSession(device, server) {
  let isOnline = false;
  let isBehind = true;
  let working = null;
  /** Broadcasts that arrive during a fetch, and may be newer than its reply. */
  let duringFetch = null;

  function receive(broadcasts) {
    if (duringFetch) return void duringFetch.push(...broadcasts);
    const timetable = device.read();
    if (!timetable) return;
    const { revision } = timetable.sync;
    const unseen = broadcasts.filter((broadcast) => broadcast.revision > revision);
    if (!areConsecutiveFrom(revision + 1, unseen)) refetch();
    else if (unseen.length) device.write(applyBroadcasts(timetable, unseen, device.now()));
  }

  function settle(replies) {
    const settled = removeAnsweredOps(device.read(), replies);
    const { revision } = settled.sync;
    // Their broadcasts may have come first. A repeat or a refusal has no revision.
    const [first, last] = [replies[0].revision, replies.at(-1).revision];
    const follows = areConsecutiveFrom(first, replies) && first <= revision + 1 && last >= revision;
    isBehind ||= !follows;
    device.write(follows ? applyBroadcasts(settled, replies, device.now()) : settled);
    for (const { ok, op, error } of replies) if (!ok) device.onRefused(op, error);
  }

  async function send(ops) {
    const outcomes = await Promise.allSettled(ops.map((op) => server.send(op)));
    const replies = outcomes
      .map(({ value }, index) => ({ ...value, op: ops[index], type: ops[index].type }))
      .filter(({ ok, error }) => ok || FINAL_REFUSALS.includes(error));
    if (replies.length && device.read()) settle(replies);
    if (replies.length < ops.length) throw new CodedError('unanswered');
  }

  async function fetchSnapshot() {
    isBehind = false;
    duringFetch = [];
    try {
      const snapshot = await server.fetchTimetable();
      if (device.read()) device.write(applySnapshot(device.read(), snapshot, device.now()));
    } catch (error) {
      isBehind = true;
      throw error;
    } finally {
      const waiting = duringFetch;
      duringFetch = null;
      receive(waiting);
    }
  }

  const outbox = () => sendableOps(device.read().sync.outbox, server.format());
  const hasWork = () => isOnline && device.read() && (isBehind || outbox().length > 0);

  async function work() {
    let delay = FIRST_RETRY_MS;
    while (hasWork()) {
      try {
        await (isBehind ? fetchSnapshot() : send(nextBatch(outbox())));
        delay = FIRST_RETRY_MS;
      } catch {
        if (isOnline) await device.pause(delay);
        delay = Math.min(LAST_RETRY_MS, delay * 2);
      }
    }
    working = null;
  }

  /** Call after a local edit. Resolves when there is nothing more to do, or no connection. */
  const flush = () => (working ??= Promise.resolve().then(work));

  function refetch() {
    isBehind = true;
    return flush();
  }

  return {
    receive,
    flush,
    refetch,
    setOnline(isConnected) {
      isOnline = isConnected;
      return refetch();
    },
  };
}
