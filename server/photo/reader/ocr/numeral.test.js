import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unreadTail } from './latinPart.js';
import { trailingNumeral } from './numeral.js';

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

test('the bars that end a title are counted from the ink', () => {
  const numeral = (...bars) => trailingNumeral(inkOf([1, 60], ...bars))?.text;
  assert.deepEqual(
    [numeral([68, 70]), numeral([68, 70], [74, 76]), numeral([68, 70], [74, 76], [80, 82])],
    ['Ⅰ', 'Ⅱ', 'Ⅲ'],
  );
});

test('a bar set close is a numeral only if it is lower than the character before it', () => {
  const ink = inkOf([1, 60], [63, 65]);
  assert.equal(trailingNumeral(ink), null);
  ink.data.forEach((_, pixel) => {
    if (pixel % ink.width > 60 && pixel / ink.width >= 16) ink.data[pixel] = 0;
  });
  assert.equal(trailingNumeral(ink).text, 'Ⅰ');
});
