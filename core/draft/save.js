import { groupBy, pick } from '../collections.js';
import { CodedError } from '../errors.js';
import { subjectKey } from '../text.js';
import { copyEvents } from '../timetable/create.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, eventSchema } from '../timetable/schema.js';
import { previewDraft } from './preview.js';

function toEvent(row, source) {
  const subject = `subject ${subjectKey(row.title)}`;
  // A photo has no series of its own, and nor has a row added by hand.
  const seriesId = source === 'photo' || row.series === undefined ? subject : row.series;
  return { ...pick(eventSchema.parse(row), EVENT_FIELDS), seriesId };
}

/** A replaced event moves, and keeps the colour, note and reminder that its owner gave it. */
const toUpdate = ({ row, event }) => ({
  id: event.id,
  ...pick(row, ['day', 'startMin', 'endMin']),
  location: row.location || event.location,
});

/**
 * What Save writes: `change` for the active timetable (or null), and the timetables to `create`.
 * Throws, and so writes nothing, while anything blocks it.
 */
export function planSave(draft, device, newId) {
  const { blocker, entries, included, target, counts } = previewDraft(draft, device);
  if (blocker) throw new CodedError(blocker);
  const checked = entries.filter((entry) => entry.checked);
  const update = checked.filter(({ replaces }) => replaces).map(toUpdate);
  const added = new Set(checked.filter(({ replaces }) => !replaces).map(({ row }) => row));
  const rowsOf = groupBy(
    draft.rows.filter((row) => added.has(row)),
    ({ timetable }) => timetable,
  );
  const create = included.map((index) => ({
    ...pick(draft.timetables[index], TIMETABLE_FIELDS),
    events: (rowsOf.get(index) ?? []).map((row) => toEvent(row, draft.source)),
  }));

  let change = null;
  if (target === 'active') {
    const { events, ...settings } = create.shift();
    const takesSettings = device.activeIsStarter && draft.source !== 'photo';
    change = {
      fields: takesSettings ? settings : undefined,
      add: copyEvents(events, newId),
      update,
    };
  }
  return { change, create, added: added.size, replaced: update.length, skipped: counts.skipped };
}
