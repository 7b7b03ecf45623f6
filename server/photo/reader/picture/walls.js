import { shared } from '#core/table/boxes.js';
import { mean, runsOf, sortedBy, sum } from '#core/numbers.js';

/** How far apart a rule's `fills` are sampled. */
export const FILL_STEP = 12;
/** How much of a stretch a wall must run along. */
export const COVER = { whole: 0.95, nearly: 0.9, broken: 0.8, most: 0.65, some: 0.22 };
const ROUNDED_END = 0.14;
// A line that is not quite straight strays over this many rows of pixels to each side.
const WOBBLE = 2;

export function partsColours(rules, from, to) {
  const filled = sum(rules.map(({ fills }) => fills.filter((at) => at >= from && at < to).length));
  const length = sum(rules.map((rule) => shared(rule.from, rule.to, from, to)));
  return filled * FILL_STEP > length * COVER.most;
}

/**
 * The lines and block edges that run along at least `share` of the stretch from `from` to `to`, in
 * order. Each lies `at` some place, between `near` and `far`, and keeps the `rules` that make it.
 * It has a `fill` where the colours on its two sides differ.
 */
export function wallsAlong(rules, from, to, share) {
  const beside = sortedBy(
    rules.filter((rule) => rule.to > from && rule.from < to),
    (rule) => rule.from,
  );
  const rows = new Map();
  for (const rule of beside) {
    for (let at = rule.at - WOBBLE; at <= rule.at + WOBBLE; at++) {
      const row = rows.get(at) ?? rows.set(at, { reached: from, covered: 0, rules: [] }).get(at);
      row.covered += Math.max(0, shared(rule.from, rule.to, row.reached, to));
      row.reached = Math.max(row.reached, rule.to);
      row.rules.push(rule);
    }
  }
  const covered = [...rows.keys()]
    .filter((at) => rows.get(at).covered >= (to - from) * share)
    .sort((a, b) => a - b);
  return runsOf(covered, (a, b) => b - a <= WOBBLE).map((run) => ({
    at: mean(run),
    near: Math.min(run[0] + WOBBLE, mean(run)),
    far: Math.max(run.at(-1) - WOBBLE, mean(run)),
    rules: beside.filter(({ at }) => at >= run[0] - WOBBLE && at <= run.at(-1) + WOBBLE),
    fill: partsColours(rows.get(run[run.length >> 1]).rules, from, to),
  }));
}

/** The walls across the middle of a stretch, whose ends may be rounded or indented. */
export function wallsAcross(rules, from, to) {
  const inset = (to - from) * ROUNDED_END;
  return wallsAlong(rules, from + inset, to - inset, COVER.broken);
}

export const wallBefore = (walls, place) => walls.findLast((wall) => wall.at <= place);
export const wallAfter = (walls, place) => walls.find((wall) => wall.at > place);
