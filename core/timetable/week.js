export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const DAYS = [1, 2, 3, 4, 5, 6, 7];

export const isWeekend = (day) => day >= 6;

export const minuteOfDate = (date) => date.getHours() * 60 + date.getMinutes();

/** An end of 00:00 is the midnight that closes the day. */
export const asEndMinute = (minute) => (minute === 0 ? MINUTES_PER_DAY : minute);

const twoDigits = (number) => String(number).padStart(2, '0');

/** `HH:MM`, the form for machines; what people read follows their language and clock. */
export const toClockText = (minute) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export function shownDays(firstDay, hideWeekend = false) {
  const days = firstDay === 'sun' ? [7, ...DAYS.slice(0, 6)] : DAYS;
  return hideWeekend ? days.filter((day) => !isWeekend(day)) : days;
}

/** The timetable's own hours, widened until every event is inside them. */
export function shownHours({ startHour, endHour }, events) {
  for (const { startMin, endMin } of events) {
    startHour = Math.min(startHour, Math.floor(startMin / 60));
    endHour = Math.max(endHour, Math.ceil(endMin / 60));
  }
  return { startHour, endHour };
}

export const byWeekOrder = (a, b) =>
  a.day - b.day || a.startMin - b.startMin || a.endMin - b.endMin;
