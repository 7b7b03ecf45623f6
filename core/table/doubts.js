// What may be wrong with a single lesson.
import { commonest, median, most, oncePer, pointsOf, sortedBy } from '../numbers.js';
import { differInLevel, lettersApart } from '../spelling/compare.js';
import { CLEAR, FAINT, LEGIBLE, SURE } from '../spelling/confidence.js';
import { isFamiliar, isSubject, knownShare } from '../spelling/subjects.js';
import { LIKELY } from './text/details.js';
import { sameType, typeSize } from './text/type.js';
import { join } from './text/wrapping.js';

/** A title is doubted once the signs against it come to this many points. */
const DOUBTED = 4;
const USUAL_MINUTES = { least: 15, most: 240 };
// What OCR makes of a character that it does not know.
const GARBLED = /[!^|"`_=<>%{}\\[\]【】*]|一(?!般)|^[^(]*\)|\([^)]*$/;
// The engines take turns on such a title, and letters are lost between them.
const MIXED_SCRIPTS = /\P{ASCII}[!-~]+\P{ASCII}|\P{ASCII}[!-~]{2}|[!-~]{2}\P{ASCII}/u;

/** The signs that a spelling is a misreading. */
function spellingPoints(spelling, spellings) {
  const { title, key, confidence, cells, others } = spelling;
  const isTwin = (other) =>
    other !== spelling &&
    other.cells.length >= cells.length &&
    (other.key.includes(key) ||
      lettersApart(other.title, title) <= Math.max(key.length / 5, 2 - cells.length)) &&
    !(differInLevel(other.title, title) && cells.length > 1);
  const disputed = [...others].some((other) => other !== key && lettersApart(other, key) <= 2);
  return pointsOf([
    ...[SURE, CLEAR, LEGIBLE, FAINT].map((level) => [confidence < level, 1]),
    [confidence < SURE && disputed, 1],
    [isSubject(title), -1],
    [!isFamiliar(title), most(spellings, (other) => isFamiliar(other.title)) ? 2 : 1],
    [cells.length < 2, 1],
    [spellings.some(isTwin), isSubject(title) ? 0 : 2],
    [MIXED_SCRIPTS.test(title) || /[(/:]|^[a-z]|[^\p{L}\p{N})]$/u.test(title), 2],
    [GARBLED.test(title), DOUBTED],
    // Some timetables shorten every subject to one character; in any other, that is a fragment.
    [title.length < 2 && !most(spellings, (other) => other.title.length < 2), DOUBTED],
  ]);
}

/** Marks the titles that are `doubted`: misread, or taken from a cell that breaks the page's pattern. */
export function withTitlesDoubted(lessons) {
  const spellings = [...new Set(lessons.map(({ spelling }) => spelling))];
  const misread = oncePer((spelling) => spellingPoints(spelling, spellings));
  const shapeOf = ({ fields, titleField }) => `${fields.indexOf(titleField)} of ${fields.length}`;
  const usualShape = commonest(lessons.map(shapeOf));
  const types = lessons.map(({ titleField }) => titleField.parts[0]);
  const usualType = sortedBy(types, typeSize)[types.length >> 1];
  const coded = most(lessons, ({ titleField }) => titleField.kind);

  return lessons.map((lesson) => {
    const { title, titleField: own, teacherField, locationField, fields } = lesson;
    const spare = fields.filter(
      (field) => !field.kind && ![own, teacherField, locationField].includes(field),
    );
    const points = pointsOf([
      [true, misread(lesson.spelling)],
      [lettersApart(own.text, title) > 0, isSubject(title) ? 1 : 2],
      [shapeOf(lesson) !== usualShape, 1],
      [!sameType(usualType, own.parts[0]), 2],
      [own.unclear, isSubject(title) ? 1 : 2],
      [own.parts.length > 2 || join(own.parts) !== own.text, 1],
      [spare.length, spare.some(({ text }) => knownShare(text) > knownShare(title) / 2) ? 2 : 1],
      [lesson.rivalled, 3],
      [own.sure >= LIKELY || (own.kind && !coded), 3],
    ]);
    return { ...lesson, doubted: points >= DOUBTED };
  });
}

const lengthOf = ({ when }) => (when.end ? when.end - when.start : 0);

/** Gives the names of the fields that may be wrong in a meeting of one of a page's `lessons`. */
export function doubtsAmong(lessons) {
  const usual = median(lessons.map(lengthOf).filter(Boolean)) ?? 0;
  const longest = Math.max(USUAL_MINUTES.most, usual * 2);
  return ({ lesson, doubts: ofDay }) => {
    const { doubted, locationField, when } = lesson;
    const length = lengthOf(lesson);
    const isOdd = length && (length < USUAL_MINUTES.least || length > longest);
    const isFaint = locationField?.parts.some(({ confidence }) => confidence < FAINT);
    const doubts = [doubted && 'title', isFaint && 'location', ...when.doubts, isOdd && 'end'];
    return [...new Set(doubts.filter(Boolean)), ...ofDay];
  };
}
