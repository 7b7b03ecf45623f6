import CRC32 from 'crc-32';
import { fromDayNumber } from '../dates/days.js';
import { CodedError } from '../errors.js';
import { LIMITS } from '../timetable/limits.js';
import { TIMETABLE_DEFAULTS } from '../timetable/schema.js';
import { readEntries } from './entries.js';
import { expandEntries } from './expand.js';
import { fitText, foldInstances, textReader } from './fold.js';
import { findHolidays } from './holidays.js';
import { DAY, dayOf, deviceZone } from './zones.js';

/**
 * An entry that was left out, wholly or in part.
 * @typedef {object} Skipped
 * @property {string} title
 * @property {'allDay' | 'noLength' | 'tooLong' | 'cancelled' | 'duplicate' | 'cutShort' |
 *   'unknownZone' | 'badTime' | 'badRepeat'} reason
 * @property {string} [date] The first date left out. For `cutShort`, the last one that is covered.
 */

// The colours and reminders are ours, so a newer file is never said to have changed them.
const NOT_IN_A_CALENDAR = ['color', 'reminder', 'teacher', 'name', 'hours'];

function allDayRange({ title, start, end, duration }) {
  const last = Math.max(start.wall, (end?.wall ?? start.wall + duration) - 1);
  const [from, until] = [start.wall, Math.min(last, start.wall + 366 * DAY)].map((wall) =>
    fromDayNumber(dayOf(wall)),
  );
  return { name: fitText(title, LIMITS.name), from, until };
}

/**
 * Folds an iCalendar text into a `timetable` with the same occurrences, as wall-clock times in
 * `zone`. `holidays` are an offer for `withHolidays`. `name` is for a calendar that has none. A
 * repeat that has to be cut runs two years from its start, or from the date `today` if that is later.
 * @returns {{ timetable: Timetable, skipped: Skipped[], holidays: object[] }}
 */
export function readCalendar(text, { zone: zoneName, today, name = 'Calendar' }) {
  if (text.length > LIMITS.fileBytes) throw new CodedError('fileTooLarge');
  const zone = deviceZone(zoneName);
  const calendar = readEntries(text, zone);
  if (!calendar.entries.length) throw new CodedError('emptyCalendar');

  const readTexts = textReader();
  for (const entry of calendar.entries) entry.texts = readTexts(entry);

  const skipped = [];
  const reasonsOf = new Map();
  function skip(entry, reason, day) {
    const reasons = reasonsOf.get(entry) ?? [];
    if (reasons.includes(reason)) return;
    reasonsOf.set(entry, [...reasons, reason]);
    const date = day === undefined ? undefined : fromDayNumber(day);
    skipped.push({ title: entry.texts.title, reason, date });
  }
  const { instances, cycle } = expandEntries(calendar.entries, {
    zone,
    today: Date.parse(today) || 0,
    skip,
  });
  const timetable = {
    name: fitText(calendar.name, LIMITS.name) || fitText(name, LIMITS.name),
    // Nothing tells whose calendar a file is, so only the very same file has the same key.
    share: { key: `ics-${CRC32.str(text) >>> 0}`, without: NOT_IN_A_CALENDAR },
    ...TIMETABLE_DEFAULTS,
    ...foldInstances(instances, cycle, skip),
  };
  const allDay = calendar.entries.filter(({ start, cancelled }) => start?.isDate && !cancelled);
  return {
    timetable,
    skipped,
    holidays: findHolidays(timetable, allDay.map(allDayRange)),
  };
}
