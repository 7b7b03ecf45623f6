import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '#core/numbers.js';
import { readingOf } from '../testing/writing.js';
import { leavesNothingOut } from './coverage.js';
import { widthOf } from './reading.js';

/** Whether a printed line counts as fully read, when the `missed` characters were passed over. */
function isComplete(printed, missed = '') {
  const all = readingOf(printed);
  const ink = { width: sum(all.map(widthOf)) * 20, height: 20 };
  return leavesNothingOut(
    all.filter(({ text }) => !missed.includes(text)),
    ink,
  );
}

test('times, kanji and a narrow digit need no second engine', () => {
  for (const printed of ['14:00-15:15', '数値計算法', '数学A', '3'])
    assert.ok(isComplete(printed), printed);
});

test('one character passed over is noticed, wherever it stands', () => {
  for (const [printed, missed] of [
    ['화14:00-15:15', '화'],
    ['2공524', '공'],
    ['302호', '호'],
    ['微分積分B', '積'],
    ['3교시', '교시'],
  ]) {
    assert.ok(!isComplete(printed, missed), printed);
  }
});
