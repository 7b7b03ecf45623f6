export { withHolidays } from './holidays.js';
export { readCalendar } from './read.js';
export { unfoldBytes } from './unfold.js';
export { writeCalendar } from './write.js';
