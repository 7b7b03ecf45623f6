import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { best, clamp } from '#core/numbers.js';
import { grow } from '#core/table/boxes.js';
import { blank, crop, paste, patches, resize } from '../picture/cv.js';
import { glyphsOf } from '../picture/ink.js';
import { framed } from './frame.js';

// A third would take a worker past 1.2 GB on a page of long lines.
const MOST_THREADS = 2;
const DETECTION_PIXELS = 1_200_000;
// A picture that is longer than this for its width is not shrunk any further.
const LONGEST_SHAPE = 3;
// The detector takes sides that are multiples of this.
const BLOCK = 32;
const OVERLAP = 96;
const SMALLEST_PATCH = 12;
const STRIP = { height: 48, margin: 8, darkness: 0.6 };
const THROUGH_SMALL_LETTERS = 0.55;
const STRETCH = { least: 0.92, most: 1.4, perStroke: 0.32 };

// A thread for each line is faster than ONNX Runtime's own threads, which spin while they wait.
const threads = Array.from(
  { length: Math.min(MOST_THREADS, availableParallelism()) },
  (_, index) => {
    const waiting = [];
    const worker = new Worker(new URL('./paddleThread.js', import.meta.url), {
      workerData: { detects: index === 0 },
    });
    return { waiting, worker: worker.on('message', (result) => waiting.shift()(result)) };
  },
);

function run(job, image) {
  // The detector's memory is never given back, so one thread does all the detecting.
  const able = job === 'detect' ? threads.slice(0, 1) : threads;
  const { worker, waiting } = best(able, (thread) => -thread.waiting.length);
  worker.postMessage({ job, image });
  return new Promise((resolve) => waiting.push(resolve));
}

/**
 * Where text is likely. The model does worse on tiles than on a whole picture, so only a long one
 * is divided, to bound its memory. The parts overlap, so a line that one cuts is whole in the next.
 */
async function textMask(image) {
  const { width, height } = image;
  const long = Math.max(width, height);
  const step = Math.ceil(DETECTION_PIXELS / Math.min(width, height) / BLOCK) * BLOCK;
  const mask = blank(width, height);
  for (let from = 0; !from || from + OVERLAP < long; from += step) {
    const to = Math.min(long, from + step + OVERLAP);
    const box = height > width ? { x0: 0, y0: from, y1: to } : { x0: from, y0: 0, x1: to };
    const part = crop(image, box);
    const [found, known] = [await run('detect', part), crop(mask, box).data];
    paste({ ...part, data: found.map((text, pixel) => text | known[pixel]) }, mask, box.x0, box.y0);
  }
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
