import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { deviceWith, photoDraft, saving } from '../testing/drafts.js';
import { applyChange } from '../timetable/change.js';
import { EVENT_FIELDS, eventSchema } from '../timetable/schema.js';
import { toClockText } from '../timetable/week.js';
import { BELL_PATTERNS } from './bells.js';
import { createDraft } from './create.js';
import { findDoubles } from './doubles.js';
import { addCorrection, redoCorrection, startHistory, undoCorrection } from './history.js';
import { previewDraft } from './preview.js';

const title = fc.constantFrom('Maths', 'Math5', 'English', '수학', 'Lunch', '', 'x'.repeat(61));
const day = fc.integer({ min: 1, max: 7 });
const minute = fc.integer({ min: 0, max: 24 }).map((hour) => hour * 60);
const clock = fc.option(minute.map(toClockText));
const readRows = fc.array(
  fc.record({
    title,
    day: fc.option(day),
    start: clock,
    end: clock,
    period: fc.option(fc.nat(20).map((first) => [first, first + (first % 2)])),
    error: fc.option(fc.constantFrom('unreadableTime', 'unreadableDay'), { freq: 2 }),
    doubts: fc.subarray(['title', 'start']),
  }),
  { minLength: 1, maxLength: 12 },
);
const fields = fc.record({ title, day, startMin: minute, endMin: minute }, { requiredKeys: [] });
const flag = fc.boolean();
const edit = (type, input) => fc.record({ type: fc.constant(type), seed: fc.nat(), ...input });
const anyEdit = fc.oneof(
  edit('check', { checked: flag }),
  edit('replace', { eventId: fc.option(fc.nat(12).map((number) => `own-${number}`)) }),
  edit('setFields', { fields }),
  edit('correct', { fields, wholeSubject: flag, wholePeriod: flag }),
  edit('settle', { doubts: fc.constant(['title', 'night']) }),
  edit('confirm', { title, seen: fc.constant({ 'row-0': ['title'] }) }),
  edit('addRow', { fields, timetable: fc.constant(0) }),
  edit('addPhoto', { rows: readRows, photoId: fc.constant('photo-2') }),
  edit('shiftDays', { days: fc.constantFrom(-1, 1) }),
  edit('shiftTimes', { minutes: fc.constantFrom(-720, 720) }),
  edit('toAfternoon'),
  edit('joinDoubles'),
  edit('setBells', { bells: fc.constantFrom(...Object.values(BELL_PATTERNS)) }),
  edit('setLength', { minutes: fc.integer({ min: 1, max: 240 }) }),
  edit('setTarget', { target: fc.constantFrom('new', 'active') }),
);

/** Points an edit at rows that the draft has at that moment. */
const aimed = ({ seed, ...rest }, { rows }) => ({
  ...rest,
  id: rows[seed % rows.length].id,
  ids: rows.filter((_, at) => (seed >> (at % 30)) & 1).map(({ id }) => id),
  renames: [{ ids: [rows[seed % rows.length].id], title: rest.title }],
  runs: findDoubles(rows),
});

const filledTimetable = anyTimetable.filter(({ events }) => events.length);
const fileDraft = (timetable) => createDraft({ source: 'file', timetables: [timetable] });
const anyCase = fc.oneof(
  fc.tuple(readRows.map(photoDraft), anyTimetable),
  fc.tuple(filledTimetable.map(fileDraft), anyTimetable),
  filledTimetable.map((timetable) => [fileDraft(timetable), timetable]),
);
const anyEdits = fc.array(anyEdit, { maxLength: 15 });
const run = (draft, edits) =>
  edits.reduce(
    (history, next) => addCorrection(history, aimed(next, history.draft)),
    startHistory(draft),
  );
const lessons = (events, keys) => events.map((event) => JSON.stringify(pick(event, keys))).sort();

test('after any edits, Save writes exactly the checked rows, and all are valid', () => {
  const property = fc.property(anyCase, anyEdits, ([first, own], edits) => {
    const device = deviceWith(own);
    let history = run(first, edits);
    const broken = previewDraft(history.draft, device).entries.filter(
      (e) => e.checked && e.errors.length,
    );
    if (broken.length) assert.throws(() => saving(history.draft, device));
    const ids = broken.map(({ row }) => row.id);
    history = addCorrection(history, { type: 'check', ids, checked: false });

    const { entries, staying, blocker } = previewDraft(history.draft, device);
    const checked = entries.filter((entry) => entry.checked);
    if (!checked.length) return assert.equal(blocker, 'nothingChecked');
    const { change, create } = saving(history.draft, device);
    const saved = change ? applyChange(device.active, change, {}).events : create[0].events;
    const keys = ['day', 'startMin', 'endMin'];
    const expected = [...staying, ...checked.map(({ row }) => row)];
    assert.deepEqual(lessons(saved, keys), lessons(expected, keys));
    assert.deepEqual(
      lessons(change?.add ?? saved, EVENT_FIELDS),
      lessons(
        checked.filter((e) => !e.replaces).map((e) => e.row),
        EVENT_FIELDS,
      ),
    );
    for (const event of saved) eventSchema.parse(pick(event, EVENT_FIELDS));
  });
  fc.assert(property, SEEDED);
});

test('undoing everything gives back the first draft, and redoing it the last', () => {
  const property = fc.property(anyCase, anyEdits, ([first], edits) => {
    const untouched = JSON.stringify(first);
    const last = run(first, edits);
    const undone = edits.reduce(undoCorrection, last);
    assert.equal(JSON.stringify(undone.draft), untouched);
    assert.deepEqual(edits.reduce(redoCorrection, undone), last);
  });
  fc.assert(property, SEEDED);
});

test('without Replace, no import changes or removes an event that is there', () => {
  const property = fc.property(anyCase, anyEdits, ([first, own], edits) => {
    const device = deviceWith(own);
    const { draft } = run(
      first,
      edits.filter(({ type }) => type !== 'replace'),
    );
    if (previewDraft(draft, device).blocker) return;
    const { events } = applyChange(device.active, saving(draft, device).change ?? {}, {});
    assert.deepEqual(events.slice(0, own.events.length), device.active.events);
  });
  fc.assert(property, SEEDED);
});
