// What a few lines tell about the whole page: which way up it is, and in which script.
import { best, sortedBy, sum } from '#core/numbers.js';
import { turn } from '../picture/cv.js';
import { isAllLatin } from './coverage.js';
import { paddle, tesseract } from './firstReading.js';
import { unstacked } from './frame.js';
import { EAST_ASIAN, lengthOf, POSSIBLE } from './reading.js';
import { withoutTwins } from './twins.js';

const SAMPLE_SIZE = 8;
// In line heights.
const LENGTH = { character: 0.7, oblong: 1.5, word: 4 };
// How much of a sample must be read in a script.
const SCRIPT_SHARE = { least: 0.25, decisive: 0.65 };
// What is expected, an upright page and the user's language, counts this many times.
const FAVOUR = { upright: 1.25, hint: 1.5 };

/** About how many characters of a script a reading surely holds. */
const clarity = (reading, script) =>
  sum(reading.filter(({ text }) => script.test(text)).map(({ confidence }) => confidence ** 6));

/** How many characters can be made out. Korean is tried only if there are not `enough` without it. */
async function legibility(inks, enough = Infinity) {
  const plain = (await Promise.all(inks.map(paddle))).map((seen) => clarity(seen, /[\p{L}\d]/u));
  if (sum(plain) >= enough) return sum(plain);
  const korean = await Promise.all(inks.map(tesseract.ko));
  return sum(korean.map((seen, index) => Math.max(clarity(seen, EAST_ASIAN), plain[index])));
}

/** How many quarter turns clockwise make the writing upright. */
export async function findTurn(inks) {
  const tall = inks.filter((ink) => lengthOf(ink) < 1 / LENGTH.oblong);
  const wide = inks.filter((ink) => lengthOf(ink) > LENGTH.oblong);
  const sideways = sum(tall.map(({ height }) => height)) > sum(wide.map(({ width }) => width));
  const unlikeWord = (ink) => Math.abs(Math.max(lengthOf(ink), 1 / lengthOf(ink)) - LENGTH.word);
  const sample = sortedBy(sideways ? tall : wide, unlikeWord).slice(0, SAMPLE_SIZE);
  const enough = sideways ? Infinity : sample.length * 2;
  const upright = await legibility(sideways ? sample.map(unstacked) : sample, enough);
  if (upright >= enough) return 0;
  const turns = [{ quarters: 0, count: (upright + 1) * FAVOUR.upright }];
  for (const quarters of sideways ? [1, 3] : [2])
    turns.push({ quarters, count: await legibility(sample.map((ink) => turn(ink, quarters))) });
  return best(turns, ({ count }) => count).quarters;
}

/** Which script besides Latin the picture uses, if any. The user's language is only tried first. */
export async function findScript(inks, hint) {
  const distinct = withoutTwins(inks.filter((ink) => lengthOf(ink) > LENGTH.character));
  // Dealt out, so that the sample is not all from the heading.
  const dealt = sortedBy(distinct, (ink) => distinct.indexOf(ink) % SAMPLE_SIZE);
  const seen = dealt.map(paddle);
  const sample = [];
  for (const [index, ink] of dealt.entries()) {
    // Blurred Latin is unsure too, and tells nothing about the other scripts.
    if (sample.length < SAMPLE_SIZE && !isAllLatin(await seen[index], ink, POSSIBLE))
      sample.push(ink);
  }
  const room = sum(sample.map(lengthOf));
  const found = [];
  for (const script of hint === 'ja' ? ['ja', 'ko'] : ['ko', 'ja']) {
    const readings = await Promise.all(sample.map(tesseract[script]));
    const count = sum(readings.map((reading) => clarity(reading, EAST_ASIAN)));
    if (count > room * SCRIPT_SHARE.decisive) return script;
    found.push({ script, count: script === hint ? count * FAVOUR.hint + 2 : count });
  }
  const { script, count } = best(found, (candidate) => candidate.count);
  return count >= Math.max(2, room * SCRIPT_SHARE.least) || script === hint ? script : 'en';
}
