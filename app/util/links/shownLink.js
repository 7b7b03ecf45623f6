/** A phone's screens are not reloaded. */
export const shownLink = { read: () => null, keep() {}, forget() {} };
