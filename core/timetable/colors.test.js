import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';
import fc from 'fast-check';
import { SEEDED, anyEvent } from '../testing/arbitraries.js';
import { PRESET_COLORS, leastUsedColor, textColorOn } from './colors.js';

extend([a11y, lab]);

test('the 12 presets are at least 18 apart in CIEDE2000', () => {
  assert.equal(PRESET_COLORS.length, 12);
  for (const [index, color] of PRESET_COLORS.entries()) {
    for (const other of PRESET_COLORS.slice(0, index)) {
      assert.ok(colord(color).delta(other) >= 0.18, `${color} and ${other}`);
    }
  }
});

test('text has a contrast of 4.5 on any colour', () => {
  fc.assert(
    fc.property(anyEvent, ({ color }) => colord(color).contrast(textColorOn(color)) >= 4.5),
    { ...SEEDED, numRuns: 2000, examples: PRESET_COLORS.map((color) => [{ color }]) },
  );
});

test('a new subject gets the first of the least used presets', () => {
  assert.equal(leastUsedColor([PRESET_COLORS[0], '#123456']), PRESET_COLORS[1]);
  assert.equal(leastUsedColor(PRESET_COLORS), PRESET_COLORS[0]);
});
