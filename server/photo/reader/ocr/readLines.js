import { best, median, sortedBy } from '#core/numbers.js';
import { turn } from '../picture/cv.js';
import { unstacked } from './frame.js';
import {
  confidenceOf,
  lengthOf,
  lettersOf,
  LIKELY,
  meanConfidence,
  SURE,
  textOf,
} from './reading.js';
import { readInk } from './readInk.js';
import { findScript } from './survey.js';
import { sharingReadings } from './twins.js';

// In characters. A longer line is no title or heading, and a blurred page is unsure of every line.
const MOST_RETRIED = { line: 18, page: 600 };
// A column of writing, in usual letters.
const COLUMN = { height: 1.6, width: 0.6 };

/** Tall writing is either stacked or turned on its side. */
const orientationsOf = (ink, usual) =>
  ink.height > Math.max(ink.width, usual) * COLUMN.height && ink.width > usual * COLUMN.width
    ? [unstacked(ink), turn(ink, 1), turn(ink, 3)]
    : [ink];

/** Chosen beforehand, shortest first, so that no result depends on which thread was quicker. */
function worthRetrying(inks) {
  let left = MOST_RETRIED.page;
  const short = inks.filter((ink) => lengthOf(ink) <= MOST_RETRIED.line);
  return new Set(sortedBy(short, lengthOf).filter((ink) => (left -= lengthOf(ink)) >= 0));
}

async function readLine(orientations, script, retry) {
  const tries = [];
  for (const ink of orientations) {
    if (tries.every(([first]) => confidenceOf(first) < LIKELY))
      tries.push(await readInk(ink, script, retry));
  }
  const [reading, ...others] = best(tries, ([first]) => meanConfidence(first));
  return {
    text: textOf(reading),
    confidence: confidenceOf(reading),
    weak: lettersOf(reading.filter(({ confidence }) => confidence < SURE)),
    others: [...new Set(others.map(lettersOf))].filter(Boolean),
  };
}

/** Gives each line its `text`, its `confidence` from 0 to 1, and the `others` that it might be. */
export async function readLines(lines, hint) {
  const inks = lines.filter(({ stray }) => !stray).map(({ ink }) => ink);
  const usual = median(inks.map(({ width, height }) => Math.min(width, height)));
  const oriented = new Map(inks.map((ink) => [ink, orientationsOf(ink, usual)]));
  const script = await findScript(
    inks.map((ink) => oriented.get(ink)[0]),
    hint,
  );
  const retried = worthRetrying(inks);
  const read = sharingReadings((ink) =>
    readLine(oriented.get(ink) ?? [ink], script, retried.has(ink)),
  );
  return Promise.all(lines.map(async ({ ink, ...line }) => ({ ...line, ...(await read(ink)) })));
}
