import {
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
  changesBetween,
  cleanText,
  fieldProblems,
  keepWeekChange,
  rotationWithWeek,
  timetableSchema,
  withChanges,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { freshTimetable } from '../../store/timetables';

const BLANK = { ...TIMETABLE_DEFAULTS, name: '', events: [] };

/**
 * The state of the timetable editor. It holds only the user's changes, and shows them on `stored`
 * as it is now, so that Save leaves alone what somebody else has changed meanwhile.
 */
export function useTimetableForm(stored) {
  const before = stored ?? BLANK;
  const [changes, setChanges] = useState({});
  // `{ date, week }`. It is applied last, so that it stays true whatever holidays are added.
  const [currentWeek, setCurrentWeek] = useState(null);
  const [keptWeek, setKeptWeek] = useState(null);

  const changed = withChanges(before, changes);
  const form =
    changed.rotation && currentWeek
      ? { ...changed, rotation: rotationWithWeek(changed, currentWeek.date, currentWeek.week) }
      : changed;
  const cleaned = { ...form, name: cleanText(form.name) };
  const fields = changesBetween(before, cleaned, TIMETABLE_FIELDS);
  const problems = fieldProblems(timetableSchema, { ...form, events: [] });

  function toEdit() {
    if (!stored) {
      const created = freshTimetable(cleaned);
      return { create: [created], activate: created.id };
    }
    const events = keptWeek && !form.rotation && keepWeekChange(stored, keptWeek);
    return { changes: { [stored.id]: { fields, ...events } } };
  }

  return {
    before,
    form,
    hasChanges: Boolean(fields),
    canSave: Object.keys(problems).length === 0,
    // A name that is still empty is not an error until it has been touched.
    problems: { ...problems, name: 'name' in changes ? problems.name : undefined },
    set: (values) => setChanges((earlier) => ({ ...earlier, ...values })),
    /** Sets keys of a map, such as `holidays`. Null deletes one. */
    setKeys: (field, values) =>
      setChanges((earlier) => ({ ...earlier, [field]: { ...earlier[field], ...values } })),
    setCurrentWeek,
    keptWeek,
    setKeptWeek,
    toEdit,
  };
}
