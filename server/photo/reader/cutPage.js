import { grow } from '#core/table/boxes.js';
import { detectText } from './ocr/paddle.js';
import { findTurn } from './ocr/survey.js';
import { turn } from './picture/cv.js';
import { cutLines } from './picture/lines.js';
import { findMarks } from './picture/marks.js';
import { marginOf } from './picture/pieces.js';
import { findEdges, withoutLetters } from './picture/rules.js';
import { cornersOf, homography, straighten } from './picture/straighten.js';

async function findLines(picture) {
  // The detector has threads of its own, and works while the edges are found.
  const [cores, edges] = await Promise.all([detectText(picture), findEdges(picture)]);
  const texts = cores.map((core) => grow(core, marginOf(core), picture));
  const lines = cutLines(picture, cores, withoutLetters(edges, texts));
  const tight = lines.map((line) => grow(line, 2, picture));
  return { picture, lines, rules: withoutLetters(edges, texts, tight) };
}

/**
 * Straightens a picture and turns it upright. Gives its size then, its `rules`, its `lines` of
 * writing with their ink, and the matrix that leads from there `toPhoto`.
 */
export async function cutPage(source) {
  const { picture: straight, corners } = straighten(source);
  const found = await findLines(straight);
  const quarters = await findTurn(found.lines.map(({ ink }) => ink));
  const { picture, rules, lines } = quarters ? await findLines(turn(straight, quarters)) : found;
  const marks = cutLines(picture, findMarks(picture, lines, rules), rules);
  const inPhoto = corners
    .map((_, index) => corners.at(index - quarters))
    .map(([x, y]) => [x / source.width, y / source.height]);
  return {
    width: picture.width,
    height: picture.height,
    toPhoto: homography(cornersOf(picture), inPhoto),
    rules,
    lines: [...lines, ...marks.map((mark) => ({ ...mark, stray: true }))],
  };
}
