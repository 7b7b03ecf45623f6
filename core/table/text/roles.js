// Which field of a cell is the title, the room or the teacher, by the pattern of the whole page.
import { groupBy } from '../../collections.js';
import { commonest, many, mean, pointsOf } from '../../numbers.js';
import { isSubject, knownShare } from '../../spelling/subjects.js';
import { weekIn } from './days.js';
import { EAST_ASIAN, PERHAPS } from './details.js';
import { looksAlike, typeSize } from './type.js';

const FIRST_PLACE = 10;
const CLOSE_CALL = 4;

export const confidenceOf = ({ parts }) => Math.min(...parts.map(({ confidence }) => confidence));

/** The points for a field being a title. They mean something only beside its cell's other fields. */
const titlePoints = ({ text, sure, parts }) =>
  pointsOf([
    [!/\p{L}/u.test(text) || text.length < 2, -25],
    [text.startsWith('('), -10],
    [sure, 2 - 10 * sure],
    [!sure, isSubject(text) ? 15 : 10 * knownShare(text)],
    [!sure && EAST_ASIAN.test(text), 3],
    [true, 20 * Math.log(mean(parts.map(typeSize)))],
    [true, 15 * Math.log(mean(parts.map(({ stroke }) => stroke)))],
    [true, 15 * confidenceOf({ parts })],
  ]);

/** Cells with as many fields set them in the same order, so each place is judged over all of them. */
function patternsOf(lessons) {
  const usualAt = (fields) => ({
    points: mean(fields.map(titlePoints)),
    kind: ['teacher', 'location'].find((kind) => many(fields, (field) => field.kind === kind)),
  });
  return new Map(
    [...groupBy(lessons, ({ length }) => length)].map(([count, same]) => [
      count,
      same[0].map((_, place) => usualAt(same.map((fields) => fields[place]))),
    ]),
  );
}

function label(fields, patterns) {
  const usual = patterns.get(fields.length) ?? patternsOf([fields]).get(fields.length);
  const totals = fields.map(
    (field, at) => (titlePoints(field) + usual[at].points) / 2 + (at ? -at : FIRST_PLACE),
  );
  const place = totals.indexOf(Math.max(...totals));
  const find = (test) => fields.find((field, at) => at !== place && test(field, at));
  // A name that no pattern knows is a teacher's, if those in its place in other cells are.
  const ofKind = (wanted) =>
    find(({ kind }) => kind === wanted) ??
    find(({ kind }, at) => usual[at].kind === wanted && (!kind || kind === 'code'));
  // A room and a course may have codes of one shape, but the room comes later.
  const code = fields.findLast(
    ({ kind, sure }, at) => at > place && kind === 'code' && sure === PERHAPS,
  );
  const week = find(({ text }) => text.length < 12 && weekIn(text));
  return {
    fields,
    titleField: fields[place],
    rivalled: Boolean(find((_, at) => totals[at] > totals[place] - CLOSE_CALL)),
    locationField: ofKind('location') ?? code,
    teacherField: ofKind('teacher'),
    week: week ? weekIn(week.text) : null,
  };
}

/** A cell with the page's pattern twice over, or a second title under its first, holds two lessons. */
function splitOptions({ fields, titleField: title }, size, titles) {
  const count = Math.floor(fields.length / size);
  const options = Array.from({ length: count }, (_, index) =>
    fields.slice(index * size, index < count - 1 ? (index + 1) * size : undefined),
  );
  const repeats = size > 1 && fields.length % size === 0 && fields.at(-1).kind;
  const isTitle = (field) =>
    field?.kind === null &&
    /\p{L}/u.test(field.text) &&
    field.parts !== title.parts &&
    looksAlike(title.parts[0], field.parts[0]) &&
    (repeats ||
      titles.has(field.text) ||
      (isSubject(field.text) && (size > 1 || isSubject(title.text))));
  const isSplit = count > 1 && options.slice(1).every((own) => isTitle(own[fields.indexOf(title)]));
  return isSplit ? options : null;
}

/**
 * Gives each cell's lessons: each with its `fields`, which of them are its `titleField`,
 * `locationField` and `teacherField`, whether the title is `rivalled` by another, and its `week`.
 * @param {Field[][][]} cells
 */
export function labelFields(cells) {
  const patterns = patternsOf(cells.flat());
  const labelAll = (lessons) => lessons?.map((fields) => label(fields, patterns));
  const whole = cells.map(labelAll);
  const titles = new Set(whole.flat().map(({ titleField }) => titleField.text));
  const size = commonest(cells.flat().map(({ length }) => length));
  return whole.map((lessons) =>
    lessons.flatMap((lesson) => labelAll(splitOptions(lesson, size, titles)) ?? lesson),
  );
}
