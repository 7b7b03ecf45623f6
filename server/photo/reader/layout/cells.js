import { groupBy } from '#core';
import { height, midX, midY, shared, width } from '../geometry.js';
import { best, runsOf } from '#core/numbers.js';
import { wallAfter, wallBefore, wallsAcross, wallsAlong } from '../walls.js';
import { isOnlyTimes } from '../words/times.js';

/** A line drawn inside a card, such as one under its title, reaches neither of the card's sides. */
function isInsideCard(wall, left, right) {
  if (wall.fill) return false;
  const loose = wall.rules.every(({ from, to }) => from > left.far + 2 && to < right.near - 2);
  const passes = (side, inner) =>
    side.rules.some(
      ({ at, from, to }) => Math.abs(at - inner) <= 2 && from < wall.at - 12 && to > wall.at + 12,
    );
  return loose && passes(left, left.far) && passes(right, right.near);
}

/** The walls nearest to a line on all four sides, as a box; a missing side is the lane's or far off. */
function cellAround(line, lane, { rules }) {
  const sides = wallsAlong(rules.vertical, line.y0, line.y1, 0.9);
  const [left, right] = [wallBefore(sides, line.x0 + 2), wallAfter(sides, line.x1 - 2)];
  const own = {
    x0: Math.max(lane.x0, left?.far ?? 0),
    x1: Math.min(lane.x1, right?.near ?? Infinity),
  };
  const { x0, x1 } = width(own) > width(lane) * 0.28 ? own : lane;
  const carded = left?.far > lane.x0 - 8 && right?.near < lane.x1 + 8;
  const walls = wallsAcross(rules.horizontal, x0, x1).filter(
    (wall) => !carded || !isInsideCard(wall, left, right),
  );
  const [above, below] = [wallBefore(walls, midY(line)), wallAfter(walls, midY(line))];
  return {
    x0,
    x1,
    y0: above?.far ?? -Infinity,
    y1: below?.near ?? Infinity,
    open: { x0: left?.at ?? -Infinity, x1: right?.at ?? Infinity },
  };
}

const holds = (cell, line) =>
  midX(line) > cell.x0 && midX(line) < cell.x1 && midY(line) > cell.y0 && midY(line) < cell.y1;

/** A bar that holds only a lesson's times is the head of the card below it. */
function withTimeBarsJoined(cells) {
  const isBar = ({ lines: [line, ...rest], ...box }) =>
    !rest.length && isOnlyTimes(line.text) && height(box) < height(line) * 3;
  const heads = (bar, cell, run) =>
    run.length === 1 && isBar(bar) && Math.abs(cell.y0 - bar.y1) < height(bar) / 2;
  return runsOf(cells, heads).map((run) => ({
    ...run.at(-1),
    y0: run[0].y0,
    lines: run.flatMap(({ lines }) => lines),
  }));
}

/**
 * Gathers the lines under the day headings into cells, top to bottom in each lane. A cell's `open`
 * stretch is how far it reaches sideways before a wall, which for a merged one is past its lane.
 */
export function findCells(page, { lanes, top }) {
  const laneOf = (line) =>
    best(
      lanes.filter((lane) => midX(line) >= lane.x0 && midX(line) < lane.x1),
      (lane) => shared(lane.x0, lane.x1, line.x0, line.x1),
    );
  const body = page.lines.filter((line) => midY(line) > top && laneOf(line));
  return [...groupBy(body, laneOf)].flatMap(([lane, lines]) => {
    const cells = [];
    // The longest line of a cell is the least likely to take a stray stroke for a wall.
    for (const line of lines.toSorted((a, b) => width(b) * height(b) - width(a) * height(a))) {
      const known = cells.find((cell) => holds(cell, line));
      if (known) known.lines.push(line);
      else if (!line.stray || line.confidence > 0.9) {
        cells.push({ ...cellAround(line, lane, page), lane, lines: [line] });
      }
    }
    return withTimeBarsJoined(cells.sort((a, b) => a.y0 - b.y0 || a.x0 - b.x0));
  });
}
