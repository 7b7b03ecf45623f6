import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from '../collections.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS } from '../timetable/schema.js';
import { compareWithReceived } from './compare.js';
import { choicesLeavingOut } from './copy.js';
import { LESSON_PARTS, TIMETABLE_PARTS } from './parts.js';
import { findCopy } from './source.js';
import {
  adding,
  changed,
  changedAndUndone,
  saveCopy,
  scan,
  timetableOf,
  updateFor,
  updated,
} from './testing/copies.js';
import { contentOf, sampleWeek } from './testing/weeks.js';

const lesson = (title, day, more) => ({
  title,
  day,
  startMin: 540,
  endMin: 600,
  location: 'M12',
  ...more,
});
const WEEK = [
  lesson('Maths', 1),
  lesson('Maths', 3),
  lesson('Art', 2, { teacher: 'Ms Park', note: 'Apron' }),
];

const find = ({ events }, title, day) =>
  events.find((each) => each.title === title && each.day === day);
const editing = (timetable, title, day, fields) =>
  changed(timetable, { update: [{ id: find(timetable, title, day).id, ...fields }] });
const deleting = (timetable, title, day) =>
  changed(timetable, { remove: [find(timetable, title, day).id] });
const keyless = (timetable) => omit(scan(timetable), ['share']);

const listed = (copy, received) =>
  compareWithReceived(copy, received).differences.map(
    ({ ticked, isConflict, kind, lesson, part }) =>
      [ticked ? '[x]' : '[ ]', isConflict && 'both', kind, lesson?.title, lesson?.day, part?.name]
        .filter(Boolean)
        .join(' '),
  );

function start(options) {
  const sender = timetableOf(WEEK);
  return { sender, copy: saveCopy(scan(sender, options)) };
}

test('every field of the schema is in a part', () => {
  const fieldsOf = (parts, ...maps) => [...Object.values(parts).flat(), ...maps].sort();
  assert.deepEqual(fieldsOf(LESSON_PARTS, 'exceptions'), [...EVENT_FIELDS].sort());
  assert.deepEqual(fieldsOf(TIMETABLE_PARTS, 'holidays', 'periods'), [...TIMETABLE_FIELDS].sort());
});

test('a copy is found by its key under any name, and never by likeness', () => {
  const { sender, copy } = start();
  const renamed = changed(copy, { fields: { name: 'Mina' } });
  const classmate = timetableOf(WEEK);
  assert.equal(findCopy([classmate, renamed], scan(sender)), renamed);
  assert.equal(findCopy([renamed], scan(classmate)), undefined);
  assert.equal(findCopy([saveCopy(keyless(sender))], keyless(sender)), undefined);
  assert.deepEqual(listed(renamed, scan(sender)), []);
});

test('a dropped, replaced or moved lesson, a cleared room and a new note are listed and applied', () => {
  let { sender, copy } = start({ withNotes: true });
  sender = changed(deleting(sender, 'Maths', 3), adding(lesson('Drama', 3)));
  sender = editing(editing(sender, 'Art', 2, { day: 5 }), 'Maths', 1, {
    location: '',
    note: 'Test',
  });
  const code = scan(sender, { withNotes: true });
  assert.deepEqual(listed(copy, code), [
    '[x] changed Maths 1 location',
    '[x] changed Maths 1 note',
    '[x] changed Art 2 time',
    '[x] added Drama 3',
    '[x] removed Maths 3',
  ]);
  assert.deepEqual(contentOf(updated(copy, code)), contentOf(sender));
});

test("the friend's colour, note, reminder and own event stay, and a new lesson takes that colour", () => {
  let { sender, copy } = start();
  const own = { color: '#112233', note: 'Sit in front', reminderMode: 'off' };
  copy = editing(editing(copy, 'Maths', 1, own), 'Maths', 3, own);
  copy = changed(copy, adding(lesson('Tennis', 6)));
  sender = changed(editing(sender, 'Maths', 1, { location: 'M4' }), adding(lesson('Maths', 5)));
  const after = updated(copy, scan(sender));
  const { updatedAt, seriesId } = find(after, 'Maths', 1);
  assert.deepEqual(find(after, 'Maths', 1), {
    ...find(copy, 'Maths', 1),
    location: 'M4',
    updatedAt,
  });
  assert.equal(find(after, 'Tennis', 6), find(copy, 'Tennis', 6));
  assert.equal(find(after, 'Maths', 5).color, own.color);
  assert.ok(
    [seriesId, find(after, 'Maths', 3).seriesId].includes(find(after, 'Maths', 5).seriesId),
  );
});

