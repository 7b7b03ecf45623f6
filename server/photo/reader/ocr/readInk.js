import { isAllLatin, leavesNothingOut } from './coverage.js';
import { paddle, tesseract } from './firstReading.js';
import { asKanji } from './kanji.js';
import { TRUE_SYLLABLE, withBarFrom, withLatinFrom, withPlaces } from './latinWords.js';
import { merge } from './merge.js';
import { trailingNumeral, WORD_GAP } from './numeral.js';
import { readWithPaddle } from './paddle.js';
import {
  CERTAIN,
  confidenceOf,
  EAST_ASIAN,
  isEastAsian,
  isLatin,
  lengthOf,
  lettersOf,
  LIKELY,
  SURE,
} from './reading.js';
import { withSpaces } from './spaces.js';
import { readWithTesseract } from './tesseract.js';
import { consensus } from './vote.js';

const PADDLE_RETRY = { letters: 34, stretch: 1.25 };
const TESSERACT_RETRIES = [{ letters: 24 }, { letters: 40, raw: true }];
const NUMERAL_CONFIDENCE = 0.97;
// Capitals stand further apart than small letters, and "FRI" is no numbered subject.
const CAPITALS_GAP = 0.5;

async function readLatin(ink, retry) {
  const readings = [await paddle(ink)];
  if (retry && confidenceOf(readings[0]) < LIKELY)
    readings.push(await readWithPaddle(ink, PADDLE_RETRY));
  return [withSpaces(consensus(readings), ink), ...readings];
}

/** The readings of a subject that ends in a Roman numeral, or `null` for any other line. */
async function readNumbered(ink, script, retry) {
  const numeral = trailingNumeral(ink);
  if (!numeral || (script === 'en' && numeral.gap < WORD_GAP)) return null;
  const stems = await readPlain(numeral.ink, script, retry);
  const stem = lettersOf(stems[0]);
  const latin =
    /[A-Za-z]-?$/.test(stem) && numeral.gap >= (/[A-Z]$/.test(stem) ? CAPITALS_GAP : WORD_GAP);
  const native = stem.length > 1 && EAST_ASIAN.test(stem.replace(/[-ー一]$/, '').at(-1));
  // In small print a closing bracket and the 日 of 曜日 look like bars too.
  if (!(latin || native) || /\([^)]*$|曜$/.test(stem)) return null;
  // A plain 1 is a bar in some typefaces, which PaddleOCR can tell.
  const last = latin && numeral.text === 'Ⅰ' && (await paddle(ink)).at(-1);
  if (last?.text === '1' && last.confidence > NUMERAL_CONFIDENCE) return null;
  const hyphen = numeral.hyphen && latin && !stem.endsWith('-') ? '-' : '';
  const text = hyphen + (latin ? numeral.text.normalize('NFKC') : numeral.text);
  const ending = { text, confidence: NUMERAL_CONFIDENCE, spaced: latin && !numeral.hyphen };
  return stems.map((reading) => [...reading, ending]);
}

/** Tesseract's first attempt and, until two sure ones agree, others at different sizes. */
async function retryTesseract(first, ink, script) {
  const readings = [first];
  for (const attempt of TESSERACT_RETRIES) {
    readings.push(await readWithTesseract(ink, script, attempt));
    const alike = readings.filter((reading) => lettersOf(reading) === lettersOf(readings.at(-1)));
    if (alike.length > 1 && alike.some((reading) => confidenceOf(reading) > SURE)) break;
  }
  return readings;
}

async function readPlain(ink, script, retry) {
  if (script === 'en') return readLatin(ink, retry);

  const seen = (await paddle(ink)).map((own) => ({ ...own, text: asKanji(own.text) ?? own.text }));
  const latin = isAllLatin(seen, ink);
  // A line of nothing but kanji and Latin letters is one that PaddleOCR can read by itself.
  const whole =
    seen.every((own) => isLatin(own) || (script === 'ja' && asKanji(own.text))) &&
    leavesNothingOut(seen, ink);
  if (whole && confidenceOf(seen) > CERTAIN) return latin ? readLatin(ink, retry) : [seen];

  const first = await tesseract[script](ink);
  const native = first.filter(isEastAsian);
  // Tesseract sees syllables in Latin words, but among digits one is likely a day or a building.
  const isWord = /^[A-Za-z]\D{4,}$/.test(lettersOf(seen));
  if (latin && (isWord || !native.some(({ confidence }) => confidence > TRUE_SYLLABLE)))
    return readLatin(ink, retry);

  // A lone syllable has no context to be read by, and is often a day.
  const settled =
    native.length > 1 && confidenceOf(native) > CERTAIN && first.length > lengthOf(ink) - 1;
  const readings = retry && !settled ? await retryTesseract(first, ink, script) : [first];
  const voted = consensus(readings);
  const worded =
    settled && native.length === first.length ? voted : withLatinFrom(withPlaces(voted), seen);
  const merged = withBarFrom(await merge(worded, seen, ink, readWithPaddle), seen);
  if (settled) return [merged];
  return whole && confidenceOf(seen) > Math.min(SURE, confidenceOf(merged))
    ? [seen, merged, ...readings]
    : [merged, ...readings, seen];
}

/** Gives the readings of one line, the best first. With `retry`, an unsure line is read again. */
export const readInk = async (ink, script, retry) =>
  (await readNumbered(ink, script, retry)) ?? readPlain(ink, script, retry);
