import { best, median, nearest } from '../../numbers.js';
import { height } from '../boxes.js';

/** How far each hour's line lies from its label, which may sit on it, under it or between two. */
function lineOffset({ marks, pitch }, lines) {
  const boxed = marks.filter(({ label }) => Math.abs(height(label.cell) - pitch) < pitch / 6);
  if (boxed.length > marks.length / 2)
    return median(boxed.map(({ label, y }) => label.cell.y0 - y));
  const offsets = marks.map(({ y }) =>
    lines.map((line) => line - y).filter((offset) => Math.abs(offset + pitch / 5) < pitch * 0.4),
  );
  const alike = (offset) =>
    offsets.flatMap(
      (own) => own.find((other) => Math.abs(other - offset) < Math.max(3, pitch / 25)) ?? [],
    );
  const usual = offsets.flat().filter((offset) => alike(offset).length >= marks.length / 2);
  return median(alike(nearest(usual, 0))) ?? 0;
}

/** A row for each hour of a scale, and whether its labels are `centred` in them as a table's are. */
export function findHourLines(scale, ruling, body, top) {
  const { marks, step, pitch } = scale;
  const offset = lineOffset(scale, [...ruling, ...new Set(body.map(({ cell }) => cell.y0))]);
  const rows = [];
  // Two more at each end, whose labels may be hidden or unread.
  for (let at = marks[0].minute - 2 * step; at <= marks.at(-1).minute + 2 * step; at += step) {
    const mark = best(marks, ({ minute }) => -Math.abs(minute - at));
    const y = mark.y + offset + ((at - mark.minute) / step) * pitch;
    if (y > top + pitch / 4) rows.push(y);
  }
  const centred = offset < -pitch * 0.4 && !marks[0].label.bare;
  return { rows: [Math.max(top, rows[0] - pitch), ...rows], centred };
}
