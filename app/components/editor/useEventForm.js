import {
  afterTogglingDay,
  afterTyping,
  applyChange,
  blankEvent,
  changeFromForm,
  differIn,
  formOf,
  formProblems,
  isMixed,
  valuesOn,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCurrentId } from '../../store/family/selectors';
import { useLeaveGuard } from '../common/useLeaveGuard';

/** The events as they were last seen, once another member or tab has deleted them all. */
function useDeletedEvents(edited) {
  const [seen, setSeen] = useState(edited);
  if (edited.length && !shallowEqual(edited, seen)) setSeen(edited);
  return edited.length ? [] : seen;
}

/**
 * The state of either editor. `edited` are the stored events that it stands for, and `date` is the
 * one that was tapped. A new event starts from `{ days, startMin?, endMin? }`. `carried` is the
 * `input` of the editor that came before.
 */
export function useEventForm(timetable, edited, { days, date, carried, ...times }) {
  const [blank] = useState(() => blankEvent(timetable, { days, ...times }));
  const [opened] = useState({ touched: {}, ticked: edited.length ? [] : days, unticked: [] });
  const [input, setInput] = useState(carried ?? opened);
  const unticked = useSelector(
    (state) => input.unticked.map((id) => selectCurrentId(state, id)),
    shallowEqual,
  );
  const deleted = useDeletedEvents(edited);
  const shown = deleted.length ? deleted : edited;
  const base = shown.length ? valuesOn(shown[0], date) : blank;
  const editing = { ...input, unticked, timetable, edited: shown, base, date };
  const form = formOf(editing);
  const problems = formProblems(editing);

  const hasChanges =
    [base, ...shown.slice(1)].some((event) => differIn(event, form, Object.keys(input.touched))) ||
    String([input.ticked, unticked]) !== String([opened.ticked, []]) ||
    Boolean(input.repeat);
  const markSaved = useLeaveGuard(hasChanges);

  function toChange(newId) {
    const change = changeFromForm(editing, newId);
    if (!deleted.length) return change;
    const { events } = applyChange({ events: deleted }, change, {});
    return { fields: change.fields, add: events.map((event) => ({ ...event, id: newId() })) };
  }

  // The timetable as it would be after saving, for the overlap warning and the list of days.
  const previewIds = [];
  const change = toChange(() => `preview-${previewIds.push(null)}`);
  const preview = {
    timetable: applyChange(timetable, change, {}),
    ids: [...change.add, ...edited].map(({ id }) => id),
  };

  const update = (changed) => setInput((earlier) => ({ ...earlier, ...changed(earlier) }));
  return {
    editing,
    form,
    input,
    preview,
    hasChanges,
    toChange,
    markSaved,
    isDeleted: deleted.length > 0,
    canSave: Object.keys(problems).length === 0,
    isMixed: (...names) => isMixed(editing, names),
    type: (typed) =>
      update(({ touched }) => ({ touched: afterTyping({ ...editing, touched }, typed) })),
    /** Unlike typing, choosing the value that is shown gives it to every day. */
    set: (chosen) => update(({ touched }) => ({ touched: { ...touched, ...chosen } })),
    toggleDay: (day) => update(() => afterTogglingDay(editing, day)),
    setRepeat: (repeat) => update(() => ({ repeat })),
    // A field that is still empty is not an error until it has been touched.
    problems: {
      ...problems,
      title: 'title' in input.touched ? problems.title : undefined,
      days: input.ticked === opened.ticked ? undefined : problems.days,
    },
  };
}
