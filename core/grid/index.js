export * from './axis.js';
export * from './dayWidths.js';
export * from './drag.js';
export * from './layoutWeek.js';
export * from './nextTerm.js';
export * from './usualWeek.js';
