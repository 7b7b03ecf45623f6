import { subjectKey } from '../text.js';
import { appendReadRows, toDraftRows, withPage } from './reading.js';

const TIMES = ['startMin', 'endMin'];
// An answer about the words still holds in another cell, but one about the place does not.
const ABOUT_WORDS = ['title', 'location', 'teacher', 'spelling'];

const keyOf = ({ reading }) => reading?.key;

/** The row as it is read now, under what the user has typed and chosen for it. */
function carriedOver(old, read) {
  const hasOwnTimes = TIMES.some((field) => old.typed.includes(field));
  const own = [...old.typed, ...(hasOwnTimes ? TIMES : [])];
  const isSamePlace = ['day', 'period'].every((field) => `${old[field]}` === `${read[field]}`);
  return {
    ...old,
    ...read,
    ...Object.fromEntries(own.map((field) => [field, old[field]])),
    checked: old.checked ?? read.checked,
    timedByBells: hasOwnTimes && old.timedByBells,
    settled: old.settled.filter((doubt) => isSamePlace || [...ABOUT_WORDS, ...own].includes(doubt)),
  };
}

/**
 * Takes what a photo's text gives by another grid. A row stays itself while the same title
 * starts on the same line, and for as long as the user has typed in it.
 */
export function reread(draft, { photoId, rows, ...page }) {
  const next = withPage(draft, photoId, page);
  const read = toDraftRows(rows, photoId);
  // Unused text that the user has made a row stays one.
  const wasUnused = new Set(draft.pages[photoId].unused.map(keyOf));
  const unused = next.pages[photoId].unused.filter((row) => wasUnused.has(keyOf(row)));
  const byKey = new Map([...unused, ...read].map((row) => [keyOf(row), row]));

  const kept = draft.rows.flatMap((old) => {
    if (old.reading?.photoId !== photoId) return [old];
    const now = byKey.get(keyOf(old));
    if (old.typed.length) return [now ? carriedOver(old, now) : old];
    return now && subjectKey(now.title) === subjectKey(old.title) ? [carriedOver(old, now)] : [];
  });
  const known = new Set(kept.map(keyOf));
  return appendReadRows(
    { ...next, rows: kept },
    read.filter((row) => !known.has(keyOf(row))),
  );
}
