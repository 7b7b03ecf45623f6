import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyTimetable } from '../testing/arbitraries.js';
import { sampleText } from '../testing/samples.js';
import { readExport, writeExport } from './exportFile.js';
import { LIMITS } from './schema.js';

const MATHS = { title: 'Math', day: 2, startMin: 540, endMin: 600 };
const fileOf = (events, fields) =>
  JSON.stringify({ format: 'timetable-v1', timetables: [{ name: 'Term', events, ...fields }] });
const firstEvent = (text) => readExport(text).timetables[0].events[0];

for (const name of ['edges', 'school-en-35', 'school-ko-60', 'university-ja-15']) {
  test(`the released file ${name} opens whole`, () => {
    const text = sampleText(name);
    assert.deepEqual(readExport(text).timetables, JSON.parse(text).timetables);
  });
}

test('any timetable comes back from its file the same, without what only the device keeps', () => {
  fc.assert(
    fc.property(anyTimetable, (timetable) => {
      const text = writeExport([{ ...timetable, deviceOnly: 'secret' }], new Date(0));
      const [{ share, ...read }] = readExport(text).timetables;
      assert.deepEqual(read, structuredClone(timetable));
      assert.doesNotMatch(text, /deviceOnly/);
    }),
    SEEDED,
  );
});

test('a byte-order mark, Windows line ends and unknown fields change nothing', () => {
  const text = sampleText('edges');
  const saved = `\ufeff${text.replace('"title"', '"mood": 1, "title"').replaceAll('\n', '\r\n')}`;
  assert.deepEqual(readExport(saved), readExport(text));
});

test('text is trimmed and composed, and its length counts code points', () => {
  const title = ` ${'수학 音楽 🎻'.normalize('NFD')} `;
  assert.equal(firstEvent(fileOf([{ ...MATHS, title }])).title, '수학 音楽 🎻');
  assert.equal(firstEvent(fileOf([{ ...MATHS, title: '🎻'.repeat(60) }])).title.length, 120);
});

test('a timestamp may have a space and an offset with no colon', () => {
  const { updatedAt } = firstEvent(fileOf([{ ...MATHS, updatedAt: '2027-01-04 17:00:00+0900' }]));
  assert.equal(updatedAt, '2027-01-04T17:00:00+09:00');
});

test('fields at their defaults may be missing', () => {
  const { location, note, reminderMode, reminderMin } = firstEvent(fileOf([MATHS]));
  assert.deepEqual([location, note, reminderMode, reminderMin], ['', '', 'default', null]);
});

for (const [fields, field, problem] of [
  [{ endMin: 540 }, 'endMin', 'endBeforeStart'],
  [{ endMin: 2880 }, 'endMin', 'outOfRange'],
  [{ endMin: 1981 }, 'endMin', 'longerThanADay'],
  [{ day: undefined }, 'day', 'required'],
  [{ startMin: '9:00' }, 'startMin', 'invalid'],
  [{ startMin: 540.5 }, 'startMin', 'invalid'],
  [{ day: 0 }, 'day', 'outOfRange'],
  [{ title: '  ' }, 'title', 'required'],
  [{ title: undefined }, 'title', 'required'],
  [{ title: 'x'.repeat(61) }, 'title', 'tooLong'],
  [{ color: 'red' }, 'color', 'invalid'],
  [{ reminderMode: 'custom' }, 'reminderMin', 'required'],
  [{ updatedAt: 'yesterday' }, 'updatedAt', 'invalid'],
]) {
  test(`${field} ${problem} rejects the file and is named`, () => {
    const text = fileOf([MATHS, { ...MATHS, ...fields }, { ...MATHS, day: 9 }]);
    const path = ['timetables', 0, 'events', 1, field];
    assert.throws(() => readExport(text), { code: 'badField', path, problem, eventNumber: 2 });
  });
}

for (const [what, text, expected] of [
  ['an empty file', '', { code: 'notJson' }],
  ['a file cut short', sampleText('edges').slice(0, 500), { code: 'notJson' }],
  ['other JSON', 'null', { code: 'unknownFormat' }],
  ['a newer format', '{"format":"timetable-v3"}', { code: 'newerFormat' }],
  ['no timetables', '{"format":"timetable-v1"}', { field: 'timetables', problem: 'required' }],
  ['an event that is not one', fileOf([null]), { code: 'badField', eventNumber: 1 }],
  ['hours out of order', fileOf([], { startHour: 9, endHour: 9 }), { field: 'endHour' }],
  ['too many events', fileOf(Array(LIMITS.events + 1).fill(0)), { problem: 'tooManyEvents' }],
  [
    'a flood of accents',
    fileOf([], { name: `a${'\u0301\u0316'.repeat(1e6)}` }),
    { problem: 'tooLong' },
  ],
  [
    'too many timetables',
    `{"format":"timetable-v1","timetables":[${'{},'.repeat(1000)}{}]}`,
    { problem: 'tooManyTimetables' },
  ],
  ['over 5 MB of UTF-8', `"${'한'.repeat(LIMITS.fileBytes / 2)}"`, { code: 'fileTooLarge' }],
]) {
  test(`${what} is refused with its reason`, () => assert.throws(() => readExport(text), expected));
}

test('whatever a file holds, it is read or refused with a code', () => {
  const fields = fc.dictionary(
    fc.constantFrom('name', 'events', 'title', 'day', 'endMin', 'id'),
    fc.jsonValue(),
  );
  fc.assert(
    fc.property(fields, fields, (eventFields, timetableFields) => {
      try {
        const { timetables } = readExport(fileOf([{ ...MATHS, ...eventFields }], timetableFields));
        return timetables[0].events.every((event) => event.endMin > event.startMin);
      } catch (error) {
        return error.code === 'badField';
      }
    }),
    SEEDED,
  );
});

test('a backup holds the lasting reminder settings, and a bad one rejects the file', () => {
  const device = { defaultReminderMin: 30, summaryMin: 1200, pausedUntil: '2027-02-01' };
  const text = writeExport([], new Date(0), device);
  assert.deepEqual(readExport(text).reminderSettings, {
    activeTimetableId: null,
    defaultReminderMin: 30,
    timetableSwitches: {},
    overrides: {},
    quietDuringEvents: false,
    summaryMin: 1200,
  });
  assert.throws(() => readExport(text.replace(':30', ':7')), {
    path: ['reminderSettings', 'defaultReminderMin'],
  });
});
