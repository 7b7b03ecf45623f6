const ENGLISH = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const EAST_ASIAN = [
  ['월', '月', 'げつ'],
  ['화', '火', 'か'],
  ['수', '水', 'すい'],
  ['목', '木', 'もく'],
  ['금', '金', 'きん'],
  ['토', '土', 'ど'],
  ['일', '日', 'にち'],
];

const PUNCTUATION = /[\s.,:()[\]【】〈〉<>「」]/g;
const EVERY_WEEK = /^(every|매주|毎週)/;
const WORD_FOR_WEEKDAY = /(요일|욜|曜日?|ようび?)$/;

/** 1 = Monday … 7 = Sunday, or `null` when the text names no day or could be two ("T", "S"). */
export function parseDay(text) {
  if (typeof text !== 'string') return null;
  const word = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(PUNCTUATION, '')
    .replace(EVERY_WEEK, '')
    .replace(WORD_FOR_WEEKDAY, '')
    .replace(/^(wed|\w+day)s$/, '$1');
  const days = ENGLISH.flatMap((name, index) =>
    name.startsWith(word) || EAST_ASIAN[index].includes(word) ? [index + 1] : [],
  );
  return days.length === 1 ? days[0] : null;
}
