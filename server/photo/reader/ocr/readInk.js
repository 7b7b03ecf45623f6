import { isAllLatin, leavesNothingOut } from './coverage.js';
import { paddle, tesseract } from './firstLook.js';
import { asKanji } from './kanji.js';
import { latinPart, unreadTail } from './latinPart.js';
import { endsInBar, trailingNumeral, withBars } from './numeral.js';
import { readWithPaddle } from './paddle.js';
import { withSpaces } from './spaces.js';
import { readWithTesseract } from './tesseract.js';
import {
  consensus,
  LATIN,
  lettersOf,
  NATIVE,
  sureOf,
  withKanjiFrom,
  withLatinFrom,
  withPlaces,
} from './vote.js';

const CERTAIN = 0.95;
const PADDLE_LOOKS = [
  { letters: 34, stretch: 1.25 },
  { letters: 22, stretch: 1.2 },
];
const TESSERACT_LOOKS = [
  { letters: 24 },
  { letters: 40, raw: true },
  { letters: 30, stretch: 1.2 },
];

async function readLatin(ink, effort) {
  const looks = [await paddle(ink)];
  for (const look of PADDLE_LOOKS) {
    if (looks.every((reading) => sureOf(reading) < 0.85) && effort.spend(ink))
      looks.push(await readWithPaddle(ink, look));
  }
  return [withBars(withSpaces(consensus(looks), ink), ink), ...looks];
}

/** Puts right the Latin letters and digits in a Korean or Japanese reading. */
async function withLatin(reading, seen, ink) {
  const merged = withLatinFrom(reading, seen);
  const part = latinPart(merged, ink);
  if (!part) return merged;
  const { before, own, after } = part;
  if (sureOf(own) > 0.97 && /^[\d\W]{3,}$/.test(lettersOf(own))) return merged;

  const alone = await readWithPaddle(part.ink);
  const complete = alone.length >= own.length - (sureOf(own) < 0.8 ? 1 : 0);
  const better = complete && isAllLatin(alone, part.ink, 0.6) && sureOf(alone) > sureOf(own) - 0.25;
  if (!better) return merged;
  return [...before, { ...alone[0], spaced: own[0].spaced }, ...alone.slice(1), ...after];
}

/** Both engines can pass over the level that ends "영어A" or "数学I". */
async function withLevel(reading, seen, ink) {
  if (endsInBar(reading, seen)) return [...reading, { text: 'Ⅰ', sure: 0.9 }];
  const tail = unreadTail(reading, ink);
  const alone = tail ? await readWithPaddle(tail) : [];
  return /^[A-E]$/.test(lettersOf(alone)) && sureOf(alone) > 0.8 ? [...reading, ...alone] : reading;
}

/** The readings of a subject that ends in a Roman numeral, or `null` for any other line. */
async function readNumbered(ink, script, effort) {
  const numeral = trailingNumeral(ink);
  if (!numeral) return null;
  const stems = await readInk(numeral.ink, script, effort);
  const last = stems[0].at(-1)?.text;
  if (stems[0].length < 2 || !NATIVE.test(last) || last === '曜') return null;
  return stems.map((stem) => [...stem, { text: numeral.text, sure: 0.97 }]);
}

/** Tesseract's first look and, until two sure ones agree, others at different sizes. */
async function lookAgain(first, ink, script, effort) {
  const looks = [first];
  for (const look of TESSERACT_LOOKS) {
    if (!effort.spend(ink, 0.4)) break;
    looks.push(await readWithTesseract(ink, script, look));
    const alike = looks.filter((reading) => lettersOf(reading) === lettersOf(looks.at(-1)));
    if (alike.length > 1 && alike.some((reading) => sureOf(reading) > 0.9)) break;
  }
  return looks;
}

/** Gives the readings of one line, the best first. Each second look must be paid from `effort`. */
export async function readInk(ink, script, effort) {
  if (script === 'en') return readLatin(ink, effort);
  const numbered = await readNumbered(ink, script, effort);
  if (numbered) return numbered;

  const seen = await paddle(ink);
  const kanji = seen.map((character) => ({
    ...character,
    text: asKanji(character.text) ?? character.text,
  }));
  // A line of nothing but kanji and Latin letters is one that PaddleOCR can read by itself.
  const plain = kanji.every(({ text }) => LATIN.test(text) || (script === 'ja' && asKanji(text)));
  if (plain && sureOf(seen) > CERTAIN && leavesNothingOut(seen, ink)) {
    return isAllLatin(seen, ink) ? readLatin(ink, effort) : [kanji];
  }

  const first = await tesseract[script](ink);
  const fills = first.length > ink.width / ink.height - 0.9;
  if (fills && sureOf(first) > CERTAIN && first.every(({ text }) => NATIVE.test(text)))
    return [await withLevel(first, kanji, ink)];

  // Tesseract sees syllables in Latin words, but among digits one is likely a day or a building.
  const hasNative = first.some(({ text, sure }) => NATIVE.test(text) && sure > 0.93);
  const isWord = /^\D{5,}$/.test(lettersOf(seen));
  if (isAllLatin(seen, ink) && (isWord || !hasNative)) return readLatin(ink, effort);

  const looks = await lookAgain(first, ink, script, effort);
  const voted = withPlaces(consensus(looks));
  const merged = await withLatin(script === 'ja' ? withKanjiFrom(voted, seen) : voted, seen, ink);
  const whole = kanji.length >= merged.length && kanji.length > ink.width / ink.height - 0.7;
  const paddleWins = whole && plain && sureOf(kanji) > Math.min(0.9, sureOf(merged) + 0.05);
  return paddleWins
    ? [kanji, merged, ...looks]
    : [await withLevel(merged, kanji, ink), ...looks, kanji];
}
