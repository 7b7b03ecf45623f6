import { height, midX, transpose, width } from '../geometry.js';
import { wallAfter, wallBefore, wallsAlong } from '../walls.js';

const SLACK = 6;

/** The outline close round a line, if it stands free in the middle of the lane. */
function badgeAround(line, lane, rules) {
  const reach = Math.min(width(line), height(line)) * 2.5;
  const sides = (list, { x0, y0, x1, y1 }) => {
    const near = list.filter(({ at }) => at > x0 - reach && at < x1 + reach);
    const walls = wallsAlong(near, y0, y1, 0.9);
    return [wallBefore(walls, x0 + 2), wallAfter(walls, x1 - 2)];
  };
  const [left, right] = sides(rules.vertical, line);
  const [top, bottom] = sides(rules.horizontal, transpose(line));
  if (![left, right, top, bottom].every((wall) => wall?.fill)) return null;
  const box = { x0: left.near, x1: right.far, y0: top.near, y1: bottom.far };
  const centred = Math.abs(midX(box) - midX(lane)) < width(lane) * 0.05;
  return centred && width(box) < width(lane) * 0.8 ? box : null;
}

const outside = (rules, boxes) =>
  rules.filter(
    ({ at, from, to }) =>
      !boxes.some(
        ({ x0, y0, x1, y1 }) =>
          at > y0 - SLACK && at < y1 + SLACK && from > x0 - SLACK && to < x1 + SLACK,
      ),
  );

/** A title on a coloured badge belongs to the cell round it, so the badge's edges are no walls. */
export function withoutBadges(page, { lanes }) {
  const badges = lanes
    .flatMap((lane) =>
      page.lines
        .filter((line) => line.x0 > lane.x0 && line.x1 < lane.x1)
        .map((line) => badgeAround(line, lane, page.rules)),
    )
    .filter(Boolean);
  const { horizontal, vertical } = page.rules;
  return {
    ...page,
    rules: {
      horizontal: outside(horizontal, badges),
      vertical: outside(vertical, badges.map(transpose)),
    },
  };
}
