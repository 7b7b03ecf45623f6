import { groupBy } from '../collections.js';
import { best, sortedBy, sum } from '../numbers.js';
import { subjectKey } from '../text.js';
import { differInLevel, findMisread, lettersOf } from './compare.js';
import { CLEAR, FAINT, LEGIBLE } from './confidence.js';
import { correctMisreadings } from './misreadings.js';
import { isSubject, knownShare } from './subjects.js';

/** A spelling, with the `cells` that have it and the `weight` of all that speaks for it. */
function spellingOf([key, cells]) {
  // A space is more often lost than made up.
  const { title, confidence } = best(cells, (cell) => cell.confidence + cell.title.length / 10);
  const votes = sum(cells.map((cell) => cell.confidence ** 3));
  const weight = votes + knownShare(title) * 2 + Number(isSubject(title));
  const others = new Set(cells.flatMap((cell) => cell.others.map(subjectKey)));
  return { key, title, confidence, cells, weight, others };
}

/** The less sure a reading, the more of its letters may be changed without asking. */
function slipsAllowed({ key, title, confidence, others }, usual) {
  // "Programming" and "Programming Lab" are two subjects, unless one is barely legible.
  const distinct = key.includes(usual.key) || differInLevel(title, usual.title);
  if (distinct ? confidence > FAINT : isSubject(title) && confidence > LEGIBLE) return -1;
  if (Math.abs(key.length - usual.key.length) > 1 && /\P{ASCII}/u.test(key)) return -1;
  const size = lettersOf(usual.title).length;
  if (others.has(usual.key)) return size / 2;
  if (confidence < LEGIBLE) return size / 3;
  if (confidence < CLEAR) return Math.round(size / 6);
  return /[가-힣]/.test(usual.title) && isSubject(usual.title) ? 1 : -1;
}

/**
 * Subjects repeat, so cells vote on their spelling, helped by the list of common subjects. Gives
 * each cell its `title` and the `spelling` that won.
 */
export function agreeOnTitles(read) {
  const cells = read.map((cell) => ({ ...cell, title: correctMisreadings(cell) }));
  const spellings = [...groupBy(cells, ({ title }) => subjectKey(title))].map(spellingOf);
  const ranked = sortedBy(spellings, ({ weight }) => -weight);
  const misread = findMisread(ranked, slipsAllowed);
  const winners = new Map(spellings.map((own) => [own.key, misread.get(own) ?? own]));
  return cells.map((cell) => {
    const spelling = winners.get(subjectKey(cell.title));
    return { ...cell, title: spelling.title, spelling };
  });
}
