import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, datesBetween, occurrencesBetween } from '../dates/index.js';
import { countingIds } from '../testing/arbitraries.js';
import { openEditor } from '../testing/editing.js';
import { applyChange } from './change.js';
import { clashesWith } from './clashes.js';
import { createTimetable } from './create.js';
import { formProblems } from './eventForm.js';
import { changeFromForm } from './formChange.js';
import { plannedWeeks, repeatKindOf, weeksToChooseFrom } from './repeats.js';
import { timetableSchema } from './schema.js';
import { joinNightsChange } from './splitNights.js';
import { hiddenLessons, keepWeekChange } from './termForm.js';

const newId = countingIds();
const TERM = { from: '2027-01-06', until: '2027-03-26' };
const AB = { weeks: 2, start: '2027-01-04', skipsHolidays: true };
const lesson = (title, day, more) => ({ title, day, startMin: 540, endMin: 600, ...more });
const timetableOf = (fields, ...events) =>
  createTimetable({ name: 'Term', ...fields, events }, { newId, now: new Date(0) });
const save = (editing) => applyChange(editing.timetable, changeFromForm(editing, newId), {});
const datesOf = (timetable, until = '2027-12-31') =>
  occurrencesBetween(timetable, '2026-12-01', until).map(({ date }) => date);

test('a lesson happens in exactly the chosen weeks, and the editor shows them again', () => {
  const empty = timetableOf(TERM);
  const mondays = weeksToChooseFrom(empty, {}, '2027-02-01');
  assert.deepEqual([mondays[0], mondays.at(-1)], ['2027-01-04', '2027-03-22']);
  const choices = fc.array(fc.subarray(mondays, { minLength: 1 }), { minLength: 1, maxLength: 3 });
  const property = fc.property(choices, (answers) => {
    let timetable = timetableOf(TERM, lesson('Lab', 4));
    for (const chosenWeeks of answers) {
      const repeat = { kind: 'chosen', chosenWeeks };
      timetable = save(openEditor({ timetable, edited: timetable.events, repeat }));
      assert.deepEqual(
        datesOf(timetable),
        chosenWeeks.map((monday) => addDays(monday, 3)),
      );
      assert.deepEqual(plannedWeeks(timetable, timetable.events[0], mondays), chosenWeeks);
    }
  });
  fc.assert(property, { seed: 4 });
});

test('another day shares the chosen weeks, and "Every week" brings the gaps back', () => {
  const exceptions = { '2027-01-18': { status: 'removed' }, '2027-01-25': { status: 'cancelled' } };
  const range = { from: '2027-01-11', until: '2027-01-31' };
  const timetable = timetableOf(TERM, lesson('Lab', 4, { ...range, exceptions }));
  const edited = timetable.events;
  assert.equal(repeatKindOf(edited[0], timetable), 'chosen');
  assert.deepEqual(save(openEditor({ timetable, edited }, 5)).events[1].exceptions, {
    '2027-01-18': { status: 'removed' },
  });
  const repeat = { kind: 'every', bringsWeeksBack: true };
  const weekly = save(openEditor({ timetable, edited, repeat }, { from: null, until: null }));
  assert.equal(datesOf(weekly).length, 12);
  assert.deepEqual(weekly.events[0].exceptions, { '2027-01-25': { status: 'cancelled' } });
});

test('a one-off is one event, whatever days were ticked before', () => {
  const timetable = timetableOf(TERM);
  const saved = save(openEditor({ timetable }, 1, 3, { title: 'Dentist', date: '2027-04-02' }));
  assert.deepEqual(datesOf(saved), ['2027-04-02']);
  assert.equal(saved.events[0].day, 5);
});

test('dates that run backwards or leave the term are refused by name, unless they were stored', () => {
  const timetable = timetableOf(TERM, lesson('Lab', 4, { from: '2026-09-01' }));
  const problems = (fields) =>
    formProblems(openEditor({ timetable, edited: timetable.events }, fields));
  assert.deepEqual(problems({ note: 'Goggles' }), {});
  assert.deepEqual(problems({ from: '2027-02-01', until: '2027-01-20' }), { until: 'backwards' });
  assert.deepEqual(problems({ until: '2027-04-01' }), { until: 'outsideTerm' });
  assert.deepEqual(problems({ until: '2027-04-01', allYear: true }), {});
  assert.deepEqual(problems({ date: '2027-02-30' }), { date: 'notDate' });
  assert.deepEqual(problems({ endMin: 1981 }), { endMin: 'longerThanADay' });
});

