import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from '../util/i18n';
import locales from '.';

const flatten = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : flatten(value, [...path, key]),
  );

// Korean and Japanese have no singular form.
const messagesOf = (language) =>
  new Map(flatten(locales[language].translation).filter(([key]) => !key.endsWith('_one')));
const slotsOf = (text) => [...new Set(text.match(/{{\w+/g))].sort();
const english = messagesOf('en');

function keysIn(source) {
  const prefix = source.match(/getFixedT\(null, null, '([\w.]+)'/)?.[1];
  const keys = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]);
  return prefix ? keys.map((key) => `${prefix}.${key}`) : keys;
}

test.each(['ko', 'ja'])('%s has every English message, with the same slots', (language) => {
  const slots = (messages) =>
    Object.fromEntries([...messages].map(([key, text]) => [key, slotsOf(text)]));
  expect(slots(messagesOf(language))).toEqual(slots(english));
});

test('every key that the code spells out exists', () => {
  const root = join(__dirname, '..');
  const used = ['components', 'screens', 'store', 'util']
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file)),
    )
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => keysIn(readFileSync(file, 'utf8')));
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((key) => !english.has(key) && !english.has(`${key}_other`))).toEqual([]);
});

test('a user’s text stays text inside a message', () => {
  const place = '<b>&</b> {{problem}} $t(actions.save) $& $1';
  expect(i18n.t('errors.badField', { place, problem: '{{place}}' })).toBe(
    `Nothing was imported. ${place}: {{place}}`,
  );
});

test.each(['ko', 'ja'])('a count of one is worded in %s, not in English', (lng) => {
  expect(i18n.t('week.hidden', { lng, count: 1 })).toBe(
    i18n.t('week.hidden', { lng, count: 2 }).replace('2', '1'),
  );
});
