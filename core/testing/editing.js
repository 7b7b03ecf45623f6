import { afterTogglingDay, afterTyping, blankEvent } from '../timetable/eventForm.js';
import { valuesOn } from '../timetable/scopes.js';

/** An editor on `edited` after `steps`, each of which is fields to type or a day to tap. */
export function openEditor({ timetable, edited = [], date, repeat }, ...steps) {
  const base = edited.length ? valuesOn(edited[0], date) : blankEvent(timetable, { startMin: 480 });
  const opened = { timetable, edited, base, date, repeat, touched: {}, ticked: [], unticked: [] };
  return steps.reduce(
    (editing, step) =>
      typeof step === 'number'
        ? { ...editing, ...afterTogglingDay(editing, step) }
        : { ...editing, touched: afterTyping(editing, step) },
    opened,
  );
}
