// Hangul, kana, kanji and emoji are about one em wide.
const WIDE = /[\u1100-\u11ff\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60\u{1f000}-\u{3ffff}]/u;
const NARROW = /[ iljtfrI.,'!:()-]/;
const BROAD = /[mwMW]/;
// A line may break after any kana, kanji or emoji. Korean and English break between words.
const BREAKS_ANYWHERE = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uff60\\u{1f000}-\\u{3ffff}';
const PIECES = new RegExp(`[^\\s${BREAKS_ANYWHERE}-]+-?|[^]`, 'gu');

const SMALLEST_SIZE = 9;
const SPACING = { usual: -0.2, tightest: -0.7 };
const LINE_HEIGHT = 1.15;

function emsOf(character) {
  if (WIDE.test(character)) return 1;
  if (NARROW.test(character)) return 0.32;
  if (BROAD.test(character)) return 0.88;
  return character === character.toLowerCase() ? 0.56 : 0.66;
}

/** The parts of a text that a line cannot break inside, each with its estimated width in ems. */
const piecesOf = (words) =>
  (words.match(PIECES) ?? []).map((text) => ({
    length: text.length,
    ems: Array.from(text, emsOf).reduce((sum, ems) => sum + ems, 0),
  }));

function countLines(pieces, emsPerLine) {
  let lines = 1;
  let used = 0;
  for (const { ems } of pieces) {
    if (used > 0 && used + ems > emsPerLine) [lines, used] = [lines + 1, 0];
    used += ems;
  }
  return lines;
}

/**
 * The largest type, up to `largest`, in which a text fits its area with no word broken. At the
 * smallest readable size the letters move closer together instead.
 */
export function fitText(words, { width, height, largest }) {
  const pieces = piecesOf(words);
  const widest = pieces.reduce((a, b) => (b.ems > a.ems ? b : a), { ems: 0, length: 1 });
  for (let fontSize = largest; ; fontSize = Math.max(SMALLEST_SIZE, fontSize - 0.5)) {
    const lineHeight = Math.ceil(fontSize * LINE_HEIGHT);
    const room = Math.max(1, Math.floor(height / lineHeight));
    const lines = countLines(pieces, width / fontSize);
    const spare = (width - widest.ems * fontSize) / widest.length;
    if ((spare >= 0 && lines <= room) || fontSize <= SMALLEST_SIZE) {
      const letterSpacing = Math.max(SPACING.tightest, Math.min(SPACING.usual, spare - 0.1));
      const needed = spare < SPACING.tightest ? room : lines;
      return { type: { fontSize, lineHeight, letterSpacing }, room, needed };
    }
  }
}
