import * as photoQuota from './001-photo-quota.js';
import * as family from './002-family.js';
import * as sharedTimetables from './003-shared-timetables.js';
import * as timetableSize from './004-timetable-size.js';

/** Run in the order of their names. A released one is never changed: add another. */
export const MIGRATIONS = {
  '001-photo-quota': photoQuota,
  '002-family': family,
  '003-shared-timetables': sharedTimetables,
  '004-timetable-size': timetableSize,
};
