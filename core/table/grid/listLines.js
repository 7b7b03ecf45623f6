import { groupBy } from '../../collections.js';
import { median, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { around, height, inRows, midY, sharedX } from '../boxes.js';
import { isDays, isSchedule } from '../text/schedule.js';
import { timesIn } from '../text/times.js';
import { alongY, clearestPlace } from './edges.js';

const isPeriod = ({ text }) =>
  /^\d\d?([,~・-]\d\d?)*(限目?|時限|교시)?$/.test(text.normalize('NFKC'));
const countTimes = (row) => row.flatMap(({ text }) => timesIn(text).times).length;

/** The rows of text that say when something is. A start and the end close under it are one. */
function scheduleRows(rows, cells) {
  const found = rows
    .map((row) =>
      row.some(isDays) && row.some(isPeriod) && !row.some(isSchedule)
        ? row.filter((line) => isDays(line) || isPeriod(line))
        : row.filter(isSchedule),
    )
    .filter((row) => row.length);
  const gaps = neighbours(found).map(([a, b]) => b[0].y0 - a[0].y1);
  const places = new Map(found.map((row, index) => [row, index]));
  const together = (a, b, group) => {
    const index = places.get(a);
    const cell = cells[a[0].cell];
    if (a[0].cell === b[0].cell && height(cell) < height(a[0]) * 9) return true;
    const close =
      gaps[index] < Math.min(height(a[0]) * 2, (gaps[index + 1] ?? gaps[index - 1]) * 0.7);
    return close && sharedX(a[0], b[0]) > 0 && countTimes([...group.flat(), ...b]) === 2;
  };
  return runsOf(found, together).map((run) => around(run.flat()));
}

/** Columns part wherever hardly any line of text crosses. */
function columnLines(lines, records) {
  const steps = [
    ...groupBy(
      lines.flatMap(({ x0, x1 }) => [
        [x0, 1],
        [x1, -1],
      ]),
      ([x]) => x,
    ),
  ];
  const spans = [];
  let depth = 0;
  for (const [x, changes] of sortedBy(steps, ([at]) => at)) {
    const before = depth;
    depth += changes.reduce((total, [, change]) => total + change, 0);
    const floor = Math.floor(records / 6);
    if (before <= floor && depth > floor) spans.push({ from: x });
    if (before > floor && depth <= floor) spans.at(-1).to = x;
  }
  const { x0, x1 } = around(lines);
  return [x0 - 2, ...neighbours(spans).map(([a, b]) => (a.to + b.from) / 2), x1 + 2];
}

/** The grid of a list of courses or of an agenda: a row for each record. `null` with fewer than two. */
export function findListLines(page) {
  const lines = page.lines.filter(
    ({ stray, text }) => !stray || text.length > 1 || /[\d\P{ASCII}]/u.test(text),
  );
  const all = scheduleRows(inRows(lines), page.cells);
  // A phone's clock stands above the first day.
  const firstDay = sortedBy(
    lines.filter((line) => isDays(line) || (isSchedule(line) && /\p{L}/u.test(line.text))),
    midY,
  )[0];
  const records = all.filter(
    (box) =>
      firstDay &&
      box.y1 >
        Math.min(
          firstDay.y0,
          Math.max(page.cells[firstDay.cell].y0, firstDay.y0 - page.height / 4),
        ) &&
      (box.y1 > firstDay.y0 || box.x0 > firstDay.x1),
  );
  if (records.length < 2) return null;
  const texts = lines.filter((line) => !isDays(line)).map(alongY);
  const pitch = median(neighbours(records).map(([a, b]) => midY(b) - midY(a)));
  const cut = (from, to) => {
    const ruled = page.ruling.y.filter((y) => y >= from && y <= to);
    return ruled.length === 1 ? ruled[0] : clearestPlace(texts, from, to);
  };
  const inner = neighbours(records).map(([a, b]) => cut(a.y1, b.y0));
  const above = median(inner.map((y, index) => records[index + 1].y0 - y));
  const below = median(inner.map((y, index) => y - records[index].y1));
  const rows = [
    records[0].y0 - Math.min(above, pitch),
    ...inner,
    records.at(-1).y1 + Math.min(below, pitch),
  ];
  const body = lines.filter((line) => midY(line) > rows[0] && midY(line) < rows.at(-1));
  return { rows, columns: columnLines(body, records.length) };
}
