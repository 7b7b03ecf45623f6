import * as photoQuota from './001-photo-quota.js';
import * as family from './002-family.js';

/** Run in the order of their names. A released one is never changed: add another. */
export const MIGRATIONS = {
  '001-photo-quota': photoQuota,
  '002-family': family,
};
