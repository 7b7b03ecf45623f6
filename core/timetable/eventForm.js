import { dequal } from 'dequal/lite';
import { pick } from '../collections.js';
import { isInRange, weekdayOn } from '../dates/days.js';
import { withChanges } from './change.js';
import { newSubjectColor } from './colors.js';
import { listPeriods } from './periods.js';
import { rotaProblems } from './rota.js';
import { EVENT_DEFAULTS, EVENT_FIELDS, eventSchema, fieldProblems } from './schema.js';
import { findSubject } from './subjects.js';
import { DAYS, MINUTES_PER_DAY } from './week.js';

/**
 * What an editor holds. Only the user's input is its own: the rest is read from the timetable as it
 * is now, so that Save cannot put back what somebody else has changed meanwhile.
 * @typedef {object} Editing
 * @property {Timetable} timetable
 * @property {Event[]} edited The events that the form stands for: none, one or a series.
 * @property {object} base The form's untouched values: the first edited event's, or a blank one's.
 * @property {object} touched The fields that the user has set. Null clears an optional one.
 * @property {number[]} ticked Days that the user has added.
 * @property {string[]} unticked Ids of the events whose day the user has taken away.
 * @property {Repeat} [repeat] What the user has chosen under Repeats.
 * @property {string} [date] The original date of the occurrence that was tapped.
 */

export const FORM_FIELDS = EVENT_FIELDS.filter((field) => field !== 'day');
export const TIME_FIELDS = ['startMin', 'endMin'];
export const REMINDER_FIELDS = ['reminderMode', 'reminderMin'];
export const REPEAT_FIELDS = ['date', 'weeks', 'from', 'until', 'allYear'];

/** An optional field that is absent, null or empty is the same. */
export const differIn = (a, b, fields) =>
  fields.some((field) => !dequal(a[field] ?? '', b[field] ?? ''));

export const haveSameTimes = (a, b) => !differIn(a, b, TIME_FIELDS);

const endAfter = (startMin, length, { periods }) =>
  listPeriods(periods).find((period) => period.startMin === startMin)?.endMin ??
  Math.min(startMin + length, MINUTES_PER_DAY);

/** With no `startMin` it begins the day, in the first period if there are periods. */
export function blankEvent(timetable, { days = [], startMin, endMin }) {
  startMin ??= listPeriods(timetable.periods)[0]?.startMin ?? timetable.startHour * 60;
  endMin ??= endAfter(startMin, 60, timetable);
  const places = days.map((day) => ({ day, startMin, endMin }));
  const color = newSubjectColor(timetable.events, places);
  return { ...EVENT_DEFAULTS, title: '', color, startMin, endMin };
}

/** The edited events that the day chips stand for. A one-off has its date instead. */
export const weeklyEvents = ({ edited, touched }) =>
  edited.filter((event) => !withChanges(event, touched).date);

/**
 * The values to show, with `days` for the day chips. Until they are touched, a new
 * event has its subject's colour and an end that follows its start.
 */
export function formOf(editing) {
  const { timetable, edited, base, touched, ticked, unticked } = editing;
  const subject = !edited.length && findSubject(timetable.events, touched.title ?? '');
  const untouched = { ...pick(base, FORM_FIELDS), ...(subject && { color: subject.color }) };
  if (!edited.length && Number.isInteger(touched.startMin)) {
    untouched.endMin = endAfter(touched.startMin, base.endMin - base.startMin, timetable);
  }
  const { day, ...form } = withChanges(untouched, touched);
  const staying = weeklyEvents(editing).filter(({ id }) => !unticked.includes(id));
  const isOn = (each) => ticked.includes(each) || staying.some((event) => event.day === each);
  return { ...form, days: form.date ? [weekdayOn(form.date)] : DAYS.filter(isOn) };
}

/** `{ field: problem code }`, which is empty when the form can be saved. */
export function formProblems(editing) {
  const { timetable, touched, repeat } = editing;
  const form = formOf(editing);
  // Stored dates outside the term are valid, so only those that are being set are refused.
  const outside = ['from', 'until'].filter(
    (end) => touched[end] && !form.allYear && !repeat?.rota && !isInRange(form[end], timetable),
  );
  return {
    ...Object.fromEntries(outside.map((end) => [end, 'outsideTerm'])),
    ...fieldProblems(eventSchema, { ...form, day: 1, exceptions: null }),
    ...(form.days.length === 0 && !repeat?.rota && { days: 'required' }),
    ...(repeat?.chosenWeeks?.length === 0 && { weeks: 'required' }),
    ...(repeat?.rota && rotaProblems(timetable, repeat.rota)),
  };
}

/** Whether the edited events disagree in any of `fields` that the user has not set for them all. */
export const isMixed = ({ edited, touched }, fields) =>
  edited.some((event) => differIn({ ...event, ...touched }, { ...edited[0], ...touched }, fields));

/**
 * `touched` after the user has typed `fields`. A value that is put back as it was no longer counts,
 * or it would spread from the day that the form shows to the others.
 */
export function afterTyping({ edited, base, touched }, fields) {
  const isPutBack = (field) => edited.length > 0 && !differIn(fields, base, [field]);
  const all = { ...touched, ...fields };
  return pick(
    all,
    Object.keys(all).filter((field) => !(field in fields && isPutBack(field))),
  );
}

/** `ticked` and `unticked` after a tap on a day's chip. */
export function afterTogglingDay(editing, day) {
  const { ticked, unticked } = editing;
  const ids = weeklyEvents(editing)
    .filter((event) => event.day === day)
    .map(({ id }) => id);
  if (formOf(editing).days.includes(day)) {
    return { ticked: ticked.filter((other) => other !== day), unticked: [...unticked, ...ids] };
  }
  return ids.length
    ? { ticked, unticked: unticked.filter((id) => !ids.includes(id)) }
    : { ticked: [...ticked, day], unticked };
}
