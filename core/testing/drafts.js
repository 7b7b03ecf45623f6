import { readFileSync } from 'node:fs';
import { appendPhotoRows, createDraft } from '../draft/create.js';
import { correctDraft } from '../draft/corrections.js';
import { previewDraft } from '../draft/preview.js';
import { createTimetable } from '../timetable/create.js';
import { readExport } from '../timetable/exportFile.js';
import { countingIds } from './arbitraries.js';

export const sampleTimetable = (name) =>
  readExport(readFileSync(new URL(`../../fixtures/exports/${name}.json`, import.meta.url), 'utf8'))
    .timetables[0];

/** A device whose active timetable is a saved copy of `timetable`. */
export const deviceWith = (timetable, overrides) => ({
  active: createTimetable(timetable, { newId: countingIds('own'), now: new Date(0) }),
  timetablesLeft: 1,
  activeIsStarter: false,
  ...overrides,
});

export const NEW_INSTALL = deviceWith({ name: 'My timetable' }, { activeIsStarter: true });

export const read = (title, day, start, end, extra) => ({ title, day, start, end, ...extra });

export const photoDraft = (rows) =>
  appendPhotoRows(createDraft({ source: 'photo', timetables: [{ name: 'Photo' }] }), {
    rows,
    photoId: 'photo-1',
  });

export const edited = (draft, ...edits) => edits.reduce(correctDraft, draft);

export const entriesOf = (draft, device = NEW_INSTALL) => {
  const byId = new Map(previewDraft(draft, device).entries.map((entry) => [entry.row.id, entry]));
  return draft.rows.map(({ id }) => byId.get(id));
};
