import { Refusal } from './errors.js';

export const rateLimited = (wait) =>
  new Refusal(429, 'rateLimited', `Too many requests. Try again in ${wait}.`);

/** For a route's `config`. Enough for a household or a class behind one address. */
export const PER_ADDRESS = { rateLimit: { max: 60, timeWindow: '1 minute' } };

/**
 * `guess(reply, key, attempt)` runs `attempt`, unless it has failed for this key ten times in five
 * minutes, from any addresses. A try is counted before it runs, so parallel ones cannot slip by.
 */
export function limitGuesses(server) {
  const count = server.createRateLimit({
    max: 10,
    timeWindow: '5 minutes',
    keyGenerator: ({ key }) => key,
  });
  return async function guess(reply, key, attempt) {
    const request = { key, routeOptions: reply.request.routeOptions };
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw rateLimited(`${ttlInSeconds} seconds`);
    }
    const result = await attempt();
    await count(request, { refund: true });
    return result;
  };
}
