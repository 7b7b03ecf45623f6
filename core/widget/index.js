export * from './agenda.js';
export * from './day.js';
export * from './moment.js';
export * from './timeline.js';
