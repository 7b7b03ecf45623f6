import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf } from '../testing/writing.js';
import { confidenceOf, lettersOf } from './reading.js';
import { consensus } from './vote.js';

test('readings vote on each character, and disagreement makes the result less sure', () => {
  const voted = consensus([
    readingOf('제육관'),
    readingOf('체육관'),
    readingOf('체욱관'),
    readingOf('체육', 0.5),
  ]);
  assert.equal(lettersOf(voted), '체육관');
  assert.ok(confidenceOf(voted) < 0.9);
});

test('a reading of another length lowers the confidence too, and an empty one does not', () => {
  const beside = (other) =>
    confidenceOf(consensus(['ドイツ語', 'ドイツ語', other].map((text) => readingOf(text))));
  assert.ok(beside('ドドイツ語') < 0.85);
  assert.equal(beside(''), 0.9);
});
