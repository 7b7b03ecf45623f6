export * from './allowance.js';
export * from './change.js';
export * from './colors.js';
export * from './create.js';
export * from './exportFile.js';
export * from './overlap.js';
export * from './schema.js';
export * from './week.js';
