import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photoDraft, read } from '../testing/drafts.js';
import { likelyLengths, slotAt } from './guesses.js';

const startingAt = (...starts) => photoDraft(starts.map((start) => read('A', 1, start, null))).rows;

test('offered lengths follow the step between starts, and not the gap for lunch', () => {
  assert.deepEqual(likelyLengths(startingAt('9:00', '9:55', '10:50', '12:40')), [45, 50, 55]);
  assert.deepEqual(likelyLengths(startingAt('9:00', '10:40')), [90, 85, 100]);
  assert.deepEqual(likelyLengths(startingAt('9:00')), [50, 55, 60]);
});

test("an added row takes its period's times, or else the hour", () => {
  const { rows } = photoDraft([read('A', 1, '09:55', '10:40')]);
  assert.deepEqual(slotAt(rows, 600), { startMin: 595, endMin: 640 });
  assert.deepEqual(slotAt(rows, 1380), { startMin: 1380, endMin: 1440 });
});
