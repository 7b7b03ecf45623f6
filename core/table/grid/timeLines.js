import { groupBy, pick } from '../../collections.js';
import { isBreakTitle } from '../../draft/breaks.js';
import {
  best,
  mean,
  median,
  nearest,
  neighbours,
  runsOf,
  shareOf,
  sortedBy,
} from '../../numbers.js';
import {
  around,
  height,
  inRows,
  letterSize,
  midX,
  midY,
  sharedY,
  spaceAt,
  width,
} from '../boxes.js';
import { dayHeadings, headsDays } from '../headings/days.js';
import { saysWhen, timeLabels } from '../headings/labels.js';
import { periodsInOrder } from '../headings/periods.js';
import { readScale } from '../headings/scale.js';
import { alongY, edgesAround } from './edges.js';

const timeCount = (labels) => labels.flatMap(({ times }) => times).length;
const at = (labels) => midY(around(labels));

/** The heights under `top` at which at least `fewest` of the lessons' outlines start or end. */
function cellSides(body, top, fewest) {
  const sides = [...new Set(body.map(({ cell }) => cell))].flatMap(({ y0, y1 }) => [y0, y1]);
  return runsOf(sortedBy(sides, Number), (a, b) => b - a < 9)
    .filter((run) => run.length >= fewest && run[0] > top + 9)
    .map(mean);
}

