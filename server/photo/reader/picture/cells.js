import { height, letterSize, midX, midY, width } from '#core/table/boxes.js';
import { best, median, sortedBy } from '#core/numbers.js';
import { LIKELY, SURE } from '../ocr/reading.js';
import { withoutBadges } from './badges.js';
import { holds } from './boxes.js';
import { COVER, wallAfter, wallBefore, wallsAcross, wallsAlong } from './walls.js';

const isTinted = (colour) => Math.max(...colour) - Math.min(...colour) > 12;

/** A line drawn inside a card, such as one under its title, reaches neither of the card's sides. */
function isInsideCard(wall, left, right) {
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
  const [start, end] = [line.x0 + size / 2, line.x1 - size / 2];
  const outline = (sides) => {
    const [left, right] = [wallBefore(sides, start), wallAfter(sides, end)];
    // The edges of a sheet of paper stand further apart than those of a card.
    const card = right?.at - left?.at < page.width / 2;
    const from = Math.max(left?.far ?? 0, line.x0 - size * 8);
    const to = Math.min(right?.near ?? page.width, line.x1 + size * 8);
    const walls = wallsAcross(horizontal, from, to).filter(
      (wall) => !card || wall.fill || !isInsideCard(wall, left, right),
    );
    const boxOf = (keep) => ({
      x0: Math.round(wallBefore(sides.filter(keep), start)?.far ?? 0),
      x1: Math.round(wallAfter(sides.filter(keep), end)?.near ?? page.width),
      y0: Math.round(wallBefore(walls.filter(keep), midY(line))?.far ?? 0),
      y1: Math.round(wallAfter(walls.filter(keep), midY(line))?.near ?? page.height),
    });
    return {
      ...boxOf(() => true),
      ...(isTinted(line.paper) && { fill: boxOf((wall) => wall.fill) }),
    };
  };
  const rough = outline(wallsAlong(vertical, line.y0, line.y1, COVER.nearly));
  // The edge of an icon or of a letter is as tall as the line, but not as tall as the cell.
  const [top, bottom] = [
    Math.max(rough.y0, line.y0 - size * 2),
    Math.min(rough.y1, line.y1 + size * 2),
  ];
  return outline(wallsAcross(vertical, top, bottom));
}

/** The grain of a chalk line or a watermark is read as unsure text, far from the size of the rest. */
function withoutNoise(lines) {
  const usual = median(lines.filter(({ confidence }) => confidence > SURE).map(letterSize));
  const isOutsize = (line) => letterSize(line) < usual / 3 || letterSize(line) > usual * 3;
  return lines.filter((line) => line.text && !(line.confidence < LIKELY && isOutsize(line)));
}

/** Turns read lines and raw rules into a `Page`, less its `toPhoto`: each line gets the cell round it. */
export function findCells({ lines: all, rules, ...size }) {
  const lines = withoutNoise(all);
  const page = { ...size, rules: withoutBadges(rules, lines, size) };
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
    wallsAlong(list, 0, length, COVER.some).map(({ at }) => Math.round(at));
  return {
    width: size.width,
    height: size.height,
    lines: lines.map(({ paper, stroke, confidence, ...rest }, index) => ({
      ...rest,
      stroke: Number(stroke.toFixed(2)),
      confidence: Number(confidence.toFixed(3)),
      cell: cellOf.get(lines[index]),
    })),
    cells,
    ruling: { x: long(rules.vertical, size.height), y: long(rules.horizontal, size.width) },
  };
}
