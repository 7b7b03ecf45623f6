// Hangul, kana, kanji and emoji are about one em wide, and a line may break between any two.
const WIDE = /[\u1100-\u11ff\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60\u{1f000}-\u{3ffff}]/u;
const NARROW = /[iljtfrI.,'!:()\-]/;
const BROAD = /[mwMW]/;

function emsOf(character) {
  if (WIDE.test(character)) return 1;
  if (NARROW.test(character)) return 0.32;
  if (BROAD.test(character)) return 0.88;
  return character === character.toLowerCase() ? 0.56 : 0.66;
}

const SMALLEST_SIZE = 9;
// A run of wide characters longer than this wraps and stays large, since it reads as well wrapped.
const WIDE_RUN_EMS = 4;

/** The largest type size up to `largest` at which no word of the title has to be broken. */
export function fitTitleSize(title, width, largest) {
  const widestWord = Math.max(
    ...title.split(/[\s-]+/).map((word) => {
      const ems = Array.from(word, emsOf).reduce((sum, part) => sum + part, 0);
      return WIDE.test(word) ? Math.min(ems, WIDE_RUN_EMS) : ems;
    }),
  );
  return Math.max(SMALLEST_SIZE, Math.min(largest, Math.floor((2 * width) / widestWord) / 2));
}
