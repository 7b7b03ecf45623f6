// Hermes's own timers ignore their delay. These keep their order, and wait for no real time.
const { setTimeout: inNextTask, Date: RealDate } = globalThis;

const waiting = new Map();
let elapsed = 0;
let lastId = 0;

function add(callback, delay = 0, period) {
  waiting.set(++lastId, { id: lastId, callback, at: elapsed + delay, period });
  return lastId;
}

const remove = (id) => void waiting.delete(id);

export const timers = {
  setTimeout: (callback, delay, ...values) => add(() => callback(...values), delay),
  setInterval: (callback, period) => add(callback, period, period),
  setImmediate: (callback) => add(callback),
  requestAnimationFrame: (callback) => add(callback, 16),
  clearTimeout: remove,
  clearInterval: remove,
  cancelAnimationFrame: remove,
};

/** Fires timers, soonest first, for as long as `promise` is pending. */
export function drive(promise) {
  return new Promise((resolve, reject) => {
    let isPending = true;
    promise.then(resolve, reject).then(() => (isPending = false));
    inNextTask(function step() {
      if (!isPending) return;
      const [timer] = [...waiting.values()].sort((a, b) => a.at - b.at);
      if (!timer) return reject(new Error('It waits for something that never happens'));
      elapsed = timer.at;
      if (timer.period) timer.at += timer.period;
      else remove(timer.id);
      inNextTask(step);
      timer.callback();
    });
  });
}

/** From here on, the present starts at `instant` and moves with the timers. */
export function setNow(instant) {
  const offset = +instant - elapsed;
  const now = () => offset + elapsed;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, parts) => (parts.length ? new RealDate(...parts) : new RealDate(now())),
    get: (_, key) => (key === 'now' ? now : RealDate[key]),
  });
}
