import { REMINDER_CAPACITY } from './plan.js';

/**
 * The Notifier that only keeps a list, and the plainest statement of the interface. `details` is
 * `{ title, body, … }`, with `at` for one that rings once, and its `date` if it keeps to the wall
 * clock. `list` gives back all that was passed.
 */
export function createLocalNotifier(capacity = REMINDER_CAPACITY) {
  const pending = new Map();
  return {
    capacity,
    async schedule(id, weekday, min, details = {}) {
      pending.set(id, { id, weekday, min, details });
    },
    async cancel(id) {
      pending.delete(id);
    },
    list: async () => [...pending.values()],
  };
}
