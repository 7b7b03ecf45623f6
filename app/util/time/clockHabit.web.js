// expo-localization gets no answer from a browser unless the locale spells out its hour cycle.
const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export const uses24HourClock = () => !hour12;
