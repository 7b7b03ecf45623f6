import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { DAYS } from '../timetable/week.js';
import { parseDay } from './day.js';

const { days } = JSON.parse(
  readFileSync(new URL('../../fixtures/times-and-days.json', import.meta.url)),
);

const RELATIVES = [
  ['M', 'Mondays', 'every Monday', '월욜', '매주 월요일', '㈪', 'げつようび', 'ＭＯＮ'],
  ['Tu', 'Tues', '화'.normalize('NFD'), '【火】'],
  ['W', 'Weds', '수 요일', '毎週水曜日'],
  ['Th', 'thur', '（木）'],
  ['F', ' Fri, ', '金'],
  ['Sa', '[土]'],
  ['su', '일', '일요일', '日', '日曜'],
];

test('reads every day in the fixture', () => {
  for (const [text, day] of days) assert.equal(parseDay(text), day, text);
});

test('reads the other ways that people write a day', () => {
  RELATIVES.forEach((texts, index) => {
    for (const text of texts) assert.equal(parseDay(text), index + 1, text);
  });
});

test('does not find a day inside another word, a date or a list', () => {
  const texts = ['수학', '日本語', '요일', '曜日', '3月', '1', 'Mon/Wed', '월수', 'Wedding', null];
  for (const text of texts) assert.equal(parseDay(text), null, text);
});

test('reads back any day as each language prints it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DAYS),
      fc.constantFrom('en', 'ko', 'ja'),
      fc.constantFrom('short', 'long'),
      (day, locale, weekday) => {
        const date = new Date(2024, 0, day);
        assert.equal(parseDay(date.toLocaleDateString(locale, { weekday })), day);
      },
    ),
    SEEDED,
  );
});
