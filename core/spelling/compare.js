import { distance } from 'fastest-levenshtein';
import { subjectKey } from '../text.js';

/** Decomposed, so that one wrong stroke in a Hangul syllable counts as one letter. */
export const lettersOf = (title) => subjectKey(title).normalize('NFD');

/** How many letters must change to turn one title into the other. */
export const lettersApart = (a, b) => distance(lettersOf(a), lettersOf(b));

const LEVEL = /(\d+|(?<![A-Za-z])([A-Z]|[IVX]+))\)?$/;

/** A title's ending that names a different class, as in "Maths 2" or "영어B", and the rest of it. */
export function splitLevel(title) {
  const plain = title.normalize('NFKC');
  return { level: plain.match(LEVEL)?.[1], stem: subjectKey(plain.replace(LEVEL, '')) };
}
