import { groupBy } from '#core';
import { best, mean, runsOf, sum } from '#core/numbers.js';
import { asKanji } from './kanji.js';

/**
 * @typedef {object[]} Reading One engine's result for one line, a character at a time.
 * @property {string} text
 * @property {number} confidence From 0 to 1.
 * @property {boolean} spaced Whether a space comes before it.
 * @property {number} [place] How far along the line it stands, from 0 to 1.
 */

export const EAST_ASIAN = /[가-힣ぁ-ゖァ-ヺー\p{sc=Han}]/u;
export const LATIN = /[!-~Ⅱ-Ⅳ·•—]/;
const NUMERAL_LOOKALIKE = /[則皿山中田エ工]/;
const KANJI = /\p{sc=Han}/u;

export const isLatin = ({ text }) => LATIN.test(text);

export const textOf = (reading) =>
  reading.map(({ text, spaced }, index) => (spaced && index ? ` ${text}` : text)).join('');
export const lettersOf = (reading) => reading.map(({ text }) => text).join('');

/** A reading has the confidence of its weakest letter or digit. */
export function confidenceOf(reading) {
  const written = reading.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  return written.length ? Math.min(...written.map(({ confidence }) => confidence)) : 0;
}

export const meanConfidence = (reading) => mean(reading.map(({ confidence }) => confidence));

/** About how wide a character is, in line heights. */
export const widthOf = ({ text }) => (EAST_ASIAN.test(text) ? 1 : 0.6);

/** Tesseract's own positions are unreliable, but these scripts set every character equally wide. */
export function withPlaces(reading) {
  const widths = reading.map(widthOf);
  return reading.map((character, index) => ({
    ...character,
    place: (sum(widths.slice(0, index)) + widths[index] / 2) / sum(widths),
  }));
}

/** Lets several readings of one line vote, first on its length and then on each character. */
export function consensus(readings) {
  const lengths = groupBy(
    readings.filter((reading) => reading.length),
    (reading) => reading.length,
  );
  const alike = best([...lengths.values()], (group) =>
    sum(group.map((r) => meanConfidence(r) ** 4)),
  );
  if (!alike) return [];
  return alike[0].map((_, index) => {
    const votes = [
      ...groupBy(
        alike.map((reading) => reading[index]),
        ({ text }) => text,
      ).values(),
    ];
    const weigh = (group) => sum(group.map(({ confidence }) => confidence ** 4));
    const winners = best(votes, weigh);
    const mostConfident = best(winners, ({ confidence }) => confidence);
    const share = weigh(winners) / sum(votes.map(weigh)) || 0;
    return { ...mostConfident, confidence: mostConfident.confidence * (0.7 + 0.3 * share) };
  });
}

/** Tesseract blurs dense kanji that PaddleOCR reads well; each takes the surer of the two. */
export function withKanjiFrom(reading, paddle) {
  const result = [...reading];
  const reach = 0.75 / reading.length;
  for (const seen of paddle) {
    const text = asKanji(seen.text);
    const distance = ({ place }) => Math.abs(place - seen.place);
    const near = reading.filter((own) => KANJI.test(own.text) && distance(own) < reach);
    const agreeing = reading.find((own) => own.text === text && distance(own) < reach * 2);
    const own = agreeing ?? best(near, (character) => -distance(character));
    if (!text || !own) continue;
    const index = reading.indexOf(own);
    if (agreeing)
      result[index] = { ...own, confidence: 1 - (1 - own.confidence) * (1 - seen.confidence) };
    else if (
      own.confidence < 0.93 &&
      seen.confidence > own.confidence - 0.15 &&
      result[index] === own
    ) {
      result[index] = { ...own, text, confidence: seen.confidence * 0.9 };
    }
  }
  return result;
}

/** Tesseract garbles Latin letters among Korean or Japanese; PaddleOCR's take its place. */
export function withLatinFrom(reading, paddle) {
  const numeral = paddle.at(-1);
  if (/[Ⅱ-Ⅳ]/.test(numeral?.text) && numeral.place > 0.6) {
    const stem = reading.findLastIndex(
      ({ text }) => EAST_ASIAN.test(text) && !NUMERAL_LOOKALIKE.test(text),
    );
    if (stem >= 0) return [...reading.slice(0, stem + 1), numeral];
  }
  const reach = 1 / Math.max(2, reading.length);
  const parted = (a, b) =>
    reading.some(
      ({ text, confidence, place }) =>
        EAST_ASIAN.test(text) && confidence > 0.93 && place > a.place && place < b.place,
    );
  const words = runsOf(
    paddle.filter(({ text, confidence }) => confidence > 0.5 || /\W/.test(text)),
    (a, b) => isLatin(a) && isLatin(b) && !parted(a, b),
  )
    .filter((word) => isLatin(word[0]) && /[\dA-Za-zⅡ-Ⅳ]/.test(lettersOf(word)))
    .filter((word) => meanConfidence(word) > (word.length > 1 ? 0.8 : 0.6));
  return words.reduce((result, word) => {
    const [from, to] = [word[0].place, word.at(-1).place];
    const within = (slack) => (own) => own.place > from - slack && own.place < to + slack;
    const isGarbled = (own) => !EAST_ASIAN.test(own.text) || within(0)(own);
    const garbled = runsOf(result, (a, b) => isGarbled(a) && isGarbled(b)).find(
      (run) => isGarbled(run[0]) && run.some(within(reach)),
    );
    if (garbled) {
      const sound =
        confidenceOf(garbled) > 0.85 && garbled.length >= word.length && confidenceOf(word) < 0.9;
      if (sound && !/[A-Z]/.test(lettersOf(word).replace(/[NOSZI]/g, ''))) return result;
      const first = { ...word[0], spaced: garbled[0].spaced };
      return result.toSpliced(result.indexOf(garbled[0]), garbled.length, first, ...word.slice(1));
    }
    if (meanConfidence(word) < 0.9) return result;
    const kept = result.filter((own) => own.confidence > 0.9 || !within(reach / 3)(own));
    const clash = kept.some(within(reach / 5));
    return clash ? result : [...kept, ...word].sort((a, b) => a.place - b.place);
  }, reading);
}
