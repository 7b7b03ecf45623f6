const EVENTS = ['online', 'offline'];

/** Calls `listener` when the browser loses or gains its network. Returns the way to stop. */
export function onNetworkChange(listener) {
  for (const name of EVENTS) window.addEventListener(name, listener);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
