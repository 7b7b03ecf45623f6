export * from './days.js';
export * from './occurrences.js';
export * from './search.js';
export {
  holidayOn,
  readRotation,
  rotationWeekOn,
  rotationWithWeek,
  termWeekOn,
  weekLetter,
} from './term.js';
