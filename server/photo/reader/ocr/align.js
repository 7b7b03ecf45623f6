import { best, runsOf } from '#core/numbers.js';
import { profiles } from '../picture/ink.js';
import { isEastAsian, SQUARE_INK } from './reading.js';

// In line heights.
const LATIN_INK = 0.45;
// Beside 1 for a square character that is a line height too wide, or for a cut through a full stroke.
const COST = { latinWidth: 0.2, unread: 0.15 };
// Dips in the ink of one character, and characters left unread. They bound the search.
const MOST_DIPS = 16;
const MOST_UNREAD = 20;

/** How badly a part of a reading suits ink of some width. */
function misfit(part, width) {
  if (!part.length) return width ? COST.unread * Math.max(1, width) : 0;
  if (isEastAsian(part[0])) return (width - SQUARE_INK) ** 2;
  return (COST.latinWidth * (width - part.length * LATIN_INK) ** 2) / part.length;
}

/**
 * Tesseract's own positions are unreliable, so its reading is laid along the ink: Korean and
 * Japanese characters are about square, and end where there is little ink. Gives `{ part, x0, x1 }`
 * for each of them, for each run of other characters, and for any ink left unread at either end.
 */
export function align(reading, ink) {
  const { columns } = profiles(ink);
  const end = columns.findLastIndex(Boolean) + 1;
  const dips = [...columns.keys()].filter(
    (x) => x < end && columns[x] < columns[x - 1] && columns[x] <= columns[x + 1],
  );
  const cuts = [0, ...dips, end].map((x) => ({
    x,
    next: columns.findIndex((count, at) => count && at >= x),
    damage: x % end ? columns[x] / ink.height : 0,
  }));
  const parts = [[], ...runsOf(reading, (a, b) => !isEastAsian(a) && !isEastAsian(b)), []];
  let paths = [{ ...cuts[0], cost: 0, spans: [] }];
  for (const part of parts) {
    const reach = MOST_DIPS * (part.length || MOST_UNREAD);
    paths = cuts.map((cut, index) => {
      const costAfter = ({ x, next, cost }) =>
        cost +
        (x === cut.x ? misfit(part, 0) : misfit(part, (cut.x - next) / ink.height) + cut.damage);
      const before = best(paths.slice(0, index + 1).slice(-reach), (path) => -costAfter(path));
      const span = { part, x0: before.x === cut.x ? cut.x : before.next, x1: cut.x };
      return { ...cut, cost: costAfter(before), spans: [...before.spans, span] };
    });
  }
  return paths.at(-1).spans.filter(({ part, x0, x1 }) => part.length || x1 > x0);
}
