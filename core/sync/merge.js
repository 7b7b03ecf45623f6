import { withChanges } from '../timetable/change.js';
import { MAP_FIELDS } from '../timetable/dateSchemas.js';
import { LIMITS } from '../timetable/limits.js';
import { PAIRED_FIELDS, repairPairs } from './pairs.js';

/**
 * @typedef {object} StampedFields The fields of an event, or of the timetable itself.
 * @property {object} values
 * @property {Object<string, number>} stamps When each was last set or cleared, in milliseconds. A
 *   key of a map has its own, under a path such as `exceptions/2027-01-11`.
 * @property {object} [replaced] What each end of a range was before its last change.
 */

const pathOf = (field, key) => `${field}/${key}`;

/** The part of `changes` that no later op has overruled, and the paths that it sets. */
function winningChanges({ values, stamps }, changes, stamp) {
  const wins = (path) => !(stamps[path] > stamp);
  const won = {};
  const paths = [];
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined || !wins(field)) continue;
    if (!MAP_FIELDS.includes(field)) {
      won[field] = value;
      paths.push(field);
      continue;
    }
    // Null clears every key that was set before it.
    if (!value) paths.push(field);
    const keys = Object.keys(value ?? values[field] ?? {}).filter((key) =>
      wins(pathOf(field, key)),
    );
    won[field] = Object.fromEntries(keys.map((key) => [key, value?.[key] ?? null]));
    paths.push(...keys.map((key) => pathOf(field, key)));
  }
  return { won, paths };
}

/** A map remembers as many cleared keys as it can hold, the latest. */
function forgetOldClears(values, stamps, field) {
  const prefix = pathOf(field, '');
  const cleared = Object.keys(stamps)
    .filter((path) => path.startsWith(prefix) && !values[field]?.[path.slice(prefix.length)])
    .sort((a, b) => stamps[b] - stamps[a]);
  for (const path of cleared.slice(LIMITS[field])) delete stamps[path];
}

/**
 * The one merge, for the server and the app. For each field or key the later stamp wins, and of
 * equal stamps the later arrival. Valid changes to valid fields give valid fields, unless
 * `hasOverfullMap`.
 */
export function mergeFields(stamped, changes, stamp) {
  const { won, paths } = winningChanges(stamped, changes, stamp);
  const repairs = repairPairs(stamped, won, stamp, changes);
  const values = withChanges(stamped.values, { ...won, ...repairs });
  const stamps = { ...stamped.stamps };
  const replaced = { ...stamped.replaced };
  for (const path of [...paths, ...Object.keys(repairs)]) {
    if (PAIRED_FIELDS.includes(path) && path in stamps && values[path] !== stamped.values[path]) {
      replaced[path] = stamped.values[path] ?? null;
    }
    stamps[path] = Math.max(stamp, stamps[path] ?? 0);
  }
  for (const field of MAP_FIELDS) if (won[field]) forgetOldClears(values, stamps, field);
  return { values, stamps, ...(Object.keys(replaced).length > 0 && { replaced }) };
}

export const hasOverfullMap = (values) =>
  MAP_FIELDS.some((field) => Object.keys(values[field] ?? {}).length > LIMITS[field]);

export const latestStamp = ({ stamps }) => Math.max(0, ...Object.values(stamps));
