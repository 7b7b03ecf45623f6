import { groupBy } from '../collections.js';
import { best, sum } from '../numbers.js';
import { subjectKey } from '../text.js';
import { lettersApart, lettersOf, splitLevel } from './compare.js';
import { correctMisreadings } from './misreadings.js';
import { isSubject, knownShare } from './subjects.js';

// What OCR makes of a character that it does not know.
const GARBLED = /[!^|"`_=<>%{}\\]|一(?!般)|^[^(]*\)|\([^)]*$/;
// The engines take turns on such a title, and letters are lost between them.
const MIXED_SCRIPTS = /\P{ASCII}[!-~]+\P{ASCII}|\P{ASCII}[!-~]{2}|[!-~]{2}\P{ASCII}/u;

const same = (a, b) => subjectKey(a) === subjectKey(b);
const levelOf = (title) => splitLevel(title).level;

/** Of a title's close readings, the one with the most known words. */
function likeliestReading({ title, others, confidence }) {
  const close = others.filter(
    (other) =>
      other.length === subjectKey(title).length &&
      lettersApart(other, title) <= 2 &&
      levelOf(other) === levelOf(title),
  );
  return confidence < 0.985 ? best([title, ...close], knownShare) : title;
}

/** Whether a cell's title is more likely a misreading of `rival`, which other cells agree on. */
function yieldsTo({ title, others, confidence }, rival) {
  const gap = lettersApart(title, rival);
  const size = lettersOf(rival).length;
  // "Programming" and "Programming Lab" are two subjects, unless one is barely legible.
  const distinct =
    subjectKey(title).includes(subjectKey(rival)) || levelOf(title) !== levelOf(rival);
  const longer =
    Math.abs(subjectKey(title).length - subjectKey(rival).length) > 1 && /\P{ASCII}/u.test(title);
  if ((distinct || longer) && confidence > (longer ? 0.3 : 0.6)) return false;
  if (others.some((other) => same(other, rival))) return gap <= size / 2;
  if (confidence < 0.75) return gap <= Math.max(1, size * 0.35) && size > 2;
  if (/[가-힣]/.test(rival) && isSubject(rival)) return gap === 1;
  return confidence < 0.93 && gap <= Math.max(1, size * 0.15) && size > 2;
}

/** A spelling, with the cells that have it and the `weight` of all that speaks for it. */
function spellingOf(group, cells) {
  const { title } = best(group, (cell) => cell.confidence + cell.title.split(' ').length / 10);
  const confidence = Math.max(...group.map((cell) => cell.confidence));
  const mentions = cells.filter(({ others }) => others.some((other) => same(other, title))).length;
  const votes = sum(group.map((cell) => cell.confidence ** 3)) + mentions * 0.3;
  const share = knownShare(title);
  const weight = votes + share * 2 + Number(isSubject(title));
  return { title, confidence, group, weight, familiar: share > 0.85 };
}

function isDoubtful(spelling, spellings) {
  const { title, confidence, group, weight, familiar } = spelling;
  // Some timetables shorten every subject to one character; in any other, that is a fragment.
  if (title.length < 2)
    return (
      confidence < 0.9 ||
      group.length < 2 ||
      spellings.filter((other) => other.title.length < 2).length < 4
    );
  // "算数4" among many of "算数" has more likely picked up a speck than a level.
  const speck =
    group.length === 1 &&
    spellings.some((other) => other.group.length > 2 && same(other.title, title.slice(0, -1)));
  const cutShort = spellings.some(
    (other) =>
      other !== spelling &&
      other.group.length >= group.length &&
      subjectKey(other.title).startsWith(subjectKey(title)) &&
      levelOf(other.title) === undefined &&
      !isSubject(title),
  );
  if (GARBLED.test(title) || cutShort) return true;
  if (familiar) return confidence < (isSubject(title) ? 0.6 : 0.88) || speck;
  if (MIXED_SCRIPTS.test(title) && confidence < 0.99) return true;
  const disputed = group.filter(({ others }) =>
    others.some((other) => !same(other, title) && lettersApart(other, title) <= 2),
  );
  const agreed = group.length > 1 && disputed.length <= group.length / 2;
  const nearTwin = spellings.some(
    (other) => other.weight > weight && lettersApart(other.title, title) === 1,
  );
  const amongKnown = spellings.filter((other) => other.familiar).length > spellings.length * 0.6;
  if (group.length < 3 && (nearTwin || (amongKnown && /\P{ASCII}/u.test(title)))) return true;
  return confidence < (agreed ? 0.93 : 0.975);
}

/**
 * Subjects repeat, so cells vote on their spelling, helped by the list of common subjects. Gives
 * each cell its `title` and whether that is still `doubted`.
 */
export function agreeOnTitles(read) {
  const cells = read.map((cell) => ({
    ...cell,
    title: correctMisreadings({ ...cell, title: likeliestReading(cell) }),
  }));
  const groups = [...groupBy(cells, ({ title }) => subjectKey(title)).values()];
  const spellings = groups.map((group) => spellingOf(group, cells));
  return cells.map((cell) => {
    const own = spellings.find(({ group }) => group.includes(cell));
    const settled = isSubject(own.title) && cell.confidence > 0.8;
    const confidence = Math.max(cell.confidence, own.confidence - 0.1);
    const rivals = spellings.filter(
      (rival) =>
        !settled && rival.weight > own.weight && yieldsTo({ ...cell, confidence }, rival.title),
    );
    const winner =
      best(rivals, ({ title, weight }) => weight / (1 + lettersApart(cell.title, title)) ** 3) ??
      own;
    const guessed =
      !winner.familiar && lettersApart(cell.title, winner.title) > (cell.confidence < 0.5 ? 0 : 1);
    return { ...cell, title: winner.title, doubted: guessed || isDoubtful(winner, spellings) };
  });
}
