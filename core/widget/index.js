export * from './moment.js';
export * from './timeline.js';
