import { getCalendars } from 'expo-localization';

/** The IANA name of the system's time zone. */
export const currentZone = () => getCalendars()[0].timeZone;
