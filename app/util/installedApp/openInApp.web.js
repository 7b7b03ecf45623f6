/** Hands a link with the app's own scheme to the installed app, if there is one. */
export const openInApp = (link) => location.assign(link);
