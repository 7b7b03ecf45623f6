import { distance } from 'fastest-levenshtein';
import { groupBy, subjectKey } from '#core';
import { best, sum } from '../numbers.js';
import { mend } from './mend.js';
import { isSubject, knownShare } from './subjects.js';

// What OCR makes of a character that it does not know.
const SCRAWL = /[!^|"`_=<>%{}\\]|一(?!般)|^[^(]*\)|\([^)]*$/;

// Decomposed, a Hangul syllable differs from its look-alike by one letter, not by all of itself.
const lettersOf = (title) => subjectKey(title).normalize('NFD');
const apart = (a, b) => distance(lettersOf(a), lettersOf(b));
const same = (a, b) => subjectKey(a) === subjectKey(b);
/** What tells "Maths 1" from "Maths 2" and "영어A" from "영어B". */
const levelOf = (title) =>
  subjectKey(title)
    .match(/\d+|(?<=[^a-z])[a-z]$|i+$/g)
    ?.join();

/** Of a title's close readings, the one with the most known words. */
function likeliestReading({ title, others, sure }) {
  const close = others.filter(
    (other) =>
      other.length === subjectKey(title).length &&
      apart(other, title) <= 2 &&
      levelOf(other) === levelOf(title),
  );
  return sure < 0.985 ? best([title, ...close], knownShare) : title;
}

/** Whether a cell's title is more likely a misreading of `rival`, which other cells agree on. */
function yieldsTo({ title, others, sure }, rival) {
  const gap = apart(title, rival);
  const size = lettersOf(rival).length;
  // "Programming" and "Programming Lab" are two subjects, unless one is barely legible.
  const distinct =
    subjectKey(title).includes(subjectKey(rival)) || levelOf(title) !== levelOf(rival);
  const longer =
    Math.abs(subjectKey(title).length - subjectKey(rival).length) > 1 && /\P{ASCII}/u.test(title);
  if ((distinct || longer) && sure > (longer ? 0.3 : 0.6)) return false;
  if (others.some((other) => same(other, rival))) return gap <= size / 2;
  if (sure < 0.75) return gap <= Math.max(1, size * 0.35) && size > 2;
  if (/[가-힣]/.test(rival) && isSubject(rival)) return gap === 1;
  return sure < 0.93 && gap <= Math.max(1, size * 0.15) && size > 2;
}

/** A spelling, with the cells that have it and the `weight` of all that speaks for it. */
function spellingOf(group, cells) {
  const { title } = best(group, (cell) => cell.sure + cell.title.split(' ').length / 10);
  const sure = Math.max(...group.map((cell) => cell.sure));
  const mentions = cells.filter(({ others }) => others.some((other) => same(other, title))).length;
  const votes = sum(group.map((cell) => cell.sure ** 3)) + mentions * 0.3;
  const share = knownShare(title);
  const weight = votes + share * 2 + Number(isSubject(title));
  return { title, sure, group, weight, familiar: share > 0.85 };
}

function isDoubtful(spelling, spellings) {
  const { title, sure, group, weight, familiar } = spelling;
  // Some timetables shorten every subject to one character; in any other, that is a fragment.
  if (title.length < 2)
    return (
      sure < 0.9 ||
      group.length < 2 ||
      spellings.filter((other) => other.title.length < 2).length < 4
    );
  // "算数4" among many of "算数" has more likely picked up a speck than a level.
  const speck =
    group.length === 1 &&
    spellings.some((other) => other.group.length > 2 && same(other.title, title.slice(0, -1)));
  if (SCRAWL.test(title)) return true;
  if (familiar) return sure < 0.6 || speck;
  const disputed = group.filter(({ others }) =>
    others.some((other) => !same(other, title) && apart(other, title) <= 2),
  );
  const agreed = group.length > 1 && disputed.length <= group.length / 2;
  const nearTwin = spellings.some(
    (other) => other.weight > weight && apart(other.title, title) === 1,
  );
  const amongKnown = spellings.filter((other) => other.familiar).length > spellings.length * 0.6;
  if (group.length < 3 && (nearTwin || (amongKnown && /\P{ASCII}/u.test(title)))) return true;
  return sure < (agreed ? 0.93 : 0.975);
}

/**
 * Subjects repeat, so cells vote on their spelling, helped by the list of common subjects. Gives
 * each cell its `title` and whether that is still `doubted`.
 */
export function agreeOnTitles(read) {
  const cells = read.map((cell) => ({
    ...cell,
    title: mend({ ...cell, title: likeliestReading(cell) }),
  }));
  const groups = [...groupBy(cells, ({ title }) => subjectKey(title)).values()];
  const spellings = groups.map((group) => spellingOf(group, cells));
  return cells.map((cell) => {
    const own = spellings.find(({ group }) => group.includes(cell));
    const settled = isSubject(own.title) && cell.sure > 0.8;
    const sure = Math.max(cell.sure, own.sure - 0.1);
    const rivals = spellings.filter(
      (rival) => !settled && rival.weight > own.weight && yieldsTo({ ...cell, sure }, rival.title),
    );
    const winner =
      best(rivals, ({ title, weight }) => weight / (1 + apart(cell.title, title)) ** 3) ?? own;
    const guessed = !winner.familiar && apart(cell.title, winner.title) > (cell.sure < 0.5 ? 0 : 1);
    return { ...cell, title: winner.title, doubted: guessed || isDoubtful(winner, spellings) };
  });
}
