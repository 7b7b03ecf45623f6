import { groupBy, pick } from '../collections.js';
import { subjectKey } from '../text.js';
import { newSubjectColor } from '../timetable/colors.js';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
} from '../timetable/schema.js';
import { asItRang, deviceWideSettings } from './backup.js';

/**
 * @typedef {object} Draft What a file, a QR code or a photo offers, before anything is saved. A
 *   choice is null until the user makes it, so that its default follows what is on the device.
 * @property {'file' | 'qr' | 'photo'} source
 * @property {string | null} target `new`, `active`, or the id of the timetable to add to.
 * @property {object[]} timetables Each one's own fields, with the choice `included`, and from a
 *   file or code the whole timetable as it was `received`.
 * @property {DraftRow[]} rows
 * @property {number} rowsMade Counts up, for row ids.
 * @property {Object<string, Page>} [pages] By photo id.
 * @property {object} [bells] The bell times that the user gave, and `lessonMin` the length.
 * @property {object[]} [skipped] What a calendar file holds that could not be taken.
 * @property {object} [backupSettings] A backup's device-wide reminder settings.
 * @property {object[]} [friends] A backup's friends, with `preferences` its other settings.
 * @property {boolean} [restoresSettings]
 * @property {boolean} [keepsDates] False to put the lessons under the target's term and weeks.
 */

/**
 * @typedef {object} DraftRow An event's fields, of which the day and times may be null, and these.
 * @property {string} id
 * @property {number} timetable An index into the draft's `timetables`.
 * @property {string | null} [series] Its series in a file or code.
 * @property {number} [receivedRow] Its index among the events that were received.
 * @property {boolean | null} checked
 * @property {string | null} replace The id of the event that the user chose to replace with it.
 * @property {number[] | null} period The first and last, where a photo names them.
 * @property {boolean} timedByBells Its times follow the bell times.
 * @property {object | null} reading From a photo or sheet, as `toDraftRows` makes it.
 * @property {string[]} typed The fields that the user has set.
 * @property {string[]} settled The doubts that the user has answered.
 */

const BLANK_ROW = {
  ...EVENT_DEFAULTS,
  title: '',
  day: null,
  startMin: null,
  endMin: null,
  timetable: 0,
  checked: null,
  replace: null,
  period: null,
  timedByBells: false,
  reading: null,
  settled: [],
  typed: [],
};

/** Whether a row came as an event of a file or code, and was neither read nor added by hand. */
export const isFromFile = (row) => row.series !== undefined;

export function appendRows(draft, rows) {
  const made = rows.map((row, index) => ({
    ...BLANK_ROW,
    ...row,
    id: `row-${draft.rowsMade + index}`,
  }));
  return { ...draft, rows: [...draft.rows, ...made], rowsMade: draft.rowsMade + made.length };
}

/** Until there are bell times, periods tell which lessons lie next to each other. */
const placeOf = ({ title, color, day, startMin, endMin, period }) => ({
  title,
  color,
  day,
  startMin: startMin ?? period?.[0] * 60,
  endMin: endMin ?? startMin ?? (period?.[1] + 1) * 60,
});

/**
 * Gives a title the colour that its subject has among `events`, or else a new one that is unlike
 * those round its lessons among `rows`.
 */
export function subjectColors(events, rows = []) {
  const colored = events.map(placeOf);
  const colors = new Map(events.map(({ title, color }) => [subjectKey(title), color]));
  const lessons = groupBy(rows.map(placeOf), ({ title }) => subjectKey(title));
  return (title) => {
    const key = subjectKey(title);
    if (colors.has(key)) return colors.get(key);
    const places = lessons.get(key) ?? [placeOf({ title })];
    const color = newSubjectColor(colored, places);
    colors.set(key, color);
    colored.push(...places.map((place) => ({ ...place, color })));
    return color;
  };
}

export function createDraft({
  source,
  timetables,
  reminderSettings,
  skipped,
  friends,
  preferences,
}) {
  const received = timetables.filter(({ deleted }) => !deleted);
  const live = received.map((timetable) =>
    reminderSettings ? asItRang(timetable, reminderSettings) : timetable,
  );
  const settings = live.map((timetable, index) => ({
    ...pick({ ...TIMETABLE_DEFAULTS, ...timetable }, TIMETABLE_FIELDS),
    ...timetable.rang,
    ...(timetable.events?.length > 0 && { received: received[index] }),
    included: null,
  }));
  const rows = live.flatMap(({ events = [] }, timetable) =>
    events.map((event, receivedRow) => ({
      ...pick({ ...EVENT_DEFAULTS, ...event }, EVENT_FIELDS),
      series: event.seriesId ?? null,
      receivedRow,
      timetable,
    })),
  );
  const empty = { source, target: null, timetables: settings, rows: [], rowsMade: 0, skipped };
  const backup = reminderSettings && {
    backupSettings: deviceWideSettings(reminderSettings),
    friends,
    preferences,
  };
  return appendRows({ ...empty, ...backup }, rows);
}
