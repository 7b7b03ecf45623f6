import { asKanji } from './kanji.js';
import { latinPart } from './latinPart.js';
import { trailingNumeral } from './numeral.js';
import { readWithPaddle } from './paddle.js';
import { withSpaces } from './spaces.js';
import { readWithTesseract } from './tesseract.js';
import {
  consensus,
  LATIN,
  lettersOf,
  meanSure,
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

const paddleReadings = new WeakMap();

/** PaddleOCR's first look at some ink, which is taken only once. */
export function paddle(ink) {
  if (!paddleReadings.has(ink)) paddleReadings.set(ink, readWithPaddle(ink));
  return paddleReadings.get(ink);
}

/** PaddleOCR passes over Hangul and kana in silence, so a full reading must also fill the line. */
export function isAllLatin(reading, ink, least = 0.85) {
  const places = [0, ...reading.map(({ place }) => place), 1];
  const gaps = places.slice(1).map((place, i) => ((place - places[i]) * ink.width) / ink.height);
  const filled = Math.max(gaps[0], gaps.at(-1)) < 0.9 && Math.max(...gaps) < 1.8;
  return filled && meanSure(reading) > least && reading.every(({ text }) => LATIN.test(text));
}

async function readLatin(ink, effort) {
  const looks = [await paddle(ink)];
  for (const look of PADDLE_LOOKS) {
    if (looks.every((reading) => sureOf(reading) < 0.85) && effort.spend(ink))
      looks.push(await readWithPaddle(ink, look));
  }
  return [withSpaces(consensus(looks), ink), ...looks];
}

async function withLatin(reading, seen, ink) {
  const merged = withLatinFrom(reading, seen);
  const part = latinPart(merged, ink);
  if (
    !part ||
    (sureOf(part.own) > 0.97 && /^[\d\W]+$/.test(lettersOf(part.own)) && part.own.length > 2)
  )
    return merged;
  const alone = await readWithPaddle(part.ink);
  const better =
    isAllLatin(alone, part.ink, 0.6) &&
    sureOf(alone) > sureOf(part.own) - 0.25 &&
    alone.length >= part.own.length - (sureOf(part.own) < 0.8);
  if (!better) return merged;
  return [
    ...part.before,
    { ...alone[0], spaced: part.own[0].spaced },
    ...alone.slice(1),
    ...part.after,
  ];
}

/** Gives the readings of one line, the best first. Each second look must be paid from `effort`. */
export async function readInk(ink, script, effort) {
  if (script === 'en') return readLatin(ink, effort);
  const numeral = trailingNumeral(ink);
  const stems = numeral && (await readInk(numeral.ink, script, effort));
  if (
    stems &&
    NATIVE.test(stems[0].at(-1)?.text) &&
    stems[0].length > 1 &&
    stems[0].at(-1).text !== '曜'
  ) {
    return stems.map((stem) => [...stem, { text: numeral.text, sure: 0.97 }]);
  }

  const looks = [await readWithTesseract(ink, script)];
  const native = looks[0].every(({ text }) => NATIVE.test(text));
  const fills = looks[0].length > ink.width / ink.height - 0.9;
  if (native && fills && sureOf(looks[0]) > CERTAIN) return looks;

  const seen = await paddle(ink);
  const nativeSeen = looks[0].some(({ text, sure }) => NATIVE.test(text) && sure > 0.93);
  if (isAllLatin(seen, ink) && !nativeSeen) return readLatin(ink, effort);

  for (const look of TESSERACT_LOOKS) {
    if (!effort.spend(ink, 0.4)) break;
    looks.push(await readWithTesseract(ink, script, look));
    const agreed = looks.every((reading) => lettersOf(reading) === lettersOf(looks[0]));
    if (agreed && looks.some((reading) => sureOf(reading) > 0.9)) break;
  }
  const voted = withPlaces(consensus(looks));
  const kanji = seen.map((character) => ({
    ...character,
    text: asKanji(character.text) ?? character.text,
  }));
  const merged = await withLatin(script === 'ja' ? withKanjiFrom(voted, seen) : voted, seen, ink);
  const whole = kanji.length >= merged.length && kanji.length > ink.width / ink.height - 0.7;
  const plain =
    whole && kanji.every(({ text }) => LATIN.test(text) || (script === 'ja' && asKanji(text)));
  const paddleWins = plain && sureOf(kanji) > Math.min(0.9, sureOf(merged) + 0.05);
  return paddleWins ? [kanji, merged, ...looks] : [merged, ...looks, kanji];
}
