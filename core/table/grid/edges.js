// Grid lines are found the same way on both axes, so everything here is a place along one of them.
import {
  best,
  clamp,
  mean,
  median,
  nearest,
  neighbours,
  runsOf,
  shareOf,
  sortedBy,
} from '../../numbers.js';
import { NEAR } from '../boxes.js';

/** Where a text lies along an axis, and the `walls` of the outline round it. */
export const alongX = ({ x0, x1, cell }) => ({ from: x0, to: x1, walls: [cell?.x0, cell?.x1] });
export const alongY = ({ y0, y1, cell }) => ({ from: y0, to: y1, walls: [cell?.y0, cell?.y1] });

const middle = ({ from, to }) => (from + to) / 2;
const within = (places, from, to) => places.filter((at) => at > from && at < to);

/** The heights under `top` at which at least `fewest` of the outlines round `items` start or end. */
export function sharedWalls(items, top, fewest) {
  const walls = [...new Set(items.map(({ cell }) => cell))].flatMap(({ y0, y1 }) => [y0, y1]);
  return runsOf(sortedBy(walls, Number), (a, b) => b - a < NEAR)
    .filter((run) => run.length >= fewest && run[0] > top + NEAR)
    .map(mean);
}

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
export function edgesAround(headings, { ruling, texts, others, size }) {
  const pitch = median(neighbours(headings).map(([a, b]) => middle(b) - middle(a))) ?? size * 4;
  const isRuled = (wall) => Math.abs(nearest(ruling, wall) - wall) <= NEAR;
  const ruledNear = (place, from, to) => nearest(within(ruling, from, to), place);

  const between = neighbours(headings).map(([a, b]) => {
    const reach = middle(b) - middle(a) > pitch * 1.5 ? pitch : middle(b) - middle(a);
    const cutAfter = (from) =>
      ruledNear(from + reach / 2, Math.max(from, a.to), Math.min(from + reach, b.from)) ??
      clearestPlace(texts, from, from + reach);
    const [end, start] = [a.walls[1], b.walls[0]];
    if (end < b.from && end <= start && start - end < size * 1.2) return [(end + start) / 2];
    const walls = within([end, start], a.to - 3, b.from + 3).filter(isRuled);
    const cuts = walls.length ? walls : [middle(a), middle(b) - reach].map(cutAfter);
    return cuts[1] - cuts[0] > size * 1.2 ? cuts : [mean(cuts)];
  });
  const othersIn = ([from, to]) =>
    others.filter((text) => middle(text) > from && middle(text) < to);
  // Room after nearly every heading is part of it, as where a subject has its room beside it.
  const isSpare = (cuts) => cuts.length > 1 && !othersIn(cuts).length;
  const trailing = between.length > 1 && shareOf(between, isSpare) > 0.7;
  const inner = between.flatMap((cuts) => (trailing ? cuts.at(-1) : cuts));

  // An outline that holds another heading too is not this one's own.
  const ownWalls = ({ from, to, walls }) =>
    othersIn(walls).some((text) => text.to < from - size * 3 || text.from > to + size * 3)
      ? []
      : walls.filter(isRuled);
  const [first, last] = [headings[0], headings.at(-1)];
  const start = Math.min(first.from, (inner[0] ?? first.to + size) - pitch);
  const end = Math.max(last.to, (inner.at(-1) ?? last.from - size) + pitch);
  // A narrow column of times may lie between the first day and the table's frame.
  const clear = Math.max(start - pitch / 2, ...texts.filter(({ to }) => to < start).map(middle));
  return [
    within(ownWalls(first), first.from - pitch * 1.2, first.from + 3)[0] ??
      ruledNear(start, clear, first.from) ??
      start,
    ...inner,
    within(trailing ? [] : ownWalls(last), last.to - 3, last.to + pitch * 1.5)[0] ??
      ruledNear(end, last.to, end + pitch / 2) ??
      end,
  ];
}
