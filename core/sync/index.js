export * from './credentials.js';
export * from './invite.js';
export * from './membership.js';
export * from './merge.js';
export { sendableOps } from './outbox.js';
export * from './protocol.js';
export { rebaseReplica, startReplica } from './replica.js';
export * from './session.js';
export * from './stats.js';
