import { groupBy, omit, pick } from '../collections.js';
import { namedDates } from '../dates/search.js';
import { calendarOf, hasCalendar, keepingDates } from '../draft/targetDates.js';
import { best } from '../numbers.js';
import { subjectKey } from '../text.js';
import { EVENT_FIELDS, LIMITS, TIMETABLE_FIELDS } from '../timetable/schema.js';
import { SHARING_FIELDS, repointSources, shareKeyOf } from '../timetable/sharing.js';
import { placeKey } from './pairing.js';

const sourceWithKey = ({ sources }, key) => key && sources?.find(({ share }) => share?.key === key);

/** Of all that has a stamp, only a calendar file has no time of its last change. */
export const isCalendar = ({ share }) => Boolean(share) && share.at === undefined;

/** Whether `received` is a code or a file of that very timetable, and not of its source. */
export const isOwnCode = (timetable, { share }) => share?.key === shareKeyOf(timetable);

/** The timetable that holds the latest copy of `received`, or that it was made from. Only keys decide. */
export function findCopy(timetables, received) {
  const receivedAt = (timetable) => sourceWithKey(timetable, received.share?.key)?.share.at ?? 0;
  const copies = timetables.filter((timetable) => sourceWithKey(timetable, received.share?.key));
  return (
    copies.sort((a, b) => receivedAt(a) - receivedAt(b)).at(-1) ??
    timetables.find((timetable) => isOwnCode(timetable, received))
  );
}

/** Whether a timetable was saved from `received`. With no key, the name that it came under tells. */
export const holdsCopyOf = (timetable, { share, name }) =>
  Boolean(
    sourceWithKey(timetable, share?.key) ??
    timetable.sources?.find((source) => !source.share?.key && source.name === name),
  );

/**
 * The source that `received` is a version of. With no key in common, the user has asked for this
 * update, so it is the one with most lessons of its subjects.
 */
export function sourceOf(timetable, received) {
  const keyed = sourceWithKey(timetable, received.share?.key);
  if (keyed || isOwnCode(timetable, received)) return keyed;
  const subjects = new Set(received.events.map(({ title }) => subjectKey(title)));
  const inCommon = ({ events }) =>
    events.filter(({ title }) => subjects.has(subjectKey(title))).length;
  return best(timetable.sources?.filter(inCommon) ?? [], inCommon);
}

/** `received` as a timetable with another `calendar` holds it, with each lesson on the same dates. */
export function underCalendar(received, calendar) {
  const keep = hasCalendar(received)
    ? keepingDates(received, calendar, namedDates(received).first ?? received.rotation.start)
    : (row) => row;
  return {
    ...omit(received, Object.keys(calendarOf(received))),
    ...calendar,
    events: received.events.map((row) => keep(row) ?? row),
    keepsDates: true,
  };
}

/** @returns {Source} `rows` carry the ids of their local events. */
export const asSource = (received, rows, absent) => ({
  ...pick({ ...received, absent }, [...TIMETABLE_FIELDS, 'share', 'absent', 'keepsDates']),
  events: rows.slice(0, LIMITS.events).map((row) => pick(row, ['id', ...EVENT_FIELDS])),
});

/** The timetable's sources with `source` in place of `replaced`. The oldest makes room. */
export const sourcesWith = ({ sources = [] }, source, replaced) =>
  [...sources.filter((each) => each !== replaced), source].slice(-LIMITS.sources);

/**
 * The `Sharing` for a timetable that `received` is saved as, or for the `target` that it is added to.
 * `eventIds` are the events made from its rows, by index, and `timetables` those on the device.
 */
export function sharingOfSaved(received, eventIds, { target, timetables }) {
  const isRestored =
    received.shareKey &&
    !target &&
    !timetables.some((each) => shareKeyOf(each) === received.shareKey);
  if (isRestored) {
    const renewed = received.events.flatMap(({ id }, index) =>
      id && eventIds[index] ? [[id, eventIds[index]]] : [],
    );
    const sources = repointSources(received.sources, new Map(renewed));
    return pick({ ...received, sources }, SHARING_FIELDS);
  }
  // Adding some rows to a copy is no update, so the copy keeps the source that it has.
  if (target && sourceWithKey(target, received.share?.key)) return undefined;
  // A row that was not saved because the target has that very lesson has not been declined.
  const twins = groupBy(target?.events.filter(({ id }) => !eventIds.includes(id)) ?? [], placeKey);
  const rows = received.events.map((row, index) => ({
    ...row,
    id: eventIds[index] ?? twins.get(placeKey(row))?.shift()?.id,
  }));
  return { sources: sourcesWith(target ?? {}, asSource(received, rows)) };
}
