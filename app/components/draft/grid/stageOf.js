import { boxOnPage, pageToPhoto, photoToPage, turnSize } from '@weekly-timetable/core';

// Room round the picture: for the headings' tags above and to the left, and for corner handles.
const MARGIN = { left: 42, top: 22, right: 12, bottom: 12 };

// How much of the page is seen round a grid that is zoomed in on, as a share of the grid's size.
const SURROUNDINGS = 0.15;

export const wholePage = ({ width, height }) => ({ x0: 0, y0: 0, x1: width, y1: height });

const grown = ({ width, height }, { x0, y0, x1, y1 }, across, down) => ({
  x0: Math.max(0, x0 - across),
  y0: Math.max(0, y0 - down),
  x1: Math.min(width, x1 + across),
  y1: Math.min(height, y1 + down),
});

/** The part of the page round a table's grid, with its headings and room to drag an edge out. */
export function aroundGrid(table) {
  const [[x0, x1], [y0, y1]] = [table.columns, table.rows].map((lines) => [lines[0], lines.at(-1)]);
  return grown(table, { x0, y0, x1, y1 }, SURROUNDINGS * (x1 - x0), SURROUNDINGS * (y1 - y0));
}

/** The part of the page round where a row was read, with its neighbours. */
export function aroundLesson(table, { reading }) {
  const box = boxOnPage(table, reading.box);
  const room = Math.max(box.x1 - box.x0, box.y1 - box.y0);
  return grown(table, box, room, room);
}

/** The height at which a `frame` of the page fills a stage of this width. */
export const heightFor = ({ x0, y0, x1, y1 }, width) =>
  ((width - MARGIN.left - MARGIN.right) * (y1 - y0)) / (x1 - x0) + MARGIN.top + MARGIN.bottom;

export const cornersOfBox = ({ x0, y0, x1, y1 }) => [
  [x0, y0],
  [x1, y0],
  [x1, y1],
  [x0, y1],
];

function turned([x, y], turns) {
  return turns % 4 ? turned([-y, x], (turns % 4) - 1) : [x, y];
}

/**
 * How a table lies in a view of `size`: its photo is turned until the text is upright, and the
 * `frame` of its page is fitted.
 * `toStage` and `toPage` convert points. With no photo, the page stands in for it.
 */
export function stageOf(table, photo, frame, size) {
  const source = photo ?? table;
  const page = photo
    ? table
    : { toPhoto: [1 / table.width, 0, 0, 0, 1 / table.height, 0, 0, 0, 1] };
  const [[x0, y0], [x1, y1]] = [0, table.width].map((x) => pageToPhoto(page, [x, 0]));
  const slant = Math.atan2((y1 - y0) * source.height, (x1 - x0) * source.width);
  const turns = (4 - Math.round(slant / (Math.PI / 2))) % 4;
  // In the photo's own pixels, upright, from its middle.
  const offsetOf = ([x, y]) => turned([(x - 0.5) * source.width, (y - 0.5) * source.height], turns);
  const corners = cornersOfBox(frame).map((corner) =>
    offsetOf(pageToPhoto(page, corner).map((part) => Math.min(1, Math.max(0, part)))),
  );
  const [[left, right], [top, bottom]] = [0, 1].map((side) =>
    [Math.min, Math.max].map((extreme) => extreme(...corners.map((corner) => corner[side]))),
  );
  const room = {
    width: size.width - MARGIN.left - MARGIN.right,
    height: size.height - MARGIN.top - MARGIN.bottom,
  };
  const fit = Math.min(room.width / (right - left), room.height / (bottom - top));
  const picture = { width: source.width * fit, height: source.height * fit };
  const upright = turnSize(picture, turns);
  const middle = {
    x: MARGIN.left + (room.width - fit * (left + right)) / 2,
    y: MARGIN.top + (room.height - fit * (top + bottom)) / 2,
  };

  return {
    picture: { ...picture, left: middle.x - picture.width / 2, top: middle.y - picture.height / 2 },
    left: Math.max(MARGIN.left, middle.x - upright.width / 2),
    top: Math.max(MARGIN.top, middle.y - upright.height / 2),
    turns,
    toStage(point) {
      const [dx, dy] = offsetOf(pageToPhoto(page, point));
      return [middle.x + fit * dx, middle.y + fit * dy];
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

/** The middles of the two sides at which a lesson's box starts and ends. A list's has none. */
export function timeEndsOf({ layout }, { x0, y0, x1, y1 }) {
  if (layout === 'list') return [];
  return layout === 'daysDown'
    ? [x0, x1].map((x) => [x, (y0 + y1) / 2])
    : [y0, y1].map((y) => [(x0 + x1) / 2, y]);
}
