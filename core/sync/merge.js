import { MINUTES_PER_DAY } from '../timetable/week.js';

/**
 * @typedef {object} StampedFields The fields of an event, or of the timetable itself.
 * @property {object} values
 * @property {Object<string, number>} stamps When each field was last set, in milliseconds.
 */

const SPANS = [
  { start: 'startMin', end: 'endMin', last: MINUTES_PER_DAY },
  { start: 'startHour', end: 'endHour', last: 24 },
];

/** When one member's start passes another's end, the later op stands and the length is kept. */
function keepInOrder({ values, stamps }, won, stamp, { start, end, last }) {
  const merged = { ...values, ...won };
  if (!(merged[end] <= merged[start])) return {};
  const other = start in won ? end : start;
  if (stamps[other] > stamp) return { [start]: values[start], [end]: values[end] };
  const length = values[end] - values[start];
  return other === end
    ? { [end]: Math.min(last, merged[start] + length) }
    : { [start]: Math.max(0, merged[end] - length) };
}

/** A custom reminder keeps minutes that another member cleared. */
function keepCustomMinutes({ values }, won, changes) {
  const { reminderMode, reminderMin } = { ...values, ...won };
  if (reminderMode !== 'custom' || reminderMin !== null) return {};
  const minutes = changes.reminderMin ?? values.reminderMin;
  return minutes === null ? { reminderMode: 'default' } : { reminderMin: minutes };
}

/**
 * The one merge, for the server and the app. For each field the later stamp wins, and of equal
 * stamps the later arrival. Valid changes to valid fields always give valid fields.
 */
export function mergeFields(stamped, changes, stamp) {
  const isNewer = ([field]) => !(stamped.stamps[field] > stamp);
  const won = Object.fromEntries(Object.entries(changes).filter(isNewer));
  const fitted = SPANS.map((span) => keepInOrder(stamped, won, stamp, span));
  const values = Object.assign(
    {},
    stamped.values,
    won,
    ...fitted,
    keepCustomMinutes(stamped, won, changes),
  );
  const stamps = { ...stamped.stamps };
  for (const field of Object.keys(won)) stamps[field] = stamp;
  return { values, stamps };
}

export const latestStamp = ({ stamps }) => Math.max(0, ...Object.values(stamps));
