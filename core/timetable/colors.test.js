import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';
import fc from 'fast-check';
import { SEEDED, anyEvent } from '../testing/arbitraries.js';
import {
  COLOR_PALETTES,
  PRESET_COLORS,
  blockColors,
  newSubjectColor,
  paletteNameOf,
  recolorEvents,
} from './colors.js';

extend([a11y, lab]);

for (const [name, palette] of Object.entries(COLOR_PALETTES)) {
  test(`the ${name} palette has 12 distinct presets of one lightness and one text colour`, () => {
    const colors = Object.values(palette);
    assert.equal(colors.length, 12);
    for (const [index, color] of colors.entries()) {
      for (const other of colors.slice(0, index)) {
        assert.ok(colord(color).delta(other) >= 0.08, `${color} and ${other}`);
        assert.ok(Math.abs(colord(color).toLab().l - colord(other).toLab().l) < 15);
      }
    }
    for (const isDark of [false, true]) {
      assert.equal(new Set(colors.map((color) => blockColors(color, isDark).ink)).size, 1);
    }
  });
}

test('the colour that old files and codes leave out is still the first preset', () => {
  assert.equal(PRESET_COLORS[0], '#7CC4FA');
});

test('text has a contrast of 4.5 on any colour, in both themes', () => {
  fc.assert(
    fc.property(anyEvent, fc.boolean(), ({ color }, isDark) => {
      const { fill, ink } = blockColors(color, isDark);
      return colord(fill).contrast(ink) >= 4.5;
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

const { fresh, deep } = COLOR_PALETTES;
const lesson = (title, color, day = 1) => ({
  id: `${title}${day}`,
  title,
  color,
  day,
  startMin: 540,
  endMin: 600,
});

test('a new subject gets the first of the least used presets of the palette in use', () => {
  assert.equal(newSubjectColor([lesson('Art', fresh.sky), lesson('PE', '#123456')]), fresh.yellow);
  assert.equal(newSubjectColor(PRESET_COLORS.map((color) => lesson('Art', color))), fresh.sky);
  assert.equal(newSubjectColor([lesson('Art', deep.sky)]), deep.yellow);
});

test('a new subject differs from the blocks beside it', () => {
  const events = [lesson('Art', fresh.sky, 5), lesson('PE', fresh.orange)];
  assert.equal(newSubjectColor(events, [{ day: 3, startMin: 540, endMin: 600 }]), fresh.yellow);
  assert.equal(newSubjectColor(events, [{ day: 1, startMin: 610, endMin: 660 }]), fresh.green);
});

test('recolouring keeps each hue, and going back restores it', () => {
  const events = [lesson('Art', fresh.plum), lesson('PE', '#00C853'), lesson('Gym', fresh.plum)];
  const recolored = recolorEvents(events, 'deep');
  assert.deepEqual(recolored, [
    { id: 'Art1', color: deep.plum },
    { id: 'Gym1', color: deep.plum },
    { id: 'PE1', color: deep.green },
  ]);
  assert.equal(paletteNameOf(recolored), 'deep');
  assert.deepEqual(recolorEvents(recolored, 'fresh')[0], { id: 'Art1', color: fresh.plum });
});

test('recolouring a timetable of one colour gives each subject its own', () => {
  const events = [lesson('Art', '#999'), lesson('PE', '#999', 2), lesson('Art', '#999', 3)];
  const [art, artAgain, pe] = recolorEvents(events, 'pastel').map(({ color }) => color);
  assert.equal(art, artAgain);
  assert.notEqual(art, pe);
});
