import { groupBy, omit, pick } from '../collections.js';
import { subjectKey } from '../text.js';
import {
  EVENT_DEFAULTS,
  EVENT_FIELDS,
  TIMETABLE_FIELDS,
  normalizeFields,
} from '../timetable/schema.js';
import { shareStampOf } from '../timetable/sharing.js';

/**
 * Each subject, and whether it is `included` in what is sent. Once any has been left out, one that
 * `isNew` waits for the user's choice, since it may be a private one under another name.
 */
export function subjectsToShare({ events, shareChoices: { leftOut = [], shared = [] } = {} }) {
  return [...groupBy(events, ({ title }) => subjectKey(title))].map(([key, lessons]) => {
    const included = !leftOut.length || shared.includes(key);
    const isNew = !included && !leftOut.includes(key);
    return { key, ...pick(lessons[0], ['title', 'color']), count: lessons.length, included, isNew };
  });
}

/** The timetable's `shareChoices` once exactly the subjects `leftOut` are left out. */
export function choicesLeavingOut(timetable, leftOut) {
  const keys = leftOut.length ? subjectsToShare(timetable).map(({ key }) => key) : [];
  return {
    ...timetable.shareChoices,
    leftOut,
    shared: keys.filter((key) => !leftOut.includes(key)),
  };
}

function eventToShare(event, withheld, leftOut) {
  const exceptions = Object.entries(event.exceptions ?? {})
    .map(([monday, exception]) => {
      // One date of a shared lesson may have been renamed to a subject that is left out.
      const isLeftOut = exception.title && leftOut.has(subjectKey(exception.title));
      return [monday, isLeftOut ? { status: 'removed' } : omit(exception, withheld)];
    })
    .filter(([, exception]) => Object.keys(exception).length);
  return normalizeFields({
    ...EVENT_DEFAULTS,
    ...omit(pick(event, ['id', 'seriesId', ...EVENT_FIELDS]), withheld),
    exceptions: Object.fromEntries(exceptions),
  });
}

/**
 * What a code, link, picture or file holds of a timetable: what its owner has chosen to share, and
 * nothing of its author, family or sources.
 */
export function copyToShare(timetable, { withNotes = false } = {}) {
  const { withoutTeachers, leftOut: chosenOut = [] } = timetable.shareChoices ?? {};
  const withheld = [!withNotes && 'note', withoutTeachers && 'teacher'].filter(Boolean);
  const waiting = subjectsToShare(timetable).filter(({ isNew }) => isNew);
  const leftOut = new Set([...chosenOut, ...waiting.map(({ key }) => key)]);
  return {
    ...pick({ ...timetable, share: shareStampOf(timetable, withheld) }, [
      ...TIMETABLE_FIELDS,
      'share',
    ]),
    events: timetable.events
      .filter(({ title }) => !leftOut.has(subjectKey(title)))
      .map((event) => eventToShare(event, withheld, leftOut)),
  };
}

/** Whether any of `events` has a note or a teacher, also for only one date. */
export const anyHas = (events, field) =>
  events.some((event) =>
    [event, ...Object.values(event.exceptions ?? {})].some((each) => each[field]),
  );
