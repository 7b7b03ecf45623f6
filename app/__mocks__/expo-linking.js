const listeners = new Set();
let lastLink = null;

/** The user taps a link. The system remembers it, and tells an app that is listening. */
export function tapLink(url) {
  lastLink = url;
  listeners.forEach((listener) => listener({ url }));
}

export const getLinkingURL = () => lastLink;
export const clearInitialURL = () => void (lastLink = null);

export function addEventListener(type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
