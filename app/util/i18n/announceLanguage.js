/** A phone picks fonts and voices for an app's text by itself. */
export const announceLanguage = () => {};
