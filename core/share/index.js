export * from './link.js';
export * from './qrCode.js';
export * from './together.js';
