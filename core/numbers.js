import { groupBy } from './collections.js';

/** A worklet, since a drag calls it on the phone's UI thread. */
export function clamp(value, least, most) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => (values.length ? sum(values) / values.length : 0);
export const quantile = (values, share) =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))];
export const median = (values) => quantile(values, 0.5);

/** The first item with the highest score, or `undefined` when there is none. */
export function best(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.reduce((top, score, index) => (score > scores[top] ? index : top), 0)];
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export const neighbours = (items) => items.slice(1).map((item, index) => [items[index], item]);

/** Cuts a list wherever `together(previous, item, group)` fails. */
export function runsOf(items, together) {
  const groups = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && together(group.at(-1), item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** The ordered selection with the most weight in which each item `follows` the one before it. */
export function longestChain(items, follows, weightOf = () => 1) {
  const chains = [];
  for (const item of items) {
    const open = chains.filter((chain) => follows(chain.items.at(-1), item));
    const before = best(open, ({ weight }) => weight) ?? { items: [], weight: 0 };
    chains.push({ items: [...before.items, item], weight: before.weight + weightOf(item) });
  }
  return best(chains, ({ weight }) => weight)?.items ?? [];
}

/** Joins `[x, y]` points, in order of x, by straight lines that carry on past both ends. */
export const interpolate = (points) => (x) => {
  const next = points.findIndex(([at]) => at > x);
  const index = next < 0 ? points.length - 1 : Math.max(1, next);
  const [[x0, y0], [x1, y1]] = [points[index - 1], points[index]];
  return y0 + ((x - x0) * (y1 - y0)) / (x1 - x0);
};

/** The part of `items`, from 0 to 1, that passes a test. */
export const shareOf = (items, test) =>
  items.length ? items.filter(test).length / items.length : 0;

/** Whether a test holds as a rule, which makes it a page's pattern. */
export const most = (items, test) => shareOf(items, test) > 0.6;
/** Whether it holds too often to be an accident. */
export const many = (items, test) => shareOf(items, test) > 0.3;

/** Adds up the points of the `[holds, points]` signs that hold. */
export const pointsOf = (signs) => sum(signs.map(([holds, points]) => (holds ? points : 0)));

export const commonest = (values, keyOf = (value) => value) =>
  best([...groupBy(values, keyOf).values()], (same) => same.length)?.[0];

export const sortedBy = (items, valueOf) => [...items].sort((a, b) => valueOf(a) - valueOf(b));

export const nearest = (values, target) => best(values, (value) => -Math.abs(value - target));

/** Remembers the result for each object, for work that is repeated while a grid line is dragged. */
export function oncePer(work) {
  const results = new WeakMap();
  return (key) => (results.has(key) ? results : results.set(key, work(key))).get(key);
}

const MOST_TEXTS = 2000;

/** The same for each text, until there are more than a few pages of them. */
export function oncePerText(work) {
  const results = new Map();
  return (text) => {
    if (results.size > MOST_TEXTS) results.clear();
    return (results.has(text) ? results : results.set(text, work(text))).get(text);
  };
}
