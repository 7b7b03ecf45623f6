// What PaddleOCR read in the whole line, where Tesseract took it for Korean or Japanese.
import { runsOf, sum } from '#core/numbers.js';
import {
  confidenceOf,
  EAST_ASIAN,
  isLatin,
  lettersOf,
  LIKELY,
  meanConfidence,
  POSSIBLE,
  SURE,
  widthOf,
} from './reading.js';

const NUMERAL_LOOKALIKE = /[則皿山中田エ工]/;
const LINE_END = 0.6;
// The confidence that PaddleOCR must have.
const LEAST = { letter: 0.5, word: 0.8 };
/** Tesseract is seldom this sure of a syllable that it has made of Latin letters. */
export const TRUE_SYLLABLE = 0.93;

/** Places the characters as if they were evenly set. */
export function withPlaces(reading) {
  const widths = reading.map(widthOf);
  return reading.map((character, index) => ({
    ...character,
    place: (sum(widths.slice(0, index)) + widths[index] / 2) / sum(widths),
  }));
}

/** Tesseract garbles Latin letters among Korean or Japanese; PaddleOCR's take its place. */
export function withLatinFrom(reading, paddle) {
  const numeral = paddle.at(-1);
  if (/[Ⅱ-Ⅳ]/.test(numeral?.text) && numeral.place > LINE_END) {
    const stem = reading.findLastIndex(
      ({ text }) => EAST_ASIAN.test(text) && !NUMERAL_LOOKALIKE.test(text),
    );
    if (stem >= 0) return [...reading.slice(0, stem + 1), numeral];
  }
  const reach = 1 / Math.max(2, reading.length);
  const parted = (a, b) =>
    reading.some(
      ({ text, confidence, place }) =>
        EAST_ASIAN.test(text) && confidence > TRUE_SYLLABLE && place > a.place && place < b.place,
    );
  const words = runsOf(
    paddle.filter(({ text, confidence }) => confidence > LEAST.letter || /\W/.test(text)),
    (a, b) => isLatin(a) && isLatin(b) && !parted(a, b),
  )
    .filter((word) => isLatin(word[0]) && /[\dA-Za-zⅡ-Ⅳ]/.test(lettersOf(word)))
    .filter((word) => meanConfidence(word) > (word.length > 1 ? LEAST.word : POSSIBLE));
  return words.reduce((result, word) => {
    const [from, to] = [word[0].place, word.at(-1).place];
    const within = (slack) => (own) => own.place > from - slack && own.place < to + slack;
    const isGarbled = (own) => !EAST_ASIAN.test(own.text) || within(0)(own);
    const garbled = runsOf(result, (a, b) => isGarbled(a) && isGarbled(b)).find(
      (run) => isGarbled(run[0]) && run.some(within(reach)),
    );
    if (garbled) {
      const sound =
        confidenceOf(garbled) > LIKELY &&
        garbled.length >= word.length &&
        confidenceOf(word) < SURE;
      if (sound && !/[A-Z]/.test(lettersOf(word).replace(/[NOSZI]/g, ''))) return result;
      const first = { ...word[0], spaced: garbled[0].spaced };
      return result.toSpliced(result.indexOf(garbled[0]), garbled.length, first, ...word.slice(1));
    }
    if (meanConfidence(word) < SURE) return result;
    const kept = result.filter((own) => own.confidence > SURE || !within(reach / 3)(own));
    const clash = kept.some(within(reach / 5));
    return clash ? result : [...kept, ...word].sort((a, b) => a.place - b.place);
  }, reading);
}

/** Tesseract can pass over the Ⅰ after a kanji, which PaddleOCR reads as some bar. */
export function withBarFrom(reading, paddle) {
  const barred =
    /^\p{sc=Han}[|!lI]$/u.test(lettersOf(paddle.slice(-2))) &&
    paddle.at(-2).text === reading.at(-1)?.text;
  return barred ? [...reading, { text: 'Ⅰ', confidence: SURE }] : reading;
}
