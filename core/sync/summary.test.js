import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restoredEvents } from './summary.js';

const uuid = (end) => `6f1c2a9e-3b4d-4e5f-8a7b-1c2d${end}`;
const withIds = (ids) => ids.map((id) => ({ id }));

test('every member restores an event under the same id, and never one that has been used', () => {
  const deleted = withIds([uuid('ffffffff'), 'maths']);
  const restore = (present, deletedIds) =>
    restoredEvents(
      deleted,
      { events: withIds(present), sync: { history: { deletedIds } } },
      () => 'new',
    );
  assert.deepEqual(restore([], []), withIds([uuid('00000000'), 'new']));
  assert.deepEqual(
    restore([uuid('00000001')], [uuid('00000000')]),
    withIds([uuid('00000002'), 'new']),
  );
});
