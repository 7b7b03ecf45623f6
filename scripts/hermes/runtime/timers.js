export const setTimeout = (delay) => new Promise((wake) => globalThis.setTimeout(wake, delay));
export const setImmediate = () => setTimeout(0);
