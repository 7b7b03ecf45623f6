import { shared } from '#core/table/boxes.js';
import { mean, runsOf, sum } from '#core/numbers.js';

/** How far apart a rule's `fills` are sampled. */
export const FILL_STEP = 12;

function coveredLength(rules, from, to) {
  let reached = from;
  return sum(
    rules
      .toSorted((a, b) => a.from - b.from)
      .map((rule) => {
        const added = Math.max(0, shared(rule.from, rule.to, reached, to));
        reached = Math.max(reached, rule.to);
        return added;
      }),
  );
}

function partsColours(rules, from, to) {
  const filled = rules.flatMap(({ fills }) => fills).filter((at) => at >= from && at < to);
  const length = sum(rules.map((rule) => shared(rule.from, rule.to, from, to)));
  return filled.length * FILL_STEP > length * 0.65;
}

/**
 * The lines and block edges that run along at least `share` of the stretch from `from` to `to`, in
 * order. Each lies `at` some place, between `near` and `far`, and keeps the `rules` that make it.
 * It has a `fill` where the colours on its two sides differ.
 */
export function wallsAlong(rules, from, to, share = 0.8) {
  const rows = new Map();
  for (const rule of rules) {
    if (rule.to <= from || rule.from >= to) continue;
    // A line that is not quite straight steps from one row of pixels to the next.
    for (let at = rule.at - 2; at <= rule.at + 2; at++)
      (rows.get(at) ?? rows.set(at, []).get(at)).push(rule);
  }
  const covered = [...rows.keys()]
    .filter((at) => coveredLength(rows.get(at), from, to) >= (to - from) * share)
    .sort((a, b) => a - b);
  return runsOf(covered, (a, b) => b - a < 3).map((run) => ({
    at: mean(run),
    near: Math.min(run[0] + 2, mean(run)),
    far: Math.max(run.at(-1) - 2, mean(run)),
    rules: [...new Set(run.flatMap((at) => rows.get(at)))],
    fill: partsColours(rows.get(run[run.length >> 1]), from, to),
  }));
}

/** The walls across the middle of a stretch, whose ends may be rounded or indented. */
export function wallsAcross(rules, from, to) {
  const inset = (to - from) * 0.14;
  return wallsAlong(rules, from + inset, to - inset);
}

export const wallBefore = (walls, place) => walls.findLast((wall) => wall.at <= place);
export const wallAfter = (walls, place) => walls.find((wall) => wall.at > place);
