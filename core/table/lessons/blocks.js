import { groupBy } from '../../collections.js';
import { runsOf, sortedBy } from '../../numbers.js';
import { around, height, letterSize, midX, midY, sharedX, spaceAt, width } from '../boxes.js';
import { patchesByDay } from './cells.js';

/** The hour lines may show through a block, which then reaches on to where its colour ends. */
function throughLines(patches, columns, bottom) {
  const dayWidth = (columns.at(-1) - columns[0]) / (columns.length - 1);
  const keyOf = (patch) =>
    patch.fill && width(patch.fill) < dayWidth * 2.5 && patch.fill.y1 < bottom
      ? `${spaceAt(columns, midX(patch))} ${Math.round((patch.x0 / dayWidth) * 4)} ${Math.round(patch.fill.y0 / 9)}`
      : patch;
  return [...groupBy(sortedBy(patches, midY), keyOf)].flatMap(([key, parts]) => {
    if (key === parts[0]) return parts;
    const { fill } = parts[0];
    const size = letterSize(parts[0].items[0].line);
    // Lines of one block follow on closely; a new block's text starts after a gap or a full one.
    const blocks = runsOf(
      parts,
      (a, b) =>
        around(b.items).y0 - around(a.items).y1 < size && height(around(a.items)) < height(a) * 0.9,
    );
    return blocks.map(([first, ...rest], index) => {
      const items = [first, ...rest].flatMap((part) => part.items);
      const text = around(items);
      const fromTop =
        !index && (text.y0 - fill.y0 < size * 1.5 || Math.abs(midY(text) - midY(fill)) < size);
      return {
        ...first,
        items,
        y0: fromTop ? Math.min(fill.y0, first.y0) : first.y0,
        y1: blocks[index + 1]?.[0].y0 ?? Math.max(fill.y1, (rest.at(-1) ?? first).fill.y1),
      };
    });
  });
}

/** Two blocks of nearly one colour can touch with no edge to see, but each starts with a title. */
function splitAtTitles(patch) {
  const items = sortedBy(patch.items, ({ y0 }) => y0);
  const [{ line: title, y0: top }] = items;
  const size = letterSize(title);
  const padding = top - patch.y0;
  const startsBlock = (a, b, group) => {
    const bolder =
      group.length > 1 &&
      b.line.stroke > a.line.stroke * 1.2 &&
      midY(b) - midY(a) > (midY(a) - midY(group.at(-2))) * 1.15;
    const likeTitle = !b.line.stray && Math.abs(b.line.stroke / title.stroke - 1) < 0.15;
    return (
      padding < size * 1.2 &&
      (b.y0 - a.y1 > size * 2 || bolder) &&
      patch.y1 - b.y1 > size * 2 &&
      likeTitle
    );
  };
  const groups = runsOf(items, (...pair) => !startsBlock(...pair));
  const tops = [...groups.map(([first]) => first.y0 - padding), patch.y1];
  return groups.map((group, index) => ({
    ...patch,
    y0: tops[index],
    y1: tops[index + 1],
    items: group,
  }));
}

/** The coloured blocks of a calendar. Text with no outline of its own is a caption or a menu. */
export const calendarBlocks = (items, columns, view) =>
  throughLines(patchesByDay(items, columns), columns, view.height)
    .filter(
      (patch) =>
        patch.items.some(({ cell }) => width(cell) < (columns.at(-1) - columns[0]) * 0.75) ||
        columns.length < 4,
    )
    .flatMap((patch) => (view.down ? [patch] : splitAtTitles(patch)))
    .map((block, _, all) => ({
      ...block,
      touching: all.some((next) => Math.abs(next.y0 - block.y1) < 4 && sharedX(next, block) > 9),
    }));
