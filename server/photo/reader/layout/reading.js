import { height, midY, sharedY } from '../geometry.js';
import { runsOf } from '#core/numbers.js';

/** A line as it stands on the page, even where the layout has been transposed. */
export const upright = (line) => line.original ?? line;

const sideBySide = (a, b) => sharedY(a, b) > Math.min(height(a), height(b)) * 0.5;

/** Lines as a person reads them: rows from the top, each from the left. */
export const inReadingOrder = (lines) =>
  runsOf(
    lines.toSorted((a, b) => midY(upright(a)) - midY(upright(b))),
    (a, b) => sideBySide(upright(a), upright(b)),
  ).map((row) => row.sort((a, b) => upright(a).x0 - upright(b).x0));
