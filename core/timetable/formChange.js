import { pick } from '../collections.js';
import { cleanText, subjectKey } from '../text.js';
import { FORM_FIELDS, differIn, formOf, haveSameTimes } from './eventForm.js';
import { byWeekOrder } from './week.js';
import { findSubject, isSameLesson } from './subjects.js';

const cleanFields = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      typeof value === 'string' ? cleanText(value) : value,
    ]),
  );

const withoutTimes = ({ startMin, endMin, ...details }) => details;

/** A new start or end skips a day whose other time it does not fit. */
function fitting(event, fields) {
  const { startMin, endMin } = { ...event, ...fields };
  return startMin < endMin ? fields : withoutTimes(fields);
}

/** A title decides the series: a known subject's, or a new one if the rest keep the old title. */
function seriesAfter({ events, edited }, title, followers, newId) {
  const [first] = edited;
  if (first && subjectKey(title) === subjectKey(first.title)) return first.seriesId;
  const others = events.filter((event) => !edited.includes(event) && !followers.includes(event));
  const keepsSeries = first && !others.some((event) => event.seriesId === first.seriesId);
  return findSubject(others, title)?.seriesId ?? (keepsSeries ? first.seriesId : newId());
}

/**
 * The change that saving makes, which names only what was touched. `followers` are the rest of a
 * series, for "All days". They take a new time only if they shared the old one, since a school
 * subject meets at different hours on different days.
 * @param {Editing} editing
 */
export function changeFromForm(editing, newId, followers = []) {
  const { events, edited, base, touched, ticked, unticked } = editing;
  const form = cleanFields(pick(formOf(editing), FORM_FIELDS));
  const seriesId = seriesAfter(editing, form.title, followers, newId);
  const fields = { ...pick(form, Object.keys(touched)), seriesId };

  const kept = edited.filter(({ id }) => !unticked.includes(id));
  const dropped = edited.filter(({ id }) => unticked.includes(id)).sort(byWeekOrder);
  const updates = [
    ...kept.map((event) => [event, fitting(event, fields)]),
    ...followers.map((event) => [
      event,
      haveSameTimes(event, base) ? fields : withoutTimes(fields),
    ]),
  ];
  const updated = new Map(updates);
  const staying = events
    .filter((event) => !dropped.includes(event))
    .map((event) => ({ ...event, ...updated.get(event) }));
  // A lesson that would bring nothing of its own to the same subject and time is a double.
  const isDouble = (lesson, ownFields) =>
    staying.some((other) => isSameLesson(other, lesson) && !differIn(other, lesson, ownFields));

  const details = Object.keys(withoutTimes(touched)).filter((field) => field !== 'title');
  const add = [];
  for (const day of ticked.filter((each) => !kept.some((event) => event.day === each)).sort()) {
    // A day that is swapped for another moves whole, and stays the same event for the family.
    const [moving] = dropped;
    if (moving) {
      const move = { ...fitting(moving, fields), day };
      if (!isDouble({ ...moving, ...move }, FORM_FIELDS)) updates.push([dropped.shift(), move]);
    } else if (!isDouble({ ...form, day }, details)) {
      add.push({ ...form, id: newId(), seriesId, day });
    }
  }

  const update = updates.flatMap(([event, wanted]) => {
    const changed = Object.keys(wanted).filter((field) => differIn(event, wanted, [field]));
    return changed.length ? [{ id: event.id, ...pick(wanted, changed) }] : [];
  });
  return { add, update, remove: dropped.map(({ id }) => id) };
}

export const isEmptyChange = ({ add = [], update = [], remove = [] }) =>
  add.length + update.length + remove.length === 0;
