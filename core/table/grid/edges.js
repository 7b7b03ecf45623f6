// Grid lines are found the same way on both axes, so everything here is a place along one of them.
import { best, median, nearest, neighbours, shareOf, sortedBy } from '../../numbers.js';

const ON_A_LINE = 9;

/**
 * @typedef {object} Heading Where a heading's text lies along an axis.
 * @property {number} from
 * @property {number} to
 * @property {number[]} [cell] The two sides of the outline round it.
 */

const middle = ({ from, to }) => (from + to) / 2;

/** The place between `from` and `to` that is clearest of `texts`, and of such the most central. */
export function clearestPlace(texts, from, to) {
  const centre = (from + to) / 2;
  const gaps = [];
  let reached = from;
  const inside = texts.filter((text) => text.to > from && text.from < to);
  for (const text of [...sortedBy(inside, (span) => span.from), { from: to, to }]) {
    if (text.from > reached) gaps.push({ from: reached, to: text.from });
    reached = Math.max(reached, text.to);
  }
  const inGap = (gap) => {
    const margin = (gap.to - gap.from) / 3;
    return Math.min(gap.to - margin, Math.max(gap.from + margin, centre));
  };
  const gap = best(gaps, (open) => open.to - open.from - Math.abs(inGap(open) - centre) / 10);
  return gap ? inGap(gap) : centre;
}

/**
 * The grid lines round a row of headings. They follow the ruled lines where there are any, and else
 * the space between the `texts` that the headings stand over. Room between two headings that belongs
 * to neither, such as a lunch break, gets a place of its own. `others` are the other texts in line
 * with the headings.
 */
export function edgesAround(headings, { ruling, texts, others, size }) {
  const pitch = median(neighbours(headings).map(([a, b]) => middle(b) - middle(a))) ?? size * 4;
  const ruledAt = (place, from, to) => {
    const line = nearest(ruling, place);
    return Math.abs(line - place) <= ON_A_LINE && place >= from && place <= to ? place : undefined;
  };
  const ruledNear = (place, from, to) =>
    nearest(
      ruling.filter((at) => at > from && at < to),
      place,
    );

  const between = neighbours(headings).map(([a, b]) => {
    const sides = [a.cell?.[1], b.cell?.[0]].map((side) => ruledAt(side, a.to - 2, b.from + 2));
    const gutter = b.cell?.[0] - a.cell?.[1];
    if (a.cell?.[1] < b.from && gutter >= 0 && gutter < size * 1.2) return [a.cell[1] + gutter / 2];
    const [end, start] = [sides[0] ?? sides[1], sides[1] ?? sides[0]];
    if (start - end > size * 1.2) return [end, start];
    if (start !== undefined) return [(end + start) / 2];
    const reach = middle(b) - middle(a) > pitch * 1.5 ? pitch : middle(b) - middle(a);
    const cut = (from, to) =>
      ruledNear((from + to) / 2, Math.max(from, a.to), Math.min(to, b.from)) ??
      clearestPlace(texts, from, to);
    const cuts = [cut(middle(a), middle(a) + reach), cut(middle(b) - reach, middle(b))];
    return cuts[1] - cuts[0] > size * 1.2 ? cuts : [cuts[0]];
  });

  // Unheaded room after nearly every heading is part of it, as where a subject has its room beside it.
  const isUnheaded = ([from, to]) =>
    !others.some((text) => middle(text) > from && middle(text) < to);
  const trailing =
    shareOf(between, (cuts) => cuts.length > 1 && isUnheaded(cuts)) > 0.7 && between.length > 1;
  const inner = between.map((cuts) => (trailing ? cuts.slice(-1) : cuts));
  const [first, last] = [headings[0], headings.at(-1)];
  // An outline that holds another heading too is not this one's own.
  const isOwn = ({ from, to, cell }) =>
    cell &&
    !others.some(
      (text) =>
        middle(text) > cell[0] &&
        middle(text) < cell[1] &&
        (text.to < from - size * 3 || text.from > to + size * 3),
    );
  const start = Math.min(first.from, (inner[0]?.[0] ?? first.to + size) - pitch);
  const end = Math.max(last.to, (inner.at(-1)?.at(-1) ?? last.from - size) + pitch);
  return [
    ruledAt(isOwn(first) ? first.cell[0] : NaN, first.from - pitch * 1.2, first.from + 2) ??
      ruledNear(start, start - pitch / 2, first.from) ??
      start,
    ...inner.flat(),
    ruledAt(!trailing && isOwn(last) ? last.cell[1] : NaN, last.to - 2, last.to + pitch * 1.5) ??
      ruledNear(end, last.to, end + pitch / 2) ??
      end,
  ];
}

export const alongX = ({ x0, x1, cell }) => ({
  from: x0,
  to: x1,
  cell: cell && [cell.x0, cell.x1],
});
export const alongY = ({ y0, y1, cell }) => ({
  from: y0,
  to: y1,
  cell: cell && [cell.y0, cell.y1],
});
