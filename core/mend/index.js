export * from './grid.js';
export { headingBoxes } from './headingBoxes.js';
