import assert from 'node:assert/strict';
import { test } from 'node:test';
import { corrected, photoDraft, read } from '../testing/drafts.js';
import { likelyLengths, nextPlace, usualTimesAt } from './guesses.js';

const startingAt = (...starts) => photoDraft(starts.map((start) => read('A', 1, start, null))).rows;

test('offered lengths follow the step between starts, and not the gap for lunch', () => {
  assert.deepEqual(likelyLengths(startingAt('9:00', '9:55', '10:50', '12:40')), [45, 50, 55]);
  assert.deepEqual(likelyLengths(startingAt('9:00', '10:40')), [90, 85, 100]);
  assert.deepEqual(likelyLengths(startingAt('9:00')), [50, 55, 60]);
});

test("an added row takes its period's times, or else the hour", () => {
  const { rows } = photoDraft([read('A', 1, '09:55', '10:40')]);
  assert.deepEqual(usualTimesAt(rows, 2, 600), { startMin: 595, endMin: 640 });
  assert.deepEqual(usualTimesAt(rows, 2, 1380), { startMin: 1380, endMin: 1440 });
});

test('of two periods in one hour, an added row takes the one that is free on its day', () => {
  const { rows } = photoDraft([
    read('A', 1, '08:45', '09:30'),
    read('B', 1, '09:35', '10:20'),
    read('C', 2, '08:45', '09:30'),
  ]);
  assert.deepEqual(usualTimesAt(rows, 2, 540), { startMin: 575, endMin: 620 });
});

test('Add row starts on Monday morning, and then after the last row added', () => {
  const draft = photoDraft([read('A', 3, '10:00', '11:00')]);
  assert.deepEqual(nextPlace(draft.rows), { day: 1, startMin: 540 });
  const fields = { title: 'B', day: 6, startMin: 525, endMin: 570 };
  const { rows } = corrected(draft, { type: 'addRow', timetable: 0, fields });
  assert.deepEqual(nextPlace(rows), { day: 6, startMin: 570 });
});
