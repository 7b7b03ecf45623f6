import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEEDED } from '../testing/arbitraries.js';
import { expandRepeat, readRepeat } from './repeats.js';
import { DAY, UTC } from './zones.js';

const anyRule = fc.record(
  {
    freq: fc.constantFrom('WEEKLY', 'DAILY'),
    interval: fc.integer({ min: 1, max: 14 }),
    count: fc.integer({ min: 1, max: 30 }),
    wkst: fc.integer({ min: 1, max: 7 }),
    byday: fc.shuffledSubarray(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'], { minLength: 1 }),
  },
  { requiredKeys: ['freq'] },
);

test('a cycle that is repeated gives the times that the library counts out', () => {
  const check = (rule, day, days) => {
    const wall = Date.UTC(2027, 0, day, 9);
    const repeat = { ...readRepeat(rule, { wall, zone: UTC }), last: wall + days * DAY };
    const expand = (each) => expandRepeat(each, wall, () => {});
    assert.deepEqual(expand(repeat), expand({ ...repeat, weeks: null }));
  };
  fc.assert(fc.property(anyRule, fc.nat(365), fc.noBias(fc.nat(300)), check), SEEDED);
});
