import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lesson, timetableOf } from '../reminders/testing/builders.js';
import { toClockText } from '../timetable/week.js';
import { dayAgenda } from './day.js';

const monday = (...timetables) =>
  dayAgenda(timetables, '2027-01-04').map(
    ({ timetable, occurrence, startMin, endMin }) =>
      `${timetable.name} ${occurrence?.title ?? 'free'} ${toClockText(startMin)}-${toClockText(endMin)}`,
  );

test('each timetable has its own gaps, and a cancelled lesson is free time', () => {
  const cancelled = {
    ...lesson('Art', 1, '10:40'),
    exceptions: { '2027-01-04': { status: 'cancelled' } },
  };
  const jun = [
    lesson('Maths', 1, '9:00'),
    lesson('PE', 1, '9:55'),
    cancelled,
    lesson('RE', 1, '12:00'),
  ];
  assert.deepEqual(
    monday(
      timetableOf(jun, { name: 'Jun' }),
      timetableOf([lesson('Swim', 1, '11:00')], { name: 'Mina' }),
    ),
    [
      'Jun Maths 09:00-09:45',
      'Jun PE 09:55-10:40',
      'Jun Art 10:40-11:25',
      'Jun free 10:40-12:00',
      'Mina Swim 11:00-11:45',
      'Jun RE 12:00-12:45',
    ],
  );
});

test('last night fills the morning, and a long event leaves no gap inside it', () => {
  const night = { ...lesson('Night', 7, '22:00'), endMin: 1800 };
  assert.deepEqual(
    monday(timetableOf([night, lesson('Break', 1, '1:00'), lesson('Handover', 1, '5:30')])),
    ['Mine Night 00:00-06:00', 'Mine Break 01:00-01:45', 'Mine Handover 05:30-06:15'],
  );
});
