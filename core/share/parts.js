import { dequal } from 'dequal/lite';
import { omit, pick } from '../collections.js';
import { withChanges } from '../timetable/change.js';
import { EVENT_DEFAULTS } from '../timetable/schema.js';

/**
 * The least that an update changes at once. Fields that could clash, such as a start and an end,
 * are one part, so any mix of two people's parts is valid.
 * @typedef {object} Part
 * @property {string} name A key of the tables below, or 'holiday' or 'periods'.
 * @property {string} [monday] The week of an exception.
 * @property {object} value Its fields. A part with nothing in it is not listed.
 */

export const LESSON_PARTS = {
  title: ['title'],
  time: ['day', 'date', 'startMin', 'endMin'],
  location: ['location'],
  teacher: ['teacher'],
  repeats: ['weeks', 'from', 'until', 'allYear'],
  note: ['note'],
  color: ['color'],
  reminder: ['reminderMode', 'reminderMin'],
};

const EXCEPTION_PARTS = {
  exception: ['status', 'date', 'startMin', 'endMin', 'title', 'location'],
  teacher: ['teacher'],
  note: ['note'],
};

export const TIMETABLE_PARTS = {
  name: ['name'],
  hours: ['startHour', 'endHour', 'hideWeekend'],
  term: ['from', 'until'],
  rotation: ['rotation'],
};

const isEmpty = (object) => Object.keys(object).length === 0;

const partsIn = (values, table, monday) =>
  Object.entries(table)
    .map(([name, fields]) => ({ name, monday, value: pick(values, fields) }))
    .filter(({ value }) => !isEmpty(value))
    .map((part) => [monday ? `${part.name} ${monday}` : part.name, part]);

/** @returns {Map<string, Part>} By an id that is the same in every version of the lesson. */
export function lessonParts(lesson) {
  const filled = {
    ...lesson,
    location: lesson.location || undefined,
    note: lesson.note || undefined,
  };
  return new Map([
    ...partsIn(filled, LESSON_PARTS),
    ...Object.keys(lesson.exceptions ?? {})
      .sort()
      .flatMap((monday) => partsIn(lesson.exceptions[monday], EXCEPTION_PARTS, monday)),
  ]);
}

/** A code does not keep the ids of holidays and periods, so they are known by what they hold. */
export function timetableParts(timetable) {
  const periods = Object.values(timetable.periods ?? {}).sort((a, b) => a.startMin - b.startMin);
  return new Map([
    ...partsIn(timetable, TIMETABLE_PARTS),
    ...Object.values(timetable.holidays ?? {}).map((value) => [
      `holiday ${value.from} ${value.until} ${value.name}`,
      { name: 'holiday', value },
    ]),
    ...(periods.length ? [['periods', { name: 'periods', value: periods }]] : []),
  ]);
}

const settingAll = (fields, value) =>
  Object.fromEntries(
    fields.map((field) => [field, value?.[field] ?? EVENT_DEFAULTS[field] ?? null]),
  );

/** `lesson` with one part set to `value`, or with none cleared. */
export function withLessonPart(lesson, { name, monday }, value) {
  if (!monday) return withChanges(lesson, settingAll(LESSON_PARTS[name], value));
  const exception = { ...omit(lesson.exceptions?.[monday] ?? {}, EXCEPTION_PARTS[name]), ...value };
  return withChanges(lesson, { exceptions: { [monday]: isEmpty(exception) ? null : exception } });
}

function replacingInMap(map = {}, isGone, added, newId) {
  const gone = Object.keys(map).filter((id) => isGone(map[id]));
  return Object.fromEntries([
    ...gone.map((id) => [id, null]),
    ...added.map((each) => [newId(), each]),
  ]);
}

/** `timetable` with one part changed from `before` to `after`. */
export function withTimetablePart(timetable, { name }, { before, after }, newId) {
  if (name === 'holiday') {
    const isGone = (holiday) => dequal(holiday, before);
    const holidays = replacingInMap(timetable.holidays, isGone, after ? [after] : [], newId);
    return withChanges(timetable, { holidays });
  }
  if (name === 'periods') {
    const periods = replacingInMap(timetable.periods, () => true, after ?? [], newId);
    return withChanges(timetable, { periods });
  }
  return withChanges(timetable, settingAll(TIMETABLE_PARTS[name], after));
}
