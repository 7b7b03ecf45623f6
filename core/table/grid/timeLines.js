import { nearest, neighbours, runsOf, sortedBy } from '../../numbers.js';
import { FAINT } from '../../spelling/confidence.js';
import { isSubject } from '../../spelling/subjects.js';
import { around, height, midX, midY, NEAR, sharedY, spaceAt } from '../boxes.js';
import { isNumbered, timeLabels } from '../headings/labels.js';
import { readScale } from '../headings/scale.js';
import { sharedWalls } from './edges.js';
import { findHourLines } from './hourLines.js';
import { findPeriodLines } from './periodLines.js';

/** The rows that the lessons themselves stand in: parted by their outlines, or else by space. */
function findTextLines(body, { columns, top }) {
  const ruled = sharedWalls(body, top, 2);
  const together = (a, b) =>
    ruled.length > 2
      ? !ruled.some((y) => y > midY(a) && y < midY(b))
      : sharedY(a, b) > -height(a) * 0.7;
  const isLesson = ({ line }) => line.confidence > FAINT && !line.stray;
  const rows = runsOf(sortedBy(body.filter(isLesson), midY), together);
  const dayCount = (row) => new Set(row.map((item) => spaceAt(columns, midX(item)))).size;
  const isFull = (row) => dayCount(row) >= (columns.length - 1) / 2;
  if (rows.filter(isFull).length < 3) return null;
  const table = rows
    .slice(
      rows.findIndex(isFull),
      rows.findLastIndex((row) => dayCount(row) > 1 || isFull(row) || isSubject(row[0].line.text)) +
        1,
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
  const ruling = view.ruling.y;
  const body = view.items.filter((item) => midY(item) > top && spaceAt(columns, midX(item)) >= 0);
  if (!body.length) return [];
  const sides = timeLabels(view, columns, midY(strip) + height(strip) / 4);
  const scale = readScale(sides);
  const hours = scale && findHourLines(scale, ruling, body, top);
  const isRuler = hours && !hours.centred && !sides[0].some((own) => isNumbered(own) && !own.bare);
  const startsRow = (y, at) => y > top - NEAR && !(ruling[at + 1] - y < height(strip));
  return [
    { rows: hours?.rows, ruler: true, likely: isRuler ? 1 : 0.9 },
    { rows: sides[0] && findPeriodLines(sides[0], ruling, body, days), likely: isRuler ? 0.7 : 1 },
    { rows: findTextLines(body, days), likely: isRuler ? 0.6 : 0.8 },
    { rows: !sides.length && ruling.filter(startsRow), likely: 0.7 },
    // Each lesson may print its own times.
    { rows: [top, around(body).y1 + 1], likely: 0.8 },
  ].filter(({ rows }) => rows?.length > 1);
}
