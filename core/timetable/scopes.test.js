import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, findOccurrence, occurrencesBetween } from '../dates/index.js';
import { countingIds } from '../testing/arbitraries.js';
import { openEditor } from '../testing/editing.js';
import { applyChange } from './change.js';
import { createTimetable } from './create.js';
import { timetableSchema } from './schema.js';
import { deleteScopes, exceptionUpdate, moveScopes, saveScopes, scopesToAsk } from './scopes.js';
import { DAYS, shownDays } from './week.js';

const newId = countingIds();
const TUESDAY = '2027-01-12';
const MONDAY = '2027-01-11';
const maths = (day, more) => ({
  title: 'Maths',
  seriesId: 1,
  day,
  startMin: 540,
  endMin: 600,
  location: 'M12',
  ...more,
});
const termOf = (...events) =>
  createTimetable({ name: 'Term', events }, { newId, now: new Date(0) });

function scopesOf(timetable, steps, days = DAYS) {
  const editing = openEditor({ timetable, edited: [timetable.events[0]], date: TUESDAY }, ...steps);
  return saveScopes(editing, newId, { days });
}
const names = (scopes) => scopes.map(({ scope }) => scope);
const after = (timetable, scopes, name) =>
  applyChange(timetable, scopes.find(({ scope }) => scope === name).change, {});
const fortnight = (timetable, field) =>
  occurrencesBetween(timetable, MONDAY, '2027-01-24').map((occurrence) => occurrence[field]);

test('Save asks about the tapped date only where the timetable or the event has dates', () => {
  function split(fields, event, typed = { location: 'Lab' }) {
    const timetable = { ...termOf(maths(2, event), maths(4)), ...fields };
    const editing = openEditor({ timetable, edited: [timetable.events[0]], date: TUESDAY }, typed);
    const { asked, offered } = scopesToAsk(saveScopes(editing, newId, { days: DAYS }), editing);
    return [names(asked).join(' '), offered?.scope];
  }
  const cancelledOn = (monday) => ({ exceptions: { [monday]: { status: 'cancelled' } } });
  for (const plain of [split(), split({}, cancelledOn('2027-01-04'))]) {
    assert.deepEqual(plain, ['event series', 'date']);
  }
  for (const dated of [
    split({ until: '2027-03-26' }),
    split({ rotation: { weeks: 2, start: MONDAY } }),
    split({}, { from: MONDAY }),
    split({}, cancelledOn(MONDAY)),
  ]) {
    assert.deepEqual(dated, ['date event series', undefined]);
  }
  const recolored = split({}, {}, { location: 'Lab', color: '#000000' });
  assert.deepEqual(recolored, ['event series', undefined]);
});

test('a new room goes to one date, every Tuesday or all days', () => {
  const term = termOf(maths(2), maths(4));
  const scopes = scopesOf(term, [{ location: 'Lab' }]);
  const rooms = (name) => fortnight(after(term, scopes, name), 'location').join(' ');
  assert.deepEqual(names(scopes).map(rooms), [
    'Lab M12 M12 M12',
    'Lab M12 Lab M12',
    'Lab Lab Lab Lab',
  ]);
});

test('only answers that differ are offered', () => {
  const offered = (events, ...steps) => names(scopesOf(termOf(...events), steps));
  assert.deepEqual(offered([maths(2)]), ['event']);
  assert.deepEqual(offered([maths(2)], { color: '#000000' }), ['event']);
  assert.deepEqual(offered([maths(2)], { note: 'Test' }), ['date', 'event']);
  assert.deepEqual(offered([maths(2)], 5), ['event']);
  assert.deepEqual(offered([maths(2), maths(4)], { color: '#000000' }), ['event', 'series']);
  assert.deepEqual(offered([maths(2), maths(4, { startMin: 500 })], { endMin: 610 }), [
    'date',
    'event',
  ]);
  assert.deepEqual(offered([maths(2, { date: TUESDAY })], { note: 'Test' }), ['event']);
});

