import { busy } from '../http/errors.js';

/** Seventeen of the largest pictures, or hundreds as the app sends them. */
const MOST_BYTES = 256 * 2 ** 20;

/**
 * Caps the bytes of all pictures that are arriving or waiting. `open(signal)` gives one request its
 * `take(bytes)`, which throws past the cap. They are returned when the signal aborts.
 */
export function createMemoryBudget(mostBytes = MOST_BYTES) {
  let total = 0;
  return function open(signal) {
    let taken = 0;
    signal.addEventListener('abort', () => (total -= taken));
    return function take(bytes) {
      signal.throwIfAborted();
      if (total + bytes > mostBytes) throw busy();
      total += bytes;
      taken += bytes;
    };
  };
}
