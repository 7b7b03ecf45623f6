import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { best, clamp } from '#core/numbers.js';
import { grow } from '#core/table/boxes.js';
import { move } from '../picture/boxes.js';
import { blank, crop, paste, patches, resize } from '../picture/cv.js';
import { glyphsOf } from '../picture/ink.js';
import { framed } from './frame.js';

const MOST_THREADS = 3;
const DETECTION_PIXELS = 1_200_000;
// A picture that is longer than this for its width is not shrunk any further.
const LONGEST_SHAPE = 3;
// The detector takes sides that are multiples of this.
const BLOCK = 32;
const TILE_SIDE = 544;
const SMALLEST_PATCH = 12;
const STRIP = { height: 48, margin: 8, darkness: 0.6 };
const THROUGH_SMALL_LETTERS = 0.55;
const STRETCH = { least: 0.92, most: 1.4, perStroke: 0.32 };

// A thread for each job is faster than ONNX Runtime's own threads, which spin while they wait.
const threads = Array.from({ length: Math.min(MOST_THREADS, availableParallelism()) }, () => {
  const waiting = [];
  const worker = new Worker(new URL('./paddleThread.js', import.meta.url));
  return { waiting, worker: worker.on('message', (result) => waiting.shift()(result)) };
});

function run(job, image) {
  const { worker, waiting } = best(threads, (thread) => -thread.waiting.length);
  worker.postMessage({ job, image });
  return new Promise((resolve) => waiting.push(resolve));
}

/** Divides a side into about equal `[from, to]` parts. */
function partsOf(side) {
  const count = Math.ceil(side / TILE_SIDE);
  const edge = (index) => Math.round((side * index) / count / BLOCK) * BLOCK;
  return Array.from({ length: count }, (_, index) => [edge(index), edge(index + 1)]);
}

/** Where text is likely. Tiles share out the work and bound its memory; each is seen with a rim. */
async function textMask(image) {
  const mask = blank(image.width, image.height);
  const tiles = partsOf(image.width).flatMap(([x0, x1]) =>
    partsOf(image.height).map(([y0, y1]) => ({ x0, y0, x1, y1 })),
  );
  await Promise.all(
    tiles.map(async (tile) => {
      const seen = grow(tile, BLOCK, image);
      const part = crop(image, seen);
      const found = { ...part, data: await run('detect', part) };
      paste(crop(found, move(tile, -seen.x0, -seen.y0)), mask, tile.x0, tile.y0);
    }),
  );
  return mask;
}

/** Boxes round the middle of each line of text. */
export async function detectText(picture) {
  const short = Math.min(picture.width, picture.height);
  const area = Math.min(picture.width * picture.height, short * short * LONGEST_SHAPE);
  const scale = Math.min(1, Math.sqrt(DETECTION_PIXELS / area));
  const [width, height] = [picture.width, picture.height].map(
    (side) => Math.max(1, Math.round((side * scale) / BLOCK)) * BLOCK,
  );
  const [scaleX, scaleY] = [picture.width / width, picture.height / height];
  return patches(await textMask(resize(picture, width, height)))
    .filter(({ area }) => area >= SMALLEST_PATCH)
    .map(({ x0, y0, x1, y1 }) =>
      grow({ x0: x0 * scaleX, y0: y0 * scaleY, x1: x1 * scaleX, y1: y1 * scaleY }, 0, picture),
    );
}

/** Narrow letters crowd the model, which then drops some, so each stroke gets room of its own. */
function stretchFor(ink) {
  const y0 = Math.floor(ink.height * THROUGH_SMALL_LETTERS);
  const strokes = glyphsOf(crop(ink, { y0, y1: y0 + 1 }));
  const room = (strokes.length * STRETCH.perStroke * ink.height) / ink.width;
  return clamp(room, STRETCH.least, STRETCH.most);
}

/**
 * Reads Latin letters, digits and Chinese characters. Each comes with the model's `confidence`
 * and its `place` along the ink, from 0 to 1.
 */
export async function readWithPaddle(ink, { letters = 30, stretch = stretchFor(ink) } = {}) {
  const image = framed(ink, { ...STRIP, letters, stretch });
  const characters = await run('recognise', image);
  return characters
    .map(({ text, confidence, x }, index) => ({
      text: /[Ⅱ-Ⅳ]/.test(text) ? text : text.normalize('NFKC'),
      confidence,
      place: (x - STRIP.margin) / (image.width - 2 * STRIP.margin),
      spaced: characters[index - 1]?.text === ' ',
    }))
    .filter(({ text }) => text.trim());
}
