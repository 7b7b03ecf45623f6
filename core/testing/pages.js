const CELL = { width: 250, height: 150 };

/** A ruled page with one line of text in each cell of `texts`, a list of rows, and no grid yet. */
export function ruledPage(texts) {
  const edges = (count, size) => Array.from({ length: count + 1 }, (_, index) => index * size);
  const ruling = { x: edges(texts[0].length, CELL.width), y: edges(texts.length, CELL.height) };
  const [width, height] = [ruling.x.at(-1), ruling.y.at(-1)];
  const filled = texts
    .flatMap((row, down) =>
      row.map((text, across) => ({ text, x: ruling.x[across], y: ruling.y[down] })),
    )
    .filter(({ text }) => text);
  return {
    width,
    height,
    ruling,
    toPhoto: [1 / width, 0, 0, 0, 1 / height, 0, 0, 0, 1],
    cells: filled.map(({ x, y }) => ({ x0: x, y0: y, x1: x + CELL.width, y1: y + CELL.height })),
    lines: filled.map(({ text, x, y }, cell) => ({
      text,
      cell,
      ...{ x0: x + 40, y0: y + 55, x1: x + 210, y1: y + 95 },
      ...{ confidence: 0.99, others: [], weak: '', stroke: 3, colour: [0, 0, 0] },
    })),
    layout: null,
    columns: [],
    rows: [],
  };
}
