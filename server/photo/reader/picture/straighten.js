import { best, median, sum } from '#core/numbers.js';
import { project } from '#core/table/photo.js';
import { cv, resize, toMat, transform, withMats } from './cv.js';

const SEARCH_SIDE = 900;
// Anything longer for its width is a scrolled screenshot, which is straight already.
const LONGEST_PHOTO = 5;
const FEWEST_RULES = 5;
const CLEAR_CONTRAST = 60;
const STEEPEST = 0.6;
const SAME_SLOPE = 0.012;
const STRAIGHT_ENOUGH = 0.004;

/** How much the green channel varies across an edge. A monitor's bands are many, but faint. */
function contrastAlong({ data, width }, [x0, y0, x1, y1]) {
  const across = Math.abs(x1 - x0) > Math.abs(y1 - y0) ? width : 1;
  const ranges = [1, 2, 3, 4, 5, 6, 7].map((eighth) => {
    const [x, y] = [x0 + ((x1 - x0) * eighth) / 8, y0 + ((y1 - y0) * eighth) / 8].map(Math.round);
    const shades = [-2, -1, 0, 1, 2].map(
      (step) => data[(y * width + x + step * across) * 3 + 1] ?? 0,
    );
    return Math.max(...shades) - Math.min(...shades);
  });
  return Math.min(CLEAR_CONTRAST, median(ranges));
}

const outlined = (image, prepare) =>
  transform(image, (source, target, keep) => {
    const prepared = keep();
    prepare(source, prepared, keep);
    cv.Canny(prepared, target, 20, 50);
  });

/** Whether long outlines run exactly along rows and columns of pixels, as in most screenshots. */
const isSquare = (outlines) =>
  [0, 1].every((axis) => {
    const means = transform(outlines, (source, target) =>
      cv.reduce(source, target, axis, cv.REDUCE_AVG),
    );
    return means.data.filter((mean) => mean > 255 / 2).length >= FEWEST_RULES;
  });

/** The ends of each straight stretch of the `outlines` of a picture, and its contrast. */
const straightEdges = (picture, outlines, { votes, gap }) =>
  withMats((keep) => {
    const found = keep();
    cv.HoughLinesP(keep(toMat(outlines)), found, 1, Math.PI / 720, votes, SEARCH_SIDE / 9, gap);
    return Array.from({ length: found.data32S.length / 4 }, (_, index) => {
      const ends = [...found.data32S.subarray(index * 4, index * 4 + 4)];
      return [...ends, contrastAlong(picture, ends)];
    });
  });

function fitSlopes(lines) {
  const total = sum(lines.map((line) => line.length));
  const average = (valueOf) => sum(lines.map((line) => valueOf(line) * line.length)) / total;
  const [at, slope] = [average((line) => line.at), average((line) => line.slope)];
  // The constant keeps a few lines that lie close together from implying a steep perspective.
  const spread = average((line) => (line.at - at) ** 2) + 120;
  const change = average((line) => (line.at - at) * (line.slope - slope)) / spread;
  return (place) => slope + change * (place - at);
}

/**
 * Parallel lines seen in perspective fan out: their slope changes steadily with where they cross
 * the picture's middle. Finds the fan that most of the near-horizontal edges agree on.
 */
function findFan(edges, middle, fewest) {
  const lines = edges
    .map(([x0, y0, x1, y1, contrast]) => {
      const slope = (y1 - y0) / (x1 - x0);
      // Pictures are mostly taken about level.
      const weight = (Math.abs(x1 - x0) * contrast ** 2) / (1 + (slope * 5) ** 2);
      return { slope, at: y0 + slope * (middle - x0), length: Math.abs(x1 - x0), weight };
    })
    .filter((line) => Math.abs(line.slope) < STEEPEST)
    .sort((a, b) => b.weight - a.weight);
  const seeds = lines.slice(0, 30);
  const agreeing = (fan) =>
    lines.filter((line) => Math.abs(fan(line.at) - line.slope) < SAME_SLOPE);
  const groups = seeds.flatMap((a, index) =>
    seeds.slice(index).map((b) => agreeing(fitSlopes([a, b]))),
  );
  const group = best(groups, (members) => sum(members.map((line) => line.weight)));
  return group?.length >= fewest ? fitSlopes(group) : null;
}

