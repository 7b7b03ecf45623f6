import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inkOf } from '../testing/writing.js';
import { trailingNumeral } from './numeral.js';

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
