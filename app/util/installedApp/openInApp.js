/** This is the app already. */
export const openInApp = null;