test('where both changed the same thing it asks, and keeps the friend’s unless told', () => {
  let { sender, copy } = start();
  copy = deleting(
    editing(editing(copy, 'Maths', 1, { location: 'M7' }), 'Maths', 3, { note: 'Mine' }),
    'Art',
    2,
  );
  sender = editing(
    editing(deleting(sender, 'Maths', 3), 'Maths', 1, { location: 'M4' }),
    'Art',
    2,
    { day: 4 },
  );
  assert.deepEqual(listed(copy, scan(sender)), [
    '[ ] both changed Maths 1 location',
    '[ ] both removed Maths 3',
    '[ ] both added Art 4',
  ]);
  assert.deepEqual(updated(copy, scan(sender)).events, copy.events);
  assert.deepEqual(contentOf(updated(copy, scan(sender), true)), contentOf(scan(sender)));
});

test('a declined change stays declined, also when the sender changes something else', () => {
  let { sender, copy } = start();
  sender = changed(
    editing(deleting(sender, 'Maths', 3), 'Art', 2, { location: 'A1' }),
    adding(lesson('Drama', 4)),
  );
  copy = updated(copy, scan(sender), false);
  assert.deepEqual(listed(copy, scan(sender)), []);
  sender = editing(editing(sender, 'Art', 2, { endMin: 630 }), 'Drama', 4, { location: 'Hall' });
  assert.deepEqual(listed(copy, scan(sender)), ['[x] changed Art 2 time']);
});

test('a subject that is left out starts unticked, is asked about once, and is known on its return', () => {
  let { sender, copy } = start();
  const without = changed(sender, {
    sharing: { shareChoices: choicesLeavingOut(sender, ['art']) },
  });
  assert.deepEqual(listed(copy, scan(without)), ['[ ] removed Art 2']);
  copy = updated(updated(copy, scan(without)), scan(without));
  assert.deepEqual(listed(copy, scan(without)), []);
  assert.deepEqual(listed(copy, scan(editing(sender, 'Art', 2, { day: 4 }))), [
    '[x] changed Art 2 time',
  ]);
});

test('notes and teachers that are withheld clear nothing, but the last one that is cleared does', () => {
  let { sender, copy } = start({ withNotes: true });
  const withheld = changed(sender, { sharing: { shareChoices: { withoutTeachers: true } } });
  assert.deepEqual(listed(copy, scan(withheld)), []);
  copy = updated(copy, scan(withheld));
  sender = editing(sender, 'Art', 2, { note: '', teacher: null });
  assert.deepEqual(listed(copy, scan(sender, { withNotes: true })), [
    '[x] changed Art 2 teacher',
    '[x] changed Art 2 note',
  ]);
});

test('a new lesson of a subject that the friend did not take starts unticked', () => {
  let { sender, copy } = start();
  copy = deleting(copy, 'Art', 2);
  sender = changed(sender, adding(lesson('Art', 4), lesson('Maths', 5)));
  assert.deepEqual(listed(copy, scan(sender)), ['[ ] added Art 4', '[x] added Maths 5']);
});

test('an older code says so, and starts with nothing ticked', () => {
  const { sender, copy } = start();
  const newer = editing(sender, 'Art', 2, { location: 'A1' });
  assert.equal(compareWithReceived(copy, scan(newer)).isOlder, false);
  const current = updated(copy, scan(newer));
  assert.equal(compareWithReceived(current, scan(sender)).isOlder, true);
  assert.deepEqual(listed(current, scan(sender)), ['[ ] changed Art 2 location']);
  assert.equal(compareWithReceived(newer, scan(sender)).isOlder, true);
});

test('a lesson that the friend had added or moved already is not doubled', () => {
  let { sender, copy } = start();
  copy = changed(
    editing(copy, 'Maths', 3, { day: 4 }),
    adding(lesson('Drama', 5, { note: 'Mine' })),
  );
  sender = changed(sender, adding(lesson('Drama', 5, { location: 'Hall' }), lesson('Maths', 4)));
  assert.deepEqual(listed(copy, scan(sender)), ['[x] changed Drama 5 location']);
  assert.equal(find(updated(copy, scan(sender)), 'Drama', 5).note, 'Mine');
});

