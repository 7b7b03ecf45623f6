import { omit } from '../collections.js';
import { MINUTES_PER_DAY } from './week.js';

/** Every format that this release reads, oldest first. */
export const FORMATS = ['timetable-v1', 'timetable-v2'];
const [V1, V2] = FORMATS;

// A reader of v1 would drop these silently, and so show lessons that do not happen.
const DATE_FIELDS = [
  'from',
  'until',
  'holidays',
  'rotation',
  'weeks',
  'allYear',
  'date',
  'exceptions',
];
// Dropping these from a copy is harmless, but a family member's Undo would clear them for all.
const GROUP_FIELDS = [...DATE_FIELDS, 'teacher', 'periods'];

function formatFor(values, fields) {
  const needsV2 = (each) =>
    each.endMin > MINUTES_PER_DAY || fields.some((field) => each[field] !== undefined);
  return needsV2(values) || values.events?.some(needsV2) ? V2 : V1;
}

/** The oldest format in which a file or a code holds these timetables. */
export const fileFormatOf = (timetables) =>
  timetables.some((timetable) => formatFor(timetable, DATE_FIELDS) === V2) ? V2 : V1;

/** The oldest format in which a family can share a timetable, an event or a change to either. */
export const groupFormatOf = (values) => formatFor(values, GROUP_FIELDS);

function withoutDateFields(values) {
  if (!DATE_FIELDS.some((field) => values?.[field] !== undefined)) return values;
  return omit(values, DATE_FIELDS);
}

/** An unchecked timetable of `format`, in the newest. In v1, fields named like dates are unknown. */
export function inNewestFormat(timetable, format) {
  if (format !== V1) return timetable;
  const fields = withoutDateFields(timetable);
  if (!Array.isArray(fields?.events)) return fields;
  return { ...fields, events: fields.events.map(withoutDateFields) };
}
