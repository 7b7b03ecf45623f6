import { distance } from 'fastest-levenshtein';
import { groupBy, subjectKey } from '#core';
import { best, sum } from '../numbers.js';
import { mend } from './mend.js';
import { isSubject, knownShare, LEVEL, SUBJECTS } from './subjects.js';

const HANGUL = /[가-힣]/;
// Decomposed, a Hangul syllable differs from its look-alike by one letter, not by all of itself.
const lettersOf = (title) => subjectKey(title).normalize('NFD');
const apart = (a, b) => distance(lettersOf(a), lettersOf(b));
const endingOf = (title) =>
  subjectKey(title)
    .match(/\d+|(?<=[^a-z])[a-z]$|i+$/g)
    ?.join();

/** The spelling with more known words, among a title's other readings or one stroke away. */
function likelierSpelling({ title, others, sure }) {
  const level = title.match(LEVEL)?.[0] ?? '';
  const stem = title.slice(0, title.length - level.length);
  const alike = others.filter(
    (other) =>
      apart(other, title) <= 2 &&
      Math.abs(other.length - title.length) < 2 &&
      endingOf(other) === endingOf(title),
  );
  const seen = best(
    alike.filter((other) => subjectKey(other).length >= subjectKey(title).length || sure < 0.8),
    knownShare,
  );
  if (seen && sure < 0.985 && knownShare(seen) > knownShare(title)) return seen;
  if (sure > (HANGUL.test(stem) ? 0.9 : 0.8) || /^[ -~]*$/.test(stem)) return null;
  if (knownShare(title) > 0) return null;
  const near = SUBJECTS.filter((known) => known.length === stem.length && apart(known, stem) === 1);
  return near.length === 1 ? near[0] + level : null;
}

/** Whether a cell's title is more likely a misreading of `rival`, which other cells agree on. */
function yieldsTo(cell, rival) {
  const gap = apart(cell.title, rival);
  const size = lettersOf(rival).length;
  // "Programming" and "Programming Lab" are two subjects, however unsure either is.
  if (subjectKey(cell.title).startsWith(subjectKey(rival)) && cell.sure > 0.6) return false;
  if (endingOf(cell.title) !== endingOf(rival) && cell.sure > 0.6) return false;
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
    return { ...cell, title: (!isSubject(title) && likelierSpelling({ ...cell, title })) || title };
  });
  const spellings = [...groupBy(mended, ({ title }) => subjectKey(title)).values()].map((group) => {
    const { title, sure } = best(group, (cell) => cell.sure + cell.title.split(' ').length / 10);
    const known = isSubject(title);
    const mentions = mended.filter(({ others }) =>
      others.some((other) => subjectKey(other) === subjectKey(title)),
    ).length;
    return {
      title,
      sure,
      known,
      group,
      dissent: group.filter(({ others }) =>
        others.some(
          (other) =>
            other.length === subjectKey(title).length && subjectKey(other) !== subjectKey(title),
        ),
      ).length,
      weight:
        sum(group.map((cell) => cell.sure ** 3)) +
        mentions * 0.3 +
        knownShare(title) * 2 +
        Number(known),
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
    const familiar = winner.known || knownShare(winner.title) > 0.85;
    const agreed = winner.group.length > 1 && winner.group.length > winner.dissent;
    const enough = familiar ? 0.6 : agreed ? 0.93 : 0.975;
    // Of two spellings that are nearly the same, one is probably wrong.
    const twin =
      !familiar &&
      spellings.some(
        (other) =>
          other !== winner &&
          other.weight > winner.weight &&
          apart(other.title, winner.title) === 1 &&
          winner.title.length > 1 &&
          !agreed,
      );
    const guessed = winner !== own && !winner.known && cell.sure < 0.5;
    return {
      ...cell,
      title: winner.title,
      doubted: winner.sure < enough || guessed || twin || winner.title.length < 2,
    };
  });
}
