import { pageToPhoto, photoToPage, turnSize } from '@weekly-timetable/core';

// Room round the picture: for the headings' tags above and to the left, and for corner handles.
const MARGIN = { left: 42, top: 22, right: 12, bottom: 12 };

/** The height at which a table's picture fills a stage of this width. */
export const heightFor = (table, width) =>
  ((width - MARGIN.left - MARGIN.right) * table.height) / table.width + MARGIN.top + MARGIN.bottom;

function turned([x, y], turns) {
  return turns % 4 ? turned([-y, x], (turns % 4) - 1) : [x, y];
}

/**
 * How a table lies in a view of `size`: its photo is fitted, and turned until the text is upright.
 * `toStage` and `toPage` convert points. With no photo, the page itself is fitted.
 */
export function stageOf(table, photo, size) {
  const source = photo ?? table;
  const page = photo
    ? table
    : { toPhoto: [1 / table.width, 0, 0, 0, 1 / table.height, 0, 0, 0, 1] };
  const [[x0, y0], [x1, y1]] = [0, table.width].map((x) => pageToPhoto(page, [x, 0]));
  const slant = Math.atan2((y1 - y0) * source.height, (x1 - x0) * source.width);
  const turns = (4 - Math.round(slant / (Math.PI / 2))) % 4;
  const upright = turnSize(source, turns);
  const fit = Math.min(
    (size.width - MARGIN.left - MARGIN.right) / upright.width,
    (size.height - MARGIN.top - MARGIN.bottom) / upright.height,
  );
  const picture = { width: source.width * fit, height: source.height * fit };

  const middle = {
    x: (size.width + MARGIN.left - MARGIN.right) / 2,
    y: (size.height + MARGIN.top - MARGIN.bottom) / 2,
  };

  return {
    picture: { ...picture, left: middle.x - picture.width / 2, top: middle.y - picture.height / 2 },
    left: middle.x - (upright.width * fit) / 2,
    top: middle.y - (upright.height * fit) / 2,
    turns,
    toStage(point) {
      const [x, y] = pageToPhoto(page, point);
      const [dx, dy] = turned([(x - 0.5) * picture.width, (y - 0.5) * picture.height], turns);
      return [middle.x + dx, middle.y + dy];
    },
    toPage([x, y]) {
      const [dx, dy] = turned([x - middle.x, y - middle.y], 4 - turns);
      return photoToPage(page, [dx / picture.width + 0.5, dy / picture.height + 0.5]);
    },
  };
}

/** The two ends of a grid line, in page pixels. */
export const endsOf = ({ columns, rows }, axis, at) =>
  axis === 'columns'
    ? [rows[0], rows.at(-1)].map((y) => [at, y])
    : [columns[0], columns.at(-1)].map((x) => [x, at]);

/** The grid's corners, clockwise, each as the indexes of its two lines. */
export function cornersOf({ columns, rows }) {
  const [right, bottom] = [columns.length - 1, rows.length - 1];
  return [
    { columns: 0, rows: 0 },
    { columns: right, rows: 0 },
    { columns: right, rows: bottom },
    { columns: 0, rows: bottom },
  ];
}
