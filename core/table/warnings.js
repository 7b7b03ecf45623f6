// What may be wrong with the reading of a page as a whole.
import { isBreakTitle } from '../draft/breaks.js';
import { many, mean, most } from '../numbers.js';
import { CLEAR, FAINT, LEGIBLE } from '../spelling/confidence.js';
import { isFamiliar, isSubject } from '../spelling/subjects.js';
import { midX, midY, spaceAt } from './boxes.js';
import { isLabel } from './headings/labels.js';
import { GOOD_SENSE, LEAST_SENSE, senseOfLesson } from './sense.js';
import { dayOfHeading, weekIn } from './text/days.js';

const isHeading = (line) => isLabel(line) || dayOfHeading(line) || weekIn(line.text);
const titlesOf = (lessons) => new Set(lessons.map(({ titleField }) => titleField.text));

/** Text in the grid that might be a lesson but is not one: it has no place, or shares a cell. */
export function unusedLessons(lessons, unplaced) {
  const titles = titlesOf(lessons);
  const mayBeLesson = ({ title, titleField, confidence, lines, loose }) =>
    (!loose || titles.has(titleField.text) || isFamiliar(title)) &&
    confidence > LEGIBLE &&
    title.length > 1 &&
    !titleField.kind &&
    !isBreakTitle(title) &&
    !lines.every(isHeading);
  const second = lessons.flatMap(({ fields, titleField, locationField, ...lesson }) =>
    fields
      .filter((field) => field !== locationField && !field.kind && field.parts !== titleField.parts)
      .filter(({ text }) => titles.has(text) || (isSubject(text) && !isSubject(lesson.title)))
      .map((own) => ({
        ...lesson,
        title: own.text,
        titleField: own,
        fields: [],
        location: '',
        teacher: '',
      })),
  );
  return [...unplaced.filter(mayBeLesson), ...second];
}

/**
 * Subjects all along one side of the grid show that it covers only part of the table. A legend also
 * names them, but stands further off or in a column or two.
 */
function leavesLessonsOutside({ lines, columns, rows }, lessons) {
  const titles = titlesOf(lessons);
  const subjects = lines.filter(
    ({ text }) => text.length > 1 && (titles.has(text) || isSubject(text)),
  );
  const isLined = (edges, across, placeOf, placeAcross) => {
    const reach = (edges.at(-1) - edges[0]) / (edges.length - 1);
    const sides = [edges[0] - reach, edges[0], edges.at(-1), edges.at(-1) + reach];
    const beside = subjects.filter((line) => spaceAt(sides, placeOf(line)) % 2 === 0);
    const spaces = beside.map((line) => spaceAt(across, placeAcross(line)));
    return new Set(spaces.filter((space) => space >= 0)).size > 2;
  };
  return isLined(rows, columns, midY, midX) || isLined(columns, rows, midX, midY);
}

const isDoubtedUnder = (level) => (lesson) => lesson.doubted && lesson.confidence < level;
const isGuessed = ({ doubts, error }) =>
  error || doubts.some((name) => ['day', 'week', 'start', 'end'].includes(name));

export function warningsOf({ table, rows, unused, lessons, cut }) {
  if (!rows.length) return [];
  const days = new Set(rows.map(({ day }) => day));
  const found = {
    unusedText: unused.length > 0,
    emptyDay: unused.some(({ day }) => day && !days.has(day)),
    weakLayout:
      mean(lessons.map(senseOfLesson)) < (table.exact ? LEAST_SENSE : GOOD_SENSE) ||
      many(rows, isGuessed) ||
      leavesLessonsOutside(table, lessons),
    hardToRead: many(lessons, isDoubtedUnder(FAINT)) || most(lessons, isDoubtedUnder(CLEAR)),
    tooMuchText: cut || table.cut,
  };
  return Object.keys(found).filter((code) => found[code]);
}
