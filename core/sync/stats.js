/** All that `POST /stats` counts. A name is sent alone, with nothing about who or what. */
export const STAT_EVENTS = [
  'app_opened',
  'timetable_created',
  'timetable_edited',
  'photo_read',
  'purchase_made',
  'group_entered',
];
