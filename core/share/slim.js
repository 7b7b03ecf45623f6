import { dequal } from 'dequal/lite';
import { fileFormatOf } from '../timetable/format.js';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
} from '../timetable/schema.js';
import { USUALLY_WITHHELD } from '../timetable/sharing.js';
import { byWeekOrder } from '../timetable/week.js';
import { PALETTES, PALETTE_SIZE } from './dictionary.js';

// Every field of the schema, in an order that lets deflate quote from the dictionary: what a
// subject's lessons have in common, then whatever else, then when it is.
const FIRST_KEYS = ['title', 'location', 'teacher', 'note', 'color', 'seriesId'];
const LAST_KEYS = ['day', 'startMin', 'endMin', 'weeks'];
const OTHER_KEYS = EVENT_FIELDS.filter((key) => ![...FIRST_KEYS, ...LAST_KEYS].includes(key));
const EVENT_KEYS = [...FIRST_KEYS, ...OTHER_KEYS, ...LAST_KEYS];

// Even the default colour is written: with its series number it is one quote of the dictionary.
const { color, ...OMITTED_VALUES } = EVENT_DEFAULTS;

const withoutDefaults = (object, keys, defaults) =>
  Object.fromEntries(
    keys.filter((key) => !dequal(object[key], defaults[key])).map((key) => [key, object[key]]),
  );

/**
 * Each series takes the number that follows its colour in the dictionary, so that it costs
 * nothing, or else the least that is free.
 */
function numberSeries(events) {
  const numbers = new Map();
  const taken = new Set();
  return events.map((event) => {
    const series = event.seriesId ?? event;
    if (!numbers.has(series)) {
      const place = Math.max(...PALETTES.map((palette) => palette.indexOf(event.color)));
      let number = Math.max(0, place);
      while (taken.has(number)) number += place < 0 ? 1 : PALETTE_SIZE;
      taken.add(number);
      numbers.set(series, number);
    }
    return { ...event, seriesId: numbers.get(series) };
  });
}

/** The ids of holidays and periods are random, and so cost more than their dates and times. */
const renumbered = (map) => map && { ...Object.values(map) };

const firstWeekOf = ({ weeks }) => weeks?.[0] ?? 0;
const byTimeOfDay = (a, b) =>
  a.startMin - b.startMin ||
  a.endMin - b.endMin ||
  firstWeekOf(a) - firstWeekOf(b) ||
  a.seriesId - b.seriesId ||
  a.day - b.day;

/** A valid export file of one timetable, without anything that an import replaces or defaults. */
export function slimExport(timetable) {
  const events = numberSeries([...timetable.events].sort(byWeekOrder))
    .sort(byTimeOfDay)
    .map((event) => withoutDefaults(event, EVENT_KEYS, OMITTED_VALUES));
  const fields = {
    ...withoutDefaults(timetable, TIMETABLE_FIELDS, TIMETABLE_DEFAULTS),
    holidays: renumbered(timetable.holidays),
    periods: renumbered(timetable.periods),
  };
  const share =
    timetable.share &&
    withoutDefaults(timetable.share, ['key', 'at', 'without'], { without: USUALLY_WITHHELD });
  return { format: fileFormatOf([timetable]), timetables: [{ ...fields, events, share }] };
}
