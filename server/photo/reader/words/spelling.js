import { distance } from 'fastest-levenshtein';
import { groupBy, subjectKey } from '#core';
import { best, sum } from '../numbers.js';
import { mend } from './mend.js';
import { isSubject, LEVEL, SUBJECTS } from './subjects.js';

const HANGUL = /[가-힣]/;
// Decomposed, a Hangul syllable differs from its look-alike by one letter, not by all of itself.
const lettersOf = (title) => subjectKey(title).normalize('NFD');
const apart = (a, b) => distance(lettersOf(a), lettersOf(b));
const endingOf = (title) =>
  subjectKey(title)
    .match(/\d+|(?<=[^a-z])[a-z]$|i+$/g)
    ?.join();

/** The known subject that an unknown title most likely is, judged by its other readings too. */
function knownSubject({ title, others, sure }) {
  const level = title.match(LEVEL)?.[0] ?? '';
  const stem = title.slice(0, title.length - level.length);
  const seen = sure < 0.96 && others.find((other) => isSubject(other) && apart(other, title) <= 2);
  if (seen) return seen;
  if (sure > (HANGUL.test(stem) ? 0.9 : 0.8) || /^[ -~]*$/.test(stem)) return null;
  const near = SUBJECTS.filter((known) => known.length === stem.length && apart(known, stem) === 1);
  return near.length === 1 ? near[0] + level : null;
}

/** Whether a cell's title is more likely a misreading of `rival`, which other cells agree on. */
function yieldsTo(cell, rival) {
  const gap = apart(cell.title, rival);
  const size = lettersOf(rival).length;
  // "Programming" and "Programming Lab" are two subjects, however unsure either is.
  if (subjectKey(cell.title).startsWith(subjectKey(rival)) && cell.sure > 0.6) return false;
  if (endingOf(cell.title) !== endingOf(rival) && cell.sure > 0.8) return false;
  if (cell.others.some((other) => subjectKey(other) === subjectKey(rival))) return gap <= size / 2;
  if (cell.sure < 0.75) return gap <= Math.max(1, size * 0.35) && size > 2;

  if (HANGUL.test(rival) && isSubject(rival)) return gap === 1;
  return cell.sure < 0.93 && gap <= Math.max(1, size * 0.15) && size > 2;
}

/**
 * Subjects repeat, so cells vote on their spelling, helped by the list of common subjects. Gives
 * each cell its `title` and whether that is still `doubted`.
 */
export function agreeOnTitles(cells) {
  const mended = cells.map((cell) => {
    const title = mend(cell);
    return { ...cell, title: (!isSubject(title) && knownSubject({ ...cell, title })) || title };
  });
  const spellings = [...groupBy(mended, ({ title }) => subjectKey(title)).values()].map((group) => {
    const { title, sure } = best(group, (cell) => cell.sure + cell.title.split(' ').length / 10);
    const known = isSubject(title);
    return {
      title,
      sure,
      known,
      group,
      weight: sum(group.map((cell) => cell.sure ** 3)) + (known ? 3 : 0),
    };
  });
  return mended.map((cell) => {
    const own = spellings.find(({ group }) => group.includes(cell));
    const settled = own.known && cell.sure > 0.8;
    const rivals = spellings.filter(
      (rival) =>
        !settled &&
        rival.weight > own.weight &&
        yieldsTo({ ...cell, sure: Math.max(cell.sure, own.sure - 0.1) }, rival.title),
    );
    const winner =
      best(rivals, (rival) => rival.weight / (1 + apart(cell.title, rival.title)) ** 3) ?? own;
    const enough = winner.known ? 0.5 : winner.group.length > 1 ? 0.85 : 0.92;
    const guessed = winner !== own && !winner.known && cell.sure < 0.5;
    return {
      ...cell,
      title: winner.title,
      doubted: winner.sure < enough || guessed || winner.title.length < 2,
    };
  });
}
