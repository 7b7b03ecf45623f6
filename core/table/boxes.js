import { clamp, runsOf, sortedBy } from '../numbers.js';

/** Places this many pixels apart lie on one ruled line. */
export const NEAR = 9;

export const width = (box) => box.x1 - box.x0;
export const height = (box) => box.y1 - box.y0;
export const midX = (box) => (box.x0 + box.x1) / 2;
export const midY = (box) => (box.y0 + box.y1) / 2;

/** The length that two stretches share; negative for the gap between them. */
export const shared = (a0, a1, b0, b1) => Math.min(a1, b1) - Math.max(a0, b0);
export const sharedX = (a, b) => shared(a.x0, a.x1, b.x0, b.x1);
export const sharedY = (a, b) => shared(a.y0, a.y1, b.y0, b.y1);
export const touches = (a, b) => sharedX(a, b) > 0 && sharedY(a, b) > 0;

export const transpose = ({ x0, y0, x1, y1 }) => ({ x0: y0, y0: x0, x1: y1, y1: x1 });

export const around = (boxes) => ({
  x0: Math.min(...boxes.map((box) => box.x0)),
  y0: Math.min(...boxes.map((box) => box.y0)),
  x1: Math.max(...boxes.map((box) => box.x1)),
  y1: Math.max(...boxes.map((box) => box.y1)),
});

/** Widens a box by `margin` to whole pixels, without leaving the picture. */
export const grow = (box, margin, picture) => ({
  x0: Math.max(0, Math.floor(box.x0 - margin)),
  y0: Math.max(0, Math.floor(box.y0 - margin)),
  x1: Math.min(picture.width, Math.ceil(box.x1 + margin)),
  y1: Math.min(picture.height, Math.ceil(box.y1 + margin)),
});

/** The height of a line's letters, whichever way it is written. */
export const letterSize = (line) =>
  height(line) > width(line) * 1.6 && line.text.length > 1 ? width(line) : height(line);

export const sideBySide = (a, b) => sharedY(a, b) > Math.min(height(a), height(b)) * 0.4;

/** Boxes as a person reads them: rows from the top, each from the left. */
export const inRows = (boxes) =>
  runsOf(sortedBy(boxes, midY), sideBySide).map((row) => sortedBy(row, ({ x0 }) => x0));

/** Which of the spaces between rising `edges` a place lies in, or -1 outside them. */
export function spaceAt(edges, place) {
  if (!(place >= edges[0] && place < edges.at(-1))) return -1;
  let [low, high] = [0, edges.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (edges[middle] <= place) low = middle;
    else high = middle;
  }
  return low;
}

export const inReadingOrder = (boxes) => inRows(boxes).flat();

/** The first and last space between `edges` that a stretch mostly covers. */
export function spanOver(edges, from, to) {
  const at = (place) => spaceAt(edges, clamp(place, edges[0], edges.at(-1) - 1));
  const covers = (space) =>
    shared(from, to, edges[space], edges[space + 1]) * 2 > edges[space + 1] - edges[space];
  const [first, middle, last] = [at(from), at((from + to) / 2), at(to)];
  return [first + (first < middle && !covers(first)), last - (last > middle && !covers(last))];
}
