import { groupBy, isBreakTitle } from '#core';
import { around, height, midY, shared, sharedX, sharedY, width } from '../geometry.js';
import { median, neighbours, runsOf } from '#core/numbers.js';
import { withExtents } from './bands.js';
import { inReadingOrder } from './reading.js';
import { hasWallBetween, wallsAcross } from '../walls.js';

const textOf = (lines) =>
  inReadingOrder(lines)
    .flat()
    .map(({ text }) => text)
    .join(' ');

/** The walls that most lanes share, which are the lines between a table's rows. */
export function commonWalls(page, { lanes }) {
  const all = lanes.flatMap((lane) => wallsAcross(page.rules.horizontal, lane.x0, lane.x1));
  return runsOf(
    all.sort((a, b) => a.at - b.at),
    (a, b) => b.at - a.at < 8,
  )
    .filter((run) => run.length > lanes.length / 2)
    .map((run) => run[run.length >> 1]);
}

/** Rows that have no headings count from 1, leaving out breaks, until the table ends. */
export function unnumberedBands(cells, walls, { top, lanes }) {
  const lines = cells.flatMap((cell) => cell.lines).sort((a, b) => midY(a) - midY(b));
  const inBody = walls.filter(({ at }) => at > top);
  const ruled = inBody.length > 2;
  const together = (a, b) =>
    ruled ? !hasWallBetween(walls, midY(a), midY(b)) : sharedY(a, b) > -height(a) * 0.7;
  const rows = runsOf(
    lines.filter((line) => !ruled || midY(line) > inBody[0].at - height(line)),
    together,
  ).filter((row) => !isBreakTitle(textOf(row)) && !row.every(({ text }) => isBreakTitle(text)));
  const isFull = (row) => row.length >= lanes.length / 2;
  const table = rows.slice(rows.findIndex(isFull), rows.findLastIndex((row) => row.length > 1) + 1);
  if (table.filter(isFull).length < 3) return [];
  const bands = table.map((row, index) => ({ y: midY(around(row)), times: [], period: index + 1 }));
  return withExtents(bands, walls);
}

const covers = (cell, band) =>
  shared(cell.y0, cell.y1, band.y0, band.y1) > Math.min(height(cell), height(band)) * 0.5;

/** A cell across several bands is a merged one, unless the table simply has no lines there. */
function placeCell(cell, bands, ruled) {
  const covered = bands.filter((band) => covers(cell, band));
  const bandOf = (line) => bands.find((band) => midY(line) >= band.y0 && midY(line) < band.y1);
  const parts = [...groupBy(cell.lines, bandOf)].sort(([, a], [, b]) => midY(a[0]) - midY(b[0]));
  const apart = neighbours(parts).every(([[, a], [, b]]) => {
    const size = Math.min(height(a[0]), width(a[0]));
    return around(b).y0 - around(a).y1 > size * 1.2;
  });
  const bounded = Number.isFinite(height(cell)) && height(cell) < height(around(covered)) * 1.6;
  const centred = ([band, lines]) =>
    band && Math.abs(midY(around(lines)) - midY(band)) < height(band) * 0.2;
  const separate = parts.length > 1 && apart && parts.every(centred);
  if (bounded && !separate && (ruled || covered.length === 1)) return [{ ...cell, bands: covered }];
  if (!covered.length) return [{ ...cell, bands: [] }];
  return parts.map(([band, lines]) => {
    const { y0, y1 } = band ?? around(lines);
    return { ...cell, y0, y1, lines, bands: band ? [band] : [] };
  });
}

/** Where a cell lies between two bands, its times are the gap between theirs. */
function gapBetween(cell, bands) {
  const before = bands.findLast((band) => band.y < midY(cell));
  const after = bands.find((band) => band.y > midY(cell));
  // The grain of a thick line between two rows can be taken for writing.
  const sliver = height(cell) < height(after ?? cell) * 0.25;
  if (!before || !after || sliver || cell.lines.every(({ confidence }) => confidence < 0.5))
    return null;
  const open = before.end !== null && after.start > before.end;
  return open
    ? { start: before.end, end: after.start, period: null, doubts: ['start', 'end'] }
    : { start: null, end: null, period: null, doubts: [], unreadable: true };
}

/** A long block may start or end halfway through a band, and its edge then tells the minute. */
function minuteInside(y, bands) {
  const band = bands.find(({ y0, y1, end }) => y > y0 && y < y1 && end);
  const share = band && (y - band.y0) / height(band);
  const halfway = Math.abs(share - 0.5) < 0.12 && (band.end - band.start) % 30 === 0;
  return halfway ? (band.start + band.end) / 2 : null;
}

function timesOf({ bands: own, ...cell }, bands) {
  if (!own.length) return gapBetween(cell, bands);
  const [first, last] = [own[0], own.at(-1)];
  const periods = own.map(({ period }) => period).filter((period) => period !== null);
  const step = median(neighbours(bands).map(([a, b]) => b.start - a.start));
  const long = height(cell) > height(first) * 1.2;
  const [start, end] = [cell.y0, cell.y1].map((y) => (long ? minuteInside(y, bands) : null));
  const stretched = own.length > 1 && last.start !== null ? last.start + step : null;
  return {
    start: start ?? first.start,
    end: first.start === null ? null : (end ?? last.end ?? stretched),
    period: periods.length ? [periods[0], periods.at(-1)] : null,
    doubts: [
      ...first.doubts.filter((d) => d === 'start'),
      ...last.doubts.filter((d) => d === 'end'),
    ],
    unreadable: first.unreadable,
  };
}

/** Gives each cell of a table the times and periods of its bands, as `when`; `null` outside them. */
export function placeInBands(cells, bands, page, axis) {
  const laneWalls = axis.lanes.map((lane) => wallsAcross(page.rules.horizontal, lane.x0, lane.x1));
  const borders = neighbours(bands).flatMap(([a, b]) =>
    laneWalls.map((walls) => hasWallBetween(walls, a.y, b.y)),
  );
  const ruled = borders.filter(Boolean).length >= borders.length * 0.3;
  const placed = cells.flatMap((cell) => placeCell(cell, bands, ruled));
  return placed.map((cell) => {
    // A second cell in the same slot holds the first one's teacher, room or topic.
    const slot = placed.filter(
      (other) => other.lane === cell.lane && cell.bands.includes(other.bands.at(-1)),
    );
    const first = inReadingOrder(slot.flatMap(({ lines }) => lines))[0]?.[0];
    const head = slot.find((other) => other !== cell && other.lines.includes(first));
    const beside = head && (page.transposed ? sharedX(head, cell) : sharedY(head, cell)) > 4;
    return { ...cell, when: timesOf(cell, bands), under: head?.lines, beside };
  });
}
