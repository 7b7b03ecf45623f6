import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextRemindedDate } from './rules.js';
import { silentEvents } from './silence.js';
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

test('the date to skip is that of the next reminder that would ring', () => {
  assert.equal(nextRemindedDate(lesson('A', 1, '12:11'), 10, {}, MONDAY), '2027-01-04');
  assert.equal(nextRemindedDate(lesson('A', 1, '12:10'), 10, {}, MONDAY), '2027-01-11');
  assert.equal(nextRemindedDate(lesson('A', 2, '0:05'), 10, {}, MONDAY), '2027-01-05');
  const paused = { pausedUntil: '2027-02-02' };
  assert.equal(nextRemindedDate(lesson('A', 2, '0:00'), 10, paused, MONDAY), '2027-02-02');
  assert.equal(nextRemindedDate(lesson('A', 1, '23:59'), 0, paused, MONDAY), '2027-02-08');
});

test('while a class is snoozed, it is the one to skip', () => {
  const snoozes = [{ at: MONDAY.getTime() + 300_000, eventIds: ['A'] }];
  assert.equal(nextRemindedDate(lesson('A', 1, '12:08'), 10, { snoozes }, MONDAY), '2027-01-04');
});
