import { isBreakTitle } from '../draft/breaks.js';
import { mean, shareOf } from '../numbers.js';
import { isSubject } from '../spelling/subjects.js';
import { subjectKey } from '../text.js';
import { midX, midY, spaceAt } from './boxes.js';
import { saysWhen } from './headings/labels.js';
import { dayOfHeading, weekIn } from './text/days.js';
import { detailOf } from './text/details.js';
import { readHeading } from './text/times.js';

const isHeading = (line) =>
  saysWhen(readHeading(line.text)) || dayOfHeading(line) || weekIn(line.text);

/** Text in the grid that might be a lesson but is not one: it has no place, or shares a cell. */
export function unusedLessons(all, used) {
  const kept = new Set(used);
  const titles = new Set(used.map(({ title }) => subjectKey(title)));
  const unplaced = all.filter(
    (lesson) =>
      !kept.has(lesson) &&
      !lesson.filler &&
      lesson.confidence > 0.7 &&
      lesson.title.length > 1 &&
      !isBreakTitle(lesson.title) &&
      !detailOf(lesson.title) &&
      !lesson.lines.every(isHeading),
  );
  const second = used.flatMap((lesson) =>
    lesson.fields
      .filter(
        (field) =>
          field !== lesson.titleField &&
          field !== lesson.locationField &&
          !field.detail &&
          subjectKey(field.text) !== subjectKey(lesson.title) &&
          (titles.has(subjectKey(field.text)) ||
            (isSubject(field.text) && !isSubject(lesson.title))),
      )
      .map((field) => ({
        ...lesson,
        title: field.text,
        titleField: field,
        fields: [field],
        location: '',
        teacher: '',
        locationField: undefined,
      })),
  );
  return [...unplaced, ...second];
}

/** How much sense a lesson makes, from 0 to 1. */
export function senseOf({ title, when, days, fields, listed, confidence }) {
  const length = when.end ? when.end - when.start : null;
  const faults = [
    [!days.length, 0.1],
    [when.start === null && (when.unreadable || !when.period), 0.2],
    [when.start % 5 > 0, 0.4],
    [length !== null && (length < 15 || length > 600), 0.3],
    [listed && when.start !== null && length === null, 0.55],
    [when.unheaded, 0.5],
    [when.doubts.length > 0, 0.8],
    [days.some(({ doubts }) => doubts.includes('day')), 0.6],
    [fields.length > 7 || title.length > 80, 0.4],
    [listed?.length > 14 && confidence < 1, 0.4],
    [confidence < 0.5, 0.7],
    [detailOf(title)?.weight > 1, 0.6],
    [when.counted, isSubject(title) ? 0.8 : 0.55],
  ];
  return faults.reduce((sense, [found, factor]) => (found ? sense * factor : sense), 1);
}

/**
 * Subjects all along one side of the grid show that it covers only part of the table. A legend also
 * names them, but stands further off or in a column or two.
 */
function leavesLessonsOutside({ lines, columns, rows }, lessons) {
  const titles = new Set(lessons.map(({ title }) => subjectKey(title)));
  const subjects = lines.filter(
    ({ text }) =>
      text.length > 1 && (titles.has(subjectKey(text)) || (isSubject(text) && !detailOf(text))),
  );
  const isLined = (edges, across, placeOf, placeAcross) => {
    const reach = (edges.at(-1) - edges[0]) / (edges.length - 1);
    const beside = subjects.filter(
      (line) =>
        spaceAt(edges, placeOf(line)) < 0 &&
        spaceAt([edges[0] - reach, edges.at(-1) + reach], placeOf(line)) === 0,
    );
    return (
      new Set(
        beside.map((line) => spaceAt(across, placeAcross(line))).filter((space) => space >= 0),
      ).size > 2
    );
  };
  return isLined(rows, columns, midY, midX) || isLined(columns, rows, midX, midY);
}

/** The codes for what is wrong with a table's reading as a whole. */
export function warningsOf({ table, rows, unused, lessons, cut }) {
  if (!rows.length) return [];
  const days = new Set(rows.map(({ day }) => day));
  const guessed = ({ doubts, error }) =>
    error || doubts.some((name) => ['day', 'week', 'start'].includes(name));
  const found = {
    unusedText: unused.length > 0,
    emptyDay: unused.some(({ day }) => day && !days.has(day)),
    weakLayout:
      mean(lessons.map(senseOf)) < (table.exact ? 0.5 : 0.72) ||
      shareOf(rows, guessed) > 0.3 ||
      leavesLessonsOutside(table, lessons),
    hardToRead: shareOf(lessons, ({ confidence, doubted }) => doubted && confidence < 0.7) > 0.3,
    tooMuchText: cut || Boolean(table.cut),
  };
  return Object.keys(found).filter((code) => found[code]);
}
