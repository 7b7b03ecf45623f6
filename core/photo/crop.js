import { clamp } from '../numbers.js';

// A crop is `{ left, top, right, bottom }`, each a fraction of the picture as it is shown.
export const WHOLE_PICTURE = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST_SIDE = 0.1;

function dragAxis(low, high, movesLow, movesHigh, distance) {
  if (!movesLow && !movesHigh) return [low, high];
  const least = movesLow ? -low : low + SMALLEST_SIDE - high;
  const most = movesHigh ? 1 - high : high - SMALLEST_SIDE - low;
  const step = clamp(distance, least, most);
  return [movesLow ? low + step : low, movesHigh ? high + step : high];
}

/** Drags the named edges: one for a side, two for a corner, all four to move the whole crop. */
export function dragCrop(crop, edges, { x, y }) {
  const moves = (edge) => edges.includes(edge);
  const [left, right] = dragAxis(crop.left, crop.right, moves('left'), moves('right'), x);
  const [top, bottom] = dragAxis(crop.top, crop.bottom, moves('top'), moves('bottom'), y);
  return { left, top, right, bottom };
}

/** The same part of the picture after `turns` quarter turns clockwise. */
export function turnCrop(crop, turns = 1) {
  if (turns % 4 === 0) return crop;
  const { left, top, right, bottom } = crop;
  return turnCrop({ left: 1 - bottom, top: left, right: 1 - top, bottom: right }, turns - 1);
}

export const turnSize = ({ width, height }, turns) =>
  turns % 2 ? { width: height, height: width } : { width, height };

function pixelSpan(low, high, length) {
  const start = Math.min(Math.round(low * length), length - 1);
  return [start, Math.max(1, Math.round(high * length) - start)];
}

/**
 * Which pixels of the unturned picture to cut out, and the size to shrink them to. The budget is
 * an area and a short side, not a long one, so that a long screenshot keeps its width.
 */
export function planCut(
  picture,
  { crop = WHOLE_PICTURE, turns = 0, maxPixels, maxShortSide = Infinity },
) {
  const { left, top, right, bottom } = turnCrop(crop, 4 - (turns % 4));
  const [originX, width] = pixelSpan(left, right, picture.width);
  const [originY, height] = pixelSpan(top, bottom, picture.height);
  const scale = Math.min(
    1,
    Math.sqrt(maxPixels / (width * height)),
    maxShortSide / Math.min(width, height),
  );
  const shrunk = (length) => Math.max(1, Math.floor(length * scale));
  return {
    source: { originX, originY, width, height },
    size: { width: shrunk(width), height: shrunk(height) },
  };
}
