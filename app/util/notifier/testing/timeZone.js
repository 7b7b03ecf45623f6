import { runInThisContext } from 'node:vm';

/** Moves `Date` to another zone. Jest gives tests a copy of `process.env`, which would not. */
export function setTimeZone(zone) {
  runInThisContext('process').env.TZ = zone;
}

const home = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const restoreTimeZone = () => setTimeZone(home);
