import { groupBy, pick } from '../collections.js';
import { CodedError } from '../errors.js';
import { subjectKey } from '../text.js';
import { copyEvents, createTimetable } from '../timetable/create.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, eventSchema } from '../timetable/schema.js';
import { keepingLead, restoredSwitches } from './backup.js';
import { previewDraft } from './preview.js';

function toEvent(row, source) {
  const subject = `subject ${subjectKey(row.title)}`;
  // A photo has no series of its own, and nor has a row added by hand.
  const seriesId = source === 'photo' || row.series === undefined ? subject : row.series;
  return { ...pick(eventSchema.parse(row), EVENT_FIELDS), seriesId };
}

/** A replaced event moves, and keeps the title, colour, note and reminder that its owner gave it. */
const toUpdate = ({ row, event }) => ({
  id: event.id,
  ...pick(row, ['day', 'startMin', 'endMin']),
  location: row.location || event.location,
});

/** A file or code may be a friend's, so it does not take the place of a week that has lessons. */
function timetableToShow(saved, { source }, backup, { active }) {
  const first = saved.find(({ wasActive }) => wasActive) ?? saved[0];
  return source === 'photo' || backup?.restores || !active?.events.length ? first.id : active.id;
}

/**
 * What Save does: its `edit`, the reminder `settings` that a backup brings, the counts to report,
 * and as `unseen` a saved timetable `{ id, name }` that is not put on screen. Throws, and so
 * writes nothing, while anything blocks it.
 */
export function planSave(draft, device, { newId, now }) {
  const { blocker, entries, included, target, backup, counts } = previewDraft(draft, device);
  if (blocker) throw new CodedError(blocker);
  const checked = entries.filter((entry) => entry.checked);
  const update = checked.filter(({ replaces }) => replaces).map(toUpdate);
  const added = new Set(checked.filter(({ replaces }) => !replaces).map(({ row }) => row));
  const rowsOf = groupBy(
    draft.rows.filter((row) => added.has(row)),
    ({ timetable }) => timetable,
  );

  const edit = { create: [], changes: {} };
  const saved = included.map((index, place) => {
    const offered = draft.timetables[index];
    const fields = pick(offered, TIMETABLE_FIELDS);
    const rows = rowsOf.get(index) ?? [];
    const events = rows.map((row) => keepingLead(toEvent(row, draft.source), backup));
    if (!target || place > 0) {
      edit.create.push(createTimetable({ ...fields, events }, { newId, now }));
      return { ...offered, id: edit.create.at(-1).id };
    }
    const becomesIt = target === device.starter && draft.source !== 'photo';
    const add = copyEvents(events, newId);
    edit.changes[target.id] = { fields: becomesIt ? fields : undefined, add, update };
    return becomesIt ? { ...offered, id: target.id } : pick(target, ['id', 'name']);
  });
  edit.activate = timetableToShow(saved, draft, backup, device);

  const restored = saved.filter((timetable) => 'reminds' in timetable);
  return {
    edit,
    settings: backup && {
      ...(backup.restores && backup.differing),
      timetableSwitches: restoredSwitches(restored, edit.activate),
    },
    unseen: saved.some(({ id }) => id === edit.activate) ? null : pick(saved[0], ['id', 'name']),
    added: added.size,
    replaced: update.length,
    skipped: counts.skipped,
  };
}
