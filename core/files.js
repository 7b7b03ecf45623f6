// The readers and writers of other programs' files, and of QR codes. Their libraries are large, so
// the app imports each by its path, where it needs it.
export * from './calendar/index.js';
export * from './share/qrCode.js';
export * from './sheet/index.js';
