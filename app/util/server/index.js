export const APP_SCHEME = 'weeklytimetable';

/** Links with this base open the installed app and nothing else. */
export const APP_LINK_BASE = `${APP_SCHEME}://`;

export { serverSettings } from './serverSettings';
