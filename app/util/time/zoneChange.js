import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

// Hermes reads the time zone once, and React Native never tells it of a new one. Until the
// JavaScript starts again, every Date is in the zone that the app was launched in.
const zoneAtLaunch = getCalendars()[0].timeZone;

export const isClockInOldZone = () => getCalendars()[0].timeZone !== zoneAtLaunch;

export const restartClock = () => reloadAppAsync('The time zone has changed');