/** The corners, clockwise from top left, of a true rectangle about as large as the picture. */
function findCorners(picture) {
  const { width, height } = picture;
  const outlines = outlined(picture, (source, target) =>
    cv.GaussianBlur(source, target, new cv.Size(3, 3), 0),
  );
  if (isSquare(outlines)) return null;
  const swapped = (edges) => edges.map(([x0, y0, x1, y1, ...rest]) => [y0, x0, y1, x1, ...rest]);
  const sharp = straightEdges(picture, outlines, { votes: 70, gap: 3 });
  let [horizontal, vertical] = [
    findFan(sharp, width / 2, FEWEST_RULES),
    findFan(swapped(sharp), height / 2, FEWEST_RULES),
  ];
  if (!horizontal || !vertical) {
    // Smeared, each line of text and each dashed rule is one shape with straight edges.
    const shapes = outlined(outlines, (source, target, keep) =>
      cv.morphologyEx(source, target, cv.MORPH_CLOSE, keep(cv.Mat.ones(7, 9, cv.CV_8U))),
    );
    const all = [...sharp, ...straightEdges(picture, shapes, { votes: 45, gap: 12 })];
    horizontal ??= findFan(all, width / 2, 3);
    vertical ??= findFan(swapped(all), height / 2, 4);
  }
  const across = horizontal ?? (() => -(vertical?.(width / 2) ?? 0));
  const down = vertical ?? (() => -across(height / 2));
  const slopes = [across(0), across(height), down(0), down(width)].map(Math.abs);
  if (Math.max(...slopes) < STRAIGHT_ENOUGH || Math.max(...slopes) > STEEPEST) return null;

  const meet = (x, y) => {
    const [a, b] = [across(y), down(x)];
    const left = (x + b * (y - (a * width) / 2 - height / 2)) / (1 - a * b);
    return [left, y + a * (left - width / 2)];
  };
  return [meet(0, 0), meet(width, 0), meet(width, height), meet(0, height)];
}

export const homography = (from, to) =>
  withMats((keep) => {
    const quads = [from, to].map((quad) => keep(cv.matFromArray(4, 1, cv.CV_32FC2, quad.flat())));
    return [...keep(cv.getPerspectiveTransform(...quads)).data64F];
  });

/** The corners of a rectangle, clockwise from top left. */
export const cornersOf = ({ width, height }, left = 0, top = 0) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/** Undoes tilt and perspective. Gives the new `picture`, and where its `corners` lie in the old. */
export function straighten(picture) {
  const scale = SEARCH_SIDE / Math.max(picture.width, picture.height);
  const small = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  const rectangle =
    Math.min(...small) * LONGEST_PHOTO >= SEARCH_SIDE &&
    findCorners(resize(picture, ...small))?.map(([x, y]) => [x / scale, y / scale]);
  if (!rectangle) return { picture, corners: cornersOf(picture) };

  // The result grows to keep the picture's corners, within reason.
  const frame = cornersOf(picture);
  const moved = frame.map((corner) => project(homography(rectangle, frame), corner));
  const [[left, right], [top, bottom]] = [picture.width, picture.height].map((side, axis) => [
    Math.max(-side / 6, Math.min(...moved.map((point) => point[axis]))),
    Math.min(side + side / 6, Math.max(...moved.map((point) => point[axis]))),
  ]);
  const size = new cv.Size(Math.ceil(right - left), Math.ceil(bottom - top));
  const corners = cornersOf(size, left, top).map((at) => project(homography(frame, rectangle), at));
  const straight = transform(picture, (source, target, keep) => {
    const matrix = keep(cv.matFromArray(3, 3, cv.CV_64F, homography(corners, cornersOf(size))));
    cv.warpPerspective(source, target, matrix, size, cv.INTER_LINEAR, cv.BORDER_REPLICATE);
  });
  return { picture: straight, corners };
}
