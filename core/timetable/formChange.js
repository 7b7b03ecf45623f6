import { omit, pick } from '../collections.js';
import { cleanText, subjectKey } from '../text.js';
import { SERIES_AND_FIELDS, changesBetween, withChanges } from './change.js';
import {
  FORM_FIELDS,
  REPEAT_FIELDS,
  TIME_FIELDS,
  differIn,
  formOf,
  haveSameTimes,
  weeklyEvents,
} from './eventForm.js';
import { gapsOf, withRepeat } from './repeats.js';
import { planRota, rotaProblems } from './rota.js';
import { findSubject, isSameLesson } from './subjects.js';
import { MINUTES_PER_DAY, byWeekOrder } from './week.js';

export const cleanFields = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      typeof value === 'string' ? cleanText(value) : value,
    ]),
  );

/** A title decides the series: a known subject's, or a new one if the rest keep the old title. */
function seriesAfter({ timetable, edited }, title, followers, newId) {
  const [first] = edited;
  if (first && subjectKey(title) === subjectKey(first.title)) return first.seriesId;
  const renamed = new Set([...edited, ...followers]);
  const others = timetable.events.filter((event) => !renamed.has(event));
  const keepsSeries = first && !others.some((event) => event.seriesId === first.seriesId);
  return findSubject(others, title)?.seriesId ?? (keepsSeries ? first.seriesId : newId());
}

/** A new start or end skips a day whose other time it does not fit. */
function withFitting(event, fields) {
  const { startMin, endMin } = { ...event, ...fields };
  const fits = startMin < endMin && endMin - startMin <= MINUTES_PER_DAY;
  return withChanges(event, fits ? fields : omit(fields, TIME_FIELDS));
}

/**
 * The rest of a series takes a new time only where it shared the old one, since a school subject
 * meets at different hours on different days. One-offs keep their dates, and pass none on.
 */
function asFollower(event, { edited: [leader], repeat }, fields) {
  const followsRepeat = !event.date && !(fields.date ?? leader.date);
  const skipped = [
    ...(haveSameTimes(event, leader) ? [] : TIME_FIELDS),
    ...(followsRepeat ? [] : REPEAT_FIELDS),
  ];
  return withRepeat(withChanges(event, omit(fields, skipped)), followsRepeat && repeat);
}

/** `{ shifts, rotation? }`, where each shift says when one more event is wanted. */
function wantedShifts({ timetable, edited, ticked, repeat }, form) {
  if (repeat?.rota) {
    const isValid = Object.keys(rotaProblems(timetable, repeat.rota)).length === 0;
    return isValid ? planRota(timetable, repeat.rota) : { shifts: [] };
  }
  const days = form.date ? (edited.length ? [] : form.days) : [...ticked].sort();
  return { shifts: days.map((day) => ({ day })), rotation: repeat?.rotation };
}

/**
 * The change that saving makes to whole events, which names only what was touched. `followers` are
 * the rest of a series, for "All days".
 * @param {Editing} editing
 */
export function changeFromForm(editing, newId, followers = []) {
  const { timetable, edited, touched, unticked, repeat } = editing;
  const form = cleanFields(formOf({ ...editing, base: edited[0] ?? editing.base }));
  const seriesId = seriesAfter(editing, form.title, followers, newId);
  const fields = { ...cleanFields(touched), seriesId };
  const edit = (event) => withRepeat(withFitting(event, fields), repeat);

  const weekly = weeklyEvents(editing);
  const dropped = weekly.filter(({ id }) => unticked.includes(id)).sort(byWeekOrder);
  const keptDays = weekly.filter((event) => !dropped.includes(event)).map(({ day }) => day);
  const after = new Map([
    ...edited.filter((event) => !dropped.includes(event)).map((event) => [event, edit(event)]),
    ...followers.map((event) => [event, asFollower(event, editing, fields)]),
  ]);
  const staying = timetable.events
    .filter((event) => !dropped.includes(event))
    .map((event) => after.get(event) ?? event);
  // A lesson that would bring nothing of its own to the same subject and time is a double.
  const isDouble = (lesson, ownFields) =>
    staying.some((other) => isSameLesson(other, lesson) && !differIn(other, lesson, ownFields));
  const typed = Object.keys(omit(touched, ['title']));

  const add = [];
  const model = withRepeat({ ...pick(form, FORM_FIELDS), exceptions: gapsOf(form) }, repeat);
  const { shifts, rotation } = wantedShifts(editing, form);
  for (const shift of shifts.filter(({ day }) => !keptDays.includes(day))) {
    // A day that is swapped for another moves whole, and stays the same event for the family.
    const lesson = withChanges(dropped.length ? edit(dropped[0]) : model, shift);
    if (isDouble(lesson, dropped.length ? FORM_FIELDS : typed)) continue;
    if (dropped.length) after.set(dropped.shift(), lesson);
    else add.push({ ...lesson, id: newId(), seriesId });
  }

  const update = [...after].flatMap(([event, changed]) => {
    const changes = changesBetween(event, changed, SERIES_AND_FIELDS);
    return changes ? [{ id: event.id, ...changes }] : [];
  });
  const remove = dropped.map(({ id }) => id);
  return { ...(rotation && !timetable.rotation && { fields: { rotation } }), add, update, remove };
}

export const isEmptyChange = ({ fields, add = [], update = [], remove = [] }) =>
  !fields && add.length + update.length + remove.length === 0;
