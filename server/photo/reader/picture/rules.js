import { shared, transpose } from '#core/table/boxes.js';
import { FILL_STEP, partsColours } from './walls.js';
import { median, sum } from '#core/numbers.js';
import { cv, transform } from './cv.js';

const SHORTEST = 22;
const FAINTEST = 6;
const ECHO_SHARE = 0.85;
const ECHO_REACH = Array.from({ length: 21 }, (_, index) => index - 10);

/** How sharply the colour changes from just above each pixel to just below it. */
function steps(picture) {
  const { data, width, height } = transform(picture, (source, target) =>
    cv.blur(source, target, new cv.Size(5, 1)),
  );
  const change = new Uint8Array(width * height);
  const row = width * 3;
  for (let pixel = width, at = row; pixel < change.length - width; pixel++, at += 3) {
    change[pixel] = Math.max(
      Math.abs(data[at + row] - data[at - row]),
      Math.abs(data[at + row + 1] - data[at - row + 1]),
      Math.abs(data[at + row + 2] - data[at - row + 2]),
    );
  }
  return change;
}

/** Whether the colour is still different a little way off on each side, as at a block's edge. */
function differsAcross({ data, width, height }, x, y) {
  const [above, below] = [Math.max(0, y - 6), Math.min(height - 1, y + 6)].map(
    (row) => (row * width + x) * 3,
  );
  return [0, 1, 2].some((channel) => Math.abs(data[above + channel] - data[below + channel]) > 10);
}

/** JPEG leaves faint echoes all along a strong edge, which are not edges themselves. */
function isEcho(change, width, { at, from, to }) {
  let [samples, echoes] = [0, 0];
  for (let x = from; x < to; x += 5, samples++) {
    const loud = change[at * width + x] * 4;
    echoes += ECHO_REACH.some((offset) => change[(at + offset) * width + x] > loud);
  }
  return echoes > samples * ECHO_SHARE;
}

function horizontalEdges(picture) {
  const { width, height } = picture;
  const change = steps(picture);
  const noise = median(Array.from({ length: 5000 }, (_, i) => change[(i * 7919) % change.length]));
  const threshold = Math.max(FAINTEST, noise * 3);
  const edges = [];
  for (let at = 0; at < height; at++) {
    for (let from = 0, to = 0; from < width; from = ++to) {
      while (to < width && change[at * width + to] >= threshold) to++;
      if (to - from < SHORTEST || isEcho(change, width, { at, from, to })) continue;
      const fills = [];
      for (let x = from + 4; x < to; x += FILL_STEP)
        if (differsAcross(picture, x, at)) fills.push(x);
      edges.push({ at, from, to, fills });
    }
  }
  return edges;
}

/**
 * @typedef {object} Rule A straight piece of a ruled line or of a coloured block's edge, one pixel thick.
 * @property {number} at Its y if horizontal, or its x if vertical.
 * @property {number} from
 * @property {number} to
 * @property {number[]} fills The places along it where the colours on its two sides differ.
 */

/** @returns {{ horizontal: Rule[], vertical: Rule[] }} */
export const findEdges = (picture) => ({
  horizontal: horizontalEdges(picture),
  vertical: horizontalEdges(transform(picture, (source, target) => cv.transpose(source, target))),
});

function reachesBeyond({ at, from, to }, boxes) {
  const here = boxes.filter((box) => box.y0 <= at && at < box.y1);
  const inside = sum(here.map((box) => Math.max(0, shared(from, to, box.x0, box.x1))));
  return to - from - inside > Math.max(SHORTEST / 2, inside / 8);
}

/**
 * Letters have edges too, but theirs end where the text does; the rest are rules. A block's edge
 * may run close along its text, so it need only be clear of the `tight` boxes.
 */
export function withoutLetters({ horizontal, vertical }, loose, tight = loose) {
  const clear = (edges, around, close) =>
    edges.filter((edge) =>
      reachesBeyond(edge, partsColours([edge], edge.from, edge.to) ? close : around),
    );
  return {
    horizontal: clear(horizontal, loose, tight),
    vertical: clear(vertical, loose.map(transpose), tight.map(transpose)),
  };
}
