import { isAllLatin, leavesNothingOut } from './coverage.js';
import { paddle, tesseract } from './firstReading.js';
import { asKanji } from './kanji.js';
import { latinPart, unreadTail } from './latinPart.js';
import { endsInBar, hasUnreadBar, trailingNumeral, withBars } from './numeral.js';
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
  return [withBars(withSpaces(consensus(readings), ink), ink), ...readings];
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

/** Both engines can pass over the level that ends "영어A" or "数学I". */
async function withLevel(reading, seen, ink) {
  const unread = hasUnreadBar(seen, ink) && seen.at(-1).text === reading.at(-1)?.text;
  if (unread || endsInBar(reading, seen)) return [...reading, { text: 'Ⅰ', confidence: 0.9 }];
  const tail = unreadTail(reading, ink);
  const alone = tail ? await readWithPaddle(tail) : [];
  return /^[A-E]$/.test(lettersOf(alone)) && confidenceOf(alone) > 0.8
    ? [...reading, ...alone]
    : reading;
}

/** The readings of a subject that ends in a Roman numeral, or `null` for any other line. */
async function readNumbered(ink, script, budget) {
  const numeral = trailingNumeral(ink);
  if (!numeral) return null;
  const stems = await readInk(numeral.ink, script, budget);
  const last = stems[0].at(-1)?.text;
  if (stems[0].length < 2 || !EAST_ASIAN.test(last) || last === '曜') return null;
  return stems.map((stem) => [...stem, { text: numeral.text, confidence: 0.97 }]);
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

/** Gives the readings of one line, the best first. Each second attempt must be paid from `budget`. */
export async function readInk(ink, script, budget) {
  if (script === 'en') return readLatin(ink, budget);
  const numbered = await readNumbered(ink, script, budget);
  if (numbered) return numbered;

  const seen = await paddle(ink);
  const kanji = seen.map((character) => ({
    ...character,
    text: asKanji(character.text) ?? character.text,
  }));
  // A line of nothing but kanji and Latin letters is one that PaddleOCR can read by itself.
  const plain = kanji.every(({ text }) => LATIN.test(text) || (script === 'ja' && asKanji(text)));
  if (plain && confidenceOf(seen) > CERTAIN && leavesNothingOut(seen, ink)) {
    return isAllLatin(seen, ink) ? readLatin(ink, budget) : [await withLevel(kanji, kanji, ink)];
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
    ? [await withLevel(kanji, kanji, ink), merged, ...readings]
    : [await withLevel(merged, kanji, ink), ...readings, kanji];
}
