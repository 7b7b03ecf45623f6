export * from './crop.js';
export * from './limits.js';
