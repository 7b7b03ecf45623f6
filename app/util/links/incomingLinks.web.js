// A link holds a timetable or an invite, so it is taken out of the address bar and the history.
const opened = location.href;
history.replaceState(null, '', '/');

/** Calls `listener` with the address that the page was opened at. */
export function onIncomingLink(listener) {
  listener(opened);
  return () => {};
}
