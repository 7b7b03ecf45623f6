import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { fitBlockText, titleSizeFor } from './blockText.js';

const area = (width, lines) => ({ width, height: 13 * lines, fontSize: 11 });
const titleIn = (title, width, lines, titles) =>
  fitBlockText(title, [], area(width, lines), titles).titleText;

test('the height goes to the title, then the room, then the teacher', () => {
  const fit = (lines) => fitBlockText('Religious Studies', ['H9', 'Ms Patel'], area(60, lines));
  assert.deepEqual(
    [2, 3, 4].map((lines) => [fit(lines).titleText, fit(lines).detailText]),
    ['', 'H9', 'H9\nMs Patel'].map((details) => ['Religious\nStudies', details]),
  );
});

test('a word or a Korean phrase breaks only when it is wider than the block', () => {
  assert.equal(titleIn('창의적 체험활동', 56, 3), '창의적\n체험활동');
  assert.equal(titleIn('Design & Technology', 56, 3), 'Design &\nTechnology');
  assert.equal(titleIn('Design & Technology', 42, 3), 'Design &\nTechno-\nlogy');
});

test('Japanese leaves no character alone on the last line', () => {
  assert.equal(titleIn('物理学実験', 48, 3), '物理学\n実験');
});

test('a cut title keeps what tells it from the others', () => {
  const titles = [
    'Advanced Mathematics I',
    'Advanced Mathematics II',
    'Advanced Physics',
    'Art History',
  ];
  assert.deepEqual(
    titles.map((title) => titleIn(title, 48, 1, titles)),
    ['A…Math…I', 'A…Mat…II', 'A…Physi…', 'Art History'],
  );
});

test('a cut never splits an emoji', () => {
  assert.equal(titleIn('👩‍👩‍👧'.repeat(6), 40, 1), '👩‍👩‍👧👩‍👩‍👧…');
});

const word = fc.constantFrom(
  ...'Maths Advanced Chemistry Lab I II 1 2 A B 수학 생명과학 物理学 実験'.split(' '),
);
const anyTitle = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
const bare = (text) => text.replace(/[\s-]/g, '');

test('two titles that differ never look the same', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(anyTitle, { minLength: 2, maxLength: 6 }),
      fc.integer({ min: 36, max: 90 }),
      fc.integer({ min: 1, max: 3 }),
      (titles, width, lines) =>
        new Set(titles.map((title) => titleIn(title, width, lines, titles))).size === titles.length,
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a wider block never cuts a title that a narrower one shows whole', () => {
  fc.assert(
    fc.property(
      anyTitle,
      fc.integer({ min: 20, max: 90 }),
      fc.nat(30),
      fc.integer({ min: 1, max: 5 }),
      (title, width, more, lines) => {
        const isWhole = (each) => bare(titleIn(title, each, lines)) === bare(title);
        return !isWhole(width) || isWhole(width + more);
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a block too narrow for two letters has no text, and says so', () => {
  assert.deepEqual(fitBlockText('Maths', [], area(14, 5)), { isCramped: true });
});

test('the title size is the largest that breaks no word', () => {
  const sizeFor = (title) =>
    titleSizeFor([{ title, width: 62, height: 40 }], { least: 11, most: 13 });
  assert.deepEqual(['Art', 'Computing', 'Microeconomics'].map(sizeFor), [13, 12, 11]);
});
