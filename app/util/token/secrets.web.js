// A browser has no keychain. The content security policy keeps other scripts off the page.
const KEYS = { token: 'weekly-timetable-token', toEnd: 'weekly-timetable-tokens-to-end' };

export const secret = (name) => ({
  read: async () => localStorage.getItem(KEYS[name]),
  write: async (text) => localStorage.setItem(KEYS[name], text),
  clear: async () => localStorage.removeItem(KEYS[name]),
});
