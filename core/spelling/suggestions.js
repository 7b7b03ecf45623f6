import { countCharacters } from '../text.js';
import { differInLevel, findMisread, lettersOf } from './compare.js';

// Codes are one step from each other by design: IDP and SDP, PSA LAB and PSS LAB, CS101 and CS102.
const CODES = [/^[A-Z\d&]{1,4}(?![\p{L}\d])/u, /\d{2,}/];

const describe = ({ title, rows }) => ({
  title,
  size: lettersOf(title).length,
  short: countCharacters(title) < 4,
  codes: CODES.map((code) => title.normalize('NFKC').match(code)?.[0]),
  count: rows.length,
  doubted: rows.every(({ reading }) => reading?.doubts.includes('title')),
});

function slipsAllowed(odd, usual) {
  if (differInLevel(odd.title, usual.title)) return -1;
  if (odd.codes.some((code, at) => code && usual.codes[at] && code !== usual.codes[at])) return 0;
  if (odd.size >= 10) return 2;
  if (odd.size >= 5 && !odd.short) return 1;
  // Short names are one step from each other by nature (과학 and 화학).
  return Number(odd.count === 1 && usual.count > 1 && odd.doubted && odd.size > 1);
}

/** Maps each title that looks like a misreading to the spelling that the user is offered. */
export function likelySpellings(subjects) {
  const ranked = subjects.map(describe).sort((a, b) => b.count - a.count || a.doubted - b.doubted);
  const misread = [...findMisread(ranked, slipsAllowed)];
  return new Map(misread.map(([odd, usual]) => [odd.title, usual.title]));
}
