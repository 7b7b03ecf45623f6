export * from './days.js';
export * from './occurrences.js';
export * from './search.js';
export { holidayOn, rotationWeekOn, rotationWithWeek, termWeekOn, weekLetter } from './term.js';
