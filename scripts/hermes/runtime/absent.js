/** Why the running test cannot run here, once it has reached for something that is missing. */
export const obstacle = { reason: null };

export function cannotRun(reason) {
  obstacle.reason = reason;
  throw new Error(reason);
}

/** A module that can be imported but not called. Only Node's own excuse a test. */
export function absent(name) {
  function refuse() {
    if (name.startsWith('node:')) cannotRun(`the test needs ${name}`);
    throw new Error(`${name} has no stand-in in app/testing/hermes/doubles`);
  }
  return Object.create(new Proxy({}, { get: (_, key) => (key === '__esModule' ? false : refuse) }));
}
