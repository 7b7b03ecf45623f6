import { grow, height, width } from '#core/table/boxes.js';
import { best, sum } from '#core/numbers.js';
import { unstacked } from './ocr/frame.js';
import { detectText } from './ocr/paddle.js';
import { legibility, readLines } from './ocr/readLines.js';
import { turn } from './picture/cv.js';
import { cutLines } from './picture/lines.js';
import { findMarks } from './picture/marks.js';
import { marginOf } from './picture/pieces.js';
import { findEdges, withoutLetters } from './picture/rules.js';

// More than any timetable holds; a page of a book would otherwise take a minute.
const MOST_LINES = 450;

async function findLines(picture) {
  const cores = await detectText(picture);
  const texts = cores.map((core) => grow(core, marginOf(core), picture));
  const edges = findEdges(picture);
  const lines = cutLines(picture, cores, withoutLetters(edges, texts));
  const tight = lines.map((line) => grow(line, 2, picture));
  return { picture, lines, rules: withoutLetters(edges, texts, tight) };
}

/** How many quarter turns clockwise make the writing upright. */
async function findTurn(lines) {
  const tall = lines.filter((line) => height(line) > width(line) * 1.5);
  const wide = lines.filter((line) => width(line) > height(line) * 1.5);
  const sideways = sum(tall.map(height)) > sum(wide.map(width));
  const slender = ({ ink }) => Math.max(ink.width / ink.height, ink.height / ink.width);
  const inks = (sideways ? tall : wide)
    .toSorted((a, b) => Math.abs(slender(a) - 4) - Math.abs(slender(b) - 4))
    .slice(0, sideways ? 10 : 6)
    .map(({ ink }) => ink);
  const enough = sideways ? Infinity : inks.length * 2;
  const turns = [
    { quarters: 0, count: await legibility(sideways ? inks.map(unstacked) : inks, enough) },
  ];
  if (turns[0].count >= enough) return 0;
  for (const quarters of sideways ? [1, 3] : [2]) {
    const count = await legibility(inks.map((ink) => turn(ink, quarters)));
    turns.push({ quarters, count: count * 0.8 - 1 });
  }
  return best(turns, ({ count }) => count).quarters;
}

/**
 * Finds and reads everything in a straightened picture. The page has its `lines` of text and its
 * `rules`, in the pixels of the picture once turned by `quarters`.
 */
export async function readPage(straight, lang) {
  const found = await findLines(straight);
  const quarters = await findTurn(found.lines);
  const { picture, rules, lines } = quarters ? await findLines(turn(straight, quarters)) : found;
  const marks = cutLines(picture, findMarks(picture, lines, rules), rules);
  const all = [...lines, ...marks.map((mark) => ({ ...mark, stray: true }))];
  return {
    width: picture.width,
    height: picture.height,
    quarters,
    rules,
    cut: lines.length > MOST_LINES,
    lines: await readLines(all.slice(0, MOST_LINES), lang),
  };
}