test('any rota falls on its days, in any timetable', () => {
  const holidays = { a: { name: '', from: '2027-02-15', until: '2027-02-19' } };
  const property = fc.property(
    fc.integer({ min: 1, max: 14 }),
    fc.integer({ min: 1, max: 14 }),
    fc.nat(13),
    fc.constantFrom({}, { ...TERM, holidays, rotation: AB }, { rotation: { ...AB, weeks: 8 } }),
    (on, off, offset, fields) => {
      const rota = { on, off, from: addDays('2027-01-04', offset), until: '2027-08-31' };
      const repeat = { kind: 'rota', rota };
      const night = { title: 'Night', startMin: 1320, endMin: 1800 };
      const saved = save(openEditor({ timetable: timetableOf(fields), repeat }, night));
      const wanted = datesBetween(rota.from, rota.until).filter((_, day) => day % (on + off) < on);
      assert.deepEqual(datesOf(saved), wanted);
      assert.equal(timetableSchema.safeParse(saved).error, undefined);
      if (fields.rotation) assert.deepEqual(saved.rotation, fields.rotation);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 200 });
});

test('four on, four off needs no last day, unless the rotation is taken', () => {
  const repeat = { kind: 'rota', rota: { on: 4, off: 4, from: '2027-01-06' } };
  const open = (fields) => openEditor({ timetable: timetableOf(fields), repeat }, { title: 'Day' });
  const saved = save(open({}));
  assert.deepEqual([saved.rotation.weeks, saved.events.length], [8, 7]);
  assert.deepEqual(formProblems(open({ rotation: AB })), { until: 'required' });
});

test('only lessons that really meet clash', () => {
  const clashes = (...events) => {
    const timetable = timetableOf({ ...TERM, rotation: AB }, ...events);
    return clashesWith(timetable, [timetable.events[0].id], TERM.from).map(
      ({ occurrence }) => occurrence.date,
    );
  };
  const weekB = lesson('Art', 2, { weeks: [2] });
  assert.deepEqual(clashes(weekB, lesson('Music', 2, { weeks: [1] })), []);
  assert.deepEqual(clashes(weekB, lesson('Dentist', 2, { date: '2027-01-26' })), ['2027-01-26']);
  const moved = lesson('Music', 5, { exceptions: { '2027-01-11': { date: '2027-01-12' } } });
  assert.deepEqual(clashes(weekB, moved), ['2027-01-12']);
  const night = lesson('Night', 7, { startMin: 1320, endMin: 2000 });
  assert.deepEqual(clashes(night, lesson('Maths', 1)), ['2027-01-11']);
});

test('a shorter term or rotation says how many lessons it hides', () => {
  const rotation = { ...AB, weeks: 3 };
  const before = timetableOf(
    { ...TERM, rotation },
    lesson('Maths', 1),
    lesson('Art', 2, { weeks: [3] }),
    lesson('Job', 6, { allYear: true }),
  );
  const hidden = (fields) => hiddenLessons(before, { ...before, ...fields });
  assert.deepEqual(hidden({ until: '2027-03-12' }), { byTerm: 3, byRotation: 0 });
  assert.deepEqual(hidden({ rotation: AB }), { byTerm: 0, byRotation: 1 });
  assert.deepEqual(hidden({ until: '2027-07-01' }), { byTerm: 0, byRotation: 0 });
});

test('removing the rotation keeps the week that was chosen', () => {
  const events = [
    lesson('Maths', 1),
    lesson('Art', 2, { weeks: [1] }),
    lesson('Music', 2, { weeks: [2] }),
  ];
  const timetable = timetableOf({ rotation: AB }, ...events);
  const kept = (week) =>
    applyChange(timetable, keepWeekChange(timetable, week), {}).events.map(
      ({ title, weeks }) => weeks ?? title,
    );
  assert.deepEqual(kept(2), ['Maths', 'Music']);
  assert.deepEqual(kept('all'), ['Maths', 'Art', 'Music']);
});

test('the halves that 0.1.1 stored can be joined, from either half and across Sunday', () => {
  const evening = (day) => lesson('Night', day, { startMin: 1320, endMin: 1440 });
  const morning = (day) =>
    lesson('Night', day, { startMin: 0, endMin: 360, reminderMode: 'off', note: 'Handover' });
  const rota = timetableOf({}, evening(6), evening(7), morning(7), morning(1), evening(3));
  const { events } = applyChange(rota, joinNightsChange(rota, rota.events[3]), {});
  assert.deepEqual(
    events.map(({ day, endMin, note, reminderMode }) => [day, endMin, note, reminderMode]),
    [
      [6, 1800, 'Handover', 'default'],
      [7, 1800, 'Handover', 'default'],
      [3, 1440, '', 'default'],
    ],
  );
  assert.equal(joinNightsChange(rota, rota.events[4]), null);
});
