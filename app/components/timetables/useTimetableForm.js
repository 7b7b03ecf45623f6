import {
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
  changesBetween,
  fieldProblems,
  groupBy,
  keepWeekChange,
  periodProblems,
  rotationWithWeek,
  timetableSchema,
  withChanges,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { freshTimetable } from '../../store/timetables';

const BLANK = { ...TIMETABLE_DEFAULTS, name: '', events: [] };

/** With text trimmed and defaults filled in, if it is valid. */
const clean = (values) => timetableSchema.safeParse({ ...values, events: [] }).data ?? values;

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
  const cleaned = clean(form);
  const fields = changesBetween(clean(before), cleaned, TIMETABLE_FIELDS);
  const problems = fieldProblems(timetableSchema, { ...form, events: [] });
  const hasWrongPeriods = fields?.periods && Object.keys(periodProblems(form.periods)).length > 0;

  /** `moves` are the updates of lessons that follow their periods. */
  function toEdit(moves) {
    if (!stored) {
      const created = freshTimetable(cleaned);
      return { create: [created], activate: created.id };
    }
    const kept = keptWeek && !form.rotation ? keepWeekChange(stored, keptWeek) : { update: [] };
    const update = [...groupBy([...kept.update, ...moves], ({ id }) => id).values()].map((same) =>
      Object.assign({}, ...same),
    );
    return { changes: { [stored.id]: { ...kept, fields, update } } };
  }

  return {
    before,
    form,
    hasChanges: Boolean(fields),
    canSave: Object.keys(problems).length === 0 && !hasWrongPeriods,
    // A name that is still empty is not an error until it has been touched.
    problems: { ...problems, name: 'name' in changes ? problems.name : undefined },
    set: (values) => setChanges((earlier) => ({ ...earlier, ...values })),
    /** Sets a map, such as `holidays`, but keeps only the keys that this changes. */
    setMap: (field, map) => {
      const keys = changesBetween(form, { [field]: map }, [field])?.[field];
      setChanges((earlier) => ({ ...earlier, [field]: { ...earlier[field], ...keys } }));
    },
    setCurrentWeek,
    keptWeek,
    setKeptWeek,
    toEdit,
  };
}
