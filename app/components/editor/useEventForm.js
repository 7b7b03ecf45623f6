import {
  applyChange,
  blankForm,
  changeFromForm,
  formOfEvents,
  formProblems,
  subjectKey,
} from '@weekly-timetable/core';
import { useCallback, useState } from 'react';
import { useLeaveGuard } from '../common/useLeaveGuard';

function withFields({ seriesId, ...changes }, fields) {
  // Typing over a suggested subject means another subject, which is not part of its series.
  const staysInSeries =
    seriesId && subjectKey(fields.title ?? changes.title) === subjectKey(changes.title);
  return { ...changes, ...(staysInSeries && { seriesId }), ...fields };
}

/**
 * The state of either editor. `edited` are the stored events that it stands for, none for new
 * ones, which start from `blank`: `{ days, startMin }`.
 */
export function useEventForm(timetable, edited, blank) {
  const [initial] = useState(() =>
    edited.length ? formOfEvents(edited) : blankForm(timetable, blank),
  );
  const [changes, setChanges] = useState({});
  const form = { ...initial, ...changes };
  const changedFields = Object.keys(changes).filter(
    (key) => String(form[key]) !== String(initial[key]),
  );
  const markSaved = useLeaveGuard(changedFields.length > 0);
  const problems = formProblems(form);

  const update = useCallback((fields) => setChanges((earlier) => withFields(earlier, fields)), []);

  // The form shows the first of several events, so choosing its value again is a change to the rest.
  const forced = edited.length > 1 ? Object.keys(changes) : [];
  const toChange = (newId, overrides) =>
    changeFromForm({ form, initial, edited, forced, ...overrides }, newId);

  // The timetable as it would be after saving, for the overlap warning and the list of days.
  let previewIds = 0;
  const change = toChange(() => `preview-${previewIds++}`);
  const preview = {
    events: applyChange(timetable, change, {}).events,
    ids: [...change.add, ...change.update].map(({ id }) => id),
  };

  return {
    form,
    update,
    changedFields,
    preview,
    toChange,
    markSaved,
    canSave: Object.keys(problems).length === 0,
    // A field that is still empty is not an error until it has been touched.
    problems: {
      ...problems,
      title: 'title' in changes ? problems.title : undefined,
      days: 'days' in changes ? problems.days : undefined,
    },
  };
}
