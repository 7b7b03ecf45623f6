export * from './compare.js';
export * from './copy.js';
export * from './feed.js';
export * from './freeTime.js';
export * from './link.js';
export * from './picture.js';
export { findCopy, holdsCopyOf, isOwnCode } from './source.js';
export * from './update.js';
