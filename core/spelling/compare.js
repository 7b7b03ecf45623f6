import { distance } from 'fastest-levenshtein';
import { best, oncePerText } from '../numbers.js';
import { subjectKey } from '../text.js';

// Shapes that readers confuse, and the one of its kind that each is folded to.
const [CONFUSED, FOLDED] = ['01i|5力工一', 'olllsカエー'];

/** Decomposed, so that one wrong stroke in a Hangul syllable counts as one letter. */
export const lettersOf = oncePerText((title) =>
  subjectKey(title)
    .normalize('NFD')
    .replaceAll('rn', 'm')
    .replace(/./gu, (letter) => FOLDED[CONFUSED.indexOf(letter)] ?? letter)
    .replace(/[^\p{L}\p{N}]/gu, ''),
);

/** How many letters must change to make one title look like the other. */
export const lettersApart = (a, b) => distance(lettersOf(a), lettersOf(b));

const LEVEL = /(\d+|(?<![A-Za-z])([A-Z]|[IVX]+))\)?$/;

/** A title's ending that names a different class, as in "Maths 2" or "영어B", and the rest of it. */
export const splitLevel = oncePerText((title) => {
  const plain = title.normalize('NFKC');
  return { level: plain.match(LEVEL)?.[1], stem: subjectKey(plain.replace(LEVEL, '')) };
});

export function differInLevel(...titles) {
  const [a, b] = titles.map(splitLevel);
  return a.level !== b.level && Boolean((a.level && b.level) || a.stem === b.stem);
}

/**
 * Maps each misread spelling to the nearest likelier one that is within `slipsAllowed(odd, usual)`
 * letters of it. Each of `likeliestFirst` has a `title`.
 */
export function findMisread(likeliestFirst, slipsAllowed) {
  const misread = new Map();
  const accepted = [];
  for (const odd of likeliestFirst.filter(({ title }) => lettersOf(title))) {
    const slips = (usual) => lettersApart(odd.title, usual.title);
    const near = accepted.filter((usual) => slips(usual) <= slipsAllowed(odd, usual));
    const nearest = best(near, (usual) => -slips(usual));
    if (nearest) misread.set(odd, nearest);
    else accepted.push(odd);
  }
  return misread;
}
