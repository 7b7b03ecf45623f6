import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { clockLeadAfter, withoutFutureStamps } from './clock.js';
import { stampOf } from './protocol.js';

test('the lead is the most that it can be, unless a slow reply fits what was known', () => {
  const lead = (known, askedAt, now) => clockLeadAfter(known, { askedAt, servedAt: 0, now });
  assert.equal(lead(0, -150, 260), 260);
  assert.equal(lead(260, -9000, -8900), 0);
  assert.equal(lead(40, -20, 7_200_000), 40);
  assert.equal(lead(40, 60_000, 70_000), 70_000);
});

test('future stamps move back to the server’s time, and keep their order', () => {
  const SERVED_AT = 20;
  const order = (stamps) => stamps.slice(1).map((stamp, index) => Math.sign(stamp - stamps[index]));
  fc.assert(
    fc.property(fc.nat(25), fc.array(fc.nat(25), { maxLength: 8 }), (seen, offsets) => {
      const before = offsets.map((offset) => seen + 1 + offset).sort((a, b) => a - b);
      const outbox = before.map((at) => ({ event: { updatedAt: new Date(at).toISOString() } }));
      const after = [seen, ...withoutFutureStamps(outbox, seen, SERVED_AT).map(stampOf)];
      assert.deepEqual(order(after), order([seen, ...before]));
      assert.ok(after.slice(1).every((at, index) => at <= Math.max(SERVED_AT, after[index] + 1)));
    }),
    SEEDED,
  );
});
