import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates/days.js';
import { countingIds } from '../testing/arbitraries.js';
import { withChanges } from '../timetable/change.js';
import { nextBatch, opsFor, sendableOps } from './outbox.js';

const upsert = (id) => ({ type: 'event:upsert', event: { id } });
const remove = (id) => ({ type: 'event:delete', event: { id } });
const rename = { type: 'timetable:update', timetable: {} };

test('edits travel together only while their order cannot matter', () => {
  const outbox = ['a', 'b', 'a', 'c'].map(upsert);
  assert.deepEqual(
    nextBatch(outbox).map((op) => outbox.indexOf(op)),
    [0, 1, 3],
  );
  assert.equal(nextBatch([remove('a'), remove('b'), upsert('c'), remove('c')]).length, 2);
  assert.equal(nextBatch([rename, rename]).length, 1);
});

test('an op that an older server cannot hold waits, with later ones to its event', () => {
  const dated = { type: 'event:upsert', event: { id: 'a', weeks: [1] } };
  const outbox = [upsert('a'), dated, upsert('b'), remove('a'), rename];
  assert.deepEqual(sendableOps(outbox, 'timetable-v1'), [upsert('a'), upsert('b'), rename]);
  assert.deepEqual(sendableOps(outbox, 'timetable-v2'), outbox);
});

test('the largest event travels in messages that the server takes', () => {
  const mondays = Array.from({ length: 260 }, (_, week) => addDays('2027-01-04', 7 * week));
  const exceptions = Object.fromEntries(mondays.map((day) => [day, { note: '가'.repeat(300) }]));
  const event = { id: 'a', title: 'Maths', exceptions };
  const ops = opsFor({ add: [event] }, 'now', countingIds());
  assert.ok(ops.every((op) => JSON.stringify(op).length * 3 < 64 * 1024));
  assert.deepEqual(ops.map((op) => op.event).reduce(withChanges), { ...event, updatedAt: 'now' });
});
