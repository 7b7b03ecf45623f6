import { median, quantile } from '#core/numbers.js';
import { crop } from './cv.js';

const BRIGHTNESS = [0.3, 0.59, 0.11];
const INKED = 95;

const colourOf = (data, pixels) =>
  [0, 1, 2].map((channel) => median(pixels.map((pixel) => data[pixel * 3 + channel])));

/**
 * Lifts the writing in a box off its background, whatever their colours: `ink` is an image that is
 * 0 for paper and 255 for writing. `core` is the part of the box that surely holds writing.
 */
export function liftInk(picture, box, core) {
  const { data, width, height } = crop(picture, box);
  const rim = [];
  const inside = [];
  for (let y = 0; y < height; y++) {
    // Every other pixel is enough to tell the colours.
    for (let x = y % 2; x < width; x += 2) {
      const [left, top] = [x + box.x0, y + box.y0];
      if (left >= core.x0 && left < core.x1 && top >= core.y0 && top < core.y1) {
        inside.push(y * width + x);
      }
      if (Math.min(x, y, width - 1 - x, height - 1 - y) < 3) rim.push(y * width + x);
    }
  }
  const paper = colourOf(data, rim);
  const along = (weights) => (pixel) =>
    (data[pixel * 3] - paper[0]) * weights[0] +
    (data[pixel * 3 + 1] - paper[1]) * weights[1] +
    (data[pixel * 3 + 2] - paper[2]) * weights[2];
  const brightness = along(BRIGHTNESS);
  const strong = quantile(
    inside.map((pixel) => Math.abs(brightness(pixel))),
    0.9,
  );
  const colour = colourOf(
    data,
    inside.filter((pixel) => Math.abs(brightness(pixel)) >= strong),
  );

  const weights = colour.map((value, channel) => (value - paper[channel]) * BRIGHTNESS[channel]);
  const full = weights.reduce((total, weight, i) => total + weight * (colour[i] - paper[i]), 1);
  const strength = along(weights);
  const ink = new Uint8ClampedArray(width * height);
  for (let pixel = 0; pixel < ink.length; pixel++) ink[pixel] = (strength(pixel) / full) * 255;
  return { ink: { data: ink, width, height }, colour, paper };
}

/** How many inked pixels each row and each column holds. */
export function profiles({ data, width, height }) {
  const rows = Array(height).fill(0);
  const columns = Array(width).fill(0);
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel] < INKED) continue;
    rows[Math.floor(pixel / width)]++;
    columns[pixel % width]++;
  }
  return { rows, columns };
}

/** The `[from, to]` stretches of a profile that hold ink, bridging gaps shorter than `gap`. */
export function inkedStretches(profile, gap = 1) {
  const stretches = [];
  profile.forEach((count, at) => {
    if (!count) return;
    const last = stretches.at(-1);
    if (last && at - last[1] < gap) last[1] = at + 1;
    else stretches.push([at, at + 1]);
  });
  return stretches;
}

/** The `[from, to]` columns of each mark of a line, or with a wide `gap` of each word. */
export const glyphsOf = (ink, gap) => inkedStretches(profiles(ink).columns, gap);

/** The mean thickness of the strokes in pixels: twice their area over their outline. */
export function strokeWidth({ data, width }) {
  let area = 0;
  let outline = 1;
  for (let pixel = 0; pixel < data.length; pixel++) {
    area += data[pixel];
    const [right, below] = [data[pixel + 1] ?? 0, data[pixel + width] ?? 0];
    outline += Math.sqrt((right - data[pixel]) ** 2 + (below - data[pixel]) ** 2);
  }
  return (2 * area) / outline;
}
