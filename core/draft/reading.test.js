import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEW_INSTALL, corrected, deviceWith, photoDraft, read, saving } from '../testing/drafts.js';
import { toClockText } from '../timetable/week.js';
import { BELL_PATTERNS } from './bells.js';
import { createDraft } from './create.js';
import { needsCheck, previewDraft } from './preview.js';

const clock = ({ startMin, endMin }) => `${toClockText(startMin)}-${toClockText(endMin)}`;
const inPeriod = (title, day, period) => read(title, day, null, null, { period: [period, period] });
const previewOf = (draft) => previewDraft(draft, NEW_INSTALL);
const bells = (changes) => ({ type: 'setBells', bells: { ...BELL_PATTERNS.koMiddle, ...changes } });

test('weeks A and B do not overlap, and wait to hear which week it is now', () => {
  const draft = photoDraft([
    read('Art', 1, '09:00', '10:00', { week: 1, teacher: 'Ms A' }),
    read('PE', 1, '09:00', '10:00', { week: 2 }),
  ]);
  assert.equal(previewOf(draft).blocker, 'needsWeek');
  const answered = corrected(draft, { type: 'setWeek', date: '2027-01-06', week: 2 });
  assert.equal(previewOf(answered).counts.ready, 2);
  const { fields, add } = saving(answered).change;
  assert.deepEqual(fields.rotation, { weeks: 2, start: '2026-12-28', skipsHolidays: false });
  assert.deepEqual(
    add.map(({ weeks, teacher }) => [weeks, teacher]),
    [
      [[1], 'Ms A'],
      [[2], undefined],
    ],
  );

  const rotating = deviceWith({
    name: 'Mine',
    rotation: { ...fields.rotation, start: '2027-01-04' },
  });
  assert.deepEqual(
    saving(draft, rotating).change.add.map(({ weeks }) => weeks),
    [[1], [2]],
  );
});

test('the same options all week are one question, and the answer leaves the others out', () => {
  const options = (day, titles, choice) =>
    titles.map((title, at) => read(title, day, '09:00', '10:00', { choice, location: `R${at}` }));
  const draft = photoDraft([
    ...options(1, ['French', 'German'], 1),
    ...options(2, ['German', 'French'], 2),
    ...options(3, ['Maths', 'Maths'], 3),
  ]);
  const [language, set] = previewOf(draft).choices;
  assert.deepEqual(
    language.options.map(({ words }) => words),
    [['French'], ['German']],
  );
  assert.deepEqual(
    set.options.map(({ words }) => words[1]),
    ['R0', 'R1'],
  );
  const answered = corrected(
    draft,
    { type: 'choose', ids: language.ids, taken: language.options[1].ids },
    { type: 'choose', ids: set.ids, taken: set.ids },
  );
  assert.deepEqual([needsCheck(previewOf(draft)), needsCheck(previewOf(answered))], [true, false]);
  assert.deepEqual(
    saving(answered).change.add.map(({ title }) => title),
    ['German', 'German', 'Maths', 'Maths'],
  );
});

test('a warning about unused text holds until all of it is added', () => {
  const unused = [6, 7].map((day) => read('Club', day, '09:00', '10:00', { lines: [day] }));
  const draft = photoDraft([read('Art', 1, '09:00', '10:00', { lines: [0] })], {
    unused,
    warnings: ['unusedText', 'hardToRead'],
  });
  const [first, second] = previewOf(draft).unused.map(({ reading }) => ({
    type: 'addUnused',
    keys: [reading.key],
  }));
  assert.deepEqual(previewOf(corrected(draft, first)).warnings, ['unusedText', 'hardToRead']);
  const whole = previewOf(corrected(draft, first, second, second));
  assert.deepEqual([whole.warnings, whole.unused, whole.counts.ready], [['hardToRead'], [], 3]);
});

test('bell times are saved as periods, with the rows’ own times before the printed ones', () => {
  const periodsAfter = (draft, device) => {
    const { change, create } = saving(draft, device);
    return Object.values((create[0] ?? change.fields).periods ?? {}).map(
      (each) => `${each.name} ${clock(each)}`,
    );
  };
  const typed = corrected(photoDraft([inPeriod('Art', 1, 1), inPeriod('PE', 1, 3)]), bells());
  const expected = ['1 09:00-09:45', '2 09:55-10:40', '3 10:50-11:35'];
  assert.deepEqual(periodsAfter(typed), expected);
  const own = { name: 'Mine', events: [{ title: 'Swim', day: 6, startMin: 0, endMin: 1 }] };
  assert.deepEqual(periodsAfter(typed, deviceWith(own)), expected);
  const periods = { a: { name: 'A', startMin: 0, endMin: 1 } };
  assert.deepEqual(
    periodsAfter({ ...typed, target: 'active' }, deviceWith({ ...own, periods })),
    [],
  );

  const printed = photoDraft([read('Art', 1, '09:05', '09:50', { period: [1, 1] })], {
    periods: [
      { name: '1', startMin: 540, endMin: 590 },
      { name: '2', startMin: 600, endMin: 650 },
    ],
  });
  assert.deepEqual(periodsAfter(printed), ['1 09:05-09:50', '2 10:00-10:50']);
});

test('rows that were added, read later or moved to the afternoon all follow the bells', () => {
  const draft = corrected(
    photoDraft([inPeriod('Art', 1, 1), inPeriod('PE', 1, 2)]),
    bells({ firstStart: 60 }),
    { type: 'toAfternoon', ids: ['row-0', 'row-1'] },
    {
      type: 'addRow',
      timetable: 0,
      fields: { title: 'Drama', day: 2, startMin: 835, endMin: 880 },
    },
    { type: 'addPhoto', rows: [inPeriod('Music', 3, 3)], photoId: 'photo-2' },
  );
  assert.deepEqual(draft.rows.map(clock), [
    '13:00-13:45',
    '13:55-14:40',
    '13:55-14:40',
    '14:50-15:35',
  ]);
  const longer = corrected(draft, { type: 'setBells', bells: { ...draft.bells, lessonMin: 50 } });
  assert.deepEqual(longer.rows.map(clock), [
    '13:00-13:50',
    '14:00-14:50',
    '14:00-14:50',
    '15:00-15:50',
  ]);
});

test('lessons of a subject that exists join its series and take its colour', () => {
  const maths = {
    title: 'Maths',
    day: 1,
    startMin: 540,
    endMin: 600,
    color: '#123456',
    seriesId: 's',
  };
  const device = deviceWith({ name: 'Mine', events: [maths] });
  const draft = { ...photoDraft([read('maths', 2, '09:00', '10:00')]), target: 'active' };
  const [added] = saving(draft, device).change.add;
  assert.deepEqual([added.seriesId, added.color], [device.active.events[0].seriesId, '#123456']);

  const file = createDraft({ source: 'file', timetables: [{ name: 'File', events: [maths] }] });
  const fields = { title: 'Maths', day: 3, startMin: 540, endMin: 600 };
  const { add } = saving(corrected(file, { type: 'addRow', timetable: 0, fields })).change;
  assert.equal(add[0].seriesId, add[1].seriesId);
});

test('a read week starts with the hours of its lessons', () => {
  const draft = photoDraft([read('Art', 1, '09:30', '10:00'), read('PE', 2, '14:00', '15:10')]);
  assert.deepEqual(saving(draft).change.fields, { startHour: 9, endHour: 16 });
});
