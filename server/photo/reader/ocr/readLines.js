import { best, median, sum } from '../numbers.js';
import { turn } from '../picture/cv.js';
import { unstacked } from './frame.js';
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
  textOf,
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
const SAMPLE_SIZE = 8;

const paddleReadings = new WeakMap();
function paddle(ink) {
  if (!paddleReadings.has(ink)) paddleReadings.set(ink, readWithPaddle(ink));
  return paddleReadings.get(ink);
}

/** PaddleOCR passes over Hangul and kana in silence, so a full reading must also fill the line. */
function isAllLatin(reading, ink, least = 0.85) {
  const places = [0, ...reading.map(({ place }) => place), 1];
  const gaps = places.slice(1).map((place, i) => ((place - places[i]) * ink.width) / ink.height);
  const filled = Math.max(gaps[0], gaps.at(-1)) < 0.9 && Math.max(...gaps) < 1.8;
  return filled && meanSure(reading) > least && reading.every(({ text }) => LATIN.test(text));
}

const sureCount = (reading, script) =>
  reading.filter(({ text, sure }) => sure > 0.9 && script.test(text)).length;

/** Which script besides Latin the picture uses, if any. The user's language is only tried first. */
async function findScript(lines, hint) {
  const sample = [];
  const wide = lines.filter(({ ink, stray }) => !stray && ink.width > ink.height * 0.7);
  for (const { ink } of wide.toSorted(
    (a, b) => ((a.x0 * 7 + a.y0) % 31) - ((b.x0 * 7 + b.y0) % 31),
  )) {
    if (sample.length < SAMPLE_SIZE && !isAllLatin(await paddle(ink), ink)) sample.push(ink);
  }
  const room = sum(sample.map((ink) => ink.width / ink.height));
  const found = [];
  for (const script of hint === 'ja' ? ['ja', 'ko'] : ['ko', 'ja']) {
    const readings = await Promise.all(sample.map((ink) => readWithTesseract(ink, script)));
    const count = sum(readings.map((reading) => sureCount(reading, NATIVE)));
    if (count > room * 0.7) return script;
    found.push({ script, count: count + (script === hint ? 2 : 0) });
  }
  const { script, count } = best(found, (candidate) => candidate.count);
  return count >= 2 ? script : 'en';
}

async function readLatin(ink, hasty) {
  const looks = [await paddle(ink)];
  // Narrow letters crowd the model, which then drops some and is none the less sure.
  const crowded = looks[0].length > (ink.width / ink.height) * 1.9;
  for (const look of hasty ? [] : PADDLE_LOOKS) {
    const enough = crowded && looks.length === 1 ? 0.95 : 0.8;
    if (looks.every((reading) => sureOf(reading) < enough))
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

/** Gives the readings of one line, the best first. */
async function readInk(ink, script, hasty) {
  if (script === 'en') return readLatin(ink, hasty);
  const numeral = trailingNumeral(ink);
  const stems = numeral && (await readInk(numeral.ink, script, hasty));
  if (stems && NATIVE.test(stems[0].at(-1)?.text) && stems[0].length > 1) {
    return stems.map((stem) => [...stem, { text: numeral.text, sure: 0.97 }]);
  }

  const looks = [await readWithTesseract(ink, script)];
  const native = looks[0].every(({ text }) => NATIVE.test(text));
  const fills = looks[0].length > ink.width / ink.height - 0.9;
  if (native && fills && sureOf(looks[0]) > CERTAIN) return looks;

  const seen = await paddle(ink);
  const nativeSeen = looks[0].some(({ text, sure }) => NATIVE.test(text) && sure > 0.93);
  if (isAllLatin(seen, ink) && !nativeSeen) return readLatin(ink, hasty);

  for (const look of hasty ? [] : TESSERACT_LOOKS)
    looks.push(await readWithTesseract(ink, script, look));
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

/** Tall writing is either stacked or turned on its side. */
const posesOf = ({ ink, stray }, usualSize) =>
  !stray &&
  ink.height > ink.width * 1.6 &&
  ink.height > usualSize * 1.6 &&
  ink.width > usualSize * 0.6
    ? [unstacked(ink), turn(ink, 1), turn(ink, 3)]
    : [ink];

async function readLine({ ink, poses, ...line }, script) {
  // Second looks are not spent on specks, nor on lines too long to be a title or a heading.
  const hasty = line.stray || ink.width > ink.height * 18;
  const tries = [];
  for (const pose of poses) {
    if (tries.every(([first]) => sureOf(first) < 0.85))
      tries.push(await readInk(pose, script, hasty));
  }
  const [reading, ...others] = best(tries, ([first]) => meanSure(first));
  return {
    ...line,
    text: textOf(reading),
    sure: sureOf(reading),
    weak: lettersOf(reading.filter(({ sure }) => sure < 0.88)),
    others: [...new Set(others.map(lettersOf))].filter(Boolean),
  };
}

/** Gives each line its `text`, how `sure` that is from 0 to 1, and the `others` it might be. */
export async function readLines(lines, hint) {
  const usualSize = median(lines.map(({ ink }) => Math.min(ink.width, ink.height)));
  const posed = lines.map((line) => ({ ...line, poses: posesOf(line, usualSize) }));
  const script = await findScript(
    posed.map((line) => ({ ...line, ink: line.poses[0] })),
    hint,
  );
  return Promise.all(posed.map((line) => readLine(line, script)));
}

/** How many characters of these inks can be made out, to tell which way up they belong. */
export async function legibility(inks) {
  let count = 0;
  for (const ink of inks) {
    const [korean, other] = await Promise.all([readWithTesseract(ink, 'ko'), paddle(ink)]);
    count += Math.max(sureCount(korean, NATIVE), sureCount(other, /[\p{L}\d]/u));
  }
  return count;
}
