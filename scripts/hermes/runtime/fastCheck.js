/* eslint-disable import/export -- our assert is meant to hide the library’s */
import fc from 'fast-check';

// Hermes interprets, some twenty times slower than Node, so a property gets its first cases only.
const MOST_RUNS = 25;

export const assert = (property, { numRuns = Infinity, ...options } = {}) =>
  fc.assert(property, { ...options, numRuns: Math.min(numRuns, MOST_RUNS) });

export * from 'fast-check';
export default { ...fc, assert };
