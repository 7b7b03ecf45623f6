const KEY = 'weekly-timetable/shown-link';

// Where storage is blocked or full, the week still shows until the page is reloaded.
function withStorage(action) {
  try {
    return action(sessionStorage);
  } catch {
    return null;
  }
}

/** The link whose week this tab shows. It has left the address bar, so a reload would lose it. */
export const shownLink = {
  read: () => withStorage((storage) => storage.getItem(KEY)),
  keep: (link) => withStorage((storage) => storage.setItem(KEY, link)),
  forget: () => void withStorage((storage) => storage.removeItem(KEY)),
};
