import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NEW_INSTALL,
  deviceWith,
  corrected,
  entriesOf,
  sampleTimetable,
  saving,
} from '../testing/drafts.js';
import { createDraft } from './create.js';
import { previewDraft } from './preview.js';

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
  const { change, create } = saving(draftOf(school), NEW_INSTALL);
  assert.deepEqual(create, []);
  assert.equal(change.fields.name, school.name);
  const seriesShape = (events) =>
    events.map((e) => events.findIndex((o) => o.seriesId === e.seriesId));
  assert.deepEqual(seriesShape(change.add), seriesShape(school.events));
  assert.ok(change.add.every(({ id, seriesId }) => /^id-/.test(id) && /^id-/.test(seriesId)));
});

const intoActive = (draft) => corrected(draft, { type: 'setTarget', target: 'active' });
const against = (events, row) =>
  entriesOf(
    intoActive(draftOf({ name: 'New', events: [row] })),
    deviceWith({ name: 'Mine', events }),
  )[0];

test('the same events again are already there and unchecked, and say so when checked', () => {
  const [draft, device] = [intoActive(draftOf(school)), deviceWith(school)];
  const preview = previewDraft(draft, device);
  assert.equal(preview.blocker, 'nothingChecked');
  assert.ok(preview.entries.every(({ kind, checked }) => kind === 'same' && !checked));

  const ids = preview.subjects[0].entries.map(({ row }) => row.id);
  const ticked = previewDraft(corrected(draft, { type: 'check', ids, checked: true }), device);
  assert.deepEqual([ticked.counts.ready, ticked.counts.check], [0, ids.length]);
  assert.deepEqual(ticked.subjects[0].entries[0].doubts, ['double']);
});

test("a classmate's week becomes a separate copy, however alike, and one's own stays on screen", () => {
  const device = deviceWith(school);
  for (const shared of [2, 27, 35]) {
    for (const name of [school.name, 'Hers']) {
      const events = school.events.map((e, at) => (at < shared ? e : { ...e, location: 'Hall' }));
      const { edit, unseen } = saving(draftOf({ name, events }), device);
      assert.deepEqual([edit.changes, edit.activate], [{}, device.active.id]);
      assert.deepEqual([edit.create[0].events.length, unseen.id], [35, edit.create[0].id]);
    }
  }
});

test('any timetable can be the target, and one that has gone leaves the usual target', () => {
  const device = deviceWith(school, { name: 'Club' });
  const { id } = device.timetables[1];
  const draft = corrected(draftOf(school), { type: 'setTarget', target: id });
  const { edit, unseen } = saving(draft, device);
  assert.deepEqual([edit.changes[id].add.length, edit.changes[id].fields], [35, {}]);
  assert.deepEqual(unseen, { id, name: 'Club' });
  assert.equal(previewDraft(draft, deviceWith(school)).target, null);
});

test('a row that is probably there starts unchecked, and any other is added', () => {
  const mine = lesson('Physics Lec', 3, 570, { endMin: 660, location: 'PSLH 100' });
  const outcome = (changes) => {
    const { kind, checked, replaces } = against([mine], { ...mine, ...changes });
    assert.equal(replaces, false);
    return [kind, checked];
  };
  for (const location of ['PSLH100', 'pslh 100', '']) {
    assert.deepEqual(outcome({ location }), ['same', false]);
  }
  for (const changes of [{ endMin: 650 }, { title: 'Physics' }, { location: 'R2' }]) {
    assert.deepEqual(outcome(changes), ['similar', false]);
  }
  assert.deepEqual(outcome({ day: 6 }), ['elsewhere', true]);
  for (const title of ['PE', 'Chemistry Lec', '🎻'])
    assert.deepEqual(outcome({ title }), [null, true]);
  assert.equal(against([lesson('수학 A', 1, 540)], lesson('수학', 1, 540)).kind, 'similar');
});

test('Replace moves only the event that it was switched on for, with no clash in a swap', () => {
  const [a, b, c, ...rest] = school.events;
  const timeOf = ({ day, startMin, endMin }) => ({ day, startMin, endMin });
  const events = [
    { ...a, ...timeOf(b) },
    { ...b, ...timeOf(a) },
    { ...c, location: 'Hall' },
  ];
  const offered = intoActive(draftOf({ ...school, events: [...events, ...rest] }));
  const device = deviceWith(school, school);
  assert.equal(saving(offered, device).replaced, 0);

  const replacing = entriesOf(offered, device)
    .slice(0, 3)
    .map(({ row, event }) => ({ type: 'replace', ids: [row.id], eventId: event.id }));
  const draft = corrected(offered, ...replacing);
  assert.deepEqual(previewDraft(draft, device).counts, {
    ready: 3,
    check: 0,
    fix: 0,
    waiting: 0,
    skipped: 32,
  });
  const { change, replaced } = saving(draft, device);
  assert.equal(replaced, 3);
  assert.deepEqual(change.add, []);
  assert.deepEqual(change.fields, {});
  assert.equal(saving({ ...draft, target: device.timetables[1].id }, device).replaced, 0);
});

test("a friend's timetable moves nothing when added to one's own", () => {
  const device = deviceWith({
    name: 'Mine',
    events: [lesson('Maths', 1, 540), lesson('Art', 2, 540)],
  });
  const draft = draftOf({ name: 'Hers', events: [lesson('Maths', 3, 540), lesson('PE', 2, 570)] });
  const [maths, pe] = entriesOf(intoActive(draft), device);
  assert.deepEqual([maths.kind, maths.replaces], ['elsewhere', false]);
  assert.deepEqual([pe.doubts, pe.clash.title], [['clash'], 'Art']);
});

test('a backup leaves out deleted timetables, and starts with as many as fit', () => {
  const named = (name, deleted) => ({ name, deleted, events: [lesson(name, 1, 540)] });
  const draft = draftOf(named('Gone', true), named('A'), named('B'), named('C'));
  const plan = saving(draft, NEW_INSTALL);
  assert.deepEqual([plan.change.fields.name, ...plan.create.map(({ name }) => name)], ['A', 'B']);

  const all = corrected(draft, { type: 'setTimetable', index: 2, fields: { included: true } });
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
