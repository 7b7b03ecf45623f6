/** Calls `listener` with each key that another tab writes. */
export function onOutsideWrite(listener) {
  const handle = (event) => listener(event.key);
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
