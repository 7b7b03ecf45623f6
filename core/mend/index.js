export * from './grid.js';
export { headingBoxes } from './headingBoxes.js';
export * from './lesson.js';
