import { compareWithReceived } from '@weekly-timetable/core';
import { applyLanguage } from '../../util/i18n';
import { describeDifferences } from './describeDifferences';

const lesson = (id, title, day) => ({
  id,
  title,
  day,
  startMin: 540,
  endMin: 600,
  location: 'M12',
  color: '#111111',
  reminderMode: 'default',
});
const period = (endMin) => ({ name: '1', startMin: 540, endMin });
const hours = { startHour: 8, endHour: 18, hideWeekend: false };
const [monday, wednesday, art] = [
  lesson('a', 'Maths', 1),
  lesson('b', 'Maths', 3),
  lesson('c', 'Art', 2),
];
const before = {
  name: 'Term',
  ...hours,
  periods: { a: period(590) },
  events: [monday, wednesday, art],
};
const exceptions = {
  '2027-01-11': { status: 'cancelled', note: 'Trip' },
  '2027-01-18': { date: '2027-01-23', location: '' },
};
const after = {
  name: 'Spring',
  ...hours,
  endHour: 16,
  until: '2027-03-26',
  rotation: { weeks: 2, start: '2027-01-04', skipsHolidays: false },
  holidays: { a: { name: '', from: '2027-02-15', until: '2027-02-19' } },
  periods: { a: period(600) },
  share: { key: 'theirs', without: [] },
  events: [
    { ...monday, teacher: 'Ms Park', location: 'M4', color: '#222222', weeks: [1] },
    {
      ...wednesday,
      teacher: 'Ms Park',
      day: 4,
      reminderMode: 'custom',
      reminderMin: 5,
      exceptions,
    },
  ],
};

function linesIn(language) {
  applyLanguage(language);
  const copy = { ...before, id: 'mine', sources: [{ ...before, share: after.share }] };
  return describeDifferences(compareWithReceived(copy, after).differences);
}

afterEach(() => applyLanguage('en'));

test('every kind of difference is put in words, and one for a whole subject only once', () => {
  expect(linesIn('en').map(({ section, label }) => `${section}: ${label}`)).toEqual([
    'changed: Name: Term → Spring',
    'changed: Hours shown: 8:00–18:00 → 8:00–16:00',
    'changed: Periods: 1 9:00–9:50 → 1 9:00–10:00',
    'changed: Term: none → Until Fri 26 Mar 2027',
    'changed: Rotating weeks: none → 2 weeks, A from 4 Jan',
    'added: Holiday, 15 Feb – 19 Feb',
    'changed: Maths, Mon: M12 → M4',
    'changed: Maths, Mon: another colour',
    'changed: Maths, Mon, Wed: no teacher → Ms Park',
    'changed: Maths, Mon: every week → Week A',
    'removed: Art, Tue 9:00–10:00',
    'changed: Maths: Wed 9:00–10:00 → Thu 9:00–10:00',
    'changed: Maths, Wed: default → 5 min before',
    'changed: Maths, Thu 14 Jan: as usual → cancelled',
    'changed: Maths, Thu 14 Jan: as usual → Trip',
    'changed: Maths, Thu 21 Jan: as usual → moved to Sat 23 Jan · no room',
  ]);
});

test.each(['ko', 'ja'])('in %s no line shows a key', (language) => {
  const words = linesIn(language).flatMap(({ label, detail }) => [label, detail ?? '']);
  expect(words.join('\n')).not.toMatch(/[a-z]\.[a-z]|undefined|null|{{/);
});
