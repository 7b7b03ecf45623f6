// Here and in the stages after, days run left to right; a page with days down comes transposed.
import { around, height, midX, midY, sharedX, sharedY, width } from '../geometry.js';
import { best, interpolate, longestChain, median, neighbours, sum } from '#core/numbers.js';
import { dayOfHeading } from '../words/days.js';
import { wallsAlong } from '../walls.js';

const inLine = (a, b) => sharedY(a, b) > Math.min(height(a), height(b)) * 0.3;

/** Days in order and about evenly spaced. A weekend that comes first counts as days -1 and 0. */
function orderedDays(row) {
  const options = row.flatMap((heading) =>
    heading.day >= 6 ? [heading, { ...heading, day: heading.day - 7 }] : [heading],
  );
  const chain = longestChain(options, (a, b) => a.day < b.day && a.x1 <= b.x0 + 2);
  const pitches = neighbours(chain).map(([a, b]) => (midX(b) - midX(a)) / (b.day - a.day));
  return Math.max(...pitches) > Math.min(...pitches) * 5 ? [] : chain;
}

/** Adds the days whose headings are there but could not be read. */
function withUnreadDays(headings, page) {
  const placeOf = interpolate(headings.map((heading) => [heading.day, midX(heading)]));
  const [first, last] = [headings[0].day, headings.at(-1).day];
  const pitch = (placeOf(last) - placeOf(first)) / (last - first);
  const strip = around(headings);
  const linesNear = (day) =>
    page.lines.filter((line) => Math.abs(midX(line) - placeOf(day)) < pitch * 0.35);
  const isUnread = (line, day) =>
    day <= 5 ||
    (Math.abs(line.text.length - headings[0].text.length) <= 1 &&
      (line.confidence < 0.95 || line.text.length === 1) &&
      Math.abs(width(line) / width(headings.at(-1)) - 1) < 0.3);
  const all = [];
  for (let day = Math.min(1, first); day <= Math.min(1, first) + 6; day++) {
    const read = headings.find((heading) => heading.day === day);
    const line = linesNear(day).find((near) => inLine(near, strip) && isUnread(near, day));
    const x = placeOf(day);
    const between = day > first && day < last;
    const lone = headings[0].text.length === 1 && headings.length >= 3;
    const overlooked = lone && day <= 5 && x > pitch * 0.7 && x < page.width - pitch * 0.3;
    if (read) all.push(read);
    else if (line && (day < last || all.at(-1).day === day - 1)) all.push({ ...line, day });
    else if (between ? !skips(headings, day) : overlooked) {
      all.push({ ...strip, x0: x - 1, x1: x + 1, day });
    }
  }
  return all;
}

/** Whether the table leaves this day out, as one for Monday, Wednesday and Friday does. */
function skips(headings, day) {
  const gaps = neighbours(headings).map(([a, b]) => ({ a, b, size: midX(b) - midX(a) }));
  const { size } = gaps.find(({ a, b }) => a.day < day && day < b.day);
  return size < Math.min(...gaps.map((gap) => gap.size)) * 1.4;
}

export function lanesOf(headings, page) {
  const strip = around(headings);
  const inHeader = wallsAlong(page.rules.vertical, strip.y0, strip.y1, 0.7);
  const below = wallsAlong(
    page.rules.vertical,
    strip.y1,
    Math.min(page.height, strip.y1 + width(strip) / 2),
    0.5,
  );
  const border = (from, to, expected) => {
    const between = (walls) => walls.filter(({ at }) => at > from && at < to);
    const walls = between(inHeader).length ? between(inHeader) : between(below);
    return best(walls, ({ at }) => -Math.abs(at - expected))?.at ?? expected;
  };
  const inner = neighbours(headings).map(([a, b]) => border(a.x1, b.x0, (midX(a) + midX(b)) / 2));
  const pitch = median(neighbours(headings).map(([a, b]) => midX(b) - midX(a)));
  const [left, right] = [inner[0] - pitch, inner.at(-1) + pitch];
  const borders = [
    border(left - pitch * 0.6, headings[0].x0, Math.min(left, headings[0].x0)),
    ...inner,
    border(headings.at(-1).x1, right + pitch * 0.6, Math.max(right, headings.at(-1).x1)),
  ];
  return neighbours(borders).map(([x0, x1], index) => ({
    x0,
    x1,
    day: ((headings[index].day + 6) % 7) + 1,
  }));
}

/**
 * The likeliest row of day headings: the `lanes` below it, one for each day, the `top` of those,
 * a `score` by which to compare it with the other way round, and whether it is `jumbled` with days
 * that repeat or are out of order.
 */
export function findDayAxis(page) {
  const named = page.lines
    .map((line) => ({ ...line, day: dayOfHeading(line) }))
    .filter(({ day }) => day)
    .sort((a, b) => a.x0 - b.x0);
  const rowOf = (seed) =>
    named.filter((other) => other === seed || (inLine(seed, other) && sharedX(seed, other) < 0));
  const rows = named.map((seed) => orderedDays(rowOf(seed)));
  // A lone letter is weak evidence; of two tables, the larger is the one meant.
  const scoreOf = (row) =>
    sum(row.map(({ text }) => (/^[a-z]$/i.test(text) ? 0.7 : 1))) +
    width(around(row)) / page.width / 2;
  const found = best(
    rows.filter((row) => row.length >= 2),
    scoreOf,
  );
  if (!found) return null;
  const headings = withUnreadDays(found, page);
  return {
    lanes: lanesOf(headings, page),
    top: median(found.map(({ y1 }) => y1)),
    middle: median(found.map(midY)),
    score: scoreOf(found),
    guessed: found.length * 2 < headings.length,
    jumbled: named.filter((other) => inLine(found[0], other)).length > found.length * 1.25,
  };
}
