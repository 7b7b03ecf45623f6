import { groupBy, pick } from '../collections.js';
import { cleanText, subjectKey } from '../text.js';
import { leastUsedColor } from './colors.js';
import { eventsOverlap } from './overlap.js';
import { EVENT_DEFAULTS, eventSchema, fieldProblems } from './schema.js';
import { MINUTES_PER_DAY } from './week.js';

// Fields that only make sense together are passed on to other events together.
const TIMES = ['startMin', 'endMin'];
const DETAILS = [['title'], ['location'], ['note'], ['color'], ['reminderMode', 'reminderMin']];
const FORM_FIELDS = [...DETAILS.flat(), ...TIMES];

const differ = (a, b, keys) => keys.some((key) => a[key] !== b[key]);

export const haveSameTimes = (a, b) => !differ(a, b, TIMES);

export const seriesOf = (timetable, seriesId) =>
  timetable.events.filter((event) => event.seriesId === seriesId);

export function blankForm(timetable, { days, startMin }) {
  const endMin = Math.min(startMin + 60, MINUTES_PER_DAY);
  const color = leastUsedColor(timetable.events.map((event) => event.color));
  return { ...EVENT_DEFAULTS, title: '', color, days, startMin, endMin };
}

export const formOfEvents = (events) => ({
  ...pick(events[0], FORM_FIELDS),
  seriesId: events[0].seriesId,
  days: [...new Set(events.map((event) => event.day))].sort(),
});

export const formProblems = (form) => ({
  ...fieldProblems(eventSchema, { ...form, day: 1 }),
  ...(form.days.length === 0 && { days: 'required' }),
});

const cleanFields = (form) => ({
  ...pick(form, FORM_FIELDS),
  title: cleanText(form.title),
  location: cleanText(form.location),
  note: cleanText(form.note),
});

/**
 * The change that saving a form makes. The day chips stand for the `edited` events. `followers`
 * are the rest of a series, for "All days": they take the changed details, but a new time only if
 * they shared the old one, since a school subject meets at different hours on different days.
 * Fields named in `forced` count as changed.
 */
export function changeFromForm({ form, initial, edited, followers = [], forced = [] }, newId) {
  const fields = cleanFields(form);
  const changedIn = (groups) =>
    pick(
      fields,
      groups
        .filter((keys) => differ(fields, initial, keys) || keys.some((key) => forced.includes(key)))
        .flat(),
    );
  const details = changedIn(DETAILS);
  const times = changedIn([TIMES]);
  const seriesId = form.seriesId ?? newId();

  const kept = edited.filter((event) => form.days.includes(event.day));
  const dropped = edited.filter((event) => !form.days.includes(event.day));
  const newDays = form.days.filter((day) => !kept.some((event) => event.day === day));
  // Picking another day for a single event moves it, so it stays the same event for the family.
  const moved =
    edited.length === 1 && dropped.length && newDays.length
      ? [{ ...dropped.pop(), day: newDays.shift() }]
      : [];

  return {
    add: newDays.map((day) => ({ ...fields, id: newId(), seriesId, day })),
    update: [
      ...kept.map(({ id }) => ({ id, seriesId, ...details, ...times })),
      ...moved.map(({ id, day }) => ({ id, day, seriesId, ...details, ...times })),
      ...followers.map((event) => ({
        id: event.id,
        seriesId,
        ...details,
        ...(haveSameTimes(event, initial) && times),
      })),
    ],
    remove: dropped.map((event) => event.id),
  };
}

/** The events that overlap any of `ids`. Of two in `ids` that overlap, both are returned. */
export function overlapsWith(events, ids) {
  const own = events.filter((event) => ids.includes(event.id));
  return events.filter((event) => own.some((mine) => mine !== event && eventsOverlap(mine, event)));
}

/** One event for each known subject that `typed` begins or is part of, the most frequent first. */
export function suggestSubjects(events, typed) {
  const wanted = subjectKey(typed);
  return [...groupBy(events, (event) => event.title).values()]
    .filter(([{ title }]) => subjectKey(title).includes(wanted))
    .sort((a, b) => b.length - a.length)
    .map((sameSubject) => sameSubject.at(-1));
}