/** Without lines between them, headings part where a period recurs or the times are complete. */
function splitHeadings(labels) {
  const rows = runsOf(labels, (a, b) => sharedY(a, b) > 0);
  const numbered = rows.filter((row) => row.some(({ period }) => period !== null));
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
  const lone = shareOf(cells, (group) => timeCount(group) === 1) > 0.6;
  const headings = cells.flatMap((group) => {
    const numbers = group.filter(({ period }) => period !== null).length;
    // Among headings of one time each, a pair is two headings whose line was too faint to see.
    const isOne = numbers <= 1 && timeCount(group) <= (lone ? 1 : cells.length > 1 ? 4 : 2);
    const groups = isOne
      ? [group]
      : splitHeadings(group).flatMap((own) =>
          timeCount(own) > 2
            ? runsOf(own, (a, b) => !ruled.some((y) => y > a.y1 && y < b.y0))
            : [own],
        );
    return groups.map((own) => {
      const { period = null, lastPeriod, line } = own.find((label) => label.period !== null) ?? {};
      const { cell } = own[0];
      const extent = groups.length > 1 ? around(own) : cell;
      return {
        ...around(own),
        cell,
        extent,
        period,
        lastPeriod,
        clarity: line?.confidence,
        times: timeCount(own),
      };
    });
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
      Object.assign(same, pick(heading, ['period', 'lastPeriod', 'clarity']));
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
    !isBreakTitle(line.text) &&
    (line.text.length < 2 || line.confidence < 0.8 || /^\d/.test(line.text));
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
function headedRows(view, { columns, top }, labels, body) {
  const timed = labels.filter(saysWhen);
  if (timed.length < 2 && timeCount(timed) < 2) return null;
  const sides = cellSides(body, top, (columns.length - 1) * 0.8);
  const repeats = inRows(dayHeadings(body))
    .filter((row) => headsDays(row, columns) && at(row) < midY(timed.at(-1)))
    .map((row) => ({ ...around(row), cell: row[0].cell }));
  const parts = groupBy(timed, (label) => repeats.filter((row) => midY(row) < midY(label)).length);
  const headings = [...parts].flatMap(([part, own]) => {
    const [from, to] = [repeats[part - 1]?.y1 ?? top, repeats[part]?.y0 ?? Infinity];
    const inside = body.filter((item) => midY(item) > from && midY(item) < to);
    return withUnreadRows(rowHeadings(own, sides), labels, inside, from);
  });
  const edges = edgesAround(sortedBy([...headings, ...repeats], midY).map(alongY), {
    ruling: view.ruling.y,
    texts: body.map(alongY),
    others: labels.map(alongY),
    size: median(timed.map(({ line }) => letterSize(line))),
  });
  return [Math.max(top, edges[0]), ...edges.slice(1).filter((edge) => edge > top)];
}

/** How far each hour's line lies from its label, which may sit on it, under it or between two. */
function lineOffset({ marks, pitch }, lists) {
  const boxed = marks.filter(
    ({ label }) => height(label.cell) < pitch * 1.1 && height(label.cell) > pitch * 0.8,
  );
  if (boxed.length > marks.length / 2)
    return median(boxed.map(({ label, y }) => label.cell.y0 - y));
  for (const lines of lists) {
    const offsets = marks
      .flatMap(({ y }) => lines.map((line) => line - y))
      .filter((offset) => offset > -pitch * 0.62 && offset < pitch * 0.25);
    const isNear = (offset) => (other) => Math.abs(other - offset) < Math.max(3, pitch / 25);
    const usual = offsets.filter(
      (offset) => offsets.filter(isNear(offset)).length >= marks.length / 2,
    );
    if (usual.length) return median(usual.filter(isNear(nearest(usual, 0))));
  }
  return 0;
}

/** A row for each hour of a scale, and whether its labels are `centred` in them as a table's are. */
function hourRows(view, { top }, scale, body) {
  const { marks, step, pitch } = scale;
  const blockTops = [...new Set(body.map(({ cell }) => cell))].map(({ y0 }) => y0);
  const offset = lineOffset(scale, [view.ruling.y, blockTops]);
  const [first, last] = [marks[0], marks.at(-1)];
  const rows = [];
  // Two more at each end, whose labels may be hidden or unread.
  for (
    let minute = first.minute - 2 * step;
    minute <= last.minute + (first.label.bare ? 2 : 1) * step;
    minute += step
  ) {
    const mark = best(marks, (other) => -Math.abs(other.minute - minute));
    const y = mark.y + offset + ((minute - mark.minute) / step) * pitch;
    const line = nearest(view.ruling.y, y);
    rows.push(Math.abs(line - y) < Math.max(3, pitch / 20) ? line : y);
  }
  const below = rows.filter((y) => y > top + pitch / 4);
  return {
    rows: [Math.max(top, below[0] - pitch), ...below],
    centred: offset < -pitch * 0.38 && !first.label.bare,
  };
}

/** The rows that the lessons themselves stand in: parted by their outlines, or else by space. */
function bodyRows({ columns, top }, body) {
  const ruled = cellSides(body, top, 2);
  const together = (a, b) =>
    ruled.length > 2
      ? !ruled.some((y) => y > midY(a) && y < midY(b))
      : sharedY(a, b) > -height(a) * 0.7;
  const isLesson = ({ line }) => line.confidence > 0.6 && !line.stray;
  const rows = runsOf(sortedBy(body.filter(isLesson), midY), together);
  const dayCount = (row) => new Set(row.map((item) => spaceAt(columns, midX(item)))).size;
  const isFull = (row) => dayCount(row) >= (columns.length - 1) / 2;
  if (rows.filter(isFull).length < 3) return null;
  const table = rows
    .slice(
      rows.findIndex(isFull),
      rows.findLastIndex((row) => dayCount(row) > 1 || isFull(row)) + 1,
    )
    .map(around);
  const cut = (from, to) =>
    nearest(
      ruled.filter((y) => y > from && y < to),
      (from + to) / 2,
    ) ?? (from + to) / 2;
  const margin = height(body[0]) * 2;
  return [
    cut(Math.max(top, table[0].y0 - margin), table[0].y0),
    ...neighbours(table).map(([a, b]) => cut(a.y1, b.y0)),
    cut(table.at(-1).y1, table.at(-1).y1 + margin),
  ];
}

/**
 * The ways that time may run under a row of day headings: each with its `rows` of grid lines,
 * whether they are a `ruler`, and how `likely` that way is before its lessons are read.
 */
export function findTimeLines(view, days) {
  const { columns, strip, top } = days;
  const body = view.items.filter((item) => midY(item) > top && spaceAt(columns, midX(item)) >= 0);
  if (!body.length) return [];
  const sides = timeLabels(view, columns, midY(strip) + height(strip) / 4);
  const scale = readScale(sides);
  const hours = scale && hourRows(view, days, scale, body);
  const isRuler =
    hours && !hours.centred && !sides[0].some(({ period, bare }) => period !== null && !bare);
  return [
    { rows: sides.length && headedRows(view, days, sides[0], body), likely: isRuler ? 0.7 : 1 },
    { rows: hours?.rows, ruler: true, likely: isRuler ? 1 : 0.9 },
    { rows: bodyRows(days, body), likely: isRuler ? 0.6 : 0.8 },
    { rows: !sides.length && view.ruling.y.filter((y) => y > top - 9), likely: 0.7 },
    // Each lesson may print its own times.
    { rows: [top, around(body).y1 + 1], likely: 0.8 },
  ].filter(({ rows }) => rows?.length > 1);
}
