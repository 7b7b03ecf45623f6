import { spaceAt } from '../table/boxes.js';
import { photoToPage } from '../table/photo.js';

/** The first and last column `across` a row's box, and the same rows `down`, if it is in a grid. */
export function stepsOf(table, box) {
  if (!box || !['daysAcross', 'daysDown'].includes(table?.layout)) return null;
  const [left, top, width, height] = box;
  // A little inside its corners, which lie on the lines.
  const [first, last] = [0.2, 0.8].map((part) =>
    photoToPage(table, [left + part * width, top + part * height]),
  );
  const [across, down] = [table.columns, table.rows].map((edges, side) =>
    [first[side], last[side]].map((at) => spaceAt(edges, at)).sort((a, b) => a - b),
  );
  return across[0] < 0 || down[0] < 0 ? null : { across, down };
}
