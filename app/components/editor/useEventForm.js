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
 * The state of either editor. `edited` are the stored events that it stands for. A new event starts
 * from `{ days, startMin, endMin? }`, and `carried` is the `input` of the editor that came before.
 */
export function useEventForm(timetable, edited, { days, carried, ...times }) {
  const [blank] = useState(() => blankEvent(timetable, times));
  const [opened] = useState({ touched: {}, ticked: edited.length ? [] : days, unticked: [] });
  const [input, setInput] = useState(carried ?? opened);
  const unticked = useSelector(
    (state) => input.unticked.map((id) => selectCurrentId(state, id)),
    shallowEqual,
  );
  const deleted = useDeletedEvents(edited);
  const shown = deleted.length ? deleted : edited;
  const { events } = timetable;
  const editing = { ...input, unticked, events, edited: shown, base: shown[0] ?? blank };
  const form = formOf(editing);
  const problems = formProblems(form);

  const fields = Object.keys(input.touched);
  const markSaved = useLeaveGuard(
    (shown.length ? shown : [blank]).some((event) => differIn(event, form, fields)) ||
      String([input.ticked, unticked]) !== String([opened.ticked, []]),
  );

  function toChange(newId, followers) {
    const change = changeFromForm(editing, newId, followers);
    if (!deleted.length) return change;
    const { events: restored } = applyChange({ events: deleted }, change, {});
    return { add: restored.map((event) => ({ ...event, id: newId() })), update: [], remove: [] };
  }

  // The timetable as it would be after saving, for the overlap warning and the list of days.
  const previewIds = [];
  const change = toChange(() => `preview-${previewIds.push(null)}`);
  const preview = {
    events: applyChange(timetable, change, {}).events,
    ids: [...change.add, ...edited].map(({ id }) => id),
  };

  const update = (changed) => setInput((earlier) => ({ ...earlier, ...changed(earlier) }));
  return {
    form,
    input,
    preview,
    toChange,
    doubledDays: form.days.filter(
      (day) => !preview.events.some((event) => event.day === day && preview.ids.includes(event.id)),
    ),
    markSaved,
    isDeleted: deleted.length > 0,
    canSave: Object.keys(problems).length === 0,
    isMixed: (...names) => isMixed(editing, names),
    type: (typed) =>
      update(({ touched }) => ({ touched: afterTyping({ ...editing, touched }, typed) })),
    /** Unlike typing, choosing the value that is shown gives it to every day. */
    set: (chosen) => update(({ touched }) => ({ touched: { ...touched, ...chosen } })),
    toggleDay: (day) => update(() => afterTogglingDay(editing, day)),
    // A field that is still empty is not an error until it has been touched.
    problems: {
      ...problems,
      title: 'title' in input.touched ? problems.title : undefined,
      days: input.ticked === opened.ticked ? undefined : problems.days,
    },
  };
}
