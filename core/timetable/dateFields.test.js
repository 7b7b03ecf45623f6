import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '../collections.js';
import { addDays } from '../dates/days.js';
import { SEEDED, countingIds } from '../testing/arbitraries.js';
import { anyDatedEvent, anyDatedTimetable } from '../testing/datedArbitraries.js';
import { sampleText } from '../testing/samples.js';
import { changesBetween, rebaseTimetable, withChanges } from './change.js';
import { createTimetable } from './create.js';
import { applyEdit } from './edit.js';
import { readExport, writeExport } from './exportFile.js';
import { fileFormatOf, groupFormatOf } from './format.js';
import { EVENT_FIELDS, LIMITS } from './schema.js';

const MATHS = { title: 'Maths', day: 2, startMin: 540, endMin: 600 };
const BREAK = { name: 'Break', from: '2027-02-15', until: '2027-02-19' };
const CANCELLED = { status: 'cancelled' };
const context = { purchased: true, newId: countingIds(), now: new Date('2027-01-06') };

const timetableOf = (fields, event) => ({ name: 'T', events: [{ ...MATHS, ...event }], ...fields });
const read = (timetable, format = 'timetable-v2') =>
  readExport(JSON.stringify({ format, timetables: [timetable] })).timetables[0];
const edited = (timetable, change) =>
  applyEdit([timetable], { changes: { [timetable.id]: change } }, context).timetables[0];

test('the released file of a two-week school timetable opens whole', () => {
  const text = sampleText('school-ab-dated');
  assert.deepEqual(readExport(text).timetables, JSON.parse(text).timetables);
});

test('any dated timetable comes back from its file the same', () => {
  const property = fc.property(anyDatedTimetable, (timetable) => {
    const [{ share, ...read }] = readExport(writeExport([timetable], context.now)).timetables;
    assert.deepEqual(read, timetable);
  });
  fc.assert(property, SEEDED);
});

for (const [fields, event, inFile, inGroup] of [
  [{}, { endMin: 1440 }, 1, 1],
  [{}, { teacher: 'Teacher' }, 1, 2],
  [{ periods: { a: { name: '1', startMin: 540, endMin: 600 } } }, {}, 1, 2],
  [{}, { endMin: 1441 }, 2, 2],
  [{ from: '2027-01-04' }, {}, 2, 2],
  [{ holidays: { a: BREAK } }, {}, 2, 2],
  [{ rotation: { weeks: 2, start: '2027-01-04' } }, {}, 2, 2],
  [{}, { weeks: [1] }, 2, 2],
  [{}, { until: '2027-01-04' }, 2, 2],
  [{}, { allYear: true }, 2, 2],
  [{}, { date: '2027-01-05' }, 2, 2],
  [{}, { exceptions: { '2027-01-04': CANCELLED } }, 2, 2],
]) {
  test(`${Object.keys({ ...fields, ...event })} needs v${inFile} in a file, v${inGroup} in a group`, () => {
    const timetable = read(timetableOf(fields, event));
    assert.equal(fileFormatOf([timetable]), `timetable-v${inFile}`);
    assert.equal(groupFormatOf(timetable), `timetable-v${inGroup}`);
  });
}

test('in a v1 file, fields named like dates are unknown fields still', () => {
  const extra = timetableOf({ from: 'my school' }, { weeks: 14, date: '2027-01-04' });
  assert.deepEqual(read(extra, 'timetable-v1'), read(timetableOf(), 'timetable-v1'));
});

test('nulls, empty values and repeats are read as the one stored form', () => {
  const event = { teacher: ' ', allYear: false, date: null, exceptions: {} };
  assert.deepEqual(read(timetableOf({ from: null, holidays: {} }, event)), read(timetableOf()));
  assert.deepEqual(read(timetableOf({}, { weeks: [2, 1, 2] })).events[0].weeks, [1, 2]);
  for (const day of [undefined, 1]) {
    assert.equal(read(timetableOf({}, { day, date: '2027-02-17' })).events[0].day, 3);
  }
});

