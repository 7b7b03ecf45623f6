import { groupBy } from '../../collections.js';
import { most, runsOf, sortedBy } from '../../numbers.js';
import { isSubject } from '../../spelling/subjects.js';
import { around, height, midY, spanOver } from '../boxes.js';
import { isContinuation } from '../text/details.js';
import { hasTimes } from '../text/fields.js';
import { looksAlike } from '../text/type.js';
import { fitToRows, patchesByDay, titleIn } from './patches.js';

const isTimed = ({ items }) => items.some(({ line }) => hasTimes(line));
const isWorded = ({ items }) => items.some(({ line }) => !line.stray);
const titleOf = ({ items }) => titleIn(items);

/** An arrow in a cell lengthens the cell before it. */
function withContinuations(patches, columns) {
  const isArrow = ({ items }) => items.every(({ line }) => isContinuation(line.text));
  const byDay = groupBy(sortedBy(patches, midY), ({ x0, x1 }) => spanOver(columns, x0, x1)[0]);
  return [...byDay.values()]
    .flatMap((day) => runsOf(day, (a, b) => isArrow(b) && b.y0 - a.y1 < height(b) / 2))
    .map((run) => ({ ...run[0], y1: run.at(-1).y1 }));
}

/**
 * The cells of a table. Several in one place are either the fields of one lesson, as where every
 * subject has its teacher in a box below it, or parallel options.
 */
export function tableCells(items, columns, rows) {
  const patches = fitToRows(patchesByDay(items, columns), rows);
  const placeOf = ({ x0, x1, y0, y1 }) =>
    `${spanOver(columns, x0, x1)} ${rows.length > 2 ? spanOver(rows, y0, y1) : y0}`;
  const places = [...groupBy(sortedBy(patches, midY), placeOf).values()];
  const fielded = most(places, (place) => place.filter(isWorded).length > 1);
  const titles = places.flatMap(([first]) => titleOf(first)?.text ?? []);
  const amongSubjects = most(titles, isSubject);
  function together(_, patch, group) {
    if (isTimed(patch) && group.some(isTimed)) return false;
    const [first, next] = [group.map(titleOf).find(Boolean), titleOf(patch)];
    if (fielded || !first || !next) return true;
    return (
      !titles.includes(next.text) &&
      !(amongSubjects ? isSubject(next.text) : looksAlike(first, next))
    );
  }
  const cells = places
    .flatMap((place) => runsOf(place, together))
    .map((group) => ({ ...group[0], ...around(group), items: group.flatMap((own) => own.items) }));
  return withContinuations(cells, columns);
}
