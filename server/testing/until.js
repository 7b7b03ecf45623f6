import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once `check` gives something true, and fails if it has not after half a minute. */
export async function until(check) {
  const deadline = Date.now() + 30_000;
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`Never happened: ${check}`);
    await sleep(20);
  }
}
