import { best, median, sum } from '#core/numbers.js';
import { turn } from '../picture/cv.js';
import { isAllLatin } from './coverage.js';
import { paddle, tesseract } from './firstReading.js';
import { unstacked } from './frame.js';
import { readInk } from './readInk.js';
import { sharingReadings, withoutTwins } from './twins.js';
import { lettersOf, meanConfidence, EAST_ASIAN, confidenceOf, textOf } from './vote.js';

const SAMPLE_SIZE = 8;
// In characters. A blurred picture is unsure of every line, and must not take three times as long.
const RETRY_BUDGET = 150;

const budgetOf = (left) => ({
  spend: (ink, rate = 1) => (left -= (1 + ink.width / ink.height) * rate) >= 0,
});

/** About how many characters of a script a reading surely holds. */
const clarity = (reading, script) =>
  sum(reading.filter(({ text }) => script.test(text)).map(({ confidence }) => confidence ** 6));

/** Which script besides Latin the picture uses, if any. The user's language is only tried first. */
async function findScript(lines, hint) {
  const scripts = hint === 'ja' ? ['ja', 'ko'] : ['ko', 'ja'];
  const wide = withoutTwins(
    lines.filter(({ ink, stray }) => !stray && ink.width > ink.height * 0.7),
  );
  const sample = [];
  // Shuffled by place, so that the sample is not all from the heading.
  for (const { ink } of wide.toSorted(
    (a, b) => ((a.x0 * 7 + a.y0) % 31) - ((b.x0 * 7 + b.y0) % 31),
  )) {
    // Blurred Latin is unsure too, and tells nothing about the other scripts.
    if (sample.length === SAMPLE_SIZE || isAllLatin(await paddle(ink), ink, 0.6)) continue;
    sample.push(ink);
    // Tesseract has threads of its own, and so starts while the sample is still gathered.
    tesseract[scripts[0]](ink);
  }
  const room = sum(sample.map((ink) => ink.width / ink.height));
  const found = [];
  for (const script of scripts) {
    const readings = await Promise.all(sample.map(tesseract[script]));
    const count = sum(readings.map((reading) => clarity(reading, EAST_ASIAN)));
    if (count > room * 0.65) return script;
    found.push({ script, count: script === hint ? count * 1.5 + 2 : count });
  }
  const { script, count } = best(found, (candidate) => candidate.count);
  return count >= Math.max(2, room * 0.25) || script === hint ? script : 'en';
}

/** Tall writing is either stacked or turned on its side. */
const orientationsOf = ({ ink, stray }, usualSize) =>
  !stray &&
  ink.height > ink.width * 1.6 &&
  ink.height > usualSize * 1.6 &&
  ink.width > usualSize * 0.6
    ? [unstacked(ink), turn(ink, 1), turn(ink, 3)]
    : [ink];

async function readLine({ ink, orientations, stray }, script, allowance) {
  // Second readings are not spent on specks, nor on lines too long to be a title or a heading.
  const budget = stray || ink.width > ink.height * 18 ? budgetOf(0) : allowance;
  const tries = [];
  for (const orientation of orientations) {
    if (tries.every(([first]) => confidenceOf(first) < 0.85))
      tries.push(await readInk(orientation, script, budget));
  }
  const [reading, ...others] = best(tries, ([first]) => meanConfidence(first));
  return {
    text: textOf(reading),
    confidence: confidenceOf(reading),
    weak: lettersOf(reading.filter(({ confidence }) => confidence < 0.88)),
    others: [...new Set(others.map(lettersOf))].filter(Boolean),
  };
}

/** Gives each line its `text`, its `confidence` from 0 to 1, and the `others` that it might be. */
export async function readLines(lines, hint) {
  const usualSize = median(lines.map(({ ink }) => Math.min(ink.width, ink.height)));
  const oriented = lines.map((line) => ({
    ...line,
    orientations: orientationsOf(line, usualSize),
  }));
  const script = await findScript(
    oriented.map((line) => ({ ...line, ink: line.orientations[0] })),
    hint,
  );
  const budget = budgetOf(RETRY_BUDGET);
  const read = sharingReadings((ink) =>
    readLine(
      oriented.find((line) => line.ink === ink),
      script,
      budget,
    ),
  );
  return Promise.all(lines.map(async ({ ink, ...line }) => ({ ...line, ...(await read(ink)) })));
}

/**
 * How many characters of these inks can be made out, to tell which way up they belong. Korean is
 * tried only if there are not `enough` without it.
 */
export async function legibility(inks, enough = Infinity) {
  const plain = (await Promise.all(inks.map(paddle))).map((seen) => clarity(seen, /[\p{L}\d]/u));
  if (sum(plain) >= enough) return sum(plain);
  const korean = await Promise.all(inks.map(tesseract.ko));
  return sum(korean.map((seen, index) => Math.max(clarity(seen, EAST_ASIAN), plain[index])));
}
