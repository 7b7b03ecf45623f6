export * from './day.js';
export * from './time.js';
