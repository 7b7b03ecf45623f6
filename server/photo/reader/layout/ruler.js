import { around, height, midY, sharedX, sharedY } from '../geometry.js';
import { best, interpolate, median, neighbours } from '#core/numbers.js';
import { HALF_DAY } from './clock.js';
import { wallsAcross, wallsAlong } from '../walls.js';

const EARLIEST_HOUR = 5;
const onClockFace = (minutes) => ((minutes % HALF_DAY) + HALF_DAY) % HALF_DAY;

/** The marks that lie on the same even scale as two of them, each with its minute on that scale. */
function onScaleOf(a, b, marks) {
  const perPixel = onClockFace(b.minute - a.minute) / (b.y - a.y);
  return marks.flatMap((mark) => {
    const expected = a.minute + (mark.y - a.y) * perPixel;
    const error = onClockFace(mark.minute - expected + HALF_DAY / 2) - HALF_DAY / 2;
    return Math.abs(error) <= 7 ? [{ ...mark, minute: Math.round(expected + error) }] : [];
  });
}

/** A period's number just above its time is part of the same heading. */
const isStacked = (number, label) =>
  label.times.length > 0 &&
  sharedX(number, label) > 0 &&
  sharedY(number, label) > -height(number) &&
  number.y0 < label.y0;

function evenMarks(labels) {
  const timed = labels.filter(({ times }) => times.length === 1);
  const hours = labels.filter(({ bare, period }) => bare && period <= 24);
  const marks = (timed.length >= 3 ? timed : hours)
    .map((label) => ({
      label,
      y: midY(around([label, ...hours.filter((number) => isStacked(number, label))])),
      ...(label.times[0] ?? { minute: label.period * 60 }),
    }))
    .sort((a, b) => a.y - b.y);
  const scales = marks.flatMap((a, index) =>
    marks
      .slice(index + 1)
      .flatMap((b) =>
        b.y > a.y + 5 && onClockFace(b.minute - a.minute) ? [onScaleOf(a, b, marks)] : [],
      ),
  );
  const even = (best(scales, (scale) => scale.length) ?? []).filter(
    (mark, index, all) => !index || mark.minute > all[index - 1].minute,
  );
  const ranges = labels.filter(({ times }) => times.length > 1);
  return even.length >= Math.max(3, marks.length * 0.7, ranges.length) ? even : [];
}

/** How far each hour's line lies from its label, which may sit on it, under it or between two. */
function labelOffset(marks, pitch, wallLists) {
  const near = (walls, y) => walls.some(({ at }) => Math.abs(at - y) < Math.max(3, pitch / 25));
  for (const lists of wallLists) {
    const offsets = lists
      .flat()
      .flatMap(({ at }) => marks.map(({ y }) => at - y))
      .filter((offset) => offset > -pitch * 0.62 && offset < pitch * 0.25);
    const support = (offset) =>
      marks.filter(({ y }) => lists.some((walls) => near(walls, y + offset))).length;
    const usual = offsets.filter((offset) => support(offset) >= marks.length * 0.6);
    const nearest = best(usual, (offset) => -Math.abs(offset));
    if (usual.length)
      return median(usual.filter((offset) => Math.abs(offset - nearest) < pitch / 8));
  }
  return null;
}

/**
 * An evenly spaced axis of hours, as calendar apps draw: `minuteAt(y)`, the `step` between labels,
 * and whether they are `centred` between the lines as a table's are. `null` for any other axis.
 */
export function findRuler(page, axis, labels) {
  const marks = evenMarks(labels);
  if (!marks.length) return null;
  const steps = neighbours(marks).map(([a, b]) => b.minute - a.minute);
  const step = Math.min(...steps);
  const [first, last] = [marks[0], marks.at(-1)];
  const pitch = ((last.y - first.y) * step) / (last.minute - first.minute);
  if (step > 180 || steps.some((minutes) => minutes % step)) return null;
  // Bare numbers that would start from 1 are periods, not hours.
  const topHour =
    (onClockFace(first.minute - 1) + 1) / 60 - Math.floor((first.y - axis.top) / pitch);
  const wraps = marks.some(({ label }) => label.period * 60 < first.label.period * 60);
  if (first.label.bare && !wraps && topHour < EARLIEST_HOUR && first.label.period < 13) return null;

  const x0 = Math.min(...marks.map(({ label }) => label.x0));
  const gutter = wallsAlong(
    page.rules.horizontal,
    x0,
    Math.max(...marks.map(({ label }) => label.x1)),
  );
  const inLanes = axis.lanes.map((lane) => wallsAcross(page.rules.horizontal, lane.x0, lane.x1));
  const offset = labelOffset(marks, pitch, [[gutter], inLanes]);
  const anchor = marks.find(({ fixed }) => fixed);
  const dawn = (minute) => onClockFace(minute - EARLIEST_HOUR * 60 - 30) + EARLIEST_HOUR * 60 + 30;
  const printed = anchor && anchor.label.times[0].minute - anchor.minute;
  const shift = anchor ? printed : dawn(first.minute) - first.minute;
  const points = marks.map(({ y, minute }) => {
    const expected = y + (offset ?? 0);
    const close = inLanes.flat().filter(({ at }) => Math.abs(at - expected) < pitch / 14);
    return [close.length ? median(close.map(({ at }) => at)) : expected, minute + shift];
  });
  return {
    minuteAt: interpolate(points),
    step,
    pitch,
    top: points[0][0] - pitch * (first.label.bare ? 3 : 1.2),
    bottom: points.at(-1)[0] + pitch * (first.label.bare ? 2 : 1.2),
    paper: first.label.paper,
    lined: offset !== null,
    centred: offset < -pitch * 0.38 && !first.label.bare,
  };
}
