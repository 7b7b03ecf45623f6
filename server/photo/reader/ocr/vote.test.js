import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  consensus,
  lettersOf,
  confidenceOf,
  withKanjiFrom,
  withLatinFrom,
  withPlaces,
} from './vote.js';

const reading = (text, confidence = 0.9) =>
  withPlaces([...text].map((letter) => ({ text: letter, confidence })));

test('readings vote on each character, and disagreement makes the result less sure', () => {
  const voted = consensus([
    reading('제육관'),
    reading('체육관'),
    reading('체욱관'),
    reading('체육', 0.5),
  ]);
  assert.equal(lettersOf(voted), '체육관');
  assert.ok(confidenceOf(voted) < 0.9);
});

test('a surer kanji from PaddleOCR wins, in its Japanese form', () => {
  assert.equal(
    lettersOf(withKanjiFrom(reading('物理宏験', 0.6), reading('物理实验', 0.95))),
    '物理実験',
  );
});

test('Latin letters from PaddleOCR replace the garbled in their place', () => {
  const seen = reading('기초FPGA실', 0.99).slice(2, 6);
  assert.equal(lettersOf(withLatinFrom(reading('기초666&실', 0.7), seen)), '기초FPGA실');
});
