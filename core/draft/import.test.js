import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingIds } from '../testing/arbitraries.js';
import { NEW_INSTALL, deviceWith, edited, entriesOf, sampleTimetable } from '../testing/drafts.js';
import { createDraft } from './create.js';
import { previewDraft } from './preview.js';
import { planSave } from './save.js';

const school = sampleTimetable('school-en-35');
const draftOf = (...timetables) => createDraft({ source: 'file', timetables });
const lesson = (title, day, startMin, rest) => ({
  title,
  day,
  startMin,
  endMin: startMin + 60,
  location: '',
  ...rest,
});

test('a new install fills its empty timetable, under new ids and with series kept', () => {
  const { change, create } = planSave(draftOf(school), NEW_INSTALL, countingIds());
  assert.deepEqual(create, []);
  assert.equal(change.fields.name, school.name);
  const seriesShape = (events) =>
    events.map((e) => events.findIndex((o) => o.seriesId === e.seriesId));
  assert.deepEqual(seriesShape(change.add), seriesShape(school.events));
  assert.ok(change.add.every(({ id, seriesId }) => /^id-/.test(id) && /^id-/.test(seriesId)));
});

test('the same events again are already there, and unchecked', () => {
  const preview = previewDraft(draftOf(school), deviceWith(school));
  assert.equal(preview.target, 'active');
  assert.equal(preview.blocker, 'nothingChecked');
  assert.ok(preview.entries.every(({ kind, checked }) => kind === 'same' && !checked));
});

test('an updated code replaces what moved, with no clash between two swapped lessons', () => {
  const [a, b, c, ...rest] = school.events;
  const timeOf = ({ day, startMin, endMin }) => ({ day, startMin, endMin });
  const events = [
    { ...a, ...timeOf(b) },
    { ...b, ...timeOf(a) },
    { ...c, location: 'Hall' },
  ];
  const draft = draftOf({ ...school, events: [...events, ...rest] });
  const device = deviceWith(school);
  assert.deepEqual(previewDraft(draft, device).counts, {
    ready: 3,
    check: 0,
    fix: 0,
    waiting: 0,
    skipped: 32,
  });
  const { change, replaced } = planSave(draft, device, countingIds());
  assert.equal(replaced, 3);
  assert.deepEqual(change.add, []);
  assert.equal(change.fields, undefined);
});

test("a friend's timetable is new by default, and moves nothing when added to one's own", () => {
  const device = deviceWith({
    name: 'Mine',
    events: [lesson('Maths', 1, 540), lesson('Art', 2, 540)],
  });
  const draft = draftOf({ name: 'Hers', events: [lesson('Maths', 3, 540), lesson('PE', 2, 570)] });
  assert.equal(previewDraft(draft, device).target, 'new');
  const [maths, pe] = entriesOf(edited(draft, { type: 'setTarget', target: 'active' }), device);
  assert.deepEqual([maths.kind, maths.replaces], ['changed', false]);
  assert.deepEqual([pe.doubts, pe.clash.title], [['clash'], 'Art']);
});

test('a backup leaves out deleted timetables, and starts with as many as fit', () => {
  const named = (name, deleted) => ({ name, deleted, events: [lesson(name, 1, 540)] });
  const draft = draftOf(named('Gone', true), named('A'), named('B'), named('C'));
  const plan = planSave(draft, NEW_INSTALL, countingIds());
  assert.deepEqual([plan.change.fields.name, ...plan.create.map(({ name }) => name)], ['A', 'B']);

  const all = edited(draft, { type: 'setTimetable', index: 2, fields: { included: true } });
  assert.equal(previewDraft(all, NEW_INSTALL).needsPurchase, true);
  assert.equal(
    previewDraft(draft, { ...NEW_INSTALL, timetablesLeft: Infinity }).included.length,
    3,
  );
});

test('an import that would pass 2,000 events in a timetable is blocked', () => {
  const many = (title, length) => Array.from({ length }, (_, at) => lesson(title, 1, at % 1000));
  const device = deviceWith({ name: 'Full', events: many('Old', 1999) });
  const blockerFor = (count) => {
    const draft = draftOf({ name: 'More', events: many('New', count) });
    return previewDraft({ ...draft, target: 'active' }, device).blocker;
  };
  assert.deepEqual([blockerFor(1), blockerFor(2)], [null, 'tooManyEvents']);
});
