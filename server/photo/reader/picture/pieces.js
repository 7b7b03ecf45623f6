import { grow, height, sharedX, sharedY, transpose, width } from '#core/table/boxes.js';
import { COVER, wallsAlong } from './walls.js';
import { clamp, neighbours } from '#core/numbers.js';

export const SMALLEST = 6;
// PaddleOCR's name for how far its boxes are grown.
const UNCLIP_RATIO = 1.7;
// Past these shapes a box holds more than one character.
const OBLONG = { wide: 1.5, tall: 1.8 };

/** The detector marks only the middle of a line of text; this much more belongs to it. */
export const marginOf = (core) =>
  (width(core) * height(core) * UNCLIP_RATIO) / (2 * (width(core) + height(core))) + 2;

/** The walls that cross a box from top to bottom and go on past it. */
function crossings(box, rules, beyond) {
  const inside = rules.filter(({ at }) => at >= box.x0 - 2 && at < box.x1 + 2);
  return [
    ...wallsAlong(inside, box.y0 - beyond, box.y1 - 3, COVER.whole),
    ...wallsAlong(inside, box.y0 + 3, box.y1 + beyond, COVER.whole),
  ].sort((a, b) => a.at - b.at);
}

/** The detector can stop a character short, so a box takes what room it has at both ends. */
function lengthened(box, others, limit) {
  const beside = others.filter((other) => other !== box && sharedY(other, box) > height(box) / 3);
  const before = beside.filter(({ x0 }) => x0 < box.x0).map(({ x1 }) => x1);
  const after = beside.filter(({ x1 }) => x1 > box.x1).map(({ x0 }) => x0);
  return {
    ...box,
    x0: Math.min(box.x0, Math.max(0, box.x0 - height(box), ...before)),
    x1: Math.max(box.x1, Math.min(limit, box.x1 + height(box), ...after)),
  };
}

/** Cuts a horizontal line at the cell edges that cross it, and keeps its margins inside the cell. */
function cutAtWalls(core, { x0, y0, x1, y1 }, rules) {
  const level = crossings(transpose({ ...core, y0, y1 }), rules.horizontal, 4);
  const top = level.findLast(({ near }) => near < core.y0)?.far ?? y0;
  const bottom = level.find(({ far }) => far >= core.y1)?.near ?? y1;
  const box = {
    x0,
    x1,
    y0: clamp(Math.ceil(top), y0, core.y0),
    y1: clamp(Math.floor(bottom), core.y1, y1),
  };
  // Letters above one another can line up like a wall, so one inside the text must be longer.
  const within = ({ at }) => at > core.x0 - 2 && at < core.x1 + 2;
  const cuts = [
    ...crossings(box, rules.vertical, height(box) / 2).filter((wall) => !within(wall)),
    ...crossings(box, rules.vertical, height(box)).filter(within),
  ].sort((a, b) => a.at - b.at);
  return neighbours([{ far: x0 - 1 }, ...cuts, { near: x1 }])
    .map(([left, right]) => [
      Math.max(x0, Math.ceil(left.far) + 1),
      Math.min(x1, Math.floor(right.near)),
    ])
    .map(([from, to]) => ({
      box: { ...box, x0: from, x1: to },
      core: { ...core, x0: Math.max(core.x0, from), x1: Math.min(core.x1, to) },
    }))
    .filter((piece) => width(piece.core) >= 3 && width(piece.box) >= SMALLEST);
}

/** A margin stops halfway to the line above or below. */
function boxOf(core, cores, picture) {
  const box = grow(core, marginOf(core), picture);
  const stacked = cores.filter(
    (other) => sharedX(other, core) > Math.min(width(other), width(core)) / 2,
  );
  const above = stacked.filter(({ y1 }) => y1 <= core.y0).map(({ y1 }) => (y1 + core.y0) >> 1);
  const below = stacked.filter(({ y0 }) => y0 >= core.y1).map(({ y0 }) => (y0 + core.y1 + 1) >> 1);
  return {
    ...box,
    y0: Math.max(box.y0, ...above.map((y) => y - 1)),
    y1: Math.min(box.y1, ...below.map((y) => y + 1)),
  };
}

/** For each detected `core`, or part of one, the `box` within one cell where its writing must be. */
export function findPieces(picture, cores, rules) {
  const boxes = cores.map((core) => boxOf(core, cores, picture));
  const turned = { horizontal: rules.vertical, vertical: rules.horizontal };
  return cores.flatMap((core, index) => {
    const box = boxes[index];
    if (height(box) < width(box) * OBLONG.tall) {
      const long = width(core) > height(core) * OBLONG.wide;
      return cutAtWalls(core, long ? lengthened(box, boxes, picture.width) : box, rules);
    }
    return cutAtWalls(transpose(core), transpose(box), turned).map((piece) => ({
      box: transpose(piece.box),
      core: transpose(piece.core),
    }));
  });
}
