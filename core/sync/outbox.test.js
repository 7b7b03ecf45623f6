import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextBatch } from './outbox.js';

const upsert = (id) => ({ type: 'event:upsert', event: { id } });
const remove = (id) => ({ type: 'event:delete', event: { id } });
const rename = { type: 'timetable:update', timetable: {} };

test('edits travel together only while their order cannot matter', () => {
  assert.equal(nextBatch([upsert('a'), upsert('b'), upsert('a'), upsert('c')]).length, 2);
  assert.equal(nextBatch([remove('a'), remove('b'), upsert('c')]).length, 2);
  assert.equal(nextBatch([rename, rename]).length, 1);
  assert.equal(nextBatch(Array.from({ length: 250 }, (_, id) => upsert(id))).length, 100);
});
