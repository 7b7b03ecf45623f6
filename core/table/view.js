import { oncePer } from '../numbers.js';
import { transpose } from './boxes.js';

/**
 * @typedef {Box & object} Item A line where it lies in a view.
 * @property {Line} line
 * @property {number} index Of the line in its page.
 * @property {Box} cell
 */

const turnedCell = ({ fill, ...box }) => ({ ...transpose(box), fill: fill && transpose(fill) });

const viewsOf = oncePer(() => ({}));

function createView(page, down) {
  const cells = down ? page.cells.map(turnedCell) : page.cells;
  const turn = down ? transpose : ({ x0, y0, x1, y1 }) => ({ x0, y0, x1, y1 });
  return {
    down,
    turn,
    exact: Boolean(page.exact),
    width: down ? page.height : page.width,
    height: down ? page.width : page.height,
    ruling: down ? { x: page.ruling.y, y: page.ruling.x } : page.ruling,
    items: page.lines.map((line, index) => ({
      ...turn(line),
      line,
      index,
      cell: cells[line.cell],
    })),
  };
}

/**
 * A page mirrored, where need be, so that days run from left to right and time runs down. Grids are
 * found and read in a view, so that each rule is written for one direction only.
 */
export const viewOf = (page, layout) =>
  (viewsOf(page.lines)[layout] ??= createView(page, layout === 'daysDown'));

/** Lines of a view as they stand on the page, in reading order, for reading their text. */
export const linesOf = (items) => items.map(({ line }) => line);
