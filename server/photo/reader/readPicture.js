import { findTable } from '#core';
import { findCells } from './picture/cells.js';
import { homography, straighten } from './picture/straighten.js';
import { readPage } from './readPage.js';

/** Leads from a point of a turned page back to where it lay before. */
const unturn = ({ quarters, width, height }, x, y) =>
  [
    [x, y],
    [y, width - x],
    [width - x, height - y],
    [height - y, x],
  ][quarters];

/** Reads a decoded picture into its `rows`, `unused`, `warnings`, `periods` and `table`. */
export async function readPicture(source, lang) {
  const { picture, toSource } = straighten(source);
  const page = await readPage(picture, lang);
  const corners = [0, page.width].flatMap((x) => [0, page.height].map((y) => [x, y]));
  const inPhoto = corners
    .map(([x, y]) => toSource(...unturn(page, x, y)))
    .map(([x, y]) => [x / source.width, y / source.height]);
  const { rows, unused, warnings, periods, table } = findTable({
    ...findCells(page),
    toPhoto: homography(corners, inPhoto),
    cut: page.cut,
  });
  return { rows, unused, warnings, periods, table };
}
