import { readFileSync } from 'node:fs';
import { createDraft } from '../draft/create.js';
import { correctDraft } from '../draft/corrections.js';
import { previewDraft } from '../draft/preview.js';
import { appendReading } from '../draft/reading.js';
import { planSave } from '../draft/save.js';
import { createTimetable } from '../timetable/create.js';
import { readExport } from '../timetable/exportFile.js';
import { countingIds } from './arbitraries.js';

export const sampleTimetable = (name) =>
  readExport(readFileSync(new URL(`../../fixtures/exports/${name}.json`, import.meta.url), 'utf8'))
    .timetables[0];

const SETTINGS = { defaultReminderMin: 10, quietDuringEvents: false, summaryMin: null };

/** A device with saved copies of `timetables`, of which the first is active. */
export function deviceWith(...timetables) {
  const context = { newId: countingIds('own'), now: new Date(0) };
  const saved = timetables.map((timetable) => createTimetable(timetable, context));
  return {
    timetables: saved,
    active: saved[0],
    today: '2027-01-04',
    timetablesLeft: 1,
    reminderSettings: SETTINGS,
  };
}

const installed = deviceWith({ name: 'My timetable' });
export const NEW_INSTALL = { ...installed, starter: installed.active };

/** `planSave`, with the target's `change` and the timetables to `create` at hand. */
export function saving(draft, device = NEW_INSTALL) {
  const plan = planSave(draft, device, { newId: countingIds(), now: new Date(0) });
  return { ...plan, create: plan.edit.create, change: Object.values(plan.edit.changes)[0] };
}

export const read = (title, day, start, end, extra) => ({ title, day, start, end, ...extra });

export const photoDraft = (rows, page) =>
  appendReading(createDraft({ source: 'photo', timetables: [{ name: 'Photo' }] }), {
    rows,
    photoId: 'photo-1',
    ...page,
  });

export const corrected = (draft, ...corrections) => corrections.reduce(correctDraft, draft);

export const entriesOf = (draft, device = NEW_INSTALL) => {
  const byId = new Map(previewDraft(draft, device).entries.map((entry) => [entry.row.id, entry]));
  return draft.rows.map(({ id }) => byId.get(id));
};
