import { EVENT_DEFAULTS } from '../../timetable/schema.js';

/** A 45-minute event whose id is its title. `reminder` is `'default'`, `'off'` or minutes. */
export function lesson(title, day, clock, reminder = 'default') {
  const [hour, minute] = clock.split(':').map(Number);
  const startMin = hour * 60 + minute;
  return {
    ...EVENT_DEFAULTS,
    id: title,
    title,
    day,
    startMin,
    endMin: Math.min(1440, startMin + 45),
    ...(typeof reminder === 'number'
      ? { reminderMode: 'custom', reminderMin: reminder }
      : { reminderMode: reminder }),
  };
}

export const timetableOf = (events, fields) => ({
  id: 'mine',
  name: 'Mine',
  familyGroupId: null,
  deleted: false,
  events,
  ...fields,
});

/** Up to 105 lessons that each ring in a minute of their own, from Monday to Sunday. */
export const manyLessons = (count) =>
  Array.from({ length: count }, (_, index) =>
    lesson(`L${index}`, Math.floor(index / 15) + 1, `${7 + (index % 15)}:00`),
  );

export const SETTINGS = { defaultReminderMin: 10, activeTimetableId: 'mine' };
