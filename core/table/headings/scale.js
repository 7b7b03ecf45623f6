import { best, neighbours, sortedBy } from '../../numbers.js';
import { midY } from '../boxes.js';
import { HALF_DAY } from '../text/clock.js';

const DAWN = 5 * 60;
const TOLERANCE_MINUTES = 7;
const onClockFace = (minutes) => ((minutes % HALF_DAY) + HALF_DAY) % HALF_DAY;

/** The marks that lie on the same even scale as two of them, each with its minute on that scale. */
function onScaleOf(a, b, marks) {
  const perPixel = onClockFace(b.minute - a.minute) / (b.y - a.y);
  return marks
    .flatMap((mark) => {
      const expected = a.minute + (mark.y - a.y) * perPixel;
      const error = onClockFace(mark.minute - expected + HALF_DAY / 2) - HALF_DAY / 2;
      return Math.abs(error) <= TOLERANCE_MINUTES
        ? [{ ...mark, minute: Math.round(expected + error) }]
        : [];
    })
    .filter((mark, index, all) => !index || mark.minute > all[index - 1].minute);
}

function evenMarks(labels) {
  const marks = labels.map((label) => ({
    label,
    y: midY(label),
    ...(label.times[0] ?? { minute: label.period * 60 }),
  }));
  const scales = marks.flatMap((a, index) =>
    marks
      .slice(index + 1, index + 9)
      .filter((b) => b.y > a.y + 5 && onClockFace(b.minute - a.minute))
      .map((b) => onScaleOf(a, b, marks)),
  );
  const even = best(scales, (scale) => scale.length) ?? [];
  return even.length >= Math.max(3, marks.length * 0.6) ? even : [];
}

/**
 * Evenly spaced hours among the labels of either side, as calendar apps print them: the `marks`,
 * each a `y` and a `minute`, and the `step` in minutes and `pitch` in pixels between two. Or `null`.
 */
export function readScale(sides) {
  const candidates = sides.flatMap((labels) => {
    const timed = labels.filter(({ times }) => times.length === 1);
    const bare = labels.filter(({ bare, period }) => bare && period <= 24);
    const ranges = labels.filter(({ times }) => times.length > 1);
    return [evenMarks(timed), timed.length < 3 ? evenMarks(bare) : []].filter(
      (marks) => marks.length > ranges.length && !countsPeriods(marks),
    );
  });
  const marks = best(candidates, (list) => list.length);
  if (!marks) return null;
  const steps = sortedBy(
    neighbours(marks).map(([a, b]) => b.minute - a.minute),
    Number,
  );
  const [step, first, last] = [steps[0], marks[0], marks.at(-1)];
  if (step > 180 || steps.some((minutes) => minutes % step)) return null;
  const anchor = marks.find(({ fixed }) => fixed);
  const shift = anchor
    ? anchor.label.times[0].minute - anchor.minute
    : onClockFace(first.minute - DAWN) + DAWN - first.minute;
  return {
    marks: marks.map((mark) => ({ ...mark, minute: mark.minute + shift })),
    step,
    pitch: ((last.y - first.y) * step) / (last.minute - first.minute),
  };
}

/** Bare numbers that rise from a low one, and never start again after 12, are periods. */
const countsPeriods = ([{ label }, ...rest]) =>
  label.bare && label.period * 60 < DAWN && rest.every((mark) => mark.label.period > label.period);
