import { distance } from 'fastest-levenshtein';
import { best } from '../numbers.js';
import { isSubject, SUBJECTS } from './subjects.js';

const ENGLISH = SUBJECTS.filter((word) => /^\w{5,}$/.test(word));
const KATAKANA = SUBJECTS.filter((word) => /^[ァ-ー]{4,}$/.test(word));
const KANJI = SUBJECTS.filter((word) => /^\p{sc=Han}+$/u.test(word));

/** Shapes that OCR cannot tell apart, though their neighbours can. */
const withoutLookalikes = (title) =>
  title
    .replace(/^\((?![^(]*\))/, 'C')
    .replace(/^[^\p{L}\d([【]+|[\s.,:;'"|_-]+$/gu, '')
    .replace(/(?<=[ァ-ヶ])[一-](?=[ァ-ヶ]|$)/g, 'ー')
    .replace(/(?<=フ)エ/g, 'ェ')
    .replace(/(?<=\s|\p{sc=Han}|[가-힣])(?:[Il|]{2,3}|[l|])$/u, (numeral) =>
      'I'.repeat(numeral.length),
    )
    .replace(/(?<=[A-Z]{2})0(?=\d{4})|(?<=[A-Z])0(?=[A-Z]{2})/g, 'O')
    .replace(/\(\s/g, '(')
    .replace(/[ㄱ-ㅣ]/g, '');

function nearestWord(word, list) {
  const near = list.filter((known) => distance(known.toLowerCase(), word.toLowerCase()) <= 1);
  if (near.length !== 1 || word.toLowerCase().startsWith(near[0].toLowerCase())) return word;
  return /[a-z]/.test(word) ? near[0] : near[0].toUpperCase();
}

/** Replaces a kanji that was hard to see by the one that makes a known word with its neighbours. */
function withKnownKanji(title, weak, others) {
  const wordsAt = (text, at, fits) =>
    KANJI.flatMap((word) =>
      [...word].flatMap((kanji, offset) => {
        const before = at >= offset && text.startsWith(word.slice(0, offset), at - offset);
        const whole = before && text.startsWith(word.slice(offset + 1), at + 1);
        return whole && fits(kanji) ? [{ word, kanji, from: at - offset }] : [];
      }),
    );
  const isInWord = (at) => wordsAt(title, at, (kanji) => kanji === title[at]).length > 0;
  return title.replace(/\p{sc=Han}/gu, (own, at) => {
    if (!weak.includes(own) || isInWord(at)) return own;
    const free = wordsAt(title, at, () => true).filter(({ word, from }) =>
      [...word].every((_, offset) => !isInWord(from + offset)),
    );
    const seen = best(free, ({ kanji }) => others.filter((other) => other.includes(kanji)).length);
    const supported = others.some((other) => other.includes(seen?.kanji));
    return supported || free.length === 1 ? seen.kanji : own;
  });
}

/** Mends the usual misreadings in a title; `weak` holds the characters that were hard to see. */
export function mend({ title, sure, weak, others }) {
  const tidy = withoutLookalikes(title) || title;
  if (sure > 0.95 || isSubject(tidy)) return tidy;
  return withKnownKanji(tidy, weak, others)
    .replace(/[A-Za-z]{5,}/g, (word) => (sure < 0.85 ? nearestWord(word, ENGLISH) : word))
    .replace(/[ァ-ー]{4,}/g, (word) => nearestWord(word, KATAKANA));
}
