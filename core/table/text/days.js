import { distance } from 'fastest-levenshtein';
import { oncePer } from '../../numbers.js';
import { parseDay } from '../../parse/index.js';
import { LEGIBLE } from '../../spelling/confidence.js';

const NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const DATES =
  /\d+\s*[年년]|\d+\s*[月월]\s*\d+\s*[日일]?|\d+\s*[日일](?=.)|\d+(st|nd|rd|th)?|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/g;
// A fortnight's days are often "Mon A" and "Mon B".
const WEEK_LETTER = /(?<=^(mon|tue|wed|thu|fri)|day)(week|wk)?[ab]$/;
const LONGEST_HEADING = 28;

function exactDay(text) {
  const word = text
    .replace(DATES, '')
    .replace(/[^\p{L}]/gu, '')
    .replace(WEEK_LETTER, '');
  // "18日" is a date, not Sunday.
  if (!word || /^\d+\s*[日일]$/.test(text)) return null;
  const bilingual = word.match(/^([^a-z]+)([a-z]{3,})$/) ?? word.match(/^([a-z]{3,})([^a-z]+)$/);
  return (
    parseDay(word.replace(/(?<=^.[曜요]).$/u, (last) => (/[가-힣]/.test(last) ? '일' : ''))) ??
    (bilingual && (parseDay(bilingual[2]) ?? parseDay(bilingual[1])))
  );
}

function misspeltDay(text, confidence) {
  const word = text.replace(/[^a-z]/g, '');
  const isNear = (name) =>
    word.length > 4
      ? distance(word, name) <= name.length / 4
      : word.length > 2 && confidence < LEGIBLE && distance(word, name.slice(0, word.length)) === 1;
  const near = NAMES.filter(isNear);
  return near.length === 1 ? NAMES.indexOf(near[0]) + 1 : null;
}

/** The day that a heading names, whatever date stands beside it, or `null`. */
export const dayOfHeading = oncePer(({ text, confidence, others }) => {
  if (text.length > LONGEST_HEADING || /\d:\d\d/.test(text)) return null;
  const readings = [text, ...others].map((reading) => reading.normalize('NFKC').toLowerCase());
  return readings.map(exactDay).find(Boolean) ?? misspeltDay(readings[0], confidence);
});

const ENGLISH_DAY =
  /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?(?![a-z])/gi;
// As in course catalogues: "MWF", "TTh", "TuTh", "M/W".
const INITIALS = /(?<![A-Za-z])(?:(?:M[Oo]?|T[UuHh]?|W[Ee]?|R|Fr?|S[AaUu])[/, ]*)+(?=\s*\d|\.?$)/;
const INITIAL = /M[Oo]?|T[UuHh]?|W[Ee]?|R|Fr?|S[AaUu]/g;
const EAST_ASIAN_DAYS =
  /(?<![\p{L}\d])(?:[월화수목금토일月火水木金土日](?:요일|曜日?)?[\s,/·・~-]*)+(?!\p{L})|(?<=[\d)])[월화수목금토月火水木金土](?=\s*\(?\d\d?(?:[:,]|$))/u;

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

/** The days named in a course list's entry: "Mon/Wed", "Mon-Fri", "TTh", "월,수", "火". */
export function daysIn(text) {
  const eastAsian = text.match(EAST_ASIAN_DAYS)?.[0].replace(/요일|曜日?/g, '');
  const names =
    text.match(ENGLISH_DAY) ??
    eastAsian?.match(/\p{L}/gu) ??
    text.match(INITIALS)?.[0].match(INITIAL) ??
    [];
  const days = names.map((name) => parseDay({ T: 'tu', R: 'th' }[name] ?? name));
  const spans = /(?:day|mon|tue|wed|[월화수月火水])\s*(?:[-–~]|to)\s*\p{L}/iu.test(text);
  return spans && days.length === 2 && days[1] - days[0] > 2 ? range(...days) : [...new Set(days)];
}

/** A list entry's text without the days that it names in words. */
export const withoutDays = (text) =>
  text
    .replace(ENGLISH_DAY, '')
    .replace(EAST_ASIAN_DAYS, '')
    .replace(/[\s/,&·–-]{2,}(?=\d|$)/g, ' ');

const WEEKS = [
  /\b(?:week|wk)\s?[a1]\b|\ba\s?week|\bodd\b|[a1]\s?[주週調]|[홀훌]수|奇数/i,
  /\b(?:week|wk)\s?[b2]\b|\bb\s?week|\beven\b|[b2]\s?[주週調]|짝수|偶数/i,
];

/** 1 for a text that names week A or the odd week, 2 for the other, and `null` for both or neither. */
export function weekIn(text) {
  const [first, second] = WEEKS.map((week) => week.test(text));
  // "Week 1-13" is a range of the term's weeks.
  return first === second || /\d\s?[-–~,]\s?\d/.test(text) ? null : first ? 1 : 2;
}
