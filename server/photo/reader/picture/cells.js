import { height, letterSize, midX, midY, transpose, width } from '#core/table/boxes.js';
import { best, median, sortedBy } from '#core/numbers.js';
import { wallAfter, wallBefore, wallsAcross, wallsAlong } from './walls.js';

const LONG_RULE = 0.22;
const BADGE_SLACK = 6;

const isTinted = (colour) => Math.max(...colour) - Math.min(...colour) > 12;
const holds = (cell, line) =>
  midX(line) > cell.x0 && midX(line) < cell.x1 && midY(line) > cell.y0 && midY(line) < cell.y1;

/** A line drawn inside a card, such as one under its title, reaches neither of the card's sides. */
function isInsideCard(wall, left, right) {
  if (wall.fill || !left || !right) return false;
  const loose = wall.rules.every(({ from, to }) => from > left.far + 2 && to < right.near - 2);
  const passes = (side, inner) =>
    side.rules.some(
      ({ at, from, to }) => Math.abs(at - inner) <= 2 && from < wall.at - 12 && to > wall.at + 12,
    );
  return loose && passes(left, left.far) && passes(right, right.near);
}

/** The nearest walls on the four sides of a line, and where its background colour ends as `fill`. */
function cellAround(line, page) {
  const { horizontal, vertical } = page.rules;
  const size = letterSize(line);
  const outline = (sides) => {
    const [left, right] = [
      wallBefore(sides, line.x0 + size / 2),
      wallAfter(sides, line.x1 - size / 2),
    ];
    const from = Math.max(left?.far ?? 0, line.x0 - size * 8);
    const to = Math.min(right?.near ?? page.width, line.x1 + size * 8);
    const walls = wallsAcross(horizontal, from, to).filter(
      (wall) => !isInsideCard(wall, left, right),
    );
    const boxOf = (keep) => ({
      x0: wallBefore(sides.filter(keep), line.x0 + size / 2)?.far ?? 0,
      x1: wallAfter(sides.filter(keep), line.x1 - size / 2)?.near ?? page.width,
      y0: wallBefore(walls.filter(keep), midY(line))?.far ?? 0,
      y1: wallAfter(walls.filter(keep), midY(line))?.near ?? page.height,
    });
    return {
      ...boxOf(() => true),
      ...(isTinted(line.paper) && { fill: boxOf((wall) => wall.fill) }),
    };
  };
  const rough = outline(wallsAlong(vertical, line.y0, line.y1, 0.9));
  // The edge of an icon or of a letter is as tall as the line, but not as tall as the cell.
  const [top, bottom] = [
    Math.max(rough.y0, line.y0 - size * 2),
    Math.min(rough.y1, line.y1 + size * 2),
  ];
  return outline(wallsAcross(vertical, top, bottom));
}

/** The outline close round a line, if it stands free in the middle of a wider cell. */
function badgeAround(line, { horizontal, vertical }) {
  const size = letterSize(line);
  const around = (rules, { x0, y0, x1, y1 }) => {
    const walls = wallsAlong(
      rules.filter(({ at }) => at > x0 - size * 12 && at < x1 + size * 12),
      y0,
      y1,
      0.9,
    );
    const [before, after] = [
      walls.filter(({ at }) => at <= x0 + 2).reverse(),
      walls.filter(({ at }) => at > x1 - 2),
    ];
    const close =
      before[0]?.fill &&
      after[0]?.fill &&
      Math.max(x0 - before[0].at, after[0].at - x1) < size * 2.5;
    return close ? [before, after] : null;
  };
  const [left, right] = around(vertical, line) ?? [];
  const [top, bottom] = (left?.[1] && right[1] && around(horizontal, transpose(line))) || [];
  if (!top) return null;
  const box = { x0: left[0].near, x1: right[0].far, y0: top[0].near, y1: bottom[0].far };
  const outer = { x0: left[1].at, x1: right[1].at };
  const centred = Math.abs(midX(box) - midX(outer)) < width(outer) * 0.05;
  return centred && width(box) < width(outer) * 0.8 && height(box) < size * 3 ? box : null;
}

const outside = (rules, boxes) =>
  rules.filter(({ at, from, to }) =>
    boxes.every(
      ({ x0, y0, x1, y1 }) =>
        !(
          at > y0 - BADGE_SLACK &&
          at < y1 + BADGE_SLACK &&
          from > x0 - BADGE_SLACK &&
          to < x1 + BADGE_SLACK
        ),
    ),
  );

/** The grain of a chalk line or a watermark is read as unsure text, far from the size of the rest. */
function withoutNoise(lines) {
  const usual = median(lines.filter(({ confidence }) => confidence > 0.9).map(letterSize));
  const isOutsize = (line) => letterSize(line) < usual / 3 || letterSize(line) > usual * 3;
  return lines.filter((line) => line.text && !(line.confidence < 0.85 && isOutsize(line)));
}

const rounded = (box) =>
  Object.fromEntries(
    Object.entries(box).map(([key, value]) => [
      key,
      key === 'fill' ? rounded(value) : Math.round(value),
    ]),
  );

/** Turns read lines and raw rules into a `Page`, less its `toPhoto`: each line gets the cell round it. */
export function findCells({ lines: all, rules, ...size }) {
  const lines = withoutNoise(all);
  // A title on a coloured badge belongs to the cell round it, so the badge's edges are no walls.
  const badges = lines.map((line) => badgeAround(line, rules)).filter(Boolean);
  const page = {
    ...size,
    rules: {
      horizontal: outside(rules.horizontal, badges),
      vertical: outside(rules.vertical, badges.map(transpose)),
    },
  };
  const cells = [];
  const cellOf = new Map();
  // The longest line of a cell is the least likely to take a stray stroke for a wall.
  for (const line of sortedBy(lines, (own) => -width(own) * height(own))) {
    const cell = cellAround(line, page);
    const mates = [...cellOf].filter(
      ([other, index]) => holds(cells[index], line) && holds(cell, other),
    );
    const [, known] =
      best(mates, ([other]) => -Math.hypot(midX(other) - midX(line), midY(other) - midY(line))) ??
      [];
    cellOf.set(line, known ?? cells.push(cell) - 1);
  }
  const long = (list, length) =>
    wallsAlong(list, 0, length, LONG_RULE).map(({ at }) => Math.round(at));
  return {
    width: size.width,
    height: size.height,
    lines: lines.map((line) => {
      const { paper, stroke, confidence, ...rest } = line;
      return {
        ...rest,
        stroke: Number(stroke.toFixed(2)),
        confidence: Number(confidence.toFixed(3)),
        cell: cellOf.get(line),
      };
    }),
    cells: cells.map(rounded),
    ruling: { x: long(rules.vertical, size.height), y: long(rules.horizontal, size.width) },
  };
}
