import { median, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { around, height, inRows, midY, spaceAt } from '../boxes.js';
import { isDays, isSchedule, periodsIn } from '../text/schedule.js';
import { timesIn } from '../text/times.js';
import { alongY, clearestPlace } from './edges.js';

const countTimes = (row) => row.flatMap(({ text }) => timesIn(text).times).length;

/** The rows of text that say when something is. A start and the end close under it are one. */
function scheduleRows(rows, cells) {
  const isPeriod = ({ text }) => periodsIn(text);
  const found = rows
    .map((row) => row.filter(row.some(isDays) && !row.some(isSchedule) ? isPeriod : isSchedule))
    .filter((row) => row.length);
  const gaps = neighbours(found).map(([[a], [b]]) => b.y0 - a.y1);
  const together = (index, _, group) => {
    const [[a], [b]] = found.slice(index, index + 2);
    if (a.cell === b.cell && height(cells[a.cell]) < height(a) * 9) return true;
    const close = gaps[index] * 1.5 < Math.min(height(a) * 3, gaps[index + 1] ?? gaps[index - 1]);
    return close && countTimes(found.slice(group[0], index + 2).flat()) === 2;
  };
  return runsOf([...found.keys()], together).map((run) => around(run.flatMap((at) => found[at])));
}

/** Columns part wherever no more than `few` lines of text cross. */
function columnLines(lines, few) {
  const isClear = (x) => lines.filter(({ x0, x1 }) => x0 < x && x < x1).length <= few;
  const sides = sortedBy(
    lines.flatMap(({ x0, x1 }) => [x0, x1]),
    Number,
  );
  const crowded = neighbours(sides).filter(([from, to]) => to > from && !isClear((from + to) / 2));
  const gaps = neighbours(crowded).filter(([[, end], [start]]) => start > end);
  return [sides[0] - 2, ...gaps.map(([[, end], [start]]) => (end + start) / 2), sides.at(-1) + 2];
}

/** The grid of a list of courses or of an agenda: a row for each record. `null` with fewer than two. */
export function findListLines({ lines, cells }) {
  const textRows = inRows(lines);
  const namesDay = (line) => isDays(line) || (isSchedule(line) && /\p{L}/u.test(line.text));
  const firstDay = textRows.flat().find(namesDay);
  // A phone's clock stands above the first day.
  const records = scheduleRows(textRows, cells).filter(
    ({ x0, y1 }) => firstDay && y1 > (x0 > firstDay.x1 ? cells[firstDay.cell] : firstDay).y0,
  );
  if (records.length < 2) return null;
  const texts = lines.filter((line) => !isDays(line)).map(alongY);
  const inner = neighbours(records).map(([a, b]) => clearestPlace(texts, a.y1, b.y0));
  const above = median(inner.map((y, index) => records[index + 1].y0 - y));
  const below = median(inner.map((y, index) => y - records[index].y1));
  const rows = [records[0].y0 - above, ...inner, records.at(-1).y1 + below];
  const body = lines.filter((line) => spaceAt(rows, midY(line)) >= 0);
  return { rows, columns: columnLines(body, records.length / 6) };
}