const manyWeeks = Array.from({ length: LIMITS.exceptions + 1 }, (_, week) => [
  addDays('2027-01-04', 7 * week),
  CANCELLED,
]);

for (const [fields, event, field, problem, part] of [
  [{ from: '2027-02-30' }, {}, 'from', 'notDate'],
  [{ until: '6/1/2027' }, {}, 'until', 'notDate'],
  [{ until: '9999-12-31' }, {}, 'until', 'outOfRange'],
  [{ from: '2027-02-02', until: '2027-02-01' }, {}, 'until', 'backwards'],
  [{ holidays: { a: { ...BREAK, until: '2027-02-14' } } }, {}, 'until', 'backwards', 'holidays'],
  [{ holidays: { a: { from: '2027-02-15' } } }, {}, 'until', 'required', 'holidays'],
  [{ holidays: { constructor: BREAK } }, {}, 'constructor', 'badId', 'holidays'],
  [{ holidays: [BREAK] }, {}, 'holidays', 'invalid'],
  [{ rotation: { weeks: 13, start: '2027-01-04' } }, {}, 'weeks', 'outOfRange', 'rotation'],
  [{}, { weeks: [] }, 'weeks', 'required'],
  [{}, { date: '2027-02-29' }, 'date', 'notDate'],
  [{}, { from: '2027-02-02', until: '2027-02-01' }, 'until', 'backwards'],
  [{}, { teacher: 'x'.repeat(61) }, 'teacher', 'tooLong'],
  [{}, { exceptions: { '2027-01-05': CANCELLED } }, '2027-01-05', 'notMonday', 'exceptions'],
  [{}, { exceptions: { '2027-01-04': { startMin: 60 } } }, 'endMin', 'required', 'exceptions'],
  [{}, { exceptions: Object.fromEntries(manyWeeks) }, 'exceptions', 'tooMany'],
]) {
  test(`${field} ${problem} refuses the file and is named`, () => {
    const expected = { code: 'badField', field, problem, part };
    assert.throws(() => read(timetableOf(fields, event)), expected);
  });
}

test('a map changes key by key, and null clears a key or a field', () => {
  const timetable = createTimetable(timetableOf({ holidays: { a: BREAK } }), context);
  const two = edited(timetable, { fields: { from: '2027-01-04', holidays: { b: BREAK } } });
  assert.deepEqual(Object.keys(two.holidays), ['a', 'b']);
  const none = edited(two, { fields: { from: null, holidays: { a: null, b: null } } });
  assert.deepEqual(pick(none, ['name', 'from', 'holidays']), { name: 'T' });
});

test('the changes between two events turn one into the other', () => {
  const property = fc.property(anyDatedEvent, anyDatedEvent, (before, after) => {
    const changed = withChanges(before, changesBetween(before, after, EVENT_FIELDS) ?? {});
    assert.deepEqual(pick(changed, EVENT_FIELDS), pick(after, EVENT_FIELDS));
  });
  fc.assert(property, SEEDED);
});

test('Undo of one cancellation, and another tab’s save, leave the other cancellation', () => {
  const base = createTimetable(timetableOf(), context);
  const cancel = (monday) => ({
    update: [{ id: base.events[0].id, exceptions: { [monday]: CANCELLED } }],
  });
  const first = applyEdit([base], { changes: { [base.id]: cancel('2027-01-04') } }, context);
  const both = edited(first.timetables[0], cancel('2027-01-11'));
  const [undone] = applyEdit([both], first.undo, context).timetables;
  assert.deepEqual(undone.events[0].exceptions, { '2027-01-11': CANCELLED });
  const rebased = rebaseTimetable(base, first.timetables[0], undone);
  assert.deepEqual(rebased.events[0].exceptions, both.events[0].exceptions);
});
