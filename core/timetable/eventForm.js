import { pick } from '../collections.js';
import { leastUsedColor } from './colors.js';
import { EVENT_DEFAULTS, EVENT_FIELDS, eventSchema, fieldProblems } from './schema.js';
import { findSubject } from './subjects.js';
import { DAYS, MINUTES_PER_DAY } from './week.js';

/**
 * What an editor holds. Only `touched` is its own: the rest is read from the timetable as it is
 * now, so that Save cannot put back what somebody else has changed meanwhile.
 * @typedef {object} Editing
 * @property {Event[]} events All of the timetable's events.
 * @property {Event[]} edited Those that the form stands for: none, one or a series.
 * @property {object} base The form's untouched values: the first edited event, or a blank one.
 * @property {object} touched The fields that the user has set.
 * @property {number[]} ticked Days that the user has added.
 * @property {string[]} unticked Ids of the events whose day the user has taken away.
 */

export const FORM_FIELDS = EVENT_FIELDS.filter((field) => field !== 'day');
export const TIME_FIELDS = ['startMin', 'endMin'];
export const REMINDER_FIELDS = ['reminderMode', 'reminderMin'];

export const differIn = (a, b, fields) => fields.some((field) => a[field] !== b[field]);

export const haveSameTimes = (a, b) => !differIn(a, b, TIME_FIELDS);

export function blankEvent(timetable, { startMin, endMin = startMin + 60 }) {
  const color = leastUsedColor(timetable.events.map((event) => event.color));
  const times = { startMin, endMin: Math.min(endMin, MINUTES_PER_DAY) };
  return { ...EVENT_DEFAULTS, title: '', color, ...times };
}

/** The values to show, with `days` for the day chips. A new lesson has its subject's colour. */
export function formOf({ events, edited, base, touched, ticked, unticked }) {
  const subject = !edited.length && findSubject(events, touched.title ?? '');
  const staying = edited.filter(({ id }) => !unticked.includes(id));
  return {
    ...pick(base, FORM_FIELDS),
    ...(subject && { color: subject.color }),
    ...touched,
    days: DAYS.filter((day) => ticked.includes(day) || staying.some((event) => event.day === day)),
  };
}

export const formProblems = (form) => ({
  ...fieldProblems(eventSchema, { ...form, day: 1 }),
  ...(form.days.length === 0 && { days: 'required' }),
});

/** Whether the edited events disagree in any of `fields` that the user has not set for them all. */
export const isMixed = ({ edited, touched }, fields) =>
  edited.some((event) => differIn({ ...event, ...touched }, { ...edited[0], ...touched }, fields));

/**
 * `touched` after the user has typed `fields`. A value that is put back as it was no longer counts,
 * or it would spread from the day that the form shows to the others.
 */
export function afterTyping({ edited, base, touched }, fields) {
  const isPutBack = (field) => edited.length > 0 && fields[field] === base[field];
  const all = { ...touched, ...fields };
  return pick(
    all,
    Object.keys(all).filter((field) => !(field in fields && isPutBack(field))),
  );
}

/** `ticked` and `unticked` after a tap on a day's chip. */
export function afterTogglingDay(editing, day) {
  const { edited, ticked, unticked } = editing;
  const ids = edited.filter((event) => event.day === day).map(({ id }) => id);
  if (formOf(editing).days.includes(day)) {
    return { ticked: ticked.filter((other) => other !== day), unticked: [...unticked, ...ids] };
  }
  return ids.length
    ? { ticked, unticked: unticked.filter((id) => !ids.includes(id)) }
    : { ticked: [...ticked, day], unticked };
}
