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
const correction = (type, input) =>
  fc.record({ type: fc.constant(type), seed: fc.nat(), ...input });
const anyCorrection = fc.oneof(
  correction('check', { checked: flag }),
  correction('replace', { eventId: fc.option(fc.nat(12).map((number) => `own-${number}`)) }),
  correction('setFields', { fields }),
  correction('correct', { fields, wholeSubject: flag, wholePeriod: flag }),
  correction('settle', { doubts: fc.constant(['title', 'night']) }),
  correction('confirm', { title, seen: fc.constant({ 'row-0': ['title'] }) }),
  correction('addRow', { fields, timetable: fc.constant(0) }),
  correction('addPhoto', { rows: readRows, photoId: fc.constant('photo-2') }),
  correction('shiftDays', { days: fc.constantFrom(-1, 1) }),
  correction('shiftTimes', { minutes: fc.constantFrom(-720, 720) }),
  correction('toAfternoon'),
  correction('joinDoubles'),
  correction('setBells', { bells: fc.constantFrom(...Object.values(BELL_PATTERNS)) }),
  correction('setLength', { minutes: fc.integer({ min: 1, max: 240 }) }),
  correction('setTarget', { target: fc.constantFrom('new', 'active') }),
);

/** Points a correction at rows that the draft has at that moment. */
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
const anyCorrections = fc.array(anyCorrection, { maxLength: 15 });
const run = (draft, corrections) =>
  corrections.reduce(
    (history, next) => addCorrection(history, aimed(next, history.draft)),
    startHistory(draft),
  );
const lessons = (events, keys) => events.map((event) => JSON.stringify(pick(event, keys))).sort();

test('after any corrections, Save writes exactly the checked rows, and all are valid', () => {
  const property = fc.property(anyCase, anyCorrections, ([first, own], corrections) => {
    const device = deviceWith(own);
    let history = run(first, corrections);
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
        checked.filter((e) => !e.replaces).map((e) => e.lesson),
        EVENT_FIELDS,
      ),
    );
    for (const event of saved) eventSchema.parse(pick(event, EVENT_FIELDS));
  });
  fc.assert(property, SEEDED);
});

test('undoing everything gives back the first draft, and redoing it the last', () => {
  const property = fc.property(anyCase, anyCorrections, ([first], corrections) => {
    const untouched = JSON.stringify(first);
    const last = run(first, corrections);
    const undone = corrections.reduce(undoCorrection, last);
    assert.equal(JSON.stringify(undone.draft), untouched);
    assert.deepEqual(corrections.reduce(redoCorrection, undone), last);
  });
  fc.assert(property, SEEDED);
});

test('without Replace, no import changes or removes an event that is there', () => {
  const property = fc.property(anyCase, anyCorrections, ([first, own], corrections) => {
    const device = deviceWith(own);
    const { draft } = run(
      first,
      corrections.filter(({ type }) => type !== 'replace'),
    );
    if (previewDraft(draft, device).blocker) return;
    const { events } = applyChange(device.active, saving(draft, device).change ?? {}, {});
    assert.deepEqual(events.slice(0, own.events.length), device.active.events);
  });
  fc.assert(property, SEEDED);
});
