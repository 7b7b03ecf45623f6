export { changesOf } from './items.js';
export * from './localNotifier.js';
export { isMuted, isPausedOn, isSkipped } from './mutes.js';
export * from './plan.js';
export * from './reconcile.js';
export * from './rules.js';
export * from './silence.js';
export { dateOfWallMinute, wallMinuteOf } from './wallClock.js';
