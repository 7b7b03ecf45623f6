import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { coveredUntil, planReminders } from './plan.js';
import { lesson, SETTINGS, timetableOf } from './testing/builders.js';

// On 14 March 2:00 becomes 3:00, and on 7 November it becomes 1:00.
process.env.TZ = 'America/New_York';

const plan = (event, now, options) =>
  planReminders([timetableOf([event])], SETTINGS, new Date(now), options);
const firstRing = (...input) => new Date(plan(...input)[0].at);

test('a reminder of a skipped minute comes as long before its event as it says', () => {
  for (const [start, ring] of [
    ['3:00', '01:50-05:00'],
    ['3:05', '01:55-05:00'],
    ['2:30', '01:50-05:00'],
    ['3:10', '03:00-04:00'],
  ]) {
    const rung = firstRing(lesson('Round', 7, start), '2027-03-12T12:00');
    assert.deepEqual(rung, new Date(`2027-03-14T${ring}`));
  }
});

test('it rings once, and is weekly again a week after the change', () => {
  const round = lesson('Round', 7, '3:00');
  assert.deepEqual(firstRing(round, '2027-03-14T01:55'), new Date('2027-03-21T02:50'));
  const after = plan(round, '2027-03-21T09:00');
  assert.deepEqual([after.map(({ id }) => id), coveredUntil(after)], [['weekly-7-02:50'], null]);
});

test('across either change no reminder comes after its event has started', () => {
  const check = ([eve, day], startMin, lead) => {
    const event = lesson('Round', 7, `0:${startMin}`, lead);
    let start = new Date(`${day}T00:00`);
    while (start.getHours() * 60 + start.getMinutes() < startMin) start = new Date(+start + 60_000);
    const warning = (start - firstRing(event, `${eve}T12:00`)) / 60_000;
    assert.ok(warning >= Math.min(lead, 1) && Math.abs(warning - lead) <= 60, `${warning} min`);
  };
  const nights = fc.constantFrom(['2027-03-13', '2027-03-14'], ['2027-11-06', '2027-11-07']);
  fc.assert(fc.property(nights, fc.nat(300), fc.nat(120), check), SEEDED);
});

test('a plan can follow another clock than that of Date', () => {
  const inSeoul = { offsetAt: () => 540 };
  const rung = firstRing(lesson('Art', 2, '9:00'), '2027-01-04T22:00', inSeoul);
  assert.deepEqual(rung, new Date('2027-01-12T08:50+09:00'));
});
