import { pick } from '../collections.js';
import { subjectKey } from '../text.js';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_FIELDS,
  normalizeFields,
} from '../timetable/schema.js';

function withoutFields(values, fields) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));
}

function eventToShare(event, withheld, isShared) {
  const exceptions = Object.entries(event.exceptions ?? {})
    // One date of a shared lesson may have been renamed to a subject that is left out.
    .map(([monday, exception]) => [
      monday,
      !exception.title || isShared(exception)
        ? withoutFields(exception, withheld)
        : { status: 'removed' },
    ])
    .filter(([, exception]) => Object.keys(exception).length);
  return normalizeFields({
    ...EVENT_DEFAULTS,
    ...withoutFields(pick(event, ['id', 'seriesId', ...EVENT_FIELDS]), withheld),
    exceptions: Object.fromEntries(exceptions),
  });
}

/** What a code, link, picture or file holds of a timetable. It says nothing of author or family. */
export function copyToShare(timetable, { withNotes = false, leftOut = [] } = {}) {
  const withheld = withNotes ? [] : ['note'];
  const isShared = ({ title }) => !leftOut.includes(subjectKey(title));
  return {
    ...pick(timetable, TIMETABLE_FIELDS),
    events: timetable.events
      .filter(isShared)
      .map((event) => eventToShare(event, withheld, isShared)),
  };
}

/** Whether any of `events` has a note or a teacher, also for only one date. */
export const anyHas = (events, field) =>
  events.some((event) =>
    [event, ...Object.values(event.exceptions ?? {})].some((each) => each[field]),
  );
