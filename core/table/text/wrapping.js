// Which lines of a cell carry on the line above. Each sign gives points for that or against it.
import { groupBy } from '../../collections.js';
import { clamp, commonest, most, neighbours, pointsOf, runsOf } from '../../numbers.js';
import { lettersApart } from '../../spelling/compare.js';
import { isFamiliar, isSubject, knownShare } from '../../spelling/subjects.js';
import { height, sideBySide, width } from '../boxes.js';
import { CERTAIN, detailOf, EAST_ASIAN, isDetail } from './details.js';
import { looksAlike, typeSize } from './type.js';

const LEADS_ON = /([&/,:+・-]|\b(and|of|to|in|for|the|with|on)|및|[とのる])$/i;
const FOLLOWS_ON = /^([&ーァィゥェォッャュョン]|(?!with )[a-z]|[IVXⅠ-Ⅳ]+$)/;
const CAPITALS = /^[A-Z\W]{4,}$/;
const FULL_NAME = /^[A-Z][a-z]+ [A-Z][a-z]+$/;
const INITIALS_OR_ASIDE = /^[A-Z]{2,4}\d?$|^\(.*\)$/;
const DECISIVE = 30;
const CLOSE_CALL = 3;

const glue = (a, b) =>
  EAST_ASIAN.test(a.at(-1) + b[0]) || /^(-.|\d\d)$/.test(a.at(-1) + b[0]) ? '' : ' ';
/** The text of wrapped lines. */
export const join = (lines) =>
  lines.reduce((whole, { text }) => (whole ? whole + glue(whole, text) + text : text), '');

const isOpen = (text) => text.split(/[(（]/).length > text.split(/[)）]/).length;

/** How full the cell would be had the next `letters` stayed on the line; over 1 it had to wrap. */
function fullness(line, next, box, letters) {
  const padding = clamp(Math.min(line.x0 - box.x0, box.x1 - line.x1), 0, height(line));
  const needed = width(line) + (width(next) * letters) / next.text.length;
  return needed / (width(box) - 2 * padding);
}

/** The points for `parts[gap + 1]` carrying on from `parts[gap]`. */
function wrapPoints({ parts, box }, gap, page) {
  const [line, next] = parts.slice(gap);
  const [above, below, before] = [line.text, next.text, join(parts.slice(0, gap + 1))];
  const size = Math.max(typeSize(line), typeSize(next));
  const lone = below.length === 1;
  const alike = looksAlike(line, next);
  const head = detailOf(below).kind === 'code' ? below : below.replace(/(?<=.)\s?[(/].*/, '');
  if (lone && above.length === 1) return DECISIVE;
  if (next.y0 - line.y1 > size * 1.15) return -DECISIVE;
  if (EAST_ASIAN.test(below) && isSubject(above + below)) return DECISIVE;
  if (sideBySide(line, next)) {
    // A thin wall between two lessons reads as a bar.
    const near = next.x0 - line.x1 < size * 2 && !next.line.text.startsWith('|');
    return near && alike && !isDetail(head) ? DECISIVE : -DECISIVE;
  }
  if (isOpen(before) && (alike || below.includes(')'))) return DECISIVE;
  if (alike && /^lab(oratory)?$/i.test(head)) return CLOSE_CALL;

  const [word] = /^[ぁ-ヿ\p{sc=Han}]/u.test(below) ? below : below.split(' ');
  const full = fullness(line, next, box, word.length);
  // A number that wraps from its building or its department.
  const numbered = /^[A-Z]?\d{2,4}\S?$/.test(below) && /[관동館棟]$|^[A-Z\d\W]+[A-Z]$/.test(above);
  const fragment = lone || (/[ァ-ー]$/.test(above) && /^[ァ-ー]{2}$/.test(below));
  const unfinished = !isSubject(before) && !detailOf(above).kind;
  return pointsOf([
    [true, clamp((full - 0.85) * 30, -5, 4)],
    [!alike, fragment || isFamiliar(below) ? -7 : -20],
    [FOLLOWS_ON.test(below) || (LEADS_ON.test(above) && detailOf(head).sure < CERTAIN), 12],
    [fragment, 8],
    [!numbered, -5 * detailOf(head).sure],
    [true, -5 * detailOf(above).sure],
    [detailOf(above).kind === 'code', -10],
    // Only a line that is full to its last letter can have broken inside a word.
    [fullness(line, next, box, 1) > 1 && detailOf(head).kind !== 'teacher', 3],
    [true, 4 * knownShare(below)],
    [FULL_NAME.test(below) && !knownShare(below), -5],
    [isSubject(before) && EAST_ASIAN.test(before), -6],
    [INITIALS_OR_ASIDE.test(below), -5],
    [CAPITALS.test(above) !== CAPITALS.test(below) && !/\d/.test(below), -4],
    [EAST_ASIAN.test(above) !== EAST_ASIAN.test(below), -2],
    [page.alone.has(below), -5],
    [isSubject(below) && !page.alone.has(below) && unfinished, 9 * knownShare(before)],
    [page.floating.has(below), -5],
    [page.styled && parts.slice(1, gap + 2).every((part) => looksAlike(parts[0], part)), 5],
  ]);
}

/**
 * What the whole page shows: the texts that stand `alone` in a cell, those `floating` under several
 * others as a teacher's name does, and whether details are `styled` in another type.
 */
function patternOf(cells) {
  const all = cells.map(({ parts }) => parts);
  const stacked = all.filter((parts) => parts.length > 1);
  const under = groupBy(stacked.flatMap(neighbours), ([, next]) => next.text);
  const floats = (text) =>
    !isFamiliar(text) &&
    under.get(text).some(([a], _, [[b]]) => lettersApart(a.text, b.text) > a.text.length / 2);
  return {
    alone: new Set(all.filter((parts) => parts.length === 1).map(join)),
    floating: new Set([...under.keys()].filter(floats)),
    styled: most(stacked, (parts) => parts.some((part) => !looksAlike(parts[0], part))),
  };
}

const countFields = (gaps) => 1 + gaps.filter((points) => points < 0).length;

/** The fields of each cell, given its `parts` and `box`. Cells lean to the usual number of them. */
export function joinWrapped(cells) {
  const page = patternOf(cells);
  const judged = cells.map((cell) =>
    cell.parts.slice(1).map((_, at) => wrapPoints(cell, at, page)),
  );
  const counts = judged.map(countFields);
  const usual = commonest(counts);
  const lean = cells.length > 3 && most(counts, (count) => count === usual) ? CLOSE_CALL : 0;
  return cells.map(({ parts }, index) => {
    const pointsAfter = (at) => judged[index][at] + lean * Math.sign(counts[index] - usual);
    const isClose = (at) => Math.abs(pointsAfter(at)) < CLOSE_CALL;
    return runsOf([...parts.keys()], (at) => pointsAfter(at) >= 0).map((places) => {
      const own = places.map((at) => parts[at]);
      return { parts: own, text: join(own), unclear: [places[0] - 1, ...places].some(isClose) };
    });
  });
}
