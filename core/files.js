// The readers and writers of other programs' files. Their libraries are large, so the app's builds
// leave this module empty, and the app loads each folder when it needs it.
export * from './calendar/index.js';
export * from './sheet/index.js';
