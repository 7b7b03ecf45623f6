import { groupBy } from '../collections.js';
import { subjectKey } from '../text.js';

/** Equal for parallel options: those that the reader says are, and rows made of one cell. */
export function choiceOf({ reading }) {
  const group = reading?.choice ?? reading?.box;
  return group && `${reading.photoId} ${group}`;
}

/** Options differ by title, or else by room and teacher, as two sets of one subject do. */
function optionsOf(rows) {
  const byTitle = groupBy(rows, ({ title }) => subjectKey(title));
  return rows.map(({ id, title, location, teacher }) => {
    const words = byTitle.get(subjectKey(title)).length > 1 ? [title, location, teacher] : [title];
    return { id, words, key: subjectKey(words.join('\n')) };
  });
}

/**
 * The open questions "Which do you take?", each `{ key, ids, options: [{ words, ids }] }`. The same
 * options at several times of the week are one question.
 */
export function findChoices(entries) {
  const rows = entries
    .filter(({ checked, doubts }) => checked && doubts.includes('choice'))
    .map(({ row }) => row);
  const cells = groupBy(rows, choiceOf);
  const asked = groupBy([...cells.values()].map(optionsOf), (options) =>
    JSON.stringify(options.map(({ key }) => key).sort()),
  );
  return [...asked].map(([key, times]) => ({
    key,
    ids: times.flat().map(({ id }) => id),
    options: [...groupBy(times.flat(), (option) => option.key).values()].map((same) => ({
      words: same[0].words,
      ids: same.map(({ id }) => id),
    })),
  }));
}
