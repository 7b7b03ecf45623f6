import { groupBy } from '../../collections.js';
import { best, median, most, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { LEGIBLE } from '../../spelling/confidence.js';
import { around, height, letterSize, midY, sharedY, width } from '../boxes.js';
import { dayRows, headsDays } from '../headings/days.js';
import { isNumbered, saysWhen } from '../headings/labels.js';
import { periodsInOrder } from '../headings/periods.js';
import { alongY, edgesAround } from './edges.js';

const timeCount = (labels) => labels.flatMap(({ times }) => times).length;
const at = (labels) => midY(around(labels));
const gapsOf = (places) => neighbours(places).map(([a, b]) => b - a);

/** Without lines between them, headings part where a period recurs or the times are complete. */
function splitHeadings(labels, mostTimes) {
  const rows = runsOf(labels, (a, b) => sharedY(a, b) > 0);
  const numbers = rows.filter((row) => row.some(isNumbered)).map(at);
  if (numbers.length < 2 && timeCount(labels) <= mostTimes) return [labels];
  const reach = median(gapsOf(numbers)) / 1.5;
  // Where the number comes first, all that is under it is its own.
  const lead = numbers[0] === at(rows[0]) ? reach / 2 : 0;
  const numberOf = (row) => {
    const number = best(numbers, (y) => -Math.abs(y + lead - at(row)));
    return Math.abs(number - at(row)) < reach ? number : row;
  };
  const gaps = gapsOf(rows.map(at));
  const together = (a, b, group) => {
    if (numbers.length > 1) return numberOf(a) === numberOf(b);
    const index = rows.indexOf(a);
    const closer = gaps[index] * 1.25 < (gaps[index + 1] ?? gaps[index - 1]);
    const dashed = /^[~-]/.test(b[0].line.text) || /[~-]$/.test(a.at(-1).line.text);
    return timeCount([...group.flat(), ...b]) <= 2 && (closer || dashed);
  };
  return runsOf(rows, together).map((group) => group.flat());
}

/** One heading for each row of the table, from labels that may fill several columns of cells. */
function rowHeadings(labels) {
  const cells = [...groupBy(labels, ({ cell }) => cell)];
  // A ruled heading may hold two sets of bells. Among single times, a pair is two headings.
  const mostTimes = most(cells, ([, own]) => timeCount(own) === 1) ? 1 : cells.length > 1 ? 4 : 2;
  const found = cells.flatMap(([cell, inCell]) =>
    splitHeadings(inCell, mostTimes).map((own, _, all) => ({
      ...(own.find(isNumbered) ?? own[0]),
      ...around(own),
      extent: all.length > 1 ? around(own) : cell,
      ranged: timeCount(own) > 1,
    })),
  );
  const kept = [];
  for (const heading of sortedBy(found, (own) => -2 * own.ranged - isNumbered(own))) {
    if (kept.every(({ extent }) => sharedY(extent, heading) < height(heading) / 4))
      kept.push(heading);
  }
  return sortedBy(kept, midY);
}

const isUnread = ({ line }) => line.confidence < LEGIBLE || /^(\d|.$)/.test(line.text);

/** Adds the rows whose numbers were not read: before the others, between them and after them. */
function withUnreadRows(headings, labels, body, top) {
  const read = periodsInOrder(headings);
  const steps = neighbours(read).map(([a, b]) => (midY(b) - midY(a)) / (b.period - a.lastPeriod));
  const pitch = median(steps.length ? steps : gapsOf(headings.map(midY)));
  const near = (items, y) => items.filter((item) => Math.abs(midY(item) - y) < pitch / 2);
  const places = read.flatMap((heading, index) =>
    Array.from(
      { length: heading.period - (read[index - 1]?.lastPeriod ?? 0) - 1 },
      (_, step) => midY(heading) - (steps[index - 1] ?? pitch) * (step + 1),
    ),
  );
  const widest = width(around(body)) / 2;
  const cells = body.map(({ cell }) => cell).filter((cell) => width(cell) < widest);
  // A lone digit may be missed whole, but a time leaves some text.
  const timed = headings.some(({ ranged, times }) => ranged || times.length);
  const continues = (y) =>
    near(labels, y).every(isUnread) &&
    (!timed || near(labels, y).some(({ line }) => line.text.length > 2)) &&
    cells.some((cell) => Math.abs(midY(cell) - y) < pitch / 4);
  for (let y = midY(headings.at(-1)) + pitch; continues(y); y += pitch) places.push(y);
  const added = places
    .filter((y) => y > top && !near(headings, y).length)
    .map((y) => near(labels, y).find(isUnread) ?? { y0: y, y1: y });
  return [...headings, ...added];
}

/** A row for each heading among `labels`, and one for each further row of day headings. */
export function findPeriodLines(labels, ruling, body, { columns, top }) {
  const timed = labels.filter(saysWhen);
  const repeats = dayRows(body)
    .filter((row) => headsDays(row, columns) && at(row) < midY(timed.at(-1)))
    .map((row) => ({ ...around(row), cell: row[0].cell }));
  const topOf = (item) => repeats.findLast((row) => row.y0 < midY(item))?.y1 ?? top;
  const bodies = groupBy(body, topOf);
  const headings = [...groupBy(timed, topOf)].flatMap(([from, own]) =>
    withUnreadRows(rowHeadings(own), labels, bodies.get(from) ?? [], from),
  );
  const [first, ...rest] = edgesAround(sortedBy([...headings, ...repeats], midY).map(alongY), {
    ruling,
    texts: body.map(alongY),
    others: labels.map(alongY),
    size: median(timed.map(({ line }) => letterSize(line))),
  });
  return [Math.max(top, first), ...rest.filter((edge) => edge > top)];
}
