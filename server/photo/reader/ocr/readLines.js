import { best, median, sum } from '../numbers.js';
import { turn } from '../picture/cv.js';
import { isAllLatin } from './coverage.js';
import { paddle, tesseract } from './firstLook.js';
import { unstacked } from './frame.js';
import { readInk } from './readInk.js';
import { sharingReadings, withoutTwins } from './twins.js';
import { lettersOf, meanSure, NATIVE, sureOf, textOf } from './vote.js';

const SAMPLE_SIZE = 8;
// In characters. A blurred picture is unsure of every line, and must not take three times as long.
const SECOND_LOOKS = 150;

const effortOf = (left) => ({
  spend: (ink, rate = 1) => (left -= (1 + ink.width / ink.height) * rate) >= 0,
});

/** About how many characters of a script a reading surely holds. */
const clarity = (reading, script) =>
  sum(reading.filter(({ text }) => script.test(text)).map(({ sure }) => sure ** 6));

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
    const count = sum(readings.map((reading) => clarity(reading, NATIVE)));
    if (count > room * 0.65) return script;
    found.push({ script, count: script === hint ? count * 1.5 + 2 : count });
  }
  const { script, count } = best(found, (candidate) => candidate.count);
  return count >= Math.max(2, room * 0.25) || script === hint ? script : 'en';
}

/** Tall writing is either stacked or turned on its side. */
const posesOf = ({ ink, stray }, usualSize) =>
  !stray &&
  ink.height > ink.width * 1.6 &&
  ink.height > usualSize * 1.6 &&
  ink.width > usualSize * 0.6
    ? [unstacked(ink), turn(ink, 1), turn(ink, 3)]
    : [ink];

async function readLine({ ink, poses, stray }, script, allowance) {
  // Second looks are not spent on specks, nor on lines too long to be a title or a heading.
  const effort = stray || ink.width > ink.height * 18 ? effortOf(0) : allowance;
  const tries = [];
  for (const pose of poses) {
    if (tries.every(([first]) => sureOf(first) < 0.85))
      tries.push(await readInk(pose, script, effort));
  }
  const [reading, ...others] = best(tries, ([first]) => meanSure(first));
  return {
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
  const effort = effortOf(SECOND_LOOKS);
  const read = sharingReadings((ink) =>
    readLine(
      posed.find((line) => line.ink === ink),
      script,
      effort,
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
  return sum(korean.map((seen, index) => Math.max(clarity(seen, NATIVE), plain[index])));
}
