// Lists that name a day once for several lessons.
import { height, midY, sharedX } from '../geometry.js';
import { wallAfter, wallBefore, wallsAlong } from '../walls.js';
import { daysIn } from '../words/days.js';
import { isOnlyTimes, timesIn } from '../words/times.js';
import { isDays } from './schedule.js';

const isLoneTime = ({ text }) => isOnlyTimes(text) && timesIn(text).times.length === 1;

/** Apps print a lesson's end close under its start; such a pair becomes one line. */
export function withEndsJoined(lines) {
  const times = lines.filter(isLoneTime).sort((a, b) => a.y0 - b.y0);
  const below = (line) => times.find((other) => other.y0 > midY(line) && sharedX(line, other) > 0);
  const above = (line) => times.find((other) => below(other) === line);
  const gap = (upper, lower) => (upper && lower ? lower.y0 - upper.y1 : Infinity);
  const isStart = (line, end = below(line)) =>
    gap(line, end) < height(line) * 2 &&
    gap(line, end) < Math.min(gap(above(line), line), gap(end, below(end))) * 0.7;
  const ends = new Map(times.filter((line) => isStart(line)).map((line) => [line, below(line)]));
  if (ends.size * 2 < times.length * 0.7) return lines;
  return lines
    .filter((line) => ![...ends.values()].includes(line))
    .map((line) =>
      ends.has(line) ? { ...line, text: `${line.text}-${ends.get(line).text}` } : line,
    );
}

/** Gives the days of a box in a list: those of the ruled cell beside it, or of the heading above. */
export function dayFinder(rows, rules) {
  const headings = rows
    .filter((row) => isDays(row[0]) && row.filter(isDays).length === 1)
    .map(([line]) => {
      const walls = wallsAlong(rules.horizontal, line.x0, line.x1);
      const [top, bottom] = [wallBefore, wallAfter].map((find) => find(walls, midY(line))?.at);
      return { ...line, top, bottom };
    });
  return (box) => {
    const beside = headings.filter(
      ({ x1, top, bottom }) => x1 < box.x0 && top < midY(box) && midY(box) < bottom,
    );
    const heading = beside.length === 1 ? beside[0] : headings.findLast(({ y0 }) => y0 < box.y1);
    return heading ? daysIn(heading.text) : [];
  };
}
