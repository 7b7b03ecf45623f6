import { groupBy, pick } from '../../collections.js';
import { best, median, most, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { LEGIBLE } from '../../spelling/confidence.js';
import { around, height, letterSize, midY, sharedY, width } from '../boxes.js';
import { dayRows, headsDays } from '../headings/days.js';
import { isNumbered, saysWhen } from '../headings/labels.js';
import { periodsInOrder } from '../headings/periods.js';
import { alongY, edgesAround, sharedWalls } from './edges.js';

const timeCount = (labels) => labels.flatMap(({ times }) => times).length;
const at = (labels) => midY(around(labels));

/** Without lines between them, headings part where a period recurs or the times are complete. */
function splitHeadings(labels) {
  const rows = runsOf(labels, (a, b) => sharedY(a, b) > 0);
  const numbered = rows.filter((row) => row.some(isNumbered));
  if (numbered.length > 1) {
    const pitch = median(neighbours(numbered).map(([a, b]) => at(b) - at(a)));
    const owner = (row) => {
      const other =
        numbered[0] === rows[0]
          ? numbered.findLast((number) => at(number) <= at(row))
          : best(numbered, (number) => -Math.abs(at(number) - at(row)));
      return Math.abs(at(other) - at(row)) < pitch * 0.7 ? other : row;
    };
    return [...groupBy(rows, owner).values()].map((group) => group.flat());
  }
  const gaps = neighbours(rows).map(([a, b]) => at(b) - at(a));
  const paired = (a, b, group) => {
    const index = rows.indexOf(a);
    const closer = gaps[index] < (gaps[index + 1] ?? gaps[index - 1]) * 0.8;
    const dashed = /^[~-]/.test(b[0].line.text) || /[~-]$/.test(a.at(-1).line.text);
    return timeCount([...group.flat(), ...b]) <= 2 && (closer || dashed);
  };
  return runsOf(rows, paired).map((group) => group.flat());
}

/** One heading for each row of the table, from labels that may fill several columns of cells. */
function rowHeadings(labels, ruled) {
  const cells = [...groupBy(labels, ({ cell }) => cell).values()];
  const lone = most(cells, (group) => timeCount(group) === 1);
  const headings = cells.flatMap((group) => {
    const numbers = group.filter(isNumbered).length;
    // Among headings of one time each, a pair is two headings whose line was too faint to see.
    const isOne = numbers <= 1 && timeCount(group) <= (lone ? 1 : cells.length > 1 ? 4 : 2);
    const groups = isOne
      ? [group]
      : splitHeadings(group).flatMap((own) =>
          timeCount(own) > 2
            ? runsOf(own, (a, b) => !ruled.some((y) => y > a.y1 && y < b.y0))
            : [own],
        );
    return groups.map((own) => ({
      ...(own.find(isNumbered) ?? own[0]),
      ...around(own),
      extent: groups.length > 1 ? around(own) : own[0].cell,
      times: timeCount(own),
    }));
  });
  const kept = [];
  for (const heading of sortedBy(headings, ({ times, period }) =>
    times > 1 ? 0 : period === null ? 2 : 1,
  )) {
    const same = kept.find(
      (other) =>
        sharedY(other, heading) > 0 || sharedY(other.extent, heading) > height(heading) / 2,
    );
    if (!same) kept.push(heading);
    else if (same.period === null)
      Object.assign(same, pick(heading, ['period', 'lastPeriod', 'line']));
  }
  return sortedBy(kept, midY);
}

/** Adds the rows whose numbers were not read: between the others, and at either end. */
function withUnreadRows(headings, labels, body, top) {
  const read = periodsInOrder(headings);
  const steps = neighbours(read).map(([a, b]) => (midY(b) - midY(a)) / (b.period - a.lastPeriod));
  const pitch = median(
    read.length > 1 ? steps : neighbours(headings).map(([a, b]) => midY(b) - midY(a)),
  );
  if (!pitch) return headings;
  const within = (items, y, reach) =>
    items.filter((item) => Math.abs(midY(item) - y) < pitch * reach);
  const isUnread = ({ line }) =>
    line.text.length < 2 || line.confidence < LEGIBLE || /^\d/.test(line.text);
  const all = [...headings];
  const add = (y) => {
    const [label] = within(labels.filter(isUnread), y, 0.55);
    const heading = label ?? { y0: y, y1: y };
    if (!within(all, midY(heading), 0.5).length) all.push(heading);
  };
  neighbours(read).forEach(([a, b], index) => {
    for (let step = 1; step < b.period - a.lastPeriod; step++) add(midY(a) + steps[index] * step);
  });
  for (let step = 1; step < read[0]?.period && midY(read[0]) - pitch * step > top; step++) {
    add(midY(read[0]) - pitch * step);
  }
  const continues = (y) => {
    const beside = within(labels, y, 0.4);
    const cells = within(body, y, 0.4).filter(
      ({ cell }) => Math.abs(midY(cell) - y) < pitch / 4 && width(cell) < width(around(body)) / 2,
    );
    const numbersOnly = !headings.some(({ times }) => times);
    return beside.length
      ? beside.every(isUnread) && cells.length > 0
      : numbersOnly && cells.length > 0;
  };
  for (let y = midY(headings.at(-1)) + pitch; continues(y); y += pitch) add(y);
  return sortedBy(all, midY);
}

/** A row for each heading of the time axis, and one for each further row of day headings. */
export function findPeriodLines(labels, ruling, body, { columns, top }) {
  const timed = labels.filter(saysWhen);
  if (timed.length < 2 && timeCount(timed) < 2) return null;
  const sides = sharedWalls(body, top, (columns.length - 1) * 0.8);
  const repeats = dayRows(body)
    .filter((row) => headsDays(row, columns) && at(row) < midY(timed.at(-1)))
    .map((row) => ({ ...around(row), cell: row[0].cell }));
  const parts = groupBy(timed, (label) => repeats.filter((row) => midY(row) < midY(label)).length);
  const headings = [...parts].flatMap(([part, own]) => {
    const [from, to] = [repeats[part - 1]?.y1 ?? top, repeats[part]?.y0 ?? Infinity];
    const inside = body.filter((item) => midY(item) > from && midY(item) < to);
    return withUnreadRows(rowHeadings(own, sides), labels, inside, from);
  });
  const edges = edgesAround(sortedBy([...headings, ...repeats], midY).map(alongY), {
    ruling,
    texts: body.map(alongY),
    others: labels.map(alongY),
    size: median(timed.map(({ line }) => letterSize(line))),
  });
  return [Math.max(top, edges[0]), ...edges.slice(1).filter((edge) => edge > top)];
}
