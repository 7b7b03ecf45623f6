import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unreadTail } from './latinPart.js';
import { endsInBar, withBars } from './numeral.js';
import { textOf } from './vote.js';

const HEIGHT = 20;

/** Ink with a solid stroke over each `[from, to]`. */
function inkOf(...strokes) {
  const width = strokes.at(-1)[1] + 1;
  const data = new Uint8Array(width * HEIGHT).map((_, pixel) =>
    strokes.some(([from, to]) => pixel % width >= from && pixel % width < to) ? 255 : 0,
  );
  return { data, width, height: HEIGHT };
}

const readingOf = (text) =>
  [...text.matchAll(/( ?)(\S)/g)].map(([, space, text]) => ({
    text,
    confidence: 0.8,
    spaced: Boolean(space),
  }));

test('a narrow character past the end of a reading is found, but not one that was read', () => {
  assert.equal(unreadTail(readingOf('영어'), inkOf([1, 17], [19, 35], [37, 48])).width, 13);
  assert.equal(unreadTail(readingOf('영어'), inkOf([1, 17], [19, 28], [30, 36])), null);
});

test('the bars that end a Latin title are counted from the ink', () => {
  const ink = inkOf([1, 60], [68, 70], [74, 76]);
  assert.equal(textOf(withBars(readingOf('Physics 1'), ink)), 'Physics II');
  assert.equal(textOf(withBars(readingOf('Hall'), ink)), 'Hall');
});

test('a bar counts as a numeral only after the last kanji of the reading', () => {
  assert.ok(endsInBar(readingOf('数学'), readingOf('数学|')));
  assert.ok(!endsInBar(readingOf('規則'), readingOf('規貝|')));
});
