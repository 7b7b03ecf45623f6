import { groupBy } from '../../collections.js';
import { many, most, runsOf, sortedBy } from '../../numbers.js';
import { around, letterSize, midX, midY, NEAR, sharedX, spaceAt, width } from '../boxes.js';
import { readLine } from '../text/fields.js';
import { sameType } from '../text/type.js';
import { patchesByDay } from './patches.js';

const sitsOn = (a, b) => Math.abs(b.y0 - a.y1) < NEAR && sharedX(a, b) > NEAR;
const sizeOf = ({ items }) => letterSize(items[0].line);

/** Whether a line only runs through a block: one under its times, or an hour's that shows through. */
function goesOn(a, b) {
  if (sitsOn(a, b) && a.items.every(({ line }) => !readLine(line).part)) return true;
  const [first, last, next] = [a.items[0], a.items.at(-1), b.items[0]].map(({ line }) => line);
  const isNewTitle = sameType(first, next) && !sameType(last, next);
  const follows = around(b.items).y0 - around(a.items).y1 < sizeOf(a) && !isNewTitle;
  return follows && a.fill?.y1 > b.fill?.y0 + NEAR && sharedX(a, b) > NEAR;
}

const isCutShort = ({ fill, ...box }) =>
  fill && width(fill) < width(box) + NEAR && fill.y1 > box.y1 + NEAR;

/** A block that lines show through reaches as far as its colour does, or to its neighbour. */
function toItsColour(block, index, day) {
  const { fill } = block;
  const text = around(block.items);
  const offsets = [Math.abs(midY(text) - midY(fill)), (text.y0 - fill.y0) / 2];
  const fromTop = Math.min(...offsets) < sizeOf(block) && !(day[index - 1]?.y1 > fill.y0 + NEAR);
  return {
    ...block,
    y0: fromTop ? Math.min(block.y0, fill.y0) : block.y0,
    y1: Math.max(block.y1, Math.min(fill.y1, day[index + 1]?.y0 ?? Infinity)),
  };
}

const joined = (parts) => ({
  ...around(parts),
  fill: around(parts.map((part) => part.fill ?? part)),
  items: parts.flatMap(({ items }) => items),
});

/** Two blocks of nearly one colour can touch with no edge to see, but each has a title at its top. */
function splitAtTitles(patch) {
  const items = sortedBy(patch.items, ({ y0 }) => y0);
  const [size, padding] = [sizeOf({ items }), items[0].y0 - patch.y0];
  if (padding > size * 1.25) return [patch];
  const startsBlock = (a, b) =>
    Math.min(b.y0 - a.y1, patch.y1 - b.y1) > size * 2 &&
    !b.line.stray &&
    sameType(items[0].line, b.line);
  const groups = runsOf(items, (a, b) => !startsBlock(a, b));
  const tops = [...groups.map(([first]) => first.y0 - padding), patch.y1];
  return groups.map((group, at) => ({ ...patch, y0: tops[at], y1: tops[at + 1], items: group }));
}

/** The blocks of a calendar. Text in none is `loose`: a caption or a menu, or a block too pale to see. */
export function calendarBlocks(items, columns, { down }) {
  const days = columns.length - 1;
  const daysWide = (cell) => (width(cell) * days) / (columns.at(-1) - columns[0]);
  const tinted = most(items, ({ cell }) => cell.fill);
  const isInBlock = ({ cell }) =>
    days < 3 || daysWide(cell) < (tinted && !cell.fill ? 1.5 : days / 1.5);
  const patches = sortedBy(patchesByDay(items.filter(isInBlock), columns), midY);
  const translucent = many(patches, isCutShort);
  const blocks = [...groupBy(patches, (own) => spaceAt(columns, midX(own)))].flatMap(([, own]) => {
    const day = runsOf(own, goesOn)
      .map(joined)
      .map((block, ...rest) =>
        translucent || isCutShort(block) ? toItsColour(block, ...rest) : block,
      )
      .flatMap((block) => (down ? block : splitAtTitles(block)));
    return day.map((block) => ({ ...block, touching: day.some((next) => sitsOn(block, next)) }));
  });
  const loose = items.filter((item) => !isInBlock(item));
  return [...blocks, ...loose.map((item) => ({ ...item, items: [item], loose: true }))];
}
