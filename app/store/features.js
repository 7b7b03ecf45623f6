import account from './account/slice';
import draft from './draft';
import entitlement from './entitlement';
import family from './family';
import photo from './photo';
import reminders from './reminders';
import settings from './settings';
import share from './share';
import starter from './starter';
import storageStatus from './storage/status';
import timetables from './timetables';
import toast from './toast';
import widgets from './widgets';

/**
 * Each feature is `{ slice?, stored?, start? }`.
 * - `stored: { schema, migrations? }` keeps the schema's keys of the slice on the device.
 * - `start(store, defer)` runs once stored data is loaded, and may return the way to stop.
 *   `defer(work)` holds work back until Week is painted, which in a background task is never.
 */
export const FEATURES = [
  settings,
  timetables,
  entitlement,
  storageStatus,
  toast,
  starter,
  account,
  family,
  draft,
  share,
  photo,
  reminders,
  widgets,
];
