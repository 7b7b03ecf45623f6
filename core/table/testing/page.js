// Pages as OCR would hand them over, for testing the later stages without it.
import { findTable } from '../findTable.js';

const CELL = { width: 160, height: 90 };
const LEFT = 100;
const TOP = 60;

/** A line of text centred on a point. */
export function lineAt(text, x, y, { size = 16, ...rest } = {}) {
  const half =
    [...text].reduce((total, letter) => total + (letter > '~' ? 1 : 0.55), 0) * (size / 2);
  const tall = /[^ -~]|[gjpqy(]/.test(text) ? 0.93 : 0.74;
  return {
    ...{ x0: x - half, x1: x + half, y0: y - (size * tall) / 2, y1: y + (size * tall) / 2 },
    ...{ text, confidence: 0.99, weak: '', others: [], stroke: size / 9 },
    ...{ colour: [0, 0, 0], cell: 0, ...rest },
  };
}

/** Lines stacked round a point; each is a text, or `[text, looks]`. */
export const stackAt = (texts, x, y) =>
  texts.map((entry, index) => {
    const [text, looks] = [entry].flat();
    return lineAt(text, x, y + (index - (texts.length - 1) / 2) * 21, looks);
  });

const SIDE = 2400;

/** A page with no outlines round its lines. */
export const plainPage = (lines = []) => ({
  width: SIDE,
  height: SIDE,
  toPhoto: [1 / SIDE, 0, 0, 0, 1 / SIDE, 0, 0, 0, 1],
  lines,
  cells: [{ x0: 0, y0: 0, x1: SIDE, y1: SIDE }],
  ruling: { x: [], y: [] },
});

export const rowsOfPage = (page) => findTable(page).rows;

/**
 * A table from its rows. A cell is its lines parted by "/", or an array of them; "^" and "<" merge
 * it with the cell above or to the left.
 */
export function tablePage(rows, { ruled = true } = {}) {
  const page = plainPage();
  const reach = (cells, mark) => 1 + [...cells, ''].findIndex((cell) => cell !== mark);
  rows.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      if (cell === '^' || cell === '<') return;
      const [x0, y0] = [LEFT + column * CELL.width, TOP + row * CELL.height];
      const x1 = x0 + CELL.width * reach(cells.slice(column + 1), '<');
      const y1 =
        y0 +
        CELL.height *
          reach(
            rows.slice(row + 1).map((below) => below[column]),
            '^',
          );
      const outline = ruled ? page.cells.push({ x0, y0, x1, y1 }) - 1 : 0;
      const texts = Array.isArray(cell) ? cell : cell.split('/').filter(Boolean);
      const lines = stackAt(texts, (x0 + x1) / 2, (y0 + y1) / 2);
      page.lines.push(...lines.map((line) => ({ ...line, cell: outline })));
    }),
  );
  const edges = (first, size, count) =>
    Array.from({ length: count + 1 }, (_, i) => first + i * size);
  const ruling = {
    x: edges(LEFT, CELL.width, rows[0].length),
    y: edges(TOP, CELL.height, rows.length),
  };
  return ruled ? { ...page, ruling } : page;
}

/** A row in short: "1 09:00-09:50 Maths", or "1 p1-2 Maths" without times. */
export const brief = ({ day, start, end, period, title }) =>
  `${day} ${start ? `${start}-${end ?? ''}` : `p${period?.join('-')}`} ${title}`;
