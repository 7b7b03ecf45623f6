import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { occurrencesBetween } from '../dates/occurrences.js';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDatedTimetable } from '../testing/datedArbitraries.js';
import {
  NEW_INSTALL,
  corrected,
  deviceWith,
  entriesOf,
  photoDraft,
  read,
  sampleTimetable,
  saving,
} from '../testing/drafts.js';
import { applyChange } from '../timetable/change.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, timetableSchema } from '../timetable/schema.js';
import { createDraft } from './create.js';
import { previewDraft } from './preview.js';

const draftOf = (timetable) => createDraft({ source: 'file', timetables: [timetable] });
const intoActive = (timetable) => ({ ...draftOf(timetable), target: 'active' });
const maths = (rest) => ({
  title: 'Maths',
  day: 1,
  startMin: 540,
  endMin: 600,
  location: '',
  ...rest,
});
const fortnight = (start) => ({ weeks: 2, start, skipsHolidays: false });
const savedInto = (draft, device) => applyChange(device.active, saving(draft, device).change, {});
const contentOf = (timetable) => ({
  ...pick(timetable, TIMETABLE_FIELDS),
  events: timetable.events.map((event) => pick(event, EVENT_FIELDS)),
});
const yearOf = (timetable, events = timetable.events) =>
  occurrencesBetween({ ...timetable, events }, '2027-01-04', '2028-01-02')
    .map((each) => JSON.stringify(pick(each, ['date', 'startMin', 'endMin', 'title', 'cancelled'])))
    .sort();

test('every field of a dated timetable reaches a new timetable, and the starter', () => {
  const property = fc.property(anyDatedTimetable, (dated) => {
    const expected = contentOf(timetableSchema.parse(dated));
    const draft = draftOf(timetableSchema.parse(dated));
    assert.deepEqual(contentOf(savedInto(draft, NEW_INSTALL)), expected);
    assert.deepEqual(contentOf(saving(draft, deviceWith({ name: 'Mine' })).create[0]), expected);
  });
  fc.assert(property, SEEDED);
});

test('into any other term and rotation, no lesson of either timetable changes its dates', () => {
  let refused = 0;
  let saved = 0;
  const property = fc.property(anyDatedTimetable, anyDatedTimetable, (offered, own) => {
    const device = deviceWith(own);
    const entries = entriesOf(intoActive(offered), device);
    const fitting = entries.filter(({ errors }) => !errors.length).map(({ row }) => row.id);
    refused += entries.length - fitting.length;
    saved += fitting.length;
    if (!fitting.length || !previewDraft(intoActive(offered), device).dates.keepsOwn) return;
    const draft = corrected(
      intoActive(offered),
      { type: 'check', ids: entries.map(({ row }) => row.id), checked: false },
      { type: 'check', ids: fitting, checked: true },
    );
    const after = savedInto(draft, device);
    timetableSchema.parse(after);
    const [kept, added] = [
      after.events.slice(0, own.events.length),
      after.events.slice(own.events.length),
    ];
    assert.deepEqual(yearOf(after, kept), yearOf(own));
    const taken = offered.events.filter((_, at) => fitting.includes(`row-${at}`));
    assert.deepEqual(yearOf(after, added), yearOf(offered, taken));
  });
  fc.assert(property, SEEDED);
  assert.ok(refused < saved / 10, `${refused} refused, ${saved} saved`);
});

test('a fortnight that is named the other way round swaps its letter, unless told to follow', () => {
  const device = deviceWith({ name: 'Mine', rotation: fortnight('2027-01-04') });
  const draft = intoActive({
    name: 'Hers',
    rotation: fortnight('2027-01-11'),
    events: [maths({ weeks: [1] })],
  });
  assert.deepEqual(savedInto(draft, device).events[0].weeks, [2]);
  const following = corrected(draft, { type: 'keepDates', keeps: false });
  assert.deepEqual(savedInto(following, device).events[0].weeks, [1]);
});

test('an endless fortnight is refused by a three-week rotation, and a plain week joins the term', () => {
  const own = {
    name: 'Mine',
    from: '2027-01-04',
    rotation: { ...fortnight('2027-01-04'), weeks: 3 },
  };
  const device = deviceWith(own);
  const draft = intoActive({
    name: 'Hers',
    rotation: fortnight('2027-01-04'),
    events: [maths({ weeks: [1] })],
  });
  assert.deepEqual(entriesOf(draft, device)[0].errors, ['otherRotation']);
  const [plain] = savedInto(
    intoActive({ name: 'Plain', events: [maths({ weeks: [2] })] }),
    device,
  ).events;
  assert.deepEqual(pick(plain, ['weeks', 'from', 'allYear', 'exceptions']), {});
});

test('weeks A and B, two quarters and two dates neither clash nor pair in one place', () => {
  const rotation = fortnight('2027-01-04');
  for (const [mine, hers] of [
    [{ weeks: [1] }, { weeks: [2] }],
    [{ until: '2027-02-28' }, { from: '2027-03-01' }],
    [{ date: '2027-01-11' }, { date: '2027-01-18' }],
  ]) {
    const device = deviceWith({ name: 'Mine', rotation, events: [maths(mine)] });
    const outcome = (row) => {
      const [{ kind, state }] = entriesOf(
        intoActive({ name: 'Hers', rotation, events: [row] }),
        device,
      );
      return [kind, state];
    };
    assert.deepEqual(outcome(maths(hers)), [null, 'ready']);
    assert.deepEqual(outcome(maths(mine)), ['same', 'skipped']);
    assert.deepEqual(outcome(maths({ ...mine, teacher: 'New' })), ['similar', 'skipped']);
    assert.deepEqual(outcome(maths({ ...mine, title: 'Art' })), [null, 'check']);
  }
});

test('a dated year imported into itself is all there', () => {
  const year = sampleTimetable('school-ab-dated');
  const { entries, dates } = previewDraft(intoActive(year), deviceWith(year));
  assert.deepEqual(
    [dates.differ, new Set(entries.map(({ kind }) => kind))],
    [false, new Set(['same'])],
  );
});

test('a night clashes with the next morning, and 22:00–6:00 in a photo becomes one', () => {
  const device = deviceWith({ name: 'Mine', events: [maths({ startMin: 300 })] });
  const draft = { ...photoDraft([read('Shift', 7, '22:00', '06:00')]), target: 'active' };
  assert.deepEqual(entriesOf(draft, device)[0].errors, ['time.endBeforeStart']);
  const [night] = entriesOf(corrected(draft, { type: 'toNextDay', ids: ['row-0'] }), device);
  assert.deepEqual([night.row.endMin, night.errors, night.clash.title], [1800, [], 'Maths']);
});

test('a one-off takes its date along to another day', () => {
  const draft = draftOf({ name: 'Once', events: [maths({ day: 7, date: '2027-01-10' })] });
  const dateAfter = (correction) => saving(corrected(draft, correction)).change.add[0].date;
  assert.equal(dateAfter({ type: 'shiftDays', ids: ['row-0'], days: 1 }), '2027-01-11');
  assert.equal(dateAfter({ type: 'correct', id: 'row-0', fields: { day: 5 } }), '2027-01-08');
});
