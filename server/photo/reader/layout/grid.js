import { isBreakTitle } from '#core';
import { around, height, midX, midY, shared, transpose, width } from '../geometry.js';
import { runsOf } from '#core/numbers.js';
import { timesIn } from '../words/times.js';
import { withoutBadges } from './badges.js';
import { findBands } from './bands.js';
import { withTimes } from './bandTimes.js';
import { placeOnRuler } from './blocks.js';
import { findCells } from './cells.js';
import { findDayAxis } from './dayAxis.js';
import { findGutter } from './gutter.js';
import { upright } from './reading.js';
import { findRuler } from './ruler.js';
import { commonWalls, placeInBands, unnumberedBands } from './slots.js';
import { guessDayAxis } from './unreadDays.js';

const transposed = (page) => ({
  width: page.height,
  height: page.width,
  rules: { horizontal: page.rules.vertical, vertical: page.rules.horizontal },
  lines: page.lines.map((line) => ({ ...line, ...transpose(line), original: line })),
  transposed: true,
});

/** With no time axis at all, each lesson must print its own time; one starts at each such line. */
function splitAtTimes(cell) {
  const lines = cell.lines.toSorted((a, b) => midY(a) - midY(b));
  const isTime = (line) => timesIn(line.text).times.length > 0;
  if (lines.filter(isTime).length < 2) return [cell];
  const groups = runsOf(lines, (a, b, group) =>
    isTime(lines[0])
      ? !isTime(b) || isTime(a)
      : !group.some(isTime) || b.y0 - a.y1 < height(a) * 0.8,
  );
  return groups.map((group) => ({
    ...cell,
    y0: around(group).y0,
    y1: around(group).y1,
    lines: group,
  }));
}

function placeCells(page, axis) {
  const gutter = findGutter(page, axis);
  const walls = commonWalls(page, axis);
  // A date under a day's name is still in the heading's own cell.
  const cells = findCells(page, axis).filter(
    (cell) => !(cell.y0 < axis.middle && cell.y1 < axis.top + 90 && walls.length > 2),
  );
  const ruler = findRuler(page, axis, gutter);
  if (ruler) {
    const blocks = placeOnRuler(cells, ruler, page);
    const oneStep = ({ when, lines }) =>
      Math.abs(when.end - when.start - ruler.step) <= 5 || isBreakTitle(lines[0].text);
    const drawn = ruler.lined || blocks.length >= axis.lanes.length;
    if (drawn && !ruler.centred) return blocks;
    if (drawn && blocks.filter((block) => !oneStep(block)).length > blocks.length / 4)
      return blocks;
  }
  const headed = findBands(page, axis, gutter, walls);
  const selfTimed = cells
    .flatMap(({ lines }) => lines)
    .filter(({ text }) => timesIn(text).times.length);
  if (!headed.length && selfTimed.length >= 3) return cells.flatMap(splitAtTimes);
  const bands = headed.length ? headed : unnumberedBands(cells, walls, axis);
  return placeInBands(cells, withTimes(bands), page, axis);
}

/** The lanes that a cell covers: more than its own where it is merged across days. */
function lanesOf(cell, lanes, cells) {
  const ruled =
    cells.filter(({ open, lane }) => width(open) < width(lane) * 1.3).length > cells.length * 0.6;
  const covered = lanes.filter(
    (lane) => shared(lane.x0, lane.x1, cell.open.x0, cell.open.x1) > width(lane) * 0.8,
  );
  const alone = !cells.some(
    (other) =>
      other !== cell &&
      covered.includes(other.lane) &&
      Math.abs(other.y0 - cell.y0) < 8 &&
      height(other) > 0,
  );
  const centred = Math.abs(midX(around(cell.lines)) - midX(cell.open)) < width(cell.lane) * 0.3;
  return ruled && alone && centred && covered.length > 1 ? covered : [cell.lane];
}

/**
 * Reads a page as a grid with days across or down. Gives an entry for each filled cell: its `lines`,
 * `box`, `days`, `when` the axis says it is, and the lines of the cell it lies `under`, if any.
 */
export function gridEntries(page) {
  const views = [page, transposed(page)]
    .map((view) => ({ view, axis: findDayAxis(view) ?? guessDayAxis(view) }))
    .filter(({ axis }) => axis)
    .sort((a, b) => b.axis.score - a.axis.score);
  for (const { view, axis } of views) {
    const cells = placeCells(withoutBadges(view, axis), axis);
    const entries = cells.map((cell) => {
      const lanes = lanesOf(cell, axis.lanes, cells);
      const { y0, y1 } = Number.isFinite(height(cell)) ? cell : around(cell.lines);
      const { x0, x1 } = lanes.length > 1 ? cell.open : cell;
      return {
        lines: cell.lines.map(upright),
        under: cell.under?.map(upright),
        beside: cell.beside,
        box: view.transposed ? transpose({ x0, y0, x1, y1 }) : { x0, y0, x1, y1 },
        days: lanes.map(({ day }) => day),
        when: cell.when,
        dayDoubted: axis.guessed,
        listLike: view.transposed && axis.jumbled,
      };
    });
    if (entries.length) return entries;
  }
  return [];
}
