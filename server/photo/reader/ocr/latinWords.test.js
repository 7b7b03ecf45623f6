import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf } from '../testing/writing.js';
import { withBarFrom, withLatinFrom } from './latinWords.js';
import { lettersOf } from './reading.js';

test('Latin letters from PaddleOCR replace the garbled in their place', () => {
  const seen = readingOf('기초FPGA실', 0.99).slice(2, 6);
  assert.equal(lettersOf(withLatinFrom(readingOf('기초666&실', 0.7), seen)), '기초FPGA실');
});

test('a numeral that only PaddleOCR saw is kept', () => {
  assert.equal(lettersOf(withLatinFrom(readingOf('数学則'), readingOf('数学Ⅱ'))), '数学Ⅱ');
  assert.equal(lettersOf(withBarFrom(readingOf('数学'), readingOf('数学I'))), '数学Ⅰ');
});
