import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occurrenceToSkip, silentEvents } from './silence.js';
import { lesson, SETTINGS, timetableOf } from './testing/builders.js';

const MONDAY = new Date('2027-01-04T12:00');

test('every silent event has its reason', () => {
  const events = [
    lesson('Rings', 2, '9:00'),
    lesson('Covered', 2, '9:45'),
    lesson('Off', 3, '9:00', 'off'),
    lesson('Muted', 4, '9:00'),
    lesson('Cancelled', 5, '9:00'),
    lesson('Moved', 6, '9:00'),
    lesson('Over', 1, '9:00'),
  ];
  const settings = {
    ...SETTINGS,
    quietDuringEvents: true,
    overrides: { Muted: { reminderMode: 'off', reminderMin: null } },
    skips: [
      { eventId: 'Cancelled', date: '2027-01-08' },
      { eventId: 'Moved', date: '2027-01-08' },
      { eventId: 'Over', date: '2027-01-04' },
    ],
  };
  assert.deepEqual(
    silentEvents([timetableOf(events)], settings, MONDAY).map((s) => `${s.event.id} ${s.reason}`),
    ['Cancelled skipped', 'Covered duringEvent', 'Off off', 'Muted offHere'],
  );
});

const dateToSkip = (event, settings, { opened, ...fields } = {}) =>
  occurrenceToSkip(
    timetableOf([event], fields),
    event,
    { ...SETTINGS, ...settings },
    MONDAY,
    opened,
  )?.date;

test('the date to skip is that of the next reminder that would ring', () => {
  assert.equal(dateToSkip(lesson('A', 1, '12:11')), '2027-01-04');
  assert.equal(dateToSkip(lesson('A', 1, '12:10')), '2027-01-11');
  assert.equal(dateToSkip(lesson('A', 2, '0:05')), '2027-01-05');
  const paused = { pausedUntil: '2027-02-02' };
  assert.equal(dateToSkip(lesson('A', 2, '0:00'), paused), '2027-02-02');
  assert.equal(dateToSkip(lesson('A', 1, '23:59', 0), paused), '2027-02-08');
  assert.equal(dateToSkip(lesson('A', 2, '9:00'), {}, { from: '2027-03-01' }), '2027-03-02');
  assert.equal(dateToSkip(lesson('A', 2, '9:00'), {}, { until: '2027-01-04' }), undefined);
});

test('while a class is snoozed, it is the one to skip', () => {
  const snoozes = [{ at: MONDAY.getTime() + 300_000, eventIds: ['A'] }];
  assert.equal(dateToSkip(lesson('A', 1, '12:08'), { snoozes }), '2027-01-04');
});

test('the date that was opened is the one to skip, unless it is over', () => {
  assert.equal(dateToSkip(lesson('A', 1, '9:00'), {}, { opened: '2027-01-25' }), '2027-01-25');
  assert.equal(dateToSkip(lesson('A', 1, '9:00'), {}, { opened: '2027-01-04' }), '2027-01-11');
});
