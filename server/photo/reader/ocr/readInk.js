import { isAllLatin, leavesNothingOut } from './coverage.js';
import { paddle, tesseract } from './firstReading.js';
import { asKanji } from './kanji.js';
import { latinPart, unreadTail } from './latinPart.js';
import { trailingNumeral } from './numeral.js';
import { readWithPaddle } from './paddle.js';
import { withSpaces } from './spaces.js';
import { readWithTesseract } from './tesseract.js';
import {
  consensus,
  LATIN,
  lettersOf,
  EAST_ASIAN,
  confidenceOf,
  withKanjiFrom,
  withLatinFrom,
  withPlaces,
} from './vote.js';

const CERTAIN = 0.95;
const PADDLE_RETRIES = [
  { letters: 34, stretch: 1.25 },
  { letters: 22, stretch: 1.2 },
];
const TESSERACT_RETRIES = [
  { letters: 24 },
  { letters: 40, raw: true },
  { letters: 30, stretch: 1.2 },
];

async function readLatin(ink, budget) {
  const readings = [await paddle(ink)];
  for (const attempt of PADDLE_RETRIES) {
    if (readings.every((reading) => confidenceOf(reading) < 0.85) && budget.spend(ink))
      readings.push(await readWithPaddle(ink, attempt));
  }
  return [withSpaces(consensus(readings), ink), ...readings];
}

/** Puts right the Latin letters and digits in a Korean or Japanese reading. */
async function withLatin(reading, seen, ink) {
  const merged = withLatinFrom(reading, seen);
  const part = latinPart(merged, ink);
  if (!part) return merged;
  const { before, own, after } = part;
  if (confidenceOf(own) > 0.97 && /^[\d\W]{3,}$/.test(lettersOf(own))) return merged;

  const alone = await readWithPaddle(part.ink);
  const complete = alone.length >= own.length - (confidenceOf(own) < 0.8 ? 1 : 0);
  const better =
    complete && isAllLatin(alone, part.ink, 0.6) && confidenceOf(alone) > confidenceOf(own) - 0.25;
  if (!better) return merged;
  return [...before, { ...alone[0], spaced: own[0].spaced }, ...alone.slice(1), ...after];
}

/** Both engines can pass over the level that ends "영어A". */
async function withLevel(reading, seen, ink) {
  const barred =
    /^\p{sc=Han}[|!lI]$/u.test(lettersOf(seen.slice(-2))) &&
    seen.at(-2).text === reading.at(-1)?.text;
  if (barred) return [...reading, { text: 'Ⅰ', confidence: 0.9 }];
  const tail = unreadTail(reading, ink);
  const alone = tail ? await readWithPaddle(tail) : [];
  return /^[A-E\d]$/.test(lettersOf(alone)) && confidenceOf(alone) > 0.8
    ? [...reading, ...alone]
    : reading;
}

/** The readings of a subject that ends in a Roman numeral, or `null` for any other line. */
async function readNumbered(ink, script, budget) {
  const numeral = trailingNumeral(ink);
  if (!numeral) return null;
  const stems = await readPlain(numeral.ink, script, budget);
  const stem = lettersOf(stems[0]);
  // Capitals stand further apart, and "FRI" is no numbered subject.
  const latin = /[A-Za-z]-?$/.test(stem) && numeral.gap >= (/[A-Z]$/.test(stem) ? 0.5 : 0.3);
  const native =
    stem.length > 1 && EAST_ASIAN.test(stem.replace(/[-ー一]$/, '').at(-1)) && !stem.endsWith('曜');
  // A plain 1 is a bar in some typefaces, which PaddleOCR can tell.
  const last = latin && (await paddle(ink)).at(-1);
  if (!(latin || native) || (last?.text === '1' && last.confidence > 0.97)) return null;
  const hyphen = numeral.hyphen && latin && !stem.endsWith('-') ? '-' : '';
  const text = hyphen + (latin ? numeral.text.normalize('NFKC') : numeral.text);
  return stems.map((reading) => [
    ...reading,
    { text, confidence: 0.97, spaced: latin && !numeral.hyphen },
  ]);
}

/** Tesseract's first attempt and, until two sure ones agree, others at different sizes. */
async function retryTesseract(first, ink, script, budget) {
  const readings = [first];
  for (const attempt of TESSERACT_RETRIES) {
    if (!budget.spend(ink, 0.4)) break;
    readings.push(await readWithTesseract(ink, script, attempt));
    const alike = readings.filter((reading) => lettersOf(reading) === lettersOf(readings.at(-1)));
    if (alike.length > 1 && alike.some((reading) => confidenceOf(reading) > 0.9)) break;
  }
  return readings;
}

async function readPlain(ink, script, budget) {
  if (script === 'en') return readLatin(ink, budget);

  const seen = await paddle(ink);
  const kanji = seen.map((character) => ({
    ...character,
    text: asKanji(character.text) ?? character.text,
  }));
  // A line of nothing but kanji and Latin letters is one that PaddleOCR can read by itself.
  const plain = kanji.every(({ text }) => LATIN.test(text) || (script === 'ja' && asKanji(text)));
  if (plain && confidenceOf(seen) > CERTAIN && leavesNothingOut(seen, ink)) {
    return isAllLatin(seen, ink) ? readLatin(ink, budget) : [kanji];
  }

  const first = await tesseract[script](ink);
  const fills = first.length > ink.width / ink.height - 0.9;
  if (fills && confidenceOf(first) > CERTAIN && first.every(({ text }) => EAST_ASIAN.test(text)))
    return [await withLevel(first, kanji, ink)];

  // Tesseract sees syllables in Latin words, but among digits one is likely a day or a building.
  const hasEastAsian = first.some(
    ({ text, confidence }) => EAST_ASIAN.test(text) && confidence > 0.93,
  );
  const isWord = /^\D{5,}$/.test(lettersOf(seen));
  if (isAllLatin(seen, ink) && (isWord || !hasEastAsian)) return readLatin(ink, budget);

  const readings = await retryTesseract(first, ink, script, budget);
  const voted = withPlaces(consensus(readings));
  const merged = await withLatin(script === 'ja' ? withKanjiFrom(voted, seen) : voted, seen, ink);
  const whole = kanji.length >= merged.length && kanji.length > ink.width / ink.height - 0.7;
  const paddleWins =
    whole && plain && confidenceOf(kanji) > Math.min(0.9, confidenceOf(merged) + 0.05);
  return paddleWins
    ? [kanji, merged, ...readings]
    : [await withLevel(merged, kanji, ink), ...readings, kanji];
}

/** Gives the readings of one line, the best first. Each retry must be paid from `budget`. */
export const readInk = async (ink, script, budget) =>
  (await readNumbered(ink, script, budget)) ?? readPlain(ink, script, budget);
