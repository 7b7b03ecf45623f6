import { CodedError } from '../errors.js';
import { FINAL_REFUSALS } from './protocol.js';
import { settleOp, takeNews, takeSnapshot } from './replica.js';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

/**
 * Keeps one device's copy of a shared timetable in step with the server: it sends the outbox in
 * order, and fetches the whole timetable whenever it may have missed something.
 *
 * `device` is `{ read(), write(timetable), now(), pause(ms), onRefused(op, code) }`, and `server`
 * is `{ send(op), fetchTimetable() }`. `read` gives nothing once the timetable has gone.
 */
export function createSyncSession(device, server) {
  let isOnline = false;
  let isBehind = true;
  let working = null;
  /** Broadcasts that arrive during a fetch, and may be newer than its reply. */
  let held = null;

  function hear(news) {
    const timetable = device.read();
    if (held) held.push(news);
    else if (!timetable || news.revision <= timetable.sync.revision) return;
    else if (news.revision > timetable.sync.revision + 1) refetch();
    else device.write(takeNews(timetable, news, device.now()));
  }

  async function send(op) {
    const reply = await server.send(op);
    if (!reply.ok && !FINAL_REFUSALS.includes(reply.error)) throw new CodedError(reply.error);
    if (!device.read()) return;
    const settled = settleOp(device.read(), op, reply);
    // The broadcast of this edit may have come first. A repeat or a refusal has no revision.
    const follows = [0, 1].includes(reply.revision - settled.sync.revision);
    isBehind ||= !follows;
    device.write(follows ? takeNews(settled, { ...reply, type: op.type }, device.now()) : settled);
    if (!reply.ok) device.onRefused(op, reply.error);
  }

  async function fetchWhole() {
    isBehind = false;
    held = [];
    try {
      const snapshot = await server.fetchTimetable();
      if (device.read()) device.write(takeSnapshot(device.read(), snapshot, device.now()));
    } catch (error) {
      isBehind = true;
      throw error;
    } finally {
      const waiting = held;
      held = null;
      waiting.forEach(hear);
    }
  }

  const nextOp = () => device.read().sync.outbox[0];
  const hasWork = () => isOnline && device.read() && (isBehind || nextOp());

  async function work() {
    let delay = FIRST_RETRY_MS;
    while (hasWork()) {
      try {
        await (nextOp() ? send(nextOp()) : fetchWhole());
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
    hear,
    flush,
    refetch,
    setOnline(isConnected) {
      isOnline = isConnected;
      return refetch();
    },
  };
}
