import { runsOf, sortedBy } from '../../numbers.js';
import { around, height, midX, midY, NEAR, sharedY, spaceAt } from '../boxes.js';
import { isNumbered, timeLabels } from '../headings/labels.js';
import { readScale } from '../headings/scale.js';
import { alongY, edgesAround } from './edges.js';
import { findHourLines } from './hourLines.js';
import { findPeriodLines } from './periodLines.js';

/** With no headings to go by, the lines round the rows that the lessons themselves stand in. */
function findTextLines(ruling, body, { columns, top }) {
  const words = body.filter(({ line }) => /\p{L}/u.test(line.text) && !line.stray);
  const rows = runsOf(sortedBy(words, midY), (a, b) => -sharedY(a, b) * 1.5 < height(a))
    .filter((row) => new Set(row.map((item) => spaceAt(columns, midX(item)))).size > 1)
    .map((row) => alongY(around(row)));
  if (rows.length < 3) return null;
  const [first, ...rest] = edgesAround(rows, { ruling, texts: rows, size: height(body[0]) });
  return [Math.max(top, first), ...rest];
}

/**
 * The ways that time may run under a row of day headings: each with its `rows` of grid lines,
 * whether they are a `ruler`, and its `rank`, which is 0 for the likeliest.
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
  const unheaded = [
    findTextLines(ruling, body, days),
    !sides.length && ruling.filter(startsRow),
    // Each lesson may print its own times.
    [top, around(body).y1 + 1],
  ];
  return [
    { rows: hours?.rows, ruler: true, rank: isRuler ? 0 : 1 },
    { rows: sides[0] && findPeriodLines(sides[0], ruling, body, days), rank: isRuler ? 3 : 0 },
    ...unheaded.map((rows) => ({ rows, rank: 2 })),
  ].filter(({ rows }) => rows?.length > 1);
}
