export { BELL_PATTERNS, bellPeriods, bellTimes, fitsInDay } from './bells.js';
export { isBreakTitle } from './breaks.js';
export { appendPhotoRows, createDraft } from './create.js';
export { findDoubles } from './doubles.js';
export { othersOfPeriod, othersOfSubject } from './edits.js';
export { recordEdit, redoEdit, startHistory, undoEdit } from './history.js';
export { HALF_DAY, canShiftTimes } from './moves.js';
export { nextProblem, reviewDraft } from './review.js';
export { planSave } from './save.js';