test('both halves of a double lesson are followed to a new room', () => {
  const halves = [lesson('Maths', 1), lesson('Maths', 1, { startMin: 600, endMin: 660 })];
  const sender = timetableOf(halves);
  const moved = changed(sender, {
    update: sender.events.map(({ id }) => ({ id, location: 'M4' })),
  });
  assert.deepEqual(
    listed(saveCopy(scan(sender)), scan(moved)),
    Array(2).fill('[x] changed Maths 1 location'),
  );
});

test('lessons are followed into the weeks of a new rotation', () => {
  const { sender, copy } = start();
  const rotating = changed(sender, {
    update: sender.events.slice(0, 2).map(({ id }) => ({ id, weeks: [1] })),
  });
  assert.deepEqual(listed(copy, scan(rotating)), [
    '[x] changed Maths 1 repeats',
    '[x] changed Maths 3 repeats',
  ]);
});

test('dates are updated one by one, beside the friend’s own', () => {
  let sender = timetableOf([], sampleWeek('school-ab-dated'));
  sender = changed(sender, adding(...WEEK));
  let copy = saveCopy(scan(sender));
  const trip = { name: 'Trip', from: '2027-03-01', until: '2027-03-02' };
  const mine = { '2027-01-11': { note: 'Mine' }, '2027-01-18': { status: 'cancelled' } };
  copy = changed(editing(copy, 'Art', 2, { exceptions: mine }), { fields: { holidays: { trip } } });
  sender = editing(sender, 'Art', 2, {
    exceptions: { '2027-01-11': { location: 'Hall' } },
    weeks: [1],
  });
  sender = changed(sender, {
    fields: { until: '2027-07-16', holidays: { h5: null }, periods: { p7: null } },
  });

  const after = updated(copy, scan(sender));
  assert.deepEqual(find(after, 'Art', 2).exceptions, {
    ...mine,
    '2027-01-11': { note: 'Mine', location: 'Hall' },
  });
  assert.deepEqual(find(after, 'Art', 2).weeks, [1]);
  assert.equal(after.until, '2027-07-16');
  assert.deepEqual(contentOf(after).holidays, [...contentOf(sender).holidays, trip]);
  assert.deepEqual(contentOf(after).periods, contentOf(sender).periods);
});

test('a code with no key updates a chosen timetable, and what may be the user’s own starts unticked', () => {
  const mine = editing(timetableOf([...WEEK, lesson('Tennis', 6)]), 'Maths', 1, {
    color: '#112233',
  });
  const sender = editing(deleting(timetableOf(WEEK), 'Maths', 3), 'Art', 2, { location: 'A1' });
  assert.deepEqual(listed(mine, keyless(sender)), [
    '[ ] changed Maths 1 color',
    '[x] changed Art 2 location',
    '[x] removed Maths 3',
    '[ ] removed Tennis 6',
  ]);
  assert.deepEqual(listed(updated(mine, keyless(sender)), keyless(sender)), []);
});

test('one Undo reverses an update, which can then be made again', () => {
  let { sender, copy } = start();
  sender = changed(
    editing(deleting(sender, 'Maths', 3), 'Art', 2, { day: 4 }),
    adding(lesson('Drama', 5)),
  );
  const undone = changedAndUndone(copy, updateFor(copy, scan(sender)));
  assert.deepEqual(contentOf(undone), contentOf(copy));
  assert.deepEqual(listed(undone, scan(sender)), listed(copy, scan(sender)));
});

test('a newer calendar file, which has no key, colours or name of its own, lists only its lessons', () => {
  const share = { without: ['color', 'reminder', 'name', 'hours'] };
  const copy = saveCopy({ ...keyless(timetableOf(WEEK)), share });
  const recolored = WEEK.map((each) => ({ ...each, color: '#112233' }));
  const newer = editing(timetableOf(recolored, { name: 'export (2)' }), 'Art', 2, { day: 4 });
  assert.equal(findCopy([copy], { ...keyless(newer), share }), undefined);
  assert.deepEqual(listed(copy, { ...keyless(newer), share }), ['[x] changed Art 2 time']);
});
