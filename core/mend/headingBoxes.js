import { stepsOf } from '../draft/steps.js';
import { median } from '../numbers.js';
import { boxInPhoto } from '../table/photo.js';

// How far a heading can reach from the grid, in lines of text. A title lies further up.
const REACH = { y0: 6, x0: 16 };

/** The parts of the photo with the headings `above` and `beside` a row's `box`, if it is in a grid. */
export function headingBoxes(table, box) {
  const { across, down } = stepsOf(table, box) ?? {};
  if (!across) return null;

  const { columns, rows, lines } = table;
  const lineHeight = median(lines.map(({ y0, y1 }) => y1 - y0));
  function outside(edge, side) {
    const starts = lines
      .map((line) => line[side])
      .filter((at) => at > edge - REACH[side] * lineHeight);
    return [Math.max(0, Math.min(edge - 2 * lineHeight, ...starts) - lineHeight / 4), edge];
  }
  const along = (edges, [from, to]) => [edges[from], edges[to + 1]];
  const inPhoto = ([x0, x1], [y0, y1]) => boxInPhoto(table, { x0, y0, x1, y1 });
  return {
    above: inPhoto(along(columns, across), outside(rows[0], 'y0')),
    beside: inPhoto(outside(columns[0], 'x0'), along(rows, down)),
  };
}
