import { subjectKey } from '../text.js';
import { appendReadRows, inCellOf, toDraftRows, withPage } from './reading.js';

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
    checked: old.checked ?? read.checked ?? null,
    timedByBells: hasOwnTimes && old.timedByBells,
    settled: old.settled.filter((doubt) => isSamePlace || [...ABOUT_WORDS, ...own].includes(doubt)),
  };
}

/**
 * Takes what a photo's text gives by another grid. A row stays itself while the same title starts
 * on the same line, and for as long as the user has typed in it. One that was only ticked or
 * answered waits among the page's `dropped` rows, since a wrong grid is often a step to the right one.
 */
export function reread(draft, { photoId, rows, ...page }) {
  const read = toDraftRows(rows, photoId);
  const byKey = new Map(read.map((row) => [keyOf(row), row]));
  const unused = new Map(toDraftRows(page.unused, photoId).map((row) => [keyOf(row), row]));

  function followed(old) {
    const { key, splitFrom } = old.reading;
    // Unused text that the user has made a row stays one.
    const now = byKey.get(key) ?? (old.checked && unused.get(key));
    const host = byKey.get(splitFrom);
    if (splitFrom && !now) return host ? carriedOver(old, inCellOf(host, old.reading)) : old;
    if (old.typed.length || splitFrom) return now ? carriedOver(old, now) : old;
    return now && subjectKey(now.title) === subjectKey(old.title) && carriedOver(old, now);
  }
  const kept = new Map();
  const dropped = [];
  for (const old of [...draft.rows, ...(draft.pages[photoId].dropped ?? [])]) {
    const row = old.reading?.photoId === photoId ? followed(old) : old;
    const key = keyOf(old) ?? old.id;
    if (row && !kept.has(key)) kept.set(key, row);
    else if (old.checked !== null || old.settled.length) dropped.push(old);
  }
  return appendReadRows(
    { ...withPage(draft, photoId, { ...page, dropped }), rows: [...kept.values()] },
    read.filter((row) => !kept.has(keyOf(row))),
  );
}
