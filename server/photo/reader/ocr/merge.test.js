import assert from 'node:assert/strict';
import { test } from 'node:test';
import { glyphsOf } from '../picture/ink.js';
import { inkOf, readingOf } from '../testing/writing.js';
import { merge } from './merge.js';
import { confidenceOf, isEastAsian, lettersOf, textOf } from './reading.js';

/** A blot for each character: square for Korean and Japanese, and narrow for the rest. */
function printed(text) {
  let x = 0;
  return inkOf(
    ...[...text].map((letter) => [x + 2, (x += isEastAsian({ text: letter }) ? 18 : 11)]),
  );
}

/** Reads a narrow blot as `letter` and a square one as "口", which shows where the ink was cut. */
const readAs = (letter) => async (ink) =>
  readingOf(
    glyphsOf(ink)
      .map(([from, to]) => (to - from < 12 ? letter : '口'))
      .join(''),
  );

const mended = async (text, read, letter = 'A') =>
  lettersOf(await merge(readingOf(read), [], printed(text), readAs(letter)));

test('each run of Latin letters is cut out and read alone, however it was garbled', async () => {
  assert.equal(await mended('기초FPGA실', '기초666&실'), '기초AAAA실');
  assert.equal(await mended('모바일SW프로젝트2', '모바일5\\/프로젝트2'), '모바일AA프로젝트A');
});

test('a letter passed over at either end is found, but no stroke is taken for one', async () => {
  assert.equal(await mended('영어A', '영어'), '영어A');
  assert.equal(await mended('C언어', '언어', 'C'), 'C언어');
  assert.equal(await mended('영어', '영어'), '영어');
  assert.equal(await mended('이해H', '이해', 'H'), '이해');
});

test('a surer kanji from PaddleOCR wins, and a disputed one is less sure than either engine', async () => {
  const read = (own, seen) => merge(own, seen, printed('物理実験'), readAs('A'));
  const seen = readingOf('物理実験', 0.93);
  assert.equal(lettersOf(await read(readingOf('物理宏験', 0.6), seen)), '物理実験');
  assert.ok(confidenceOf(await read(readingOf('物理宏験', 0.99), seen)) < 0.9);
  assert.ok(confidenceOf(await read(readingOf('物理実験', 0.6), seen)) > 0.95);
});

test('an empty reading, and one longer than its ink, pass through', async () => {
  assert.equal(await mended('국어', ''), '');
  assert.equal(await mended('국', '국어수학'), '국어수학');
});

test('digits are not lost to a shorter reading, nor the space before them', async () => {
  const own = readingOf('본관1130', 0.98).map((one, index) => ({ ...one, spaced: index === 2 }));
  const read = async (alone) =>
    textOf(await merge(own, [], printed('본관1130'), async () => readingOf(alone, 0.99)));
  assert.deepEqual([await read('30'), await read('1180')], ['본관 1130', '본관 1180']);
});
