import { groupBy } from '../../collections.js';
import { most, runsOf, sortedBy } from '../../numbers.js';
import {
  around,
  letterSize,
  midX,
  midY,
  NEAR,
  sharedX,
  spaceAt,
  touches,
  width,
} from '../boxes.js';
import { readLine } from '../text/fields.js';
import { patchesByDay } from './patches.js';

const hasOwnFill = (patch) => patch.fill && width(patch.fill) < width(patch) + NEAR;
const sitsOn = (a, b) => Math.abs(b.y0 - a.y1) < NEAR && sharedX(a, b) > NEAR;

/** A line may run through a block: an hour's that shows through it, or one under its times. */
function throughLines(patches) {
  const goesOn = (a, b) =>
    (sitsOn(a, b) && a.items.every(({ line }) => !readLine(line).part)) ||
    (a.fill &&
      touches(a.fill, around(b.items)) &&
      around(b.items).y0 - around(a.items).y1 < letterSize(a.items[0].line));
  return runsOf(sortedBy(patches, midY), goesOn).map((parts, index, all) => {
    const block = { ...around(parts), items: parts.flatMap(({ items }) => items) };
    const next = all[index + 1]?.[0].y0 ?? Infinity;
    if (!hasOwnFill(parts[0])) return block;
    return { ...block, y1: Math.max(block.y1, Math.min(parts[0].fill.y1, next)) };
  });
}

/** Two blocks of nearly one colour can touch with no edge to see, but each has its text at its top. */
function splitAtGaps(patch) {
  const items = sortedBy(patch.items, ({ y0 }) => y0);
  const size = letterSize(items[0].line);
  const padding = items[0].y0 - patch.y0;
  if (padding > size * 1.25) return [patch];
  const together = (a, b) => b.line.stray || Math.min(b.y0 - a.y1, patch.y1 - b.y1) < size * 2;
  const groups = runsOf(items, together);
  const tops = [...groups.map(([first]) => first.y0 - padding), patch.y1];
  return groups.map((group, at) => ({ ...patch, y0: tops[at], y1: tops[at + 1], items: group }));
}

/** The blocks of a calendar. Text in none is `loose`: a caption or a menu, or a block too pale to see. */
export function calendarBlocks(items, columns, { down }) {
  const widest = columns.length < 4 ? Infinity : (columns.at(-1) - columns[0]) / 1.5;
  const outlined = items.filter(({ cell }) => width(cell) < widest);
  const tinted = most(outlined, ({ cell }) => cell.fill);
  const inBlocks = new Set(outlined.filter(({ cell }) => cell.fill || !tinted));
  const byDay = groupBy(patchesByDay([...inBlocks], columns), (own) => spaceAt(columns, midX(own)));
  const blocks = [...byDay.values()].flatMap((patches) => {
    const day = throughLines(patches).flatMap((patch) => (down ? patch : splitAtGaps(patch)));
    return day.map((own) => ({ ...own, touching: day.some((next) => sitsOn(own, next)) }));
  });
  const loose = items.filter((item) => !inBlocks.has(item));
  return [...blocks, ...loose.map((item) => ({ ...item, items: [item], loose: true }))];
}
