import { latestStampOf, stampOf } from './protocol.js';

// The server clamps a stamp that lies in its future. If that op were sent again after a restore, it
// would keep its stamp and beat the edits that had replaced it. So a device sends no such stamp.

/** A slower reply says little about the clock: the app may have been suspended while it waited. */
const PROMPT_REPLY_MS = 5000;

/** The most that this device's clock can be ahead of the server's. */
export function clockLeadAfter(known = 0, { askedAt, servedAt, now }) {
  const isKnownBetter = now - askedAt > PROMPT_REPLY_MS && known >= askedAt - servedAt;
  return Math.max(0, Math.min(now - servedAt, isKnownBetter ? known : Infinity));
}

/** Moves back the stamps of a clock that has jumped ahead, keeping their order and after `seen`. */
export function withoutFutureStamps(outbox, seen, servedAt) {
  const isFuture = (op) => !op.isResent && stampOf(op) > servedAt;
  const stamps = [...new Set(outbox.filter(isFuture).map(stampOf))];
  const earlier = outbox.filter((op) => !isFuture(op));
  const first = latestStampOf(earlier, Math.max(seen, servedAt - stamps.length)) + 1;
  const moved = new Map(stamps.map((stamp, index) => [stamp, Math.min(stamp, first + index)]));
  return outbox.map((op) => {
    if (!isFuture(op)) return op;
    const part = op.event ? 'event' : 'timetable';
    const updatedAt = new Date(moved.get(stampOf(op))).toISOString();
    return { ...op, [part]: { ...op[part], updatedAt } };
  });
}
