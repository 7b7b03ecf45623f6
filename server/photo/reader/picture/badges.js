import { grow, height, letterSize, midX, transpose, width } from '#core/table/boxes.js';
import { COVER, wallsAlong } from './walls.js';

// At most: a badge's padding in letters, and its width and distance from the middle in cells.
const BADGE = { padding: 2.5, width: 0.8, offCentre: 0.05 };
const SLACK = 6;

/** The walls outwards from each end of a box, if the nearest two are close and end a colour. */
function wallsBeside(rules, { x0, y0, x1, y1 }, size) {
  const near = rules.filter(({ at }) => at > x0 - size * 12 && at < x1 + size * 12);
  const walls = wallsAlong(near, y0, y1, COVER.nearly);
  const before = walls.filter(({ at }) => at <= x0 + 2).reverse();
  const after = walls.filter(({ at }) => at > x1 - 2);
  const padding = Math.max(x0 - before[0]?.at, after[0]?.at - x1);
  return padding < size * BADGE.padding && before[0].fill && after[0].fill ? [before, after] : [];
}

/** The outline close round a line, if it stands free in the middle of a wider cell. */
function badgeAround(line, { horizontal, vertical }) {
  const size = letterSize(line);
  const [left, right] = wallsBeside(vertical, line, size);
  const [top, bottom] = left?.[1] && right[1] ? wallsBeside(horizontal, transpose(line), size) : [];
  if (!top) return [];
  const box = { x0: left[0].near, x1: right[0].far, y0: top[0].near, y1: bottom[0].far };
  const cell = { x0: left[1].at, x1: right[1].at };
  const centred = Math.abs(midX(box) - midX(cell)) < width(cell) * BADGE.offCentre;
  return centred && width(box) < width(cell) * BADGE.width && height(box) < size * 3 ? [box] : [];
}

const outside = (rules, boxes) =>
  rules.filter(({ at, from, to }) =>
    boxes.every(({ x0, y0, x1, y1 }) => at <= y0 || at >= y1 || from <= x0 || to >= x1),
  );

/** A title on a coloured badge belongs to the cell round it, so the badge's edges are no walls. */
export function withoutBadges(rules, lines, page) {
  const badges = lines
    .flatMap((line) => badgeAround(line, rules))
    .map((box) => grow(box, SLACK, page));
  return {
    horizontal: outside(rules.horizontal, badges),
    vertical: outside(rules.vertical, badges.map(transpose)),
  };
}
