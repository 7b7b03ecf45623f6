/** Links with this base open the installed app and nothing else. */
export const APP_LINK_BASE = 'weeklytimetable://';

export { serverSettings } from './serverSettings';
