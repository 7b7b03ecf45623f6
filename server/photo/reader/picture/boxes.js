import { midX, midY } from '#core/table/boxes.js';

export const move = (box, x, y) => ({
  x0: box.x0 + x,
  y0: box.y0 + y,
  x1: box.x1 + x,
  y1: box.y1 + y,
});

/** Whether the middle of a line lies in a box. */
export const holds = (box, line) =>
  midX(line) > box.x0 && midX(line) < box.x1 && midY(line) > box.y0 && midY(line) < box.y1;
