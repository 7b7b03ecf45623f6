import { pick } from '../collections.js';
import { CodedError } from '../errors.js';
import { cutText, utf8Length } from '../text.js';
import { backupSchema } from './backupSettings.js';
import { MAP_FIELDS } from './dateSchemas.js';
import { FORMATS, fileFormatOf, inNewestFormat } from './format.js';
import { LIMITS, eventSchema, exportSchema, timetableSchema } from './schema.js';
import { exportedTimetableSchema, shareKeyOf, shareStampOf } from './sharing.js';
import { DAYS } from './week.js';

const NESTED_FIELDS = ['rotation', ...MAP_FIELDS];

const labelOf = (text) =>
  typeof text === 'string' && text.trim() ? cutText(text.trim(), LIMITS.title) : undefined;

/** What a person needs to find a bad field: its timetable, and its event's title and day. */
function describeIssue(path, problem, data) {
  const timetable = data.timetables?.[path[1]];
  const event = path[2] === 'events' ? timetable.events?.[path[3]] : undefined;
  return {
    path,
    problem,
    field: labelOf(path.findLast((step) => typeof step === 'string')),
    part: path.slice(0, -1).find((step) => NESTED_FIELDS.includes(step)),
    timetableName: labelOf(timetable?.name),
    eventNumber: path[2] === 'events' && path.length > 3 ? path[3] + 1 : undefined,
    title: labelOf(event?.title),
    day: DAYS.includes(event?.day) ? event.day : undefined,
  };
}

/** Checks parsed data of any known format, from a file or a QR code. */
export function checkExport(data) {
  if (!FORMATS.includes(data?.format)) {
    const isNewer = /^timetable-v([2-9]|[1-9]\d+)$/.test(labelOf(data?.format));
    throw new CodedError(isNewer ? 'newerFormat' : 'unknownFormat', { path: ['format'] });
  }
  const check = (schema, value, place) => {
    const { error, data: checked } = schema.safeParse(value);
    if (!error) return checked;
    const [{ path, message }] = error.issues;
    throw new CodedError('badField', describeIssue([...place, ...path], message, data));
  };
  // One at a time, since listing every fault of a huge file would take seconds.
  const timetables = check(exportSchema, data, []).timetables.map((timetable, index) =>
    check(exportedTimetableSchema, inNewestFormat(timetable, data.format), ['timetables', index]),
  );
  return { timetables, ...check(backupSchema, data, []) };
}

const isTooLarge = (text) =>
  text.length > LIMITS.fileBytes ||
  (text.length * 3 > LIMITS.fileBytes && utf8Length(text) > LIMITS.fileBytes);

export function readExport(text) {
  if (isTooLarge(text)) throw new CodedError('fileTooLarge');
  let data;
  try {
    // `trim` also takes off a byte-order mark.
    data = JSON.parse(text.trim());
  } catch {
    throw new CodedError('notJson');
  }
  return checkExport(data);
}

/**
 * Only the format's own fields are written, whatever else the device keeps on a timetable.
 * With the device's `reminderSettings` the file is a backup, and only that holds sources.
 */
export function writeExport(timetables, now, reminderSettings, { friends, preferences } = {}) {
  const exported = timetables.map((timetable) => ({
    ...pick(timetable, Object.keys(timetableSchema.shape)),
    shareKey: reminderSettings && shareKeyOf(timetable),
    ...(reminderSettings && pick(timetable, ['sources', 'shareChoices'])),
    share: shareStampOf(timetable),
    events: timetable.events.map((event) => pick(event, Object.keys(eventSchema.shape))),
  }));
  const text = JSON.stringify({
    format: fileFormatOf(timetables),
    exportedAt: now.toISOString(),
    timetables: exported,
    ...backupSchema.parse({ reminderSettings, friends, preferences }),
  });
  // A backup that cannot be imported again is worse than a refusal.
  if (isTooLarge(text) || timetables.length > LIMITS.timetablesPerFile)
    throw new CodedError('exportTooLarge');
  return text;
}
