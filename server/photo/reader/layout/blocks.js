import { around, height, midY, width } from '../geometry.js';
import { colourGap, runsOf } from '#core/numbers.js';
import { wallsAcross } from '../walls.js';

const isTinted = (colour) => Math.max(...colour) - Math.min(...colour) > 12;

/** The hour lines may show through a block, which then reaches on to where its colour ends. */
function throughLines(cell, cells, page, ruler) {
  const { paper } = cell.lines[0];
  if (!isTinted(paper) || colourGap(paper, ruler.paper) < 12) return [cell];
  const walls = wallsAcross(page.rules.horizontal, cell.x0, cell.x1);
  const top = walls.findLast((wall) => wall.fill && wall.near <= cell.y0 + 2);
  const bottom = walls.find((wall) => wall.fill && wall.far >= cell.y1 - 2);
  if (!top || !bottom) return [cell];
  const inside = cells.filter(
    (other) =>
      other.lane === cell.lane &&
      midY(other) > top.at &&
      midY(other) < bottom.at &&
      other.x0 < cell.x1 &&
      other.x1 > cell.x0,
  );
  // Lines of one block follow on closely; a new block's text starts after a gap or a full line.
  const block = runsOf(inside, (a, b) => {
    const [above, below] = [around(a.lines), around(b.lines)];
    return (
      below.y0 - above.y1 < Math.min(...a.lines.map(height)) && height(above) < height(a) * 0.8
    );
  });
  const index = block.findIndex((parts) => parts.includes(cell));
  if (index < 0) return [cell];
  if (block[index][0] !== cell) return [];
  const close = around(cell.lines).y0 - top.far < Math.min(...cell.lines.map(height)) * 1.5;
  const [y0, y1] = [index || !close ? cell.y0 : top.far, block[index + 1]?.[0].y0 ?? bottom.near];
  return [{ ...cell, y0, y1, lines: block[index].flatMap(({ lines }) => lines) }];
}

/** Two blocks of nearly one colour can touch with no edge to see, but each starts with a title. */
function splitAtTitles(cell) {
  const lines = cell.lines.toSorted((a, b) => a.y0 - b.y0);
  const [first] = lines;
  const size = Math.min(width(first), height(first));
  const padding = first.y0 - cell.y0;
  const afterGap = (a, b) => b.y0 - a.y1 > size * 2;
  // A block may be full to its edge, but then the next title is bold and a little further off.
  const inBold = (a, b, group) =>
    group.length > 1 &&
    b.stroke > a.stroke * 1.2 &&
    midY(b) - midY(a) > (midY(a) - midY(group.at(-2))) * 1.15;
  const starts = (a, b, group) =>
    padding < size * 1.2 &&
    (afterGap(a, b) || inBold(a, b, group)) &&
    cell.y1 - b.y1 > size * 2 &&
    !b.stray &&
    Math.abs(b.stroke / first.stroke - 1) < 0.15;
  const groups = runsOf(lines, (...pair) => !starts(...pair));
  const tops = [...groups.map(([top]) => top.y0 - padding), cell.y1];
  return groups.map((group, i) => ({ ...cell, y0: tops[i], y1: tops[i + 1], lines: group }));
}

/** Blocks are drawn a little inside their times, and most times are round ones. */
function roundMinute(minute, slack) {
  const quarter = Math.round(minute / 15) * 15;
  return Math.abs(quarter - minute) <= slack ? quarter : Math.round(minute / 5) * 5;
}

/** Gives each block on an axis of hours the times of its edges, as `when`. */
export function placeOnRuler(cells, ruler, page) {
  const isBoxed = ({ open, lane }) => width(open) < width(lane) * 2.5;
  const boxed = cells.filter(isBoxed).length > cells.length / 2;
  const slack = Math.min(5, (4 * ruler.step) / ruler.pitch);
  return cells
    .filter((cell) => !boxed || isBoxed(cell))
    .filter((cell) => cell.y0 > ruler.top && cell.y0 < ruler.bottom && Number.isFinite(cell.y1))
    .flatMap((cell, _, all) => throughLines(cell, all, page, ruler))
    .flatMap(splitAtTitles)
    .map((cell) => {
      const [start, end] = [cell.y0 - 1, cell.y1 + 1].map((y) =>
        roundMinute(ruler.minuteAt(y), slack),
      );
      const doubts = [start % 15 > 0 && 'start', (end - start < 25 || end - start > 300) && 'end'];
      return {
        ...cell,
        open: cell.lane,
        when: { start, end, period: null, doubts: doubts.filter(Boolean) },
      };
    })
    .filter(({ when }) => when.end > when.start);
}
