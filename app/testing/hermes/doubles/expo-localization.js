export const getLocales = () => [{ languageCode: 'en', languageTag: 'en-GB' }];
export const getCalendars = () => [{ uses24hourClock: true, timeZone: process.env.TZ ?? 'UTC' }];
