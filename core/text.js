export const cleanText = (text) => text.trim().normalize('NFC');

/** Counts code points, so that an emoji or a rare kanji is one character and not two. */
export const countCharacters = (text) => Array.from(text).length;

export const utf8Length = (text) => new TextEncoder().encode(text).length;

// Marks, joiners, variation selectors, skin tones and tags belong to the character before them.
const CONTINUES_CHARACTER = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u;
const FLAG_HALVES = /[\u{1f1e6}-\u{1f1ff}]*$/u;

/** Shortens text to `limit` code points, dropping whole any emoji that the cut would split. */
export function cutText(text, limit) {
  const points = Array.from(text);
  if (points.length <= limit) return text;
  let end = limit;
  while (end > 0 && (CONTINUES_CHARACTER.test(points[end]) || points[end - 1] === '\u200d')) end--;
  const flagHalves = countCharacters(points.slice(0, end).join('').match(FLAG_HALVES)[0]);
  return points.slice(0, end - (flagHalves % 2)).join('');
}

/** Equal for spellings that differ only in case, spaces or character width. */
export const subjectKey = (title) => title.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** Equal for lessons of one subject at the same time of the week. */
export const lessonKey = ({ title, day, startMin, endMin }) =>
  `${day} ${startMin} ${endMin} ${subjectKey(title)}`;
