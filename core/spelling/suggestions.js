import { distance } from 'fastest-levenshtein';
import { countCharacters } from '../text.js';
import { lettersOf, splitLevel } from './compare.js';

// Shapes that readers confuse, each folded to one of its kind.
const LOOK_ALIKES = {
  0: 'o',
  1: 'l',
  i: 'l',
  '|': 'l',
  5: 's',
  rn: 'm',
  力: 'カ',
  工: 'エ',
  一: 'ー',
};
const LOOK_ALIKE = /rn|[01i|5力工一]/g;

// Codes are one step from each other by design: IDP and SDP, PSA LAB and PSS LAB, CS101 and CS102.
const INITIALS = /^[A-Z\d&]{1,4}(?![\p{L}\d])/u;
const NUMBER = /\d{2,}/;

function describe({ title, rows }) {
  const shape = lettersOf(title)
    .replace(LOOK_ALIKE, (text) => LOOK_ALIKES[text])
    .replace(/[^\p{L}\p{N}]/gu, '');
  const plain = title.normalize('NFKC');
  return {
    title,
    shape,
    codes: [INITIALS, NUMBER].map((code) => plain.match(code)?.[0]),
    ...splitLevel(title),
    count: rows.length,
    doubted: rows.every(({ reading }) => reading?.doubts.includes('title')),
  };
}

function slipsAllowed(odd, usual) {
  if (odd.codes.some((code, at) => code && usual.codes[at] && code !== usual.codes[at])) return 0;
  if (odd.shape.length >= 10) return 2;
  if (countCharacters(odd.title) >= 4 && odd.shape.length >= 5) return 1;
  // Short names are one step from each other by nature (과학 and 화학).
  const isStray = odd.count === 1 && usual.count >= 2;
  return isStray && odd.doubted && odd.shape.length >= 2 ? 1 : 0;
}

function isMisreadingOf(odd, usual) {
  const otherLevel = odd.level !== usual.level;
  if (otherLevel && ((odd.level && usual.level) || odd.stem === usual.stem)) return false;
  const allowed = slipsAllowed(odd, usual);
  return (
    Math.abs(odd.shape.length - usual.shape.length) <= allowed &&
    distance(odd.shape, usual.shape) <= allowed
  );
}

/** Maps the title of each subject that looks like a misreading to the likelier spelling. */
export function likelySpellings(subjects) {
  const likeliestFirst = subjects
    .map(describe)
    .filter(({ shape }) => shape)
    .sort((a, b) => b.count - a.count || a.doubted - b.doubted);
  const spellings = new Map();
  const accepted = [];
  for (const subject of likeliestFirst) {
    const usual = accepted.find((other) => isMisreadingOf(subject, other));
    if (usual) spellings.set(subject.title, usual.title);
    else accepted.push(subject);
  }
  return spellings;
}
