import { distance } from 'fastest-levenshtein';
import { best, oncePerText } from '../numbers.js';
import { subjectKey } from '../text.js';
import { lettersApart, splitLevel } from './compare.js';
import { SURE } from './confidence.js';
import { knownShare, SUBJECTS } from './subjects.js';

const SPELT = SUBJECTS.filter((word) => /^(\w{5,}|[ァ-ー]{4,})$/.test(word));
const SYLLABLES = /[가-힣\p{sc=Han}]/gu;

const stemless = (word) => word.toLowerCase().replaceAll('l', 'i');

/** In small print "i" and "l" are the same stroke, whatever the model says. */
function withTrueStems(word) {
  const [, stem, bars] = word.match(/^(.*?)([Il]*)$/);
  if (bars && SPELT.includes(stem)) return `${stem} ${'I'.repeat(bars.length)}`;
  const known = SPELT.find((other) => stemless(other) === stemless(word));
  return known && /[a-z]/.test(word) ? word[0] + known.slice(1) : word;
}

/** Shapes that OCR cannot tell apart, though their neighbours can. */
const withoutLookalikes = oncePerText((title) =>
  title
    .replace(/^\((?![^(]*\))/, 'C')
    .replace(/(?<=\p{sc=Han}|[가-힣])\s?[|!]\s?$/u, 'I')
    .replace(/^\[(?!.*\])|(?<!\[.*)\]$/, '')
    .replace(/^(?!\.[A-Z]{3})[^\p{L}\d([【]+|[\s.,:;'"|_-]+$/gu, '')
    .replace(/(?<=[가-힣])[.ㆍ](?=[가-힣])|(?<=^기술|^사회)-/g, '·')
    .replace(/(?<=[ぁ-ヿ\p{sc=Han}])\.(?=[ぁ-ヿ\p{sc=Han}])/gu, '・')
    .replace(/(?<=[学語習験])[則皿]$/, 'Ⅱ')
    .replace(/(?<=Ⅲ)I$/, '')
    .replace(/(?<=図)[HI]$/, '工')
    .replace(/(?<=[ァ-ヶ])[一-](?=[ァ-ヶ]|$)/g, 'ー')
    .replace(/(?<=フ)エ/g, 'ェ')
    .replace(/エ(?=[学作業芸])|(?<=図)エ/g, '工')
    .replace(/カ(?=学)/g, '力')
    .replace(
      /(?<=[ァ-ー])[力口夕二卜工](?=[ァ-ー])/g,
      (kanji) => 'カロタニトエ'['力口夕二卜工'.indexOf(kanji)],
    )
    .replace(/(?<=[A-Z])[ノ/]+(?=[A-Z])/g, '/')
    .replace(/(?<=[a-z]{3})[!I][Il!]{1,2}$/, (numeral) => ` ${'I'.repeat(numeral.length)}`)
    .replace(/[A-Za-z]{5,}/g, withTrueStems)
    .replace(/(?<=[\s-]|\p{sc=Han}|[가-힣])(?:[Il|][Il|!/1]{1,2}|[l|])$/u, (numeral) =>
      'I'.repeat(numeral.length),
    )
    .replace(/(?<=[A-Z]{2})0(?=\d{4})|(?<=^|[A-Z])0(?=[A-Z]{2})/g, 'O')
    .replace(/\bAl\b|^시(?=기초|개론|입문|프로그래밍|융합|활용|윤리)/, 'AI')
    .replace(/\bloT\b/, 'IoT')
    .replace(/(?<=\s)[Il]{2,3}(?=[\s(])/, (numeral) => 'I'.repeat(numeral.length))
    .replace(/\(\s/g, '(')
    .replace(/[ㄱ-ㅣ]/g, ''),
);

const nearestWord = oncePerText((word) => {
  const near = SPELT.filter((known) => distance(known.toLowerCase(), word.toLowerCase()) <= 1);
  if (near.length !== 1 || word.toLowerCase().startsWith(near[0].toLowerCase())) return word;
  return /[a-z]/.test(word) ? near[0] : near[0].toUpperCase();
});

/** Replaces a character that was hard to see by one from another reading that makes a known word. */
function withKnownWords(title, weak, others) {
  const seen = new Set(others.join('').match(SYLLABLES));
  return title.replace(SYLLABLES, (own, at) => {
    const shareWith = (character) =>
      knownShare(title.slice(0, at) + character + title.slice(at + 1));
    return weak.includes(own) ? best([own, ...seen], shareWith) : own;
  });
}

/** Of a title's close readings, the one with the most known words. */
function likeliestReading(title, others) {
  const isClose = (other) =>
    other.length === subjectKey(title).length &&
    lettersApart(other, title) <= 2 &&
    splitLevel(other).level === splitLevel(title).level;
  return best([title, ...others.filter(isClose)], knownShare);
}

/** Corrects the usual misreadings in a title; `weak` holds the characters that were hard to see. */
export function correctMisreadings({ title, confidence, weak, others }) {
  if (confidence > SURE) return withoutLookalikes(title) || title;
  const tidy = withoutLookalikes(likeliestReading(title, others)) || title;
  return withKnownWords(tidy, weak, others)
    .replace(/(?<=\p{sc=Han}|[가-힣])8$/u, 'B')
    .replace(/[A-Za-z]{5,}|[ァ-ー]{4,}/g, nearestWord);
}
