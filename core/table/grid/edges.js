// Grid lines are found the same way on both axes, so everything here is a place along one of them.
import { best, clamp, mean, median, most, nearest, neighbours, sortedBy } from '../../numbers.js';
import { NEAR } from '../boxes.js';

/** Where a text lies along an axis, and the `walls` of the outline round it. */
export const alongX = ({ x0, x1, cell }) => ({ from: x0, to: x1, walls: [cell?.x0, cell?.x1] });
export const alongY = ({ y0, y1, cell }) => ({ from: y0, to: y1, walls: [cell?.y0, cell?.y1] });

const middle = ({ from, to }) => (from + to) / 2;
const within = (places, from, to) => places.filter((at) => at >= from - 2 && at <= to + 2);

/** The place between `from` and `to` that is clearest of `texts`, and of such the most central. */
export function clearestPlace(texts, from, to) {
  const centre = (from + to) / 2;
  const gaps = [];
  let reached = from;
  const inside = texts.filter((text) => text.to > from && text.from < to);
  for (const text of [...sortedBy(inside, (span) => span.from), { from: to, to }]) {
    const size = text.from - reached;
    if (size > 0) gaps.push({ size, at: clamp(centre, reached + size / 3, text.from - size / 3) });
    reached = Math.max(reached, text.to);
  }
  return best(gaps, ({ size, at }) => size - Math.abs(at - centre) / 10)?.at ?? centre;
}

/**
 * The grid lines round a row of headings. They follow the headings' walls or the `ruling` where there
 * is any, and else the space between the `texts`. Room between two headings that belongs to neither,
 * such as a lunch break, gets a place of its own if a letter of `size` fits in it. `others` are the
 * other texts in line with the headings.
 */
export function edgesAround(headings, { ruling, texts, others = [], size }) {
  const pitch = median(neighbours(headings).map(([a, b]) => middle(b) - middle(a))) ?? size * 4;
  const between = neighbours(headings).map(([a, b]) => {
    const reach = middle(b) - middle(a) > pitch * 1.5 ? pitch : middle(b) - middle(a);
    const cutAfter = (from) =>
      nearest(
        within(ruling, Math.max(from, a.to), Math.min(from + reach, b.from)),
        from + reach / 2,
      ) ?? clearestPlace(texts, from, from + reach);
    const sides = within([a.walls[1], b.walls[0]], a.to, b.from);
    const walls =
      sides[1] - sides[0] < size
        ? sides
        : sides.filter((side) => Math.abs(nearest(ruling, side) - side) <= NEAR);
    const cuts = walls.length ? walls : [middle(a), middle(b) - reach].map(cutAfter);
    return cuts[1] - cuts[0] > size * 1.25 ? cuts : [mean(cuts)];
  });
  // Room after nearly every heading is part of it, as where a subject has its room beside it.
  const isSpare = ([from, to]) => to && !others.some((text) => text.from > from && text.to < to);
  const trailing = between.length > 1 && most(between, isSpare);
  const inner = between.flatMap((cuts) => (trailing ? cuts.at(-1) : cuts));

  const [first, last] = [headings[0], headings.at(-1)];
  const start = Math.min(first.from, (inner[0] ?? first.to + size) - pitch);
  const end = Math.max(last.to, (inner.at(-1) ?? last.from - size) + pitch);
  /** Of the ruled `lines` beyond an outer heading, the wall that is its alone, or one near a `guess`. */
  function outerEdge(lines, wall, guess) {
    const isOwn = headings.filter(({ walls }) => walls.includes(wall)).length === 1;
    const own = lines.find((at) => isOwn && Math.abs(at - wall) <= NEAR);
    // A narrow column of times may lie between the first day and the table's frame.
    const isClear = (at) => !texts.some(({ from, to }) => from > at && to < guess);
    const near = within(isOwn ? [...lines, wall] : lines, guess - pitch / 3, guess + pitch / 3);
    return own ?? nearest(near.filter(isClear), guess) ?? guess;
  }
  return [
    outerEdge(within(ruling, start - pitch, first.from), first.walls[0], start),
    ...inner,
    outerEdge(within(ruling, last.to, end + pitch), trailing ? null : last.walls[1], end),
  ];
}
