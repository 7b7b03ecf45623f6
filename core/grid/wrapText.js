/*
 * Line breaking from estimated widths, since a phone can measure text only after drawing it.
 * Widths are in ems, and are those of Roboto Bold.
 */

const LETTER_WIDTHS = [
  [0.27, " ijlI.,:;'’!|"],
  [0.36, 'frt-()/[]Ⅰ'],
  [0.52, 'cksvxyz'],
  [0.54, 'ae'],
  [0.56, 'EFJL'],
  [0.74, 'w…'],
  [0.87, 'mMW'],
];
const EMS = new Map(LETTER_WIDTHS.flatMap(([ems, all]) => [...all].map((each) => [each, ems])));
const HANGUL = /[\uac00-\ud7af]/;
const KANA_OR_KANJI = /[\u2e80-\u9fff\uf900-\ufaff\uff00-\uff60\u{20000}-\u{3ffff}]/u;
const EMOJI = /[\u2600-\u27bf\u{1f000}-\u{1ffff}]/u;
// A flag, or a character with its accents, skin tone and joined emoji.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;
const SYLLABLE_START = /^([A-Z]|[bcdfgkmnpstv][hr]?|[lr]|str)[aeiouy]/;
const LEAST_EMS_FOR_HYPHEN = 3;

export const charactersOf = (text) => text.match(CHARACTER) ?? [];

function emsOf(character) {
  if (EMS.has(character)) return EMS.get(character);
  if (character < '\u1100') return character === character.toLowerCase() ? 0.57 : 0.66;
  if (HANGUL.test(character)) return 0.92;
  if (EMOJI.test(character)) return 1.25;
  return KANA_OR_KANJI.test(character) ? 1 : 0.7;
}

const breaksAround = (character) =>
  character >= '\u2600' && (KANA_OR_KANJI.test(character) || EMOJI.test(character));

const mayBreakBetween = (before, after) =>
  ' -–/…'.includes(before) || ' ('.includes(after) || breaksAround(before) || breaksAround(after);

/** Where to hyphenate a word that must end by `latest`: before a syllable, leaving three letters. */
function hyphenPoint(characters, start, latest) {
  let wordEnd = latest;
  while (/[a-z]/i.test(characters[wordEnd] ?? '')) wordEnd++;
  for (let at = Math.min(latest, wordEnd - 3); at >= Math.max(start + 2, latest - 3); at--) {
    if (SYLLABLE_START.test(characters.slice(at, at + 4).join(''))) return at;
  }
  return Math.max(start + 2, Math.min(latest, wordEnd - 2));
}

/**
 * Breaks `text` into lines of at most `width` ems, between words wherever it can. `spacing` is the
 * letter spacing in ems. A line's `end` is what to put after it: nothing where the phone will
 * break by itself, as between kanji.
 * @returns {{ text: string, end: string, breaksWord: boolean }[]}
 */
export function wrapText(text, width, spacing = 0) {
  const characters = charactersOf(text.replace(/\s+/g, ' '));
  const lines = [];
  for (let start = 0; start < characters.length;) {
    let end = start;
    let lastBreak = 0;
    for (let used = 0; end < characters.length; end++) {
      if (end > start && mayBreakBetween(characters[end - 1], characters[end])) lastBreak = end;
      used += emsOf(characters[end]) + spacing;
      if (used > width && end > start) break;
    }
    const isFull = end < characters.length;
    const breaksWord = isFull && !lastBreak;
    const isHyphenated =
      breaksWord &&
      width >= LEAST_EMS_FOR_HYPHEN &&
      /^[a-z]{2}$/i.test(characters[end - 1] + characters[end]);
    if (isHyphenated) end = hyphenPoint(characters, start, end - 1);
    else if (isFull && lastBreak) end = lastBreak;

    const atSpace = characters[end - 1] === ' ' || characters[end] === ' ';
    const leavesOne = !atSpace && end === characters.length - 1 && end - start > 2;
    if (leavesOne && characters[end - 2] !== ' ') end--;
    lines.push({
      text: characters.slice(start, end).join('').trim(),
      end: isHyphenated ? '-\n' : atSpace || leavesOne ? '\n' : '',
      breaksWord,
    });
    start = characters[end] === ' ' ? end + 1 : end;
  }
  return lines;
}

export const joinLines = (lines) => lines.map(({ text, end }) => text + end).join('');
