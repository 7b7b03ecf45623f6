import { MINUTES_PER_DAY } from './week.js';

export const LIMITS = {
  name: 40,
  title: 60,
  location: 60,
  teacher: 60,
  note: 300,
  reminderMin: MINUTES_PER_DAY,
  events: 2000,
  holidays: 200,
  periods: 48,
  exceptions: 260,
  weeks: 12,
  sources: 10,
  friends: 30,
  firstDate: '1970-01-01',
  lastDate: '2199-12-31',
  timetablesPerFile: 1000,
  fileBytes: 5 * 1024 * 1024,
};
