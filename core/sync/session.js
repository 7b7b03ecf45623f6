import { CodedError } from '../errors.js';
import { nextBatch, sendableOps } from './outbox.js';
import { EVENT_UPSERT, FINAL_REFUSALS } from './protocol.js';
import { removeAnsweredOps, applyBroadcasts, applySnapshot } from './replica.js';

const MOST_IN_FLIGHT = 100;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

const areConsecutiveFrom = (first, messages) =>
  messages.every(({ revision }, index) => revision === first + index);

/** After a restore, another device may send an event that this one knows to be deleted. */
const revivesEvent = ({ sync }, broadcasts) =>
  broadcasts.some(
    ({ type, event }) => type === EVENT_UPSERT && sync.history?.deletedIds.includes(event.id),
  );

/**
 * Keeps one replica in step with the server. Whenever it may have missed something it fetches the
 * whole timetable first, which shows what a restored server lacks, and then sends the outbox in order.
 *
 * @param {object} device
 * @param {() => Timetable | undefined} device.read Gives nothing once the timetable has gone.
 * @param {(timetable) => void} device.write
 * @param {() => Date} device.now
 * @param {() => string} device.newId
 * @param {(ms) => Promise} device.pause
 * @param {(op, code) => void} device.onRefused
 * @param {(timetable) => void} [device.onEditsLost] Called before a replica is replaced by an older
 *   snapshot, if there is no History by which to send the difference.
 * @param {(isAnswering) => void} [device.onContact] Called after each exchange with the server.
 * @param {{ send(op), fetchTimetable(since), format() }} server
 */
export function createSyncSession(device, server) {
  let isOnline = false;
  let isBehind = true;
  let fetchesOffline = false;
  let working = null;
  /** Broadcasts that arrive during a fetch, and may be newer than its reply. */
  let duringFetch = null;
  /** Replies whose results the replica lacks. Their ops stay in the outbox until the next snapshot. */
  let answered = [];

  function receive(broadcasts) {
    if (duringFetch) return void duringFetch.push(...broadcasts);
    const timetable = device.read();
    if (!timetable || isBehind) return;
    const { revision } = timetable.sync;
    const unseen = broadcasts.filter((broadcast) => broadcast.revision > revision);
    if (!areConsecutiveFrom(revision + 1, unseen) || revivesEvent(timetable, unseen)) refetch();
    else if (unseen.length) device.write(applyBroadcasts(timetable, unseen, device.now()));
  }

  function settle(replies, answeredThen) {
    const timetable = device.read();
    const { revision } = timetable.sync;
    // Their broadcasts may have come first. A repeat or a refusal has no revision.
    const [first, last] = [replies[0].revision, replies.at(-1).revision];
    isBehind ||= !areConsecutiveFrom(first, replies) || first > revision + 1 || last < revision;
    if (isBehind) answeredThen.push(...replies);
    else
      device.write(applyBroadcasts(removeAnsweredOps(timetable, replies), replies, device.now()));
  }

  async function repliesTo(ops) {
    const outcomes = await Promise.allSettled(ops.map((op) => server.send(op)));
    return outcomes
      .map(({ value }, index) => ({ ...value, op: ops[index], type: ops[index].type }))
      .filter(({ ok, error }) => ok || FINAL_REFUSALS.includes(error));
  }

  /** The replica is written whole, so that is done once for all of `ops`. */
  async function send(ops) {
    // A new connection has a new list: it must fetch first, and earlier replies no longer count.
    const answeredThen = answered;
    const replies = [];
    for (let sent = 0; sent < ops.length; sent += MOST_IN_FLIGHT) {
      if (replies.length < sent || answered !== answeredThen || !device.read()) break;
      replies.push(...(await repliesTo(ops.slice(sent, sent + MOST_IN_FLIGHT))));
    }
    if (replies.length && device.read()) settle(replies, answeredThen);
    if (replies.length < ops.length) throw new CodedError('unanswered');
  }

  function takeSnapshot(snapshot, since, askedAt) {
    const timetable = device.read();
    const canResend = timetable.sync.history && snapshot.history;
    if (snapshot.revision < since && !canResend) device.onEditsLost?.(timetable);
    const replies = answered.splice(0);
    for (const { ok, op, error } of replies) if (!ok) device.onRefused(op, error);
    const context = { newId: device.newId, now: device.now(), askedAt };
    device.write(applySnapshot(removeAnsweredOps(timetable, replies), snapshot, context));
  }

  async function fetchSnapshot() {
    isBehind = false;
    fetchesOffline = false;
    duringFetch = [];
    try {
      const since = device.read().sync.revision;
      const askedAt = device.now();
      const snapshot = await server.fetchTimetable(since);
      if (device.read()) takeSnapshot(snapshot, since, askedAt);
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
  const hasWork = () =>
    device.read() && (fetchesOffline || (isOnline && (isBehind || outbox().length > 0)));

  async function work() {
    let delay = FIRST_RETRY_MS;
    while (hasWork()) {
      try {
        await (isBehind ? fetchSnapshot() : send(nextBatch(outbox())));
        device.onContact?.(true);
        delay = FIRST_RETRY_MS;
      } catch {
        device.onContact?.(false);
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
    /** Fetches once even with no socket, which a background task may not have time to open. */
    fetchNow() {
      fetchesOffline = true;
      return refetch();
    },
    setOnline(isConnected) {
      isOnline = isConnected;
      // The server that answered them may be replaced by a backup, so they are sent again.
      answered = [];
      return refetch();
    },
  };
}
