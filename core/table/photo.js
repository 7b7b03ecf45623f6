import { around } from './boxes.js';

export const project = ([a, b, c, d, e, f, g, h, i], [x, y]) =>
  [a * x + b * y + c, d * x + e * y + f].map((value) => value / (g * x + h * y + i));

// The adjugate, which inverts a projection since its scale does not matter.
const inverse = ([a, b, c, d, e, f, g, h, i]) => [
  ...[e * i - f * h, c * h - b * i, b * f - c * e],
  ...[f * g - d * i, a * i - c * g, c * d - a * f],
  ...[d * h - e * g, b * g - a * h, a * e - b * d],
];

/** A point in page pixels as `[x, y]` in fractions of the photo. */
export const pageToPhoto = ({ toPhoto }, point) => project(toPhoto, point);
export const photoToPage = ({ toPhoto }, point) => project(inverse(toPhoto), point);

/** The `[x, y, width, height]` round a box of the page, kept inside the photo. */
export function boxInPhoto(page, box) {
  const { x0, y0, x1, y1 } = around(
    [box.x0, box.x1]
      .flatMap((x) => [box.y0, box.y1].map((y) => pageToPhoto(page, [x, y])))
      .map((point) => point.map((part) => Math.min(1, Math.max(0, part))))
      .map(([x, y]) => ({ x0: x, y0: y, x1: x, y1: y })),
  );
  return [x0, y0, x1 - x0, y1 - y0].map((part) => Math.floor(part * 1e4) / 1e4);
}
