export { withHolidays } from './holidays.js';
export { readCalendar } from './read.js';
export { writeCalendar } from './write.js';
