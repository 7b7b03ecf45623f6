import { around } from './geometry.js';
import { rowsOfPage } from './layout/index.js';
import { straighten } from './picture/straighten.js';
import { readPage } from './readPage.js';

/** Leads from a point of a turned page back to where it lay before. */
const unturn = ({ quarters, width, height }, x, y) =>
  [
    [x, y],
    [y, width - x],
    [width - x, height - y],
    [height - y, x],
  ][quarters];

const fraction = (value, whole) => Math.min(1, Math.max(0, value / whole));

/** Gives the rows of a decoded picture, each with its boxes as fractions of that picture. */
export async function readPicture(source, lang) {
  const { picture, toSource } = straighten(source);
  const page = await readPage(picture, lang);
  const inSource = (box) => {
    const { x0, y0, x1, y1 } = around(
      [box.x0, box.x1]
        .flatMap((x) => [box.y0, box.y1].map((y) => toSource(...unturn(page, x, y))))
        .map(([x, y]) => [fraction(x, source.width), fraction(y, source.height)])
        .map(([x, y]) => ({ x0: x, y0: y, x1: x, y1: y })),
    );
    return [x0, y0, x1 - x0, y1 - y0].map((part) => Math.floor(part * 1e4) / 1e4);
  };
  return rowsOfPage(page).map((row) => ({
    ...row,
    box: inSource(row.box),
    textBox: inSource(row.textBox),
  }));
}