test('a swapped day moves one date within the week as it is shown', () => {
  const term = termOf(maths(2));
  const dates = (firstDay) =>
    after(term, scopesOf(term, [2, 7], shownDays(firstDay)), 'date').events[0].exceptions;
  assert.deepEqual(dates('mon'), { [MONDAY]: { date: '2027-01-17' } });
  assert.deepEqual(dates('sun'), { [MONDAY]: { date: '2027-01-10' } });
});

test('a second change to one date keeps the first, and the usual value clears it', () => {
  const term = termOf(maths(2, { exceptions: { [MONDAY]: { location: 'Lab' } } }));
  const later = after(term, scopesOf(term, [{ endMin: 630 }]), 'date');
  assert.deepEqual(later.events[0].exceptions[MONDAY], {
    location: 'Lab',
    startMin: 540,
    endMin: 630,
  });
  const back = scopesOf(term, [{ location: 'M12' }]);
  assert.deepEqual(names(back), ['event']);
  assert.equal(after(term, back, 'event').events[0].exceptions, undefined);
});

test('a change to every week also shows on the changed date that it was made from', () => {
  const exception = { location: 'Lab', startMin: 600, endMin: 660, note: 'Test' };
  const term = termOf(maths(2, { exceptions: { [MONDAY]: exception } }));
  const [event] = after(term, scopesOf(term, [{ location: 'Hall', endMin: 690 }]), 'event').events;
  assert.deepEqual([event.location, event.startMin, event.endMin], ['Hall', 600, 690]);
  assert.deepEqual(event.exceptions, { [MONDAY]: { note: 'Test' } });
});

test('cancelling and restoring keep the date’s other changes', () => {
  const term = termOf(maths(2, { exceptions: { [MONDAY]: { location: 'Lab' } } }));
  const withStatus = (timetable, status) =>
    applyChange(
      timetable,
      { update: [exceptionUpdate(timetable.events[0], TUESDAY, { status })] },
      {},
    );
  const cancelled = withStatus(term, 'cancelled');
  assert.deepEqual(fortnight(cancelled, 'cancelled'), [true, false]);
  assert.deepEqual(withStatus(cancelled, null).events, term.events);
});

test('deleting takes one date, one day or the series', () => {
  const term = termOf(maths(2), maths(4));
  const scopes = deleteScopes(term, term.events[0], TUESDAY);
  const left = (name) => fortnight(after(term, scopes, name), 'day');
  assert.deepEqual(names(scopes).map(left), [[4, 2, 4], [4, 4], []]);
});

test('however often a lesson is dragged, and with any answer, it lands where it was dropped', () => {
  const drag = fc.record({
    offset: fc.integer({ min: 0, max: 6 }),
    startMin: fc.constantFrom(480, 540, 1320),
    length: fc.constantFrom(60, 90, 480),
    answer: fc.nat(2),
  });
  const property = fc.property(fc.boolean(), fc.array(drag, { maxLength: 5 }), (isOnce, drags) => {
    let term = termOf(maths(2, isOnce && { date: TUESDAY }), maths(4, { location: 'Lab' }));
    const dragged = () =>
      findOccurrence(term, term.events[0], addDays(MONDAY, term.events[0].day - 1));
    for (const { offset, startMin, length, answer } of drags) {
      const place = { date: addDays(MONDAY, offset), startMin, endMin: startMin + length };
      const scopes = moveScopes(term, dragged(), place, newId);
      term = applyChange(term, scopes[answer % scopes.length].change, {});
      const { date, startMin: start, endMin } = dragged();
      assert.deepEqual({ date, startMin: start, endMin }, place);
      assert.equal(timetableSchema.safeParse(term).error, undefined);
      assert.equal(term.events.length, 2);
    }
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});

test('a swapped day keeps a moved date in the week that it was moved to', () => {
  const term = termOf(maths(2, { exceptions: { [MONDAY]: { date: '2027-01-22' } } }));
  assert.deepEqual(fortnight(after(term, scopesOf(term, [2, 6]), 'date'), 'date'), [
    '2027-01-19',
    '2027-01-23',
  ]);
});
