// Which field of a cell is the title, the room or the teacher, by the pattern of the whole page.
import { groupBy } from '../../collections.js';
import { best, mean, shareOf } from '../../numbers.js';
import { isSubject, knownShare } from '../../spelling/subjects.js';
import { subjectKey } from '../../text.js';
import { weekIn } from './days.js';
import { detailOf, EAST_ASIAN, withoutLabel } from './details.js';
import { looksAlike, typeSize } from './wrapping.js';

const confidenceOf = ({ parts }) => Math.min(...parts.map(({ confidence }) => confidence));

/** How much a field looks like a title, by its words and by its type beside the cell's others. */
function titleScores(fields, soleTitles) {
  const sizes = fields.map(({ parts }) => mean(parts.map(typeSize)));
  const strokes = fields.map(({ parts }) => mean(parts.map(({ stroke }) => stroke)));
  return fields.map((field, index) => {
    const { text, detail } = field;
    if (!/\p{L}/u.test(text)) return -4;
    const known = isSubject(text) || soleTitles.has(subjectKey(text)) ? 1.5 : knownShare(text);
    const words = detail ? -detail.weight : known + (EAST_ASIAN.test(text) ? 0.3 : 0);
    const type =
      2 * Math.log(sizes[index] / Math.max(...sizes)) +
      1.5 * Math.log(strokes[index] / Math.max(...strokes));
    const fragment = text.length < 2 ? 2.5 : text.startsWith('(') ? 1 : 0;
    return words + type - fragment - (1 - confidenceOf(field)) * 1.5;
  });
}

/** Cells with as many fields set them in the same order, so each place is judged over all of them. */
function withTitles(lessons, soleTitles) {
  const scored = lessons.map((fields) => ({ fields, scores: titleScores(fields, soleTitles) }));
  const alike = groupBy(scored, ({ fields }) => fields.length);
  const usual = new Map(
    [...alike].map(([count, same]) => [
      count,
      same[0].scores.map((_, place) => mean(same.map(({ scores }) => scores[place]))),
    ]),
  );
  return scored.map(({ fields, scores }) => {
    const totals = scores.map(
      (score, place) => (score + usual.get(fields.length)[place]) / 2 + (place ? -place / 10 : 1),
    );
    const place = totals.indexOf(Math.max(...totals));
    return {
      fields,
      place,
      rivalled: totals.some((total, other) => other !== place && total > totals[place] - 0.4),
    };
  });
}

/** A cell with the page's pattern twice over, or a second title under its first, holds two lessons. */
function splitOptions({ fields, place }, usualCount, titles) {
  const isTitle = (field) =>
    field &&
    !field.detail &&
    looksAlike(fields[place].parts[0], field.parts[0]) &&
    field.parts !== fields[place].parts &&
    (titles.has(subjectKey(field.text)) ||
      isSubject(field.text) ||
      (usualCount > 1 && fields.length % usualCount === 0 && fields.at(-1).detail));
  const count = Math.floor(fields.length / usualCount);
  const options = Array.from({ length: count }, (_, index) =>
    fields.slice(index * usualCount, index < count - 1 ? (index + 1) * usualCount : undefined),
  );
  return count > 1 &&
    (usualCount > 1 || isSubject(fields[0].text) || !isSubject(fields[1].text)) &&
    options.slice(1).every((option) => isTitle(option[place]))
    ? options
    : [fields];
}

/**
 * Labels the fields of every cell. Gives, for each cell, its lessons: each with its `title` field,
 * whether another is `rivalled` to be that, its `location` and `teacher` fields, `week` and `fields`.
 * @param {Field[][][]} cells
 */
export function labelFields(cells) {
  const typed = cells.map((lessons) =>
    lessons.map((fields) =>
      fields.map((field) => ({
        ...field,
        detail: detailOf(field.text),
        text: withoutLabel(field.text),
      })),
    ),
  );
  const single = withTitles(typed.filter((lessons) => lessons.length === 1).flat(), new Set());
  const titles = new Set(single.map(({ fields, place }) => subjectKey(fields[place].text)));
  const usualCount = best(
    [...groupBy(single, ({ fields }) => fields.length)],
    ([, same]) => same.length,
  )?.[0];
  const first = new Map(single.map((lesson) => [lesson.fields, lesson]));
  const split = typed.map((lessons) =>
    lessons.length === 1 ? splitOptions(first.get(lessons[0]), usualCount, titles) : lessons,
  );
  const options = withTitles(
    split.flat().filter((fields) => !first.has(fields)),
    titles,
  );
  const labelled = new Map([...single, ...options].map((lesson) => [lesson.fields, lesson]));

  // A name that no pattern knows is a teacher's, if those in its place in other cells are.
  const byPlace = groupBy(
    [...labelled.values()].flatMap(({ fields }) =>
      fields.map((field, place) => ({ field, key: `${fields.length} ${place}` })),
    ),
    ({ key }) => key,
  );
  const usualKinds = new Map(
    [...byPlace].map(([key, same]) => [
      key,
      ['teacher', 'location'].find(
        (kind) => shareOf(same, ({ field }) => field.detail?.kind === kind) >= 0.3,
      ),
    ]),
  );
  return split.map((lessons) =>
    lessons.map((fields) => {
      const { place, rivalled } = labelled.get(fields);
      const others = fields.filter((_, index) => index !== place);
      const usualKind = (field) => usualKinds.get(`${fields.length} ${fields.indexOf(field)}`);
      const find = (kind) =>
        others.find(({ detail }) => detail?.kind === kind) ??
        others.find(
          (field) => usualKind(field) === kind && (!field.detail || field.detail.kind === 'code'),
        );
      // A room and a course may have codes of one shape, but the room comes later.
      const last = fields
        .slice(place + 1)
        .findLast(({ detail }) => detail?.kind === 'code' && detail.weight < 1);
      const week = others.map(({ text }) => text.length < 12 && weekIn(text)).find(Boolean) ?? null;
      return {
        fields,
        title: fields[place],
        rivalled,
        location: find('location') ?? last,
        teacher: find('teacher'),
        week,
      };
    }),
  );
}
